//! The development settings, and the database and server state that they lead to.

use std::sync::Arc;

use anyhow::anyhow;
use lagepunkt_server::clock::Clock;
use lagepunkt_server::config::{Config, Environment};
use lagepunkt_server::database::open_database;
use lagepunkt_server::push::PushSender;
use lagepunkt_server::state::{AppState, Services, build_state};
use sqlx::migrate::MigrateDatabase;
use sqlx::{PgPool, Postgres};

use crate::files::resolve_repository_path;
use crate::recorders::RecordingMailer;

/// Returns the development defaults, overridden by `variables`.
pub fn build_environment(variables: impl IntoIterator<Item = (String, String)>) -> Environment {
    let resolve_directory = |path| resolve_repository_path(path).display().to_string();
    let defaults = [
        ("DATABASE_URL", "postgres://localhost/lagepunkt_dev"),
        ("JWT_SECRET", "a-public-secret-for-development-only"),
        ("PUBLIC_URL", "http://localhost:8080"),
        ("OPERATOR_EMAIL", "operator@example.com"),
        ("MEDIA_DIRECTORY", &resolve_directory("dev/sample-images")),
        ("LEGAL_DIRECTORY", &resolve_directory("dev/legal")),
    ]
    .map(|(name, value)| (name.to_owned(), value.to_owned()));
    Environment::new(defaults.into_iter().chain(variables))
}

/// Creates the database if it is missing, and migrates it.
pub async fn prepare_database(database_url: &str) -> anyhow::Result<PgPool> {
    create_database(database_url).await?;
    open_database(database_url).await
}

/// Does nothing if the database exists.
pub async fn create_database(database_url: &str) -> anyhow::Result<()> {
    create_missing_database(database_url)
        .await
        .map_err(|error| explain_database_error(&error))
}

/// Does nothing if the database is missing.
pub async fn drop_database(database_url: &str) -> anyhow::Result<()> {
    Postgres::force_drop_database(database_url)
        .await
        .map_err(|error| explain_database_error(&error))
}

async fn create_missing_database(database_url: &str) -> sqlx::Result<()> {
    if !Postgres::database_exists(database_url).await? {
        Postgres::create_database(database_url).await?;
    }
    Ok(())
}

fn explain_database_error(error: &sqlx::Error) -> anyhow::Error {
    anyhow!(
        "cannot use PostgreSQL ({error}): start it, or set DATABASE_URL to \
         postgres://USER:PASSWORD@HOST:PORT/lagepunkt_dev"
    )
}

pub async fn build_app_state(
    environment: &Environment,
    pool: PgPool,
    mailer: Arc<RecordingMailer>,
    push_sender: Arc<dyn PushSender>,
) -> anyhow::Result<AppState> {
    let services = Services {
        clock: Clock::system(),
        mailer,
        push_sender: Some(push_sender),
    };
    build_state(Config::from_environment(environment)?, pool, services).await
}
