use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::support::client::Client;
use crate::support::server::TestServer;
use crate::support::shop::{TestShop, start_shop};
use crate::support::socket::TestSocket;
use crate::support::{assert_fields, collect_field};

const EMAIL: &str = "minh@example.com";

/// Returns the server, a shop, an account that is invited to it and the mailed code.
async fn start_invitation() -> (TestServer, TestShop, Client, String) {
    let (server, shop) = start_shop().await;
    let invitee = server.register_email(EMAIL).await;
    let code = server.invite_account(&shop, &invitee).await;
    (server, shop, invitee, code)
}

async fn list_invitations(owner: &Client) -> Value {
    owner.get("/v1/team").await.expect_success()["invitations"].take()
}

async fn get_invitation_path(owner: &Client) -> String {
    format!(
        "/v1/invitations/{}",
        list_invitations(owner).await[0]["id"].as_str().unwrap()
    )
}

#[tokio::test]
async fn accepted_code_makes_a_manager_of_only_the_chosen_shop() {
    let (server, shop, invitee, code) = start_invitation().await;
    server.create_linked_shop(&shop.owner).await;
    assert_eq!(
        invitee.accept_invitation(&code).await.expect_success(),
        json!({"shopIds": [shop.id]})
    );
    let shops = invitee.get("/v1/shops").await.body["shops"].take();
    assert_eq!(collect_field(&shops, "id"), json!([shop.id]));
    assert_eq!(shops[0]["role"], "manager");
}

#[tokio::test]
async fn invited_address_alone_grants_nothing() {
    let (_server, _shop, invitee, _) = start_invitation().await;
    assert_eq!(invitee.list_shop_ids().await, json!([]));
}

#[tokio::test]
async fn invitee_can_register_after_the_invitation() {
    let (server, shop) = start_shop().await;
    shop.owner
        .send_invitation(" Minh@Example.com ", &[shop.id])
        .await
        .expect_success();
    let code = server.deliver_mail().await.get_code().to_lowercase();
    assert_eq!(
        server
            .register_email(EMAIL)
            .await
            .accept_invitation(&code)
            .await
            .status,
        200
    );
}

#[tokio::test]
async fn acceptance_reaches_an_open_app() {
    let (_server, _shop, invitee, code) = start_invitation().await;
    let mut socket = TestSocket::connect(&invitee).await;
    invitee.accept_invitation(&code).await.expect_success();
    assert_eq!(
        socket.wait_for_event("access:change", |_| true).await,
        json!({})
    );
}

#[tokio::test]
async fn code_is_refused_for_another_address() {
    let (server, _shop, _, code) = start_invitation().await;
    let response = server
        .register_account()
        .await
        .accept_invitation(&code)
        .await;
    response.assert_error(403, "invitation_email_mismatch");
}

#[tokio::test]
async fn code_works_once() {
    let (_server, _shop, invitee, code) = start_invitation().await;
    invitee.accept_invitation(&code).await.expect_success();
    invitee
        .accept_invitation(&code)
        .await
        .assert_error(404, "invitation_unknown");
}

#[tokio::test]
async fn invitation_expires_after_seven_days() {
    let (server, shop, invitee, code) = start_invitation().await;
    server
        .clock
        .advance(TimeDelta::days(7) + TimeDelta::seconds(1));
    invitee
        .accept_invitation(&code)
        .await
        .assert_error(403, "invitation_expired");
    assert_eq!(list_invitations(&shop.owner).await, json!([]));
}

#[tokio::test]
async fn ten_failed_codes_block_a_valid_one() {
    let (_server, _shop, invitee, code) = start_invitation().await;
    for _ in 0..10 {
        invitee.accept_invitation("AAAAAAAA").await;
    }
    invitee
        .accept_invitation(&code)
        .await
        .assert_error(429, "rate_limited");
}

#[tokio::test]
async fn pending_invitation_is_listed() {
    let (_server, shop, _, _) = start_invitation().await;
    assert_fields(
        &list_invitations(&shop.owner).await[0],
        json!({"email": EMAIL, "shopIds": [shop.id], "expiresAt": "2027-01-18T05:00:00Z"}),
    );
}

#[tokio::test]
async fn cancelled_invitation_cannot_be_accepted() {
    let (_server, shop, invitee, code) = start_invitation().await;
    shop.owner
        .delete(&get_invitation_path(&shop.owner).await)
        .await
        .expect_success();
    invitee
        .accept_invitation(&code)
        .await
        .assert_error(404, "invitation_unknown");
}

#[tokio::test]
async fn invitation_cancelled_before_its_mail_sends_none() {
    let (server, shop) = start_shop().await;
    shop.owner
        .send_invitation(EMAIL, &[shop.id])
        .await
        .expect_success();
    shop.owner
        .delete(&get_invitation_path(&shop.owner).await)
        .await
        .expect_success();
    assert!(server.deliver_mails().await.is_empty());
}

