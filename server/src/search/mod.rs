use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

pub struct SearchEngine;

impl SearchEngine {
    pub async fn load(_pool: &sqlx::PgPool) -> anyhow::Result<Self> {
        Ok(Self)
    }
}

pub async fn run_index_refresh(_state: AppState) {}
