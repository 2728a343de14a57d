use axum_test::TestResponse;
use lagepunkt_server::mail::{Mail, deliver_due_mails};
use serde_json::json;
use sqlx::PgPool;
use url::Url;

use super::app::TestApp;
use super::users::EMAIL;

pub const NEW_PASSWORD: &str = "new-test-password";

impl TestApp {
    pub async fn start_with_reset_token(pool: &PgPool) -> (Self, String) {
        let (app, _) = Self::start_with_user(pool).await;
        let token = app.receive_reset_token(EMAIL).await;
        (app, token)
    }

    /// Runs the outbox once, and returns the mails that this run sent.
    pub async fn deliver_mails(&self) -> Vec<Mail> {
        deliver_due_mails(&self.state).await.unwrap();
        std::mem::take(&mut self.mailer.sent_mails.lock().unwrap())
    }

    pub async fn request_reset(&self, email: &str) -> TestResponse {
        let request = json!({ "email": email });
        self.server.post("/auth/reset").json(&request).await
    }

    /// Requests a reset mail, and returns the token of its link.
    pub async fn receive_reset_token(&self, email: &str) -> String {
        self.request_reset(email).await;
        let text = self.deliver_mails().await.remove(0).text;
        let link = text.lines().find_map(|line| Url::parse(line).ok()).unwrap();
        let (_, token) = link
            .query_pairs()
            .find(|(name, _)| name == "token")
            .unwrap();
        token.into_owned()
    }

    pub async fn submit_reset_form(&self, token: &str, password: &str) -> TestResponse {
        let form = [("token", token), ("password", password)];
        self.server.post("/reset-password").form(&form).await
    }

    pub async fn reset_password(&self, email: &str) {
        let token = self.receive_reset_token(email).await;
        self.submit_reset_form(&token, NEW_PASSWORD)
            .await
            .assert_status_ok();
    }
}
