use reqwest::{Method, Response, StatusCode, header};
use sqlx::PgPool;

use crate::support::{TestServer, assert_error, build_item, build_item_with};

const JSON_TYPE: &str = "application/json";
const MAX_BODY_BYTES: usize = 32 * 1024;

#[sqlx::test]
async fn returns_400_for_a_body_that_is_not_a_json_object(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    for body in ["", "plain text", "null", "[]", r#"{"message": "trunc"#] {
        let response = post_body(&server, JSON_TYPE, body.to_owned()).await;
        assert_error(response, StatusCode::BAD_REQUEST, "invalid_body").await;
    }
}

#[sqlx::test]
async fn returns_404_for_an_unknown_path(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    let response = server.get_path("/unknown").await;

    assert_error(response, StatusCode::NOT_FOUND, "not_found").await;
}

#[sqlx::test]
async fn returns_405_for_an_unsupported_method(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    let response = server.get_path("/feedback").await;

    assert_eq!(response.headers()[header::ALLOW], "POST");
    assert_error(
        response,
        StatusCode::METHOD_NOT_ALLOWED,
        "method_not_allowed",
    )
    .await;
}

#[sqlx::test]
async fn accepts_a_body_at_the_size_limit(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    let response = post_body(&server, JSON_TYPE, build_padded_body(MAX_BODY_BYTES)).await;

    assert_eq!(response.status(), StatusCode::CREATED);
}

#[sqlx::test]
async fn returns_413_for_a_body_over_the_size_limit(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    let response = post_body(&server, JSON_TYPE, build_padded_body(MAX_BODY_BYTES + 1)).await;

    assert_error(response, StatusCode::PAYLOAD_TOO_LARGE, "body_too_large").await;
}

#[sqlx::test]
async fn returns_415_for_another_content_type(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    let response = post_body(&server, "text/plain", build_item().to_string()).await;

    assert_error(
        response,
        StatusCode::UNSUPPORTED_MEDIA_TYPE,
        "unsupported_media_type",
    )
    .await;
}

#[sqlx::test]
async fn returns_422_for_a_lone_surrogate(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let item = build_item_with("message", "A truncated emoji: 🥾");

    let response = post_body(
        &server,
        JSON_TYPE,
        item.to_string().replace('🥾', r"\ud83e"),
    )
    .await;

    let body = assert_error(response, StatusCode::UNPROCESSABLE_ENTITY, "invalid_field").await;
    assert_eq!(body["field"], "message");
}

fn build_padded_body(byte_count: usize) -> String {
    format!("{:byte_count$}", build_item().to_string())
}

async fn post_body(server: &TestServer, content_type: &str, body: String) -> Response {
    server
        .build_request(Method::POST, "/feedback")
        .header(header::CONTENT_TYPE, content_type)
        .body(body)
        .send()
        .await
        .unwrap()
}
