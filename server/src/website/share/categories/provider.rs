use super::{build_checklist_section, build_tag_section};
use crate::catalogue::ProviderFacts;
use crate::website::share::format::{Formatter, Unit};
use crate::website::share::view::{Expose, collect_known};

pub fn build_expose(formatter: Formatter, facts: &ProviderFacts) -> Expose {
    let services = formatter.translate_variants("service", &facts.services);
    let industries = formatter.translate_variants("industry", &facts.industries);
    let processes = formatter.translate_variants("process", &facts.processes);
    let certificates = formatter.translate_variants("certificate", &facts.certificates);
    let service_range = match services.len() {
        0 | 1 => services.first().cloned(),
        count => Some(formatter.translate_with_value("share.service_count", &count.to_string())),
    };
    Expose {
        icon: "truck",
        figures: collect_known([
            formatter.label_text("service_range", service_range),
            formatter.label_quantity("sites", facts.sites, Unit::Number),
            formatter.label_quantity("warehouse_area", facts.warehouse_area_m2, Unit::Area),
            formatter.label_quantity("employees", facts.employee_count, Unit::Number),
        ]),
        sections: vec![
            build_checklist_section("services", services),
            build_tag_section("industries", industries),
            build_tag_section("processes", processes),
            build_tag_section("certificates", certificates),
        ],
        ..Expose::default()
    }
}
