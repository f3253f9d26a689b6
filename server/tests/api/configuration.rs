use reqwest::StatusCode;
use sqlx::{AssertSqlSafe, PgPool, raw_sql};
use tokio::net::TcpListener;
use tokio::process::Command;
use uuid::Uuid;

use crate::support::{TestServer, build_command, get_database_url, run_with_timeout};

#[tokio::test]
async fn requires_the_database_url() {
    let output = capture_failure(&mut build_command()).await;

    assert!(output.contains("DATABASE_URL"), "output: {output}");
}

#[tokio::test]
async fn requires_both_mailboxes_with_an_smtp_url() {
    let output = capture_failure(build_command().env("SMTP_URL", "smtp://localhost")).await;

    assert!(output.contains("MAIL_FROM"), "output: {output}");
    assert!(output.contains("MAIL_TO"), "output: {output}");
}

#[tokio::test]
async fn names_the_variable_that_has_an_invalid_value() {
    for (name, value) in [
        ("DATABASE_URL", "mysql://localhost/limba"),
        ("BIND_ADDRESS", "8080"),
        ("SMTP_URL", "https://localhost"),
        ("SMTP_TIMEOUT_SECONDS", "0"),
        ("MAIL_FROM", "feedback"),
        ("MAIL_TO", "team"),
        ("RATE_LIMIT_PER_MINUTE", "0"),
        ("TRUSTED_PROXIES", "true"),
        ("CORS_ALLOWED_ORIGINS", "*"),
        ("CORS_ALLOWED_ORIGINS", "http://localhost/path"),
    ] {
        let output = capture_failure(build_command().env(name, value)).await;

        assert!(output.contains("invalid value"), "output: {output}");
        assert!(output.contains(name), "output: {output}");
    }
}

#[tokio::test]
async fn rejects_an_smtp_password_without_mandatory_tls() {
    for url in [
        "smtp://user:secret@localhost",
        "smtp://user:secret@localhost?tls=opportunistic",
    ] {
        let output = capture_failure(build_command().env("SMTP_URL", url)).await;

        assert!(output.contains("requires TLS"), "output: {output}");
    }
}

#[sqlx::test]
async fn accepts_an_smtp_password_with_mandatory_tls(pool: PgPool) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let address = listener.local_addr().unwrap();

    for url in [
        format!("smtps://user:secret@{address}"),
        format!("smtp://user:secret@{address}?tls=required"),
    ] {
        let environment = [
            ("SMTP_URL", url.as_str()),
            ("MAIL_FROM", "feedback@limba.test"),
            ("MAIL_TO", "team@limba.test"),
        ];
        let server = TestServer::start_with(&pool, &environment).await;

        assert_eq!(server.get_path("/health").await.status(), StatusCode::OK);
    }
}

#[tokio::test]
async fn omits_the_password_of_an_invalid_url() {
    for (name, url) in [
        ("DATABASE_URL", "postgres://user:secret@localhost:port"),
        ("DATABASE_URL", "postgres://user:secret@localhost?sslmode=x"),
        ("DATABASE_URL", "host=localhost password=secret"),
        ("SMTP_URL", "smtp://user:secret@localhost"),
        ("SMTP_URL", "smtps://user:secret#1@localhost"),
        ("SMTP_URL", "smtps://localhost:12/secret@localhost"),
        ("SMTP_URL", "user:secret@localhost"),
    ] {
        let output = capture_failure(build_command().env(name, url)).await;

        assert!(output.contains("invalid value"), "output: {output}");
        assert!(!output.contains("secret"), "output: {output}");
    }
}

#[tokio::test]
async fn omits_passwords_from_the_help_text() {
    let output = build_command()
        .env("DATABASE_URL", "postgres://user:secret@localhost")
        .env("SMTP_URL", "smtps://user:secret@localhost")
        .arg("--help")
        .output()
        .await
        .unwrap();

    let help = String::from_utf8(output.stdout).unwrap();
    assert!(help.contains("SMTP_URL"), "help: {help}");
    assert!(!help.contains("secret"), "help: {help}");
}

#[tokio::test]
async fn reports_a_failed_database_connection_without_its_passwords() {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let address = listener.local_addr().unwrap();
    let url = format!("postgres://user:secret@{address}?sslpassword=secret");
    tokio::spawn(async move { drop(listener.accept().await) });

    let output = capture_failure(build_command().env("DATABASE_URL", url.as_str())).await;

    assert!(
        output.contains("cannot connect to DATABASE_URL"),
        "output: {output}"
    );
    assert!(!output.contains("secret"), "output: {output}");
}

#[sqlx::test(migrations = false)]
async fn rejects_a_database_that_cannot_store_unicode(pool: PgPool) {
    let execute_sql = async |sql: String| raw_sql(AssertSqlSafe(sql)).execute(&pool).await.unwrap();
    let name = format!("limba_latin1_{}", Uuid::new_v4().simple());
    execute_sql(format!(
        "CREATE DATABASE {name} ENCODING LATIN1 LOCALE 'C' TEMPLATE template0"
    ))
    .await;
    let mut url = get_database_url(&pool);
    url.set_path(&name);

    let output = capture_failure(build_command().env("DATABASE_URL", url.as_str())).await;

    execute_sql(format!("DROP DATABASE {name} WITH (FORCE)")).await;
    assert!(
        output.contains("DATABASE_URL has the encoding LATIN1"),
        "output: {output}"
    );
}

#[sqlx::test]
async fn reports_a_bind_address_that_is_in_use(pool: PgPool) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let mut command = build_command();
    command
        .env("DATABASE_URL", get_database_url(&pool).as_str())
        .env("BIND_ADDRESS", listener.local_addr().unwrap().to_string());

    let output = capture_failure(&mut command).await;

    assert!(output.contains("BIND_ADDRESS"), "output: {output}");
}

/// Asserts that `command` fails, and returns its standard output and standard error.
async fn capture_failure(command: &mut Command) -> String {
    let output = run_with_timeout(command.output()).await.unwrap();
    assert!(!output.status.success());
    String::from_utf8([output.stdout, output.stderr].concat()).unwrap()
}
