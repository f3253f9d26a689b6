use std::io::{IsTerminal, stdout};

use tracing::level_filters::LevelFilter;
use tracing_subscriber::filter::Targets;
use tracing_subscriber::prelude::*;
use tracing_subscriber::{EnvFilter, fmt};

/// Logs to standard output, filtered by `RUST_LOG` (default: `info`).
pub fn init_logging() {
    let level_filter = EnvFilter::builder()
        .with_default_directive(LevelFilter::INFO.into())
        .from_env_lossy();
    let target_filter = Targets::new()
        .with_default(LevelFilter::TRACE)
        // axum's trace events contain client addresses and parts of rejected bodies.
        .with_target("axum", LevelFilter::INFO)
        // PostgreSQL notes at every start that the migrations table exists.
        .with_target("sqlx::postgres::notice", LevelFilter::WARN);

    tracing_subscriber::registry()
        .with(fmt::layer().with_ansi(stdout().is_terminal()))
        .with(level_filter)
        .with(target_filter)
        .init();
}
