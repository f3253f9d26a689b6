use futures_util::future::join_all;
use reqwest::{Response, StatusCode};
use serde_json::{Value, json};
use sqlx::{PgPool, query_scalar};

use crate::support::{TestServer, build_item, build_item_with, count_feedback, fetch_messages};

#[sqlx::test]
async fn acknowledges_a_stored_item_with_its_id(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let item = build_item();

    let response = server.post_feedback(&item).await;

    assert_eq!(response.status(), StatusCode::CREATED);
    let body: Value = response.json().await.unwrap();
    assert_eq!(body, json!({ "id": item["id"] }));
    assert_eq!(count_feedback(&pool).await, 1);
}

#[sqlx::test(migrations = false)]
async fn migrates_an_empty_database_at_startup(pool: PgPool) {
    let _server = TestServer::start(&pool).await;

    assert_eq!(count_feedback(&pool).await, 0);
}

#[sqlx::test]
async fn stores_sql_syntax_as_text(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let message = "'); DROP TABLE feedback; -- $1 \\";

    server
        .create_feedback(&build_item_with("message", message))
        .await;

    assert_eq!(fetch_messages(&pool).await, [message]);
}

#[sqlx::test]
async fn leaves_the_row_unchanged_for_a_repeated_id(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let mut item = build_item();
    server.create_feedback(&item).await;
    let original_rows = fetch_rows(&pool).await;
    item["message"] = json!("A different message with the same id.");

    let response = server.post_feedback(&item).await;

    assert_eq!(response.status(), StatusCode::OK);
    assert_eq!(fetch_rows(&pool).await, original_rows);
}

#[sqlx::test]
async fn stores_concurrent_duplicates_once(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let item = build_item();

    let responses = join_all((0..8).map(|_| server.post_feedback(&item))).await;

    let mut statuses: Vec<_> = responses.iter().map(Response::status).collect();
    statuses.sort();
    assert_eq!(statuses, [200, 200, 200, 200, 200, 200, 200, 201]);
    assert_eq!(count_feedback(&pool).await, 1);
}

async fn fetch_rows(pool: &PgPool) -> Vec<String> {
    query_scalar("SELECT feedback::text FROM feedback")
        .fetch_all(pool)
        .await
        .unwrap()
}
