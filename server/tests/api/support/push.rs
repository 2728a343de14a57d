use std::sync::Mutex;

use anyhow::ensure;
use lagepunkt_server::push::{PushMessage, PushSender};

#[derive(Default)]
pub struct TestPushSender {
    sent_pushes: Mutex<Vec<PushMessage>>,
    failing_token: Mutex<Option<&'static str>>,
}

impl TestPushSender {
    /// Returns the pushes delivered since the last call.
    pub fn take_pushes(&self) -> Vec<PushMessage> {
        std::mem::take(&mut self.sent_pushes.lock().unwrap())
    }

    pub fn set_failing_token(&self, token: Option<&'static str>) {
        *self.failing_token.lock().unwrap() = token;
    }
}

#[async_trait::async_trait]
impl PushSender for TestPushSender {
    async fn send_push(&self, message: &PushMessage) -> anyhow::Result<()> {
        let failing_token = *self.failing_token.lock().unwrap();
        ensure!(
            failing_token != Some(&message.token),
            "the push service is unavailable"
        );
        self.sent_pushes.lock().unwrap().push(message.clone());
        Ok(())
    }
}
