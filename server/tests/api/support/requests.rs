use reqwest::{Response, StatusCode, header};
use serde_json::{Value, json};
use uuid::Uuid;

/// Builds a valid request body with a new id.
pub fn build_item() -> Value {
    json!({
        "id": Uuid::new_v4(),
        "category": "wrong_information",
        "message": "The signpost shows a different time.",
        "pointId": "rysy",
        "sectionId": "czarny-staw--rysy",
        "appVersion": "1.2.3",
        "dataVersion": "2026-06-01",
        "createdAt": "2026-07-14T09:30:00.000Z",
    })
}

pub fn build_item_with(field: &str, value: impl Into<Value>) -> Value {
    let mut item = build_item();
    item[field] = value.into();
    item
}

pub fn get_id(item: &Value) -> &str {
    item["id"].as_str().unwrap()
}

/// Asserts the status, the code and the shape that all error bodies share. Returns the body.
pub async fn assert_error(response: Response, status: StatusCode, code: &str) -> Value {
    assert_eq!(response.status(), status);
    assert_eq!(response.headers()[header::CONTENT_TYPE], "application/json");
    let body: Value = response.json().await.unwrap();
    let message = body["message"].as_str().unwrap();
    assert_eq!(
        body,
        json!({ "code": code, "message": message, "field": body["field"] })
    );
    body
}
