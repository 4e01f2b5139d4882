use std::sync::Arc;
use std::sync::atomic::{AtomicI64, Ordering};

use chrono::TimeDelta;
use chrono_tz::Tz;
use quanlive_server::clock::Clock;
use quanlive_server::shops::provisioning::create_shop;
use serde_json::{Value, json};
use uuid::Uuid;

use super::client::{Client, Response};
use super::server::{TestClock, TestServer};

/// A shop in Vietnam with online reporting, its agent and its owner.
pub struct TestShop {
    pub id: Uuid,
    pub agent: Client,
    pub owner: Client,
    /// How far the shop's clock is ahead of the server's.
    pub clock_offset: TimeDelta,
    clock: Arc<TestClock>,
    next_sequence: AtomicI64,
}

/// A new server with one linked shop.
pub async fn start_shop() -> (TestServer, TestShop) {
    let server = TestServer::start().await;
    let shop = server
        .create_linked_shop(&server.register_account().await)
        .await;
    (server, shop)
}

impl TestServer {
    /// `owner` has no access until a test links the shop.
    pub async fn create_unlinked_shop(&self, owner: &Client) -> TestShop {
        let (database, now) = (&self.state.database, self.clock.now());
        let credentials = create_shop(
            database,
            "Mộc Coffee".into(),
            Tz::Asia__Ho_Chi_Minh,
            true,
            now,
        )
        .await
        .unwrap();
        TestShop {
            id: credentials.shop_id,
            agent: self.anonymous.with_token(&credentials.agent_key),
            owner: owner.clone(),
            clock_offset: TimeDelta::zero(),
            clock: self.clock.clone(),
            next_sequence: AtomicI64::new(1),
        }
    }

    pub async fn create_linked_shop(&self, owner: &Client) -> TestShop {
        let shop = self.create_unlinked_shop(owner).await;
        shop.link_account(owner).await.expect_success();
        shop
    }
}

impl TestShop {
    pub async fn create_pairing_code(&self) -> String {
        let body = self
            .agent
            .post("/v1/agent/pairing-codes", Value::Null)
            .await
            .expect_success();
        body["code"].as_str().unwrap().to_owned()
    }

    pub async fn link_account(&self, account: &Client) -> Response {
        account
            .post(
                "/v1/shops/link",
                json!({"code": self.create_pairing_code().await}),
            )
            .await
    }

    pub fn build_batch(&self, sequence: i64, changes: &[Value]) -> Value {
        let sent_at = self.clock.now() + self.clock_offset;
        json!({"sequence": sequence, "sentAt": sent_at, "pendingChangeCount": 0, "changes": changes})
    }

    pub async fn send_batch(&self, sequence: i64, changes: &[Value]) -> Response {
        self.agent
            .post("/v1/agent/sync", self.build_batch(sequence, changes))
            .await
    }

    /// Sends the next batch and returns its `rejectedChanges`.
    pub async fn try_sync(&self, changes: &[Value]) -> Value {
        let sequence = self.next_sequence.fetch_add(1, Ordering::SeqCst);
        self.send_batch(sequence, changes).await.expect_success()["rejectedChanges"].take()
    }

    /// Sends the next batch and asserts that no change is rejected.
    pub async fn sync(&self, changes: &[Value]) {
        assert_eq!(self.try_sync(changes).await, json!([]));
    }

    pub async fn send_heartbeat(&self, pending_change_count: i64) -> Response {
        let body = json!({"sentAt": self.clock.now() + self.clock_offset, "pendingChangeCount": pending_change_count});
        self.agent.post("/v1/agent/heartbeat", body).await
    }

    pub fn build_path(&self, resource: &str) -> String {
        format!("/v1/shops/{}/{resource}", self.id)
    }

    pub async fn try_read(&self, resource: &str) -> Response {
        self.owner.get(&self.build_path(resource)).await
    }

    pub async fn read(&self, resource: &str) -> Value {
        self.try_read(resource).await.expect_success()
    }

    pub async fn read_summary(&self) -> Value {
        let body = self.owner.get("/v1/shops").await.expect_success();
        let shops = body["shops"].as_array().unwrap();
        shops
            .iter()
            .find(|shop| shop["id"] == json!(self.id))
            .expect("the shop is listed")
            .clone()
    }
}
