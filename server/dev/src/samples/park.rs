use itertools::Itertools;
use lagepunkt_server::catalogue::{
    Contact, Facts, LandUse, LocalService, OrgType, ParkFacts, PlanStatus,
};

use super::CategoryFields;
use super::contacts::{convert_to_slug, generate_contact};
use super::geography::Site;
use super::names::{generate_company_name, generate_resident_company_name, generate_site_name};
use super::numbers::{format_german_integer, round_to_step};
use super::random::Random;
use super::sentences::{describe_motorway_access, join_sentences};

const M2_PER_RESIDENT_COMPANY: i32 = 9000;
const MAX_RESIDENT_COMPANY_COUNT: i32 = 14;
const LARGE_PARK_M2: i32 = 300_000;

struct Areas {
    total: i32,
    free: i32,
    largest_plot: i32,
    min_divisible: i32,
}

pub fn generate_park(random: &mut Random, site: &Site) -> CategoryFields {
    let main_land_use = random.choose_weighted(&[
        (LandUse::Ge, 62),
        (LandUse::Gi, if site.is_near_motorway() { 26 } else { 9 }),
        (LandUse::Gee, 9),
        (LandUse::Mi, 5),
        (LandUse::So, 4),
    ]);
    let kind = random.choose_item(match main_land_use {
        LandUse::Gi => &["Industriepark", "Industriegebiet", "Logistikpark"],
        LandUse::Ge | LandUse::Gee => &["Gewerbepark", "Gewerbegebiet"],
        LandUse::Mi => &["Gewerbehof", "Gewerbequartier"],
        LandUse::So => &["Logistikpark", "Güterverkehrszentrum"],
    });
    let name = generate_site_name(random, site, kind);
    let facts = generate_facts(random, site, &name, main_land_use);
    CategoryFields {
        description: describe_park(random, site, &facts),
        contacts: generate_contacts(random, site),
        facts: Facts::Park(facts),
        name,
    }
}

fn generate_facts(
    random: &mut Random,
    site: &Site,
    name: &str,
    main_land_use: LandUse,
) -> ParkFacts {
    let plan_status = random.choose_weighted(&[
        (PlanStatus::Binding, 72),
        (PlanStatus::InPreparation, 14),
        (PlanStatus::Preparatory, 9),
        (PlanStatus::Potential, 5),
    ]);
    let is_developed = plan_status == PlanStatus::Binding;
    let has_plan = is_developed || plan_status == PlanStatus::InPreparation;
    let areas = generate_areas(random, main_land_use, is_developed);
    let (coverage_ratio, height_limits_m, operation_247_probability) = match main_land_use {
        LandUse::Gi | LandUse::So => (0.8, [18.0, 20.0, 25.0, 30.0], 0.92),
        LandUse::Ge => (0.8, [10.0, 12.0, 15.0, 18.0], 0.4),
        LandUse::Gee | LandUse::Mi => (0.6, [8.0, 9.0, 10.0, 12.0], 0.0),
    };
    let height_m = random.choose_item(&height_limits_m);
    let development_factor = if is_developed { 1.0 } else { 0.8 };
    let land_price =
        site.town.economy.land_price_per_m2 * development_factor * random.draw_uniform(0.88..1.12);
    let plan_url = format!("https://example.com/bauleitplan/{}", convert_to_slug(name));
    ParkFacts {
        total_area_m2: random.draw_optional(areas.total),
        free_area_m2: Some(areas.free),
        largest_plot_m2: random.draw_optional(areas.largest_plot),
        min_divisible_m2: random.draw_optional(areas.min_divisible),
        land_use: generate_land_uses(random, main_land_use, &areas),
        plan_status: Some(plan_status),
        plan_url: random.draw_optional(plan_url).filter(|_| has_plan),
        site_coverage_ratio: has_plan.then_some(coverage_ratio),
        max_building_height_m: has_plan.then_some(height_m),
        operation_247: random.draw_optional_bool(operation_247_probability),
        utilities_connected: random.draw_optional_bool(if is_developed { 0.92 } else { 0.0 }),
        land_price_per_m2: random.draw_optional(land_price.round()),
        resident_companies: generate_resident_companies(random, &areas),
        local_services: generate_local_services(random, site, &areas),
    }
}

fn generate_areas(random: &mut Random, main_land_use: LandUse, is_developed: bool) -> Areas {
    let size = match main_land_use {
        LandUse::Gi | LandUse::So => random.draw_log_uniform(180_000.0, 1_800_000.0),
        LandUse::Ge => random.draw_log_uniform(35_000.0, 600_000.0),
        LandUse::Gee | LandUse::Mi => random.draw_log_uniform(18_000.0, 110_000.0),
    };
    let (total, free) = if is_developed {
        (size, size * random.draw_log_uniform(0.07, 0.6))
    } else {
        (size * 0.5, size * 0.5 * random.draw_uniform(0.75..0.9))
    };
    let total = round_to_step(total, 1000);
    let free = round_to_step(free, if free < 50_000.0 { 100 } else { 1000 });
    let largest_plot =
        round_to_step(f64::from(free) * random.draw_uniform(0.3..1.1), 500).min(free);
    let min_divisible = random.choose_item(&[1000, 1500, 2000, 2500, 5000]);
    Areas {
        total,
        free,
        largest_plot,
        min_divisible: min_divisible.min(largest_plot),
    }
}

