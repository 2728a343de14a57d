//! The stand-ins for SMTP and push delivery. They log what they get, and keep it for `/dev` routes.

use lagepunkt_server::mail::{Mail, Mailer};
use lagepunkt_server::push::{PushMessage, PushSender};
use tokio::sync::Mutex;

#[derive(Default)]
pub struct RecordingMailer {
    mails: Mutex<Vec<Mail>>,
}

impl RecordingMailer {
    pub async fn list_mails(&self) -> Vec<Mail> {
        self.mails.lock().await.clone()
    }
}

#[async_trait::async_trait]
impl Mailer for RecordingMailer {
    async fn send_mail(&self, mail: &Mail) -> anyhow::Result<()> {
        tracing::info!("mail to {}: {}", mail.to, mail.subject);
        for link in mail
            .text
            .split_whitespace()
            .filter(|word| word.contains("://"))
        {
            tracing::info!("link in the mail: {link}");
        }
        self.mails.lock().await.push(mail.clone());
        Ok(())
    }
}

#[derive(Default)]
pub struct RecordingPushSender {
    pushes: Mutex<Vec<PushMessage>>,
}

impl RecordingPushSender {
    pub async fn list_pushes(&self) -> Vec<PushMessage> {
        self.pushes.lock().await.clone()
    }
}

#[async_trait::async_trait]
impl PushSender for RecordingPushSender {
    async fn send_push(&self, message: &PushMessage) -> anyhow::Result<()> {
        tracing::info!("push: {}: {}", message.title, message.body);
        self.pushes.lock().await.push(message.clone());
        Ok(())
    }
}
