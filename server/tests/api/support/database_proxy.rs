use sqlx::PgPool;
use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream};
use tokio::task::{JoinHandle, JoinSet};
use tokio_util::sync::CancellationToken;
use url::Url;

use super::get_database_url;

/// A TCP proxy in front of PostgreSQL. Stopping it makes the database unreachable for one server.
pub struct DatabaseProxy {
    pub url: Url,
    shutdown: CancellationToken,
    task: JoinHandle<()>,
}

impl DatabaseProxy {
    pub async fn start(pool: &PgPool) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mut url = get_database_url(pool);
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port()))
            .unwrap();

        let options = pool.connect_options();
        let upstream_address = (options.get_host().to_owned(), options.get_port());
        let shutdown = CancellationToken::new();
        let task = tokio::spawn(forward_connections(
            listener,
            upstream_address,
            shutdown.clone(),
        ));
        Self {
            url,
            shutdown,
            task,
        }
    }

    /// Closes the listener and every open connection.
    pub async fn stop(self) {
        self.shutdown.cancel();
        self.task.await.unwrap();
    }
}

async fn forward_connections(
    listener: TcpListener,
    upstream_address: (String, u16),
    shutdown: CancellationToken,
) {
    let mut connections = JoinSet::new();
    while let Some(Ok((mut client, _))) = shutdown.run_until_cancelled(listener.accept()).await {
        let mut upstream = TcpStream::connect(&upstream_address).await.unwrap();
        connections.spawn(async move { copy_bidirectional(&mut client, &mut upstream).await });
    }
    connections.shutdown().await;
}
