use lagepunkt_server::config::{Config, Environment};
use lagepunkt_server::mail::SmtpMailer;

use crate::support::app::REQUIRED_VARIABLES;

fn build_environment(name: &str, value: &str) -> Environment {
    let others = REQUIRED_VARIABLES
        .into_iter()
        .filter(|(other_name, _)| *other_name != name);
    Environment::new(others.chain([(name, value)]))
}

#[test]
fn error_names_the_variable() {
    let cases = [
        ("JWT_SECRET", ""),
        ("JWT_SECRET", "a-secret-of-only-31-bytes-12345"),
        ("PUBLIC_URL", "localhost:8080"),
        ("PUBLIC_URL", "https://example.com/lagepunkt"),
        ("CORS_ORIGINS", "*"),
        ("OPERATOR_EMAIL", "operator"),
        ("BIND_ADDRESS", "8080"),
        ("LEGAL_DIRECTORY", "missing-directory"),
        ("MEDIA_DIRECTORY", "missing-directory"),
        ("TRUSTED_PROXIES", "10.0.0.0/8, proxy"),
    ];

    for (name, value) in cases {
        let error = Config::from_environment(&build_environment(name, value))
            .err()
            .unwrap();

        assert!(error.to_string().starts_with(name), "{name}: {error}");
    }
}

#[test]
fn removes_the_trailing_slash_of_a_cors_origin() {
    let environment = build_environment("CORS_ORIGINS", "https://app.example.com/");

    let config = Config::from_environment(&environment).unwrap();

    assert_eq!(config.cors_origins, ["https://app.example.com"]);
}

#[tokio::test]
async fn smtp_url_must_require_tls_outside_loopback() {
    let cases = [
        ("smtp://user:secret@mail.example.com", false),
        ("smtp://mail.example.com?tls=opportunistic", false),
        ("smtp://mail.example.com?tls=required", true),
        ("smtps://user:secret@mail.example.com", true),
        ("smtp://localhost:2525", true),
        ("smtp://[::1]:2525", true),
    ];

    for (url, is_accepted) in cases {
        let mailer = SmtpMailer::from_environment(&build_environment("SMTP_URL", url));

        assert_eq!(mailer.is_ok(), is_accepted, "{url}");
    }
}

#[tokio::test]
async fn smtp_url_error_omits_the_password() {
    let environment = build_environment("SMTP_URL", "imap://user:secret@localhost");

    let error = SmtpMailer::from_environment(&environment).err().unwrap();

    assert!(!format!("{error:#}").contains("secret"));
}