#[tokio::test]
async fn invitee_cannot_cancel() {
    let (_server, shop, invitee, _) = start_invitation().await;
    invitee
        .delete(&get_invitation_path(&shop.owner).await)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn repeated_invitation_replaces_the_previous_one() {
    let (server, shop, invitee, previous_code) = start_invitation().await;
    let code = server.invite_account(&shop, &invitee).await;
    assert_eq!(invitee.accept_invitation(&previous_code).await.status, 404);
    assert_eq!(invitee.accept_invitation(&code).await.status, 200);
}

#[tokio::test]
async fn invitation_to_another_shop_keeps_the_previous_one() {
    let (server, shop, invitee, previous_code) = start_invitation().await;
    server
        .invite_account(&server.create_linked_shop(&shop.owner).await, &invitee)
        .await;
    assert_eq!(invitee.accept_invitation(&previous_code).await.status, 200);
}

#[tokio::test]
async fn invitation_lapses_when_the_inviter_stops_owning_the_shop() {
    let (server, shop, invitee, code) = start_invitation().await;
    server.add_later_owner(&shop).await;
    shop.unlink_account(&shop.owner).await.expect_success();
    invitee
        .accept_invitation(&code)
        .await
        .assert_error(404, "invitation_unknown");
}

#[tokio::test]
async fn removed_manager_cannot_return_with_an_unused_code() {
    let (server, shop) = start_shop().await;
    let manager = server.add_manager(&shop).await;
    let code = server.invite_account(&shop, &manager).await;
    shop.remove_person(&shop.owner, &manager)
        .await
        .expect_success();
    manager
        .accept_invitation(&code)
        .await
        .assert_error(404, "invitation_unknown");
}

#[tokio::test]
async fn owner_who_accepts_an_invitation_stays_an_owner() {
    let (server, shop) = start_shop().await;
    let code = server.invite_account(&shop, &shop.owner).await;
    shop.owner.accept_invitation(&code).await.expect_success();
    assert_eq!(shop.read_summary().await["role"], "owner");
}

#[tokio::test]
async fn invitation_needs_a_shop() {
    let (_server, shop) = start_shop().await;
    let response = shop.owner.send_invitation(EMAIL, &[]).await;
    response.assert_error(400, "invalid_request");
    assert_eq!(response.body["field"], "shopIds");
}

#[tokio::test]
async fn invitation_cannot_include_another_owners_shop() {
    let (server, shop) = start_shop().await;
    let other_shop = server
        .create_linked_shop(&server.register_account().await)
        .await;
    let response = shop
        .owner
        .send_invitation(EMAIL, &[shop.id, other_shop.id])
        .await;
    response.assert_error(404, "shop_not_found");
}

#[tokio::test]
async fn mail_prefers_the_recipients_language_to_the_inviters() {
    let (server, shop, invitee, _) = start_invitation().await;
    invitee
        .patch("/v1/account", json!({"language": "vi"}))
        .await
        .expect_success();
    shop.owner
        .send_invitation(EMAIL, &[shop.id])
        .await
        .expect_success();
    assert_eq!(
        server.deliver_mail().await.subject,
        "Lan Anh mời bạn làm quản lý trên QuanLive"
    );
}

#[tokio::test]
async fn another_owner_of_the_shop_can_cancel() {
    let (server, shop, invitee, code) = start_invitation().await;
    let other_owner = server.add_later_owner(&shop).await;
    let path = get_invitation_path(&other_owner).await;
    assert_eq!(other_owner.delete(&path).await.status, 204);
    assert_eq!(invitee.accept_invitation(&code).await.status, 404);
}

/// Returns the inviter's two shops, and an account that also owns the first.
async fn start_invitation_to_a_shared_shop() -> (TestServer, [TestShop; 2], Client) {
    let (server, shared_shop) = start_shop().await;
    let own_shop = server.create_linked_shop(&shared_shop.owner).await;
    let other_owner = server.add_later_owner(&shared_shop).await;
    own_shop
        .owner
        .send_invitation(EMAIL, &[shared_shop.id, own_shop.id])
        .await
        .expect_success();
    (server, [shared_shop, own_shop], other_owner)
}

#[tokio::test]
async fn another_owner_sees_only_their_shops_in_an_invitation() {
    let (_server, [shared_shop, _], other_owner) = start_invitation_to_a_shared_shop().await;
    assert_eq!(
        list_invitations(&other_owner).await[0]["shopIds"],
        json!([shared_shop.id])
    );
}

#[tokio::test]
async fn another_owner_cancels_only_for_their_shops() {
    let (_server, [_, own_shop], other_owner) = start_invitation_to_a_shared_shop().await;
    let path = get_invitation_path(&other_owner).await;
    assert_eq!(other_owner.delete(&path).await.status, 204);
    assert_eq!(
        list_invitations(&own_shop.owner).await[0]["shopIds"],
        json!([own_shop.id])
    );
}

#[tokio::test]
async fn eleventh_invitation_to_one_address_in_an_hour_is_refused() {
    let (_server, shop) = start_shop().await;
    for _ in 0..10 {
        shop.owner
            .send_invitation(EMAIL, &[shop.id])
            .await
            .expect_success();
    }
    shop.owner
        .send_invitation(EMAIL, &[shop.id])
        .await
        .assert_error(429, "rate_limited");
}
