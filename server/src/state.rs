use std::sync::Arc;

use crate::auth::password::PasswordHasher;
use crate::auth::session::TokenKeys;
use crate::clock::Clock;
use crate::config::Config;
use crate::database::Database;
use crate::ingest::queue::IngestQueue;
use crate::mail::smtp::SmtpSender;
use crate::notifications::sender::PushSender;
use crate::photos::storage::PhotoStorage;
use crate::rate_limit::RateLimiter;
use crate::realtime::Realtime;

pub type AppState = Arc<Services>;

/// What routes, sockets and jobs share within one instance.
pub struct Services {
    pub config: Config,
    pub clock: Arc<dyn Clock>,
    pub database: Database,
    pub token_keys: TokenKeys,
    pub password_hasher: PasswordHasher,
    pub photo_storage: PhotoStorage,
    pub smtp_sender: SmtpSender,
    /// `None` without PUSH_RELAY_URL.
    pub push_sender: Option<Box<dyn PushSender>>,
    pub rate_limiter: RateLimiter,
    pub ingest_queue: IngestQueue,
    pub realtime: Realtime,
}
