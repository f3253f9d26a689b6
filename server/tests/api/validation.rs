use reqwest::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{
    TestServer, assert_error, build_item, build_item_with, count_feedback, fetch_messages,
};

const REQUIRED_FIELDS: [&str; 6] = [
    "id",
    "category",
    "message",
    "appVersion",
    "dataVersion",
    "createdAt",
];
const OPTIONAL_FIELDS: [&str; 2] = ["pointId", "sectionId"];

#[sqlx::test]
async fn names_a_missing_field(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    for field in REQUIRED_FIELDS {
        assert_invalid_field(&server, &build_item_without(field), field).await;
    }
}

#[sqlx::test]
async fn names_a_field_of_the_wrong_type(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    for field in REQUIRED_FIELDS.into_iter().chain(OPTIONAL_FIELDS) {
        for value in [json!(42), json!(["text"]), json!({ "key": "text" })] {
            assert_rejected(&server, field, value).await;
        }
    }
}

#[sqlx::test]
async fn rejects_a_nul_character_in_every_field(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    for field in REQUIRED_FIELDS.into_iter().chain(OPTIONAL_FIELDS) {
        let value = format!("{}\0", build_item()[field].as_str().unwrap());
        assert_rejected(&server, field, value).await;
    }
    assert_eq!(count_feedback(&pool).await, 0);
}

#[sqlx::test]
async fn accepts_an_absent_or_null_optional_field(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    for field in OPTIONAL_FIELDS {
        server.create_feedback(&build_item_without(field)).await;
        assert_accepted(&server, field, Value::Null).await;
    }
}

#[sqlx::test]
async fn ignores_an_unknown_field(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    assert_accepted(&server, "status", "queued").await;
}

#[sqlx::test]
async fn accepts_only_the_three_categories(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    for category in ["suggestion", "error", "wrong_information"] {
        assert_accepted(&server, "category", category).await;
    }
    assert_rejected(&server, "category", "wrongInformation").await;
}

#[sqlx::test]
async fn limits_the_message_length_in_code_points(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    for character in ["a", "ł", "🥾"] {
        assert_rejected(&server, "message", character.repeat(9)).await;
        assert_accepted(&server, "message", character.repeat(10)).await;
        assert_accepted(&server, "message", character.repeat(2000)).await;
        assert_rejected(&server, "message", character.repeat(2001)).await;
    }
}

#[sqlx::test]
async fn measures_the_message_after_trimming(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    assert_rejected(&server, "message", " 123456789\n").await;
    assert_accepted(&server, "message", format!(" {}\n", "a".repeat(2000))).await;
}

#[sqlx::test]
async fn trims_every_code_point_that_javascript_trims(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let whitespace: String =
        "\t\n\u{B}\u{C}\r \u{A0}\u{1680}\u{2028}\u{2029}\u{202F}\u{205F}\u{3000}\u{FEFF}"
            .chars()
            .chain('\u{2000}'..='\u{200A}')
            .collect();

    assert_accepted(
        &server,
        "message",
        format!("{whitespace}1234567890{whitespace}"),
    )
    .await;

    assert_eq!(fetch_messages(&pool).await, ["1234567890"]);
}

#[sqlx::test]
async fn keeps_the_next_line_character_as_javascript_does(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    assert_accepted(&server, "message", "123456789\u{85}").await;
}

#[sqlx::test]
async fn accepts_only_slugs_as_point_and_section_ids(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    for field in OPTIONAL_FIELDS {
        assert_accepted(&server, field, "a".repeat(200)).await;
        for value in ["", "two words", "świnica", "rysy\n", &"a".repeat(201)] {
            assert_rejected(&server, field, value).await;
        }
    }
}

#[sqlx::test]
async fn accepts_only_short_printable_versions(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    for field in ["appVersion", "dataVersion"] {
        for value in ["1.0.0-rc.1+5 (42)", &"1".repeat(100)] {
            assert_accepted(&server, field, value).await;
        }
        for value in ["", "1.0\r\nPoint: rysy", &"1".repeat(101)] {
            assert_rejected(&server, field, value).await;
        }
    }
}

#[sqlx::test]
async fn accepts_only_rfc_3339_timestamps(pool: PgPool) {
    let server = TestServer::start(&pool).await;

    for value in ["0000-01-01T00:00:00+02:00", "9999-12-31T23:59:60Z"] {
        assert_accepted(&server, "createdAt", value).await;
    }
    for value in [
        "2026-07-14",
        "2026-02-30T00:00:00Z",
        "-10000-01-01T00:00:00Z",
    ] {
        assert_rejected(&server, "createdAt", value).await;
    }
}

fn build_item_without(field: &str) -> Value {
    let mut item = build_item();
    item.as_object_mut().unwrap().remove(field);
    item
}

async fn assert_accepted(server: &TestServer, field: &str, value: impl Into<Value>) {
    server.create_feedback(&build_item_with(field, value)).await;
}

async fn assert_rejected(server: &TestServer, field: &str, value: impl Into<Value>) {
    assert_invalid_field(server, &build_item_with(field, value), field).await;
}

async fn assert_invalid_field(server: &TestServer, item: &Value, field: &str) {
    let response = server.post_feedback(item).await;
    let body = assert_error(response, StatusCode::UNPROCESSABLE_ENTITY, "invalid_field").await;
    assert_eq!(body["field"], field);
}
