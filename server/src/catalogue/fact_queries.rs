//! Reads the fact tables as pairs of listing id and facts.

use sqlx::PgConnection;

use super::{
    Certificate, Facts, Industry, LandUse, LocalService, Offer, ParkFacts, PlanStatus, Process,
    PropertyFacts, ProviderFacts, Service, SiteFacts, TempZone, WarehouseFacts,
};

pub async fn load_site_facts(
    connection: &mut PgConnection,
) -> sqlx::Result<Vec<(String, SiteFacts)>> {
    sqlx::query!(
        "SELECT listing_id, district, motorway_name, motorway_km, trade_tax_rate,
                property_tax_rate, unemployment_rate, average_wage_eur, gdp_per_worker_eur,
                district_population
         FROM site_facts"
    )
    .map(|row| {
        let facts = SiteFacts {
            district: row.district,
            motorway_name: row.motorway_name,
            motorway_km: row.motorway_km,
            trade_tax_rate: row.trade_tax_rate,
            property_tax_rate: row.property_tax_rate,
            unemployment_rate: row.unemployment_rate,
            average_wage_eur: row.average_wage_eur,
            gdp_per_worker_eur: row.gdp_per_worker_eur,
            district_population: row.district_population,
        };
        (row.listing_id, facts)
    })
    .fetch_all(connection)
    .await
}

pub async fn load_park_facts(connection: &mut PgConnection) -> sqlx::Result<Vec<(String, Facts)>> {
    sqlx::query!(
        r#"SELECT listing_id, total_area_m2, free_area_m2, largest_plot_m2, min_divisible_m2,
                  land_use AS "land_use: Vec<LandUse>",
                  plan_status AS "plan_status: PlanStatus", plan_url, site_coverage_ratio,
                  max_building_height_m, operation_247, utilities_connected, land_price_per_m2,
                  resident_companies, local_services AS "local_services: Vec<LocalService>"
           FROM park_facts"#
    )
    .map(|row| {
        let facts = Facts::Park(ParkFacts {
            total_area_m2: row.total_area_m2,
            free_area_m2: row.free_area_m2,
            largest_plot_m2: row.largest_plot_m2,
            min_divisible_m2: row.min_divisible_m2,
            land_use: row.land_use,
            plan_status: row.plan_status,
            plan_url: row.plan_url,
            site_coverage_ratio: row.site_coverage_ratio,
            max_building_height_m: row.max_building_height_m,
            operation_247: row.operation_247,
            utilities_connected: row.utilities_connected,
            land_price_per_m2: row.land_price_per_m2,
            resident_companies: row.resident_companies,
            local_services: row.local_services,
        });
        (row.listing_id, facts)
    })
    .fetch_all(connection)
    .await
}

pub async fn load_property_facts(
    connection: &mut PgConnection,
) -> sqlx::Result<Vec<(String, Facts)>> {
    sqlx::query!(
        r#"SELECT listing_id, hall_area_m2, office_area_m2, min_divisible_m2, ceiling_height_m,
                  docks, sprinkler, heated, operation_247, floor_load_t_per_m2, year_built,
                  land_use AS "land_use: Vec<LandUse>", energy_certificate,
                  offer AS "offer: Offer", available_from, rent_per_m2, service_charge_per_m2,
                  sale_price_eur
           FROM property_facts"#
    )
    .map(|row| {
        let facts = Facts::Property(PropertyFacts {
            hall_area_m2: row.hall_area_m2,
            office_area_m2: row.office_area_m2,
            min_divisible_m2: row.min_divisible_m2,
            ceiling_height_m: row.ceiling_height_m,
            docks: row.docks,
            sprinkler: row.sprinkler,
            heated: row.heated,
            operation_247: row.operation_247,
            floor_load_t_per_m2: row.floor_load_t_per_m2,
            year_built: row.year_built,
            land_use: row.land_use,
            energy_certificate: row.energy_certificate,
            offer: row.offer,
            available_from: row.available_from,
            rent_per_m2: row.rent_per_m2,
            service_charge_per_m2: row.service_charge_per_m2,
            sale_price_eur: row.sale_price_eur,
        });
        (row.listing_id, facts)
    })
    .fetch_all(connection)
    .await
}

pub async fn load_provider_facts(
    connection: &mut PgConnection,
) -> sqlx::Result<Vec<(String, Facts)>> {
    sqlx::query!(
        r#"SELECT listing_id, industries AS "industries: Vec<Industry>",
                  services AS "services: Vec<Service>", processes AS "processes: Vec<Process>",
                  certificates AS "certificates: Vec<Certificate>", sites, employee_count,
                  warehouse_area_m2
           FROM provider_facts"#
    )
    .map(|row| {
        let facts = Facts::Provider(ProviderFacts {
            industries: row.industries,
            services: row.services,
            processes: row.processes,
            certificates: row.certificates,
            sites: row.sites,
            employee_count: row.employee_count,
            warehouse_area_m2: row.warehouse_area_m2,
        });
        (row.listing_id, facts)
    })
    .fetch_all(connection)
    .await
}

pub async fn load_warehouse_facts(
    connection: &mut PgConnection,
) -> sqlx::Result<Vec<(String, Facts)>> {
    sqlx::query!(
        r#"SELECT listing_id, free_m2, free_pallets, total_pallets,
                  temp_zone AS "temp_zone: TempZone", min_term_months, pallet_price_per_month,
                  processes AS "processes: Vec<Process>",
                  certificates AS "certificates: Vec<Certificate>"
           FROM warehouse_facts"#
    )
    .map(|row| {
        let facts = Facts::Warehouse(WarehouseFacts {
            free_m2: row.free_m2,
            free_pallets: row.free_pallets,
            total_pallets: row.total_pallets,
            temp_zone: row.temp_zone,
            min_term_months: row.min_term_months,
            pallet_price_per_month: row.pallet_price_per_month,
            processes: row.processes,
            certificates: row.certificates,
        });
        (row.listing_id, facts)
    })
    .fetch_all(connection)
    .await
}
