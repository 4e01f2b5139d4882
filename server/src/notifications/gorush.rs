//! A `PushSender` that posts to a relay in the request format of Gorush.

use std::collections::HashMap;

use anyhow::{Context, Result, ensure};
use async_trait::async_trait;
use futures_util::future::join_all;
use serde::Deserialize;
use serde_json::{Value, json};
use url::Url;

use super::sender::{Push, PushFailure, PushSender, SEND_TIMEOUT};
use crate::config::Config;
use crate::entities::device_token::Platform;

/// The default of the relay's `core.max_notification`.
const MAX_PUSHES_PER_REQUEST: usize = 100;
/// The relay passes on APNs reasons and FCM messages as text.
const INVALID_TOKEN_ERRORS: [&str; 6] = [
    "BadDeviceToken",
    "ExpiredToken",
    "Unregistered",
    "NotRegistered",
    "Requested entity was not found",
    "not a valid FCM registration token",
];

pub struct GorushSender {
    client: reqwest::Client,
    push_url: Url,
    ios_topic: String,
}

/// The relay answers 200 even when pushes fail.
#[derive(Deserialize)]
struct RelayResponse {
    /// Omits the pushes of a platform that the relay has disabled.
    counts: usize,
    /// The failures, if the relay runs with `core.sync`.
    logs: Vec<FailureLog>,
}

/// Its token is masked, so only `notif_id` identifies the push.
#[derive(Deserialize)]
struct FailureLog {
    notif_id: String,
    error: String,
}

/// Returns `None` without PUSH_RELAY_URL.
pub fn create_push_sender(config: &Config) -> Result<Option<Box<dyn PushSender>>> {
    let Some(relay_url) = &config.push_relay_url else {
        tracing::warn!("PUSH_RELAY_URL is not set: push notifications are off");
        return Ok(None);
    };
    let push_url = format!("{}/api/push", relay_url.as_str().trim_end_matches('/'));
    Ok(Some(Box::new(GorushSender {
        client: reqwest::Client::builder()
            .no_proxy()
            .timeout(SEND_TIMEOUT)
            .build()?,
        push_url: push_url.parse().context("PUSH_RELAY_URL is invalid")?,
        ios_topic: config.push_ios_topic.clone(),
    })))
}

#[async_trait]
impl PushSender for GorushSender {
    /// Each request has one platform, so that a short `counts` tells which pushes were skipped.
    async fn send_pushes(&self, pushes: &[Push]) -> HashMap<i64, PushFailure> {
        let (ios_pushes, android_pushes): (Vec<_>, Vec<_>) = pushes
            .iter()
            .partition(|push| push.platform == Platform::Ios);
        let batches = ios_pushes
            .chunks(MAX_PUSHES_PER_REQUEST)
            .chain(android_pushes.chunks(MAX_PUSHES_PER_REQUEST));
        let failures = join_all(batches.map(|batch| self.send_batch(batch))).await;
        failures.into_iter().flatten().collect()
    }
}

impl GorushSender {
    async fn send_batch(&self, batch: &[&Push]) -> Vec<(i64, PushFailure)> {
        match self.post_batch(batch).await {
            Ok(logs) => logs.iter().filter_map(classify_failure).collect(),
            Err(error) => {
                tracing::warn!(push_count = batch.len(), "cannot send pushes: {error:#}");
                batch
                    .iter()
                    .map(|push| (push.id, PushFailure::Temporary))
                    .collect()
            }
        }
    }

    async fn post_batch(&self, batch: &[&Push]) -> Result<Vec<FailureLog>> {
        let notifications = Vec::from_iter(batch.iter().map(|push| self.build_notification(push)));
        let request = self
            .client
            .post(self.push_url.clone())
            .json(&json!({"notifications": notifications}));
        let exchange = async { request.send().await?.error_for_status()?.json().await };
        let response: RelayResponse = exchange.await.map_err(reqwest::Error::without_url)?;
        ensure!(
            response.counts >= batch.len(),
            "the relay counted {} pushes, expected {}: is {:?} enabled there?",
            response.counts,
            batch.len(),
            batch[0].platform
        );
        Ok(response.logs)
    }

    /// expo-notifications reads custom data from `body` on iOS and from flat keys on Android.
    /// On Android, a `topic` would broadcast the push to that FCM topic.
    fn build_notification(&self, push: &Push) -> Value {
        let mut notification = json!({
            "notif_id": push.id.to_string(),
            "tokens": [push.token],
            "title": push.title,
            "message": push.message,
            "priority": "high",
            "sound": "default",
        });
        match push.platform {
            Platform::Ios => {
                notification["platform"] = json!(1);
                notification["topic"] = json!(self.ios_topic);
                notification["data"] = json!({"body": push.data});
            }
            Platform::Android => {
                notification["platform"] = json!(2);
                notification["data"] = json!(push.data);
            }
        }
        notification
    }
}

fn classify_failure(log: &FailureLog) -> Option<(i64, PushFailure)> {
    let id = log.notif_id.parse().ok()?;
    if INVALID_TOKEN_ERRORS
        .iter()
        .any(|text| log.error.contains(text))
    {
        return Some((id, PushFailure::InvalidToken));
    }
    tracing::warn!(id, error = log.error, "the relay could not deliver a push");
    Some((id, PushFailure::Temporary))
}
