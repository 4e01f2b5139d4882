use std::process::Output;

use futures_util::future::join;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::client::{Client, Response};
use crate::support::process::Installation;
use crate::support::server::TestServer;
use crate::support::shop::{TestShop, start_shop};

async fn set_shops(caller: &Client, person: &Client, shop_ids: &[Uuid]) -> Response {
    let path = format!("/v1/team/{}/shops", person.read_account_field("id").await);
    caller.put(&path, json!({"shopIds": shop_ids})).await
}

/// The `shops` of `person` in the team of `caller`.
async fn read_person_shops(caller: &Client, person: &Client) -> Value {
    let id = person.read_account_field("id").await;
    let team = caller.get("/v1/team").await.expect_success();
    let mut people = team["people"].as_array().unwrap().iter();
    people.find(|person| person["accountId"] == id).unwrap()["shops"].clone()
}

async fn run_remove_owner(server: &TestServer, shop: &TestShop) -> Output {
    let email = shop.owner.read_account_field("email").await.to_uppercase();
    let arguments = ["shop", "remove-owner", &shop.id.to_string(), &email];
    Installation::new(&server.database)
        .run_command(&arguments)
        .await
}

#[tokio::test]
async fn team_says_whom_the_owner_can_remove() {
    let (server, shop) = start_shop().await;
    let manager = server.add_manager(&shop).await;
    let later_owner = server.add_later_owner(&shop).await;
    for (caller, person, role, can_remove) in [
        (&shop.owner, &shop.owner, "owner", false),
        (&shop.owner, &later_owner, "owner", true),
        (&later_owner, &shop.owner, "owner", false),
        (&later_owner, &manager, "manager", true),
    ] {
        let expected = json!([{"shopId": shop.id, "role": role, "canRemove": can_remove}]);
        assert_eq!(read_person_shops(caller, person).await, expected);
    }
}

#[tokio::test]
async fn team_omits_shops_that_the_caller_does_not_own() {
    let (server, shop) = start_shop().await;
    let manager = server.add_manager(&shop).await;
    let own_shop = server
        .create_linked_shop(&server.register_account().await)
        .await;
    own_shop
        .owner
        .accept_invitation(&server.invite_account(&shop, &own_shop.owner).await)
        .await
        .expect_success();
    manager
        .accept_invitation(&server.invite_account(&own_shop, &manager).await)
        .await
        .expect_success();

    let expected = json!([{"shopId": own_shop.id, "role": "manager", "canRemove": true}]);
    assert_eq!(read_person_shops(&own_shop.owner, &manager).await, expected);
}

#[tokio::test]
async fn manager_is_refused_every_owner_call() {
    let (server, shop) = start_shop().await;
    let manager = server.add_manager(&shop).await;
    for response in [
        manager.get("/v1/team").await,
        manager
            .send_invitation("minh@example.com", &[shop.id])
            .await,
        set_shops(&manager, &manager, &[]).await,
        shop.remove_person(&manager, &shop.owner).await,
        shop.unlink_account(&manager).await,
        shop.link_account(&manager).await,
    ] {
        response.assert_error(403, "owner_role_required");
    }
}

#[tokio::test]
async fn owner_moves_a_manager_to_another_shop() {
    let (server, shop) = start_shop().await;
    let manager = server.add_manager(&shop).await;
    let other_shop = server.create_linked_shop(&shop.owner).await;
    set_shops(&shop.owner, &manager, &[other_shop.id])
        .await
        .expect_success();
    assert_eq!(manager.list_shop_ids().await, json!([other_shop.id]));
}

#[tokio::test]
async fn empty_shop_list_keeps_shops_granted_by_other_owners() {
    let (server, shop) = start_shop().await;
    let manager = server.add_manager(&shop).await;
    let other_shop = server
        .create_linked_shop(&server.register_account().await)
        .await;
    manager
        .accept_invitation(&server.invite_account(&other_shop, &manager).await)
        .await
        .expect_success();

    set_shops(&shop.owner, &manager, &[]).await.expect_success();
    assert_eq!(manager.list_shop_ids().await, json!([other_shop.id]));
}

#[tokio::test]
async fn shop_list_does_not_remove_an_owner() {
    let (server, shop) = start_shop().await;
    set_shops(&server.add_later_owner(&shop).await, &shop.owner, &[])
        .await
        .expect_success();
    assert_eq!(shop.read_summary().await["role"], "owner");
}

#[tokio::test]
async fn shop_list_cannot_add_an_account_outside_the_team() {
    let (server, shop) = start_shop().await;
    let response = set_shops(&shop.owner, &server.register_account().await, &[shop.id]).await;
    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn shop_list_cannot_grant_another_owners_shop() {
    let (server, shop) = start_shop().await;
    let other_shop = server
        .create_linked_shop(&server.register_account().await)
        .await;
    set_shops(&shop.owner, &shop.owner, &[other_shop.id])
        .await
        .assert_error(404, "shop_not_found");
}

#[tokio::test]
async fn owner_removes_a_later_owner() {
    let (server, shop) = start_shop().await;
    let later_owner = server.add_later_owner(&shop).await;
    shop.remove_person(&shop.owner, &later_owner)
        .await
        .expect_success();
    assert_eq!(later_owner.list_shop_ids().await, json!([]));
}

#[tokio::test]
async fn owner_cannot_remove_an_earlier_owner() {
    let (server, shop) = start_shop().await;
    let response = shop
        .remove_person(&server.add_later_owner(&shop).await, &shop.owner)
        .await;
    response.assert_error(403, "owner_removal_forbidden");
}

#[tokio::test]
async fn last_owner_cannot_unlink_even_with_a_manager() {
    let (server, shop) = start_shop().await;
    server.add_manager(&shop).await;
    let response = shop.unlink_account(&shop.owner).await;
    response.assert_error(409, "last_owner");
    assert_eq!(response.body["shopNames"], json!(["Mộc Coffee"]));
}

#[tokio::test]
async fn owners_who_unlink_at_once_on_two_instances_leave_one_owner() {
    let (server, first_shop) = start_shop().await;
    let peer = server.start_peer(&[]).await;
    let other_owner = peer.register_account().await;
    for _ in 0..10 {
        let shop = server.create_linked_shop(&first_shop.owner).await;
        shop.link_account(&other_owner).await.expect_success();
        let (first, second) = join(
            shop.unlink_account(&shop.owner),
            shop.unlink_account(&other_owner),
        )
        .await;
        let mut statuses = [first.status, second.status];
        statuses.sort();
        assert_eq!(statuses, [204, 409]);
    }
}

#[tokio::test]
async fn only_existing_owners_are_mailed_when_another_owner_links() {
    let (server, shop) = start_shop().await;
    server.add_manager(&shop).await;
    shop.link_account(&server.register_email("minh@example.com").await)
        .await
        .expect_success();

    let mail = server.deliver_mail().await;
    assert_eq!(mail.recipient, shop.owner.read_account_field("email").await);
    assert!(mail.text.contains("minh@example.com") && mail.text.contains("Mộc Coffee"));
}

#[tokio::test]
async fn operator_removes_an_earlier_owner() {
    let (server, shop) = start_shop().await;
    server.add_later_owner(&shop).await;
    assert!(run_remove_owner(&server, &shop).await.status.success());
    assert_eq!(shop.owner.list_shop_ids().await, json!([]));
}

#[tokio::test]
async fn operator_cannot_remove_the_last_owner() {
    let (server, shop) = start_shop().await;
    let output = run_remove_owner(&server, &shop).await;
    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains("last owner"));
}
