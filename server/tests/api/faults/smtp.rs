//! The outbox with the production mailer, against a local SMTP server.

use std::sync::Arc;

use lagepunkt_server::config::Environment;
use lagepunkt_server::mail::{SmtpMailer, deliver_due_mails};
use serde_json::json;
use sqlx::PgPool;

use crate::support::app::{REQUIRED_VARIABLES, TestApp};
use crate::support::smtp::SmtpServer;
use crate::support::users::EMAIL;

/// A line with only a full stop would end the message if it were not escaped.
const TEXT: &str = "Grüße aus Köln\r\n.\r\nAnna";
const RETRY_TIME: &str = "2027-01-11T09:00:30Z";

async fn start_app(pool: &PgPool, smtp_server: &SmtpServer) -> TestApp {
    let variables = REQUIRED_VARIABLES
        .into_iter()
        .chain([("SMTP_URL", smtp_server.url.as_str())]);
    let mailer = SmtpMailer::from_environment(&Environment::new(variables)).unwrap();
    TestApp::start_with(pool, |_, services| services.mailer = Arc::new(mailer)).await
}

async fn enqueue_feedback(app: &TestApp, subject: &str) {
    let feedback = json!({ "subject": subject, "text": TEXT, "email": EMAIL });
    app.server
        .post("/feedback")
        .json(&feedback)
        .expect_success()
        .await;
}

async fn start_with_queued_mail(pool: &PgPool) -> (TestApp, SmtpServer) {
    let smtp_server = SmtpServer::start().await;
    let app = start_app(pool, &smtp_server).await;
    enqueue_feedback(&app, "Größe").await;
    (app, smtp_server)
}

async fn start_after_outage(pool: &PgPool) -> (TestApp, SmtpServer) {
    let (app, smtp_server) = start_with_queued_mail(pool).await;
    smtp_server.set_available(false);
    deliver_due_mails(&app.state).await.unwrap_err();
    smtp_server.set_available(true);
    (app, smtp_server)
}

#[sqlx::test]
async fn mail_arrives_unchanged(pool: PgPool) {
    let (app, smtp_server) = start_with_queued_mail(&pool).await;

    app.deliver_mails().await;

    let message = smtp_server.list_messages().remove(0);
    let addresses = [message.from(), message.to(), message.reply_to()]
        .map(|header| header.unwrap().first().unwrap().address().unwrap());
    assert_eq!(
        addresses,
        ["mail@example.com", "operator@example.com", EMAIL]
    );
    assert_eq!(message.subject(), Some("[Lagepunkt Feedback] Größe"));
    assert_eq!(message.body_text(0).unwrap().trim_end(), TEXT);
}

#[sqlx::test]
async fn retries_mail_after_smtp_recovers(pool: PgPool) {
    let (app, smtp_server) = start_after_outage(&pool).await;

    app.set_time(RETRY_TIME);
    app.deliver_mails().await;

    assert_eq!(smtp_server.list_messages().len(), 1);
}

#[sqlx::test]
async fn retry_delay_grows_to_a_tenth_of_the_mail_age(pool: PgPool) {
    let (app, smtp_server) = start_with_queued_mail(&pool).await;
    smtp_server.set_available(false);
    app.set_time("2027-01-11T19:00:00Z");
    deliver_due_mails(&app.state).await.unwrap_err();
    smtp_server.set_available(true);

    let mut message_counts = Vec::new();
    for time in ["2027-01-11T19:59:00Z", "2027-01-11T20:00:00Z"] {
        app.set_time(time);
        app.deliver_mails().await;
        message_counts.push(smtp_server.list_messages().len());
    }

    assert_eq!(message_counts, [0, 1]);
}

#[sqlx::test]
async fn failed_mail_does_not_block_a_later_one(pool: PgPool) {
    let (app, smtp_server) = start_after_outage(&pool).await;

    enqueue_feedback(&app, "Nachtrag").await;
    app.deliver_mails().await;

    let message = smtp_server.list_messages().remove(0);
    assert_eq!(message.subject(), Some("[Lagepunkt Feedback] Nachtrag"));
}

#[sqlx::test]
async fn delivered_mail_is_not_retried(pool: PgPool) {
    let (app, smtp_server) = start_with_queued_mail(&pool).await;
    app.deliver_mails().await;

    app.set_time(RETRY_TIME);
    app.deliver_mails().await;

    assert_eq!(smtp_server.list_messages().len(), 1);
}

#[sqlx::test]
async fn two_processes_send_a_mail_once(pool: PgPool) {
    let (app, smtp_server) = start_with_queued_mail(&pool).await;
    let other_process = start_app(&pool, &smtp_server).await;

    tokio::join!(app.deliver_mails(), other_process.deliver_mails());

    assert_eq!(smtp_server.list_messages().len(), 1);
}
