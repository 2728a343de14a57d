use std::sync::Arc;

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::auth::{PasswordHasher, TokenCodec};
use crate::clock::Clock;
use crate::config::Config;
use crate::events::EventHub;
use crate::geocode::Geocoder;
use crate::mail::Mailer;
use crate::push::PushSender;
use crate::rate_limit::RateLimiter;
use crate::search::SearchEngine;

/// What an entry point hands in.
pub struct Services {
    pub clock: Clock,
    pub mailer: Arc<dyn Mailer>,
    /// Without a sender, radar counts new matches and pushes nothing.
    pub push_sender: Option<Arc<dyn PushSender>>,
}

pub type AppState = Arc<ServerState>;

/// What the request handlers and background tasks of one process share.
pub struct ServerState {
    pub config: Config,
    pub pool: PgPool,
    pub clock: Clock,
    pub mailer: Arc<dyn Mailer>,
    pub push_sender: Option<Arc<dyn PushSender>>,
    pub search: SearchEngine,
    pub geocoder: Geocoder,
    pub password_hasher: PasswordHasher,
    pub token_codec: TokenCodec,
    pub rate_limiter: RateLimiter,
    pub event_hub: EventHub,
    /// The open WebSockets, which axum's graceful shutdown does not wait for.
    pub socket_tasks: TaskTracker,
    /// Cancelled when the process is told to stop.
    pub shutdown: CancellationToken,
}

/// Builds the state, including the first search index.
pub async fn build_state(
    config: Config,
    pool: PgPool,
    services: Services,
) -> anyhow::Result<AppState> {
    Ok(Arc::new(ServerState {
        search: SearchEngine::load(&pool).await?,
        geocoder: Geocoder::load()?,
        password_hasher: PasswordHasher::new()?,
        token_codec: TokenCodec::new(&config.jwt_secret)?,
        rate_limiter: RateLimiter::new(&config.trusted_proxies)?,
        event_hub: EventHub::default(),
        socket_tasks: TaskTracker::new(),
        shutdown: CancellationToken::new(),
        clock: services.clock,
        mailer: services.mailer,
        push_sender: services.push_sender,
        config,
        pool,
    }))
}
