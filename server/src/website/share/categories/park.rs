use super::{build_capacity, build_tag_section};
use crate::catalogue::{ParkFacts, SiteFacts};
use crate::website::share::format::{Formatter, Unit};
use crate::website::share::view::{Block, Expose, Section, collect_known};

pub fn build_expose(formatter: Formatter, facts: &ParkFacts, site: &SiteFacts) -> Expose {
    let local_services = formatter.translate_variants("local_service", &facts.local_services);
    let land_price = formatter.format_price(facts.land_price_per_m2, Unit::EurosPerM2);
    Expose {
        icon: "factory",
        figures: collect_known([
            formatter
                .label_quantity("free_area", facts.free_area_m2, Unit::Area)
                .or(formatter.label_quantity("total_area", facts.total_area_m2, Unit::Area)),
            formatter.label_text("land_price", Some(land_price)),
            formatter.label_quantity("trade_tax", site.trade_tax_rate, Unit::Percent),
            formatter.label_quantity("motorway_distance", site.motorway_km, Unit::Kilometres),
        ]),
        capacity: build_capacity(
            formatter,
            facts.free_area_m2,
            facts.total_area_m2,
            Unit::Area,
        ),
        sections: vec![
            build_key_facts(formatter, facts),
            build_plan_section(formatter, facts),
            build_tag_section("resident_companies", facts.resident_companies.clone()),
            build_tag_section("local_services", local_services),
        ],
        ..Expose::default()
    }
}

fn build_key_facts(formatter: Formatter, facts: &ParkFacts) -> Section {
    let largest_plot = formatter.label_quantity("largest_plot", facts.largest_plot_m2, Unit::Area);
    let divisible = formatter.label_quantity("divisible_from", facts.min_divisible_m2, Unit::Area);
    let operation = formatter.label_flag("operating_hours", facts.operation_247);
    let utilities = formatter.label_flag("utilities", facts.utilities_connected);
    let tiles = [
        ("vector-square", largest_plot),
        ("view-grid-outline", divisible),
        ("clock-outline", operation),
        ("transmission-tower", utilities),
    ];
    Section::from_tiles("key_facts", tiles)
}

fn build_plan_section(formatter: Formatter, facts: &ParkFacts) -> Section {
    let status = facts
        .plan_status
        .map(|status| formatter.translate_variant("plan_status", status));
    let blocks = [
        Block::Tags(formatter.translate_variants("land_use", &facts.land_use)),
        Block::Rows(collect_known([
            formatter.label_text("plan_status", status),
            formatter.label_quantity("site_coverage", facts.site_coverage_ratio, Unit::Number),
            formatter.label_quantity("building_height", facts.max_building_height_m, Unit::Metres),
        ])),
        Block::PlanLink(facts.plan_url.clone()),
    ];
    Section::from_blocks("plan", blocks)
}
