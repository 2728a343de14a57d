use std::sync::Arc;

use uuid::Uuid;

use super::claims::claim_due_pushes;
use super::outbox::deliver_due_pushes;
use crate::catalogue::queries::get_revision;
use crate::error::ApiResult;
use crate::orders::rerun_orders;
use crate::search::SearchIndex;
use crate::state::AppState;

/// Bounds the ids in memory, and how long a batch delays a search or its users' requests.
const ORDER_BATCH_SIZE: i64 = 50;

#[derive(Debug, PartialEq, Eq)]
pub enum RadarProgress {
    Complete,
    /// The index was stale, or another transaction held an order that is outdated or due.
    Incomplete,
}

pub async fn run_radar_step(state: &AppState) -> ApiResult<RadarProgress> {
    let index = state.search.index();
    let revision = index.revision();
    if revision != get_revision(&state.pool).await? {
        return Ok(RadarProgress::Incomplete);
    }
    rerun_radar_orders(state, &index).await?;
    if let Some(push_sender) = &state.push_sender {
        claim_due_pushes(state, revision).await?;
        deliver_due_pushes(state, push_sender).await?;
    }
    Ok(get_progress(state, revision).await?)
}

/// `SKIP LOCKED` divides the orders among the processes that run at the same time.
async fn rerun_radar_orders(state: &AppState, index: &Arc<SearchIndex>) -> ApiResult<()> {
    let mut start_id = Uuid::nil();
    loop {
        let mut transaction = state.pool.begin().await?;
        let order_ids = sqlx::query_scalar!(
            "SELECT id FROM search_orders
             WHERE radar AND last_run_revision < $1 AND id >= $2
             ORDER BY id LIMIT $3
             FOR NO KEY UPDATE SKIP LOCKED",
            index.revision(),
            start_id,
            ORDER_BATCH_SIZE
        )
        .fetch_all(&mut *transaction)
        .await?;
        let Some(&last_id) = order_ids.last() else {
            return Ok(());
        };
        rerun_orders(state, &mut transaction, index, &order_ids).await?;
        transaction.commit().await?;
        start_id = last_id;
    }
}

async fn get_progress(state: &AppState, revision: i64) -> sqlx::Result<RadarProgress> {
    let skipped_order = sqlx::query!(
        "SELECT id FROM search_orders
         WHERE radar AND (last_run_revision < $1 OR ($2 AND push_due_at <= $3))
         LIMIT 1",
        revision,
        state.push_sender.is_some(),
        state.clock.now()
    )
    .fetch_optional(&state.pool)
    .await?;
    Ok(match skipped_order {
        Some(_) => RadarProgress::Incomplete,
        None => RadarProgress::Complete,
    })
}
