use axum::http::Method;
use axum_test::{TestRequest, TestResponse};
use lagepunkt_server::radar::{RadarProgress, run_radar_step};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::catalogue::{insert_listings, merge_objects};
use crate::support::users::{EMAIL, TestUser};

pub const PHONE_TOKEN: &str = "phone-token";

/// One server process, and a signed-in user whose phone has a push token.
pub struct OrderTestApp {
    pub app: TestApp,
    pub user: TestUser,
}

impl OrderTestApp {
    pub async fn start(pool: &PgPool) -> Self {
        Self::register_user(TestApp::start(pool).await).await
    }

    pub async fn register_user(app: TestApp) -> Self {
        let user = app.create_test_user(EMAIL).await;
        app.register_push_token(&user, PHONE_TOKEN).await;
        Self { app, user }
    }

    /// Also returns the id of a radar order for all parks.
    pub async fn start_with_order(pool: &PgPool) -> (Self, String) {
        let fixture = Self::start(pool).await;
        let order_id = fixture.create_order(json!({})).await;
        (fixture, order_id)
    }

    /// Starts another process on the same database, with the same session.
    pub async fn start_other_process(&self) -> Self {
        Self {
            app: TestApp::start(&self.app.state.pool).await,
            user: TestUser {
                id: self.user.id,
                token: self.user.token.clone(),
            },
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> TestRequest {
        self.app.request_as(&self.user, method, path)
    }

    pub async fn post_order(&self, overrides: Value) -> TestResponse {
        self.build_request(Method::POST, "/orders")
            .json(&build_order_input(overrides))
            .await
    }

    pub async fn create_order(&self, overrides: Value) -> String {
        let response = self.post_order(overrides).await;
        response.assert_status_success();
        response.json::<Value>()["id"].as_str().unwrap().to_owned()
    }

    pub async fn put_order(&self, id: &str, overrides: Value) -> TestResponse {
        self.build_request(Method::PUT, &format!("/orders/{id}"))
            .json(&build_order_input(overrides))
            .await
    }

    pub async fn delete_order(&self, id: &str) -> TestResponse {
        self.build_request(Method::DELETE, &format!("/orders/{id}"))
            .await
    }

    pub async fn open_order(&self, id: &str) -> TestResponse {
        self.build_request(Method::POST, &format!("/orders/{id}/open"))
            .await
    }

    pub async fn list_orders(&self) -> Vec<Value> {
        let body: Value = self.build_request(Method::GET, "/orders").await.json();
        body["items"].as_array().unwrap().clone()
    }

    /// Returns `newCount` of the newest order.
    pub async fn get_new_count(&self) -> Value {
        self.list_orders().await[0]["newCount"].clone()
    }

    /// Changes the database only, so the index is stale afterwards.
    pub async fn insert_park(&self, id: &str) {
        insert_listings(&self.app.state.pool, [json!({ "id": id })]).await;
    }

    pub async fn set_listing_status(&self, id: &str, status: &str) {
        sqlx::query("UPDATE listings SET status = $2::listing_status WHERE id = $1")
            .bind(id)
            .bind(status)
            .execute(&self.app.state.pool)
            .await
            .unwrap();
    }

    pub async fn run_radar(&self) -> RadarProgress {
        self.app.refresh_index().await;
        run_radar_step(&self.app.state).await.unwrap()
    }

    /// Runs the radar, and returns the number of pushes that this run delivered.
    pub async fn run_radar_and_count_pushes(&self) -> usize {
        self.app.push_sender.take_pushes();
        self.run_radar().await;
        self.app.push_sender.take_pushes().len()
    }

    pub async fn run_radar_and_count_pushes_at(&self, timestamp: &str) -> usize {
        self.app.set_time(timestamp);
        self.run_radar_and_count_pushes().await
    }

    pub async fn insert_park_and_run_radar(&self, id: &str) {
        self.insert_park(id).await;
        self.run_radar().await;
    }
}

fn build_order_input(overrides: Value) -> Value {
    let defaults =
        json!({ "name": "Bauland Kassel", "category": "park", "filters": {}, "radar": true });
    merge_objects(defaults, overrides)
}
