//! Replaces the POIs of each type that a file holds.

use std::path::Path;

use anyhow::bail;
use itertools::Itertools;
use serde_json::json;
use sqlx::PgPool;
use strum::VariantArray;

use super::columns::POI_SCHEMA;
use super::errors::Diagnostics;
use super::header::Header;
use super::sheet::{Row, read_sheet};
use super::summary::PoiTypeSummary;
use super::{ImportOptions, PoiImportSummary, Record, queries};
use crate::catalogue::PoiType;

/// Imports the file at `path` in one transaction. With any invalid row, nothing is written.
pub async fn import_pois(
    pool: &PgPool,
    path: &Path,
    options: &ImportOptions,
) -> anyhow::Result<PoiImportSummary> {
    let sheet = read_sheet(path, &POI_SCHEMA).await?;
    let mut diagnostics = Diagnostics::default();
    let header = Header::bind(&sheet, &POI_SCHEMA, &mut diagnostics);
    diagnostics.ensure_no_errors()?;
    if let Some(names) = header.list_missing_columns() {
        bail!("the file lacks columns that a POI needs: {names}");
    }
    options.progress.set_length(sheet.rows.len() as u64);
    let records_by_type = sheet
        .rows
        .iter()
        .filter(|row| header.has_data(row))
        .map(|row| read_record(&header, row, &mut diagnostics))
        .into_group_map_by(|record| record.get("type").cloned().unwrap_or_default());
    diagnostics.ensure_no_errors()?;

    let mut transaction = queries::begin_import(pool).await?;
    let mut types = Vec::new();
    for &poi_type in PoiType::VARIANTS {
        let Some(records) = records_by_type.get(&json!(poi_type)) else {
            continue;
        };
        let stored_records = queries::load_poi_records(&mut transaction, poi_type).await?;
        let summary = compare_records(poi_type, &stored_records, records);
        if summary.added_count > 0 || summary.removed_count > 0 {
            queries::replace_pois(&mut transaction, poi_type, records).await?;
        }
        types.push(summary);
        options.progress.inc(records.len() as u64);
    }
    queries::finish_import(transaction, options).await?;
    Ok(PoiImportSummary {
        types,
        warnings: diagnostics.into_warnings(),
    })
}

fn read_record(header: &Header, row: &Row, diagnostics: &mut Diagnostics) -> Record {
    let mut record = Record::new();
    for bound in &header.columns {
        if let Some(value) = diagnostics.check_result(bound.read_value(row)).flatten() {
            record.insert(bound.column.name.to_owned(), value);
        }
    }
    record
}

/// POIs have no id, so one that is renamed or moved counts as removed and added.
fn compare_records(
    poi_type: PoiType,
    stored_records: &[Record],
    records: &[Record],
) -> PoiTypeSummary {
    let stored_counts = stored_records.iter().counts();
    let unchanged_count = records
        .iter()
        .counts()
        .into_iter()
        .map(|(record, count)| count.min(stored_counts.get(record).copied().unwrap_or(0)))
        .sum();
    PoiTypeSummary {
        poi_type,
        added_count: records.len() - unchanged_count,
        removed_count: stored_records.len() - unchanged_count,
        unchanged_count,
    }
}
