//! The HTTP API.

mod client_address;
mod error_response;
mod feedback;
mod health;
mod json_rejection;
mod rate_limit;

use axum::Router;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::http::{HeaderValue, Method, header};
use sqlx::PgPool;
use tower_http::cors::CorsLayer;
use tower_http::trace::TraceLayer;
use tracing::{Span, debug_span};
use utoipa::openapi::{Info, OpenApi};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use self::rate_limit::apply_rate_limit;
use crate::{Config, Error};

/// Fits the longest message with every code point escaped as a surrogate pair (24,000 bytes).
const MAX_BODY_BYTES: usize = 32 * 1024;

pub fn build_router(config: &Config, pool: PgPool) -> Router {
    let router = apply_rate_limit(build_feedback_routes().into(), config)
        .merge(build_health_routes())
        .fallback(async || Error::NotFound)
        .method_not_allowed_fallback(async || Error::MethodNotAllowed)
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
        // `Error::into_response` logs failures, with their cause.
        .layer(
            TraceLayer::new_for_http()
                .make_span_with(create_request_span)
                .on_failure(()),
        )
        .with_state(pool);

    if config.cors_allowed_origins.is_empty() {
        router
    } else {
        router.layer(build_cors_layer(config.cors_allowed_origins.clone()))
    }
}

/// Builds the document that is committed as `openapi.json`.
pub fn build_openapi() -> OpenApi {
    let mut openapi = build_feedback_routes()
        .merge(build_health_routes())
        .into_openapi();
    openapi.info = Info::new("Limba feedback API", env!("CARGO_PKG_VERSION"));
    openapi
}

fn build_feedback_routes() -> OpenApiRouter<PgPool> {
    OpenApiRouter::new().routes(routes!(feedback::submit_feedback))
}

fn build_health_routes() -> OpenApiRouter<PgPool> {
    OpenApiRouter::new().routes(routes!(health::get_health))
}

fn build_cors_layer(origins: Vec<HeaderValue>) -> CorsLayer {
    CorsLayer::new()
        .allow_origin(origins)
        .allow_methods([Method::GET, Method::POST])
        .allow_headers([header::CONTENT_TYPE])
}

/// Records the matched route instead of the URI, which is client input.
fn create_request_span(request: &Request) -> Span {
    let route = request.extensions().get().map(MatchedPath::as_str);
    debug_span!("request", method = %request.method(), route)
}
