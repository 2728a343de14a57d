use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};

use tokio::sync::broadcast::{self, Receiver, Sender};
use uuid::Uuid;

use super::model::SocketCommand;

const CHANNEL_CAPACITY: usize = 16;

/// One broadcast channel per user who has a WebSocket on this process.
#[derive(Default)]
pub struct EventHub {
    senders_by_user: Mutex<HashMap<Uuid, Sender<SocketCommand>>>,
}

impl EventHub {
    pub(super) fn subscribe(&self, user_id: Uuid) -> Receiver<SocketCommand> {
        self.lock_senders()
            .entry(user_id)
            .or_insert_with(|| broadcast::Sender::new(CHANNEL_CAPACITY))
            .subscribe()
    }

    pub(super) fn send_to_user(&self, user_id: Uuid, command: SocketCommand) {
        if let Some(sender) = self.lock_senders().get(&user_id) {
            // Sending fails only when all of the user's sockets have closed.
            sender.send(command).ok();
        }
    }

    pub(super) fn send_to_all(&self, command: SocketCommand) {
        for sender in self.lock_senders().values() {
            sender.send(command).ok();
        }
    }

    pub fn remove_unused_channels(&self) {
        self.lock_senders()
            .retain(|_, sender| sender.receiver_count() > 0);
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Uuid, Sender<SocketCommand>>> {
        self.senders_by_user
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
    }
}
