//! Outgoing mail. Requests write to the outbox table, and a background task sends from it.

mod address;
mod outbox;
mod smtp;

pub use address::EmailAddress;
pub use outbox::{delete_expired_mails, deliver_due_mails, enqueue_mail, run_outbox};
pub use smtp::SmtpMailer;

#[derive(Debug, Clone, serde::Serialize)]
#[serde(rename_all = "camelCase")]
pub struct Mail {
    pub to: String,
    pub reply_to: Option<String>,
    pub subject: String,
    pub text: String,
}

#[async_trait::async_trait]
pub trait Mailer: Send + Sync {
    async fn send_mail(&self, mail: &Mail) -> anyhow::Result<()>;
}
