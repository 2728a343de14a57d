use chrono::TimeDelta;
use lagepunkt_server::catalogue::queries::get_revision;
use lagepunkt_server::catalogue::{Contact, ListingStatus};
use sqlx::PgPool;

use super::support::*;

#[sqlx::test]
async fn a_new_listing_is_active(pool: PgPool) {
    import_file(&pool, format!("{HEADER},status\na,{PARK},")).await;

    assert_eq!(
        load_first_listing(&pool).await.status,
        ListingStatus::Active
    );
}

#[sqlx::test]
async fn a_new_listing_needs_the_required_columns(pool: PgPool) {
    let expected = "row 2, column id: found \"a\", expected a stored id, because the file lacks \
                    columns that a new listing needs: lat, lon, city";

    assert_rejected(&pool, "id,category,name\na,park,Nord", expected).await;
}

#[sqlx::test]
async fn an_empty_cell_clears_an_optional_fact(pool: PgPool) {
    import_file(&pool, format!("{HEADER},docks,land_use\na,{PROPERTY},4,gi")).await;

    import_file(&pool, "id,docks,land_use\na,,").await;

    let facts = load_property_facts(&pool).await;
    assert_eq!((facts.docks, facts.land_use), (None, vec![]));
}

#[sqlx::test]
async fn an_empty_cell_in_a_required_column_is_an_error(pool: PgPool) {
    import_file(&pool, build_parks_csv(1)).await;

    assert_rejected(
        &pool,
        "id,city\npark-1,-",
        "row 2, column city: found \"-\", expected a value",
    )
    .await;
}

#[sqlx::test]
async fn an_empty_status_keeps_the_stored_one(pool: PgPool) {
    import_file(&pool, format!("{HEADER},status\na,{PARK},reserved")).await;

    import_file(&pool, "id,name,status\na,Nord,").await;

    assert_eq!(
        load_first_listing(&pool).await.status,
        ListingStatus::Reserved
    );
}

#[sqlx::test]
async fn clearing_the_first_contact_keeps_the_second(pool: PgPool) {
    import_file(
        &pool,
        format!("{HEADER},contact_role,contact2_role\na,{PARK},Bauamt,Makler"),
    )
    .await;

    import_file(&pool, "id,contact_role\na,").await;

    let expected = Contact {
        role: Some("Makler".into()),
        ..Contact::default()
    };
    assert_eq!(load_first_listing(&pool).await.contacts, [expected]);
}

#[sqlx::test]
async fn only_a_changed_row_gets_a_new_updated_at(pool: PgPool) {
    import_file(&pool, build_parks_csv(2)).await;
    let later_options = build_options_after(TimeDelta::days(1));

    try_import(
        &pool,
        "id,city\npark-1,Kassel\npark-2,Fulda",
        &later_options,
    )
    .await
    .unwrap();

    let listings = load_listings(&pool).await;
    assert_eq!(listings[0].updated_at, build_options().now);
    assert_eq!(listings[1].updated_at, later_options.now);
}

#[sqlx::test]
async fn a_repeated_import_keeps_the_catalogue_revision(pool: PgPool) {
    import_file(&pool, build_parks_csv(2)).await;
    let revision = get_revision(&pool).await.unwrap();

    import_file(&pool, build_parks_csv(2)).await;

    assert_eq!(get_revision(&pool).await.unwrap(), revision);
}

#[sqlx::test]
async fn sofort_keeps_a_stored_past_date_and_else_is_today_in_berlin(pool: PgPool) {
    for (stored, expected) in [
        ("2026-10-01", "2026-10-01"),
        ("2027-06-01", "2027-01-12"),
        ("", "2027-01-12"),
    ] {
        import_file(
            &pool,
            format!("{HEADER},available_from\na,{PROPERTY},{stored}"),
        )
        .await;

        import_file(&pool, "id,available_from\na,Sofort").await;

        let available_from = load_property_facts(&pool).await.available_from.unwrap();
        assert_eq!(available_from.to_string(), expected, "stored {stored:?}");
    }
}

#[sqlx::test]
async fn the_summary_counts_changed_values_per_column_with_an_example(pool: PgPool) {
    import_file(&pool, build_parks_csv(3)).await;

    let summary = import_file(
        &pool,
        "id,lon,street\npark-1,9.5,\npark-2,10,\npark-3,9,Am Hafen",
    )
    .await;

    assert_eq!(
        summary.to_string(),
        "Listings: 0 added, 2 changed, 1 unchanged, 0 withdrawn\n  \
         lon: 2 changed, such as park-2: 9.5 -> 10\n  \
         street: 1 changed, such as park-3: empty -> \"Am Hafen\""
    );
}

#[sqlx::test]
async fn rejects_a_fact_of_another_category(pool: PgPool) {
    import_file(&pool, build_parks_csv(1)).await;
    let expected = "column docks: found \"4\", expected an empty cell, because category \"park\"";

    assert_rejected(&pool, format!("{HEADER},docks\nnew,{PARK},4"), expected).await;
    assert_rejected(&pool, "id,docks\npark-1,4", expected).await;
}

#[sqlx::test]
async fn rejects_a_change_of_category(pool: PgPool) {
    import_file(&pool, format!("{HEADER}\n1,{PARK}")).await;

    let expected = "column category: found \"property\", expected \"park\", as stored";
    assert_rejected(&pool, format!("{HEADER}\n1,{PROPERTY}"), expected).await;
}

#[sqlx::test]
async fn rejects_a_duplicate_id(pool: PgPool) {
    let expected = "row 3, column id: found \"a\", expected no duplicate of the id in row 2";

    assert_rejected(&pool, format!("{HEADER}\na,{PARK}\na,{PARK}"), expected).await;
}

#[sqlx::test]
async fn rejects_a_new_id_that_differs_only_by_case_or_leading_zeros(pool: PgPool) {
    for (stored_id, new_id) in [("nord", "Nord"), ("0042", "42"), ("P-7", "p-007")] {
        import_file(&pool, format!("{HEADER}\n{stored_id},{PARK}")).await;

        let expected = format!("found \"{new_id}\", expected \"{stored_id}\"");
        assert_rejected(&pool, format!("{HEADER}\n{new_id},{PARK}"), &expected).await;
    }
}
