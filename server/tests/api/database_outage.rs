use quanlive_server::entities::shop_access;
use sea_orm::EntityTrait;
use serde_json::json;

use crate::support::changes::*;
use crate::support::client::Client;
use crate::support::proxy::DatabaseProxy;
use crate::support::server::TestServer;
use crate::support::shop::{TestShop, start_shop};
use crate::support::socket::TestSocket;
use crate::support::wait_until;

/// Two instances, of which only `affected` loses the database.
struct Deployment {
    healthy: TestServer,
    affected: TestServer,
    proxy: DatabaseProxy,
    shop: TestShop,
    /// The shop's owner, talking to `affected`.
    owner: Client,
}

impl Deployment {
    async fn start() -> Self {
        let (healthy, shop) = start_shop().await;
        let proxy = DatabaseProxy::start(&healthy.database.url).await;
        // With one connection, a pool slot that is never freed fails every later request.
        let settings = [
            ("DATABASE_URL", proxy.url.as_str()),
            ("DATABASE_POOL_SIZE", "1"),
        ];
        let affected = healthy.start_peer(&settings).await;
        Self {
            owner: affected.redirect_client(&shop.owner),
            healthy,
            affected,
            proxy,
            shop,
        }
    }

    async fn reconnect_socket(&self) -> TestSocket {
        let mut socket = None;
        wait_until("a socket connects", async || {
            socket = TestSocket::try_connect(&self.owner).await.ok();
            socket.is_some()
        })
        .await;
        socket.unwrap()
    }
}

#[tokio::test]
async fn requests_get_503_and_not_401() {
    let deployment = Deployment::start().await;
    deployment.proxy.set_available(false);
    let agent = deployment.affected.redirect_client(&deployment.shop.agent);

    deployment
        .owner
        .get("/health")
        .await
        .assert_error(503, "service_unavailable");
    deployment
        .owner
        .get("/v1/shops")
        .await
        .assert_error(503, "service_unavailable");
    agent
        .post("/v1/agent/sync", deployment.shop.build_batch(1, &[]))
        .await
        .assert_error(503, "service_unavailable");
}

#[tokio::test]
async fn sockets_are_closed_and_refused_without_expiring_the_session() {
    let deployment = Deployment::start().await;
    let mut socket = TestSocket::connect(&deployment.owner).await;
    deployment.proxy.set_available(false);

    socket.assert_closes().await;
    assert_eq!(
        TestSocket::try_connect(&deployment.owner)
            .await
            .err()
            .as_deref(),
        Some("service_unavailable")
    );
}

#[tokio::test]
async fn events_cross_instances_again_after_the_outage() {
    let deployment = Deployment::start().await;
    let mut socket = TestSocket::connect(&deployment.owner).await;
    deployment.proxy.set_available(false);
    socket.assert_closes().await;
    deployment.proxy.set_available(true);

    let mut socket = deployment.reconnect_socket().await;
    deployment
        .shop
        .sync(&[build_invoice("I1", 100_000, json!({}))])
        .await;
    assert_eq!(
        socket.wait_for_event("invoice:change", |_| true).await["shopId"],
        json!(deployment.shop.id)
    );
}

#[tokio::test]
async fn access_removed_during_the_outage_does_not_survive_on_sockets() {
    let deployment = Deployment::start().await;
    let Deployment {
        healthy,
        proxy,
        shop,
        owner,
        ..
    } = &deployment;
    let mut socket = TestSocket::connect(owner).await;
    proxy.set_available(false);
    shop_access::Entity::delete_many()
        .exec(&healthy.state.database)
        .await
        .unwrap();
    let remaining_shop = healthy.create_linked_shop(&shop.owner).await;
    socket.assert_closes().await;
    proxy.set_available(true);

    let mut socket = deployment.reconnect_socket().await;
    shop.sync(&[build_invoice("I1", 1000, json!({}))]).await;
    remaining_shop
        .sync(&[build_invoice("I1", 2000, json!({}))])
        .await;
    socket
        .wait_for_event("invoice:change", |change| {
            change["shopId"] == json!(remaining_shop.id)
        })
        .await;
    assert!(
        !json!(socket.events)
            .to_string()
            .contains(&shop.id.to_string())
    );
}

#[tokio::test]
async fn read_on_a_connection_that_hangs_gets_503() {
    let deployment = Deployment::start().await;
    deployment.owner.get("/v1/shops").await.expect_success();
    deployment.proxy.hang_open_connections();

    deployment
        .owner
        .get("/v1/shops")
        .await
        .assert_error(503, "service_unavailable");
}

#[tokio::test]
async fn connection_that_hangs_is_replaced_in_the_pool() {
    let Deployment { owner, proxy, .. } = &Deployment::start().await;
    owner.get("/v1/shops").await.expect_success();
    proxy.hang_open_connections();

    wait_until("a read succeeds", async || {
        owner.get("/v1/shops").await.status == 200
    })
    .await;
}

#[tokio::test]
async fn sync_succeeds_again_after_connections_hang() {
    let deployment = Deployment::start().await;
    let agent = deployment.affected.redirect_client(&deployment.shop.agent);
    deployment.proxy.hang_open_connections();

    wait_until("a batch is accepted", async || {
        let batch = deployment.shop.build_batch(1, &[]);
        agent.post("/v1/agent/sync", batch).await.status == 200
    })
    .await;
}

#[tokio::test]
async fn sockets_are_closed_when_the_notification_connection_hangs() {
    let deployment = Deployment::start().await;
    let mut socket = TestSocket::connect(&deployment.owner).await;
    deployment.proxy.hang_open_connections();

    socket.assert_closes().await;
}
