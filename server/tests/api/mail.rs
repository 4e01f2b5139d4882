use chrono::TimeDelta;
use futures_util::future::join;
use quanlive_server::jobs::start_scheduler;
use quanlive_server::mail::queue::send_due_mails;
use serde_json::json;

use crate::support::changes::build_shop_settings;
use crate::support::database::TestDatabase;
use crate::support::mail::Behavior;
use crate::support::process::Installation;
use crate::support::server::TestServer;
use crate::support::shop::start_shop;
use crate::support::wait_until;

const EMAIL: &str = "lan.anh@example.com";

async fn start_with_queued_mail(settings: &[(&str, &str)]) -> TestServer {
    let server = TestServer::start_with_settings(settings).await;
    server.register_email(EMAIL).await;
    server.request_password_reset(EMAIL).await.expect_success();
    server
}

#[tokio::test]
async fn scheduler_sends_queued_mail() {
    let server = start_with_queued_mail(&[]).await;
    let mut scheduler = start_scheduler(&server.state).await.unwrap();
    wait_until("the mail arrives", async || {
        server.smtp.state.lock().unwrap().mails.len() == 1
    })
    .await;
    scheduler.shutdown().await.unwrap();
}

#[tokio::test]
async fn sent_mail_is_not_sent_again() {
    let server = start_with_queued_mail(&[]).await;
    server.deliver_mail().await;
    server.clock.advance(TimeDelta::hours(1));
    assert!(server.deliver_mails().await.is_empty());
}

#[tokio::test]
async fn refused_mail_is_retried_with_a_doubling_delay() {
    let server = start_with_queued_mail(&[]).await;
    server.smtp.set_behavior(Behavior::Refuse);
    let mut attempt_times = Vec::new();
    for seconds in (0..=240).step_by(10) {
        server.deliver_mails().await;
        attempt_times.resize(server.smtp.get_connection_count(), seconds);
        server.clock.advance(TimeDelta::seconds(10));
    }
    assert_eq!(attempt_times, [0, 30, 90, 210]);
}

#[tokio::test]
async fn link_of_a_delayed_mail_is_valid_on_arrival() {
    let server = start_with_queued_mail(&[]).await;
    server.smtp.set_behavior(Behavior::Refuse);
    server.deliver_mails().await;
    server.smtp.set_behavior(Behavior::Accept);
    server.clock.advance(TimeDelta::hours(1));
    let path = server.deliver_mail().await.get_link_path();
    assert_eq!(server.anonymous.get(&path).await.status, 200);
}

#[tokio::test]
async fn mail_is_dropped_after_ten_attempts() {
    let server = start_with_queued_mail(&[]).await;
    server.smtp.set_behavior(Behavior::Refuse);
    for _ in 0..12 {
        server.deliver_mails().await;
        server.clock.advance(TimeDelta::hours(5));
    }
    assert_eq!(server.smtp.get_connection_count(), 10);
}

#[tokio::test]
async fn two_instances_send_each_mail_once() {
    let server = start_with_queued_mail(&[]).await;
    let peer = server.start_peer(&[]).await;
    for _ in 0..4 {
        server.request_password_reset(EMAIL).await;
    }
    let (first, second) = join(server.deliver_mails(), peer.deliver_mails()).await;
    assert_eq!(first.len() + second.len(), 5);
}

#[tokio::test]
async fn hanging_smtp_server_holds_no_database_connection() {
    let server = start_with_queued_mail(&[("DATABASE_POOL_SIZE", "1")]).await;
    server.smtp.set_behavior(Behavior::Hang);
    let job = tokio::spawn(send_due_mails(server.state.clone()));
    wait_until("the job connects", async || {
        server.smtp.get_connection_count() == 1
    })
    .await;

    assert_eq!(server.request_password_reset(EMAIL).await.status, 204);
    assert!(!job.is_finished());
}

#[tokio::test]
async fn mail_is_retried_after_the_smtp_server_hangs() {
    let server = start_with_queued_mail(&[]).await;
    server.smtp.set_behavior(Behavior::Hang);
    server.deliver_mails().await;
    server.smtp.set_behavior(Behavior::Accept);
    server.clock.advance(TimeDelta::seconds(30));
    assert_eq!(server.deliver_mail().await.recipient, EMAIL);
}

#[tokio::test]
async fn smtp_password_is_not_sent_without_tls() {
    let server = start_with_queued_mail(&[]).await;
    let smtp_url = server.smtp.url.replace("://", "://user:password@");
    let peer = server.start_peer(&[("SMTP_URL", &smtp_url)]).await;
    send_due_mails(peer.state.clone()).await.unwrap();
    assert_eq!(
        server
            .smtp
            .state
            .lock()
            .unwrap()
            .commands
            .iter()
            .find(|command| command.starts_with("AUTH")),
        None
    );
    assert_eq!(server.smtp.get_connection_count(), 1);
}

#[tokio::test]
async fn names_stay_text_in_html() {
    let (server, shop) = start_shop().await;
    shop.sync(&[build_shop_settings(json!({"name": "<b>Mộc</b>"}))])
        .await;
    shop.owner
        .send_invitation(EMAIL, &[shop.id])
        .await
        .expect_success();
    let mail = server.deliver_mail().await;
    assert!(mail.text.contains("<b>Mộc</b>"));
    assert!(mail.html.contains("&#60;b&#62;Mộc"), "{}", mail.html);
}

#[tokio::test]
async fn line_break_in_a_name_adds_no_header() {
    let (server, shop) = start_shop().await;
    shop.sync(&[build_shop_settings(
        json!({"name": "Moc\nBcc: x@example.com"}),
    )])
    .await;
    shop.link_account(&server.register_account().await)
        .await
        .expect_success();
    let mail = server.deliver_mail().await;
    assert!(mail.subject.starts_with("Moc Bcc: x@example.com"));
    assert!(!mail.header_names.contains(&"Bcc".into()));
}

#[tokio::test]
async fn invalid_smtp_option_stops_the_start_without_showing_the_password() {
    let database = TestDatabase::create_migrated().await;
    let mut installation = Installation::new(&database);
    let smtp_url = "smtp://user:hunter22@127.0.0.1:0?tls=maybe";
    installation
        .settings
        .insert("SMTP_URL".into(), smtp_url.into());
    let message = installation.run_failing_command(&["serve"]).await;
    assert!(
        message.contains("SMTP_URL") && !message.contains("hunter22"),
        "{message}"
    );
}
