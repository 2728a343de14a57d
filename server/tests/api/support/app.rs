use std::net::{Ipv4Addr, SocketAddr, TcpListener};
use std::sync::{Arc, Mutex};

use axum::Extension;
use axum::extract::ConnectInfo;
use axum_test::TestServer;
use chrono::{DateTime, Utc};
use lagepunkt_server::clock::Clock;
use lagepunkt_server::config::{Config, Environment};
use lagepunkt_server::mail::{Mail, Mailer};
use lagepunkt_server::router::build_router;
use lagepunkt_server::state::{AppState, Services, build_state};
use sqlx::PgPool;

use super::push::TestPushSender;

const START_TIME: &str = "2027-01-11T09:00:00Z";
pub const REQUIRED_VARIABLES: [(&str, &str); 4] = [
    ("JWT_SECRET", "a-test-secret-of-more-than-32-bytes"),
    ("PUBLIC_URL", "https://lagepunkt.example.com"),
    ("MAIL_FROM", "Lagepunkt <mail@example.com>"),
    ("OPERATOR_EMAIL", "operator@example.com"),
];
/// Binding it takes a free port.
pub const LOOPBACK_ADDRESS: (Ipv4Addr, u16) = (Ipv4Addr::LOCALHOST, 0);

/// One server process without its background tasks: a test runs their steps itself.
pub struct TestApp {
    pub server: TestServer,
    pub state: AppState,
    pub mailer: Arc<TestMailer>,
    pub push_sender: Arc<TestPushSender>,
    time: Arc<Mutex<DateTime<Utc>>>,
}

impl TestApp {
    pub async fn start(pool: &PgPool) -> Self {
        Self::start_with(pool, |_, _| {}).await
    }

    pub async fn start_with(
        pool: &PgPool,
        configure: impl FnOnce(&mut Config, &mut Services),
    ) -> Self {
        let time = Arc::new(Mutex::new(START_TIME.parse().unwrap()));
        let clock_time = Arc::clone(&time);
        let mailer = Arc::new(TestMailer::default());
        let push_sender = Arc::new(TestPushSender::default());
        let mut services = Services {
            clock: Clock::new(move || *clock_time.lock().unwrap()),
            mailer: mailer.clone(),
            push_sender: Some(push_sender.clone()),
        };
        let mut config = Config::from_environment(&Environment::new(REQUIRED_VARIABLES)).unwrap();
        configure(&mut config, &mut services);
        let state = build_state(config, pool.clone(), services).await.unwrap();
        let peer = Extension(ConnectInfo(SocketAddr::from(LOOPBACK_ADDRESS)));
        let server = TestServer::new(build_router(state.clone()).layer(peer));
        Self {
            server,
            state,
            mailer,
            push_sender,
            time,
        }
    }

    /// Serves the same state over TCP, which a WebSocket needs.
    pub fn start_tcp_server(&self) -> TestServer {
        TestServer::builder()
            .http_transport_with_tcp_listener(TcpListener::bind(LOOPBACK_ADDRESS).unwrap())
            .build(build_router(self.state.clone()))
    }

    pub fn set_time(&self, timestamp: &str) {
        *self.time.lock().unwrap() = timestamp.parse().unwrap();
    }
}

#[derive(Default)]
pub struct TestMailer {
    pub sent_mails: Mutex<Vec<Mail>>,
}

#[async_trait::async_trait]
impl Mailer for TestMailer {
    async fn send_mail(&self, mail: &Mail) -> anyhow::Result<()> {
        self.sent_mails.lock().unwrap().push(mail.clone());
        Ok(())
    }
}
