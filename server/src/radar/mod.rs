use crate::state::AppState;

pub async fn run_radar(_state: AppState) {}
