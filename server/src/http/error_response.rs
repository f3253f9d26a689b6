use axum::Json;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use tracing::error;
use utoipa::ToSchema;

use crate::Error;

/// The body of every error response.
#[derive(Serialize, ToSchema)]
pub struct ErrorResponse {
    code: ErrorCode,
    /// An explanation for developers, in English.
    message: String,
    /// The name of the request property when `code` is `invalid_field`, otherwise null.
    #[schema(required)]
    field: Option<String>,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum ErrorCode {
    InvalidBody,
    NotFound,
    MethodNotAllowed,
    BodyTooLarge,
    UnsupportedMediaType,
    InvalidField,
    RateLimited,
    InternalError,
    DatabaseUnavailable,
}

impl From<&Error> for ErrorCode {
    fn from(error: &Error) -> Self {
        match error {
            Error::InvalidBody(_) => Self::InvalidBody,
            Error::NotFound => Self::NotFound,
            Error::MethodNotAllowed => Self::MethodNotAllowed,
            Error::BodyTooLarge { .. } => Self::BodyTooLarge,
            Error::UnsupportedMediaType => Self::UnsupportedMediaType,
            Error::InvalidField { .. } => Self::InvalidField,
            Error::RateLimited { .. } => Self::RateLimited,
            Error::Database(_) | Error::DatabaseTimeout(_) => Self::DatabaseUnavailable,
            _ => Self::InternalError,
        }
    }
}

impl From<ErrorCode> for StatusCode {
    fn from(code: ErrorCode) -> Self {
        match code {
            ErrorCode::InvalidBody => Self::BAD_REQUEST,
            ErrorCode::NotFound => Self::NOT_FOUND,
            ErrorCode::MethodNotAllowed => Self::METHOD_NOT_ALLOWED,
            ErrorCode::BodyTooLarge => Self::PAYLOAD_TOO_LARGE,
            ErrorCode::UnsupportedMediaType => Self::UNSUPPORTED_MEDIA_TYPE,
            ErrorCode::InvalidField => Self::UNPROCESSABLE_ENTITY,
            ErrorCode::RateLimited => Self::TOO_MANY_REQUESTS,
            ErrorCode::InternalError => Self::INTERNAL_SERVER_ERROR,
            ErrorCode::DatabaseUnavailable => Self::SERVICE_UNAVAILABLE,
        }
    }
}

impl IntoResponse for Error {
    fn into_response(self) -> Response {
        let code = ErrorCode::from(&self);
        let status = StatusCode::from(code);
        let message = if status.is_server_error() {
            error!(error = %self, "request failed");
            "the server cannot process the request; retry later".to_owned()
        } else {
            self.to_string()
        };
        let headers = match self {
            Self::RateLimited {
                retry_after_seconds,
            } => Some([(header::RETRY_AFTER, retry_after_seconds)]),
            _ => None,
        };
        let field = match self {
            Self::InvalidField { field, .. } => Some(field),
            _ => None,
        };
        let body = ErrorResponse {
            code,
            message,
            field,
        };
        (status, headers, Json(body)).into_response()
    }
}
