//! Settings from the environment. An error names the variable and never repeats its value.

use std::collections::HashMap;
use std::fmt::Display;
use std::net::{IpAddr, SocketAddr};
use std::num::NonZeroU32;
use std::path::PathBuf;
use std::str::FromStr;

use anyhow::{Context, Result, anyhow, ensure};
use axum::http::HeaderValue;
use ipnet::IpNet;
use lettre::message::Mailbox;
use url::Url;

const MIN_JWT_SECRET_BYTES: usize = 32;
const DEFAULT_IOS_TOPIC: &str = "vn.quanlive.app";
const DEFAULT_POOL_SIZE: u32 = 8;

pub struct Config {
    pub database_url: Url,
    pub database_pool_size: u32,
    pub jwt_secret: String,
    pub bind_address: SocketAddr,
    pub public_url: Url,
    pub smtp_url: Url,
    pub mail_from: Mailbox,
    pub upload_directory: PathBuf,
    pub push_relay_url: Option<Url>,
    pub push_ios_topic: String,
    pub cors_allowed_origins: Vec<HeaderValue>,
    pub trusted_proxies: Vec<IpNet>,
}

impl Config {
    pub fn from_environment(environment: &Environment) -> Result<Self> {
        let jwt_secret: String = environment.parse_required("JWT_SECRET")?;
        ensure!(
            jwt_secret.len() >= MIN_JWT_SECRET_BYTES,
            "JWT_SECRET has {} bytes, expected at least {MIN_JWT_SECRET_BYTES}",
            jwt_secret.len()
        );
        Ok(Self {
            database_url: environment.parse_database_url()?,
            database_pool_size: environment
                .parse_optional("DATABASE_POOL_SIZE")?
                .map_or(DEFAULT_POOL_SIZE, NonZeroU32::get),
            jwt_secret,
            bind_address: environment.parse_required("BIND_ADDRESS")?,
            public_url: environment.parse_url("PUBLIC_URL", &["http", "https"])?,
            smtp_url: environment.parse_url("SMTP_URL", &["smtp", "smtps"])?,
            mail_from: environment.parse_required("MAIL_FROM")?,
            upload_directory: environment.parse_required("UPLOAD_DIRECTORY")?,
            push_relay_url: environment
                .get_value("PUSH_RELAY_URL")
                .map(|_| environment.parse_url("PUSH_RELAY_URL", &["http", "https"]))
                .transpose()?,
            push_ios_topic: environment
                .get_value("PUSH_IOS_TOPIC")
                .unwrap_or(DEFAULT_IOS_TOPIC)
                .into(),
            cors_allowed_origins: environment.parse_list("CORS_ALLOWED_ORIGINS", parse_origin)?,
            trusted_proxies: environment.parse_list("TRUSTED_PROXIES", parse_network)?,
        })
    }
}

pub struct Environment(pub HashMap<String, String>);

impl Environment {
    pub fn from_process() -> Self {
        Self(std::env::vars().collect())
    }

    pub fn parse_database_url(&self) -> Result<Url> {
        self.parse_url("DATABASE_URL", &["postgres", "postgresql"])
    }

    /// A blank variable counts as unset.
    fn get_value(&self, name: &str) -> Option<&str> {
        let value = self.0.get(name)?.trim();
        (!value.is_empty()).then_some(value)
    }

    fn parse_optional<T: FromStr<Err: Display>>(&self, name: &str) -> Result<Option<T>> {
        let parsed = self.get_value(name).map(str::parse).transpose();
        parsed.map_err(|error| anyhow!("{name} is invalid: {error}"))
    }

    fn parse_required<T: FromStr<Err: Display>>(&self, name: &str) -> Result<T> {
        self.parse_optional(name)?
            .with_context(|| format!("{name} is not set"))
    }

    fn parse_url(&self, name: &str, schemes: &[&str]) -> Result<Url> {
        let url: Url = self.parse_required(name)?;
        ensure!(
            schemes.contains(&url.scheme()),
            "{name} is invalid: expected the scheme {}",
            schemes.join(" or ")
        );
        Ok(url)
    }

    fn parse_list<T>(&self, name: &str, parse_item: fn(&str) -> Result<T>) -> Result<Vec<T>> {
        let items = self
            .get_value(name)
            .unwrap_or_default()
            .split(',')
            .map(str::trim);
        items
            .filter(|item| !item.is_empty())
            .map(|item| parse_item(item).with_context(|| format!("{name} is invalid")))
            .collect()
    }
}

fn parse_origin(text: &str) -> Result<HeaderValue> {
    let origin = Url::parse(text)?.origin();
    ensure!(
        origin.is_tuple(),
        "expected an origin such as https://example.com"
    );
    Ok(origin.ascii_serialization().parse()?)
}

fn parse_network(text: &str) -> Result<IpNet> {
    Ok(text
        .parse::<IpAddr>()
        .map(IpNet::from)
        .or_else(|_| text.parse())?)
}
