use std::collections::HashSet;

use chrono::{DateTime, TimeDelta, Utc};
use mailparse::{MailHeaderMap, parse_headers};
use reqwest::StatusCode;
use rustix::process::Signal;
use sqlx::{PgPool, query, query_scalar};

use crate::support::{
    FakeSmtpServer, SmtpMode, TestServer, build_item, build_item_with, count_mailed, get_id,
    store_pending_items, wait_until,
};

#[sqlx::test]
async fn mails_an_item_that_arrives_while_running(pool: PgPool) {
    let smtp = FakeSmtpServer::start(SmtpMode::Accept).await;
    let server = TestServer::start_with(&pool, &smtp.get_environment()).await;
    let item = build_item();

    server.create_feedback(&item).await;

    assert!(smtp.wait_for_mails(1).await[0].contains(get_id(&item)));
}

#[sqlx::test]
async fn retries_after_an_smtp_outage(pool: PgPool) {
    store_pending_items(&pool, &[build_item()]).await;
    let smtp = FakeSmtpServer::start(SmtpMode::Unavailable).await;
    let _server = TestServer::start_with(&pool, &smtp.get_environment()).await;
    smtp.wait_for_connection().await;

    smtp.set_mode(SmtpMode::Accept);
    skip_retry_delay(&pool).await;

    wait_until(async || count_mailed(&pool).await == 1).await;
    assert_eq!(smtp.wait_for_mails(1).await.len(), 1);
}

#[sqlx::test]
async fn times_out_and_retries_when_the_peer_never_answers(pool: PgPool) {
    let items = [build_item()];
    store_pending_items(&pool, &items).await;
    let smtp = FakeSmtpServer::start(SmtpMode::Unresponsive).await;
    let mut environment = smtp.get_environment();
    environment.push(("SMTP_TIMEOUT_SECONDS", "1"));
    let server = TestServer::start_with(&pool, &environment).await;
    server.wait_for_log("SMTP delivery timed out").await;

    smtp.set_mode(SmtpMode::Accept);
    skip_retry_delay(&pool).await;

    assert!(smtp.wait_for_mails(1).await[0].contains(get_id(&items[0])));
}

#[sqlx::test]
async fn doubles_the_retry_delay_up_to_15_minutes(pool: PgPool) {
    store_pending_items(&pool, &[build_item()]).await;
    let smtp = FakeSmtpServer::start(SmtpMode::Unavailable).await;

    for (attempt_count, expected_delay_seconds) in [(4, 80), (5, 160), (1000, 900)] {
        let sql = "UPDATE feedback SET attempt_count = $1, next_attempt_at = now()";
        query(sql).bind(attempt_count).execute(&pool).await.unwrap();
        let start_time = fetch_time(&pool, "SELECT now()").await;
        let fetch_retry_time =
            async || fetch_time(&pool, "SELECT next_attempt_at FROM feedback").await;

        let _server = TestServer::start_with(&pool, &smtp.get_environment()).await;
        wait_until(async || fetch_retry_time().await > start_time).await;

        let end_time = fetch_time(&pool, "SELECT now()").await;
        let failure_time = fetch_retry_time().await - TimeDelta::seconds(expected_delay_seconds);
        assert!((start_time..=end_time).contains(&failure_time));
    }
}

#[sqlx::test]
async fn delivers_later_items_while_one_is_rejected(pool: PgPool) {
    let items = [build_item_with("message", "undeliverable"), build_item()];
    store_pending_items(&pool, &items).await;
    let smtp = FakeSmtpServer::start(SmtpMode::RejectContaining("undeliverable")).await;

    let _server = TestServer::start_with(&pool, &smtp.get_environment()).await;

    assert!(smtp.wait_for_mails(1).await[0].contains(get_id(&items[1])));
}

#[sqlx::test]
async fn mails_each_item_once_with_two_instances(pool: PgPool) {
    let items: Vec<_> = (0..20).map(|_| build_item()).collect();
    store_pending_items(&pool, &items).await;
    let smtp = FakeSmtpServer::start(SmtpMode::DeferReply).await;
    let _first_server = TestServer::start_with(&pool, &smtp.get_environment()).await;
    let _second_server = TestServer::start_with(&pool, &smtp.get_environment()).await;

    // With two mails unanswered, both instances hold a claim at the same time.
    smtp.wait_for_mails(2).await;
    smtp.set_mode(SmtpMode::Accept);
    wait_until(async || count_mailed(&pool).await == 20).await;

    let mails = smtp.wait_for_mails(20).await;
    let message_ids: HashSet<_> = mails.iter().map(|mail| parse_message_id(mail)).collect();
    assert_eq!(mails.len(), 20);
    assert_eq!(message_ids.len(), 20);
}

#[sqlx::test]
async fn resends_with_the_same_message_id_after_sigkill(pool: PgPool) {
    store_pending_items(&pool, &[build_item()]).await;
    let smtp = FakeSmtpServer::start(SmtpMode::DeferReply).await;
    let server = TestServer::start_with(&pool, &smtp.get_environment()).await;
    smtp.wait_for_mails(1).await;

    server.send_signal(Signal::KILL);
    let _restarted_server = TestServer::start_with(&pool, &smtp.get_environment()).await;

    let mails = smtp.wait_for_mails(2).await;
    assert_eq!(parse_message_id(&mails[0]), parse_message_id(&mails[1]));
}

#[sqlx::test]
async fn acknowledges_a_duplicate_while_its_row_is_claimed(pool: PgPool) {
    let items = [build_item()];
    store_pending_items(&pool, &items).await;
    let smtp = FakeSmtpServer::start(SmtpMode::DeferReply).await;
    let server = TestServer::start_with(&pool, &smtp.get_environment()).await;
    smtp.wait_for_mails(1).await;

    let response = server.post_feedback(&items[0]).await;

    assert_eq!(response.status(), StatusCode::OK);
}

/// Makes every row due. The update waits for the row lock of an attempt in progress.
async fn skip_retry_delay(pool: &PgPool) {
    let sql = "UPDATE feedback SET next_attempt_at = now()";
    query(sql).execute(pool).await.unwrap();
}

async fn fetch_time(pool: &PgPool, sql: &'static str) -> DateTime<Utc> {
    query_scalar(sql).fetch_one(pool).await.unwrap()
}

fn parse_message_id(raw_mail: &str) -> String {
    let (headers, _) = parse_headers(raw_mail.as_bytes()).unwrap();
    headers.get_first_value("Message-ID").unwrap()
}
