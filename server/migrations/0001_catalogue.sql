CREATE TYPE category AS ENUM ('park', 'property', 'provider', 'warehouse');
CREATE TYPE listing_status AS ENUM ('active', 'reserved', 'withdrawn');
CREATE TYPE land_use AS ENUM ('gi', 'ge', 'gee', 'mi', 'so');
CREATE TYPE plan_status AS ENUM ('binding', 'in_preparation', 'preparatory', 'potential');
CREATE TYPE offer AS ENUM ('rent', 'sale');
CREATE TYPE temp_zone AS ENUM ('ambient', 'chilled', 'frozen');
CREATE TYPE poi_type AS ENUM ('fuel', 'airport', 'parcel', 'rail', 'port');
CREATE TYPE org_type AS ENUM ('municipality', 'operator', 'provider', 'agent');
CREATE TYPE industry AS ENUM (
    'food', 'beverages', 'pharma', 'chemicals', 'automotive', 'machinery', 'electronics',
    'ecommerce', 'retail', 'fashion', 'consumer_goods', 'furniture', 'building_materials', 'paper'
);
CREATE TYPE service AS ENUM (
    'warehousing', 'contract_logistics', 'fulfilment', 'groupage', 'truckload', 'parcel',
    'air_freight', 'sea_freight', 'intermodal', 'customs', 'last_mile', 'dangerous_goods',
    'heavy_cargo', 'spare_parts'
);
CREATE TYPE process AS ENUM (
    'cold_chain', 'receiving', 'picking', 'packing', 'labelling', 'kitting', 'cross_docking',
    'returns', 'inspection', 'batch_tracking', 'just_in_time', 'pre_assembly'
);
CREATE TYPE certificate AS ENUM (
    'iso_9001', 'iso_14001', 'ifs_logistics', 'haccp', 'organic', 'gdp', 'aeo', 'tapa', 'sqas'
);
CREATE TYPE local_service AS ENUM (
    'truck_stop', 'truck_parking', 'workshop', 'charging', 'public_transport', 'customs_office',
    'fibre', 'canteen', 'hotel', 'childcare'
);

CREATE TABLE listings (
    id text PRIMARY KEY CHECK (id ~ '^[A-Za-z0-9_-]+$' AND length(id) <= 64 AND id NOT IN ('within', 'clusters')),
    category category NOT NULL,
    name text NOT NULL CHECK (name <> ''),
    lat double precision NOT NULL CHECK (lat BETWEEN 47.2 AND 55.1),
    lon double precision NOT NULL CHECK (lon BETWEEN 5.8 AND 15.1),
    street text,
    postcode text CHECK (postcode ~ '^[0-9]{5}$'),
    city text NOT NULL CHECK (city <> ''),
    state text,
    status listing_status NOT NULL DEFAULT 'active',
    description text,
    images text[] NOT NULL DEFAULT '{}',
    source text,
    updated_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (id, category)
);

CREATE TABLE site_facts (
    listing_id text PRIMARY KEY REFERENCES listings ON DELETE CASCADE,
    district text,
    motorway_name text,
    motorway_km double precision CHECK (motorway_km >= 0),
    trade_tax_rate double precision CHECK (trade_tax_rate >= 0),
    property_tax_rate double precision CHECK (property_tax_rate >= 0),
    unemployment_rate double precision CHECK (unemployment_rate BETWEEN 0 AND 100),
    average_wage_eur integer CHECK (average_wage_eur >= 0),
    gdp_per_worker_eur integer CHECK (gdp_per_worker_eur >= 0),
    district_population integer CHECK (district_population >= 0)
);

-- The constant category column and its foreign key keep a listing from having another category's facts.
CREATE TABLE park_facts (
    listing_id text PRIMARY KEY,
    category category NOT NULL DEFAULT 'park' CHECK (category = 'park'),
    total_area_m2 integer CHECK (total_area_m2 >= 0),
    free_area_m2 integer CHECK (free_area_m2 >= 0),
    largest_plot_m2 integer CHECK (largest_plot_m2 >= 0),
    min_divisible_m2 integer CHECK (min_divisible_m2 >= 0),
    land_use land_use[] NOT NULL DEFAULT '{}',
    plan_status plan_status,
    plan_url text CHECK (plan_url ~ '^https?://'),
    site_coverage_ratio double precision CHECK (site_coverage_ratio BETWEEN 0 AND 1),
    max_building_height_m double precision CHECK (max_building_height_m >= 0),
    operation_247 boolean,
    utilities_connected boolean,
    land_price_per_m2 double precision CHECK (land_price_per_m2 >= 0),
    resident_companies text[] NOT NULL DEFAULT '{}',
    local_services local_service[] NOT NULL DEFAULT '{}',
    FOREIGN KEY (listing_id, category) REFERENCES listings (id, category) ON DELETE CASCADE
);

