//! Carries events between instances with PostgreSQL's LISTEN and NOTIFY.

use std::sync::atomic::Ordering;
use std::time::Duration;

use anyhow::{Context, Result, bail};
use sea_orm::sqlx::postgres::{PgListener, PgNotification};
use sea_orm::{ConnectionTrait, DbErr};
use tokio::sync::mpsc;
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::dispatcher::Message;
use super::events::ShopEvent;
use crate::database::build_statement;
use crate::state::AppState;

const EVENT_CHANNEL: &str = "shop_event";
// Triggers on `shop_access` and `session` notify these two with the account's id.
const ACCESS_CHANNEL: &str = "access_change";
const SESSION_CHANNEL: &str = "session_end";

/// PostgreSQL refuses a payload of this size or more.
const PAYLOAD_LIMIT_BYTES: usize = 8000;
const MAX_EVENTS_PER_STATEMENT: usize = 1000;
/// The pause between two NOTIFY statements, each of which takes a global lock at commit.
const FORWARD_INTERVAL: Duration = Duration::from_millis(25);
const RECONNECT_DELAY: Duration = Duration::from_millis(500);
/// A connection that fails silently is noticed within twice this time.
const LISTENER_TIMEOUT: Duration = Duration::from_secs(5);

/// For a process without sockets, such as an operator command. Call it inside the transaction.
pub async fn notify_shop_change(
    connection: &impl ConnectionTrait,
    shop_id: Uuid,
) -> Result<(), DbErr> {
    send_payloads(
        connection,
        vec![encode_event(Uuid::nil(), ShopEvent::for_summary(shop_id))],
    )
    .await
}

pub async fn forward_events(state: AppState, mut receiver: mpsc::Receiver<ShopEvent>) {
    let mut events = Vec::new();
    while receiver
        .recv_many(&mut events, MAX_EVENTS_PER_STATEMENT)
        .await
        > 0
    {
        let payloads = events
            .drain(..)
            .map(|event| encode_event(state.realtime.instance_id, event));
        if let Err(error) = send_payloads(&state.database, payloads.collect()).await {
            tracing::warn!(%error, "cannot forward events to other instances");
        }
        sleep(FORWARD_INTERVAL).await;
    }
}

async fn send_payloads(
    connection: &impl ConnectionTrait,
    payloads: Vec<String>,
) -> Result<(), DbErr> {
    let sql = "SELECT count(pg_notify($1, payload)) FROM unnest($2::text[]) payload";
    connection
        .execute_raw(build_statement(
            sql,
            [EVENT_CHANNEL.into(), payloads.into()],
        ))
        .await?;
    Ok(())
}

/// `<instance id> <JSON>`, so that the sender skips its own events without parsing them.
fn encode_event(instance_id: Uuid, event: ShopEvent) -> String {
    let encode = |event: &ShopEvent| {
        format!(
            "{instance_id} {}",
            serde_json::to_string(event).expect("ShopEvent has no maps")
        )
    };
    match encode(&event) {
        payload if payload.len() < PAYLOAD_LIMIT_BYTES => payload,
        _ => encode(&event.omit_records()),
    }
}

pub async fn connect_listener(state: &AppState) -> Result<PgListener> {
    let mut listener = PgListener::connect(state.config.database_url.as_str()).await?;
    listener.eager_reconnect(false);
    listener
        .listen_all([EVENT_CHANNEL, ACCESS_CHANNEL, SESSION_CHANNEL])
        .await?;
    state.realtime.is_listening.store(true, Ordering::SeqCst);
    Ok(listener)
}

/// Notifications are not replayed, so no socket may outlive a gap in listening.
pub async fn receive_notifications(state: AppState, mut listener: PgListener) {
    loop {
        let Err(error) = dispatch_notifications(&state, listener).await;
        tracing::warn!(%error, "lost the notification connection, closing sockets");
        state.realtime.is_listening.store(false, Ordering::SeqCst);
        state.realtime.close_all_sockets();

        listener = loop {
            sleep(RECONNECT_DELAY).await;
            // Also closes a socket that was still authenticating when the connection was lost.
            state.realtime.close_all_sockets();
            if let Ok(Ok(listener)) = timeout(LISTENER_TIMEOUT, connect_listener(&state)).await {
                break listener;
            }
        };
        tracing::info!("listening for notifications again");
    }
}

async fn dispatch_notifications(
    state: &AppState,
    mut listener: PgListener,
) -> Result<std::convert::Infallible> {
    let instance_id = state.realtime.instance_id.to_string();
    loop {
        let Ok(received) = timeout(LISTENER_TIMEOUT, listener.try_recv()).await else {
            timeout(
                LISTENER_TIMEOUT,
                sea_orm::sqlx::query("SELECT 1").execute(&mut listener),
            )
            .await??;
            continue;
        };
        let notification = received?.context("the connection closed")?;
        if notification.payload().starts_with(&instance_id) {
            continue;
        }
        match decode_notification(&notification) {
            Ok(message) => state
                .realtime
                .dispatch_sender
                .send(message)
                .await
                .context("the dispatcher stopped")?,
            Err(error) => {
                tracing::warn!(%error, channel = notification.channel(), "invalid notification")
            }
        }
    }
}

fn decode_notification(notification: &PgNotification) -> Result<Message> {
    let payload = notification.payload();
    match (notification.channel(), payload.split_once(' ')) {
        (ACCESS_CHANNEL, _) => Ok(Message::AccessChanged {
            account_id: payload.parse()?,
        }),
        (SESSION_CHANNEL, _) => Ok(Message::SessionEnded {
            account_id: payload.parse()?,
        }),
        (EVENT_CHANNEL, Some((_, json))) => Ok(Message::ShopChanged(serde_json::from_str(json)?)),
        _ => bail!("unexpected channel or payload"),
    }
}
