use lagepunkt_server::catalogue::{Certificate, Facts, OrgType, Process, TempZone, WarehouseFacts};

use super::CategoryFields;
use super::contacts::generate_contact;
use super::geography::Site;
use super::names::{generate_company_name, generate_site_name};
use super::numbers::{format_german_integer, round_to_decimals, round_to_step};
use super::provider::{choose_certificates, choose_processes};
use super::random::Random;
use super::sentences::{describe_motorway_access, join_sentences};

const AMBIENT_PROCESSES: &[(Process, f64)] = &[
    (Process::CrossDocking, 0.35),
    (Process::Returns, 0.35),
    (Process::Kitting, 0.3),
    (Process::Inspection, 0.3),
];
const AMBIENT_CERTIFICATES: &[(Certificate, f64)] =
    &[(Certificate::Aeo, 0.2), (Certificate::Tapa, 0.12)];
const COLD_STORE_PROCESSES: &[(Process, f64)] = &[
    (Process::ColdChain, 1.0),
    (Process::BatchTracking, 0.9),
    (Process::CrossDocking, 0.4),
];
const COLD_STORE_CERTIFICATES: &[(Certificate, f64)] = &[
    (Certificate::Haccp, 1.0),
    (Certificate::IfsLogistics, 0.75),
    (Certificate::Organic, 0.35),
    (Certificate::Gdp, 0.2),
];

pub fn generate_warehouse(random: &mut Random, site: &Site) -> CategoryFields {
    let temp_zone = random.choose_weighted(&[
        (TempZone::Ambient, 70),
        (TempZone::Chilled, 19),
        (TempZone::Frozen, 11),
    ]);
    let kind = random.choose_item(match temp_zone {
        TempZone::Ambient => &["Palettenlager", "Hochregallager", "Multi-User-Lager"],
        TempZone::Chilled => &["Kühllager", "Frischezentrum"],
        TempZone::Frozen => &["Tiefkühllager", "Tiefkühlzentrum"],
    });
    let facts = generate_facts(random, temp_zone);
    let operator = generate_company_name(random, &["Lagerlogistik", "Lagerhaus"]);
    let roles = ["Lagerleitung", "Vertrieb Lagerflächen"];
    CategoryFields {
        name: generate_site_name(random, site, kind),
        description: describe_warehouse(random, site, &facts, temp_zone),
        contacts: vec![generate_contact(
            random,
            OrgType::Provider,
            operator,
            &roles,
        )],
        facts: Facts::Warehouse(facts),
    }
}

fn generate_facts(random: &mut Random, temp_zone: TempZone) -> WarehouseFacts {
    let total_pallets = random.draw_log_uniform(2000.0, 40_000.0);
    let free_pallets = total_pallets * random.draw_uniform(0.05..0.35);
    let free_area = free_pallets * random.draw_uniform(0.55..0.9);
    let min_term_months = random.choose_weighted(&[(1, 35), (3, 30), (6, 20), (12, 15)]);
    let (price_range, processes, certificates) = match temp_zone {
        TempZone::Ambient => (5.0..11.0, AMBIENT_PROCESSES, AMBIENT_CERTIFICATES),
        TempZone::Chilled => (11.0..20.0, COLD_STORE_PROCESSES, COLD_STORE_CERTIFICATES),
        TempZone::Frozen => (15.0..28.0, COLD_STORE_PROCESSES, COLD_STORE_CERTIFICATES),
    };
    let price = round_to_decimals(random.draw_uniform(price_range), 1);
    WarehouseFacts {
        free_m2: random.draw_optional(round_to_step(free_area, 50)),
        free_pallets: Some(round_to_step(free_pallets, 50)),
        total_pallets: random.draw_optional(round_to_step(total_pallets, 500)),
        temp_zone: Some(temp_zone),
        min_term_months: random.draw_optional(min_term_months),
        pallet_price_per_month: random.draw_optional(price),
        processes: choose_processes(random, processes),
        certificates: choose_certificates(random, certificates),
    }
}

fn describe_warehouse(
    random: &mut Random,
    site: &Site,
    facts: &WarehouseFacts,
    temp_zone: TempZone,
) -> String {
    let opening_phrase = match temp_zone {
        TempZone::Ambient => "Bewirtschaftetes Trockenlager",
        TempZone::Chilled => "Bewirtschaftetes Kühllager für +2 bis +8 °C",
        TempZone::Frozen => "Bewirtschaftetes Tiefkühllager für −18 bis −24 °C",
    };
    let handling = random.choose_item(&[
        "Ein- und Auslagerung übernimmt das Team vor Ort.",
        "Bestände sind jederzeit online einsehbar.",
        "Abgerechnet wird monatlich nach belegten Stellplätzen.",
    ]);
    let free_pallets = facts.free_pallets.map(format_german_integer);
    join_sentences([
        Some(format!("{opening_phrase} in {}.", site.town.name)),
        free_pallets.map(|count| format!("Derzeit sind {count} Palettenstellplätze frei.")),
        facts.min_term_months.map(|months| match months {
            1 => "Die Mindestlaufzeit beträgt einen Monat.".to_owned(),
            _ => format!("Die Mindestlaufzeit beträgt {months} Monate."),
        }),
        Some(handling.to_owned()),
        Some(describe_motorway_access(random, site)),
    ])
}
