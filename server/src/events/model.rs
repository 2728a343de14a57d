use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// A frame that the server sends on the WebSocket `GET /events`.
///
/// The client's first frame is `{"token": "..."}`, and `ready` confirms it. The server closes with
/// code 4401 when the token is invalid or its session ends. After any other code, reconnect.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ServerEvent {
    Ready,
    FavouritesChanged,
    OrdersChanged,
}

/// An instruction to all WebSockets of one user.
#[derive(Debug, Clone, Copy, Serialize, Deserialize)]
pub enum SocketCommand {
    Send(ServerEvent),
    /// One of the user's sessions has ended.
    CheckSession,
    /// Commands may have been lost: check the session, and make the client refetch everything.
    Resynchronise,
}
