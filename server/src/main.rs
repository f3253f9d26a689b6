use std::process::ExitCode;

use clap::Parser;
use limba_server::{Config, init_logging, run_server};

// Requests mostly wait for PostgreSQL, so one thread suffices and avoids cross-thread wake-ups.
#[tokio::main(flavor = "current_thread")]
async fn main() -> ExitCode {
    // Parsed before logging starts: SQLx logs unknown URL parameters, such as `sslpassword`.
    let config = Config::parse();
    init_logging();

    match run_server(config).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error}");
            ExitCode::FAILURE
        }
    }
}
