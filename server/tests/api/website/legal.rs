use axum_test::TestResponse;
use sqlx::PgPool;

use crate::support::app::TestApp;

/// Each file of the legal directory holds its own name as a paragraph.
async fn get_legal_page(pool: &PgPool, file_names: &[&str], path: &str) -> TestResponse {
    let directory = tempfile::tempdir().unwrap();
    for name in file_names {
        std::fs::write(directory.path().join(name), format!("<p>{name}</p>")).unwrap();
    }
    let app = TestApp::start_with(pool, |config, _| {
        config.legal_directory = Some(directory.path().to_owned());
    })
    .await;
    app.server.get(path).await
}

#[sqlx::test]
async fn shows_the_file_of_the_page_and_language(pool: PgPool) {
    let file_names = ["imprint.en.html", "privacy.de.html", "privacy.en.html"];

    let response = get_legal_page(&pool, &file_names, "/legal/privacy?lang=en").await;

    response.assert_text_contains("<p>privacy.en.html</p>");
}

#[sqlx::test]
async fn shows_the_german_file_without_a_translation(pool: PgPool) {
    let response = get_legal_page(&pool, &["imprint.de.html"], "/legal/imprint?lang=en").await;

    response.assert_text_contains(r#"lang="de"><p>imprint.de.html</p>"#);
}

#[sqlx::test]
async fn names_the_operator_address_without_a_file(pool: PgPool) {
    let response = get_legal_page(&pool, &[], "/legal/imprint").await;

    response
        .assert_status_not_found()
        .assert_text_contains("operator@example.com");
}
