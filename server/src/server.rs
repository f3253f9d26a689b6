//! Start-up and graceful shutdown.

use std::net::SocketAddr;
use std::time::Duration;

use axum::Router;
use sqlx::PgPool;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio::time::sleep;
use tokio_util::sync::CancellationToken;
use tracing::{info, warn};

use crate::database::{create_pool, prepare_database};
use crate::http::build_router;
use crate::mail::{Mailer, run_mail_worker};
use crate::{Config, Error, Result};

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(8);

/// Migrates the database, then serves the API and mails feedback until SIGINT or SIGTERM.
///
/// # Errors
///
/// Fails if the database is unreachable, is not UTF-8 or cannot be migrated, if
/// `config.bind_address` cannot be bound, or if the mail worker panics.
pub async fn run_server(config: Config) -> Result<()> {
    prepare_database(&config.database_options).await?;
    // The mail worker's transaction is idle while it sends.
    let pool = create_pool(config.database_options.clone(), config.smtp_timeout());
    let router = build_router(&config, pool.clone());
    let shutdown = register_shutdown_signals()?;

    let services = async {
        tokio::try_join!(
            serve_http(config.bind_address, router, shutdown.clone()),
            deliver_mail(pool, Mailer::from_config(&config), shutdown.clone()),
        )
    };
    tokio::select! {
        result = services => { result?; }
        () = wait_for_shutdown_timeout(&shutdown) => {
            warn!("shutdown timed out after {SHUTDOWN_TIMEOUT:?}; unfinished mail stays pending");
        }
    }
    Ok(())
}

async fn serve_http(
    address: SocketAddr,
    router: Router,
    shutdown: CancellationToken,
) -> Result<()> {
    let listener = TcpListener::bind(address)
        .await
        .map_err(|source| Error::Bind { address, source })?;
    info!("listening on http://{}", listener.local_addr()?);

    let service = router.into_make_service_with_connect_info::<SocketAddr>();
    axum::serve(listener, service)
        .with_graceful_shutdown(shutdown.cancelled_owned())
        .await?;
    Ok(())
}

async fn deliver_mail(
    pool: PgPool,
    mailer: Option<Mailer>,
    shutdown: CancellationToken,
) -> Result<()> {
    let Some(mailer) = mailer else {
        warn!("SMTP_URL is not set: feedback is stored and stays pending");
        return Ok(());
    };
    tokio::spawn(async move { run_mail_worker(&pool, &mailer, &shutdown).await }).await?;
    Ok(())
}

/// Returns a token that SIGINT or SIGTERM cancels.
fn register_shutdown_signals() -> Result<CancellationToken> {
    let shutdown = CancellationToken::new();
    for kind in [SignalKind::interrupt(), SignalKind::terminate()] {
        let mut signals = signal(kind)?;
        let shutdown = shutdown.clone();
        tokio::spawn(async move {
            signals.recv().await;
            shutdown.cancel();
            info!("shutting down");
        });
    }
    Ok(shutdown)
}

async fn wait_for_shutdown_timeout(shutdown: &CancellationToken) {
    shutdown.cancelled().await;
    sleep(SHUTDOWN_TIMEOUT).await;
}
