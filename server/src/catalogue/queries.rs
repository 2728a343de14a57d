use std::collections::HashMap;

use itertools::Itertools;
use sqlx::{PgConnection, PgExecutor, PgPool};

use super::fact_queries::{
    load_park_facts, load_property_facts, load_provider_facts, load_site_facts,
    load_warehouse_facts,
};
use super::{
    CatalogueSnapshot, Category, Contact, Facts, Listing, ListingStatus, OrgType, Poi, PoiType,
};

pub async fn get_revision(executor: impl PgExecutor<'_>) -> sqlx::Result<i64> {
    sqlx::query_scalar!("SELECT revision FROM catalogue_revision")
        .fetch_one(executor)
        .await
}

/// Reads all tables in one transaction, so a concurrent import is seen whole or not at all.
pub async fn load_snapshot(pool: &PgPool) -> sqlx::Result<CatalogueSnapshot> {
    let mut transaction = pool
        .begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
        .await?;
    let snapshot = CatalogueSnapshot {
        revision: get_revision(&mut *transaction).await?,
        listings: load_listings(&mut transaction).await?,
        pois: load_pois(&mut transaction).await?,
    };
    transaction.commit().await?;
    Ok(snapshot)
}

pub async fn load_listings(connection: &mut PgConnection) -> sqlx::Result<Vec<Listing>> {
    let mut facts_by_id = HashMap::new();
    facts_by_id.extend(load_park_facts(connection).await?);
    facts_by_id.extend(load_property_facts(connection).await?);
    facts_by_id.extend(load_provider_facts(connection).await?);
    facts_by_id.extend(load_warehouse_facts(connection).await?);
    let mut sites_by_id: HashMap<_, _> = load_site_facts(connection).await?.into_iter().collect();
    let mut contacts_by_id = load_contacts(connection).await?;

    sqlx::query!(
        r#"SELECT id, category AS "category: Category", name, lat, lon, street, postcode, city,
                  state, status AS "status: ListingStatus", description, images, source, updated_at
           FROM listings"#
    )
    .map(|row| Listing {
        facts: facts_by_id
            .remove(&row.id)
            .unwrap_or_else(|| Facts::unknown(row.category)),
        site: sites_by_id.remove(&row.id).unwrap_or_default(),
        contacts: contacts_by_id.remove(&row.id).unwrap_or_default(),
        id: row.id,
        name: row.name,
        lat: row.lat,
        lon: row.lon,
        street: row.street,
        postcode: row.postcode,
        city: row.city,
        state: row.state,
        status: row.status,
        description: row.description,
        images: row.images,
        source: row.source,
        updated_at: row.updated_at,
    })
    .fetch_all(connection)
    .await
}

async fn load_contacts(
    connection: &mut PgConnection,
) -> sqlx::Result<HashMap<String, Vec<Contact>>> {
    let contacts = sqlx::query!(
        r#"SELECT listing_id, org_type AS "org_type: OrgType", organisation, role, phone, email,
                  website
           FROM contacts
           ORDER BY ordinal"#
    )
    .map(|row| {
        let contact = Contact {
            org_type: row.org_type,
            organisation: row.organisation,
            role: row.role,
            phone: row.phone,
            email: row.email,
            website: row.website,
        };
        (row.listing_id, contact)
    })
    .fetch_all(connection)
    .await?;
    Ok(contacts.into_iter().into_group_map())
}

pub async fn load_pois(connection: &mut PgConnection) -> sqlx::Result<Vec<Poi>> {
    sqlx::query_as!(
        Poi,
        r#"SELECT type AS "poi_type: PoiType", name, lat, lon FROM pois ORDER BY id"#
    )
    .fetch_all(connection)
    .await
}
