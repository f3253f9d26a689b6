use reqwest::Method;
use reqwest::header::{self, HeaderMap};
use sqlx::PgPool;

use crate::support::{TestServer, build_item};

const ORIGIN: &str = "http://localhost:8081";
const ALLOWED_ORIGIN: (&str, &str) = ("CORS_ALLOWED_ORIGINS", ORIGIN);

#[sqlx::test]
async fn allows_no_origin_by_default(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    let headers = send_preflight(&server, ORIGIN).await;

    assert!(!headers.contains_key(header::ACCESS_CONTROL_ALLOW_ORIGIN));
}

#[sqlx::test]
async fn allows_json_requests_from_the_configured_origin(pool: PgPool) {
    let server = TestServer::start_with(&pool, &[ALLOWED_ORIGIN]).await;

    let headers = send_preflight(&server, ORIGIN).await;

    assert_eq!(headers[header::ACCESS_CONTROL_ALLOW_ORIGIN], ORIGIN);
    assert_eq!(
        headers[header::ACCESS_CONTROL_ALLOW_HEADERS],
        "content-type"
    );
}

#[sqlx::test]
async fn allows_each_origin_of_a_list(pool: PgPool) {
    let origins = [ORIGIN, "http://127.0.0.1:8081"];
    let origin_list = origins.join(",");
    let server = TestServer::start_with(&pool, &[("CORS_ALLOWED_ORIGINS", &origin_list)]).await;

    for origin in origins {
        let headers = send_preflight(&server, origin).await;

        assert_eq!(headers[header::ACCESS_CONTROL_ALLOW_ORIGIN], origin);
    }
}

#[sqlx::test]
async fn allows_no_other_origin(pool: PgPool) {
    let server = TestServer::start_with(&pool, &[ALLOWED_ORIGIN]).await;

    let headers = send_preflight(&server, "http://localhost:9999").await;

    assert!(!headers.contains_key(header::ACCESS_CONTROL_ALLOW_ORIGIN));
}

#[sqlx::test]
async fn lets_the_configured_origin_read_a_rate_limit_error(pool: PgPool) {
    let environment = [ALLOWED_ORIGIN, ("RATE_LIMIT_PER_MINUTE", "1")];
    let server = TestServer::start_with(&pool, &environment).await;
    server.create_feedback(&build_item()).await;

    let request = server.build_feedback_request(&build_item());
    let response = request.header(header::ORIGIN, ORIGIN).send().await.unwrap();

    assert_eq!(response.status(), 429);
    assert_eq!(
        response.headers()[header::ACCESS_CONTROL_ALLOW_ORIGIN],
        ORIGIN
    );
}

async fn send_preflight(server: &TestServer, origin: &str) -> HeaderMap {
    let request = server
        .build_request(Method::OPTIONS, "/feedback")
        .header(header::ORIGIN, origin)
        .header(header::ACCESS_CONTROL_REQUEST_METHOD, "POST")
        .header(header::ACCESS_CONTROL_REQUEST_HEADERS, "content-type");
    request.send().await.unwrap().headers().clone()
}
