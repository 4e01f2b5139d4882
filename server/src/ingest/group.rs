//! One attempt to apply a group of batches.

use std::collections::HashSet;

use super::batch::{Batch, SyncMetadata};
use super::events::build_event;
use super::load::load_records;
use super::parse::ParsedChanges;
use super::save::save_batches;
use crate::database::Database;
use crate::entities::rejected_change::RejectedChange;
use crate::entities::shop;
use crate::error::ApiResult;
use crate::state::AppState;

/// A parsed sync request.
pub struct Submission {
    pub agent_key_hash: String,
    pub sequence: i64,
    pub metadata: SyncMetadata,
    pub parsed: ParsedChanges,
}

pub enum Attempt {
    Saved(Vec<RejectedChange>),
    /// Another write to the shop came first or is in progress, usually a retry of the same batch.
    Superseded,
    UnexpectedSequence(Box<shop::Model>),
    UnknownKey,
}

/// Returns one attempt for each submission, in the same order.
pub async fn attempt_group(
    state: &AppState,
    database: &Database,
    submissions: &[&Submission],
) -> ApiResult<Vec<Attempt>> {
    let loaded_shops = load_records(database, submissions).await?;

    let (mut attempts, mut indexed_batches, mut shop_ids) =
        (Vec::new(), Vec::new(), HashSet::new());
    for (index, (submission, stored)) in submissions.iter().zip(loaded_shops).enumerate() {
        attempts.push(match stored {
            None => Attempt::UnknownKey,
            Some(stored) if stored.shop.next_sequence != submission.sequence => {
                Attempt::UnexpectedSequence(Box::new(stored.shop))
            }
            Some(stored) => {
                // A statement can write only one batch of each shop.
                if shop_ids.insert(stored.shop.id) {
                    indexed_batches.push((
                        index,
                        Batch::apply(stored, submission.metadata, &submission.parsed),
                    ));
                }
                Attempt::Superseded
            }
        });
    }

    let batches: Vec<_> = indexed_batches.iter().map(|(_, batch)| batch).collect();
    let saved_shop_ids = save_batches(state, database, &batches).await?;
    for (index, batch) in indexed_batches {
        if saved_shop_ids.contains(&batch.shop.id) {
            state.realtime.publish_event(build_event(&batch));
            attempts[index] = Attempt::Saved(batch.rejected_changes);
        }
    }
    Ok(attempts)
}
