//! Tests of the development server, through its router.

use std::net::SocketAddr;

use axum::Extension;
use axum::extract::ConnectInfo;
use axum::http::header;
use axum_test::TestServer;
use lagepunkt_server::account::PushPlatform;
use lagepunkt_server::mail::{Mail, Mailer};
use lagepunkt_server::push::{PushMessage, PushSender};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::accounts::create_test_accounts;
use crate::environment::build_environment;
use crate::files::read_json;
use crate::import::import_samples_if_empty;
use crate::routes::{DevState, build_dev_router};

const PREVIEW_ORIGIN: &str = "http://localhost:8082";
const LOOPBACK_PEER: [u8; 4] = [127, 0, 0, 1];

async fn start_server(pool: &PgPool, peer_ip: [u8; 4]) -> (TestServer, DevState) {
    let environment = build_environment([("CORS_ORIGINS".into(), PREVIEW_ORIGIN.into())]);
    let state = DevState::build(&environment, pool.clone()).await.unwrap();
    let peer = Extension(ConnectInfo(SocketAddr::from((peer_ip, 50_000))));
    (
        TestServer::new(build_dev_router(state.clone()).layer(peer)),
        state,
    )
}

async fn post_hall(server: &TestServer) {
    let hall = json!({
        "id": "hall", "category": "property", "name": "Halle", "lat": 51.3, "lon": 9.5,
        "city": "Kassel", "hallAreaM2": 5000, "land_use": ["gi", "ge"],
    });
    server
        .post("/dev/listings")
        .json(&hall)
        .await
        .assert_status_success();
}

#[sqlx::test(migrations = "../migrations")]
async fn serves_a_posted_listing_at_once(pool: PgPool) {
    let (server, _) = start_server(&pool, LOOPBACK_PEER).await;

    post_hall(&server).await;

    let expected = json!({ "facts": { "hallAreaM2": 5000, "landUse": ["gi", "ge"] } });
    server
        .get("/listings/hall")
        .await
        .assert_json_contains(&expected);
}

#[sqlx::test(migrations = "../migrations")]
async fn withdraws_a_listing_by_id_and_status(pool: PgPool) {
    let (server, _) = start_server(&pool, LOOPBACK_PEER).await;
    post_hall(&server).await;
    let withdrawal = json!({ "id": "hall", "status": "withdrawn" });

    server.post("/dev/listings").json(&withdrawal).await;

    server
        .get("/listings/hall")
        .await
        .assert_json_contains(&withdrawal);
}

#[sqlx::test(migrations = "../migrations")]
async fn lists_the_mails_of_one_recipient(pool: PgPool) {
    let (server, state) = start_server(&pool, LOOPBACK_PEER).await;
    let mails = ["anna@example.com", "ben@example.com"].map(|recipient| Mail {
        to: recipient.to_owned(),
        reply_to: None,
        subject: "Passwort".to_owned(),
        text: "Link".to_owned(),
    });
    for mail in &mails {
        state.mailer.send_mail(mail).await.unwrap();
    }

    let response = server.get("/dev/mails?to=ben@example.com").await;

    response.assert_json(&json!({ "items": [mails[1]] }));
}

#[sqlx::test(migrations = "../migrations")]
async fn lists_the_pushes_of_one_token(pool: PgPool) {
    let (server, state) = start_server(&pool, LOOPBACK_PEER).await;
    let pushes = ["phone", "tablet"].map(|token| PushMessage {
        id: Uuid::nil(),
        token: token.to_owned(),
        platform: PushPlatform::Ios,
        title: "Hallen".to_owned(),
        body: "1 neuer Treffer".to_owned(),
        order_id: Uuid::nil(),
    });
    for push in &pushes {
        state.push_sender.send_push(push).await.unwrap();
    }

    let response = server.get("/dev/pushes?token=tablet").await;

    response.assert_json(&json!({ "items": [pushes[1]] }));
}

#[sqlx::test(migrations = "../migrations")]
async fn allows_the_origin_of_the_preview(pool: PgPool) {
    let (server, _) = start_server(&pool, LOOPBACK_PEER).await;

    let response = server
        .get("/dev/pushes")
        .add_header(header::ORIGIN, PREVIEW_ORIGIN)
        .await;

    response.assert_header(header::ACCESS_CONTROL_ALLOW_ORIGIN, PREVIEW_ORIGIN);
}

#[sqlx::test(migrations = "../migrations")]
async fn hides_only_the_dev_routes_from_other_hosts(pool: PgPool) {
    let (server, _) = start_server(&pool, [192, 0, 2, 1]).await;

    server.get("/dev/mails").await.assert_status_not_found();
    server.get("/dev/pushes").await.assert_status_not_found();
    server.post("/dev/listings").await.assert_status_not_found();
    server.get("/health").await.assert_status_ok();
}

#[sqlx::test(migrations = "../migrations")]
async fn signs_in_the_test_accounts_after_a_second_start(pool: PgPool) {
    let (server, state) = start_server(&pool, LOOPBACK_PEER).await;

    create_test_accounts(&state.app).await.unwrap();
    create_test_accounts(&state.app).await.unwrap();

    for account in read_json::<Vec<Value>>("dev/test-accounts.json").unwrap() {
        let credentials = json!({ "email": account["email"], "password": account["password"] });
        server
            .post("/auth/login")
            .json(&credentials)
            .await
            .assert_status_ok();
    }
}

#[sqlx::test(migrations = "../migrations")]
async fn serves_the_samples_from_an_empty_database(pool: PgPool) {
    import_samples_if_empty(&pool).await.unwrap();

    let (server, _) = start_server(&pool, LOOPBACK_PEER).await;

    server
        .get("/listings")
        .await
        .assert_json_contains(&json!({ "totalCount": 8990 }));
}

#[sqlx::test(migrations = "../migrations")]
async fn adds_no_samples_to_an_existing_catalogue(pool: PgPool) {
    let (server, state) = start_server(&pool, LOOPBACK_PEER).await;
    post_hall(&server).await;

    import_samples_if_empty(&pool).await.unwrap();

    state.app.search.refresh_index().await.unwrap();
    server
        .get("/listings")
        .await
        .assert_json_contains(&json!({ "totalCount": 1 }));
}
