use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::model::{AccountUpdate, ProviderProfile, PushTokenRegistration, User};
use super::queries;
use crate::auth::Session;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_account, update_account, delete_account))
        .routes(routes!(save_push_token, delete_push_token))
        .routes(routes!(get_provider_profile, save_provider_profile))
}

#[utoipa::path(
    get,
    path = "/account",
    tag = "account",
    security(("bearer" = [])),
    responses((status = OK, description = "The signed-in user", body = User))
)]
async fn get_account(State(state): State<AppState>, session: Session) -> ApiResult<Json<User>> {
    let user = queries::get_user(&state.pool, session.user_id).await?;
    Ok(Json(user))
}

#[utoipa::path(
    patch,
    path = "/account",
    tag = "account",
    security(("bearer" = [])),
    responses((status = OK, description = "The updated user", body = User))
)]
async fn update_account(
    State(state): State<AppState>,
    session: Session,
    Json(update): Json<AccountUpdate>,
) -> ApiResult<Json<User>> {
    let user = queries::update_user(&state.pool, session.user_id, &update).await?;
    Ok(Json(user))
}

#[utoipa::path(
    delete,
    path = "/account",
    tag = "account",
    security(("bearer" = [])),
    responses((status = NO_CONTENT, description = "The user and all their data are deleted"))
)]
async fn delete_account(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    queries::delete_user(&state.pool, session.user_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(
    put,
    path = "/account/push-token",
    tag = "account",
    security(("bearer" = [])),
    responses((status = NO_CONTENT, description = "The token belongs to this session alone"))
)]
async fn save_push_token(
    State(state): State<AppState>,
    session: Session,
    Json(registration): Json<PushTokenRegistration>,
) -> ApiResult<StatusCode> {
    queries::save_push_token(&state.pool, session, &registration).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(
    delete,
    path = "/account/push-token",
    tag = "account",
    security(("bearer" = [])),
    responses((status = NO_CONTENT, description = "This session has no push token"))
)]
async fn delete_push_token(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<StatusCode> {
    queries::delete_push_token(&state.pool, session).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(
    get,
    path = "/account/provider-profile",
    tag = "account",
    security(("bearer" = [])),
    responses((status = OK, description = "Empty lists until one is saved", body = ProviderProfile))
)]
async fn get_provider_profile(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<ProviderProfile>> {
    let profile = queries::get_provider_profile(&state.pool, session.user_id).await?;
    Ok(Json(profile))
}

#[utoipa::path(
    put,
    path = "/account/provider-profile",
    tag = "account",
    security(("bearer" = [])),
    responses((status = OK, description = "The saved profile", body = ProviderProfile))
)]
async fn save_provider_profile(
    State(state): State<AppState>,
    session: Session,
    Json(profile): Json<ProviderProfile>,
) -> ApiResult<Json<ProviderProfile>> {
    queries::save_provider_profile(&state.pool, session.user_id, &profile).await?;
    Ok(Json(profile))
}
