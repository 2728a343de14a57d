use chrono::NaiveDate;

use super::build_tag_section;
use crate::catalogue::{Offer, PropertyFacts};
use crate::website::share::format::{Formatter, Unit};
use crate::website::share::view::{Block, Expose, Fact, Section, collect_known};

pub fn build_expose(formatter: Formatter, facts: &PropertyFacts, today: NaiveDate) -> Expose {
    let offer = facts
        .offer
        .map(|offer| formatter.translate_variant("offer", offer));
    let availability = match facts.available_from {
        Some(date) if date > today => {
            formatter.translate_with_value("share.available_from", &formatter.format_date(date))
        }
        Some(_) => formatter.translate("share.available_now"),
        None => formatter.translate("share.available_on_request"),
    };
    let land_uses = formatter.translate_variants("land_use", &facts.land_use);
    Expose {
        icon: "warehouse",
        badges: collect_known([offer, Some(availability)]),
        figures: collect_known([
            formatter.label_quantity("hall_area", facts.hall_area_m2, Unit::Area),
            label_price(formatter, facts),
            formatter.label_quantity("ceiling_height", facts.ceiling_height_m, Unit::Metres),
            formatter.label_quantity("docks", facts.docks, Unit::Number),
        ]),
        capacity: None,
        sections: vec![
            build_key_facts(formatter, facts),
            build_equipment_section(formatter, facts),
            build_cost_section(formatter, facts),
            build_tag_section("land_use", land_uses),
        ],
    }
}

fn label_price(formatter: Formatter, facts: &PropertyFacts) -> Option<Fact> {
    let rent = formatter.label_quantity("rent", facts.rent_per_m2, Unit::RentPerM2);
    let sale_price = formatter.label_quantity("sale_price", facts.sale_price_eur, Unit::Euros);
    let price = match facts.offer {
        Some(Offer::Sale) => sale_price,
        Some(Offer::Rent) => rent,
        None => rent.or(sale_price),
    };
    price.or_else(|| formatter.label_text("price", Some(formatter.translate("share.on_request"))))
}

fn build_key_facts(formatter: Formatter, facts: &PropertyFacts) -> Section {
    let office_area = formatter.label_quantity("office_area", facts.office_area_m2, Unit::Area);
    let divisible = formatter.label_quantity("divisible_from", facts.min_divisible_m2, Unit::Area);
    let load = formatter.label_quantity("floor_load", facts.floor_load_t_per_m2, Unit::TonnesPerM2);
    let year = formatter.label_text("year_built", facts.year_built.map(|year| year.to_string()));
    let tiles = [
        ("desk", office_area),
        ("view-grid-outline", divisible),
        ("weight", load),
        ("calendar-blank-outline", year),
    ];
    Section::from_tiles("key_facts", tiles)
}

fn build_equipment_section(formatter: Formatter, facts: &PropertyFacts) -> Section {
    let certificate = formatter.label_text("energy_certificate", facts.energy_certificate.clone());
    let blocks = [
        Block::Features(collect_known([
            formatter.describe_feature("heating", facts.heated),
            formatter.describe_feature("sprinkler", facts.sprinkler),
            formatter.describe_feature("operation_247", facts.operation_247),
        ])),
        Block::Rows(collect_known([certificate])),
    ];
    Section::from_blocks("equipment", blocks)
}

fn build_cost_section(formatter: Formatter, facts: &PropertyFacts) -> Section {
    let service_charge = facts.service_charge_per_m2;
    let blocks = [
        Block::Rows(collect_known([
            label_price(formatter, facts),
            formatter.label_quantity("service_charge", service_charge, Unit::RentPerM2),
        ])),
        Block::Total(label_monthly_cost(formatter, facts)),
    ];
    Section::from_blocks("costs", blocks)
}

fn label_monthly_cost(formatter: Formatter, facts: &PropertyFacts) -> Option<Fact> {
    let rent = facts
        .rent_per_m2
        .filter(|_| facts.offer != Some(Offer::Sale))?;
    let (name, rate) = match facts.service_charge_per_m2 {
        Some(service_charge) => ("monthly_total", rent + service_charge),
        None => ("monthly_rent", rent),
    };
    let cost = (rate * f64::from(facts.hall_area_m2?)).round();
    formatter.label_quantity(name, Some(cost), Unit::Euros)
}
