use std::io;
use std::net::SocketAddr;
use std::time::Duration;

pub type Result<T> = std::result::Result<T, Error>;

/// Every failure of start-up, a request or a mail delivery.
///
/// Log it with `Display`: the `Debug` output of a database error can contain the row.
#[derive(Debug, thiserror::Error)]
pub enum Error {
    #[error("cannot connect to DATABASE_URL: {0}")]
    DatabaseConnect(Box<Error>),
    #[error("the database at DATABASE_URL has the encoding {0}; expected UTF8")]
    DatabaseEncoding(String),
    #[error("cannot migrate the database at DATABASE_URL: {0}")]
    Migration(#[from] sqlx::migrate::MigrateError),
    #[error("cannot listen on BIND_ADDRESS {address}: {source}")]
    Bind {
        address: SocketAddr,
        source: io::Error,
    },
    #[error(transparent)]
    Io(#[from] io::Error),

    #[error("invalid request body: {0}")]
    InvalidBody(String),
    #[error("invalid {field}: {reason}")]
    InvalidField { field: String, reason: String },
    #[error("the request body exceeds {max_bytes} bytes")]
    BodyTooLarge { max_bytes: usize },
    #[error("Content-Type must be application/json")]
    UnsupportedMediaType,
    #[error("no route matches the request path")]
    NotFound,
    #[error("the route does not support the request method")]
    MethodNotAllowed,
    #[error("rate limit exceeded; retry after {retry_after_seconds} s")]
    RateLimited { retry_after_seconds: u64 },
    #[error("the request has no peer address")]
    MissingPeerAddress,

    #[error(transparent)]
    Database(#[from] sqlx::Error),
    #[error("the database did not respond within {0:?}")]
    DatabaseTimeout(Duration),

    #[error("cannot compose the mail: {0}")]
    MailComposition(#[from] lettre::error::Error),
    #[error("SMTP delivery failed: {0}")]
    Smtp(#[from] lettre::transport::smtp::Error),
    #[error("SMTP delivery timed out after {0:?}")]
    SmtpTimeout(Duration),
    #[error("the mail worker stopped: {0}")]
    MailWorker(#[from] tokio::task::JoinError),
}
