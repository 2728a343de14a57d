use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::mail::EmailAddress;

#[derive(PartialEq, Eq)]
pub struct StoredCredentials {
    pub user_id: Uuid,
    pub password_hash: String,
}

/// Serialises one user's writes until the transaction ends, so that a counted limit holds.
pub async fn lock_user(transaction: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user_id
    )
    .fetch_optional(transaction)
    .await?
    .ok_or_else(ApiError::session_ended)?;
    Ok(())
}

/// Takes the same lock as [`lock_user`]. Outside a transaction it is released at once.
pub async fn lock_credentials(
    executor: impl PgExecutor<'_>,
    email: &EmailAddress,
) -> sqlx::Result<Option<StoredCredentials>> {
    sqlx::query_as!(
        StoredCredentials,
        "SELECT id AS user_id, password_hash FROM users WHERE email = $1 FOR NO KEY UPDATE",
        email.as_str()
    )
    .fetch_optional(executor)
    .await
}
