use std::collections::HashMap;
use std::sync::{Arc, Mutex};

use chrono::{DateTime, TimeDelta, Utc};
use quanlive_server::clock::Clock;
use quanlive_server::config::{Config, Environment};
use quanlive_server::server::Server;
use quanlive_server::state::AppState;
use serde_json::json;
use tempfile::TempDir;
use tokio::task::JoinSet;
use uuid::Uuid;

use super::client::{Client, Response};
use super::database::TestDatabase;
use super::mail::TestSmtpServer;

/// Noon on a Monday in Vietnam. The clock stands still until a test moves it.
pub const START_TIME: &str = "2027-01-11T12:00:00+07:00";
pub const PASSWORD: &str = "correct horse";

pub struct TestClock(Mutex<DateTime<Utc>>);

impl TestClock {
    pub fn advance(&self, duration: TimeDelta) {
        *self.0.lock().unwrap() += duration;
    }

    pub fn set_time(&self, time: &str) {
        *self.0.lock().unwrap() = time.parse().unwrap();
    }
}

impl Clock for TestClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}

/// One instance on loopback. Scheduled jobs do not run: a test calls the one that it needs.
pub struct TestServer {
    pub state: AppState,
    pub clock: Arc<TestClock>,
    pub anonymous: Client,
    pub smtp: TestSmtpServer,
    _task: JoinSet<anyhow::Result<()>>,
    pub database: Arc<TestDatabase>,
    upload_directory: Arc<TempDir>,
}

impl TestServer {
    pub async fn start() -> Self {
        Self::start_with_settings(&[]).await
    }

    pub async fn start_with_settings(settings: &[(&str, &str)]) -> Self {
        let database = Arc::new(TestDatabase::create_migrated().await);
        let clock = Arc::new(TestClock(Mutex::new(START_TIME.parse().unwrap())));
        Self::start_instance(database, Arc::new(TempDir::new().unwrap()), clock, settings).await
    }

    /// Another instance with the same database, upload directory and clock.
    pub async fn start_peer(&self, settings: &[(&str, &str)]) -> Self {
        Self::start_instance(
            self.database.clone(),
            self.upload_directory.clone(),
            self.clock.clone(),
            settings,
        )
        .await
    }

    async fn start_instance(
        database: Arc<TestDatabase>,
        upload_directory: Arc<TempDir>,
        clock: Arc<TestClock>,
        settings: &[(&str, &str)],
    ) -> Self {
        let mut variables = build_settings(&database, &upload_directory);
        let smtp = TestSmtpServer::start().await;
        variables.insert("SMTP_URL".into(), smtp.url.clone());
        variables.extend(
            settings
                .iter()
                .map(|(name, value)| (name.to_string(), value.to_string())),
        );
        let config = Config::from_environment(&Environment(variables)).unwrap();
        let server = Server::bind(config, clock.clone()).await.unwrap();
        let anonymous = Client {
            base_url: format!("http://{}", server.address),
            token: None,
        };
        let state = server.state.clone();
        let mut task = JoinSet::new();
        task.spawn(server.serve(std::future::pending()));
        Self {
            state,
            clock,
            anonymous,
            smtp,
            _task: task,
            database,
            upload_directory,
        }
    }

    pub async fn register_account(&self) -> Client {
        self.register_email(&format!("{}@example.com", Uuid::new_v4()))
            .await
    }

    pub async fn register_email(&self, email: &str) -> Client {
        let body = json!({"displayName": "Lan Anh", "email": email, "password": PASSWORD, "language": "en"});
        self.start_session("/v1/auth/register", body).await
    }

    pub async fn sign_in(&self, email: &str) -> Client {
        self.start_session(
            "/v1/auth/sign-in",
            json!({"email": email, "password": PASSWORD}),
        )
        .await
    }

    pub async fn try_sign_in(&self, email: &str, password: &str) -> Response {
        let body = json!({"email": email, "password": password});
        self.anonymous.post("/v1/auth/sign-in", body).await
    }

    async fn start_session(&self, path: &str, body: serde_json::Value) -> Client {
        let response = self.anonymous.post(path, body).await.expect_success();
        self.anonymous
            .with_token(response["token"].as_str().unwrap())
    }

    /// The same credentials, sent to this instance.
    pub fn redirect_client(&self, client: &Client) -> Client {
        Client {
            token: client.token.clone(),
            ..self.anonymous.clone()
        }
    }
}

pub fn build_settings(
    database: &TestDatabase,
    upload_directory: &TempDir,
) -> HashMap<String, String> {
    let settings = [
        ("DATABASE_URL", database.url.as_str()),
        ("DATABASE_POOL_SIZE", "3"),
        ("JWT_SECRET", "a-test-secret-of-at-least-32-bytes"),
        ("BIND_ADDRESS", "127.0.0.1:0"),
        ("PUBLIC_URL", "https://quanlive.example"),
        ("SMTP_URL", "smtp://127.0.0.1:0"),
        ("MAIL_FROM", "QuanLive <no-reply@example.com>"),
        (
            "UPLOAD_DIRECTORY",
            upload_directory.path().to_str().unwrap(),
        ),
    ];
    settings
        .into_iter()
        .map(|(name, value)| (name.into(), value.into()))
        .collect()
}
