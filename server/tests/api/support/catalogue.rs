//! Inserts catalogue rows. A listing is one flat JSON object whose keys are column names:
//!
//! `json!({ "id": "hall", "category": "property", "docks": 4, "contacts": [{ "role": "Makler" }] })`

use serde_json::{Value, json};
use sqlx::{AssertSqlSafe, PgExecutor, PgPool};

use super::app::TestApp;

impl TestApp {
    pub async fn start_with_listings(
        pool: &PgPool,
        listings: impl IntoIterator<Item = Value>,
    ) -> Self {
        insert_listings(pool, listings).await;
        Self::start(pool).await
    }

    /// Inserts `listings` and makes them searchable.
    pub async fn add_listings(&self, listings: impl IntoIterator<Item = Value>) {
        insert_listings(&self.state.pool, listings).await;
        self.refresh_index().await;
    }

    pub async fn refresh_index(&self) {
        self.state.search.refresh_index().await.unwrap();
    }
}

/// Inserts `listings` in one transaction. Only `id` is required: the default is a park in Kassel.
pub async fn insert_listings(pool: &PgPool, listings: impl IntoIterator<Item = Value>) {
    let listings: Vec<Value> = listings.into_iter().map(add_listing_defaults).collect();
    let mut transaction = pool.begin().await.unwrap();
    insert_rows(&mut *transaction, "listings", json!(listings)).await;
    insert_rows(&mut *transaction, "site_facts", json!(listings)).await;
    for category in ["park", "property", "provider", "warehouse"] {
        let rows = listings.iter().filter(|row| row["category"] == category);
        let table = format!("{category}_facts");
        insert_rows(&mut *transaction, &table, rows.cloned().collect()).await;
    }
    let contacts = listings.iter().flat_map(list_contact_rows).collect();
    insert_rows(&mut *transaction, "contacts", contacts).await;
    transaction.commit().await.unwrap();
}

pub async fn insert_poi(pool: &PgPool, poi_type: &str, name: &str, [lon, lat]: [f64; 2]) {
    let rows = json!([{ "type": poi_type, "name": name, "lon": lon, "lat": lat }]);
    insert_rows(pool, "pois", rows).await;
}

fn add_listing_defaults(listing: Value) -> Value {
    let defaults = json!({
        "listing_id": listing["id"], "name": listing["id"], "category": "park", "status": "active",
        "city": "Kassel", "lon": 9.5, "lat": 51.3, "updated_at": "2027-01-04T08:00:00Z",
        "images": [], "land_use": [], "resident_companies": [], "local_services": [],
        "industries": [], "services": [], "processes": [], "certificates": [], "contacts": [],
    });
    merge_objects(defaults, listing)
}

fn list_contact_rows(listing: &Value) -> impl Iterator<Item = Value> {
    let contacts = listing["contacts"].as_array().unwrap();
    contacts.iter().zip(1..).map(|(contact, ordinal)| {
        let key = json!({ "listing_id": listing["id"], "ordinal": ordinal });
        merge_objects(key, contact.clone())
    })
}

pub fn merge_objects(mut base: Value, overrides: Value) -> Value {
    let Value::Object(members) = overrides else {
        panic!("overrides is {overrides}, expected an object");
    };
    base.as_object_mut().unwrap().extend(members);
    base
}

async fn insert_rows(executor: impl PgExecutor<'_>, table: &str, rows: Value) {
    let statement = format!(
        "INSERT INTO {table} OVERRIDING USER VALUE
         SELECT * FROM jsonb_populate_recordset(NULL::{table}, $1)"
    );
    sqlx::query(AssertSqlSafe(statement))
        .bind(rows)
        .execute(executor)
        .await
        .unwrap();
}
