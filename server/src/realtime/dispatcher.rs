//! The task that emits to this instance's sockets.
//!
//! It takes everything that is queued at once, so a burst of batches costs one read of summaries.
//! It also sends a summary again when time alone changes it: offline, rollover, a time charge.

use std::collections::{HashMap, HashSet};
use std::time::Duration;

use chrono::{DateTime, Utc};
use serde::Serialize;
use socketioxide::extract::SocketRef;
use tokio::sync::mpsc;
use uuid::Uuid;

use super::events::ShopEvent;
use super::sockets::{get_room, refresh_access};
use crate::database::Database;
use crate::shops::summary::load_summaries;
use crate::state::AppState;

const MAX_MESSAGES_PER_ROUND: usize = 500;
const EXPIRY_CHECK_INTERVAL: Duration = Duration::from_millis(500);

pub enum Message {
    ShopChanged(Box<ShopEvent>),
    SocketConnected(SocketRef),
    AccessChanged { account_id: Uuid },
    SessionEnded { account_id: Uuid },
}

pub struct Dispatcher {
    state: AppState,
    database: Database,
    /// For each shop with sockets here, when the last summary sent stops being current.
    summary_expiry_times: HashMap<Uuid, DateTime<Utc>>,
    stale_shop_ids: HashSet<Uuid>,
}

impl Dispatcher {
    pub fn new(state: AppState, database: Database) -> Self {
        Self {
            state,
            database,
            summary_expiry_times: HashMap::new(),
            stale_shop_ids: HashSet::new(),
        }
    }

    pub async fn run(mut self, mut receiver: mpsc::Receiver<Message>) {
        let mut interval = tokio::time::interval(EXPIRY_CHECK_INTERVAL);
        interval.set_missed_tick_behavior(tokio::time::MissedTickBehavior::Delay);
        loop {
            let mut messages = Vec::new();
            tokio::select! {
                _ = receiver.recv_many(&mut messages, MAX_MESSAGES_PER_ROUND) => self.handle_messages(messages).await,
                _ = interval.tick() => self.mark_expired_summaries(),
            }
            self.emit_stale_summaries().await;
        }
    }

    /// Changes of access come first, so that no event of this round reaches a socket that lost it.
    async fn handle_messages(&mut self, messages: Vec<Message>) {
        let (mut events, mut sockets, mut changed_account_ids) =
            (Vec::new(), Vec::new(), Vec::new());
        for message in messages {
            match message {
                Message::ShopChanged(event) => events.push(event),
                Message::SocketConnected(socket) => sockets.push(socket),
                Message::SessionEnded { account_id } => {
                    sockets.extend(self.list_sockets(account_id))
                }
                Message::AccessChanged { account_id } => {
                    sockets.extend(self.list_sockets(account_id));
                    changed_account_ids.push(account_id);
                }
            }
        }

        if !sockets.is_empty() {
            let shop_ids = refresh_access(&self.database, &sockets).await.into_iter();
            self.stale_shop_ids
                .extend(shop_ids.filter(|id| !self.summary_expiry_times.contains_key(id)));
        }
        for account_id in changed_account_ids {
            self.emit_event(account_id, "access:change", &serde_json::json!({}))
                .await;
        }
        for event in events {
            self.emit_topic_events(&event).await;
            self.stale_shop_ids.insert(event.shop_id);
        }
    }

    async fn emit_topic_events(&self, event: &ShopEvent) {
        if let Some(change) = &event.tables {
            self.emit_event(event.shop_id, "table:update", change).await;
        }
        if let Some(change) = &event.inventory {
            self.emit_event(event.shop_id, "inventory:change", change)
                .await;
        }
        if let Some(change) = &event.invoices {
            self.emit_event(event.shop_id, "invoice:change", change)
                .await;
        }
        if let Some(change) = &event.activities {
            self.emit_event(event.shop_id, "activity:new", change).await;
        }
    }

    fn mark_expired_summaries(&mut self) {
        let now = self.state.clock.now();
        let expired = self
            .summary_expiry_times
            .iter()
            .filter(|(_, expires_at)| **expires_at <= now);
        self.stale_shop_ids
            .extend(expired.map(|(shop_id, _)| *shop_id));
    }

    async fn emit_stale_summaries(&mut self) {
        let mut shop_ids = Vec::from_iter(self.stale_shop_ids.drain());
        for shop_id in &shop_ids {
            self.summary_expiry_times.remove(shop_id);
        }
        shop_ids.retain(|shop_id| !self.list_sockets(*shop_id).is_empty());
        if shop_ids.is_empty() {
            return;
        }
        match load_summaries(&self.database, shop_ids.clone(), self.state.clock.now()).await {
            Ok(summaries) => {
                for summary in summaries {
                    self.summary_expiry_times
                        .insert(summary.id, summary.expires_at);
                    self.emit_event(summary.id, "shop:state", &summary).await;
                }
            }
            Err(error) => {
                tracing::warn!(%error, shop_count = shop_ids.len(), "cannot load summaries, will retry");
                self.stale_shop_ids.extend(shop_ids);
            }
        }
    }

    fn list_sockets(&self, room_id: Uuid) -> Vec<SocketRef> {
        self.state.realtime.io.to(get_room(room_id)).sockets()
    }

    /// A socket with a full buffer misses the event, and its ping timeout closes it.
    async fn emit_event(&self, room_id: Uuid, event_name: &'static str, payload: &impl Serialize) {
        if let Err(error) = self
            .state
            .realtime
            .io
            .to(get_room(room_id))
            .emit(event_name, payload)
            .await
        {
            tracing::debug!(%error, event_name, "a socket missed an event");
        }
    }
}
