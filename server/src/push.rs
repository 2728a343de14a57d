//! The interface to a push delivery service.

use serde::Serialize;
use uuid::Uuid;

#[derive(Debug, Clone, PartialEq, Eq, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct PushMessage {
    pub title: String,
    pub body: String,
    /// The search order that a tap on the notification opens.
    pub order_id: Uuid,
}

#[async_trait::async_trait]
pub trait PushSender: Send + Sync {
    async fn send_push(&self, message: &PushMessage) -> anyhow::Result<()>;
}
