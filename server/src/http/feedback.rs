use axum::Json;
use axum::extract::State;
use axum::extract::rejection::JsonRejection;
use axum::http::StatusCode;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::error_response::ErrorResponse;
use crate::Result;
use crate::feedback::FeedbackItem;
use crate::outbox::{InsertOutcome, insert_feedback};

/// Confirms that the item with this id is committed to the database.
#[derive(Serialize, ToSchema)]
pub struct FeedbackReceipt {
    id: Uuid,
}

/// Stores a feedback item and queues it for mailing.
#[utoipa::path(
    post,
    path = "/feedback",
    request_body = FeedbackItem,
    responses(
        (status = 200, description = "The id is already stored; nothing changed", body = FeedbackReceipt),
        (status = 201, description = "The item is stored", body = FeedbackReceipt),
        (status = 400, description = "The body is not a JSON object", body = ErrorResponse),
        (status = 413, description = "The body exceeds 32 KiB", body = ErrorResponse),
        (status = 415, description = "The content type is not JSON", body = ErrorResponse),
        (status = 422, description = "A field is missing or invalid", body = ErrorResponse),
        (
            status = 429,
            description = "The client address exceeded the rate limit",
            body = ErrorResponse,
            headers(("Retry-After" = u64, description = "Seconds until a request is allowed")),
        ),
        (status = 503, description = "The database is unavailable", body = ErrorResponse),
    ),
)]
pub async fn submit_feedback(
    State(pool): State<PgPool>,
    body: std::result::Result<Json<FeedbackItem>, JsonRejection>,
) -> Result<(StatusCode, Json<FeedbackReceipt>)> {
    let Json(item) = body?;
    let status = match insert_feedback(&pool, &item).await? {
        InsertOutcome::Inserted => StatusCode::CREATED,
        InsertOutcome::Duplicate => StatusCode::OK,
    };
    Ok((status, Json(FeedbackReceipt { id: item.id })))
}
