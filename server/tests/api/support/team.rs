use chrono::TimeDelta;
use serde_json::{Value, json};
use uuid::Uuid;

use super::client::{Client, Response};
use super::collect_field;
use super::server::TestServer;
use super::shop::TestShop;

impl Client {
    pub async fn read_account_field(&self, field: &str) -> String {
        let account = self.get("/v1/account").await.expect_success();
        account[field].as_str().unwrap().to_owned()
    }

    pub async fn list_shop_ids(&self) -> Value {
        collect_field(&self.get("/v1/shops").await.expect_success()["shops"], "id")
    }

    pub async fn send_invitation(&self, email: &str, shop_ids: &[Uuid]) -> Response {
        self.post(
            "/v1/invitations",
            json!({"email": email, "shopIds": shop_ids}),
        )
        .await
    }

    pub async fn accept_invitation(&self, code: &str) -> Response {
        self.post("/v1/invitations/acceptance", json!({"code": code}))
            .await
    }
}

impl TestShop {
    pub async fn remove_person(&self, caller: &Client, person: &Client) -> Response {
        let resource = format!("people/{}", person.read_account_field("id").await);
        caller.delete(&self.build_path(&resource)).await
    }

    pub async fn unlink_account(&self, account: &Client) -> Response {
        account.delete(&self.build_path("link")).await
    }
}

impl TestServer {
    /// Invites `account` to the shop on behalf of its owner, and returns the mailed code.
    pub async fn invite_account(&self, shop: &TestShop, account: &Client) -> String {
        let email = account.read_account_field("email").await;
        shop.owner
            .send_invitation(&email, &[shop.id])
            .await
            .expect_success();
        self.deliver_mail().await.get_code()
    }

    pub async fn add_manager(&self, shop: &TestShop) -> Client {
        let manager = self.register_account().await;
        manager
            .accept_invitation(&self.invite_account(shop, &manager).await)
            .await
            .expect_success();
        manager
    }

    /// Links the shop to a new account one second later, and discards the notice to its owners.
    pub async fn add_later_owner(&self, shop: &TestShop) -> Client {
        let owner = self.register_account().await;
        self.clock.advance(TimeDelta::seconds(1));
        shop.link_account(&owner).await.expect_success();
        self.deliver_mails().await;
        owner
    }
}
