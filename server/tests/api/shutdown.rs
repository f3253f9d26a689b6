use reqwest::StatusCode;
use rustix::process::Signal;
use sqlx::PgPool;

use crate::support::{
    FakeSmtpServer, SmtpMode, TestServer, build_item, count_blocked_queries, count_mailed,
    lock_feedback_table, store_pending_items, wait_until,
};

#[sqlx::test]
async fn exits_successfully_on_sigint_and_sigterm(pool: PgPool) {
    for signal in [Signal::INT, Signal::TERM] {
        let server = TestServer::start(&pool).await;

        server.send_signal(signal);

        assert!(server.wait_for_exit().await.success());
    }
}

#[sqlx::test]
async fn finishes_a_request_in_progress(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let lock = lock_feedback_table(&pool).await;
    let request = tokio::spawn(server.build_feedback_request(&build_item()).send());
    wait_until(async || count_blocked_queries(&pool).await > 0).await;

    server.send_signal(Signal::TERM);
    server.wait_for_log("shutting down").await;
    lock.rollback().await.unwrap();

    let response = request.await.unwrap().unwrap();
    assert_eq!(response.status(), StatusCode::CREATED);
}

#[sqlx::test]
async fn finishes_a_mail_in_progress(pool: PgPool) {
    store_pending_items(&pool, &[build_item()]).await;
    let smtp = FakeSmtpServer::start(SmtpMode::DeferReply).await;
    let server = TestServer::start_with(&pool, &smtp.get_environment()).await;
    smtp.wait_for_mails(1).await;

    server.send_signal(Signal::TERM);
    server.wait_for_log("shutting down").await;
    smtp.set_mode(SmtpMode::Accept);

    assert!(server.wait_for_exit().await.success());
    assert_eq!(count_mailed(&pool).await, 1);
}
