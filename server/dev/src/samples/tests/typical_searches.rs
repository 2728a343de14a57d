//! Searches that someone from the trade would try must find something.

use std::sync::LazyLock;

use lagepunkt_server::catalogue::{CatalogueSnapshot, Category};
use lagepunkt_server::search::{Criteria, SearchIndex};
use serde_json::{Value, from_value, json};

use super::CATALOGUE;
use crate::samples::get_category_name;

static INDEX: LazyLock<SearchIndex> = LazyLock::new(|| {
    SearchIndex::new(CatalogueSnapshot {
        listings: CATALOGUE.listings.clone(),
        ..CatalogueSnapshot::default()
    })
});

fn assert_several_matches(category: Category, area: Value, filters: &Value) {
    let criteria = Criteria {
        categories: Some(vec![category]),
        area: from_value(area).unwrap(),
        filters: from_value(json!({ get_category_name(category): filters })).unwrap(),
        q: None,
    };
    let match_count = INDEX.find_matches(&criteria.compile().unwrap()).count();
    assert!(match_count >= 3, "{match_count}");
}

#[test]
fn has_large_industrial_plots_between_kassel_and_bad_hersfeld() {
    let area = json!({ "type": "viewport", "bbox": [9.3, 50.82, 9.9, 51.36] });
    let filters =
        json!({ "minPlotM2": 40_000, "landUse": ["gi"], "operation247": true, "maxMotorwayKm": 5 });

    assert_several_matches(Category::Park, area, &filters);
}

#[test]
fn has_large_halls_to_rent_near_leipzig_within_six_months() {
    let area = json!({ "type": "radius", "centre": [12.37, 51.34], "radiusKm": 50 });
    let filters = json!({
        "hallAreaM2": { "min": 10_000 },
        "ceilingHeightM": { "min": 10 },
        "offer": "rent",
        "availableBy": "2027-07-11",
    });

    assert_several_matches(Category::Property, area, &filters);
}

#[test]
fn has_certified_food_providers_with_cold_chain() {
    let filters = json!({
        "industries": ["food"],
        "processes": ["cold_chain"],
        "certificates": ["ifs_logistics"],
    });

    assert_several_matches(Category::Provider, Value::Null, &filters);
}

#[test]
fn has_chilled_pallet_spaces_for_three_months() {
    let filters = json!({ "minFreePallets": 800, "tempZones": ["chilled"], "termMonths": 3 });

    assert_several_matches(Category::Warehouse, Value::Null, &filters);
}
