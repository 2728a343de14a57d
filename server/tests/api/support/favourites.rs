use axum::http::Method;
use axum_test::TestResponse;
use serde_json::{Value, json};

use super::app::TestApp;
use super::users::TestUser;

/// Both lie before the start time of the test clock.
pub const EARLIER_TIME: &str = "2027-01-11T07:00:00Z";
pub const LATER_TIME: &str = "2027-01-11T08:00:00Z";

impl TestApp {
    pub async fn add_favourite(&self, user: &TestUser, id: &str, changed_at: &str) -> TestResponse {
        self.request_as(user, Method::PUT, &format!("/favourites/{id}"))
            .json(&json!({ "changedAt": changed_at }))
            .await
    }

    pub async fn delete_favourite(
        &self,
        user: &TestUser,
        id: &str,
        changed_at: &str,
    ) -> TestResponse {
        self.request_as(user, Method::DELETE, &format!("/favourites/{id}"))
            .add_query_param("changedAt", changed_at)
            .await
    }

    pub async fn list_favourites(&self, user: &TestUser) -> Vec<Value> {
        let list: Value = self
            .request_as(user, Method::GET, "/favourites")
            .await
            .json();
        list["items"].as_array().unwrap().clone()
    }

    pub async fn list_favourite_ids(&self, user: &TestUser) -> Vec<Value> {
        let favourites = self.list_favourites(user).await;
        favourites
            .iter()
            .map(|item| item["listingId"].clone())
            .collect()
    }
}
