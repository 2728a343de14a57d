use std::sync::Arc;

use sqlx::PgPool;

use crate::clock::Clock;
use crate::config::Config;
use crate::geocode::Geocoder;
use crate::mail::Mailer;
use crate::push::PushSender;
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
        clock: services.clock,
        mailer: services.mailer,
        push_sender: services.push_sender,
        config,
        pool,
    }))
}
