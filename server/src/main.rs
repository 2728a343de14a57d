//! The production entry point.

use std::process::ExitCode;

use clap::Parser;
use lagepunkt_server::config::Environment;
use lagepunkt_server::database::open_database;
use lagepunkt_server::import::{ImportCommand, run_import};
use lagepunkt_server::openapi::render_openapi_json;
use lagepunkt_server::startup::init_logging;

#[derive(Parser)]
#[command(version, about)]
enum Command {
    /// Migrate the database, then import a CSV or XLSX file
    #[command(subcommand)]
    Import(ImportCommand),
    /// Print the OpenAPI document
    Openapi,
}

#[tokio::main]
async fn main() -> ExitCode {
    init_logging();
    match run_command(Command::parse()).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(command: Command) -> anyhow::Result<()> {
    let environment = Environment::new(std::env::vars());
    match command {
        Command::Import(import_command) => {
            let database_url: String = environment.parse_required("DATABASE_URL")?;
            run_import(&open_database(&database_url).await?, import_command).await
        }
        Command::Openapi => {
            print!("{}", render_openapi_json()?);
            Ok(())
        }
    }
}
