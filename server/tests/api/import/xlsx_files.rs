use rust_xlsxwriter::{ExcelDateTime, Format, Formula, Workbook, Worksheet};
use sqlx::PgPool;

use super::support::*;

/// The cell of `column_name` in [`build_worksheet`] is at this column index in row index 1.
const VALUE_COLUMN: u16 = 6;
/// Written by openpyxl, because `rust_xlsxwriter` gives every formula a result.
const UNCALCULATED_WORKBOOK: &[u8] = include_bytes!("../../fixtures/formula-without-result.xlsx");

/// Returns a sheet with one property, whose cell in the added column is empty.
fn build_worksheet(column_name: &str) -> Worksheet {
    let mut sheet = Worksheet::new();
    sheet
        .write_row(0, 0, HEADER.split(',').chain([column_name]))
        .unwrap();
    sheet
        .write_row(1, 0, format!("a,{PROPERTY}").split(','))
        .unwrap();
    sheet
}

fn build_formatted_worksheet(column_name: &str, number: f64, format_code: &str) -> Worksheet {
    let mut sheet = build_worksheet(column_name);
    let format = Format::new().set_num_format(format_code);
    sheet
        .write_with_format(1, VALUE_COLUMN, number, &format)
        .unwrap();
    sheet
}

fn save_workbook(sheets: impl IntoIterator<Item = Worksheet>) -> Vec<u8> {
    let mut workbook = Workbook::new();
    for sheet in sheets {
        workbook.push_worksheet(sheet);
    }
    workbook.save_to_buffer().unwrap()
}

fn build_clean_csv(column_name: &str, value: &str) -> String {
    format!("{HEADER},{column_name}\na,{PROPERTY},{value}")
}

fn convert_to_serial_number(date: &str) -> f64 {
    ExcelDateTime::parse_from_str(date).unwrap().to_excel()
}

#[sqlx::test]
async fn reads_the_visible_sheet_that_has_the_header(pool: PgPool) {
    let mut cover_sheet = Worksheet::new();
    cover_sheet
        .write_row_matrix(0, 0, [["id", "Kennung"], ["city", "Ort"]])
        .unwrap();
    let mut hidden_sheet = build_formatted_worksheet("docks", 9.0, "0");
    hidden_sheet.set_hidden(true);
    let sheets = [
        cover_sheet,
        hidden_sheet,
        build_formatted_worksheet("docks", 4.0, "0"),
    ];

    assert_reads_as(&pool, save_workbook(sheets), &build_clean_csv("docks", "4")).await;
}

#[sqlx::test]
async fn rejects_several_sheets_with_a_header(pool: PgPool) {
    let workbook = save_workbook([build_worksheet("docks"), build_worksheet("docks")]);

    assert_rejected(
        &pool,
        workbook,
        "the sheets \"Sheet1\", \"Sheet2\" each have a header",
    )
    .await;
}

#[sqlx::test]
async fn reads_a_table_below_a_merged_title(pool: PgPool) {
    let mut sheet = Worksheet::new();
    sheet
        .merge_range(0, 0, 0, 4, "Hallen", &Format::new())
        .unwrap();
    sheet
        .write_row_matrix(3, 2, [["id", "docks"], ["a", "4"]])
        .unwrap();

    assert_reads_as(
        &pool,
        save_workbook([sheet]),
        &build_clean_csv("docks", "4"),
    )
    .await;
}

#[sqlx::test]
async fn reads_a_date_cell(pool: PgPool) {
    let sheet = build_formatted_worksheet(
        "available_from",
        convert_to_serial_number("2027-04-05"),
        "mm/dd/yyyy",
    );

    assert_reads_as(
        &pool,
        save_workbook([sheet]),
        &build_clean_csv("available_from", "2027-04-05"),
    )
    .await;
}

#[sqlx::test]
async fn rejects_a_height_that_became_a_date(pool: PgPool) {
    let sheet = build_formatted_worksheet(
        "ceiling_height_m",
        convert_to_serial_number("2027-02-12"),
        "d. mmm",
    );

    let expected = "row 2, column ceiling_height_m: found the date cell 2027-02-12";
    assert_rejected(&pool, save_workbook([sheet]), expected).await;
}

