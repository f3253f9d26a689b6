use reqwest::{StatusCode, header};
use sqlx::PgPool;

use crate::support::{TestServer, assert_error, build_item, count_feedback};

const ONE_PER_MINUTE: (&str, &str) = ("RATE_LIMIT_PER_MINUTE", "1");
const TRUSTED_PROXIES: (&str, &str) = ("TRUSTED_PROXIES", "127.0.0.1, 198.51.100.0/24");

#[sqlx::test]
async fn returns_429_once_the_quota_is_spent(pool: PgPool) {
    let server = TestServer::start_with(&pool, &[("RATE_LIMIT_PER_MINUTE", "2")]).await;
    server.create_feedback(&build_item()).await;
    server.create_feedback(&build_item()).await;

    let response = server.post_feedback(&build_item()).await;

    let retry_after = response.headers()[header::RETRY_AFTER].to_str().unwrap();
    assert!((1..=30).contains(&retry_after.parse::<u64>().unwrap()));
    assert_error(response, StatusCode::TOO_MANY_REQUESTS, "rate_limited").await;
    assert_eq!(count_feedback(&pool).await, 2);
}

#[sqlx::test]
async fn exempts_the_health_check(pool: PgPool) {
    let server = TestServer::start_with(&pool, &[ONE_PER_MINUTE]).await;
    server.create_feedback(&build_item()).await;

    assert_eq!(server.get_path("/health").await.status(), StatusCode::OK);
}

#[sqlx::test]
async fn ignores_the_forwarding_header_by_default(pool: PgPool) {
    let server = TestServer::start_with(&pool, &[ONE_PER_MINUTE]).await;

    assert_eq!(post_forwarded(&server, &["192.0.2.1"]).await, 201);
    assert_eq!(post_forwarded(&server, &["192.0.2.2"]).await, 429);
}

#[sqlx::test]
async fn ignores_the_forwarding_header_of_an_untrusted_peer(pool: PgPool) {
    let environment = [ONE_PER_MINUTE, ("TRUSTED_PROXIES", "198.51.100.1")];
    let server = TestServer::start_with(&pool, &environment).await;

    assert_eq!(post_forwarded(&server, &["192.0.2.1"]).await, 201);
    assert_eq!(
        post_forwarded(&server, &["192.0.2.2, 198.51.100.1"]).await,
        429
    );
}

#[sqlx::test]
async fn limits_each_client_behind_trusted_proxies_separately(pool: PgPool) {
    let server = TestServer::start_with(&pool, &[ONE_PER_MINUTE, TRUSTED_PROXIES]).await;

    assert_eq!(
        post_forwarded(&server, &["192.0.2.1, 198.51.100.1"]).await,
        201
    );
    assert_eq!(
        post_forwarded(&server, &["192.0.2.2, 198.51.100.1"]).await,
        201
    );
    assert_eq!(post_forwarded(&server, &["192.0.2.1"]).await, 429);
}

#[sqlx::test]
async fn ignores_entries_that_the_client_supplied(pool: PgPool) {
    let server = TestServer::start_with(&pool, &[ONE_PER_MINUTE, TRUSTED_PROXIES]).await;
    assert_eq!(post_forwarded(&server, &["192.0.2.1"]).await, 201);

    for spoofed in ["192.0.2.2", "127.0.0.1", "not an address", "żółty"] {
        let appended = format!("{spoofed}, 192.0.2.1");
        assert_eq!(post_forwarded(&server, &[&appended]).await, 429);
        assert_eq!(post_forwarded(&server, &[spoofed, "192.0.2.1"]).await, 429);
    }
}

#[sqlx::test]
async fn shares_one_quota_within_an_ipv6_subnet(pool: PgPool) {
    let server = TestServer::start_with(&pool, &[ONE_PER_MINUTE, TRUSTED_PROXIES]).await;

    assert_eq!(post_forwarded(&server, &["2001:db8:0:1::1"]).await, 201);
    assert_eq!(post_forwarded(&server, &["2001:db8:0:1::2"]).await, 429);
    assert_eq!(post_forwarded(&server, &["2001:db8:0:2::1"]).await, 201);
}

#[sqlx::test]
async fn treats_an_ipv4_mapped_address_as_ipv4(pool: PgPool) {
    let server = TestServer::start_with(&pool, &[ONE_PER_MINUTE, TRUSTED_PROXIES]).await;

    assert_eq!(post_forwarded(&server, &["192.0.2.1"]).await, 201);
    assert_eq!(post_forwarded(&server, &["::ffff:192.0.2.1"]).await, 429);
}

/// Posts a new item with one `X-Forwarded-For` header line per element of `header_values`.
async fn post_forwarded(server: &TestServer, header_values: &[&str]) -> StatusCode {
    let mut request = server.build_feedback_request(&build_item());
    for value in header_values {
        request = request.header("x-forwarded-for", value.as_bytes());
    }
    request.send().await.unwrap().status()
}
