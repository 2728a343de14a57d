use axum::http::Method;
use axum_test::{TestRequest, TestResponse};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::app::TestApp;

pub const EMAIL: &str = "anna@example.com";
pub const OTHER_EMAIL: &str = "ben@example.com";
pub const PASSWORD: &str = "correct-test-password";

/// A user with one session.
pub struct TestUser {
    pub id: Uuid,
    pub token: String,
}

impl From<TestResponse> for TestUser {
    fn from(response: TestResponse) -> Self {
        response.assert_status_success();
        let session: Value = response.json();
        Self {
            id: session["user"]["id"].as_str().unwrap().parse().unwrap(),
            token: session["token"].as_str().unwrap().to_owned(),
        }
    }
}

impl TestApp {
    /// Starts with the user `EMAIL`, and with the listings `a`, `b` and `c`.
    pub async fn start_with_user(pool: &PgPool) -> (Self, TestUser) {
        let listings = ["a", "b", "c"].map(|id| json!({ "id": id }));
        let app = Self::start_with_listings(pool, listings).await;
        let user = app.create_test_user(EMAIL).await;
        (app, user)
    }

    pub async fn create_test_user(&self, email: &str) -> TestUser {
        let registration = json!({ "email": email, "password": PASSWORD });
        let request = self.server.post("/auth/register").json(&registration);
        request.await.into()
    }

    /// Starts another session of an existing user.
    pub async fn sign_in(&self, email: &str) -> TestUser {
        self.post_credentials(email, PASSWORD).await.into()
    }

    pub async fn post_credentials(&self, email: &str, password: &str) -> TestResponse {
        let credentials = json!({ "email": email, "password": password });
        self.server.post("/auth/login").json(&credentials).await
    }

    pub fn request_as(&self, user: &TestUser, method: Method, path: &str) -> TestRequest {
        self.server
            .method(method, path)
            .authorization_bearer(&user.token)
    }

    pub async fn get_account(&self, user: &TestUser) -> TestResponse {
        self.request_as(user, Method::GET, "/account").await
    }

    pub async fn sign_out(&self, user: &TestUser) {
        self.request_as(user, Method::POST, "/auth/logout")
            .expect_success()
            .await;
    }

    pub async fn delete_account(&self, user: &TestUser) {
        self.request_as(user, Method::DELETE, "/account")
            .expect_success()
            .await;
    }

    pub async fn register_push_token(&self, user: &TestUser, token: &str) {
        self.request_as(user, Method::PUT, "/account/push-token")
            .json(&json!({ "token": token, "platform": "ios" }))
            .await
            .assert_status_success();
    }
}
