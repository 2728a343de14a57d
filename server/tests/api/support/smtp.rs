use std::io;
use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex};

use mail_parser::{Message, MessageParser};
use mailin::{Handler, Response, SessionBuilder};
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

use super::app::LOOPBACK_ADDRESS;

/// A local SMTP server that keeps what it receives.
pub struct SmtpServer {
    pub url: String,
    inbox: Inbox,
    is_available: Arc<AtomicBool>,
}

impl SmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind(LOOPBACK_ADDRESS).await.unwrap();
        let server = Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            inbox: Inbox::default(),
            is_available: Arc::new(AtomicBool::new(true)),
        };
        let (inbox, is_available) = (server.inbox.clone(), server.is_available.clone());
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                if is_available.load(Ordering::SeqCst) {
                    tokio::spawn(serve_session(stream, inbox.clone()));
                }
            }
        });
        server
    }

    /// An unavailable server closes each new connection at once.
    pub fn set_available(&self, is_available: bool) {
        self.is_available.store(is_available, Ordering::SeqCst);
    }

    pub fn list_messages(&self) -> Vec<Message<'static>> {
        self.inbox.messages.lock().unwrap().clone()
    }
}

async fn serve_session(stream: TcpStream, inbox: Inbox) -> io::Result<()> {
    let mut session = SessionBuilder::new("localhost").build(stream.peer_addr()?.ip(), inbox);
    let mut stream = BufReader::new(stream);
    stream.write_all(&session.greeting().buffer()?).await?;
    let mut line = Vec::new();
    while stream.read_until(b'\n', &mut line).await? > 0 {
        stream.write_all(&session.process(&line).buffer()?).await?;
        line.clear();
    }
    Ok(())
}

#[derive(Clone, Default)]
struct Inbox {
    partial_message: Vec<u8>,
    messages: Arc<Mutex<Vec<Message<'static>>>>,
}

impl Handler for Inbox {
    fn data(&mut self, bytes: &[u8]) -> io::Result<()> {
        self.partial_message.extend(bytes);
        Ok(())
    }

    fn data_end(&mut self) -> Response {
        let bytes = std::mem::take(&mut self.partial_message);
        let message = MessageParser::default().parse(&bytes).unwrap();
        self.messages.lock().unwrap().push(message.into_owned());
        mailin::response::OK
    }
}