fn generate_land_uses(random: &mut Random, main_land_use: LandUse, areas: &Areas) -> Vec<LandUse> {
    let second_land_use = match main_land_use {
        LandUse::Gi | LandUse::So => (LandUse::Ge, 0.5),
        LandUse::Ge if areas.total >= LARGE_PARK_M2 => (LandUse::Gi, 0.25),
        LandUse::Ge | LandUse::Mi => (LandUse::Gee, 0.12),
        LandUse::Gee => (LandUse::Mi, 0.15),
    };
    random.choose_subset([(main_land_use, 1.0), second_land_use])
}

fn generate_resident_companies(random: &mut Random, areas: &Areas) -> Vec<String> {
    // Roads and green space take up a quarter of a park.
    let occupied_area = (areas.total * 3 / 4 - areas.free).max(0);
    let max_count = (occupied_area / M2_PER_RESIDENT_COMPANY).min(MAX_RESIDENT_COMPANY_COUNT);
    (0..random.draw_uniform(max_count / 2..=max_count))
        .map(|_| generate_resident_company_name(random))
        .sorted()
        .dedup()
        .collect()
}

fn generate_local_services(random: &mut Random, site: &Site, areas: &Areas) -> Vec<LocalService> {
    let size_factor = if areas.total >= LARGE_PARK_M2 {
        1.0
    } else {
        0.4
    };
    let traffic_factor = if site.is_near_motorway() { 1.0 } else { 0.2 };
    random.choose_subset([
        (LocalService::TruckStop, 0.35 * traffic_factor),
        (LocalService::TruckParking, 0.7 * size_factor),
        (LocalService::Workshop, 0.6 * size_factor),
        (LocalService::Charging, 0.45),
        (LocalService::PublicTransport, 0.7),
        (LocalService::CustomsOffice, 0.12 * size_factor),
        (LocalService::Fibre, 0.8),
        (LocalService::Canteen, 0.5 * size_factor),
        (LocalService::Hotel, 0.3 * traffic_factor),
        (LocalService::Childcare, 0.18),
    ])
}

fn generate_contacts(random: &mut Random, site: &Site) -> Vec<Contact> {
    let office = format!("Wirtschaftsförderung {}", site.town.get_short_name());
    let office_roles = ["Ansiedlungsberatung", "Gewerbeflächen", "Liegenschaften"];
    let mut contacts = vec![generate_contact(
        random,
        OrgType::Municipality,
        office,
        &office_roles,
    )];
    if random.draw_bool(0.35) {
        let operator = generate_company_name(random, &["Parkmanagement", "Flächenentwicklung"]);
        let roles = ["Vermarktung", "Projektleitung"];
        contacts.push(generate_contact(
            random,
            OrgType::Operator,
            operator,
            &roles,
        ));
    }
    contacts
}

fn describe_park(random: &mut Random, site: &Site, facts: &ParkFacts) -> String {
    let opening_phrase = random.choose_item(match facts.land_use[0] {
        LandUse::Gi => &[
            "Industriestandort für Produktion und großflächige Logistik",
            "Weitläufiges Industriegebiet mit ebenen Grundstücken",
        ],
        LandUse::Ge => &[
            "Gewerbestandort für Handel, Handwerk und Logistik",
            "Gewerbeflächen für mittelständische Betriebe",
            "Gewerbegebiet mit flexiblen Grundstückszuschnitten",
        ],
        LandUse::Gee => &["Standort für emissionsarmes Gewerbe und Dienstleister"],
        LandUse::Mi => &["Gemischt genutztes Quartier für Handwerk und Kleingewerbe"],
        LandUse::So => &["Sondergebiet für Logistik und Güterumschlag"],
    });
    let plan = facts.plan_status.map(|status| match status {
        PlanStatus::Binding => "Der Bebauungsplan ist rechtskräftig.",
        PlanStatus::InPreparation => "Der Bebauungsplan wird derzeit aufgestellt.",
        PlanStatus::Preparatory => "Das Gebiet ist im Flächennutzungsplan dargestellt.",
        PlanStatus::Potential => "Für die Potenzialfläche besteht noch kein Baurecht.",
    });
    let free_area = facts.free_area_m2.map(format_german_integer);
    let largest_plot = facts.largest_plot_m2.map(format_german_integer);
    join_sentences([
        Some(format!("{opening_phrase} am Rand von {}.", site.town.name)),
        free_area.map(|free| match largest_plot {
            Some(plot) if plot == free => format!("Frei sind {free} m² am Stück."),
            Some(plot) => format!("Frei sind {free} m², davon {plot} m² am Stück."),
            None => format!("Frei sind {free} m²."),
        }),
        plan.map(str::to_owned),
        (facts.utilities_connected == Some(true))
            .then(|| "Die Grundstücke sind voll erschlossen.".to_owned()),
        (facts.operation_247 == Some(true))
            .then(|| "Ein Betrieb rund um die Uhr ist möglich.".to_owned()),
        Some(describe_motorway_access(random, site)),
    ])
}
