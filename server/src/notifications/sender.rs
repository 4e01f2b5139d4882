//! The interface to whatever carries pushes to phones.

use std::collections::HashMap;
use std::time::Duration;

use async_trait::async_trait;
use serde::Serialize;
use uuid::Uuid;

use crate::entities::device_token::Platform;
use crate::entities::notification_preference::NotificationType;

/// The longest that `send_pushes` may take.
pub const SEND_TIMEOUT: Duration = Duration::from_secs(10);

pub struct Push {
    pub id: i64,
    pub token: String,
    pub platform: Platform,
    pub title: String,
    pub message: String,
    pub data: PushData,
}

/// What the app's tap handler receives.
#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct PushData {
    #[serde(rename = "type")]
    pub notification_type: NotificationType,
    pub shop_id: Uuid,
    pub target_ref: String,
}

#[derive(Clone, Copy)]
pub enum PushFailure {
    /// The token will never work again.
    InvalidToken,
    Temporary,
}

#[async_trait]
pub trait PushSender: Send + Sync {
    /// Returns the failures by push id. Every other push was accepted.
    async fn send_pushes(&self, pushes: &[Push]) -> HashMap<i64, PushFailure>;
}
