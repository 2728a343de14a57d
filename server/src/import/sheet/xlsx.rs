use std::collections::BTreeMap;
use std::io::Cursor;

use anyhow::{Context, bail};
use calamine::{DataRef, DataType, Reader, SheetType, SheetVisible, Style, Xlsx};
use itertools::Itertools;

use super::{
    Cell, FORMAT_ADVICE, HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT, Row, Sheet,
    build_missing_header_error, round_to_displayed_digits,
};
use crate::import::columns::Schema;
use crate::import::header::is_header;

type Workbook<'a> = Xlsx<Cursor<&'a [u8]>>;

/// The non-empty rows of a worksheet by row index.
#[derive(Default)]
struct Grid(BTreeMap<u32, Row>);

impl Grid {
    fn insert_cell(&mut self, (row_index, column_index): (u32, u32), cell: Cell) {
        let row = self.0.entry(row_index).or_insert_with(|| Row {
            number: row_index as usize + 1,
            cells: BTreeMap::new(),
        });
        row.cells.insert(column_index as usize, cell);
    }
}

pub fn parse_xlsx(bytes: &[u8], schema: &'static Schema) -> anyhow::Result<Sheet> {
    let mut workbook = Xlsx::new(Cursor::new(bytes))
        .with_context(|| format!("the file is not an XLSX workbook; {FORMAT_ADVICE}"))?;
    let (sheet_name, header) = find_header(&mut workbook, schema)?;

    let max_row_count = HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1;
    let mut grid = read_grid(&mut workbook, &sheet_name, max_row_count)?;
    mark_formulas_without_result(&mut workbook, &sheet_name, &mut grid)?;
    mark_merged_cells(&mut workbook, &sheet_name, &header, &mut grid)?;

    let (title_rows, rows) = grid
        .0
        .into_values()
        .filter(|row| row.number != header.number)
        .partition(|row| row.number < header.number);
    Ok(Sheet {
        title_rows,
        header,
        rows,
    })
}

/// Returns the name and the header row of the one visible worksheet that has a header.
fn find_header(workbook: &mut Workbook, schema: &'static Schema) -> anyhow::Result<(String, Row)> {
    let sheet_names = workbook
        .sheets_metadata()
        .iter()
        .filter(|sheet| sheet.visible == SheetVisible::Visible && sheet.typ == SheetType::WorkSheet)
        .map(|sheet| sheet.name.clone())
        .collect_vec();
    let mut headers = Vec::new();
    for sheet_name in sheet_names {
        let grid = read_grid(workbook, &sheet_name, HEADER_SEARCH_ROW_COUNT)?;
        if let Some(header) = grid.0.into_values().find(|row| is_header(row, schema)) {
            headers.push((sheet_name, header));
        }
    }
    if headers.len() > 1 {
        let names = headers
            .iter()
            .map(|(name, _)| format!("{name:?}"))
            .join(", ");
        bail!("the sheets {names} each have a header, expected one such sheet; hide the others");
    }
    headers
        .pop()
        .ok_or_else(|| build_missing_header_error(schema, "on a visible sheet"))
}

/// Streams the cells, because calamine's dense range takes gigabytes for one distant cell.
fn read_grid(
    workbook: &mut Workbook,
    sheet_name: &str,
    max_row_count: usize,
) -> anyhow::Result<Grid> {
    let mut reader = workbook.worksheet_cells_reader(sheet_name)?;
    let percent_flags = reader.styles().iter().map(is_percent_style).collect_vec();
    let mut grid = Grid::default();
    while let Some((source_cell, style_id)) = reader.next_cell_with_style_id()? {
        let is_percent = percent_flags.get(style_id) == Some(&true);
        if let Some(cell) = convert_cell(source_cell.get_value(), is_percent) {
            grid.insert_cell(source_cell.get_position(), cell);
        }
        if grid.0.len() > max_row_count {
            grid.0.pop_last();
            break;
        }
    }
    Ok(grid)
}

fn convert_cell(data: &DataRef, is_percent: bool) -> Option<Cell> {
    match data {
        DataRef::Empty => None,
        DataRef::SharedString(text) => Cell::from_text(text),
        DataRef::String(text) => Cell::from_text(text),
        DataRef::Bool(value) => Some(Cell::Text(value.to_string())),
        DataRef::Int(number) => Some(Cell::Text(number.to_string())),
        // A cell that shows 430 % holds 4.3.
        DataRef::Float(number) if is_percent => {
            let percentage = round_to_displayed_digits(number * 100.0);
            Some(Cell::Text(format!("{percentage} %")))
        }
        DataRef::Float(number) => Some(Cell::Number(round_to_displayed_digits(*number))),
        DataRef::DateTime(_) | DataRef::DateTimeIso(_) | DataRef::DurationIso(_) => {
            let build_unreadable = || Cell::Unreadable("a time or invalid date cell".to_owned());
            Some(data.as_date().map_or_else(build_unreadable, Cell::Date))
        }
        DataRef::Error(error) => Some(Cell::Unreadable(format!("the error value {error}"))),
    }
}

/// A percent sign scales the number unless it is quoted, escaped or padding (`_%`).
fn is_percent_style(style: &Style) -> bool {
    style.number_format.as_ref().is_some_and(|format| {
        let unquoted_code: String = format.format_code.split('"').step_by(2).collect();
        unquoted_code
            .replace("\\%", "")
            .replace("_%", "")
            .contains('%')
    })
}

/// calamine reads such a cell as empty, which would clear the stored value.
fn mark_formulas_without_result(
    workbook: &mut Workbook,
    sheet_name: &str,
    grid: &mut Grid,
) -> anyhow::Result<()> {
    let mut reader = workbook.worksheet_cells_reader(sheet_name)?;
    while let Some(source_cell) = reader.next_cell_with_formula_metadata()? {
        if source_cell.formula.is_some() && source_cell.value == DataRef::Empty {
            let cell = Cell::Unreadable("a formula without a result".to_owned());
            grid.insert_cell(source_cell.pos, cell);
        }
    }
    Ok(())
}

/// calamine reads all but the first cell of a merged range as empty.
fn mark_merged_cells(
    workbook: &mut Workbook,
    sheet_name: &str,
    header: &Row,
    grid: &mut Grid,
) -> anyhow::Result<()> {
    for range in workbook.merge_cells_by_sheet_name(sheet_name)? {
        let column_indexes = range.start.1 as usize..=range.end.1 as usize;
        let rows = grid.0.range_mut(range.start.0..);
        for (_, row) in rows.take_while(|(row_index, _)| **row_index <= range.end.0) {
            for &index in header
                .cells
                .keys()
                .filter(|index| column_indexes.contains(index))
            {
                row.cells
                    .insert(index, Cell::Unreadable("a merged cell".to_owned()));
            }
        }
    }
    Ok(())
}
