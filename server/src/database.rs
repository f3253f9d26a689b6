//! Migrations, the connection pool and its timeouts.

use std::time::Duration;

use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{ConnectOptions, Connection, PgPool};
use tokio::time::timeout;

use crate::{Error, Result};

const MAX_CONNECTIONS: u32 = 32;
// Both timeouts are below the app's 10 s request timeout, so the app receives the 503.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);
const OPERATION_TIMEOUT: Duration = Duration::from_secs(5);
const PING_AFTER_IDLE: Duration = Duration::from_millis(250);

/// Applies pending migrations. It bypasses the pool, which reports a refused connection as a
/// timeout.
pub async fn run_migrations(options: &PgConnectOptions) -> Result<()> {
    let mut connection = run_with_timeout(options.connect())
        .await
        .map_err(|error| Error::DatabaseConnect(Box::new(error)))?;
    sqlx::migrate!().run(&mut connection).await?;
    Ok(connection.close().await?)
}

pub fn create_pool(options: PgConnectOptions) -> PgPool {
    PgPoolOptions::new()
        .max_connections(MAX_CONNECTIONS)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        // Pinging only idle connections saves a round trip per request under load, and still
        // discards those that a database restart closed.
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > PING_AFTER_IDLE {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy_with(options)
}

pub async fn check_connection(pool: &PgPool) -> Result<()> {
    run_with_timeout(async { pool.acquire().await?.ping().await }).await
}

/// Limits the duration of `operation`. SQLx has no timeout for a database that stops responding
/// on an open connection.
pub async fn run_with_timeout<T>(operation: impl Future<Output = sqlx::Result<T>>) -> Result<T> {
    timeout(OPERATION_TIMEOUT, operation)
        .await
        .map_err(|_| Error::DatabaseTimeout(OPERATION_TIMEOUT))?
        .map_err(Error::Database)
}
