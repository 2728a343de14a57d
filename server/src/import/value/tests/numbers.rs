use proptest::prelude::*;

use super::{Cell, assert_error, assert_value, parse_column_cell};

#[test]
fn reads_either_decimal_mark() {
    assert_value("ceiling_height_m", &["12,2", "12.2", "12.200"], 12.2);
}

#[test]
fn reads_grouped_digits() {
    let texts = [
        "10.000",
        "10,000",
        "10 000",
        "10\u{a0}000",
        "10'000",
        "10.000,00",
    ];
    assert_value("hall_area_m2", &texts, 10_000);
    assert_value("sale_price_eur", &["850.000", "850,000.00"], 850_000);
}

#[test]
fn reads_three_digits_after_a_mark_in_an_area_as_a_group() {
    assert_value("total_area_m2", &["620.500", "620,500"], 620_500);
}

#[test]
fn reads_the_unit_of_the_column() {
    assert_value(
        "hall_area_m2",
        &["10 000 m²", "10000m2", "10.000 qm"],
        10_000,
    );
    assert_value("rent_per_m2", &["5,50 €/m²", "€5.50", "5,5 EUR / qm"], 5.5);
    assert_value("land_price_per_m2", &["85,- €"], 85);
    assert_value("trade_tax_rate", &["430 %", "430%"], 430);
}

#[test]
fn reads_a_ratio_written_as_a_percentage() {
    assert_value("site_coverage_ratio", &["80 %", "0,8", ".8"], 0.8);
}

#[test]
fn reads_scientific_notation() {
    assert_value("total_area_m2", &["1,5E+06", "1.5e6"], 1_500_000);
}

#[test]
fn reads_fifteen_digits() {
    assert_value("ceiling_height_m", &["12.199999999999998"], 12.2);
}

#[test]
fn rounds_an_area() {
    assert_value("hall_area_m2", &["1.234,56", "1234.567"], 1235);
}

#[test]
fn rejects_a_fractional_count() {
    assert_error("docks", &["2,5"], "a whole number from 0 to 999");
}

#[test]
fn rejects_a_number_with_two_readings() {
    assert_error("land_price_per_m2", &["1.250"], "this is 1.25 or 1250");
}

#[test]
fn reads_a_number_cell_in_one_way() {
    let value = parse_column_cell("land_price_per_m2", &Cell::Number(1.125));

    assert_eq!(value, Ok(Some(1.125.into())));
}

#[test]
fn rejects_a_number_outside_the_range() {
    assert_error(
        "ceiling_height_m",
        &["46430", "-12", "1e999"],
        "from 2 to 60 m",
    );
    assert_error("hall_area_m2", &["10"], "from 50 to 1000000 m²");
    assert_error("trade_tax_rate", &["4,3"], "from 100 to 1000 %");
}

#[test]
fn accepts_zero_below_the_minimum_of_a_free_area() {
    assert_value("free_area_m2", &["0"], 0);
    assert_error("free_area_m2", &["12,5"], "0 or a number from 100");
}

#[test]
fn rejects_another_unit_and_other_text() {
    let texts = [
        "600 ha",
        "ca. 5000",
        "5000-8000",
        "> 5000",
        "10.00.00",
        "5000 8000",
        "NaN m²",
    ];
    assert_error("total_area_m2", &texts, "a number from");
}

#[test]
fn rejects_a_coordinate_outside_germany() {
    assert_error("lat", &["47.1", "55.2", "512.671.234"], "from 47.2 to 55.1");
    assert_error("lon", &["5.7", "15.2", "0"], "from 5.8 to 15.1");
}

#[test]
fn says_when_coordinates_look_swapped() {
    assert_error("lat", &["9.53"], "look swapped");
    assert_error("lon", &["51,27"], "look swapped");
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: prop::test_runner::RngSeed::Fixed(1), ..ProptestConfig::default() })]

    #[test]
    fn reads_a_price_alike_in_german_and_english(thousands in 10..1000u32, units in 0..1000u32, cents in 1..100u32) {
        let german = format!("{thousands}.{units:03},{cents:02} €");
        let english = format!("€{thousands},{units:03}.{cents:02}");

        let expected = f64::from((thousands * 1000 + units) * 100 + cents) / 100.0;
        assert_value("sale_price_eur", &[&german, &english], expected);
    }
}
