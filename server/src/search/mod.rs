pub mod folding;
mod model;
mod routes;

pub use model::*;
pub use routes::build_router;

use crate::state::AppState;

pub struct SearchEngine;

impl SearchEngine {
    pub async fn load(_pool: &sqlx::PgPool) -> anyhow::Result<Self> {
        Ok(Self)
    }
}

pub async fn run_index_refresh(_state: AppState) {}
