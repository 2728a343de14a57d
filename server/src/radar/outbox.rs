//! Delivers each claimed push to each of its user's devices, and retries per device.

use std::sync::Arc;
use std::time::Duration;

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use tokio::task::JoinSet;
use tokio::time::timeout;
use uuid::Uuid;

use super::claims::insert_claims;
use super::message::format_push_body;
use crate::account::PushPlatform;
use crate::locale::Locale;
use crate::push::{PushMessage, PushSender};
use crate::state::AppState;

const MAX_CONCURRENT_PUSH_COUNT: i64 = 100;
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// Doubles with each attempt. Above `SEND_TIMEOUT`, so that no second process sends meanwhile.
const FIRST_RETRY_DELAY: Duration = Duration::from_secs(30);
/// The last attempt follows the first by about 17 hours.
const MAX_ATTEMPT_COUNT: i32 = 12;

/// A push replaces an undelivered one of the same order.
pub async fn enqueue_pushes(
    transaction: &mut PgConnection,
    order_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO push_outbox (order_id, session_id, new_count, next_attempt_at)
         SELECT search_orders.id, sessions.id, cardinality(new_ids), $2
         FROM search_orders
         JOIN sessions USING (user_id)
         JOIN push_tokens ON session_id = sessions.id
         WHERE search_orders.id = ANY($1)
         FOR KEY SHARE OF sessions SKIP LOCKED
         ON CONFLICT (order_id, session_id) DO UPDATE
         SET id = excluded.id, new_count = excluded.new_count, attempt_count = 0,
             next_attempt_at = excluded.next_attempt_at",
        order_ids,
        now
    )
    .execute(transaction)
    .await?;
    Ok(())
}

pub async fn deliver_due_pushes(
    state: &AppState,
    push_sender: &Arc<dyn PushSender>,
) -> sqlx::Result<()> {
    delete_obsolete_pushes(&state.pool).await?;
    loop {
        let messages = lease_due_pushes(&state.pool, state.clock.now()).await?;
        if messages.is_empty() {
            return Ok(());
        }
        let attempts: JoinSet<_> = messages
            .into_iter()
            .map(|message| attempt_delivery(Arc::clone(push_sender), message))
            .collect();
        let (push_ids, order_ids): (Vec<_>, Vec<_>) = attempts
            .join_all()
            .await
            .into_iter()
            .flatten()
            .map(|message| (message.id, message.order_id))
            .unzip();
        sqlx::query!("DELETE FROM push_outbox WHERE id = ANY($1)", &push_ids)
            .execute(&state.pool)
            .await?;
        // A retry that succeeds after midnight is the new day's push.
        insert_claims(&state.pool, &order_ids, state.clock.now()).await?;
    }
}

/// Returns `message` if it was delivered.
async fn attempt_delivery(
    push_sender: Arc<dyn PushSender>,
    message: PushMessage,
) -> Option<PushMessage> {
    let attempt = async { timeout(SEND_TIMEOUT, push_sender.send_push(&message)).await? };
    match attempt.await {
        Ok(()) => Some(message),
        Err(error) => {
            tracing::warn!(push_id = %message.id, "push delivery failed: {error:#}");
            None
        }
    }
}

async fn delete_obsolete_pushes(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM push_outbox USING search_orders
         WHERE search_orders.id = order_id
           AND (NOT radar OR new_ids = '{}' OR attempt_count >= $1
                OR NOT EXISTS (SELECT FROM push_tokens WHERE session_id = push_outbox.session_id))",
        MAX_ATTEMPT_COUNT
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Schedules the retry before the attempt, so that a crash loses no push. The token is read only
/// now, because it may have moved to another user's session.
async fn lease_due_pushes(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<Vec<PushMessage>> {
    sqlx::query!(
        r#"WITH leased AS (
               UPDATE push_outbox
               SET attempt_count = attempt_count + 1,
                   next_attempt_at = $1::timestamptz + make_interval(secs => $2 * 2 ^ attempt_count)
               WHERE id = ANY(ARRAY(SELECT id FROM push_outbox WHERE next_attempt_at <= $1
                                    ORDER BY next_attempt_at LIMIT $3 FOR UPDATE SKIP LOCKED))
               RETURNING id, order_id, session_id, new_count
           )
           SELECT leased.id, order_id, new_count, search_orders.name, token,
                  platform AS "platform: PushPlatform", locale AS "locale: Locale"
           FROM leased
           JOIN push_tokens USING (session_id)
           JOIN search_orders ON search_orders.id = order_id
           JOIN users ON users.id = user_id"#,
        now,
        FIRST_RETRY_DELAY.as_secs_f64(),
        MAX_CONCURRENT_PUSH_COUNT
    )
    .map(|row| PushMessage {
        id: row.id,
        token: row.token,
        platform: row.platform,
        title: row.name,
        body: format_push_body(row.locale, row.new_count),
        order_id: row.order_id,
    })
    .fetch_all(pool)
    .await
}
