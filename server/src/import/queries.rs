//! Records travel as JSON, which PostgreSQL maps to and from each table's columns by name.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use itertools::Itertools;
use sqlx::types::Json;
use sqlx::{PgConnection, PgPool, PgTransaction};

use super::{ImportOptions, Record};
use crate::catalogue::{ListingStatus, PoiType};

/// Waits for other catalogue writers, so that the import reads what they wrote. Readers go on.
pub async fn begin_import(pool: &PgPool) -> sqlx::Result<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    sqlx::query!("SELECT revision FROM catalogue_revision FOR UPDATE")
        .fetch_one(&mut *transaction)
        .await?;
    // Compiling a batch's query takes longer than running it.
    sqlx::query!("SET LOCAL jit = off")
        .execute(&mut *transaction)
        .await?;
    Ok(transaction)
}

pub async fn finish_import(
    transaction: PgTransaction<'_>,
    options: &ImportOptions,
) -> sqlx::Result<()> {
    if options.dry_run {
        transaction.rollback().await
    } else {
        transaction.commit().await
    }
}

pub async fn load_listing_ids(connection: &mut PgConnection) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!("SELECT id FROM listings")
        .fetch_all(connection)
        .await
}

pub async fn load_listing_records(
    connection: &mut PgConnection,
    ids: &[String],
) -> sqlx::Result<HashMap<String, Record>> {
    let rows = sqlx::query!(
        r#"SELECT id, jsonb_strip_nulls(to_jsonb(listings)
               || coalesce((SELECT to_jsonb(site_facts) FROM site_facts WHERE listing_id = id), '{}')
               || coalesce(
                   (SELECT to_jsonb(park_facts) FROM park_facts WHERE listing_id = id),
                   (SELECT to_jsonb(property_facts) FROM property_facts WHERE listing_id = id),
                   (SELECT to_jsonb(provider_facts) FROM provider_facts WHERE listing_id = id),
                   (SELECT to_jsonb(warehouse_facts) FROM warehouse_facts WHERE listing_id = id),
                   '{}')
               || coalesce(
                   (SELECT jsonb_object_agg((ARRAY['contact_', 'contact2_'])[ordinal] || key, value)
                    FROM contacts, jsonb_each(to_jsonb(contacts))
                    WHERE listing_id = id),
                   '{}')) AS "record!: Json<super::Record>"
           FROM listings
           WHERE id = ANY($1)"#,
        ids
    )
    .fetch_all(connection)
    .await?;
    Ok(rows.into_iter().map(|row| (row.id, row.record.0)).collect())
}

