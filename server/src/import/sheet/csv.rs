use std::ops::RangeInclusive;

use anyhow::ensure;
use csv::{ReaderBuilder, StringRecord};
use encoding_rs::UTF_8;

use super::{
    Cell, FORMAT_ADVICE, HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT, Row, Sheet,
    build_missing_header_error,
};
use crate::import::columns::Schema;
use crate::import::errors::{CellError, Diagnostics};
use crate::import::header::is_header;

const DELIMITERS: [u8; 3] = [b',', b';', b'\t'];
const QUOTING_ADVICE: &str = "quote a value that contains the delimiter or a line break";

struct CsvRow {
    row: Row,
    /// Includes the empty fields.
    field_count: usize,
    misquoted_field_index: Option<usize>,
}

pub fn parse_csv(bytes: &[u8], schema: &'static Schema) -> anyhow::Result<Sheet> {
    // `decode` switches to UTF-16 after its byte order mark.
    let (text, _, is_malformed) = UTF_8.decode(bytes);
    ensure!(!is_malformed, "the file is not UTF-8 text; {FORMAT_ADVICE}");
    let text = text.replace("\r\n", "\n").replace('\r', "\n");

    for delimiter in DELIMITERS {
        let mut rows = read_rows(strip_separator_line(&text), delimiter);
        let mut title_rows = Vec::new();
        for candidate in rows.by_ref().take(HEADER_SEARCH_ROW_COUNT) {
            if is_header(&candidate.row, schema) {
                return build_sheet(
                    title_rows,
                    candidate,
                    rows.take(MAX_ROW_COUNT + 1).collect(),
                );
            }
            title_rows.push(candidate.row);
        }
    }
    Err(build_missing_header_error(
        schema,
        "separated by commas, semicolons or tabs",
    ))
}

/// A spreadsheet hides a leading `sep=;` line, and numbers the rows without it.
fn strip_separator_line(text: &str) -> &str {
    match text.split_once('\n') {
        Some((first_line, rest)) if first_line.starts_with("sep=") => rest,
        _ => text,
    }
}

fn build_sheet(
    title_rows: Vec<Row>,
    header: CsvRow,
    data_rows: Vec<CsvRow>,
) -> anyhow::Result<Sheet> {
    let last_header_cell = header.row.cells.last_key_value();
    let column_count = last_header_cell.map_or(0, |(index, _)| index + 1);
    // Every row may end in a delimiter. In single rows, an extra one has shifted the values.
    let shortest_row_length = data_rows
        .iter()
        .map(|row| row.field_count)
        .min()
        .unwrap_or(0);
    let field_counts = column_count..=header.field_count.max(shortest_row_length);

    let header = check_row_shape(header, &field_counts)?;
    let mut diagnostics = Diagnostics::default();
    let rows = data_rows
        .into_iter()
        .filter_map(|row| diagnostics.check_result(check_row_shape(row, &field_counts)))
        .collect();
    diagnostics.ensure_no_errors()?;
    Ok(Sheet {
        title_rows,
        header,
        rows,
    })
}

/// Yields the non-empty rows.
fn read_rows(text: &str, delimiter: u8) -> impl Iterator<Item = CsvRow> {
    let mut reader = ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes());
    let mut record = StringRecord::new();
    let mut start_offset = 0;
    let mut row_number = 0;
    std::iter::from_fn(move || {
        let has_record = reader
            .read_record(&mut record)
            .expect("a flexible reader of UTF-8 in memory cannot fail");
        let end_offset = usize::try_from(reader.position().byte()).expect("the text is in memory");
        let consumed_text = &text[start_offset..end_offset];
        start_offset = end_offset;

        // The reader skips empty lines, and its line number counts the line breaks inside cells.
        let source = consumed_text.trim_start_matches('\n');
        let empty_line_count = consumed_text.len() - source.len();
        row_number += empty_line_count + 1;
        has_record.then(|| build_row(row_number, &record, source))
    })
    .filter(|csv_row| !csv_row.row.cells.is_empty())
}

fn build_row(number: usize, record: &StringRecord, source: &str) -> CsvRow {
    let cells = record
        .iter()
        .enumerate()
        .filter_map(|(index, field)| Some((index, Cell::from_text(field)?)))
        .collect();
    CsvRow {
        row: Row { number, cells },
        field_count: record.len(),
        misquoted_field_index: find_misquoted_field(record, source),
    }
}

/// The reader accepts any quoting, and lets an unclosed quote consume the following rows. A field
/// is well-formed if writing it again gives its `source` text.
fn find_misquoted_field(record: &StringRecord, mut source: &str) -> Option<usize> {
    for (index, field) in record.iter().enumerate() {
        let rest = if source.trim_start_matches(' ').starts_with('"') {
            source.strip_prefix(&format!("\"{}\"", field.replace('"', "\"\"")))
        } else {
            source.strip_prefix(field)
        };
        match rest {
            Some(delimiter_and_rest) => source = delimiter_and_rest.get(1..).unwrap_or_default(),
            None => return Some(index),
        }
    }
    None
}

fn check_row_shape(
    csv_row: CsvRow,
    field_counts: &RangeInclusive<usize>,
) -> Result<Row, CellError> {
    let row = csv_row.row;
    let column_count = *field_counts.start();
    if let Some(index) = csv_row.misquoted_field_index {
        let expected =
            "an opening quote at the very start of the cell and a closing quote at its end";
        return Err(row.build_error(index, expected));
    }
    if let Some((&index, _)) = row.cells.range(column_count..).next() {
        let expected =
            format!("no value beyond the header's {column_count} columns; {QUOTING_ADVICE}");
        return Err(row.build_error(index, expected));
    }
    if !field_counts.contains(&csv_row.field_count) {
        let expected = format!("{column_count}, as in the header; {QUOTING_ADVICE}");
        return Err(CellError {
            found: format!("a row length of {}", csv_row.field_count),
            ..row.build_error(csv_row.field_count.min(column_count), expected)
        });
    }
    Ok(row)
}
