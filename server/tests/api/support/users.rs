use axum_test::TestResponse;
use serde_json::{Value, json};
use uuid::Uuid;

use super::app::TestApp;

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

    pub async fn register_push_token(&self, user: &TestUser, token: &str) {
        self.server
            .put("/account/push-token")
            .authorization_bearer(&user.token)
            .json(&json!({ "token": token, "platform": "ios" }))
            .await
            .assert_status_success();
    }
}
