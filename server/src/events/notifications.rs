use std::convert::Infallible;
use std::time::Duration;

use anyhow::Context;
use serde::Deserialize;
use sqlx::postgres::{PgListener, PgPoolOptions};
use sqlx::types::Json;
use sqlx::{Executor, PgExecutor};
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::model::{ServerEvent, SocketCommand};
use crate::state::AppState;

const CHANNEL: &str = "user_events";
const RECONNECT_DELAY: Duration = Duration::from_secs(1);
/// After this much silence, a query detects a connection that was lost without a TCP reset.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(15);
const QUERY_TIMEOUT: Duration = Duration::from_secs(5);

#[derive(Deserialize)]
struct Notification {
    user_id: Uuid,
    command: SocketCommand,
}

/// Sends `event` to every device of `user_ids`. Within a transaction, it is sent on commit.
pub async fn publish_event(
    executor: impl PgExecutor<'_>,
    user_ids: &[Uuid],
    event: ServerEvent,
) -> sqlx::Result<()> {
    publish_command(executor, user_ids, SocketCommand::Send(event)).await
}

/// Closes the WebSockets of `user_id` whose session no longer exists.
pub async fn publish_session_end(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<()> {
    publish_command(executor, &[user_id], SocketCommand::CheckSession).await
}

async fn publish_command(
    executor: impl PgExecutor<'_>,
    user_ids: &[Uuid],
    command: SocketCommand,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT pg_notify($1, jsonb_build_object('user_id', user_id, 'command', $3::jsonb)::text)
         FROM unnest($2::uuid[]) AS user_id",
        CHANNEL,
        user_ids,
        Json(command) as Json<SocketCommand>
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn run_event_listener(state: AppState) {
    loop {
        let Err(error) = match EventListener::connect(state.clone()).await {
            Ok(listener) => listener.forward_notifications().await,
            Err(error) => Err(error),
        };
        tracing::warn!("event listener is disconnected: {error:#}");
        sleep(RECONNECT_DELAY).await;
    }
}

/// One LISTEN connection.
pub struct EventListener {
    state: AppState,
    connection: PgListener,
}

impl EventListener {
    /// Starts listening, then makes all clients refetch what changed while nothing listened.
    pub async fn connect(state: AppState) -> anyhow::Result<Self> {
        // A dropped `PgListener` runs UNLISTEN without a timeout, which on a frozen connection
        // would occupy a slot of the shared pool.
        let pool = PgPoolOptions::new()
            .max_connections(1)
            .acquire_timeout(QUERY_TIMEOUT)
            .connect_lazy_with((*state.pool.connect_options()).clone());
        let mut connection = PgListener::connect_with(&pool).await?;
        connection.eager_reconnect(false);
        timeout(QUERY_TIMEOUT, connection.listen(CHANNEL)).await??;
        state.event_hub.send_to_all(SocketCommand::Resynchronise);
        Ok(Self { state, connection })
    }

    /// Runs until the connection is lost.
    pub async fn forward_notifications(mut self) -> anyhow::Result<Infallible> {
        loop {
            let Ok(received) = timeout(HEARTBEAT_INTERVAL, self.connection.try_recv()).await else {
                timeout(QUERY_TIMEOUT, self.connection.execute("SELECT 1")).await??;
                continue;
            };
            let received = received?.context("the connection is closed")?;
            let Notification { user_id, command } = serde_json::from_str(received.payload())?;
            self.state.event_hub.send_to_user(user_id, command);
        }
    }
}