#[sqlx::test]
async fn reads_a_percentage_as_the_cell_shows_it(pool: PgPool) {
    for (number, format_code) in [
        (4.3, "0%"),
        (4.3, "0.0\\ %"),
        (430.0, "0\" %\""),
        (430.0, "0\\%"),
    ] {
        let sheet = build_formatted_worksheet("trade_tax_rate", number, format_code);

        assert_reads_as(
            &pool,
            save_workbook([sheet]),
            &build_clean_csv("trade_tax_rate", "430"),
        )
        .await;
    }
}

#[sqlx::test]
async fn reads_a_postcode_from_a_number_cell(pool: PgPool) {
    let sheet = build_formatted_worksheet("postcode", 1097.0, "00000");

    assert_reads_as(
        &pool,
        save_workbook([sheet]),
        &build_clean_csv("postcode", "01097"),
    )
    .await;
}

#[sqlx::test]
async fn reads_a_boolean_cell(pool: PgPool) {
    let mut sheet = build_worksheet("heated");
    sheet.write(1, VALUE_COLUMN, true).unwrap();

    assert_reads_as(
        &pool,
        save_workbook([sheet]),
        &build_clean_csv("heated", "ja"),
    )
    .await;
}

fn build_formula_workbook(result: &str) -> Vec<u8> {
    let mut sheet = build_worksheet("ceiling_height_m");
    sheet.set_formula_result_default(result);
    sheet
        .write(1, VALUE_COLUMN, Formula::new("=12.3-0.1"))
        .unwrap();
    save_workbook([sheet])
}

#[sqlx::test]
async fn reads_the_result_of_a_formula_to_fifteen_digits(pool: PgPool) {
    let workbook = build_formula_workbook("12.200000000000001");

    assert_reads_as(
        &pool,
        workbook,
        &build_clean_csv("ceiling_height_m", "12.2"),
    )
    .await;
}

#[sqlx::test]
async fn rejects_a_formula_without_a_result(pool: PgPool) {
    let expected = "row 2, column ceiling_height_m: found a formula without a result";

    assert_rejected(&pool, UNCALCULATED_WORKBOOK, expected).await;
}

#[sqlx::test]
async fn reads_a_formula_that_yields_empty_text_as_empty(pool: PgPool) {
    assert_reads_as(
        &pool,
        build_formula_workbook(""),
        &build_clean_csv("ceiling_height_m", ""),
    )
    .await;
}

#[sqlx::test]
async fn rejects_an_error_value(pool: PgPool) {
    assert_rejected(
        &pool,
        build_formula_workbook("#N/A"),
        "found the error value #N/A",
    )
    .await;
}

#[sqlx::test]
async fn rejects_a_merged_data_cell(pool: PgPool) {
    let mut sheet = build_worksheet("street");
    sheet
        .write_row(2, 0, format!("b,{PROPERTY}").split(','))
        .unwrap();
    sheet
        .merge_range(1, VALUE_COLUMN, 2, VALUE_COLUMN, "Am Hafen", &Format::new())
        .unwrap();

    assert_rejected(
        &pool,
        save_workbook([sheet]),
        "row 3, column street: found a merged cell",
    )
    .await;
}

#[sqlx::test]
async fn skips_a_stray_cell_in_the_last_row_and_column(pool: PgPool) {
    let mut sheet = build_worksheet("docks");
    sheet.write(1_048_575, 16_383, "x").unwrap();

    let summary = import_file(&pool, save_workbook([sheet])).await;

    assert_eq!(summary.added_count, 1);
    assert_eq!(summary.warnings, ["skipped column XFD: no header"]);
}

#[sqlx::test]
async fn rejects_a_truncated_workbook(pool: PgPool) {
    let workbook = save_workbook([build_worksheet("docks")]);

    assert_rejected(&pool, &workbook[..1000], "not an XLSX workbook").await;
}
