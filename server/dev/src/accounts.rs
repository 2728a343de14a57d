use anyhow::Context;
use lagepunkt_server::auth::{Registration, register_user};
use lagepunkt_server::error::{ApiError, ErrorCode};
use lagepunkt_server::state::AppState;

use crate::files::read_json;

const TEST_ACCOUNTS_PATH: &str = "dev/test-accounts.json";

/// Leaves an account that already exists as it is.
pub async fn create_test_accounts(state: &AppState) -> anyhow::Result<()> {
    for registration in read_json::<Vec<Registration>>(TEST_ACCOUNTS_PATH)? {
        match register_user(state, registration).await {
            Ok(_) => {}
            Err(ApiError::Rejected(body)) if body.code == ErrorCode::EmailTaken => {}
            Err(error) => return Err(error).context("cannot create a test account"),
        }
    }
    Ok(())
}
