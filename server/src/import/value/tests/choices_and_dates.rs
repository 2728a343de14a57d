use super::{Cell, assert_error, assert_value, parse_column_cell};

#[test]
fn compares_choices_by_letters_and_digits() {
    assert_value(
        "plan_status",
        &["In Preparation", "in-preparation"],
        "in_preparation",
    );
    assert_value("industries", &["E-Commerce"], ["ecommerce"]);
    assert_value("certificates", &["ISO 9001"], ["iso_9001"]);
}

#[test]
fn splits_a_choice_list_at_any_separator() {
    let texts = [
        "gi|gee",
        "GI, GEe",
        "GI;GEe;",
        "GI / GEe",
        "gi\ngee",
        "gi|gee|gi",
    ];
    assert_value("land_use", &texts, ["gi", "gee"]);
}

#[test]
fn names_the_invalid_item_of_a_list() {
    assert_error(
        "land_use",
        &["gi|wa"],
        "item 2 to be one of gi, ge, gee, mi, so",
    );
}

#[test]
fn stores_the_official_spelling_of_a_state() {
    let texts = [
        "baden württemberg",
        "Baden-Wuerttemberg",
        "Baden-Wu\u{308}rttemberg",
    ];
    assert_value("state", &texts, "Baden-Württemberg");
}

#[test]
fn rejects_an_unknown_state() {
    assert_error("state", &["Tirol"], "one of Baden-Württemberg, Bayern");
}

#[test]
fn reads_yes_and_no() {
    assert_value("heated", &["ja", "Yes", "WAHR", "true", "1"], true);
    assert_value("heated", &["nein", "No", "FALSCH", "false", "0"], false);
}

#[test]
fn rejects_other_text_for_yes_or_no() {
    assert_error("heated", &["teilweise", "2"], "ja, nein");
}

#[test]
fn reads_german_and_iso_dates() {
    let texts = ["01.04.2027", "1.4.27", "2027-04-01", "2027-04-01 00:00:00"];
    assert_value("available_from", &texts, "2027-04-01");
}

#[test]
fn rejects_ambiguous_and_impossible_dates() {
    let texts = [
        "04/05/2027",
        "04-05-27",
        "31.02.2027",
        "1.4.1927",
        "1.4.202",
        "46478",
    ];
    assert_error("available_from", &texts, "DD.MM.YYYY or YYYY-MM-DD");
}

#[test]
fn rejects_a_date_cell_in_another_kind_of_column() {
    let cell = Cell::Date("2027-02-12".parse().unwrap());

    for column_name in ["ceiling_height_m", "street", "operation_247"] {
        let error = parse_column_cell(column_name, &cell).unwrap_err();
        assert!(error.starts_with("no date"), "{column_name}: {error}");
    }
}
