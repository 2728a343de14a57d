use std::net::IpAddr;

use anyhow::{Context, ensure};
use lettre::message::{Mailbox, SinglePart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use url::Url;
use uuid::Uuid;

use super::{Mail, Mailer};
use crate::config::Environment;

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    /// Reads `SMTP_URL` and `MAIL_FROM`. It connects only when it sends.
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        let url: Url = environment.parse_required("SMTP_URL")?;
        ensure!(
            requires_tls(&url) || has_loopback_host(&url),
            "SMTP_URL is unencrypted, expected smtps:// or ?tls=required outside loopback"
        );
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(url.as_str())
            .context("SMTP_URL is invalid")?;
        Ok(Self {
            sender: environment.parse_required("MAIL_FROM")?,
            transport: builder.build(),
        })
    }
}

#[async_trait::async_trait]
impl Mailer for SmtpMailer {
    async fn send_mail(&self, mail: &Mail) -> anyhow::Result<()> {
        let message_id = format!("<{}@{}>", Uuid::new_v4(), self.sender.email.domain());
        let mut builder = Message::builder()
            .message_id(Some(message_id))
            .from(self.sender.clone())
            .to(mail.to.parse()?)
            .subject(&mail.subject);
        if let Some(reply_to) = &mail.reply_to {
            builder = builder.reply_to(reply_to.parse()?);
        }
        let message = builder.singlepart(SinglePart::plain(mail.text.clone()))?;
        self.transport.send(message).await?;
        Ok(())
    }
}

fn requires_tls(url: &Url) -> bool {
    let tls_parameter = url.query_pairs().find(|(name, _)| name == "tls");
    url.scheme() == "smtps" || tls_parameter.is_some_and(|(_, value)| value == "required")
}

fn has_loopback_host(url: &Url) -> bool {
    let host = url.host_str().unwrap_or_default().trim_matches(['[', ']']);
    host == "localhost"
        || host
            .parse()
            .is_ok_and(|address: IpAddr| address.is_loopback())
}
