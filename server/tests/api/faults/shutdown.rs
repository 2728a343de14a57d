//! SIGTERM, sent to the production binary.

use std::process::Stdio;
use std::time::Duration;

use sqlx::{ConnectOptions, PgPool};
use tokio::io::{AsyncBufRead, AsyncBufReadExt, AsyncReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;
use tokio::process::{Child, ChildStderr, Command};
use tokio::time::timeout;

use crate::support::app::REQUIRED_VARIABLES;
use crate::support::smtp::SmtpServer;

/// Makes a test fail instead of hang.
const WAIT_TIMEOUT: Duration = Duration::from_mins(1);
const REQUEST_BODY: &str = r#"{"subject":"Frage","text":"Hallo"}"#;
const CLOSE_FRAME_FIRST_BYTE: u8 = 0x88;
const GOING_AWAY_CLOSE_CODE: u16 = 1001;

struct ServerProcess {
    child: Child,
    log: BufReader<ChildStderr>,
    address: String,
}

impl ServerProcess {
    /// Starts while SMTP is down, which must not keep the server from serving.
    async fn start(pool: &PgPool) -> Self {
        let smtp_server = SmtpServer::start().await;
        smtp_server.set_available(false);
        let mut child = Command::new(env!("CARGO_BIN_EXE_lagepunkt-server"))
            .arg("serve")
            .env_clear()
            .envs(REQUIRED_VARIABLES)
            .env(
                "DATABASE_URL",
                pool.connect_options().to_url_lossy().as_str(),
            )
            .env("SMTP_URL", smtp_server.url)
            .env("BIND_ADDRESS", "127.0.0.1:0")
            .stderr(Stdio::piped())
            .kill_on_drop(true)
            .spawn()
            .unwrap();
        let mut log = BufReader::new(child.stderr.take().unwrap());
        let text = read_until_text(&mut log, "listening on http://").await;
        let address = text.rsplit("http://").next().unwrap().trim().to_owned();
        Self {
            child,
            log,
            address,
        }
    }

    /// Sends the head of a request, and waits for a response head with `expected_status`.
    async fn send_head(&self, head: &str, expected_status: u16) -> BufReader<TcpStream> {
        let mut stream = BufReader::new(TcpStream::connect(&self.address).await.unwrap());
        let head = format!("{head}\r\nHost: {}\r\n\r\n", self.address);
        stream.write_all(head.as_bytes()).await.unwrap();
        assert_response_status(&mut stream, expected_status).await;
        stream
    }

    /// Returns once the handler is waiting for `REQUEST_BODY`.
    async fn begin_request(&self) -> BufReader<TcpStream> {
        let head = format!(
            "POST /feedback HTTP/1.1\r\nExpect: 100-continue\r\n\
             Content-Type: application/json\r\nContent-Length: {}",
            REQUEST_BODY.len()
        );
        self.send_head(&head, 100).await
    }

    async fn send_sigterm(&mut self) {
        let command = format!("kill -TERM {}", self.child.id().unwrap());
        Command::new("sh")
            .args(["-c", &command])
            .status()
            .await
            .unwrap();
        read_until_text(&mut self.log, "shutting down").await;
    }
}

async fn read_until_text(reader: &mut (impl AsyncBufRead + Unpin), expected: &str) -> String {
    let mut text = String::new();
    while !text.contains(expected) {
        let byte_count = timeout(WAIT_TIMEOUT, reader.read_line(&mut text))
            .await
            .unwrap()
            .unwrap();
        assert!(
            byte_count > 0,
            "stream ended after {text:?}, expected {expected:?}"
        );
    }
    text
}

async fn assert_response_status(stream: &mut BufReader<TcpStream>, expected_status: u16) {
    let head = read_until_text(stream, "\r\n\r\n").await;
    assert!(
        head.starts_with(&format!("HTTP/1.1 {expected_status}")),
        "{head}"
    );
}

#[sqlx::test]
async fn running_request_finishes(pool: PgPool) {
    let mut server = ServerProcess::start(&pool).await;
    let mut stream = server.begin_request().await;

    server.send_sigterm().await;
    stream.write_all(REQUEST_BODY.as_bytes()).await.unwrap();

    assert_response_status(&mut stream, 202).await;
}

#[sqlx::test]
async fn websocket_receives_a_close_frame(pool: PgPool) {
    let mut server = ServerProcess::start(&pool).await;
    let head = "GET /events HTTP/1.1\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\
                Sec-WebSocket-Version: 13\r\nSec-WebSocket-Key: AAAAAAAAAAAAAAAAAAAAAA==";
    let mut stream = server.send_head(head, 101).await;

    server.send_sigterm().await;

    let [first_byte, _payload_length] = stream.read_u16().await.unwrap().to_be_bytes();
    assert_eq!(first_byte, CLOSE_FRAME_FIRST_BYTE);
    assert_eq!(stream.read_u16().await.unwrap(), GOING_AWAY_CLOSE_CODE);
}

#[sqlx::test]
async fn half_sent_request_does_not_block_the_exit(pool: PgPool) {
    let mut server = ServerProcess::start(&pool).await;
    let mut stalled_stream = TcpStream::connect(&server.address).await.unwrap();
    stalled_stream
        .write_all(b"GET /health HTTP/1.1\r\nHost: loc")
        .await
        .unwrap();
    // Connections are accepted in order, so this response shows that the stalled one is open.
    server.send_head("GET /health HTTP/1.1", 200).await;

    server.send_sigterm().await;

    let exit_status = timeout(WAIT_TIMEOUT, server.child.wait())
        .await
        .unwrap()
        .unwrap();
    assert!(exit_status.success());
}
