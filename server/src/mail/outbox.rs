use std::time::Duration;

use anyhow::Context;
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgPool};
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::Mail;
use crate::state::AppState;

const POLL_INTERVAL: Duration = Duration::from_secs(1);
/// Covers a whole attempt. lettre's own timeout covers only connecting.
const ATTEMPT_TIMEOUT: Duration = Duration::from_secs(20);
/// Above `ATTEMPT_TIMEOUT`, so that no second process claims a mail while it is being sent.
const MIN_RETRY_DELAY: TimeDelta = TimeDelta::seconds(30);

/// Queues `mail` for at most `lifetime`. Deleting the account of `user_id` removes it from the queue.
pub async fn enqueue_mail(
    transaction: &mut PgConnection,
    mail: &Mail,
    user_id: Option<Uuid>,
    now: DateTime<Utc>,
    lifetime: TimeDelta,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO mail_outbox
             (user_id, recipient, reply_to, subject, text, created_at, next_attempt_at, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6, $6, $7)",
        user_id,
        mail.to,
        mail.reply_to,
        mail.subject,
        mail.text,
        now,
        now + lifetime
    )
    .execute(transaction)
    .await?;
    Ok(())
}

pub async fn run_outbox(state: AppState) {
    loop {
        if let Err(error) = deliver_due_mails(&state).await {
            tracing::warn!("mail delivery failed and will be retried: {error:#}");
        }
        sleep(POLL_INTERVAL).await;
    }
}

/// Stops at the first failure. The failed mail is then no longer due, so it blocks no other.
pub async fn deliver_due_mails(state: &AppState) -> anyhow::Result<()> {
    while timeout(ATTEMPT_TIMEOUT, deliver_next_mail(state)).await?? {}
    Ok(())
}

/// Returns whether a mail was due. First attempts take priority over retries, whose delay grows
/// to a tenth of the mail's age.
async fn deliver_next_mail(state: &AppState) -> anyhow::Result<bool> {
    let now = state.clock.now();
    let claimed_row = sqlx::query!(
        "UPDATE mail_outbox SET next_attempt_at = greatest($2, $1::timestamptz + ($1 - created_at) / 10)
         WHERE id = (SELECT id FROM mail_outbox WHERE next_attempt_at <= $1 AND expires_at > $1
                     ORDER BY next_attempt_at > created_at, next_attempt_at, id
                     LIMIT 1 FOR UPDATE SKIP LOCKED)
         RETURNING id, recipient, reply_to, subject, text",
        now,
        now + MIN_RETRY_DELAY
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(row) = claimed_row else {
        return Ok(false);
    };
    let mail = Mail {
        to: row.recipient,
        reply_to: row.reply_to,
        subject: row.subject,
        text: row.text,
    };
    let delivery = state.mailer.send_mail(&mail).await;
    delivery.with_context(|| format!("cannot send outbox mail {}", row.id))?;
    sqlx::query!("DELETE FROM mail_outbox WHERE id = $1", row.id)
        .execute(&state.pool)
        .await?;
    Ok(true)
}

pub async fn delete_expired_mails(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    let mail_count = sqlx::query!("DELETE FROM mail_outbox WHERE expires_at <= $1", now)
        .execute(pool)
        .await?
        .rows_affected();
    if mail_count > 0 {
        tracing::error!(mail_count, "discarded undeliverable mails");
    }
    Ok(())
}
