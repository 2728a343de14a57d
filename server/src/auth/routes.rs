use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::model::{AuthSession, Credentials, PasswordResetRequest, Registration};
use super::session::{Session, end_session, start_session};
use super::{credentials, enqueue_reset_mail};
use crate::error::ApiResult;
use crate::extract::Json;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(sign_out))
}

pub fn build_guest_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(register_user))
        .routes(routes!(sign_in))
        .routes(routes!(request_password_reset))
}

#[utoipa::path(
    post,
    path = "/auth/register",
    tag = "auth",
    responses((status = CREATED, description = "The new user, signed in", body = AuthSession))
)]
async fn register_user(
    State(state): State<AppState>,
    Json(registration): Json<Registration>,
) -> ApiResult<(StatusCode, Json<AuthSession>)> {
    let user = credentials::register_user(&state, registration).await?;
    let token = start_session(&state, &state.pool, user.id).await?;
    Ok((StatusCode::CREATED, Json(AuthSession { token, user })))
}

#[utoipa::path(
    post,
    path = "/auth/login",
    tag = "auth",
    responses((status = OK, description = "A new session", body = AuthSession))
)]
async fn sign_in(
    State(state): State<AppState>,
    Json(credentials): Json<Credentials>,
) -> ApiResult<Json<AuthSession>> {
    credentials::sign_in(&state, credentials).await.map(Json)
}

#[utoipa::path(
    post,
    path = "/auth/logout",
    tag = "auth",
    security(("bearer" = [])),
    responses((status = NO_CONTENT, description = "The session and its push token are removed"))
)]
async fn sign_out(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    end_session(&state.pool, session).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(
    post,
    path = "/auth/reset",
    tag = "auth",
    responses((status = ACCEPTED, description = "A link is mailed if the address has an account"))
)]
async fn request_password_reset(
    State(state): State<AppState>,
    Json(request): Json<PasswordResetRequest>,
) -> ApiResult<StatusCode> {
    enqueue_reset_mail(&state, &request.email).await?;
    Ok(StatusCode::ACCEPTED)
}
