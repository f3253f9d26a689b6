use rustix::process::Signal;
use sqlx::PgPool;

use crate::support::{FakeSmtpServer, SmtpMode, TestServer, build_item_with};

#[sqlx::test]
async fn logs_no_client_address_or_user_text_at_trace_level(pool: PgPool) {
    let smtp = FakeSmtpServer::start(SmtpMode::Accept).await;
    let mut environment = smtp.get_environment();
    environment.extend([
        ("RUST_LOG", "trace"),
        ("RATE_LIMIT_PER_MINUTE", "2"),
        ("TRUSTED_PROXIES", "127.0.0.1"),
    ]);
    let server = TestServer::start_with(&pool, &environment).await;

    for (field, expected_status) in [("message", 201), ("category", 422), ("message", 429)] {
        let item = build_item_with(field, "confidential text");
        let request = server.build_feedback_request(&item);
        let response = request.header("x-forwarded-for", "192.0.2.1").send().await;
        assert_eq!(response.unwrap().status(), expected_status);
    }
    server.wait_for_log("mailed feedback").await;
    server.send_signal(Signal::TERM);

    let log = server.wait_for_log("shutting down").await;
    for line in log.lines().filter(|line| !line.contains("listening on")) {
        for private_text in ["confidential", "192.0.2.1", "127.0.0.1"] {
            assert!(!line.contains(private_text), "log line: {line}");
        }
    }
}

#[sqlx::test]
async fn logs_at_info_level_when_the_level_is_misspelt(pool: PgPool) {
    let server = TestServer::start_with(&pool, &[("RUST_LOG", "warning")]).await;

    let log = server.wait_for_log("listening on").await;

    assert!(log.contains("INFO"), "log: {log}");
}

#[sqlx::test]
async fn warns_when_mail_is_not_configured(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    let log = server.wait_for_log("SMTP_URL is not set").await;

    assert!(log.contains("feedback is stored and stays pending"));
}
