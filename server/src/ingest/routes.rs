use std::sync::Arc;
use std::time::Duration;

use axum::Json;
use axum::extract::{DefaultBodyLimit, State};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, Set};
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::agent::{AgentKeyHash, build_key_error};
use super::batch::SyncMetadata;
use super::changes::Change;
use super::group::{Attempt, Submission};
use super::parse::parse_changes;
use crate::entities::rejected_change::RejectedChange;
use crate::entities::shop;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::fields::{Count, Timestamp};
use crate::http::extract::JsonBody;
use crate::realtime::events::ShopEvent;
use crate::shops::shop_clock::measure_clock_offset;
use crate::state::AppState;

const MAX_BATCH_BYTES: usize = 4 * 1024 * 1024;
const MAX_CHANGE_COUNT: usize = 1000;
/// The delay doubles, so a shop that stays locked gets 503 after about 4 seconds.
const FIRST_RETRY_DELAY: Duration = Duration::from_millis(1);
const MAX_ATTEMPT_COUNT: u32 = 12;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(sync_changes))
        .layer(DefaultBodyLimit::max(MAX_BATCH_BYTES))
        .routes(routes!(send_heartbeat))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct HeartbeatRequest {
    /// The shop's clock at this attempt.
    sent_at: Timestamp,
    pending_change_count: Count,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct HeartbeatResponse {
    next_sequence: i64,
}

/// Keeps the shop online. Send one every 30 seconds.
#[utoipa::path(post, path = "/v1/agent/heartbeat", tag = "agent", security(("agentKey" = [])),
    request_body = HeartbeatRequest, responses((status = OK, body = HeartbeatResponse)))]
async fn send_heartbeat(
    State(state): State<AppState>,
    key_hash: AgentKeyHash,
    JsonBody(request): JsonBody<HeartbeatRequest>,
) -> ApiResult<Json<HeartbeatResponse>> {
    let metadata = build_metadata(&state, request.sent_at, request.pending_change_count);
    let shop = record_sync(&state, &key_hash.0, metadata).await?;
    Ok(Json(HeartbeatResponse {
        next_sequence: shop.next_sequence,
    }))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SyncRequest {
    /// Starts at 1 for each shop.
    sequence: i64,
    /// The shop's clock at this attempt.
    sent_at: Timestamp,
    /// What remains in the agent's queue after this request.
    pending_change_count: Count,
    #[schema(value_type = Vec<Change>, max_items = 1000)]
    changes: Vec<Box<RawValue>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SyncResponse {
    next_sequence: i64,
    rejected_changes: Vec<RejectedChange>,
}

/// Applies one batch of at most 1,000 changes and 4 MiB, exactly once.
#[utoipa::path(post, path = "/v1/agent/sync", tag = "agent", security(("agentKey" = [])),
    request_body = SyncRequest, responses((status = OK, body = SyncResponse)))]
async fn sync_changes(
    State(state): State<AppState>,
    key_hash: AgentKeyHash,
    JsonBody(request): JsonBody<SyncRequest>,
) -> ApiResult<Json<SyncResponse>> {
    if request.changes.len() > MAX_CHANGE_COUNT {
        let message = format!(
            "changes has {} entries, expected at most {MAX_CHANGE_COUNT}",
            request.changes.len()
        );
        return Err(ApiError::new(ErrorCode::PayloadTooLarge, message));
    }
    let submission = Arc::new(Submission {
        agent_key_hash: key_hash.0,
        sequence: request.sequence,
        metadata: build_metadata(&state, request.sent_at, request.pending_change_count),
        parsed: parse_changes(request.changes),
    });
    let rejected_changes = apply_submission(&state, submission).await?;
    Ok(Json(SyncResponse {
        next_sequence: request.sequence + 1,
        rejected_changes,
    }))
}

async fn apply_submission(
    state: &AppState,
    submission: Arc<Submission>,
) -> ApiResult<Vec<RejectedChange>> {
    for attempt_index in 0..MAX_ATTEMPT_COUNT {
        match state.ingest_queue.submit_batch(submission.clone()).await? {
            Attempt::Saved(rejected_changes) => return Ok(rejected_changes),
            Attempt::Superseded => {
                tokio::time::sleep(FIRST_RETRY_DELAY * 2_u32.pow(attempt_index)).await
            }
            Attempt::UnknownKey => return Err(build_key_error()),
            Attempt::UnexpectedSequence(shop) => {
                let rejected_changes = match_retry(*shop, &submission)?;
                record_sync(state, &submission.agent_key_hash, submission.metadata).await?;
                return Ok(rejected_changes);
            }
        }
    }
    Err(ApiError::new(
        ErrorCode::ServiceUnavailable,
        "the shop is locked by another write",
    ))
}

/// Returns the first response's rejections if the request repeats the shop's last batch.
fn match_retry(shop: shop::Model, submission: &Submission) -> ApiResult<Vec<RejectedChange>> {
    let (sequence, next_sequence) = (submission.sequence, shop.next_sequence);
    match shop.last_batch {
        Some(last_batch)
            if sequence == next_sequence - 1
                && last_batch.changes_hash == submission.parsed.hash =>
        {
            Ok(last_batch.rejected_changes)
        }
        _ => Err(ApiError {
            next_sequence: Some(next_sequence),
            ..ApiError::new(
                ErrorCode::SequenceConflict,
                format!("sequence is {sequence}, expected {next_sequence}"),
            )
        }),
    }
}

fn build_metadata(
    state: &AppState,
    sent_at: Timestamp,
    pending_change_count: Count,
) -> SyncMetadata {
    let received_at = state.clock.now();
    SyncMetadata {
        received_at,
        clock_offset_seconds: measure_clock_offset(sent_at.0, received_at),
        pending_change_count: pending_change_count.0.into(),
    }
}

async fn record_sync(
    state: &AppState,
    key_hash: &str,
    metadata: SyncMetadata,
) -> ApiResult<shop::Model> {
    let mut shops = shop::Entity::update_many()
        .set(shop::ActiveModel {
            last_sync_at: Set(Some(metadata.received_at)),
            clock_offset_seconds: Set(metadata.clock_offset_seconds),
            pending_change_count: Set(metadata.pending_change_count),
            ..Default::default()
        })
        .filter(shop::Column::AgentKeyHash.eq(key_hash))
        .exec_with_returning(&state.database)
        .await?;
    let shop = shops.pop().ok_or_else(build_key_error)?;
    state
        .realtime
        .publish_event(ShopEvent::for_summary(shop.id));
    Ok(shop)
}
