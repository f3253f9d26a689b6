//! Receives feedback from the Limba app, stores it in PostgreSQL and forwards it by mail.

mod config;
mod database;
mod error;
mod feedback;
mod http;
mod logging;
mod mail;
mod outbox;
mod server;

pub use config::Config;
pub use error::{Error, Result};
pub use http::build_openapi;
pub use logging::init_logging;
pub use server::run_server;
