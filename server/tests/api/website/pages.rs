//! What all pages share: language, headers, assets and error pages.

use sqlx::PgPool;

use crate::support::app::TestApp;

#[sqlx::test]
async fn language_follows_the_parameter_then_the_header(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let cases = [
        ("?lang=en", "de-DE", "en"),
        ("?lang=de", "en-GB", "de"),
        ("?lang=fr", "en-GB", "en"),
        ("", "fr, de;q=0.5, en-US;q=0.8", "en"),
        ("", "fr", "de"),
    ];

    for (query, accept_language, expected) in cases {
        app.server
            .get(&format!("/register{query}"))
            .add_header("accept-language", accept_language)
            .await
            .assert_text_contains(format!(r#"<html lang="{expected}">"#));
    }
}

#[sqlx::test]
async fn language_link_keeps_the_reset_token(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let response = app.server.get("/reset-password?token=abc&lang=de").await;

    response.assert_text_contains(r#"href="?token=abc&#38;lang=en""#);
}

#[sqlx::test]
async fn every_page_has_the_security_headers(pool: PgPool) {
    let (app, _) = TestApp::start_with_user(&pool).await;
    let paths = [
        "/register",
        "/forgot-password",
        "/reset-password?token=abc",
        "/delete-account",
        "/legal/imprint",
        "/share/a",
    ];

    for path in paths {
        let response = app.server.get(path).await;

        let policy = response.header("content-security-policy");
        assert!(policy.to_str().unwrap().contains("script-src 'none'"));
        response.assert_header("referrer-policy", "no-referrer");
        response.assert_header("x-content-type-options", "nosniff");
    }
}

#[sqlx::test]
async fn serves_every_asset_that_a_page_links(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let html = app.server.get("/register").await.text();
    let paths: Vec<_> = html
        .split(['"', '#'])
        .filter(|part| part.starts_with("/assets/"))
        .collect();

    assert!(!paths.is_empty());
    for path in paths {
        app.server.get(path).await.assert_status_ok();
    }
}

#[sqlx::test]
async fn browser_gets_a_page_for_an_unknown_address(pool: PgPool) {
    let app = TestApp::start(&pool).await;

    let response = app
        .server
        .get("/share/")
        .add_header("accept", "text/html,*/*")
        .await;

    response
        .assert_status_not_found()
        .assert_text_contains("Seite nicht gefunden");
}

#[sqlx::test]
async fn browser_gets_a_page_for_a_form_above_64_kb(pool: PgPool) {
    let app = TestApp::start(&pool).await;
    let request = app
        .server
        .post("/register")
        .add_header("accept", "text/html");

    let response = request.form(&[("company", "x".repeat(64 * 1024))]).await;

    response
        .assert_status_payload_too_large()
        .assert_text_contains("Das hat nicht geklappt");
}
