//! Removes expired rows and in-memory entries, which would otherwise accumulate.

use std::time::Duration;

use crate::state::AppState;
use crate::{auth, mail};

const CLEANUP_INTERVAL: Duration = Duration::from_mins(5);

pub async fn run_cleanup(state: AppState) {
    loop {
        tokio::time::sleep(CLEANUP_INTERVAL).await;
        if let Err(error) = delete_expired_data(&state).await {
            tracing::warn!(%error, "cannot delete expired rows");
        }
    }
}

pub async fn delete_expired_data(state: &AppState) -> sqlx::Result<()> {
    state.rate_limiter.remove_idle_clients();
    state.event_hub.remove_unused_channels();

    let now = state.clock.now();
    auth::delete_expired_sessions(&state.pool, now).await?;
    auth::delete_expired_sign_in_failures(&state.pool, now).await?;
    auth::delete_expired_resets(&state.pool, now).await?;
    mail::delete_expired_mails(&state.pool, now).await
}
