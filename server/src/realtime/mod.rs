//! Live updates over Socket.IO.
//!
//! `dispatcher` is the one task that emits to this instance's sockets, `sockets` decides which
//! rooms a socket is in, and `cluster` carries events between instances.

pub mod cluster;
mod dispatcher;
pub mod events;
mod sockets;
mod transport;

use std::sync::atomic::AtomicBool;

use anyhow::Result;
use axum::Router;
use socketioxide::SocketIo;
use tokio::sync::{Semaphore, mpsc};
use tokio::task::JoinSet;
use uuid::Uuid;

use self::dispatcher::{Dispatcher, Message};
use self::events::ShopEvent;
use crate::database::Database;
use crate::state::AppState;

const QUEUE_CAPACITY: usize = 10_000;
/// When every phone reconnects at once, sockets queue here and leave the pool to HTTP requests.
const MAX_CONCURRENT_AUTHENTICATIONS: usize = 3;

pub struct Realtime {
    io: SocketIo,
    instance_id: Uuid,
    /// Sockets are refused while this is false, because a revocation could be missed.
    is_listening: AtomicBool,
    authentication_permits: Semaphore,
    dispatch_sender: mpsc::Sender<Message>,
    forward_sender: mpsc::Sender<ShopEvent>,
}

/// The receiving ends of the queues in `Realtime`.
pub struct RealtimeQueues {
    dispatch_receiver: mpsc::Receiver<Message>,
    forward_receiver: mpsc::Receiver<ShopEvent>,
}

impl Realtime {
    pub fn new() -> (Self, Router, RealtimeQueues) {
        let (routes, io) = transport::build_transport();
        let (dispatch_sender, dispatch_receiver) = mpsc::channel(QUEUE_CAPACITY);
        let (forward_sender, forward_receiver) = mpsc::channel(QUEUE_CAPACITY);
        let realtime = Self {
            io,
            instance_id: Uuid::new_v4(),
            is_listening: AtomicBool::new(false),
            authentication_permits: Semaphore::new(MAX_CONCURRENT_AUTHENTICATIONS),
            dispatch_sender,
            forward_sender,
        };
        (
            realtime,
            routes,
            RealtimeQueues {
                dispatch_receiver,
                forward_receiver,
            },
        )
    }

    /// Call after commit. Never waits: an event that finds a queue full is dropped, and the
    /// versions in the shop's next `shop:state` make clients refetch.
    pub fn publish_event(&self, event: ShopEvent) {
        let is_forwarded = self.forward_sender.try_send(event.clone()).is_ok();
        let is_dispatched = self
            .dispatch_sender
            .try_send(Message::ShopChanged(Box::new(event)))
            .is_ok();
        if !(is_forwarded && is_dispatched) {
            tracing::warn!(is_forwarded, is_dispatched, "event queue is full");
        }
    }

    /// Clients reconnect, authenticate again and refetch.
    pub fn close_all_sockets(&self) {
        for socket in self.io.sockets() {
            socket.close_connection();
        }
    }
}

impl RealtimeQueues {
    pub async fn start_tasks(self, state: &AppState) -> Result<JoinSet<()>> {
        sockets::accept_connections(state);
        let listener = cluster::connect_listener(state).await?;
        // The dispatcher has a connection of its own, so that slow reads never delay an event.
        let database = Database::connect(&state.config.database_url, 1).await?;
        let mut tasks = JoinSet::new();
        tasks.spawn(Dispatcher::new(state.clone(), database).run(self.dispatch_receiver));
        tasks.spawn(cluster::forward_events(
            state.clone(),
            self.forward_receiver,
        ));
        tasks.spawn(cluster::receive_notifications(state.clone(), listener));
        Ok(tasks)
    }
}
