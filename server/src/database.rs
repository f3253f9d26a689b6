//! Start-up checks, migrations, the connection pool and its timeouts.

use std::time::Duration;

use scopeguard::ScopeGuard;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{ConnectOptions, Connection, PgConnection, PgPool};
use tokio::time::timeout;

use crate::{Error, Result};

const MAX_CONNECTIONS: u32 = 32;
// Their sum is below the app's 10 s request timeout, so the app receives the 503.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);
const OPERATION_TIMEOUT: Duration = Duration::from_secs(5);

const PING_AFTER_IDLE: Duration = Duration::from_millis(250);
const PING_TIMEOUT: Duration = Duration::from_secs(1);

/// Checks the encoding and applies pending migrations. It bypasses the pool, which reports a
/// refused connection as a timeout.
pub async fn prepare_database(options: &PgConnectOptions) -> Result<()> {
    let mut connection = run_with_timeout(options.connect())
        .await
        .map_err(|error| Error::DatabaseConnect(Box::new(error)))?;
    check_encoding(&mut connection).await?;
    sqlx::migrate!().run(&mut connection).await?;
    Ok(connection.close().await?)
}

async fn check_encoding(connection: &mut PgConnection) -> Result<()> {
    let query = sqlx::query_scalar!(r#"SELECT current_setting('server_encoding') AS "encoding!""#);
    let encoding = run_with_timeout(query.fetch_one(connection)).await?;
    match encoding.as_str() {
        // SQL_ASCII stores the UTF-8 bytes without conversion.
        "UTF8" | "SQL_ASCII" => Ok(()),
        _ => Err(Error::DatabaseEncoding(encoding)),
    }
}

/// `max_idle_in_transaction` is the longest pause between two statements of a transaction.
pub fn create_pool(options: PgConnectOptions, max_idle_in_transaction: Duration) -> PgPool {
    PgPoolOptions::new()
        .max_connections(MAX_CONNECTIONS)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .after_connect(move |connection, _| {
            Box::pin(set_session_timeouts(connection, max_idle_in_transaction))
        })
        // Pinging only idle connections saves a round trip per request under load, and still
        // discards those that a restart or failover of the database broke.
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                Ok(metadata.idle_for <= PING_AFTER_IDLE || is_responsive(connection).await)
            })
        })
        .connect_lazy_with(options)
}

/// PostgreSQL may take hours to detect a lost client. These timeouts end its statement and release
/// its row lock before that.
async fn set_session_timeouts(
    connection: &mut PgConnection,
    max_idle_in_transaction: Duration,
) -> sqlx::Result<()> {
    let idle_timeout = max_idle_in_transaction + OPERATION_TIMEOUT;
    sqlx::query!(
        "SELECT set_config('statement_timeout', $1, false) AS statement_timeout,
                set_config('idle_in_transaction_session_timeout', $2, false) AS idle_timeout",
        OPERATION_TIMEOUT.as_millis().to_string(),
        idle_timeout.as_millis().to_string(),
    )
    .fetch_one(connection)
    .await?;
    Ok(())
}

async fn is_responsive(connection: &mut PgConnection) -> bool {
    matches!(timeout(PING_TIMEOUT, connection.ping()).await, Ok(Ok(())))
}

pub async fn check_connection(pool: &PgPool) -> Result<()> {
    run_with_connection(pool, async |connection| {
        run_with_timeout(connection.ping()).await
    })
    .await
}

/// Closes the connection if `operation` fails or is cancelled. The pool pings a returned connection
/// with no timeout, so an unresponsive one would count towards `MAX_CONNECTIONS` indefinitely.
pub async fn run_with_connection<T>(
    pool: &PgPool,
    operation: impl AsyncFnOnce(&mut PgConnection) -> Result<T>,
) -> Result<T> {
    let mut guard = scopeguard::guard(pool.acquire().await?, |mut connection| {
        connection.close_on_drop();
    });
    let output = operation(&mut guard).await?;
    // Returns the connection to the pool.
    drop(ScopeGuard::into_inner(guard));
    Ok(output)
}

/// Limits the duration of `operation`. SQLx has no timeout for a database that stops responding
/// on an open connection.
pub async fn run_with_timeout<T>(operation: impl Future<Output = sqlx::Result<T>>) -> Result<T> {
    timeout(OPERATION_TIMEOUT, operation)
        .await
        .map_err(|_| Error::DatabaseTimeout(OPERATION_TIMEOUT))?
        .map_err(Error::Database)
}
