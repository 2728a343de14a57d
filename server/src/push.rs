//! The interface to a push delivery service.

use serde::Serialize;
use uuid::Uuid;

use crate::account::PushPlatform;

/// One notification for one device.
#[derive(Debug, Clone, PartialEq, Eq, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct PushMessage {
    /// The same in every attempt, so that a delivery service can drop a repeat.
    pub id: Uuid,
    /// The token that the device registered through `PUT /account/push-token`.
    pub token: String,
    pub platform: PushPlatform,
    pub title: String,
    pub body: String,
    /// The search order that a tap on the notification opens.
    pub order_id: Uuid,
}

#[async_trait::async_trait]
pub trait PushSender: Send + Sync {
    /// Returns an error if the delivery should be retried.
    async fn send_push(&self, message: &PushMessage) -> anyhow::Result<()>;
}
