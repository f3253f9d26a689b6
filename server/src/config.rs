use std::ffi::OsStr;
use std::net::{IpAddr, SocketAddr};
use std::num::{NonZeroU16, NonZeroU32};
use std::time::Duration;

use axum::BoxError;
use axum::http::HeaderValue;
use clap::builder::{StringValueParser, TypedValueParser};
use clap::error::ErrorKind;
use clap::{Arg, Command, Parser};
use ipnet::IpNet;
use lettre::message::Mailbox;
use sqlx::ConnectOptions;
use sqlx::postgres::PgConnectOptions;
use url::Url;

use crate::mail::SmtpTransport;

/// Receives feedback from the Limba app and forwards it to the team by mail.
// Does not derive `Debug`, because two fields contain passwords.
#[derive(Parser)]
#[command(version)]
pub struct Config {
    /// PostgreSQL connection URL
    #[arg(
        long = "database-url",
        env = "DATABASE_URL",
        value_name = "DATABASE_URL",
        value_parser = SecretUrlParser(parse_database_url),
        hide_env_values = true
    )]
    pub database_options: PgConnectOptions,

    /// IP address and port to listen on; port 0 selects a free port
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,

    /// URL of the mail relay; without it, feedback is stored and stays pending
    #[arg(
        long = "smtp-url",
        env = "SMTP_URL",
        value_name = "SMTP_URL",
        value_parser = SecretUrlParser(parse_smtp_url),
        hide_env_values = true,
        requires_all = ["mail_from", "mail_to"]
    )]
    pub smtp_transport: Option<SmtpTransport>,

    /// Time limit for sending one mail, from connecting to the relay's last reply
    #[arg(long, env, default_value = "20")]
    pub smtp_timeout_seconds: NonZeroU16,

    /// Sender of feedback mail
    #[arg(long, env)]
    pub mail_from: Option<Mailbox>,

    /// Recipient of feedback mail
    #[arg(long, env)]
    pub mail_to: Option<Mailbox>,

    /// Feedback requests allowed per client address and minute
    #[arg(long, env, default_value = "30")]
    pub rate_limit_per_minute: NonZeroU32,

    /// Comma-separated addresses or CIDR ranges of proxies whose X-Forwarded-For is trusted
    #[arg(long, env, value_delimiter = ',', value_parser = parse_network)]
    pub trusted_proxies: Vec<IpNet>,

    /// Comma-separated browser origins that may call the API; the phone app needs none
    #[arg(long, env, value_delimiter = ',', value_parser = parse_origin)]
    pub cors_allowed_origins: Vec<HeaderValue>,
}

impl Config {
    pub fn smtp_timeout(&self) -> Duration {
        Duration::from_secs(self.smtp_timeout_seconds.get().into())
    }
}

/// Parses a URL that may contain a password. clap's own parsers quote an invalid value in the
/// error message; this one does not.
#[derive(Clone)]
struct SecretUrlParser<T>(fn(&Url) -> Result<T, BoxError>);

impl<T: Clone + Send + Sync + 'static> TypedValueParser for SecretUrlParser<T> {
    type Value = T;

    fn parse_ref(
        &self,
        command: &Command,
        argument: Option<&Arg>,
        value: &OsStr,
    ) -> Result<T, clap::Error> {
        let text = StringValueParser::new().parse_ref(command, argument, value)?;
        parse_connection_url(&text)
            .and_then(|url| self.0(&url))
            .map_err(|error| {
                let name = argument.map(Arg::to_string).unwrap_or_default();
                let message = format!("invalid value for '{name}': {error}\n");
                clap::Error::raw(ErrorKind::ValueValidation, message)
            })
    }
}

fn parse_connection_url(text: &str) -> Result<Url, BoxError> {
    match Url::parse(text) {
        // After an unescaped "/" in the password, the user name is parsed as the host and the rest
        // of the password as the path, which lettre and SQLx would send to that host.
        Ok(url) if !url.path().contains('@') => Ok(url),
        _ => Err("expected a URL, with reserved characters in the password percent-encoded".into()),
    }
}

fn parse_database_url(url: &Url) -> Result<PgConnectOptions, BoxError> {
    if !matches!(url.scheme(), "postgres" | "postgresql") {
        return Err("the scheme must be postgres:// or postgresql://".into());
    }
    Ok(PgConnectOptions::from_url(url)?)
}

fn parse_smtp_url(url: &Url) -> Result<SmtpTransport, BoxError> {
    let is_tls_required = url.scheme() == "smtps" || url.query() == Some("tls=required");
    if url.password().is_some() && !is_tls_required {
        return Err("a password requires TLS: use smtps:// or append ?tls=required".into());
    }
    Ok(SmtpTransport::from_url(url.as_str())?.build())
}

fn parse_network(text: &str) -> Result<IpNet, ipnet::AddrParseError> {
    let text = text.trim();
    text.parse::<IpAddr>()
        .map(IpNet::from)
        .or_else(|_| text.parse())
}

fn parse_origin(text: &str) -> Result<HeaderValue, BoxError> {
    match Url::parse(text) {
        Ok(url) if matches!(url.scheme(), "http" | "https") && url.path() == "/" => {
            Ok(url.origin().ascii_serialization().try_into()?)
        }
        _ => Err("expected an origin such as http://localhost:8082".into()),
    }
}
