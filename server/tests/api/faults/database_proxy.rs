use std::io;

use sqlx::ConnectOptions;
use sqlx::postgres::PgConnectOptions;
use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

use crate::support::app::LOOPBACK_ADDRESS;

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum ProxyMode {
    Forward,
    /// Closes every connection, as a stopped database does.
    Disconnect,
    /// Leaves connections open and silent for good, as a host that has lost power does.
    Freeze,
}

/// A TCP proxy in front of PostgreSQL, so that an outage affects one test only.
pub struct DatabaseProxy {
    pub database_url: String,
    mode: watch::Sender<ProxyMode>,
}

impl DatabaseProxy {
    pub async fn start(options: &PgConnectOptions) -> Self {
        let listener = TcpListener::bind(LOOPBACK_ADDRESS).await.unwrap();
        let address = listener.local_addr().unwrap();
        let proxy_options = options
            .clone()
            .host(&address.ip().to_string())
            .port(address.port());
        let upstream = format!("{}:{}", options.get_host(), options.get_port());
        let (mode, mode_receiver) = watch::channel(ProxyMode::Forward);
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(forward_connection(
                    client,
                    upstream.clone(),
                    mode_receiver.clone(),
                ));
            }
        });
        Self {
            database_url: proxy_options.to_url_lossy().into(),
            mode,
        }
    }

    pub fn set_mode(&self, mode: ProxyMode) {
        self.mode.send_replace(mode);
    }
}

async fn forward_connection(
    mut client: TcpStream,
    upstream: String,
    mut mode: watch::Receiver<ProxyMode>,
) -> io::Result<()> {
    let mut server = TcpStream::connect(upstream).await?;
    tokio::select! {
        biased;
        _ = mode.wait_for(|mode| *mode != ProxyMode::Forward) => {}
        result = copy_bidirectional(&mut client, &mut server) => return result.map(drop),
    }
    if *mode.borrow() == ProxyMode::Freeze {
        std::future::pending::<()>().await;
    }
    Ok(())
}
