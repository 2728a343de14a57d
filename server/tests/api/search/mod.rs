mod areas;
mod clusters;
mod consistency;
mod detail;
mod filters;
mod list;
mod ordering;
mod refresh;
mod regions;
mod relaxations;
mod text;
mod validation;

use axum_test::TestResponse;
use serde_json::Value;

use crate::support::app::TestApp;

async fn post_search(app: &TestApp, request: Value) -> TestResponse {
    app.server.post("/listings/within").json(&request).await
}

async fn search_page(app: &TestApp, request: Value) -> Value {
    let response = post_search(app, request).await;
    response.assert_status_ok();
    response.json()
}

async fn search_ids(app: &TestApp, request: Value) -> Vec<String> {
    get_ids(&search_page(app, request).await)
}

fn get_ids(page: &Value) -> Vec<String> {
    let items = page["items"].as_array().unwrap();
    items
        .iter()
        .map(|item| item["id"].as_str().unwrap().to_owned())
        .collect()
}
