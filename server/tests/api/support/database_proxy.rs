use std::future::pending;

use sqlx::PgPool;
use tokio::io::{copy, copy_bidirectional, sink};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;
use tokio::task::{JoinHandle, JoinSet};
use tokio_util::sync::CancellationToken;
use url::Url;

use super::{get_database_url, run_with_timeout};

/// A TCP proxy in front of PostgreSQL. Stopping it makes the database unreachable for one server.
pub struct DatabaseProxy {
    pub url: Url,
    stall_signal: watch::Sender<()>,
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
        let stall_signal = watch::Sender::new(());
        let shutdown = CancellationToken::new();
        let task = tokio::spawn(forward_connections(
            listener,
            upstream_address,
            stall_signal.clone(),
            shutdown.clone(),
        ));
        Self {
            url,
            stall_signal,
            shutdown,
            task,
        }
    }

    /// Stops forwarding on the open connections without closing them, as a failover or a firewall
    /// can. New connections are forwarded.
    pub fn stall_connections(&self) {
        self.stall_signal.send(()).unwrap();
    }

    /// Returns once the server has closed all its connections.
    pub async fn wait_for_disconnection(&self) {
        run_with_timeout(self.stall_signal.closed()).await;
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
    stall_signal: watch::Sender<()>,
    shutdown: CancellationToken,
) {
    let mut connections = JoinSet::new();
    while let Some(Ok((client, _))) = shutdown.run_until_cancelled(listener.accept()).await {
        let upstream = TcpStream::connect(&upstream_address).await.unwrap();
        connections.spawn(forward_connection(
            client,
            upstream,
            stall_signal.subscribe(),
        ));
    }
    connections.shutdown().await;
}

/// Drops `stall_receiver` when the client disconnects. A stalled `upstream` stays open.
async fn forward_connection(
    mut client: TcpStream,
    mut upstream: TcpStream,
    mut stall_receiver: watch::Receiver<()>,
) {
    tokio::select! {
        biased;
        _ = stall_receiver.changed() => {}
        _ = copy_bidirectional(&mut client, &mut upstream) => return,
    }
    copy(&mut client, &mut sink()).await.ok();
    drop(stall_receiver);
    pending::<()>().await;
}
