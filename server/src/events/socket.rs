use std::convert::Infallible;
use std::time::Duration;

use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code};
use axum::response::Response;
use axum::routing::get;
use serde::Deserialize;
use serde_json::json;
use tokio::time::{Instant, interval_at, timeout};
use utoipa_axum::router::OpenApiRouter;

use super::model::{ServerEvent, SocketCommand};
use crate::auth::{Session, authenticate_token};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const MAX_MESSAGE_BYTES: usize = 4 * 1024;
const TOKEN_TIMEOUT: Duration = Duration::from_secs(5);
const SEND_TIMEOUT: Duration = Duration::from_secs(5);
/// Below the idle timeout of 60 s that proxies commonly have.
const PING_INTERVAL: Duration = Duration::from_secs(30);
const UNAUTHORIZED_CLOSE_CODE: u16 = 4401;

#[derive(Deserialize)]
struct TokenFrame {
    token: String,
}

enum CloseReason {
    Unauthorized,
    MissingToken,
    DatabaseUnavailable,
    Shutdown,
    Disconnected,
}

impl From<CloseReason> for Message {
    fn from(close_reason: CloseReason) -> Self {
        let (code, reason) = match close_reason {
            CloseReason::Unauthorized => (UNAUTHORIZED_CLOSE_CODE, "the token is invalid"),
            CloseReason::MissingToken => (close_code::POLICY, "expected a frame with the token"),
            CloseReason::DatabaseUnavailable => (close_code::AGAIN, "the database is unavailable"),
            CloseReason::Shutdown => (close_code::AWAY, "the server is shutting down"),
            CloseReason::Disconnected => (close_code::POLICY, "cannot exchange frames"),
        };
        let reason = reason.into();
        Self::Close(Some(CloseFrame { code, reason }))
    }
}

/// OpenAPI cannot describe a WebSocket, so the document holds [`ServerEvent`] but not this route.
pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().route("/events", get(upgrade_connection))
}

async fn upgrade_connection(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade
        .map_err(|rejection| ApiError::new(ErrorCode::MalformedInput, rejection.body_text()))?
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES);
    // Taken before the upgrade, so that a shutdown during the upgrade waits for this socket too.
    let task_token = state.socket_tasks.token();
    Ok(upgrade.on_upgrade(async move |socket| {
        Connection { state, socket }.run().await;
        drop(task_token);
    }))
}

struct Connection {
    state: AppState,
    socket: WebSocket,
}

impl Connection {
    async fn run(mut self) {
        let shutdown = self.state.shutdown.clone();
        let reason = match shutdown.run_until_cancelled(self.stream_events()).await {
            Some(Err(reason)) => reason,
            None => CloseReason::Shutdown,
        };
        // The client may be gone already.
        self.send_message(reason.into()).await.ok();
    }

    async fn stream_events(&mut self) -> Result<Infallible, CloseReason> {
        let token = timeout(TOKEN_TIMEOUT, self.receive_token())
            .await
            .unwrap_or(Err(CloseReason::MissingToken))?;
        let session = check_token(&self.state, &token).await?;
        let mut commands = self.state.event_hub.subscribe(session.user_id);
        // The session may have ended before the subscription began.
        check_token(&self.state, &token).await?;
        self.send_event(ServerEvent::Ready).await?;

        let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
        loop {
            tokio::select! {
                received = commands.recv() => {
                    // Receiving fails when this socket has lagged behind and lost commands.
                    let command = received.unwrap_or(SocketCommand::Resynchronise);
                    self.execute_command(command, &token).await?;
                }
                _ = ping_timer.tick() => self.send_message(Message::Ping("".into())).await?,
                received = self.receive_message() => drop(received?),
            }
        }
    }

    async fn execute_command(
        &mut self,
        command: SocketCommand,
        token: &str,
    ) -> Result<(), CloseReason> {
        match command {
            SocketCommand::Send(event) => self.send_event(event).await,
            SocketCommand::CheckSession => check_token(&self.state, token).await.map(drop),
            SocketCommand::Resynchronise => {
                check_token(&self.state, token).await?;
                self.send_event(ServerEvent::FavouritesChanged).await?;
                self.send_event(ServerEvent::OrdersChanged).await
            }
        }
    }

    async fn receive_token(&mut self) -> Result<String, CloseReason> {
        loop {
            if let Message::Text(text) = self.receive_message().await? {
                return serde_json::from_str(&text)
                    .map(|TokenFrame { token }| token)
                    .map_err(|_| CloseReason::MissingToken);
            }
        }
    }

    async fn receive_message(&mut self) -> Result<Message, CloseReason> {
        let message = self.socket.recv().await.and_then(Result::ok);
        message.ok_or(CloseReason::Disconnected)
    }

    async fn send_event(&mut self, event: ServerEvent) -> Result<(), CloseReason> {
        self.send_message(json!(event).to_string().into()).await
    }

    async fn send_message(&mut self, message: Message) -> Result<(), CloseReason> {
        match timeout(SEND_TIMEOUT, self.socket.send(message)).await {
            Ok(Ok(())) => Ok(()),
            _ => Err(CloseReason::Disconnected),
        }
    }
}

/// A database failure must not read as an invalid token, which would sign the user out.
async fn check_token(state: &AppState, token: &str) -> Result<Session, CloseReason> {
    authenticate_token(state, token)
        .await
        .map_err(|error| match error.into_body().code {
            ErrorCode::Unauthorized => CloseReason::Unauthorized,
            _ => CloseReason::DatabaseUnavailable,
        })
}
