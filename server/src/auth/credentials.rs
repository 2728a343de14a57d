use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::model::{AuthSession, Credentials, Registration};
use super::queries::lock_credentials;
use super::session::start_session;
use crate::account::{User, get_user};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::locale::Locale;
use crate::state::AppState;

const MAX_FAILURE_COUNT: usize = 10;
const FAILURE_WINDOW: TimeDelta = TimeDelta::minutes(15);

pub async fn register_user(state: &AppState, registration: Registration) -> ApiResult<User> {
    let hasher = &state.password_hasher;
    let password_hash = hasher.hash_password(registration.password).await?;
    sqlx::query_as!(
        User,
        r#"INSERT INTO users (email, password_hash, company, role, locale, created_at)
           VALUES ($1, $2, $3, $4, $5, $6)
           ON CONFLICT (email) DO NOTHING
           RETURNING id, email, company, role, locale AS "locale: Locale", created_at"#,
        registration.email.as_str(),
        password_hash,
        registration.company.as_deref(),
        registration.role.as_deref(),
        registration.locale as Locale,
        state.clock.now()
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::for_field(ErrorCode::EmailTaken, "email", "is already registered"))
}

pub async fn sign_in(state: &AppState, credentials: Credentials) -> ApiResult<AuthSession> {
    let Credentials { email, password } = credentials;
    let hasher = &state.password_hasher;
    let Some(stored) = lock_credentials(&state.pool, &email).await? else {
        // Hashing costs as much as verifying, so the response time does not reveal the address.
        hasher.hash_password(password).await?;
        return Err(create_credentials_error());
    };
    let is_correct = hasher
        .verify_password(password, &stored.password_hash)
        .await?;

    let mut transaction = state.pool.begin().await?;
    // A reset or deletion may have committed during the verification.
    if lock_credentials(&mut *transaction, &email).await?.as_ref() != Some(&stored) {
        return Err(create_credentials_error());
    }
    let now = state.clock.now();
    check_failure_limit(&mut transaction, stored.user_id, now).await?;
    if !is_correct {
        insert_failure(&mut transaction, stored.user_id, now).await?;
        transaction.commit().await?;
        return Err(create_credentials_error());
    }
    let token = start_session(state, &mut *transaction, stored.user_id).await?;
    let user = get_user(&mut *transaction, stored.user_id).await?;
    transaction.commit().await?;
    Ok(AuthSession { token, user })
}

fn create_credentials_error() -> ApiError {
    ApiError::new(ErrorCode::InvalidCredentials, "email or password is wrong")
}

async fn check_failure_limit(
    transaction: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let window_start = now - FAILURE_WINDOW;
    let failure_times = sqlx::query_scalar!(
        "SELECT failed_at FROM failed_sign_ins
         WHERE user_id = $1 AND failed_at > $2
         ORDER BY failed_at",
        user_id,
        window_start
    )
    .fetch_all(transaction)
    .await?;
    if failure_times.len() < MAX_FAILURE_COUNT {
        return Ok(());
    }
    let retry_after = (failure_times[0] - window_start)
        .to_std()
        .unwrap_or_default();
    Err(ApiError::RateLimited { retry_after })
}

async fn insert_failure(
    transaction: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO failed_sign_ins (user_id, failed_at) VALUES ($1, $2)",
        user_id,
        now
    )
    .execute(transaction)
    .await?;
    Ok(())
}

pub async fn delete_expired_sign_in_failures(
    pool: &PgPool,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM failed_sign_ins WHERE failed_at <= $1",
        now - FAILURE_WINDOW
    )
    .execute(pool)
    .await?;
    Ok(())
}
