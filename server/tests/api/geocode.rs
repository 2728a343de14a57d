use itertools::Itertools;
use lagepunkt_server::geocode::{Geocoder, Place};
use serde_json::json;
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::errors::assert_invalid_field;

fn find_places(text: &str) -> Vec<Place> {
    Geocoder::load().unwrap().find_places(text)
}

/// `expected` is "name, state".
#[track_caller]
fn assert_first_place(texts: &[&str], expected: &str) {
    for text in texts {
        let first_place = find_places(text)
            .first()
            .map(|place| format!("{}, {}", place.name, place.state));
        assert_eq!(first_place.as_deref(), Some(expected), "text {text:?}");
    }
}

#[sqlx::test]
async fn returns_a_postcode_with_five_digits(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let response = app.server.get("/geocode?q=01097").await;

    response.assert_json(&json!({ "items": [{
        "name": "Dresden", "postcode": "01097", "district": "Dresden", "state": "Sachsen",
        "lat": 51.06675, "lon": 13.74397,
    }] }));
}

#[sqlx::test]
async fn rejects_a_missing_query(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    assert_invalid_field(&app.server.get("/geocode").await, "q");
}

#[sqlx::test]
async fn rejects_a_query_above_200_characters(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let response = app
        .server
        .get(&format!("/geocode?q={}", "a".repeat(201)))
        .await;

    assert_invalid_field(&response, "q");
}

#[test]
fn ignores_case_and_the_spelling_of_umlauts() {
    let texts = ["muenster", "MÜNSTER", "munster", "Mu\u{308}nster"];
    assert_first_place(&texts, "Münster, Nordrhein-Westfalen");
}

#[test]
fn treats_sharp_s_and_double_s_alike() {
    assert_first_place(&["Giessen", "Gießen"], "Gießen, Hessen");
    assert_first_place(&["Neuß"], "Neuss, Nordrhein-Westfalen");
}

#[test]
fn finds_a_name_with_oe_typed_as_an_umlaut() {
    assert_first_place(&["Mörs"], "Moers, Nordrhein-Westfalen");
}

#[test]
fn completes_a_prefix_to_the_largest_place() {
    assert_first_place(&["b", "Ber"], "Berlin, Berlin");
    assert_first_place(&["Bad Hers"], "Bad Hersfeld, Hessen");
}

#[test]
fn ranks_a_complete_name_above_a_prefix_of_a_larger_place() {
    assert_first_place(&["Lauf"], "Lauf a.d. Pegnitz, Bayern");
    assert_eq!(find_places("Wies")[0].name, "Wies");
}

#[test]
fn ranks_equal_names_by_population() {
    assert_first_place(&["Halle"], "Halle (Saale), Sachsen-Anhalt");
}

#[test]
fn tells_equal_names_apart_by_state() {
    let states = find_places("Frankfurt")
        .into_iter()
        .map(|place| place.state)
        .collect_vec();

    assert_eq!(states[..2], ["Hessen", "Brandenburg"]);
}

#[test]
fn ignores_hyphens_slashes_brackets_and_spaces() {
    let texts = [
        "Frankfurt/Oder",
        "Frankfurt-Oder",
        "frankfurt oder",
        "Frankfurt(Oder)",
    ];
    assert_first_place(&texts, "Frankfurt (Oder), Brandenburg");
    assert_first_place(&["Neu Ulm", "Neuulm"], "Neu-Ulm, Bayern");
    assert_first_place(&["Ober Hausen"], "Oberhausen, Nordrhein-Westfalen");
}

#[test]
fn accepts_connectives_spelled_out_abbreviated_or_omitted() {
    assert_first_place(
        &["Frankfurt a. M.", "Frankfurt/Main"],
        "Frankfurt am Main, Hessen",
    );
    assert_first_place(&["Frankfurt an der Oder"], "Frankfurt (Oder), Brandenburg");
}

#[test]
fn ignores_a_title_and_the_country() {
    assert_first_place(&["Stadt Kassel", "Kassel, Deutschland"], "Kassel, Hessen");
}

#[test]
fn treats_st_and_sankt_alike() {
    assert_first_place(
        &["St. Wendel", "Sankt Wendel", "St.Wendel"],
        "St. Wendel, Saarland",
    );
    assert_first_place(&["St. Augustin"], "Sankt Augustin, Nordrhein-Westfalen");
}

#[test]
fn finds_an_abbreviated_region_spelled_out() {
    assert_first_place(&["Halle Westfalen"], "Halle (Westf.), Nordrhein-Westfalen");
    assert_first_place(&["Weiden in der Oberpfalz"], "Weiden i.d. OPf., Bayern");
}

#[test]
fn finds_a_later_word_of_a_name() {
    assert_first_place(&["Hersfeld"], "Bad Hersfeld, Hessen");
}

#[test]
fn narrows_a_name_by_state_district_or_municipality() {
    assert_first_place(&["Fürth, Hessen", "Fürth Bergstraße"], "Fürth, Hessen");
    assert_first_place(&["Hamburg-Neustadt"], "Neustadt, Hamburg");
}

#[test]
fn narrows_a_name_by_postcode() {
    assert_first_place(&["64658 Fürth", "Fürth 646", "D-64658"], "Fürth, Hessen");
    assert_first_place(&["90762 Fürth"], "Fürth, Bayern");
}

#[test]
fn finds_the_postcode_of_a_pasted_address() {
    assert_first_place(&["Industriestraße 12, 64658 Fürth"], "Fürth, Hessen");
}

#[test]
fn finds_the_name_beside_an_unknown_postcode() {
    assert_first_place(&["38436 Wolfsburg"], "Wolfsburg, Niedersachsen");
}

#[test]
fn corrects_one_typo_of_each_kind() {
    let texts = ["Dortmnud", "Dotmund", "Dorrtmund", "Tortmund", "Dortnu"];
    assert_first_place(&texts, "Dortmund, Nordrhein-Westfalen");
}

#[test]
fn corrects_a_typo_in_one_of_several_words() {
    assert_first_place(&["Bda Hersfeld", "Hersfled Hessen"], "Bad Hersfeld, Hessen");
}

#[test]
fn suggests_no_similar_name_for_a_correct_one() {
    let places = find_places("Hamburg");

    assert!(!places.is_empty());
    assert!(places.iter().all(|place| place.name.contains("Hamburg")));
}

#[test]
fn finds_english_names() {
    assert_first_place(&["Munich"], "München, Bayern");
    assert_first_place(&["Cologne"], "Köln, Nordrhein-Westfalen");
}

#[test]
fn returns_at_most_eight_places() {
    assert_eq!(find_places("Neustadt").len(), 8);
}

#[test]
fn returns_nothing_for_text_that_names_no_place() {
    for text in ["", " ", "(/)", "Xqzzyk", "00000", "東京都庁", "🚚"] {
        assert!(find_places(text).is_empty(), "text {text:?}");
    }
}

#[test]
fn ranks_a_city_above_the_localities_of_a_larger_one() {
    let names = find_places("Ham").into_iter().map(|place| place.name);

    assert_eq!(names.take(2).collect_vec(), ["Hamburg", "Hamm"]);
}
