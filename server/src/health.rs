use std::time::Duration;

use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::catalogue::queries::get_revision;
use crate::extract::Json;
use crate::state::AppState;

const DATABASE_CHECK_TIMEOUT: Duration = Duration::from_millis(500);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum DatabaseStatus {
    Available,
    Unavailable,
}

#[derive(Serialize, ToSchema)]
struct Health {
    database: DatabaseStatus,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_health))
}

/// Answers 200 during a database outage too, because search keeps working.
#[utoipa::path(
    get,
    path = "/health",
    tag = "health",
    responses((status = OK, description = "The search index is built", body = Health))
)]
async fn get_health(State(state): State<AppState>) -> Json<Health> {
    let check = tokio::time::timeout(DATABASE_CHECK_TIMEOUT, get_revision(&state.pool));
    let database = match check.await {
        Ok(Ok(_)) => DatabaseStatus::Available,
        _ => DatabaseStatus::Unavailable,
    };
    Json(Health { database })
}
