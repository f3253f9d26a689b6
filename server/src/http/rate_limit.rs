use std::sync::Arc;
use std::time::Duration;

use axum::Router;
use axum::response::IntoResponse;
use sqlx::PgPool;
use tokio::time::sleep;
use tower_governor::governor::GovernorConfigBuilder;
use tower_governor::{GovernorError, GovernorLayer};

use super::client_address::ClientAddressExtractor;
use crate::{Config, Error};

const EVICTION_INTERVAL: Duration = Duration::from_mins(1);

/// Limits the routes of `router` per client address. A client may spend a minute's quota at once,
/// as the app does when it sends its offline queue.
pub fn apply_rate_limit(router: Router<PgPool>, config: &Config) -> Router<PgPool> {
    let requests_per_minute = config.rate_limit_per_minute.get();
    let governor_config = GovernorConfigBuilder::default()
        .key_extractor(ClientAddressExtractor::new(&config.trusted_proxies))
        .period(Duration::from_mins(1) / requests_per_minute)
        .burst_size(requests_per_minute)
        .finish()
        .expect("a non-zero u32 rate gives a non-zero period and burst size");

    // The limiter keeps every address in memory until it is evicted.
    let limiter = Arc::clone(governor_config.limiter());
    tokio::spawn(async move {
        loop {
            sleep(EVICTION_INTERVAL).await;
            limiter.retain_recent();
            limiter.shrink_to_fit();
        }
    });

    router.route_layer(
        GovernorLayer::new(governor_config)
            .error_handler(|error| Error::from(error).into_response()),
    )
}

impl From<GovernorError> for Error {
    fn from(error: GovernorError) -> Self {
        match error {
            // `wait_time` is rounded down to whole seconds.
            GovernorError::TooManyRequests { wait_time, .. } => Self::RateLimited {
                retry_after_seconds: wait_time + 1,
            },
            GovernorError::UnableToExtractKey | GovernorError::Other { .. } => {
                Self::MissingPeerAddress
            }
        }
    }
}
