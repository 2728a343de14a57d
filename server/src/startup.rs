//! Runs a built router and the background tasks until the process is told to stop.

use std::io::IsTerminal;
use std::net::SocketAddr;
use std::time::Duration;

use anyhow::Context;
use axum::Router;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio::task::JoinSet;
use tokio::time::timeout;
use tracing_subscriber::EnvFilter;

use crate::state::AppState;
use crate::{cleanup, events, mail, radar, search};

/// Above the request deadline, and below the 10 s after which container runtimes send SIGKILL.
const SHUTDOWN_DEADLINE: Duration = Duration::from_secs(8);

/// Logs to standard error, at the level in `RUST_LOG`.
pub fn init_logging() {
    let filter = EnvFilter::try_from_default_env()
        .unwrap_or_else(|_| EnvFilter::new("info,sqlx=error,tokio_cron_scheduler=warn"));
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_writer(std::io::stderr)
        .with_ansi(std::io::stderr().is_terminal())
        .init();
}

/// Serves until SIGTERM or SIGINT, then finishes the running requests and closes the WebSockets.
pub async fn run_server(state: AppState, router: Router) -> anyhow::Result<()> {
    let mut sigterm = signal(SignalKind::terminate())?;
    let mut sigint = signal(SignalKind::interrupt())?;
    let bind_address = state.config.bind_address;
    let listener = TcpListener::bind(bind_address)
        .await
        .with_context(|| format!("cannot listen on BIND_ADDRESS {bind_address}"))?;
    tracing::info!("listening on http://{}", listener.local_addr()?);

    let mut background_tasks = spawn_background_tasks(&state);
    let server = tokio::spawn(serve_connections(state.clone(), listener, router));
    tokio::select! {
        _ = sigterm.recv() => {}
        _ = sigint.recv() => {}
        // Exit, because continuing would mask a stopped background task.
        Some(Err(error)) = background_tasks.join_next() => {
            return Err(error).context("a background task panicked");
        }
    }

    state.shutdown.cancel();
    tracing::info!("shutting down");
    if let Ok(result) = timeout(SHUTDOWN_DEADLINE, server).await {
        result??;
    } else {
        tracing::warn!("dropping the connections still open after {SHUTDOWN_DEADLINE:?}");
    }
    Ok(())
}

/// The tasks run until the returned set is dropped.
fn spawn_background_tasks(state: &AppState) -> JoinSet<()> {
    let mut tasks = JoinSet::new();
    tasks.spawn(search::run_index_refresh(state.clone()));
    tasks.spawn(events::run_event_listener(state.clone()));
    tasks.spawn(mail::run_outbox(state.clone()));
    tasks.spawn(radar::run_radar(state.clone()));
    tasks.spawn(cleanup::run_cleanup(state.clone()));
    tasks
}

async fn serve_connections(
    state: AppState,
    listener: TcpListener,
    router: Router,
) -> std::io::Result<()> {
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!(%error, "cannot set TCP_NODELAY");
        }
    });
    let service = router.into_make_service_with_connect_info::<SocketAddr>();
    axum::serve(listener, service)
        .with_graceful_shutdown(state.shutdown.clone().cancelled_owned())
        .await?;
    state.socket_tasks.close();
    state.socket_tasks.wait().await;
    Ok(())
}
