use super::{build_capacity, build_checklist_section, build_tag_section};
use crate::catalogue::WarehouseFacts;
use crate::website::share::format::{Formatter, Unit};
use crate::website::share::view::{Block, Expose, Section, collect_known};

pub fn build_expose(formatter: Formatter, facts: &WarehouseFacts) -> Expose {
    let temp_zone = facts
        .temp_zone
        .map(|zone| formatter.translate_variant("temp_zone", zone));
    let min_term = facts.min_term_months.map(|months| match months {
        0 => formatter.translate("share.no_min_term"),
        _ => formatter.format_quantity(months.into(), Unit::Months),
    });
    let processes = formatter.translate_variants("process", &facts.processes);
    let certificates = formatter.translate_variants("certificate", &facts.certificates);
    Expose {
        icon: "package-variant-closed",
        figures: collect_known([
            formatter.label_quantity("free_pallets", facts.free_pallets, Unit::Pallets),
            formatter.label_quantity("free_area", facts.free_m2, Unit::Area),
            formatter.label_text("temp_zone", temp_zone),
            formatter.label_text("min_term", min_term),
        ]),
        capacity: build_capacity(
            formatter,
            facts.free_pallets,
            facts.total_pallets,
            Unit::Number,
        ),
        sections: vec![
            build_checklist_section("warehouse_services", processes),
            build_tag_section("certificates", certificates),
            build_cost_section(formatter, facts),
        ],
        ..Expose::default()
    }
}

fn build_cost_section(formatter: Formatter, facts: &WarehouseFacts) -> Section {
    let price = formatter.format_price(facts.pallet_price_per_month, Unit::Euros);
    let rows = collect_known([formatter.label_text("pallet_price", Some(price))]);
    Section::from_blocks("costs", [Block::Rows(rows)])
}
