use chrono::{DateTime, Utc};
use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::model::{SearchOrder, SearchOrderInput, build_criteria};
use super::rerun::{OutdatedOrder, RunOutcome};
use crate::catalogue::Category;
use crate::search::{Area, Filters};

/// All results of an order, at the moment that its user saw them.
pub struct SeenResults {
    pub listing_ids: Vec<String>,
    pub revision: i64,
    pub seen_at: DateTime<Utc>,
}

pub struct LockedOrder {
    pub id: Uuid,
    pub last_run_revision: i64,
}

pub struct OrderCounts {
    pub order_count: i64,
    pub radar_order_count: i64,
}

/// Returns all orders of the user, or only the one with `order_id`.
pub async fn load_orders(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    order_id: Option<Uuid>,
) -> sqlx::Result<Vec<SearchOrder>> {
    sqlx::query!(
        r#"SELECT id, name, category AS "category: Category", filters AS "filters: Json<Filters>",
                  area AS "area: Json<Area>", q, radar, total_count,
                  cardinality(new_ids) AS "new_count!", last_run_at
           FROM search_orders
           WHERE user_id = $1 AND ($2::uuid IS NULL OR id = $2)
           ORDER BY sequence_number DESC"#,
        user_id,
        order_id
    )
    .map(|row| SearchOrder {
        id: row.id,
        name: row.name,
        category: row.category,
        filters: row.filters.0,
        area: row.area.map(|area| area.0),
        q: row.q,
        radar: row.radar,
        total_count: row.total_count,
        new_count: row.new_count,
        last_run_at: row.last_run_at,
    })
    .fetch_all(executor)
    .await
}

pub async fn has_outdated_orders(pool: &PgPool, user_id: Uuid) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM search_orders, catalogue_revision
                          WHERE user_id = $1 AND last_run_revision < revision) AS "exists!""#,
        user_id
    )
    .fetch_one(pool)
    .await
}

pub async fn lock_orders(
    transaction: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<LockedOrder>> {
    sqlx::query_as!(
        LockedOrder,
        "SELECT id, last_run_revision FROM search_orders WHERE user_id = $1 FOR NO KEY UPDATE",
        user_id
    )
    .fetch_all(transaction)
    .await
}

pub async fn count_orders(
    transaction: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<OrderCounts> {
    sqlx::query_as!(
        OrderCounts,
        r#"SELECT count(*) AS "order_count!", count(*) FILTER (WHERE radar) AS "radar_order_count!"
           FROM search_orders WHERE user_id = $1"#,
        user_id
    )
    .fetch_one(transaction)
    .await
}

/// Returns `false` if `id` is taken.
pub async fn insert_order(
    transaction: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
    input: &SearchOrderInput,
    results: &SeenResults,
) -> sqlx::Result<bool> {
    let insertion = sqlx::query!(
        "INSERT INTO search_orders (id, user_id, name, category, filters, area, q, radar,
                                    last_seen_ids, total_count, last_run_revision, last_run_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, cardinality($9::text[]), $10, $11)
         ON CONFLICT (id) DO NOTHING",
        id,
        user_id,
        input.name,
        input.category as Category,
        Json(&input.filters) as _,
        input.area.as_ref().map(Json) as _,
        input.q,
        input.radar,
        &results.listing_ids,
        results.revision,
        results.seen_at
    )
    .execute(transaction)
    .await?;
    Ok(insertion.rows_affected() == 1)
}

pub async fn update_order(
    transaction: &mut PgConnection,
    id: Uuid,
    input: &SearchOrderInput,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE search_orders
         SET name = $2, category = $3, filters = $4, area = $5, q = $6, radar = $7,
             push_due_at = CASE WHEN $7 THEN push_due_at END
         WHERE id = $1",
        id,
        input.name,
        input.category as Category,
        Json(&input.filters) as _,
        input.area.as_ref().map(Json) as _,
        input.q,
        input.radar
    )
    .execute(transaction)
    .await?;
    Ok(())
}

pub async fn delete_order(transaction: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM search_orders WHERE id = $1", id)
        .execute(transaction)
        .await?;
    Ok(())
}

pub async fn load_new_ids(transaction: &mut PgConnection, id: Uuid) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!("SELECT new_ids FROM search_orders WHERE id = $1", id)
        .fetch_one(transaction)
        .await
}

pub async fn save_seen_results(
    transaction: &mut PgConnection,
    id: Uuid,
    results: &SeenResults,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE search_orders
         SET last_seen_ids = $2, total_count = cardinality($2::text[]), last_run_revision = $3,
             last_run_at = $4, new_ids = '{}', push_due_at = NULL
         WHERE id = $1",
        id,
        &results.listing_ids,
        results.revision,
        results.seen_at
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Returns those of `order_ids` that last ran before `revision`.
pub async fn load_outdated_orders(
    transaction: &mut PgConnection,
    order_ids: &[Uuid],
    revision: i64,
) -> sqlx::Result<Vec<OutdatedOrder>> {
    sqlx::query!(
        r#"SELECT id, user_id, category AS "category: Category",
                  filters AS "filters: Json<Filters>", area AS "area: Json<Area>", q, radar,
                  last_seen_ids, new_ids, pushed_ids, push_due_at
           FROM search_orders
           WHERE id = ANY($1) AND last_run_revision < $2"#,
        order_ids,
        revision
    )
    .map(|row| {
        let area = row.area.map(|area| area.0);
        OutdatedOrder {
            id: row.id,
            user_id: row.user_id,
            criteria: build_criteria(row.category, row.filters.0, area, row.q.as_deref()),
            radar: row.radar,
            last_seen_ids: row.last_seen_ids,
            new_ids: row.new_ids,
            pushed_ids: row.pushed_ids,
            push_due_at: row.push_due_at,
        }
    })
    .fetch_all(transaction)
    .await
}

pub async fn save_run_outcomes(
    transaction: &mut PgConnection,
    outcomes: &[RunOutcome],
    revision: i64,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE search_orders
         SET total_count = outcome.total_count, new_ids = outcome.new_ids,
             push_due_at = outcome.push_due_at, last_run_revision = $2, last_run_at = $3
         FROM jsonb_to_recordset($1)
             AS outcome (order_id uuid, total_count integer, new_ids text[], push_due_at timestamptz)
         WHERE id = outcome.order_id",
        Json(outcomes) as _,
        revision,
        now
    )
    .execute(transaction)
    .await?;
    Ok(())
}
