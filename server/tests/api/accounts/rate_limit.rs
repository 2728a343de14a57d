//! The requests have no body, so a whole burst takes far less than one refill interval.

use axum::http::StatusCode;
use axum_test::TestRequest;
use sqlx::PgPool;

use crate::support::app::TestApp;
use crate::support::errors::assert_error;

const CLIENT_ADDRESS: &str = "192.0.2.1";
const OTHER_ADDRESS: &str = "192.0.2.2";

fn post_from(app: &TestApp, forwarded_for: &str, path: &str) -> TestRequest {
    app.server
        .post(path)
        .add_header("x-forwarded-for", forwarded_for)
}

async fn is_limited(app: &TestApp, forwarded_for: &str) -> bool {
    let response = post_from(app, forwarded_for, "/auth/login").await;
    response.status_code() == StatusCode::TOO_MANY_REQUESTS
}

async fn exhaust_burst(app: &TestApp, forwarded_for: &str) {
    for _ in 0..20 {
        assert!(!is_limited(app, forwarded_for).await);
    }
}

async fn start_behind_proxy(pool: &PgPool, limited_address: &str) -> TestApp {
    let app = TestApp::start_with(pool, |config, _| {
        config.trusted_proxies = vec!["127.0.0.0/8".parse().unwrap()];
    })
    .await;
    exhaust_burst(&app, limited_address).await;
    app
}

#[sqlx::test]
async fn guest_routes_share_a_burst_of_20(pool: PgPool) {
    let app = start_behind_proxy(&pool, CLIENT_ADDRESS).await;

    for path in ["/auth/login", "/auth/register", "/auth/reset", "/feedback"] {
        let response = post_from(&app, CLIENT_ADDRESS, path).await;

        assert_error(&response, 429, "rate_limited");
    }
}

#[sqlx::test]
async fn retry_after_is_within_the_refill_interval(pool: PgPool) {
    let app = start_behind_proxy(&pool, CLIENT_ADDRESS).await;

    let header = post_from(&app, CLIENT_ADDRESS, "/feedback")
        .await
        .header("retry-after");

    assert!(["1", "2", "3"].contains(&header.to_str().unwrap()));
}

#[sqlx::test]
async fn website_forms_show_the_refusal_as_a_page(pool: PgPool) {
    let app = start_behind_proxy(&pool, CLIENT_ADDRESS).await;

    for path in [
        "/register",
        "/forgot-password",
        "/reset-password",
        "/delete-account",
    ] {
        post_from(&app, CLIENT_ADDRESS, path)
            .add_header("accept", "text/html")
            .await
            .assert_status(StatusCode::TOO_MANY_REQUESTS)
            .assert_contains_header("retry-after")
            .assert_text_contains("Zu viele Versuche");
    }
}

#[sqlx::test]
async fn search_and_sign_out_are_not_limited(pool: PgPool) {
    let app = start_behind_proxy(&pool, CLIENT_ADDRESS).await;

    for path in ["/listings/within", "/auth/logout"] {
        post_from(&app, CLIENT_ADDRESS, path)
            .await
            .assert_not_status(StatusCode::TOO_MANY_REQUESTS);
    }
}

#[sqlx::test]
async fn ignores_the_forwarded_header_of_an_untrusted_peer(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    exhaust_burst(&app, CLIENT_ADDRESS).await;

    assert!(is_limited(&app, OTHER_ADDRESS).await);
}

#[sqlx::test]
async fn counts_clients_behind_a_trusted_proxy_separately(pool: PgPool) {
    let app = start_behind_proxy(&pool, CLIENT_ADDRESS).await;

    assert!(!is_limited(&app, OTHER_ADDRESS).await);
}

#[sqlx::test]
async fn client_is_the_last_forwarded_address_that_is_not_a_proxy(pool: PgPool) {
    let app = start_behind_proxy(&pool, CLIENT_ADDRESS).await;
    let forwarded_for = format!("{OTHER_ADDRESS}, {CLIENT_ADDRESS}:50000, 127.0.0.2");

    assert!(is_limited(&app, &forwarded_for).await);
}

#[sqlx::test]
async fn groups_ipv6_clients_by_64_bit_prefix(pool: PgPool) {
    let app = start_behind_proxy(&pool, "2001:db8:0:1::1").await;

    assert!(is_limited(&app, "2001:db8:0:1:ffff::2").await);
    assert!(!is_limited(&app, "2001:db8:0:2::1").await);
}
