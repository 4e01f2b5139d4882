//! A push relay on loopback that answers as Gorush does with `core.sync`.

use std::collections::HashMap;
use std::sync::{Arc, Mutex};

use axum::extract::State;
use axum::http::StatusCode;
use axum::routing::post;
use axum::{Json, Router};
use quanlive_server::clock::Clock;
use quanlive_server::notifications::delivery::send_due_pushes;
use serde_json::{Value, json};
use tokio::net::TcpListener;
use tokio::task::JoinSet;

use super::changes::build_item_cancel;
use super::client::Client;
use super::mail::Behavior;
use super::server::TestServer;
use super::shop::TestShop;

pub const DEVICE_TOKEN: &str = "owner-phone";
const MAX_NOTIFICATION_COUNT: usize = 100;

#[derive(Default)]
pub struct RelayState {
    pub behavior: Behavior,
    pub is_ios_disabled: bool,
    /// The error that APNs or FCM gives for a token.
    pub token_errors: HashMap<String, String>,
    pub request_count: usize,
    pub delivered_pushes: Vec<Value>,
}

pub struct TestRelay {
    pub url: String,
    pub state: Arc<Mutex<RelayState>>,
    _task: JoinSet<std::io::Result<()>>,
}

impl TestRelay {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("http://{}", listener.local_addr().unwrap());
        let state = Arc::<Mutex<RelayState>>::default();
        let router = Router::new()
            .route("/api/push", post(handle_push))
            .with_state(state.clone());
        let task = JoinSet::from_iter([axum::serve(listener, router).into_future()]);
        Self {
            url,
            state,
            _task: task,
        }
    }

    pub fn set_behavior(&self, behavior: Behavior) {
        self.state.lock().unwrap().behavior = behavior;
    }

    pub fn get_request_count(&self) -> usize {
        self.state.lock().unwrap().request_count
    }

    pub fn take_pushes(&self) -> Vec<Value> {
        std::mem::take(&mut self.state.lock().unwrap().delivered_pushes)
    }
}

async fn handle_push(
    State(state): State<Arc<Mutex<RelayState>>>,
    Json(request): Json<Value>,
) -> Result<Json<Value>, StatusCode> {
    let behavior = {
        let mut state = state.lock().unwrap();
        state.request_count += 1;
        state.behavior
    };
    let notifications = request["notifications"].as_array().unwrap();
    match behavior {
        Behavior::Hang => std::future::pending().await,
        Behavior::Refuse => Err(StatusCode::BAD_GATEWAY),
        Behavior::Accept if !(1..=MAX_NOTIFICATION_COUNT).contains(&notifications.len()) => {
            Err(StatusCode::BAD_REQUEST)
        }
        Behavior::Accept => Ok(Json(
            state.lock().unwrap().deliver_notifications(notifications),
        )),
    }
}

impl RelayState {
    fn deliver_notifications(&mut self, notifications: &[Value]) -> Value {
        let (mut count, mut logs) = (0, Vec::new());
        for push in notifications {
            if self.is_ios_disabled && push["platform"] == 1 {
                continue;
            }
            count += 1;
            match self.token_errors.get(push["tokens"][0].as_str().unwrap()) {
                Some(error) => logs.push(json!({"notif_id": push["notif_id"], "type": "failed-push", "token": "****", "error": error})),
                None => self.delivered_pushes.push(push.clone()),
            }
        }
        json!({"success": "ok", "counts": count, "logs": logs})
    }
}

/// A server with a relay, and a shop whose owner has an Android phone in English.
pub struct PushFixture {
    pub server: TestServer,
    pub relay: TestRelay,
    pub shop: TestShop,
}

impl PushFixture {
    pub async fn start() -> Self {
        let relay = TestRelay::start().await;
        let server = TestServer::start_with_settings(&[("PUSH_RELAY_URL", &relay.url)]).await;
        let shop = server
            .create_linked_shop(&server.register_account().await)
            .await;
        shop.owner
            .register_device(DEVICE_TOKEN, "android", "en")
            .await;
        Self {
            server,
            relay,
            shop,
        }
    }

    /// Another instance with the same relay and a single database connection.
    pub async fn start_peer(&self) -> TestServer {
        let settings = [
            ("PUSH_RELAY_URL", self.relay.url.as_str()),
            ("DATABASE_POOL_SIZE", "1"),
        ];
        self.server.start_peer(&settings).await
    }

    /// Syncs the cancellation of an item of 30,000, dated now.
    pub async fn cancel_item(&self, id: &str) {
        let change = build_item_cancel(id, 30_000, json!({"occurredAt": self.server.clock.now()}));
        self.shop.sync(&[change]).await;
    }

    /// Runs the push job, and takes the pushes that the relay has delivered.
    pub async fn deliver_pushes(&self) -> Vec<Value> {
        send_due_pushes(self.server.state.clone()).await.unwrap();
        self.relay.take_pushes()
    }

    /// As `deliver_pushes`, and asserts that there is exactly one.
    pub async fn deliver_push(&self) -> Value {
        let [push] = self
            .deliver_pushes()
            .await
            .try_into()
            .expect("one push is sent");
        push
    }

    pub async fn assert_no_push(&self) {
        assert_eq!(self.deliver_pushes().await, Vec::<Value>::new());
    }
}

impl Client {
    pub async fn register_device(&self, token: &str, platform: &str, language: &str) {
        let body = json!({"token": token, "platform": platform, "language": language});
        self.put("/v1/device-token", body).await.expect_success();
    }
}

impl TestShop {
    pub async fn set_preference(&self, notification_type: &str, enabled: bool) {
        let path = self.build_path(&format!("notification-preferences/{notification_type}"));
        self.owner
            .put(&path, json!({"enabled": enabled}))
            .await
            .expect_success();
    }
}
