use std::io;
use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::PgPoolOptions;
use sqlx::{Connection, PgConnection, PgPool};
use tokio::time::timeout;

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);
const RELEASE_TIMEOUT: Duration = Duration::from_secs(2);

/// Applies the pending migrations and returns a pool for `database_url`.
pub async fn open_database(database_url: &str) -> anyhow::Result<PgPool> {
    // A plain connection fails at once on a closed port, where a pool retries until its timeout.
    let mut connection = PgConnection::connect(database_url)
        .await
        .context("cannot connect to the database in DATABASE_URL")?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("cannot migrate the database")?;
    connection.close().await?;
    Ok(PgPoolOptions::new()
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .after_release(|connection, _| Box::pin(check_released_connection(connection)))
        .connect_lazy(database_url)?)
}

/// The pool's own check has no timeout, so a connection that was lost without a TCP reset would
/// keep its slot in the pool forever.
async fn check_released_connection(connection: &mut PgConnection) -> sqlx::Result<bool> {
    timeout(RELEASE_TIMEOUT, connection.ping())
        .await
        .map_err(io::Error::from)??;
    Ok(true)
}
