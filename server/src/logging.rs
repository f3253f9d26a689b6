use std::env;
use std::io::{IsTerminal, stdout};

use tracing::level_filters::LevelFilter;
use tracing_subscriber::filter::Targets;
use tracing_subscriber::prelude::*;
use tracing_subscriber::{EnvFilter, fmt};

/// Logs to standard output at the level `info`, except where `RUST_LOG` sets another.
pub fn init_logging() {
    // A misspelt level such as `warning` parses as a target. Alone, it would disable all output.
    let directives = env::var(EnvFilter::DEFAULT_ENV).unwrap_or_default();
    let level_filter = EnvFilter::new(format!("info,{directives}"));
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
