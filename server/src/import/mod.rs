//! Imports listings and POIs from CSV and XLSX files.
//!
//! [`sheet`] turns a file into rows of cells, [`header`] binds them to the [`columns`], and
//! [`value`] parses each cell by its column's kind. [`listings`] and [`pois`] then write one file
//! in one transaction.

mod columns;
mod command;
mod errors;
mod header;
mod ids;
mod listings;
mod merge;
mod pois;
mod queries;
mod sheet;
mod summary;
mod value;

use chrono::{DateTime, Utc};
use indicatif::ProgressBar;

pub use command::{ImportCommand, run_import};
pub use listings::import_listings;
pub use pois::import_pois;
pub use summary::{ListingImportSummary, PoiImportSummary};

pub struct ImportOptions {
    /// Rolls the transaction back instead of committing it.
    pub dry_run: bool,
    /// Withdraws the stored listings that the file lacks, in the file's categories.
    pub withdraw_missing: bool,
    /// Becomes `updated_at` of each changed listing, and the date of "sofort".
    pub now: DateTime<Utc>,
    /// Advances by one per row.
    pub progress: ProgressBar,
}

impl ImportOptions {
    pub fn new(now: DateTime<Utc>) -> Self {
        Self {
            dry_run: false,
            withdraw_missing: false,
            now,
            progress: ProgressBar::hidden(),
        }
    }
}

/// The values of one listing or POI by column name. An absent value is unknown, as null is.
type Record = serde_json::Map<String, serde_json::Value>;
