use std::time::Duration;

use lagepunkt_server::database::open_database;
use lagepunkt_server::events::run_event_listener;
use serde_json::json;
use sqlx::PgPool;
use tokio::time::timeout;

use super::database_proxy::{DatabaseProxy, ProxyMode};
use crate::support::app::TestApp;
use crate::support::catalogue::insert_listings;
use crate::support::errors::assert_error;
use crate::support::favourites::EARLIER_TIME;
use crate::support::socket::EventClient;
use crate::support::users::{EMAIL, PASSWORD, TestUser};

const APP_REQUEST_TIMEOUT: Duration = Duration::from_secs(8);
const TRY_AGAIN_CLOSE_CODE: u16 = 1013;

async fn start_behind_proxy(pool: &PgPool, mode: ProxyMode) -> (TestApp, TestUser, DatabaseProxy) {
    let proxy = DatabaseProxy::start(&pool.connect_options()).await;
    let proxied_pool = open_database(&proxy.database_url).await.unwrap();
    let (app, user) = TestApp::start_with_user(&proxied_pool).await;
    proxy.set_mode(mode);
    (app, user, proxy)
}

async fn assert_account_routes_unavailable(app: &TestApp, user: &TestUser) {
    let requests = async {
        tokio::join!(
            app.get_account(user),
            app.post_credentials(EMAIL, PASSWORD),
            app.add_favourite(user, "a", EARLIER_TIME),
            app.request_reset(EMAIL),
        )
    };
    let responses: [_; 4] = timeout(APP_REQUEST_TIMEOUT, requests).await.unwrap().into();
    for response in responses {
        assert_error(&response, 503, "service_unavailable");
    }
}

async fn assert_refetch_events(client: &mut EventClient) {
    assert_eq!(client.receive_event_type().await, "favourites_changed");
    assert_eq!(client.receive_event_type().await, "orders_changed");
}

#[sqlx::test]
async fn search_keeps_answering(pool: PgPool) {
    let (app, _, _proxy) = start_behind_proxy(&pool, ProxyMode::Disconnect).await;
    assert!(app.state.search.refresh_index().await.is_err());

    let response = app.server.post("/listings/within").json(&json!({})).await;

    response.assert_json_contains(&json!({ "totalCount": 3 }));
}

#[sqlx::test]
async fn details_geocoder_and_share_pages_keep_answering(pool: PgPool) {
    let (app, _, _proxy) = start_behind_proxy(&pool, ProxyMode::Disconnect).await;

    for path in ["/listings/a", "/geocode?q=Kassel", "/share/a"] {
        app.server.get(path).await.assert_status_ok();
    }
}

#[sqlx::test]
async fn health_reports_the_outage_with_status_200(pool: PgPool) {
    let (app, _, _proxy) = start_behind_proxy(&pool, ProxyMode::Freeze).await;

    let response = app.server.get("/health").await;

    response
        .assert_status_ok()
        .assert_json(&json!({ "database": "unavailable" }));
}

#[sqlx::test]
async fn account_routes_answer_503_until_a_stopped_database_is_back(pool: PgPool) {
    let (app, user, proxy) = start_behind_proxy(&pool, ProxyMode::Disconnect).await;
    assert_account_routes_unavailable(&app, &user).await;

    proxy.set_mode(ProxyMode::Forward);

    app.get_account(&user).await.assert_status_ok();
}

#[sqlx::test]
async fn account_routes_answer_503_while_the_database_is_frozen(pool: PgPool) {
    let (app, user, _proxy) = start_behind_proxy(&pool, ProxyMode::Freeze).await;

    assert_account_routes_unavailable(&app, &user).await;
}

#[sqlx::test]
async fn pool_replaces_connections_that_froze_while_in_use(pool: PgPool) {
    let (app, user, proxy) = start_behind_proxy(&pool, ProxyMode::Forward).await;
    let mut connections = Vec::new();
    for _ in 0..app.state.pool.options().get_max_connections() {
        connections.push(app.state.pool.acquire().await.unwrap());
    }
    proxy.set_mode(ProxyMode::Freeze);
    drop(connections);
    assert_account_routes_unavailable(&app, &user).await;

    proxy.set_mode(ProxyMode::Forward);

    app.get_account(&user).await.assert_status_ok();
}

#[sqlx::test]
async fn blocked_query_ends_at_the_request_deadline(pool: PgPool) {
    let (app, user) = TestApp::start_with_user(&pool).await;
    let mut transaction = pool.begin().await.unwrap();

    sqlx::query("LOCK TABLE users")
        .execute(&mut *transaction)
        .await
        .unwrap();

    assert_account_routes_unavailable(&app, &user).await;
}

#[sqlx::test]
async fn search_catches_up_after_the_outage(pool: PgPool) {
    let (app, _, proxy) = start_behind_proxy(&pool, ProxyMode::Disconnect).await;
    insert_listings(&pool, [json!({ "id": "new" })]).await;
    assert!(app.state.search.refresh_index().await.is_err());

    proxy.set_mode(ProxyMode::Forward);
    app.refresh_index().await;

    app.server.get("/listings/new").await.assert_status_ok();
}

#[sqlx::test]
async fn socket_closes_with_1013_during_an_outage(pool: PgPool) {
    let (app, user, _proxy) = start_behind_proxy(&pool, ProxyMode::Disconnect).await;
    let mut client = app.open_socket().await;

    client.send_token(&user.token).await;

    assert_eq!(client.receive_close_code().await, TRY_AGAIN_CLOSE_CODE);
}

#[sqlx::test]
async fn clients_refetch_after_the_listener_reconnects(pool: PgPool) {
    let (app, user, proxy) = start_behind_proxy(&pool, ProxyMode::Forward).await;
    let mut client = app.subscribe_to_events(&user).await;
    tokio::spawn(run_event_listener(app.state.clone()));
    assert_refetch_events(&mut client).await;
    proxy.set_mode(ProxyMode::Disconnect);
    assert_account_routes_unavailable(&app, &user).await;

    proxy.set_mode(ProxyMode::Forward);

    assert_refetch_events(&mut client).await;
}
