//! Black-box tests. Each one runs the server binary against its own PostgreSQL database.

mod configuration;
mod cors;
mod database_outage;
mod error_responses;
mod feedback;
mod logging;
mod mail_content;
mod mail_delivery;
mod openapi;
mod rate_limit;
mod shutdown;
mod support;
mod validation;
