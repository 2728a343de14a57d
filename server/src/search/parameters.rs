//! The query string of `GET /listings`.

use garde::Validate;
use itertools::Itertools;
use serde::Deserialize;
use serde_json::{Value, json};
use utoipa::IntoParams;

use super::ordering::SortOrder;
use super::{Area, Criteria, Filters, MAX_QUERY_CHARS, PageQuery, Sort};
use crate::catalogue::Category;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::parse_input;
use crate::geo::Bbox;

#[derive(Debug, Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
pub struct ListParameters {
    /// Comma-separated categories.
    category: Option<String>,
    /// `west,south,east,north`
    bbox: Option<String>,
    #[garde(length(chars, max = MAX_QUERY_CHARS))]
    q: Option<String>,
    /// `Filters` as JSON.
    filters: Option<String>,
    /// With `q`, the default order is by relevance.
    sort: Option<Sort>,
    #[param(minimum = 1)]
    #[garde(range(min = 1))]
    page: Option<u32>,
}

/// The parameters that hold a structure inside their text.
#[derive(Deserialize, Validate)]
struct StructuredParameters {
    #[garde(skip)]
    category: Option<Vec<Category>>,
    #[garde(dive)]
    bbox: Option<Bbox>,
    #[garde(dive)]
    filters: Option<Filters>,
}

impl TryFrom<ListParameters> for PageQuery {
    type Error = ApiError;

    fn try_from(parameters: ListParameters) -> ApiResult<Self> {
        let category_names = parameters
            .category
            .as_deref()
            .map(|text| text.split_terminator(',').collect_vec());
        let StructuredParameters {
            category,
            bbox,
            filters,
        } = parse_input(json!({
            "category": category_names,
            "bbox": parse_json_parameter("bbox", parameters.bbox.map(|text| format!("[{text}]")))?,
            "filters": parse_json_parameter("filters", parameters.filters)?,
        }))?;
        let origin = bbox.map(Bbox::centre);
        let criteria = Criteria {
            categories: category,
            area: bbox.map(|bbox| Area::Viewport { bbox }),
            q: parameters.q,
            filters: filters.unwrap_or_default(),
        };
        let sort_order = match parameters.sort {
            None if criteria.text().is_some() => SortOrder::Relevance,
            sort => SortOrder::new(sort, origin),
        };
        Ok(Self {
            criteria,
            origin,
            sort_order,
            page: parameters.page.unwrap_or(1),
            listing_ids: None,
            priority_ids: Vec::new(),
        })
    }
}

fn parse_json_parameter(name: &str, text: Option<String>) -> ApiResult<Option<Value>> {
    let document = text.map(|text| serde_json::from_str(&text)).transpose();
    document.map_err(|error| ApiError::for_field(ErrorCode::InvalidInput, name, error.to_string()))
}
