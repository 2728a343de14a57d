//! The development entry point.

mod accounts;
mod benchmark;
mod environment;
mod files;
mod import;
mod recorders;
mod routes;
mod samples;
#[cfg(test)]
mod tests;

use std::path::PathBuf;
use std::process::ExitCode;

use chrono::Utc;
use clap::{Parser, value_parser};
use lagepunkt_server::catalogue::Category;
use lagepunkt_server::config::Environment;
use lagepunkt_server::startup::{init_logging, run_server};
use sqlx::PgPool;

use crate::accounts::create_test_accounts;
use crate::benchmark::run_radar_benchmark;
use crate::environment::{build_environment, create_database, drop_database, prepare_database};
use crate::import::{import_generated_listings, import_samples_if_empty, write_catalogue};
use crate::routes::{DevState, build_dev_router};
use crate::samples::geography::Geography;
use crate::samples::{ListingGenerator, generate_catalogue};

#[derive(Parser)]
#[command(version, about)]
enum Command {
    /// Create and migrate the database, load the samples into an empty catalogue, and serve
    Serve {
        /// Drop the database first, with all of its data
        #[arg(long)]
        reset_database: bool,
    },
    /// Create the database if it is missing
    CreateDatabase,
    /// Write the sample catalogue as listings.csv and pois.csv
    WriteCatalogue {
        /// Multiplies the number of listings
        #[arg(long, default_value_t = 1, value_parser = value_parser!(u32).range(1..=50))]
        scale: u32,
        output_directory: PathBuf,
    },
    /// Add a new fictional listing, which makes the radar fire for the orders that it matches
    AddListing {
        /// park, property, provider or warehouse
        #[arg(long, default_value = "property", value_parser = parse_category)]
        category: Category,
        /// The town on whose edge the listing lies
        #[arg(long, default_value = "Dortmund")]
        near: String,
    },
    /// Time the radar in a temporary database, and print a Markdown table
    BenchRadar {
        /// The numbers of radar orders, separated by commas
        #[arg(long = "orders", default_value = "1000,10000", value_delimiter = ',')]
        order_counts: Vec<u32>,
    },
}

#[tokio::main]
async fn main() -> ExitCode {
    init_logging();
    if let Err(error) = run_command(Command::parse()).await {
        eprintln!("error: {error:#}");
        return ExitCode::FAILURE;
    }
    ExitCode::SUCCESS
}

async fn run_command(command: Command) -> anyhow::Result<()> {
    let environment = build_environment(std::env::vars());
    let database_url: String = environment.parse_required("DATABASE_URL")?;
    match command {
        Command::Serve { reset_database } => {
            if reset_database {
                drop_database(&database_url).await?;
            }
            run_dev_server(&environment, prepare_database(&database_url).await?).await
        }
        Command::CreateDatabase => create_database(&database_url).await,
        Command::WriteCatalogue {
            scale,
            output_directory,
        } => write_catalogue(&generate_catalogue(scale, Utc::now())?, &output_directory),
        Command::AddListing { category, near } => {
            add_listing(&prepare_database(&database_url).await?, category, &near).await
        }
        Command::BenchRadar { order_counts } => {
            run_radar_benchmark(&environment, &order_counts).await
        }
    }
}

async fn run_dev_server(environment: &Environment, pool: PgPool) -> anyhow::Result<()> {
    import_samples_if_empty(&pool).await?;
    let state = DevState::build(environment, pool).await?;
    create_test_accounts(&state.app).await?;
    run_server(state.app.clone(), build_dev_router(state)).await
}

async fn add_listing(pool: &PgPool, category: Category, town_name: &str) -> anyhow::Result<()> {
    let geography = Geography::load()?;
    let town = geography.find_town(town_name)?;
    let seed: u32 = rand::random();
    let mut generator = ListingGenerator::new(&geography, seed.into(), Utc::now());
    let listing = generator.generate_listing(category, &format!("{seed:08x}"), Some(town));
    import_generated_listings(pool, std::slice::from_ref(&listing)).await?;
    println!("Added {}: {} in {}", listing.id, listing.name, listing.city);
    Ok(())
}

fn parse_category(name: &str) -> serde_json::Result<Category> {
    serde_json::from_value(name.into())
}