CREATE TABLE property_facts (
    listing_id text PRIMARY KEY,
    category category NOT NULL DEFAULT 'property' CHECK (category = 'property'),
    hall_area_m2 integer CHECK (hall_area_m2 >= 0),
    office_area_m2 integer CHECK (office_area_m2 >= 0),
    min_divisible_m2 integer CHECK (min_divisible_m2 >= 0),
    ceiling_height_m double precision CHECK (ceiling_height_m >= 0),
    docks integer CHECK (docks >= 0),
    sprinkler boolean,
    heated boolean,
    operation_247 boolean,
    floor_load_t_per_m2 double precision CHECK (floor_load_t_per_m2 >= 0),
    year_built integer CHECK (year_built >= 0),
    land_use land_use[] NOT NULL DEFAULT '{}',
    energy_certificate text,
    offer offer,
    available_from date,
    rent_per_m2 double precision CHECK (rent_per_m2 >= 0),
    service_charge_per_m2 double precision CHECK (service_charge_per_m2 >= 0),
    sale_price_eur double precision CHECK (sale_price_eur >= 0),
    FOREIGN KEY (listing_id, category) REFERENCES listings (id, category) ON DELETE CASCADE
);

CREATE TABLE warehouse_facts (
    listing_id text PRIMARY KEY,
    category category NOT NULL DEFAULT 'warehouse' CHECK (category = 'warehouse'),
    free_m2 integer CHECK (free_m2 >= 0),
    free_pallets integer CHECK (free_pallets >= 0),
    total_pallets integer CHECK (total_pallets >= 0),
    temp_zone temp_zone,
    min_term_months integer CHECK (min_term_months >= 0),
    pallet_price_per_month double precision CHECK (pallet_price_per_month >= 0),
    processes process[] NOT NULL DEFAULT '{}',
    certificates certificate[] NOT NULL DEFAULT '{}',
    FOREIGN KEY (listing_id, category) REFERENCES listings (id, category) ON DELETE CASCADE
);

CREATE TABLE provider_facts (
    listing_id text PRIMARY KEY,
    category category NOT NULL DEFAULT 'provider' CHECK (category = 'provider'),
    industries industry[] NOT NULL DEFAULT '{}',
    services service[] NOT NULL DEFAULT '{}',
    processes process[] NOT NULL DEFAULT '{}',
    certificates certificate[] NOT NULL DEFAULT '{}',
    sites integer CHECK (sites >= 0),
    employee_count integer CHECK (employee_count >= 0),
    warehouse_area_m2 integer CHECK (warehouse_area_m2 >= 0),
    FOREIGN KEY (listing_id, category) REFERENCES listings (id, category) ON DELETE CASCADE
);

CREATE TABLE contacts (
    listing_id text NOT NULL REFERENCES listings ON DELETE CASCADE,
    ordinal smallint NOT NULL CHECK (ordinal IN (1, 2)),
    org_type org_type,
    organisation text,
    role text,
    phone text,
    email text,
    website text CHECK (website ~ '^https?://'),
    PRIMARY KEY (listing_id, ordinal)
);

CREATE TABLE pois (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    type poi_type NOT NULL,
    name text NOT NULL CHECK (name <> ''),
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180)
);

-- One row. Each server process polls it and rebuilds its search index when it has changed.
CREATE TABLE catalogue_revision (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    revision bigint NOT NULL
);
INSERT INTO catalogue_revision (revision) VALUES (0);

CREATE FUNCTION increment_catalogue_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE catalogue_revision SET revision = revision + 1;
    RETURN NULL;
END;
$$;

-- BEFORE triggers take the revision row's lock ahead of any listing row, so writers cannot deadlock.
DO $$
DECLARE
    table_name text;
BEGIN
    FOREACH table_name IN ARRAY ARRAY[
        'listings', 'site_facts', 'park_facts', 'property_facts', 'warehouse_facts',
        'provider_facts', 'contacts', 'pois'
    ] LOOP
        EXECUTE format(
            'CREATE TRIGGER increment_catalogue_revision
             BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON %I
             FOR EACH STATEMENT EXECUTE FUNCTION increment_catalogue_revision()',
            table_name
        );
    END LOOP;
END;
$$;
