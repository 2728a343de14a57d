use crate::state::AppState;

pub fn build_router() -> axum::Router<AppState> {
    axum::Router::new()
}
