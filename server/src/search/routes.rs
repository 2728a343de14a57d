use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::{
    ClusterList, ClusterRequest, ListParameters, ListingDetail, ListingPage, SearchRequest,
};
use crate::error::{ApiError, ErrorCode};
use crate::extract::{Json, Path, Query};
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
async fn search_listings(Json(_request): Json<SearchRequest>) -> ApiError {
    ApiError::new(ErrorCode::ServiceUnavailable, "no search index")
}

/// Groups the listings that match into map markers.
#[utoipa::path(
    post,
    path = "/listings/clusters",
    tag = "listings",
    responses((status = OK, description = "The markers in and around `bbox`", body = ClusterList))
)]
async fn get_clusters(Json(_request): Json<ClusterRequest>) -> ApiError {
    ApiError::new(ErrorCode::ServiceUnavailable, "no search index")
}

/// Searches without a device position, and by relevance for suggestions.
#[utoipa::path(
    get,
    path = "/listings",
    tag = "listings",
    params(ListParameters),
    responses((status = OK, description = "One page of matches", body = ListingPage))
)]
async fn list_listings(Query(_parameters): Query<ListParameters>) -> ApiError {
    ApiError::new(ErrorCode::ServiceUnavailable, "no search index")
}

/// Returns a listing's exposé, also after it was withdrawn.
#[utoipa::path(
    get,
    path = "/listings/{id}",
    tag = "listings",
    responses((status = OK, description = "The listing", body = ListingDetail))
)]
async fn get_listing(Path(id): Path<String>) -> ApiError {
    ApiError::new(ErrorCode::NotFound, format!("no listing has the id {id:?}"))
}
