//! Converts a rejection of axum's `Json` extractor into an error that names the field.

use std::error::Error as StdError;
use std::iter::successors;

use axum::extract::rejection::JsonRejection;
use axum::http::StatusCode;
use serde_path_to_error::Segment;

use super::MAX_BODY_BYTES;
use crate::Error;

type JsonError = serde_path_to_error::Error<serde_json::Error>;

impl From<JsonRejection> for Error {
    fn from(rejection: JsonRejection) -> Self {
        if let Some(json_error) = find_json_error(&rejection) {
            let reason = json_error.inner().to_string();
            return match find_field_name(json_error) {
                Some(field) => Self::InvalidField { field, reason },
                None => Self::InvalidBody(reason),
            };
        }
        match rejection.status() {
            StatusCode::PAYLOAD_TOO_LARGE => Self::BodyTooLarge {
                max_bytes: MAX_BODY_BYTES,
            },
            StatusCode::UNSUPPORTED_MEDIA_TYPE => Self::UnsupportedMediaType,
            _ => Self::InvalidBody(rejection.body_text()),
        }
    }
}

fn find_json_error(rejection: &JsonRejection) -> Option<&JsonError> {
    successors(rejection.source(), |&error| error.source()).find_map(<dyn StdError>::downcast_ref)
}

fn find_field_name(error: &JsonError) -> Option<String> {
    if error.inner().is_eof() {
        return None;
    }
    if let Some(Segment::Map { key }) = error.path().iter().next() {
        return Some(key.clone());
    }
    // A missing field has no path: serde names it only in the message.
    let message = error.inner().to_string();
    let (field, _) = message.strip_prefix("missing field `")?.split_once('`')?;
    Some(field.to_owned())
}
