//! The list depends on the timestamps of the changes, not on the order in which they arrive.

use itertools::Itertools;
use proptest::collection::vec;
use proptest::prelude::*;
use proptest::sample::{select, subsequence};
use proptest::strategy::ValueTree;
use proptest::test_runner::TestRunner;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::users::{EMAIL, TestUser};

const CASE_COUNT: usize = 48;

#[derive(Debug, Clone)]
struct Change {
    device_index: usize,
    listing_id: &'static str,
    changed_at: String,
    is_deletion: bool,
}

/// Few listings and timestamps, so that conflicts and ties are common.
fn generate_change() -> impl Strategy<Value = Change> {
    let fields = (0..2_usize, select(&["a", "b", "c"]), 0..4, any::<bool>());
    fields.prop_map(|(device_index, listing_id, minute, is_deletion)| Change {
        device_index,
        listing_id,
        changed_at: format!("2027-01-11T08:0{minute}:00Z"),
        is_deletion,
    })
}

/// Generates changes, and a delivery of them in any order with some repeated.
fn generate_delivery() -> impl Strategy<Value = (Vec<Change>, Vec<Change>)> {
    vec(generate_change(), 1..12).prop_flat_map(|changes| {
        let repeats = subsequence(changes.clone(), 0..=changes.len());
        let delivery = (Just(changes.clone()), repeats)
            .prop_map(|(changes, repeats)| [changes, repeats].concat())
            .prop_shuffle();
        (Just(changes), delivery)
    })
}

fn compute_expected_list(changes: &[Change]) -> Vec<Value> {
    changes
        .iter()
        .into_grouping_map_by(|change| change.listing_id)
        .max_by_key(|_, change| (change.changed_at.clone(), change.is_deletion))
        .into_values()
        .filter(|change| !change.is_deletion)
        .sorted_by_key(|change| (std::cmp::Reverse(&change.changed_at), change.listing_id))
        .map(|change| json!([change.listing_id, change.changed_at]))
        .collect()
}

async fn send_change(app: &TestApp, device: &TestUser, change: &Change) {
    let response = if change.is_deletion {
        app.delete_favourite(device, change.listing_id, &change.changed_at)
            .await
    } else {
        app.add_favourite(device, change.listing_id, &change.changed_at)
            .await
    };
    response.assert_status_success();
}

#[sqlx::test]
async fn any_delivery_order_with_repeats_ends_in_the_same_list(pool: PgPool) {
    let (app, phone) = TestApp::start_with_user(&pool).await;
    let devices = [phone, app.sign_in(EMAIL).await];
    let mut runner = TestRunner::deterministic();

    for _ in 0..CASE_COUNT {
        let (changes, delivery) = generate_delivery().new_tree(&mut runner).unwrap().current();
        sqlx::query("DELETE FROM favourites")
            .execute(&pool)
            .await
            .unwrap();

        for change in &delivery {
            send_change(&app, &devices[change.device_index], change).await;
        }

        let favourites = app.list_favourites(&devices[0]).await;
        let list = favourites
            .iter()
            .map(|item| json!([item["listingId"], item["addedAt"]]));
        assert_eq!(
            list.collect_vec(),
            compute_expected_list(&changes),
            "{delivery:#?}"
        );
    }
}
