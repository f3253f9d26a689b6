use std::io;

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

use super::run_with_timeout;

#[derive(Clone, Copy, PartialEq)]
pub enum SmtpMode {
    Accept,
    /// Greets with 421 and closes the connection.
    Unavailable,
    /// Accepts the connection and never sends the greeting.
    Unresponsive,
    /// Replies 554 to a mail that contains this text.
    RejectContaining(&'static str),
    /// Records a mail, but sends the final reply only after the mode changes.
    DeferReply,
}

struct SmtpState {
    mode: SmtpMode,
    connection_count: usize,
    mails: Vec<String>,
}

/// An SMTP listener on loopback that records mail and fails on request.
pub struct FakeSmtpServer {
    url: String,
    state: watch::Sender<SmtpState>,
}

impl FakeSmtpServer {
    pub async fn start(mode: SmtpMode) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let state = watch::Sender::new(SmtpState {
            mode,
            connection_count: 0,
            mails: Vec::new(),
        });
        tokio::spawn(accept_connections(listener, state.clone()));
        Self { url, state }
    }

    /// Returns the variables that make a server send its mail here.
    pub fn get_environment(&self) -> Vec<(&str, &str)> {
        vec![
            ("SMTP_URL", &self.url),
            ("MAIL_FROM", "Limba <feedback@limba.test>"),
            ("MAIL_TO", "team@limba.test"),
        ]
    }

    pub fn set_mode(&self, mode: SmtpMode) {
        self.state.send_modify(|state| state.mode = mode);
    }

    pub async fn wait_for_connection(&self) {
        wait_for_state(&self.state, |state| state.connection_count > 0).await;
    }

    /// Returns all recorded mails once there are at least `count`.
    pub async fn wait_for_mails(&self, count: usize) -> Vec<String> {
        wait_for_state(&self.state, |state| state.mails.len() >= count).await;
        self.state.borrow().mails.clone()
    }
}

async fn wait_for_state(state: &watch::Sender<SmtpState>, condition: impl Fn(&SmtpState) -> bool) {
    run_with_timeout(state.subscribe().wait_for(condition))
        .await
        .unwrap();
}

async fn accept_connections(listener: TcpListener, state: watch::Sender<SmtpState>) {
    while let Ok((stream, _)) = listener.accept().await {
        tokio::spawn(handle_connection(stream, state.clone()));
    }
}

/// A connection keeps the mode that was set when it was accepted.
async fn handle_connection(stream: TcpStream, state: watch::Sender<SmtpState>) -> io::Result<()> {
    let mode = state.borrow().mode;
    state.send_modify(|state| state.connection_count += 1);
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();

    match mode {
        SmtpMode::Unavailable => return writer.write_all(b"421 unavailable\r\n").await,
        SmtpMode::Unresponsive => std::future::pending().await,
        _ => writer.write_all(b"220 ready\r\n").await?,
    }
    while let Some(command) = lines.next_line().await? {
        let reply = match command.as_str() {
            "DATA" => {
                writer.write_all(b"354 continue\r\n").await?;
                let mut mail = String::new();
                while let Some(line) = lines.next_line().await?
                    && line != "."
                {
                    mail.extend([line.strip_prefix('.').unwrap_or(&line), "\r\n"]);
                }
                receive_mail(mail, mode, &state).await
            }
            "QUIT" => "221 closing\r\n",
            _ => "250 ok\r\n",
        };
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}

async fn receive_mail(
    mail: String,
    mode: SmtpMode,
    state: &watch::Sender<SmtpState>,
) -> &'static str {
    if matches!(mode, SmtpMode::RejectContaining(text) if mail.contains(text)) {
        return "554 rejected\r\n";
    }
    state.send_modify(|state| state.mails.push(mail));
    wait_for_state(state, |state| state.mode != SmtpMode::DeferReply).await;
    "250 queued\r\n"
}