/// Each record holds all values of its listing, not only the changed ones.
pub async fn write_listing_records(
    connection: &mut PgConnection,
    records: &[Record],
    updated_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    let ids = records
        .iter()
        .filter_map(|record| record["id"].as_str())
        .collect_vec();
    delete_facts_and_contacts(connection, &ids).await?;
    sqlx::query!(
        "WITH records AS (
             SELECT value || jsonb_build_object('listing_id', value -> 'id', 'updated_at', $2::timestamptz) AS record
             FROM jsonb_array_elements($1)
         ), upserted_listings AS (
             INSERT INTO listings
             SELECT listing.* FROM records, jsonb_populate_record(NULL::listings, record) AS listing
             ON CONFLICT (id) DO UPDATE
             SET name = excluded.name, lat = excluded.lat, lon = excluded.lon,
                 street = excluded.street, postcode = excluded.postcode, city = excluded.city,
                 state = excluded.state, status = excluded.status,
                 description = excluded.description, images = excluded.images,
                 source = excluded.source, updated_at = excluded.updated_at
         ), inserted_site_facts AS (
             INSERT INTO site_facts
             SELECT facts.* FROM records, jsonb_populate_record(NULL::site_facts, record) AS facts
         ), inserted_park_facts AS (
             INSERT INTO park_facts
             SELECT facts.* FROM records, jsonb_populate_record(NULL::park_facts, record) AS facts
             WHERE record ->> 'category' = 'park'
         ), inserted_property_facts AS (
             INSERT INTO property_facts
             SELECT facts.* FROM records, jsonb_populate_record(NULL::property_facts, record) AS facts
             WHERE record ->> 'category' = 'property'
         ), inserted_provider_facts AS (
             INSERT INTO provider_facts
             SELECT facts.* FROM records, jsonb_populate_record(NULL::provider_facts, record) AS facts
             WHERE record ->> 'category' = 'provider'
         ), inserted_warehouse_facts AS (
             INSERT INTO warehouse_facts
             SELECT facts.* FROM records, jsonb_populate_record(NULL::warehouse_facts, record) AS facts
             WHERE record ->> 'category' = 'warehouse'
         )
         INSERT INTO contacts (listing_id, ordinal, org_type, organisation, role, phone, email, website)
         SELECT record ->> 'id', ordinal, contact.*
         FROM records,
              unnest(ARRAY['contact_', 'contact2_']) WITH ORDINALITY AS prefixes (prefix, ordinal),
              LATERAL (
                  SELECT (record ->> (prefix || 'org_type'))::org_type AS org_type,
                         record ->> (prefix || 'organisation') AS organisation,
                         record ->> (prefix || 'role') AS role,
                         record ->> (prefix || 'phone') AS phone,
                         record ->> (prefix || 'email') AS email,
                         record ->> (prefix || 'website') AS website
              ) AS contact
         WHERE num_nonnulls(org_type, organisation, role, phone, email, website) > 0",
        Json(records) as _,
        updated_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn delete_facts_and_contacts(
    connection: &mut PgConnection,
    ids: &[&str],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted_site_facts AS (DELETE FROM site_facts WHERE listing_id = ANY($1)),
              deleted_park_facts AS (DELETE FROM park_facts WHERE listing_id = ANY($1)),
              deleted_property_facts AS (DELETE FROM property_facts WHERE listing_id = ANY($1)),
              deleted_provider_facts AS (DELETE FROM provider_facts WHERE listing_id = ANY($1)),
              deleted_warehouse_facts AS (DELETE FROM warehouse_facts WHERE listing_id = ANY($1))
         DELETE FROM contacts WHERE listing_id = ANY($1)",
        ids as _
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the id and status of each other listing in the categories of `file_ids`, unless it is
/// already withdrawn.
pub async fn find_missing_listings(
    connection: &mut PgConnection,
    file_ids: &[String],
) -> sqlx::Result<Vec<(String, ListingStatus)>> {
    sqlx::query!(
        r#"SELECT id, status AS "status: ListingStatus"
           FROM listings
           WHERE status <> 'withdrawn'
             AND id <> ALL($1)
             AND category = ANY(ARRAY(SELECT DISTINCT category FROM listings WHERE id = ANY($1)))
           ORDER BY id"#,
        file_ids
    )
    .map(|row| (row.id, row.status))
    .fetch_all(connection)
    .await
}

pub async fn withdraw_listings(
    connection: &mut PgConnection,
    ids: &[String],
    updated_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE listings SET status = 'withdrawn', updated_at = $2 WHERE id = ANY($1)",
        ids,
        updated_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn load_poi_records(
    connection: &mut PgConnection,
    poi_type: PoiType,
) -> sqlx::Result<Vec<Record>> {
    sqlx::query!(
        r#"SELECT to_jsonb(pois) - 'id' AS "record!: Json<super::Record>" FROM pois WHERE type = $1"#,
        poi_type as _
    )
    .map(|row| row.record.0)
    .fetch_all(connection)
    .await
}

pub async fn replace_pois(
    connection: &mut PgConnection,
    poi_type: PoiType,
    records: &[Record],
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM pois WHERE type = $1", poi_type as _)
        .execute(&mut *connection)
        .await?;
    sqlx::query!(
        "INSERT INTO pois (type, name, lat, lon)
         SELECT type, name, lat, lon FROM jsonb_populate_recordset(NULL::pois, $1)",
        Json(records) as _
    )
    .execute(connection)
    .await?;
    Ok(())
}
