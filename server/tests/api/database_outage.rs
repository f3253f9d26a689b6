use std::time::Duration;

use reqwest::{Response, StatusCode};
use sqlx::{PgPool, query};
use tokio::time::sleep;

use crate::support::{
    DatabaseProxy, FakeSmtpServer, SmtpMode, TestServer, assert_error, build_item,
    count_blocked_queries, count_mailed, lock_feedback_table, store_pending_items, wait_until,
};

const APP_REQUEST_TIMEOUT: Duration = Duration::from_secs(10);
const APPLICATION_NAME: &str = "server-under-test";
/// Longer than the idle time after which the pool pings a connection.
const IDLE_DURATION: Duration = Duration::from_secs(1);

#[sqlx::test]
async fn returns_503_while_the_database_is_unreachable(pool: PgPool) {
    let proxy = DatabaseProxy::start(&pool).await;
    let server = TestServer::start_with(&pool, &[("DATABASE_URL", proxy.url.as_str())]).await;
    server.create_feedback(&build_item()).await;
    proxy.stop().await;

    let request = server.build_feedback_request(&build_item());
    let (feedback_response, health_response) = tokio::join!(
        request.timeout(APP_REQUEST_TIMEOUT).send(),
        server.get_path("/health")
    );

    assert_unavailable(feedback_response.unwrap()).await;
    assert_unavailable(health_response).await;
}

#[sqlx::test]
async fn returns_503_for_an_insert_that_does_not_complete(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let _lock = lock_feedback_table(&pool).await;

    let response = server.post_feedback(&build_item()).await;

    assert_unavailable(response).await;
}

#[sqlx::test]
async fn cancels_a_timed_out_insert_in_the_database(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let _lock = lock_feedback_table(&pool).await;

    server.post_feedback(&build_item()).await;

    wait_until(async || count_blocked_queries(&pool).await == 0).await;
}

#[sqlx::test]
async fn replaces_an_idle_connection_that_the_database_closed(pool: PgPool) {
    let server = TestServer::start_with(&pool, &[("PGAPPNAME", APPLICATION_NAME)]).await;
    server.create_feedback(&build_item()).await;
    terminate_server_connections(&pool).await;
    sleep(IDLE_DURATION).await;

    let response = server.post_feedback(&build_item()).await;

    assert_eq!(response.status(), StatusCode::CREATED);
}

#[sqlx::test]
async fn replaces_an_idle_connection_that_does_not_respond(pool: PgPool) {
    let proxy = DatabaseProxy::start(&pool).await;
    let server = TestServer::start_with(&pool, &[("DATABASE_URL", proxy.url.as_str())]).await;
    server.create_feedback(&build_item()).await;
    sleep(IDLE_DURATION).await;
    proxy.stall_connections();

    let response = server.post_feedback(&build_item()).await;

    assert_eq!(response.status(), StatusCode::CREATED);
}

#[sqlx::test]
async fn closes_a_connection_that_stalls_during_an_insert(pool: PgPool) {
    let proxy = DatabaseProxy::start(&pool).await;
    let server = TestServer::start_with(&pool, &[("DATABASE_URL", proxy.url.as_str())]).await;
    let _lock = lock_feedback_table(&pool).await;
    tokio::spawn(server.build_feedback_request(&build_item()).send());
    wait_until(async || count_blocked_queries(&pool).await > 0).await;

    proxy.stall_connections();

    proxy.wait_for_disconnection().await;
}

#[sqlx::test]
async fn mails_an_item_that_a_stalled_connection_has_claimed(pool: PgPool) {
    store_pending_items(&pool, &[build_item()]).await;
    let proxy = DatabaseProxy::start(&pool).await;
    let smtp = FakeSmtpServer::start(SmtpMode::Unresponsive).await;
    let mut environment = smtp.get_environment();
    environment.extend([
        ("DATABASE_URL", proxy.url.as_str()),
        ("SMTP_TIMEOUT_SECONDS", "1"),
    ]);
    let _server = TestServer::start_with(&pool, &environment).await;
    smtp.wait_for_connection().await;

    proxy.stall_connections();
    smtp.set_mode(SmtpMode::Accept);

    wait_until(async || count_mailed(&pool).await == 1).await;
}

#[sqlx::test]
async fn resends_a_mail_whose_delivery_could_not_be_recorded(pool: PgPool) {
    let smtp = FakeSmtpServer::start(SmtpMode::DeferReply).await;
    let mut environment = smtp.get_environment();
    environment.push(("PGAPPNAME", APPLICATION_NAME));
    let server = TestServer::start_with(&pool, &environment).await;
    server.create_feedback(&build_item()).await;
    smtp.wait_for_mails(1).await;

    terminate_server_connections(&pool).await;
    smtp.set_mode(SmtpMode::Accept);

    wait_until(async || count_mailed(&pool).await == 1).await;
    assert_eq!(smtp.wait_for_mails(1).await.len(), 2);
}

/// Returns after the backends have exited.
async fn terminate_server_connections(pool: &PgPool) {
    let sql = "SELECT pg_terminate_backend(pid, timeout => 60000) FROM pg_stat_activity
               WHERE datname = current_database() AND application_name = $1";
    let result = query(sql).bind(APPLICATION_NAME).execute(pool).await;
    assert!(result.unwrap().rows_affected() > 0);
}

async fn assert_unavailable(response: Response) {
    assert_error(
        response,
        StatusCode::SERVICE_UNAVAILABLE,
        "database_unavailable",
    )
    .await;
}
