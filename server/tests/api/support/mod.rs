mod database;
mod database_proxy;
mod requests;
mod server;
mod smtp;

use std::time::Duration;

pub use database::{
    count_blocked_queries, count_feedback, count_mailed, fetch_messages, lock_feedback_table,
};
pub use database_proxy::DatabaseProxy;
pub use requests::{assert_error, build_item, build_item_with, get_id};
pub use server::{TestServer, build_command, get_database_url, store_pending_items};
pub use smtp::{FakeSmtpServer, SmtpMode};
use tokio::time::{sleep, timeout};

/// Only a failing test waits this long.
const WAIT_TIMEOUT: Duration = Duration::from_mins(1);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

pub async fn wait_until(mut condition: impl AsyncFnMut() -> bool) {
    run_with_timeout(async {
        while !condition().await {
            sleep(POLL_INTERVAL).await;
        }
    })
    .await;
}

pub async fn run_with_timeout<T>(future: impl Future<Output = T>) -> T {
    timeout(WAIT_TIMEOUT, future)
        .await
        .expect("the future should complete within WAIT_TIMEOUT")
}
