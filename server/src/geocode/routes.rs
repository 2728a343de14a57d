use axum::extract::State;
use garde::Validate;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::model::PlaceList;
use crate::extract::{Json, Query};
use crate::search::MAX_QUERY_CHARS;
use crate::state::AppState;

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
struct PlaceQuery {
    /// A name, a postcode or both, complete or not. A district or state narrows the name.
    #[garde(length(chars, max = MAX_QUERY_CHARS))]
    #[param(max_length = 200)]
    q: String,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(search_places))
}

/// Suggests places for typed text.
#[utoipa::path(
    get,
    path = "/geocode",
    tag = "geocode",
    params(PlaceQuery),
    responses((status = OK, description = "The matching places", body = PlaceList))
)]
async fn search_places(
    State(state): State<AppState>,
    Query(query): Query<PlaceQuery>,
) -> Json<PlaceList> {
    let items = state.geocoder.find_places(&query.q);
    Json(PlaceList { items })
}
