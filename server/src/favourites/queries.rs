use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

pub struct StoredFavourite {
    pub id: Uuid,
    pub listing_id: String,
    pub changed_at: DateTime<Utc>,
}

pub struct FavouriteWrite {
    pub user_id: Uuid,
    pub listing_id: String,
    pub changed_at: DateTime<Utc>,
    pub is_deletion: bool,
}

pub async fn load_favourites(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Vec<StoredFavourite>> {
    sqlx::query_as!(
        StoredFavourite,
        "SELECT id, listing_id, changed_at FROM favourites
         WHERE user_id = $1 AND NOT is_deleted
         ORDER BY changed_at DESC, listing_id",
        user_id
    )
    .fetch_all(pool)
    .await
}

pub async fn has_listing(connection: &mut PgConnection, listing_id: &str) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM listings WHERE id = $1) AS "exists!""#,
        listing_id
    )
    .fetch_one(connection)
    .await
}

/// Returns whether `write` won. A deletion wins a tie, because `true` sorts after `false`.
pub async fn upsert_favourite(
    connection: &mut PgConnection,
    write: &FavouriteWrite,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO favourites (user_id, listing_id, changed_at, is_deleted)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (user_id, listing_id) DO UPDATE SET changed_at = $3, is_deleted = $4
         WHERE ($3, $4) > (favourites.changed_at, favourites.is_deleted)",
        write.user_id,
        write.listing_id,
        write.changed_at,
        write.is_deletion
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

pub async fn count_favourites(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM favourites WHERE user_id = $1 AND NOT is_deleted"#,
        user_id
    )
    .fetch_one(connection)
    .await
}
