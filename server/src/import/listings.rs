//! Inserts or updates listings by id.

use std::path::Path;

use anyhow::{Context, ensure};
use rayon::prelude::*;
use serde_json::json;
use sqlx::{PgConnection, PgPool};

use super::columns::LISTING_SCHEMA;
use super::errors::{CellError, Diagnostics};
use super::header::{BoundColumn, Header};
use super::ids::IdRegistry;
use super::merge::{ValueChange, apply_changes, build_default_record, find_changes};
use super::sheet::{Row, read_sheet};
use super::{ImportOptions, ListingImportSummary, Record, queries};
use crate::catalogue::ListingStatus;
use crate::clock::convert_to_berlin_date;

/// Bounds the size of one statement, and the number of records in memory.
const BATCH_ROW_COUNT: usize = 2_000;

/// Imports the file at `path` in one transaction. With any invalid row, nothing is written.
pub async fn import_listings(
    pool: &PgPool,
    path: &Path,
    options: &ImportOptions,
) -> anyhow::Result<ListingImportSummary> {
    let mut sheet = read_sheet(path, &LISTING_SCHEMA).await?;
    let mut diagnostics = Diagnostics::default();
    let header = Header::bind(&sheet, &LISTING_SCHEMA, &mut diagnostics);
    diagnostics.ensure_no_errors()?;
    if options.withdraw_missing {
        for name in ["category", "status"] {
            ensure!(
                header.find_column(name).is_some(),
                "--withdraw-missing needs the column {name}, which the file lacks"
            );
        }
    }
    sheet.rows.retain(|row| header.has_data(row));
    options.progress.set_length(sheet.rows.len() as u64);

    let mut transaction = queries::begin_import(pool).await?;
    let mut importer = ListingImporter {
        options,
        header: &header,
        id_column: header
            .find_column("id")
            .context("the file lacks the column id")?,
        ids: IdRegistry::new(queries::load_listing_ids(&mut transaction).await?),
        diagnostics,
        summary: ListingImportSummary::default(),
    };
    for rows in sheet.rows.chunks(BATCH_ROW_COUNT) {
        importer.import_batch(&mut transaction, rows).await?;
        options.progress.inc(rows.len() as u64);
    }
    importer.diagnostics.ensure_no_errors()?;
    if options.withdraw_missing {
        importer.withdraw_missing_listings(&mut transaction).await?;
    }
    queries::finish_import(transaction, options).await?;

    importer.summary.warnings = importer.diagnostics.into_warnings();
    Ok(importer.summary)
}

struct ListingImporter<'a> {
    options: &'a ImportOptions,
    header: &'a Header,
    id_column: &'a BoundColumn,
    ids: IdRegistry,
    diagnostics: Diagnostics,
    summary: ListingImportSummary,
}

impl ListingImporter<'_> {
    async fn import_batch(
        &mut self,
        connection: &mut PgConnection,
        rows: &[Row],
    ) -> sqlx::Result<()> {
        let mut ids = Vec::new();
        for row in rows {
            // A row with an invalid id is still checked, as a new listing with an empty id.
            let id = self.read_id(row);
            ids.push(self.diagnostics.check_result(id).unwrap_or_default());
        }
        let mut stored_records = queries::load_listing_records(connection, &ids).await?;
        let today = convert_to_berlin_date(self.options.now);
        let default_record = build_default_record();
        let comparisons: Vec<_> = (rows, &ids)
            .into_par_iter()
            .map(|(row, id)| {
                let record = stored_records.get(id).unwrap_or(&default_record);
                find_changes(self.header, row, record, today)
            })
            .collect();
        let mut changed_records = Vec::new();
        for (id, (changes, errors)) in ids.iter().zip(comparisons) {
            for error in errors {
                self.diagnostics.add_error(error);
            }
            changed_records.extend(self.merge_changes(id, stored_records.remove(id), changes));
        }

        // Even a statement without rows would make every server process rebuild its index.
        if changed_records.is_empty() || self.diagnostics.has_errors() {
            return Ok(());
        }
        queries::write_listing_records(connection, &changed_records, self.options.now).await
    }

    fn read_id(&mut self, row: &Row) -> Result<String, CellError> {
        let value = self.id_column.read_value(row)?.unwrap_or_default();
        let id = value.as_str().unwrap_or_default();
        let build_error = |expected| self.id_column.build_error(row, expected);
        self.ids.register_id(id, row.number).map_err(build_error)?;
        if !self.ids.is_stored(id)
            && let Some(names) = self.header.list_missing_columns()
        {
            return Err(build_error(format!(
                "a stored id, because the file lacks columns that a new listing needs: {names}"
            )));
        }
        Ok(id.to_owned())
    }

    /// Returns the record to write, or `None` without `changes`.
    fn merge_changes(
        &mut self,
        id: &str,
        stored_record: Option<Record>,
        changes: Vec<ValueChange>,
    ) -> Option<Record> {
        if stored_record.is_some() {
            self.summary.count_stored_listing(id, &changes);
        } else {
            self.summary.added_count += 1;
        }
        let record = stored_record.unwrap_or_else(build_default_record);
        (!changes.is_empty()).then(|| apply_changes(record, changes))
    }

    async fn withdraw_missing_listings(
        &mut self,
        connection: &mut PgConnection,
    ) -> sqlx::Result<()> {
        let missing_listings =
            queries::find_missing_listings(connection, &self.ids.list_file_ids()).await?;
        let mut missing_ids = Vec::new();
        for (id, old_status) in missing_listings {
            let change = ValueChange {
                column_name: "status",
                old_value: json!(old_status),
                new_value: json!(ListingStatus::Withdrawn),
            };
            self.summary.count_stored_listing(&id, &[change]);
            missing_ids.push(id);
        }
        if missing_ids.is_empty() {
            return Ok(());
        }
        queries::withdraw_listings(connection, &missing_ids, self.options.now).await
    }
}
