use chrono::{Datelike, Months, NaiveDate};
use lagepunkt_server::catalogue::{Contact, Facts, LandUse, Offer, OrgType, PropertyFacts};

use super::CategoryFields;
use super::contacts::generate_contact;
use super::geography::Site;
use super::names::{generate_company_name, generate_site_name};
use super::numbers::{
    format_german_decimal, format_german_integer, round_to_decimals, round_to_step,
};
use super::random::Random;
use super::sentences::{describe_motorway_access, format_german_list, join_sentences};

const MIN_DIVISIBLE_HALL_M2: f64 = 8000.0;

pub fn generate_property(random: &mut Random, site: &Site, today: NaiveDate) -> CategoryFields {
    let is_modern = random.draw_bool(if site.is_near_motorway() { 0.7 } else { 0.5 });
    let available_from = generate_availability_date(random, today);
    let (building, kinds) = if is_modern {
        let kinds = ["Logistikhalle", "Logistikzentrum", "Distributionszentrum"];
        (generate_modern_hall(random, available_from.year()), kinds)
    } else {
        let kinds = ["Lagerhalle", "Gewerbehalle", "Industriehalle"];
        (generate_older_hall(random), kinds)
    };
    let mut facts = PropertyFacts {
        available_from: Some(available_from),
        ..building
    };
    add_prices(random, &mut facts, site, is_modern);
    let facts = omit_some_facts(random, facts);
    let kind = random.choose_item(&kinds);
    CategoryFields {
        name: generate_site_name(random, site, kind),
        description: describe_property(random, site, &facts, is_modern),
        contacts: vec![generate_property_contact(random)],
        facts: Facts::Property(facts),
    }
}

/// Returns the first day of a month, which is past for a vacant hall.
fn generate_availability_date(random: &mut Random, today: NaiveDate) -> NaiveDate {
    let month_start = today.with_day(1).expect("every month has a first day");
    if random.draw_bool(0.45) {
        month_start - Months::new(random.draw_uniform(0..6))
    } else {
        month_start + Months::new(random.draw_uniform(1..=12))
    }
}

fn generate_modern_hall(random: &mut Random, latest_year_built: i32) -> PropertyFacts {
    let hall_area = random.draw_log_uniform(5000.0, 70_000.0);
    let energy_demand = random.draw_uniform(28..70);
    let energy_source = random.choose_item(&["Wärmepumpe", "Fernwärme", "Gas"]);
    PropertyFacts {
        ceiling_height_m: Some(random.choose_item(&[10.0, 10.5, 11.0, 12.0, 12.2, 12.2])),
        docks: Some(round_to_step(
            hall_area / random.draw_uniform(700.0..1000.0),
            1,
        )),
        sprinkler: Some(random.draw_bool(0.95)),
        heated: Some(true),
        operation_247: Some(random.draw_bool(0.8)),
        floor_load_t_per_m2: Some(random.choose_item(&[5.0, 5.0, 5.0, 6.0, 7.5])),
        year_built: Some(latest_year_built - random.draw_uniform(0..16)),
        land_use: vec![random.choose_weighted(&[
            (LandUse::Gi, 5),
            (LandUse::Ge, 4),
            (LandUse::So, 1),
        ])],
        energy_certificate: Some(format!(
            "Bedarf {energy_demand} kWh/(m²·a), {energy_source}"
        )),
        ..generate_floor_areas(random, hall_area)
    }
}

fn generate_older_hall(random: &mut Random) -> PropertyFacts {
    let hall_area = random.draw_log_uniform(900.0, 16_000.0);
    let is_heated = random.draw_bool(0.7);
    let energy_use = random.draw_uniform(85..190);
    let energy_source = random.choose_item(&["Gas", "Öl", "Fernwärme"]);
    PropertyFacts {
        ceiling_height_m: Some(f64::from(random.draw_uniform(8..=16)) / 2.0),
        docks: Some(round_to_step(
            hall_area / random.draw_uniform(1200.0..2500.0),
            1,
        )),
        sprinkler: Some(random.draw_bool(0.35)),
        heated: Some(is_heated),
        operation_247: Some(random.draw_bool(0.3)),
        floor_load_t_per_m2: Some(random.choose_item(&[2.0, 2.5, 3.0, 4.0, 5.0])),
        year_built: Some(random.draw_uniform(1972..2006)),
        land_use: vec![random.choose_weighted(&[(LandUse::Ge, 4), (LandUse::Gi, 1)])],
        energy_certificate: is_heated
            .then(|| format!("Verbrauch {energy_use} kWh/(m²·a), {energy_source}")),
        ..generate_floor_areas(random, hall_area)
    }
}

fn generate_floor_areas(random: &mut Random, hall_area: f64) -> PropertyFacts {
    let is_divisible = hall_area >= MIN_DIVISIBLE_HALL_M2 && random.draw_bool(0.65);
    let unit_count = f64::from(random.draw_uniform(2..=4));
    PropertyFacts {
        hall_area_m2: Some(round_to_step(hall_area, 100)),
        office_area_m2: Some(round_to_step(
            hall_area * random.draw_uniform(0.05..0.1),
            10,
        )),
        min_divisible_m2: is_divisible.then(|| round_to_step(hall_area / unit_count, 500)),
        ..PropertyFacts::default()
    }
}

