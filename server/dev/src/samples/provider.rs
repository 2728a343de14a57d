use lagepunkt_server::catalogue::{Certificate, Facts, OrgType, Process, ProviderFacts, Service};

use super::CategoryFields;
use super::contacts::generate_contact;
use super::geography::Site;
use super::names::generate_company_name;
use super::numbers::{format_german_integer, round_to_step};
use super::random::Random;
use super::sentences::{describe_motorway_access, join_sentences};
use super::specialisations::{Specialisation, WEIGHTED_SPECIALISATIONS};

pub fn generate_provider(random: &mut Random, site: &Site) -> CategoryFields {
    let specialisation = random.choose_weighted(WEIGHTED_SPECIALISATIONS);
    let name = generate_company_name(random, specialisation.trades);
    let facts = generate_facts(random, specialisation);
    let roles = ["Vertrieb", "Kundenberatung", "Geschäftsleitung"];
    CategoryFields {
        description: describe_provider(random, site, &facts, specialisation),
        contacts: vec![generate_contact(
            random,
            OrgType::Provider,
            name.clone(),
            &roles,
        )],
        facts: Facts::Provider(facts),
        name,
    }
}

/// Chooses among `special_processes` and those that any warehouse runs.
pub fn choose_processes(random: &mut Random, special_processes: &[(Process, f64)]) -> Vec<Process> {
    let common_processes = [
        (Process::Receiving, 1.0),
        (Process::Picking, 0.85),
        (Process::Packing, 0.65),
        (Process::Labelling, 0.55),
    ];
    random.choose_subset([special_processes, &common_processes].concat())
}

/// Chooses among `special_certificates` and those of any industry.
pub fn choose_certificates(
    random: &mut Random,
    special_certificates: &[(Certificate, f64)],
) -> Vec<Certificate> {
    let common_certificates = [(Certificate::Iso9001, 0.8), (Certificate::Iso14001, 0.35)];
    random.choose_subset([&common_certificates, special_certificates].concat())
}

fn generate_facts(random: &mut Random, specialisation: &Specialisation) -> ProviderFacts {
    let max_site_count = if random.draw_bool(0.15) { 45.0 } else { 7.0 };
    let site_count = random.draw_log_uniform(1.0, max_site_count);
    let employee_count = round_to_step(site_count * random.draw_uniform(25.0..110.0), 5);
    let warehouse_area = round_to_step(site_count * random.draw_uniform(4000.0..18_000.0), 500);
    ProviderFacts {
        industries: random.choose_subset(specialisation.industries.iter().copied()),
        services: random
            .choose_subset([&[(Service::Warehousing, 0.9)], specialisation.services].concat()),
        processes: choose_processes(random, specialisation.processes),
        certificates: choose_certificates(random, specialisation.certificates),
        sites: random.draw_optional(round_to_step(site_count, 1)),
        employee_count: random.draw_optional(employee_count),
        warehouse_area_m2: random.draw_optional(warehouse_area),
    }
}

fn describe_provider(
    random: &mut Random,
    site: &Site,
    facts: &ProviderFacts,
    specialisation: &Specialisation,
) -> String {
    let opening_phrase = random.choose_item(&[
        "Inhabergeführter Logistikdienstleister",
        "Familienunternehmen in dritter Generation",
        "Konzernunabhängiger Logistikpartner",
    ]);
    let employees = facts.employee_count.map(format_german_integer);
    let warehouse_area = facts.warehouse_area_m2.map(format_german_integer);
    join_sentences([
        Some(format!("{opening_phrase} mit Sitz in {}.", site.town.name)),
        Some(format!(
            "Der Schwerpunkt liegt auf {}.",
            specialisation.focus
        )),
        employees
            .zip(facts.sites)
            .map(|(employees, sites)| match sites {
                1 => format!("Am Standort arbeiten {employees} Beschäftigte."),
                _ => format!("An {sites} Standorten arbeiten {employees} Beschäftigte."),
            }),
        warehouse_area.map(|area| format!("Für Lager und Umschlag stehen {area} m² bereit.")),
        Some(describe_motorway_access(random, site)),
    ])
}
