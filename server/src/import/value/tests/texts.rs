use super::{assert_error, assert_value, parse_text};

#[test]
fn reads_unknown_markers_as_empty() {
    for text in ["-", "–", "k. A.", "K.A.", "n/a", "NULL", "auf Anfrage"] {
        assert_eq!(parse_text("rent_per_m2", text), Ok(None), "text {text:?}");
        assert_eq!(parse_text("street", text), Ok(None), "text {text:?}");
    }
}

#[test]
fn rejects_spreadsheet_error_values() {
    let texts = [
        "#N/A",
        "#NV",
        "#DIV/0!",
        "#BEZUG!",
        "#NAME?",
        "#ÜBERLAUF!",
        "#####",
    ];
    assert_error("street", &texts, "spreadsheet error");
}

#[test]
fn keeps_text_that_starts_with_a_number_sign() {
    assert_value("name", &["#1 im Norden!"], "#1 im Norden!");
}

#[test]
fn joins_the_lines_of_a_name() {
    assert_value("name", &["Halle\r\nNord", "Halle \u{a0}Nord"], "Halle Nord");
}

#[test]
fn keeps_the_lines_of_a_description() {
    assert_value(
        "description",
        &["Eben.\r\n\r\nErschlossen."],
        "Eben.\n\nErschlossen.",
    );
}

#[test]
fn composes_umlauts() {
    assert_value("city", &["Mu\u{308}nster"], "Münster");
}

#[test]
fn removes_control_characters() {
    assert_value("city", &["F\u{81}üssen"], "Füssen");
}

#[test]
fn rejects_a_nul_character() {
    assert_error("name", &["Halle\0Nord"], "NUL");
}

#[test]
fn rejects_overlong_text() {
    assert_error("name", &[&"ä".repeat(501)], "at most 500 characters");
}

#[test]
fn rejects_an_id_that_cannot_be_in_a_url_path() {
    assert_error(
        "id",
        &["park 1", "süd", "1,2E+15", &"a".repeat(65)],
        "1 to 64",
    );
    assert_error("id", &["within", "clusters"], "an id other than");
}

#[test]
fn restores_the_leading_zero_of_a_postcode() {
    assert_value("postcode", &["1097", "01097", "D-01097"], "01097");
}

#[test]
fn rejects_an_invalid_postcode() {
    assert_error(
        "postcode",
        &["109", "0109", "123456", "1097a"],
        "five digits",
    );
}

#[test]
fn keeps_a_phone_number_as_typed() {
    for text in ["030 23125-100", "+49 (0)30 23125100", "(030) 23125/100"] {
        assert_value("contact_phone", &[text], text);
    }
}

#[test]
fn rejects_a_phone_number_that_cannot_be_dialled() {
    let texts = ["3023125100", "4,93023E+11", "030", "030 23125100 oder 101"];
    assert_error("contact_phone", &texts, "leading 0 or +");
}

#[test]
fn rejects_an_invalid_email_address() {
    let texts = ["anna", "anna@example", "anna@example.com; ben@example.com"];
    assert_error("contact_email", &texts, "one e-mail address");
}

#[test]
fn adds_the_scheme_to_a_website() {
    assert_value(
        "contact_website",
        &["example.com/Park", "HTTPS://example.com/Park"],
        "https://example.com/Park",
    );
}

#[test]
fn rejects_a_url_that_is_not_a_website() {
    let texts = [
        "ftp://example.com",
        "javascript:alert(1)",
        "anna@example.com",
        "Plan",
        "C:\\plan.pdf",
    ];
    assert_error("plan_url", &texts, "http or https URL");
}

#[test]
fn splits_a_text_list_at_bars_but_not_at_commas() {
    assert_value(
        "resident_companies",
        &["Kern, Roth & Co. | A/B KG"],
        ["Kern, Roth & Co.", "A/B KG"],
    );
}

#[test]
fn reads_image_urls_and_media_paths() {
    assert_value(
        "images",
        &["https://example.com/1.jpg|parks/Süd 2.jpg"],
        ["https://example.com/1.jpg", "parks/Süd 2.jpg"],
    );
}

#[test]
fn rejects_an_image_that_cannot_be_served() {
    let texts = [
        "http://example.com/1.jpg",
        "www.example.com/1.jpg",
        "../1.jpg",
        "/srv/1.jpg",
        "C:\\1.jpg",
        "1.jpg, 2.jpg",
        "https://example.com/1.jpg;https://example.com/2.jpg",
    ];
    assert_error("images", &texts, "an https URL or a file path");
}
