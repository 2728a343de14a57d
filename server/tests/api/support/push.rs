use std::sync::Mutex;

use lagepunkt_server::push::{PushMessage, PushSender};

#[derive(Default)]
pub struct TestPushSender {
    pub sent_pushes: Mutex<Vec<PushMessage>>,
}

#[async_trait::async_trait]
impl PushSender for TestPushSender {
    async fn send_push(&self, message: &PushMessage) -> anyhow::Result<()> {
        self.sent_pushes.lock().unwrap().push(message.clone());
        Ok(())
    }
}
