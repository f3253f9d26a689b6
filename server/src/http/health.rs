use axum::Json;
use axum::extract::State;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;

use super::error_response::ErrorResponse;
use crate::Result;
use crate::database::check_connection;

#[derive(Serialize, ToSchema)]
pub struct Health {
    /// Always `ok`.
    status: &'static str,
}

/// Reports whether the server can reach its database.
#[utoipa::path(
    get,
    path = "/health",
    responses(
        (status = 200, description = "The database responds", body = Health),
        (status = 503, description = "The database is unavailable", body = ErrorResponse),
    ),
)]
pub async fn get_health(State(pool): State<PgPool>) -> Result<Json<Health>> {
    check_connection(&pool).await?;
    Ok(Json(Health { status: "ok" }))
}
