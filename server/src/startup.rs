//! Runs a built router and the background tasks until the process is told to stop.

use std::net::SocketAddr;

use anyhow::Context;
use axum::Router;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::task::JoinSet;
use tracing_subscriber::EnvFilter;

use crate::state::AppState;
use crate::{mail, radar, search};

/// Logs to standard error, at the level in `RUST_LOG`.
pub fn init_logging() {
    let filter =
        EnvFilter::try_from_default_env().unwrap_or_else(|_| EnvFilter::new("info,sqlx=error"));
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_writer(std::io::stderr)
        .init();
}

pub async fn run_server(state: AppState, router: Router) -> anyhow::Result<()> {
    let bind_address = state.config.bind_address;
    let listener = TcpListener::bind(bind_address)
        .await
        .with_context(|| format!("cannot listen on BIND_ADDRESS {bind_address}"))?;
    tracing::info!("listening on http://{}", listener.local_addr()?);

    let mut background_tasks = JoinSet::new();
    background_tasks.spawn(search::run_index_refresh(state.clone()));
    background_tasks.spawn(mail::run_outbox(state.clone()));
    background_tasks.spawn(radar::run_radar(state.clone()));

    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!(%error, "cannot set TCP_NODELAY");
        }
    });
    axum::serve(
        listener,
        router.into_make_service_with_connect_info::<SocketAddr>(),
    )
    .await?;
    Ok(())
}
