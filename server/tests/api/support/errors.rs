use axum_test::TestResponse;
use serde_json::{Value, json};

#[track_caller]
pub fn assert_error(response: &TestResponse, status: u16, code: &str) {
    assert_eq!(response.status_code(), status, "{}", response.text());
    assert_eq!(response.json::<Value>()["code"], code);
}

#[track_caller]
pub fn assert_invalid_field(response: &TestResponse, path: &str) {
    assert_error(response, 422, "invalid_input");
    assert_eq!(
        response.json::<Value>()["fields"],
        json!({ path: "invalid_input" })
    );
}
