use sqlx::PgPool;

use super::support::*;

const CLEAN_CSV: &str = "id,category,name,lat,lon,city,hall_area_m2\n\
                         a,property,Halle Süd,51.3,9.5,Kassel,10000\n";

#[sqlx::test]
async fn reads_each_delimiter(pool: PgPool) {
    for delimiter in [";", "\t", " , "] {
        assert_reads_as(&pool, CLEAN_CSV.replace(',', delimiter), CLEAN_CSV).await;
    }
}

#[sqlx::test]
async fn reads_each_line_ending(pool: PgPool) {
    for line_ending in ["\r\n", "\r"] {
        assert_reads_as(&pool, CLEAN_CSV.replace('\n', line_ending), CLEAN_CSV).await;
    }
}

#[sqlx::test]
async fn reads_utf8_and_utf16_after_a_byte_order_mark(pool: PgPool) {
    let utf8 = format!("\u{feff}{CLEAN_CSV}");
    let utf16: Vec<u8> = utf8.encode_utf16().flat_map(u16::to_le_bytes).collect();

    assert_reads_as(&pool, utf8, CLEAN_CSV).await;
    assert_reads_as(&pool, utf16, CLEAN_CSV).await;
}

#[sqlx::test]
async fn rejects_another_encoding(pool: PgPool) {
    assert_rejected(
        &pool,
        b"id,name\na,S\xfcd",
        "save it as \"CSV UTF-8\" or XLSX",
    )
    .await;
}

#[sqlx::test]
async fn skips_lines_above_the_header(pool: PgPool) {
    for preamble in [
        "sep=;\n",
        "Hallen, Stand Januar\n\nName;Anna;Status;final\n",
    ] {
        let csv = format!("{preamble}{}", CLEAN_CSV.replace(',', ";"));

        assert_reads_as(&pool, csv, CLEAN_CSV).await;
    }
}

#[sqlx::test]
async fn skips_empty_rows_and_empty_trailing_columns(pool: PgPool) {
    assert_reads_as(&pool, CLEAN_CSV.replace('\n', ",,\n\n, ,\n"), CLEAN_CSV).await;
}

#[sqlx::test]
async fn compares_headers_by_letters_and_digits(pool: PgPool) {
    assert_reads_as(&pool, "Hall Area (m²),ID\n10000,a", CLEAN_CSV).await;
}

#[sqlx::test]
async fn reads_quotes_delimiters_and_line_breaks_in_a_quoted_cell(pool: PgPool) {
    import_file(
        &pool,
        format!("{HEADER},description\r\na,{PARK},\"Tor \"\"Süd\"\",\r\neben\""),
    )
    .await;

    assert_eq!(
        load_first_listing(&pool).await.description.unwrap(),
        "Tor \"Süd\",\neben"
    );
}

#[sqlx::test]
async fn numbers_rows_as_a_spreadsheet_does(pool: PgPool) {
    let csv = format!(
        "sep=,\r\nTitel\r\n\r\n{HEADER},description\r\na,{PARK},\"x\r\ny\"\r\n\r\nb c,{PARK},"
    );

    assert_rejected(&pool, csv, "row 6, column id: found \"b c\"").await;
}

#[sqlx::test]
async fn rejects_an_unclosed_quote(pool: PgPool) {
    for next_description in ["eben", "\"eben\"", "\"eben"] {
        let csv = format!("{HEADER},description\na,{PARK},\"offen\nb,{PARK},{next_description}\n");

        assert_rejected(&pool, csv, "expected an opening quote").await;
    }
}

#[sqlx::test]
async fn rejects_a_row_shorter_than_the_header(pool: PgPool) {
    let expected = "row 2, column G: found a row length of 6, expected 7";

    assert_rejected(&pool, format!("{HEADER},street\na,{PARK}"), expected).await;
}

#[sqlx::test]
async fn rejects_a_value_beyond_the_header(pool: PgPool) {
    let csv = format!("{HEADER},ceiling_height_m\na,{PROPERTY},12,2");

    assert_rejected(
        &pool,
        csv,
        "row 2, column H: found \"2\", expected no value beyond",
    )
    .await;
}

#[sqlx::test]
async fn rejects_a_shifted_row_whose_last_cell_is_empty(pool: PgPool) {
    let csv = format!("{HEADER},ceiling_height_m,docks\na,{PROPERTY},10,4\nb,{PROPERTY},12,2,");

    assert_rejected(&pool, csv, "row 3, column I: found a row length of 9").await;
}

#[sqlx::test]
async fn rejects_data_sorted_above_the_header(pool: PgPool) {
    let expected = "row 1, column id: found \"a\", expected no data above the header in row 2";

    assert_rejected(&pool, format!("a,{PARK}\n{HEADER}\nz,{PARK}"), expected).await;
}

#[sqlx::test]
async fn rejects_an_ambiguous_area_in_a_column_with_three_decimals(pool: PgPool) {
    let csv = format!("{HEADER},free_area_m2\na,{PARK},850.125\nb,{PARK},12034.567");

    assert_rejected(&pool, csv, "this is 850.125 or 850125").await;
}

#[sqlx::test]
async fn rejects_a_duplicate_header(pool: PgPool) {
    let expected =
        "row 1, column G: found \"City\", expected no duplicate of the header in column F";

    assert_rejected(&pool, format!("{HEADER},City\na,{PARK},Fulda"), expected).await;
}

#[sqlx::test]
async fn rejects_a_header_with_one_typo(pool: PgPool) {
    for typo in ["stret", "streeet", "streat", "strete"] {
        let expected = format!("row 1, column G: found \"{typo}\", expected street");

        assert_rejected(
            &pool,
            format!("{HEADER},{typo}\na,{PARK},Am Hafen"),
            &expected,
        )
        .await;
    }
}

#[sqlx::test]
async fn skips_unknown_and_unnamed_columns_with_a_warning(pool: PgPool) {
    let summary = import_file(&pool, format!(",{HEADER},Notiz\n0,a,{PARK},prüfen")).await;

    assert_eq!(
        summary.warnings,
        [
            "skipped column H: unknown header \"Notiz\"",
            "skipped column A: no header"
        ]
    );
}

#[sqlx::test]
async fn rejects_a_file_without_a_header(pool: PgPool) {
    for csv in [
        String::new(),
        format!("a,{PARK}"),
        "name,city\nHalle,Kassel".to_owned(),
    ] {
        assert_rejected(&pool, csv, "no header, expected a row with \"id\"").await;
    }
}

#[sqlx::test]
async fn rejects_a_file_without_rows(pool: PgPool) {
    assert_rejected(&pool, HEADER, "no rows below the header").await;
}
