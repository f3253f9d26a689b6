use mailparse::{MailHeaderMap, parse_mail};
use serde_json::Value;
use sqlx::PgPool;

use crate::support::{
    FakeSmtpServer, SmtpMode, TestServer, build_item, build_item_with, get_id, store_pending_items,
};

#[sqlx::test]
async fn derives_the_headers_from_the_configuration_and_the_id(pool: PgPool) {
    let item = build_item();
    let id = get_id(&item);

    let raw_mail = deliver_item(&pool, &item).await;

    let mail = parse_mail(raw_mail.as_bytes()).unwrap();
    let get_header = |name| mail.headers.get_first_value(name).unwrap();
    assert_eq!(get_header("From"), "Limba <feedback@limba.test>");
    assert_eq!(get_header("To"), "team@limba.test");
    assert_eq!(
        get_header("Subject"),
        format!("Limba: wrong information ({id})")
    );
    assert_eq!(get_header("Message-ID"), format!("<{id}@limba.test>"));
    assert_eq!(get_header("Content-Type"), "text/plain; charset=utf-8");
}

#[sqlx::test]
async fn lists_the_fields_and_the_message_in_the_body(pool: PgPool) {
    let item = build_item_with("message", "Łańcuch pod Štrbským štítom 🥾");

    let raw_mail = deliver_item(&pool, &item).await;

    let body = parse_mail(raw_mail.as_bytes()).unwrap().get_body().unwrap();
    assert_eq!(
        body.trim_end().lines().collect::<Vec<_>>(),
        [
            "Point: rysy",
            "Section: czarny-staw--rysy",
            "App version: 1.2.3",
            "Data version: 2026-06-01",
            "Written: 2026-07-14 09:30:00 UTC",
            "",
            "Łańcuch pod Štrbským štítom 🥾",
        ]
    );
}

#[sqlx::test]
async fn delivers_header_and_smtp_syntax_as_body_text(pool: PgPool) {
    let message = "Bcc: other@limba.test\r\n\r\n.\r\nQUIT\r.\r=41 <b>end</b>";

    let raw_mail = deliver_item(&pool, &build_item_with("message", message)).await;

    let mail = parse_mail(raw_mail.as_bytes()).unwrap();
    assert!(mail.get_body().unwrap().trim_end().ends_with(message));
    assert_eq!(mail.headers.get_first_value("Bcc"), None);
}

async fn deliver_item(pool: &PgPool, item: &Value) -> String {
    store_pending_items(pool, [item]).await;
    let smtp = FakeSmtpServer::start(SmtpMode::Accept).await;
    let _server = TestServer::start_with(pool, &smtp.get_environment()).await;
    smtp.wait_for_mails(1).await.remove(0)
}
