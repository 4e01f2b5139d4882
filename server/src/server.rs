//! Assembles one instance and runs it until shutdown.

use std::net::SocketAddr;
use std::sync::Arc;

use anyhow::{Context, Result};
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::task::JoinSet;

use crate::auth::password::PasswordHasher;
use crate::auth::session::TokenKeys;
use crate::clock::Clock;
use crate::config::Config;
use crate::database::{Database, ensure_migrated};
use crate::http;
use crate::ingest::queue::{self, IngestQueue};
use crate::mail::smtp::SmtpSender;
use crate::notifications::gorush::create_push_sender;
use crate::photos::storage::PhotoStorage;
use crate::rate_limit::RateLimiter;
use crate::realtime::Realtime;
use crate::state::{AppState, Services};

/// Large enough for every phone to reconnect at once after a restart.
const LISTEN_BACKLOG: u32 = 8192;

pub struct Server {
    pub state: AppState,
    pub address: SocketAddr,
    listener: TcpListener,
    router: axum::Router,
    /// Aborted when the server is dropped.
    background_tasks: JoinSet<()>,
}

impl Server {
    pub async fn bind(config: Config, clock: Arc<dyn Clock>) -> Result<Self> {
        let database = Database::connect(&config.database_url, config.database_pool_size).await?;
        ensure_migrated(&database).await?;
        let listener = bind_listener(config.bind_address)
            .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;

        let ingest_database =
            Database::connect(&config.database_url, queue::CONNECTION_COUNT).await?;
        let (ingest_queue, ingest_receiver) = IngestQueue::new();
        let (realtime, socket_routes, realtime_queues) = Realtime::new();
        let state = Arc::new(Services {
            token_keys: TokenKeys::new(&config.jwt_secret).context("JWT_SECRET is invalid")?,
            password_hasher: PasswordHasher::default(),
            photo_storage: PhotoStorage::open(config.upload_directory.clone()).await?,
            smtp_sender: SmtpSender::new(&config)?,
            push_sender: create_push_sender(&config)?,
            rate_limiter: RateLimiter::default(),
            config,
            clock,
            database,
            ingest_queue,
            realtime,
        });
        let mut background_tasks = realtime_queues.start_tasks(&state).await?;
        background_tasks.spawn(queue::run_groups(
            state.clone(),
            ingest_database,
            ingest_receiver,
        ));
        Ok(Self {
            address: listener.local_addr()?,
            router: http::router::build_router(&state, socket_routes),
            background_tasks,
            listener,
            state,
        })
    }

    /// Serves until `shutdown` completes, then finishes the requests in progress.
    pub async fn serve(
        mut self,
        shutdown: impl Future<Output = ()> + Send + 'static,
    ) -> Result<()> {
        let listener = self.listener.tap_io(|stream| {
            if let Err(error) = stream.set_nodelay(true) {
                tracing::debug!(%error, "cannot set TCP_NODELAY");
            }
        });
        let state = self.state.clone();
        let service = self
            .router
            .into_make_service_with_connect_info::<SocketAddr>();
        axum::serve(listener, service)
            .with_graceful_shutdown(async move {
                shutdown.await;
                state.realtime.close_all_sockets();
            })
            .await?;
        self.background_tasks.shutdown().await;
        Ok(())
    }
}

fn bind_listener(address: SocketAddr) -> std::io::Result<TcpListener> {
    let socket = match address {
        SocketAddr::V4(_) => tokio::net::TcpSocket::new_v4()?,
        SocketAddr::V6(_) => tokio::net::TcpSocket::new_v6()?,
    };
    socket.set_reuseaddr(true)?;
    socket.bind(address)?;
    socket.listen(LISTEN_BACKLOG)
}
