//! The `/dev` routes, through which the browser preview and end-to-end tests reach the stand-ins.

use std::net::SocketAddr;
use std::sync::Arc;

use axum::extract::{ConnectInfo, Query, Request, State};
use axum::http::{StatusCode, header};
use axum::middleware::{self, Next};
use axum::response::Response;
use axum::routing::{get, post};
use axum::{Json, Router};
use lagepunkt_server::config::Environment;
use lagepunkt_server::error::{ApiError, ApiResult, ErrorCode};
use lagepunkt_server::mail::Mail;
use lagepunkt_server::push::PushMessage;
use lagepunkt_server::router::build_router;
use lagepunkt_server::state::AppState;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use tower_http::cors::CorsLayer;

use crate::environment::build_app_state;
use crate::import::{ImportRow, import_listing_row};
use crate::recorders::{RecordingMailer, RecordingPushSender};

#[derive(Clone)]
pub struct DevState {
    pub app: AppState,
    pub mailer: Arc<RecordingMailer>,
    pub push_sender: Arc<RecordingPushSender>,
}

impl DevState {
    /// Builds the server's state with the recorders handed in.
    pub async fn build(environment: &Environment, pool: PgPool) -> anyhow::Result<Self> {
        let mailer = Arc::new(RecordingMailer::default());
        let push_sender = Arc::new(RecordingPushSender::default());
        Ok(Self {
            app: build_app_state(environment, pool, mailer.clone(), push_sender.clone()).await?,
            mailer,
            push_sender,
        })
    }
}

/// Recorded messages, oldest first.
#[derive(Serialize)]
struct MessageList<T> {
    items: Vec<T>,
}

#[derive(Deserialize)]
struct MailQuery {
    to: Option<String>,
}

#[derive(Deserialize)]
struct PushQuery {
    token: Option<String>,
}

/// Returns the server's routes together with the `/dev` routes.
pub fn build_dev_router(state: DevState) -> Router {
    let cors = CorsLayer::new()
        .allow_origin(state.app.config.cors_origins.clone())
        .allow_headers([header::CONTENT_TYPE]);
    Router::new()
        .route("/dev/mails", get(list_mails))
        .route("/dev/pushes", get(list_pushes))
        .route("/dev/listings", post(import_listing))
        .route_layer(cors)
        .route_layer(middleware::from_fn(require_loopback_peer))
        .with_state(state.clone())
        .merge(build_router(state.app))
}

/// The server listens on the local network for phones, and recorded mails hold reset links.
async fn require_loopback_peer(
    ConnectInfo(peer): ConnectInfo<SocketAddr>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    if !peer.ip().to_canonical().is_loopback() {
        return Err(ApiError::new(
            ErrorCode::NotFound,
            "/dev routes answer on loopback only",
        ));
    }
    Ok(next.run(request).await)
}

async fn list_mails(
    State(state): State<DevState>,
    Query(query): Query<MailQuery>,
) -> Json<MessageList<Mail>> {
    let mut items = state.mailer.list_mails().await;
    if let Some(recipient) = query.to {
        items.retain(|mail| mail.to.eq_ignore_ascii_case(&recipient));
    }
    Json(MessageList { items })
}

async fn list_pushes(
    State(state): State<DevState>,
    Query(query): Query<PushQuery>,
) -> Json<MessageList<PushMessage>> {
    let mut items = state.push_sender.list_pushes().await;
    if let Some(token) = query.token {
        items.retain(|push| push.token == token);
    }
    Json(MessageList { items })
}

/// Inserts or updates one listing, given as an object of import columns, and makes it searchable.
async fn import_listing(
    State(state): State<DevState>,
    Json(row): Json<ImportRow>,
) -> ApiResult<StatusCode> {
    import_listing_row(&state.app.pool, row)
        .await
        .map_err(|error| ApiError::new(ErrorCode::InvalidInput, format!("{error:#}")))?;
    state.app.search.refresh_index().await?;
    Ok(StatusCode::NO_CONTENT)
}
