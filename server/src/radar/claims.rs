//! Limits each order to one push per calendar day in Europe/Berlin.

use chrono::{DateTime, Days, NaiveTime, Utc};
use chrono_tz::Europe::Berlin;
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::outbox::enqueue_pushes;
use crate::clock::convert_to_berlin_date;
use crate::state::AppState;

const CLAIM_BATCH_SIZE: i64 = 200;
const DEFERRED_PUSH_TIME: NaiveTime = NaiveTime::from_hms_opt(8, 0, 0).expect("08:00 is a time");

/// Moves the due pushes of the orders that have run on `revision` to the outbox, or defers them.
pub async fn claim_due_pushes(state: &AppState, revision: i64) -> sqlx::Result<()> {
    delete_expired_claims(&state.pool, state.clock.now()).await?;
    loop {
        let now = state.clock.now();
        let mut transaction = state.pool.begin().await?;
        let due_ids = dequeue_due_orders(&mut transaction, revision, now).await?;
        if due_ids.is_empty() {
            return Ok(());
        }
        let reachable_ids = filter_orders_with_device(&mut transaction, &due_ids).await?;
        let claimed_ids = insert_claims(&mut *transaction, &reachable_ids, now).await?;
        mark_new_ids_as_pushed(&mut transaction, &claimed_ids).await?;
        enqueue_pushes(&mut transaction, &claimed_ids, now).await?;

        let mut deferred_ids = reachable_ids;
        deferred_ids.retain(|id| !claimed_ids.contains(id));
        defer_pushes(&mut transaction, &deferred_ids, now).await?;
        transaction.commit().await?;
    }
}

/// Claims today's push of `order_ids`, and returns those for which it was still unclaimed.
pub async fn insert_claims(
    executor: impl PgExecutor<'_>,
    order_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    // The lock skips an order that is being deleted, which would violate the foreign key.
    sqlx::query_scalar!(
        "INSERT INTO push_claims (order_id, push_date)
         SELECT id, $2 FROM search_orders WHERE id = ANY($1) ORDER BY id FOR KEY SHARE SKIP LOCKED
         ON CONFLICT DO NOTHING
         RETURNING order_id",
        order_ids,
        convert_to_berlin_date(now)
    )
    .fetch_all(executor)
    .await
}

/// Locks a batch of due orders and clears their due time.
async fn dequeue_due_orders(
    transaction: &mut PgConnection,
    revision: i64,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE search_orders SET push_due_at = NULL
         WHERE id = ANY(ARRAY(SELECT id FROM search_orders
                              WHERE push_due_at <= $1 AND last_run_revision >= $2
                              ORDER BY push_due_at LIMIT $3
                              FOR NO KEY UPDATE SKIP LOCKED))
         RETURNING id",
        now,
        revision,
        CLAIM_BATCH_SIZE
    )
    .fetch_all(transaction)
    .await
}

/// An order whose user has no push token gets no claim, so a later match can still push that day.
async fn filter_orders_with_device(
    transaction: &mut PgConnection,
    order_ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM search_orders
         WHERE id = ANY($1)
           AND user_id IN (SELECT user_id FROM sessions JOIN push_tokens ON session_id = sessions.id)",
        order_ids
    )
    .fetch_all(transaction)
    .await
}

async fn mark_new_ids_as_pushed(
    transaction: &mut PgConnection,
    order_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE search_orders SET pushed_ids = ARRAY(SELECT DISTINCT unnest(pushed_ids || new_ids))
         WHERE id = ANY($1)",
        order_ids
    )
    .execute(transaction)
    .await?;
    Ok(())
}

async fn defer_pushes(
    transaction: &mut PgConnection,
    order_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE search_orders SET push_due_at = $2 WHERE id = ANY($1)",
        order_ids,
        compute_deferred_push_time(now)
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Keeps yesterday's claims, for a process whose clock has not reached midnight yet.
async fn delete_expired_claims(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    let yesterday = convert_to_berlin_date(now) - Days::new(1);
    sqlx::query!("DELETE FROM push_claims WHERE push_date < $1", yesterday)
        .execute(pool)
        .await?;
    Ok(())
}

fn compute_deferred_push_time(now: DateTime<Utc>) -> DateTime<Utc> {
    (convert_to_berlin_date(now) + Days::new(1))
        .and_time(DEFERRED_PUSH_TIME)
        .and_local_timezone(Berlin)
        .single()
        .expect("daylight saving never starts or ends at DEFERRED_PUSH_TIME")
        .to_utc()
}