fn add_prices(random: &mut Random, facts: &mut PropertyFacts, site: &Site, is_modern: bool) {
    let (prime_rent_share, annual_rent_multiple) = if is_modern {
        (0.85..1.0, 16.0..20.0)
    } else {
        (0.7..0.85, 10.0..14.0)
    };
    let rent = site.town.economy.prime_rent_per_m2 * random.draw_uniform(prime_rent_share);
    if random.draw_bool(if is_modern { 0.9 } else { 0.72 }) {
        facts.offer = Some(Offer::Rent);
        facts.rent_per_m2 = Some(round_to_decimals(rent, 1));
        facts.service_charge_per_m2 = Some(round_to_decimals(random.draw_uniform(0.8..1.8), 1));
    } else {
        let price_per_m2: f64 = rent * 12.0 * random.draw_uniform(annual_rent_multiple);
        facts.offer = Some(Offer::Sale);
        facts.sale_price_eur = facts.hall_area_m2.map(|area| {
            round_to_step(price_per_m2.clamp(450.0, 2800.0) * f64::from(area), 10_000).into()
        });
    }
}

fn omit_some_facts(random: &mut Random, facts: PropertyFacts) -> PropertyFacts {
    PropertyFacts {
        office_area_m2: random.draw_optional(facts.office_area_m2).flatten(),
        docks: random.draw_optional(facts.docks).flatten(),
        sprinkler: random.draw_optional(facts.sprinkler).flatten(),
        heated: random.draw_optional(facts.heated).flatten(),
        operation_247: random.draw_optional(facts.operation_247).flatten(),
        floor_load_t_per_m2: random.draw_optional(facts.floor_load_t_per_m2).flatten(),
        year_built: random.draw_optional(facts.year_built).flatten(),
        energy_certificate: random.draw_optional(facts.energy_certificate).flatten(),
        available_from: random.draw_optional(facts.available_from).flatten(),
        rent_per_m2: random.draw_optional(facts.rent_per_m2).flatten(),
        service_charge_per_m2: random.draw_optional(facts.service_charge_per_m2).flatten(),
        sale_price_eur: random.draw_optional(facts.sale_price_eur).flatten(),
        ..facts
    }
}

fn generate_property_contact(random: &mut Random) -> Contact {
    let (org_type, trades) = random.choose_weighted(&[
        (
            (OrgType::Agent, ["Industrieimmobilien", "Gewerbemakler"]),
            7,
        ),
        ((OrgType::Operator, ["Logistikparks", "Grundbesitz"]), 3),
    ]);
    let organisation = generate_company_name(random, &trades);
    let roles = [
        "Vermarktung Logistik",
        "Objektbetreuung",
        "Beratung Hallenflächen",
    ];
    generate_contact(random, org_type, organisation, &roles)
}

fn describe_property(
    random: &mut Random,
    site: &Site,
    facts: &PropertyFacts,
    is_modern: bool,
) -> String {
    let opening_phrase = random.choose_item(if is_modern {
        &[
            "Moderne Distributionshalle",
            "Drittverwendungsfähige Logistikhalle",
        ]
    } else {
        &[
            "Gepflegte Bestandshalle",
            "Solide Halle für Lager und Produktion",
        ]
    });
    let offer = if facts.offer == Some(Offer::Sale) {
        "zum Kauf"
    } else {
        "zur Miete"
    };
    let yard = random.choose_item(&[
        "Der Lkw-Hof ist eingezäunt und beleuchtet.",
        "Stellplätze für Pkw und Lkw liegen auf dem Grundstück.",
        "Das Gebäude ist für Lkw vollständig umfahrbar.",
    ]);
    let area = facts.hall_area_m2.map(format_german_integer);
    let height = facts.ceiling_height_m.map(format_german_decimal);
    let unit_area = facts.min_divisible_m2.map(format_german_integer);
    join_sentences([
        Some(format!("{opening_phrase} in {} {offer}.", site.town.name)),
        area.zip(height).map(|(area, height)| {
            format!("Sie bietet {area} m² bei einer lichten Höhe von {height} m.")
        }),
        unit_area.map(|area| format!("Teilflächen sind ab {area} m² möglich.")),
        describe_equipment(facts),
        Some(yard.to_owned()),
        Some(describe_motorway_access(random, site)),
    ])
}

fn describe_equipment(facts: &PropertyFacts) -> Option<String> {
    let equipment: Vec<_> = [
        (facts.sprinkler, "eine Sprinkleranlage"),
        (facts.heated, "eine Hallenheizung"),
        (facts.operation_247, "eine Genehmigung für den 24/7-Betrieb"),
    ]
    .into_iter()
    .filter_map(|(is_present, label)| is_present?.then_some(label))
    .collect();
    format_german_list(&equipment).map(|list| format!("Das Objekt hat {list}."))
}
