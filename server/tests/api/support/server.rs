use std::process::{ExitStatus, Stdio};

use reqwest::{Client, Method, RequestBuilder, Response, StatusCode};
use rustix::process::{Pid, Signal, kill_process};
use serde_json::Value;
use sqlx::{ConnectOptions, PgPool};
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::{Child, ChildStdout, Command};
use tokio::sync::watch;
use url::Url;

use super::{WAIT_TIMEOUT, run_with_timeout};

const LISTENING_PREFIX: &str = "listening on ";

/// A server process on a free port. Dropping it sends SIGKILL.
pub struct TestServer {
    process: Child,
    log: watch::Receiver<String>,
    base_url: String,
    client: Client,
}

impl TestServer {
    pub async fn start(pool: &PgPool) -> Self {
        Self::start_with(pool, &[]).await
    }

    pub async fn start_with(pool: &PgPool, environment: &[(&str, &str)]) -> Self {
        let mut process = build_command()
            .env("DATABASE_URL", get_database_url(pool).as_str())
            .envs(environment.iter().copied())
            .stdout(Stdio::piped())
            .spawn()
            .unwrap();
        let log = capture_log(process.stdout.take().unwrap());

        let startup_log = wait_for_text(log.clone(), LISTENING_PREFIX).await;
        let (_, base_url) = startup_log
            .lines()
            .find_map(|line| line.split_once(LISTENING_PREFIX))
            .unwrap();
        Self {
            process,
            log,
            base_url: base_url.to_owned(),
            client: Client::builder()
                .no_proxy()
                .timeout(WAIT_TIMEOUT)
                .build()
                .unwrap(),
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client
            .request(method, format!("{}{path}", self.base_url))
    }

    pub fn build_feedback_request(&self, item: &Value) -> RequestBuilder {
        self.build_request(Method::POST, "/feedback").json(item)
    }

    pub async fn get_path(&self, path: &str) -> Response {
        self.build_request(Method::GET, path).send().await.unwrap()
    }

    pub async fn post_feedback(&self, item: &Value) -> Response {
        self.build_feedback_request(item).send().await.unwrap()
    }

    /// Posts `item` and asserts that the server stored it.
    pub async fn create_feedback(&self, item: &Value) {
        let response = self.post_feedback(item).await;
        assert_eq!(response.status(), StatusCode::CREATED, "item: {item}");
    }

    /// Returns the log once it contains `text`.
    pub async fn wait_for_log(&self, text: &str) -> String {
        wait_for_text(self.log.clone(), text).await
    }

    pub fn send_signal(&self, signal: Signal) {
        let pid = Pid::from_raw(self.process.id().unwrap().cast_signed()).unwrap();
        kill_process(pid, signal).unwrap();
    }

    pub async fn wait_for_exit(mut self) -> ExitStatus {
        run_with_timeout(self.process.wait()).await.unwrap()
    }
}

/// Stores `items` through a server without `SMTP_URL`, so the next server's first poll finds them.
pub async fn store_pending_items(pool: &PgPool, items: impl IntoIterator<Item = &Value>) {
    let server = TestServer::start(pool).await;
    for item in items {
        server.create_feedback(item).await;
    }
}

/// Builds a command for the server binary that inherits no environment variable.
pub fn build_command() -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_limba-server"));
    command
        .env_clear()
        .env("BIND_ADDRESS", "127.0.0.1:0")
        .kill_on_drop(true);
    command
}

pub fn get_database_url(pool: &PgPool) -> Url {
    pool.connect_options().to_url_lossy()
}

fn capture_log(stdout: ChildStdout) -> watch::Receiver<String> {
    let (sender, receiver) = watch::channel(String::new());
    tokio::spawn(async move {
        let mut lines = BufReader::new(stdout).lines();
        while let Ok(Some(line)) = lines.next_line().await {
            sender.send_modify(|log| log.extend([&line, "\n"]));
        }
    });
    receiver
}

async fn wait_for_text(mut log: watch::Receiver<String>, text: &str) -> String {
    run_with_timeout(log.wait_for(|log| log.contains(text)))
        .await
        .unwrap_or_else(|_| panic!("the server exited without logging {text:?}"))
        .clone()
}
