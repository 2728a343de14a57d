//! A bearer token names a session row, which alone decides whether the token is still valid.

use axum::extract::{FromRequestParts, OptionalFromRequestParts};
use axum::http::header::AUTHORIZATION;
use axum::http::request::Parts;
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::publish_session_end;
use crate::state::AppState;

const IDLE_TIMEOUT: TimeDelta = TimeDelta::days(180);
/// `last_used_at` may lag by this much, which avoids an UPDATE on most requests.
const LAST_USE_RESOLUTION: TimeDelta = TimeDelta::hours(1);

/// The signed-in caller. As an extractor, it refuses a guest with 401.
#[derive(Debug, Clone, Copy)]
pub struct Session {
    pub id: Uuid,
    pub user_id: Uuid,
}

impl FromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let session = Option::<Self>::from_request_parts(parts, state).await?;
        session.ok_or_else(|| {
            ApiError::new(
                ErrorCode::Unauthorized,
                "the Authorization header holds no bearer token",
            )
        })
    }
}

impl OptionalFromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Option<Self>> {
        match find_bearer_token(parts) {
            Some(token) => authenticate_token(state, token).await.map(Some),
            None => Ok(None),
        }
    }
}

fn find_bearer_token(parts: &Parts) -> Option<&str> {
    let header = parts.headers.get(AUTHORIZATION)?.to_str().ok()?;
    let (scheme, token) = header.split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then_some(token)
}

/// Creates a session for `user_id` and returns its bearer token.
pub async fn start_session(
    state: &AppState,
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> ApiResult<String> {
    let session_id = sqlx::query_scalar!(
        "INSERT INTO sessions (user_id, last_used_at) VALUES ($1, $2) RETURNING id",
        user_id,
        state.clock.now()
    )
    .fetch_one(executor)
    .await?;
    Ok(state.token_codec.encode_token(session_id)?)
}

/// Returns the session that `token` names, and restarts its idle timeout.
pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<Session> {
    let id = state.token_codec.decode_token(token)?;
    let now = state.clock.now();
    let row = sqlx::query!(
        "SELECT user_id, last_used_at FROM sessions WHERE id = $1 AND last_used_at > $2",
        id,
        now - IDLE_TIMEOUT
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(ApiError::session_ended)?;

    if now - row.last_used_at >= LAST_USE_RESOLUTION {
        sqlx::query!(
            "UPDATE sessions SET last_used_at = $2 WHERE id = $1",
            id,
            now
        )
        .execute(&state.pool)
        .await?;
    }
    Ok(Session {
        id,
        user_id: row.user_id,
    })
}

pub async fn end_session(pool: &PgPool, session: Session) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session.id)
        .execute(&mut *transaction)
        .await?;
    publish_session_end(&mut *transaction, session.user_id).await?;
    transaction.commit().await
}

pub async fn delete_expired_sessions(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE last_used_at <= $1",
        now - IDLE_TIMEOUT
    )
    .execute(pool)
    .await?;
    Ok(())
}
