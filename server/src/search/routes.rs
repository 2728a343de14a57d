use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::page::PageQuery;
use super::parameters::ListParameters;
use super::{ClusterList, ClusterRequest, ListingDetail, ListingPage, SearchIndex, SearchRequest};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Path, Query};
use crate::geo::RegionError;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(search_listings))
        .routes(routes!(get_clusters))
        .routes(routes!(list_listings))
        .routes(routes!(get_listing))
}

/// Returns one page of the listings that match.
#[utoipa::path(
    post,
    path = "/listings/within",
    tag = "listings",
    responses((status = OK, description = "One page of matches", body = ListingPage))
)]
async fn search_listings(
    State(state): State<AppState>,
    Json(request): Json<SearchRequest>,
) -> ApiResult<Json<ListingPage>> {
    find_page(&state, request.into()).await
}

/// Groups the listings that match into map markers.
#[utoipa::path(
    post,
    path = "/listings/clusters",
    tag = "listings",
    responses((status = OK, description = "The markers in and around `bbox`", body = ClusterList))
)]
async fn get_clusters(
    State(state): State<AppState>,
    Json(request): Json<ClusterRequest>,
) -> ApiResult<Json<ClusterList>> {
    query_index(&state, |index| index.find_clusters(request)).await
}

/// Searches without a device position, and by relevance for suggestions.
#[utoipa::path(
    get,
    path = "/listings",
    tag = "listings",
    params(ListParameters),
    responses((status = OK, description = "One page of matches", body = ListingPage))
)]
async fn list_listings(
    State(state): State<AppState>,
    Query(parameters): Query<ListParameters>,
) -> ApiResult<Json<ListingPage>> {
    find_page(&state, parameters.try_into()?).await
}

/// Returns a listing's exposé, also after it was withdrawn.
#[utoipa::path(
    get,
    path = "/listings/{id}",
    tag = "listings",
    responses((status = OK, description = "The listing", body = ListingDetail))
)]
async fn get_listing(
    State(state): State<AppState>,
    Path(id): Path<String>,
) -> ApiResult<Json<ListingDetail>> {
    let detail = state.search.index().get_listing_detail(&id);
    detail
        .map(Json)
        .ok_or_else(|| ApiError::new(ErrorCode::NotFound, format!("no listing has the id {id:?}")))
}

async fn find_page(state: &AppState, query: PageQuery) -> ApiResult<Json<ListingPage>> {
    if query.is_single_scan() {
        // Switching to a blocking thread and back would take longer than the scan.
        return Ok(Json(state.search.index().find_page(query)?));
    }
    query_index(state, |index| index.find_page(query)).await
}

async fn query_index<T: Send + 'static>(
    state: &AppState,
    query: impl FnOnce(&SearchIndex) -> Result<T, RegionError> + Send + 'static,
) -> ApiResult<Json<T>> {
    let index = state.search.index();
    Ok(Json(state.search.run_search(move || query(&index)).await??))
}

impl From<RegionError> for ApiError {
    fn from(error: RegionError) -> Self {
        let code = match error {
            RegionError::TooManyVertices(_) => ErrorCode::InvalidInput,
            RegionError::TooSmall => ErrorCode::RegionTooSmall,
            RegionError::TooLarge(_) => ErrorCode::RegionTooLarge,
        };
        Self::for_field(code, "area.polygon", error.to_string())
    }
}
