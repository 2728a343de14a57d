//! The settings of `serve`, read from environment variables.

use std::collections::HashMap;
use std::fmt::Display;
use std::net::SocketAddr;
use std::path::PathBuf;
use std::str::FromStr;

use anyhow::{Context, anyhow, ensure};
use axum::http::HeaderValue;
use ipnet::IpNet;
use lettre::Address;
use url::Url;

const MIN_JWT_SECRET_BYTES: usize = 32;
const DEFAULT_BIND_ADDRESS: ([u8; 4], u16) = ([127, 0, 0, 1], 8080);

#[derive(Clone)]
pub struct Config {
    pub jwt_secret: String,
    pub public_url: Url,
    pub operator_email: Address,
    pub bind_address: SocketAddr,
    pub media_directory: Option<PathBuf>,
    pub legal_directory: Option<PathBuf>,
    pub cors_origins: Vec<HeaderValue>,
    pub trusted_proxies: Vec<IpNet>,
}

impl Config {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        let jwt_secret: String = environment.parse_required("JWT_SECRET")?;
        ensure!(
            jwt_secret.len() >= MIN_JWT_SECRET_BYTES,
            "JWT_SECRET has {} bytes, expected at least {MIN_JWT_SECRET_BYTES}",
            jwt_secret.len()
        );
        Ok(Self {
            jwt_secret,
            public_url: environment.parse_required::<Origin>("PUBLIC_URL")?.0,
            operator_email: environment.parse_required("OPERATOR_EMAIL")?,
            bind_address: environment
                .parse_optional("BIND_ADDRESS")?
                .unwrap_or(DEFAULT_BIND_ADDRESS.into()),
            media_directory: environment.parse_directory("MEDIA_DIRECTORY")?,
            legal_directory: environment.parse_directory("LEGAL_DIRECTORY")?,
            cors_origins: parse_cors_origins(environment)?,
            trusted_proxies: environment.parse_list("TRUSTED_PROXIES")?,
        })
    }
}

/// An http(s) URL without a path.
struct Origin(Url);

impl FromStr for Origin {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        let url = Url::parse(text).ok().filter(|url| {
            matches!(url.scheme(), "http" | "https")
                && url.as_str() == url.origin().ascii_serialization() + "/"
        });
        url.map(Self)
            .context("expected an origin without a path, such as https://example.com")
    }
}

fn parse_cors_origins(environment: &Environment) -> anyhow::Result<Vec<HeaderValue>> {
    let origins = environment.parse_list("CORS_ORIGINS")?.into_iter();
    origins
        .map(|Origin(url)| Ok(url.origin().ascii_serialization().parse()?))
        .collect()
}

/// Environment variables by name. An empty variable counts as unset, and a later one wins.
pub struct Environment(HashMap<String, String>);

impl Environment {
    pub fn new(
        variables: impl IntoIterator<Item = (impl Into<String>, impl Into<String>)>,
    ) -> Self {
        let variables = variables
            .into_iter()
            .map(|(name, value)| (name.into(), value.into()));
        Self(
            variables
                .filter(|(_, value): &(String, String)| !value.is_empty())
                .collect(),
        )
    }

    pub fn parse_required<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<T> {
        self.parse_optional(name)?
            .with_context(|| format!("{name} is not set"))
    }

    pub fn parse_optional<T: FromStr<Err: Display>>(
        &self,
        name: &str,
    ) -> anyhow::Result<Option<T>> {
        self.0
            .get(name)
            .map(|value| parse_variable(name, value))
            .transpose()
    }

    fn parse_directory(&self, name: &str) -> anyhow::Result<Option<PathBuf>> {
        let directory: Option<PathBuf> = self.parse_optional(name)?;
        if let Some(path) = &directory {
            ensure!(
                path.is_dir(),
                "{name} is invalid: {} is not a directory",
                path.display()
            );
        }
        Ok(directory)
    }

    fn parse_list<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<Vec<T>> {
        let items = self
            .0
            .get(name)
            .into_iter()
            .flat_map(|value| value.split(','));
        items
            .map(|item| parse_variable(name, item.trim()))
            .collect()
    }
}

/// The error leaves `value` out, because it may hold a password.
fn parse_variable<T: FromStr<Err: Display>>(name: &str, value: &str) -> anyhow::Result<T> {
    value
        .parse()
        .map_err(|error| anyhow!("{name} is invalid: {error}"))
}
