use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::model::{OpenedSearchOrder, SearchOrder, SearchOrderInput, SearchOrderList};
use super::queries;
use super::transaction::OrderTransaction;
use crate::auth::Session;
use crate::error::ApiResult;
use crate::extract::{Json, Path};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_orders, create_order))
        .routes(routes!(update_order, delete_order))
        .routes(routes!(open_order))
}

#[utoipa::path(
    get,
    path = "/orders",
    tag = "orders",
    security(("bearer" = [])),
    responses((status = OK, description = "The user's orders with current counts", body = SearchOrderList))
)]
async fn list_orders(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<SearchOrderList>> {
    if queries::has_outdated_orders(&state.pool, session.user_id).await? {
        OrderTransaction::begin(&state, session.user_id)
            .await?
            .commit()
            .await?;
    }
    let items = queries::load_orders(&state.pool, session.user_id, None).await?;
    Ok(Json(SearchOrderList { items }))
}

/// Refuses with `order_limit_reached` above 20 orders, and `radar_limit_reached` above 10 with radar.
#[utoipa::path(
    post,
    path = "/orders",
    tag = "orders",
    security(("bearer" = [])),
    responses((status = CREATED, description = "The saved order", body = SearchOrder))
)]
async fn create_order(
    State(state): State<AppState>,
    session: Session,
    Json(input): Json<SearchOrderInput>,
) -> ApiResult<(StatusCode, Json<SearchOrder>)> {
    let mut transaction = OrderTransaction::begin(&state, session.user_id).await?;
    let order = transaction.create_order(&input).await?;
    transaction.commit_and_publish().await?;
    Ok((StatusCode::CREATED, Json(order)))
}

/// A change of criteria resets `newCount`. A change of `name` or `radar` keeps it.
#[utoipa::path(
    put,
    path = "/orders/{id}",
    tag = "orders",
    security(("bearer" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, description = "The saved order", body = SearchOrder))
)]
async fn update_order(
    State(state): State<AppState>,
    session: Session,
    Path(id): Path<Uuid>,
    Json(input): Json<SearchOrderInput>,
) -> ApiResult<Json<SearchOrder>> {
    let mut transaction = OrderTransaction::begin(&state, session.user_id).await?;
    let order = transaction.update_order(id, &input).await?;
    transaction.commit_and_publish().await?;
    Ok(Json(order))
}

#[utoipa::path(
    delete,
    path = "/orders/{id}",
    tag = "orders",
    security(("bearer" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, description = "The deleted order", body = SearchOrder))
)]
async fn delete_order(
    State(state): State<AppState>,
    session: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<SearchOrder>> {
    let mut transaction = OrderTransaction::begin(&state, session.user_id).await?;
    let order = transaction.delete_order(id).await?;
    transaction.commit_and_publish().await?;
    Ok(Json(order))
}

/// Marks all current results as seen, which resets `newCount` and cancels a deferred push.
#[utoipa::path(
    post,
    path = "/orders/{id}/open",
    tag = "orders",
    security(("bearer" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, description = "The order and what was new", body = OpenedSearchOrder))
)]
async fn open_order(
    State(state): State<AppState>,
    session: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<OpenedSearchOrder>> {
    let mut transaction = OrderTransaction::begin(&state, session.user_id).await?;
    let opened_order = transaction.open_order(id).await?;
    transaction.commit_and_publish().await?;
    Ok(Json(opened_order))
}
