//! The job that sends queued pushes.

use std::collections::HashSet;

use anyhow::Result;
use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};

use super::pending::{PendingPush, load_pending_pushes};
use super::sender::{Push, PushData, PushFailure, PushSender};
use super::text::{format_message, format_summary, format_title};
use crate::entities::{device_token, push_delivery};
use crate::jobs::delivery_queue::RetryPolicy;
use crate::state::AppState;

/// The last attempt is made about an hour after the first.
const RETRY_POLICY: RetryPolicy = RetryPolicy {
    first_delay: TimeDelta::seconds(30),
    max_attempt_count: 8,
};
const MAX_DELIVERIES_PER_CLAIM: i64 = 2000;
/// When more alerts of one type and shop are due for a device at once, as after a shop's long
/// outage, the device gets one push with their count.
const MAX_SEPARATE_PUSHES: usize = 10;

pub async fn send_due_pushes(state: AppState) -> Result<()> {
    let Some(sender) = &state.push_sender else {
        return Ok(());
    };
    loop {
        let deliveries = RETRY_POLICY
            .claim_due_rows::<push_delivery::Entity>(&state, MAX_DELIVERIES_PER_CLAIM)
            .await?;
        if deliveries.is_empty() {
            return Ok(());
        }
        let ids = deliveries.iter().map(|delivery| delivery.id).collect();
        attempt_deliveries(&state, sender.as_ref(), ids).await?;
    }
}

/// Deletes each delivery unless it failed temporarily and has attempts left.
async fn attempt_deliveries(
    state: &AppState,
    sender: &dyn PushSender,
    mut ids: Vec<i64>,
) -> Result<()> {
    let pending_pushes = load_pending_pushes(state, ids.clone()).await?;
    let groups = group_into_pushes(&pending_pushes);
    let pushes = Vec::from_iter(
        groups
            .iter()
            .map(|group| build_push(group, state.clock.now())),
    );
    let failures = sender.send_pushes(&pushes).await;

    let (mut retried_ids, mut invalid_tokens) = (HashSet::new(), Vec::new());
    for (group, push) in groups.into_iter().zip(pushes) {
        match failures.get(&push.id) {
            None => {}
            Some(PushFailure::InvalidToken) => invalid_tokens.push(push.token),
            Some(PushFailure::Temporary) => retried_ids.extend(
                group
                    .iter()
                    .filter(|pending| RETRY_POLICY.allows_retry(pending.delivery.attempt_count))
                    .map(|pending| pending.delivery.id),
            ),
        }
    }
    ids.retain(|id| !retried_ids.contains(id));
    push_delivery::Entity::delete_many()
        .filter(push_delivery::Column::Id.eq_any(ids))
        .exec(&state.database)
        .await?;
    if !invalid_tokens.is_empty() {
        device_token::Entity::delete_many()
            .filter(device_token::Column::Token.is_in(invalid_tokens))
            .exec(&state.database)
            .await?;
    }
    Ok(())
}

/// Each returned slice becomes one push.
fn group_into_pushes(pending_pushes: &[PendingPush]) -> Vec<&[PendingPush]> {
    let get_key = |PendingPush { delivery, .. }: &PendingPush| {
        (
            delivery.session_id,
            delivery.shop_id,
            delivery.notification_type,
        )
    };
    pending_pushes
        .chunk_by(|first, second| get_key(first) == get_key(second))
        .flat_map(|alerts| match alerts.len() {
            count if count > MAX_SEPARATE_PUSHES => alerts.chunks(count),
            _ => alerts.chunks(1),
        })
        .collect()
}

/// A summary opens the newest of its alerts.
fn build_push(group: &[PendingPush], now: DateTime<Utc>) -> Push {
    let newest = &group[group.len() - 1];
    Push {
        id: newest.delivery.id,
        token: newest.token.clone(),
        platform: newest.platform,
        title: format_title(newest),
        message: match group.len() {
            1 => format_message(newest, now),
            alert_count => format_summary(newest, alert_count),
        },
        data: PushData {
            notification_type: newest.delivery.notification_type,
            shop_id: newest.delivery.shop_id,
            target_ref: newest.delivery.target_ref.clone(),
        },
    }
}
