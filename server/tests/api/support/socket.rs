use std::time::Duration;

use axum_test::{TestServer, TestWebSocket, WsMessage};
use lagepunkt_server::events::EventListener;
use serde_json::{Value, json};
use tokio::time::timeout;

use super::app::TestApp;
use super::users::TestUser;

/// Makes a test fail instead of hang.
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(25);

/// A client of `GET /events`.
pub struct EventClient {
    socket: TestWebSocket,
    _server: TestServer,
}

impl TestApp {
    pub async fn start_event_listener(&self) {
        let listener = EventListener::connect(self.state.clone()).await.unwrap();
        // An open connection would keep SQLx from dropping the test's database.
        let mut pool_closed = self.state.pool.close_event();
        tokio::spawn(async move { pool_closed.do_until(listener.forward_notifications()).await });
    }

    pub async fn open_socket(&self) -> EventClient {
        let server = self.start_tcp_server();
        EventClient {
            socket: server.get_websocket("/events").await.into_websocket().await,
            _server: server,
        }
    }

    pub async fn subscribe_to_events(&self, user: &TestUser) -> EventClient {
        let mut client = self.open_socket().await;
        client.send_token(&user.token).await;
        assert_eq!(client.receive_event_type().await, "ready");
        client
    }
}

impl EventClient {
    pub async fn send_token(&mut self, token: &str) {
        self.socket.send_json(&json!({ "token": token })).await;
    }

    pub async fn receive_event_type(&mut self) -> Value {
        let text = self.receive_message().await.into_text().unwrap();
        serde_json::from_str::<Value>(&text).unwrap()["type"].take()
    }

    pub async fn receive_close_code(&mut self) -> u16 {
        match self.receive_message().await {
            WsMessage::Close(Some(frame)) => frame.code.into(),
            message => panic!("received {message:?}, expected a close frame"),
        }
    }

    async fn receive_message(&mut self) -> WsMessage {
        timeout(RECEIVE_TIMEOUT, self.socket.receive_message())
            .await
            .unwrap()
    }
}
