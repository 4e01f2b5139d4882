//! Collects concurrent batches into groups, so that they share round trips and a commit.
//!
//! Nothing waits for a group to fill: a group is whatever queued while all connections were busy.

use std::sync::Arc;

use tokio::sync::{mpsc, oneshot};
use tokio::task::JoinSet;

use super::group::{Attempt, Submission, attempt_group};
use crate::database::Database;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

/// Ingest has connections of its own, so that slow reads never delay a sale.
pub const CONNECTION_COUNT: u32 = 3;
const QUEUE_CAPACITY: usize = 4096;
/// A group takes no further batch once its changes reach this size.
const GROUP_SIZE_BYTES: usize = 64 * 1024;

pub struct Job {
    submission: Arc<Submission>,
    reply: oneshot::Sender<ApiResult<Attempt>>,
}

pub struct IngestQueue {
    sender: mpsc::Sender<Job>,
}

impl IngestQueue {
    pub fn new() -> (Self, mpsc::Receiver<Job>) {
        let (sender, receiver) = mpsc::channel(QUEUE_CAPACITY);
        (Self { sender }, receiver)
    }

    pub async fn submit_batch(&self, submission: Arc<Submission>) -> ApiResult<Attempt> {
        let (reply, result) = oneshot::channel();
        self.sender
            .try_send(Job { submission, reply })
            .map_err(|_| {
                ApiError::new(ErrorCode::ServiceUnavailable, "the ingest queue is full")
            })?;
        result.await.map_err(ApiError::internal)?
    }
}

pub async fn run_groups(state: AppState, database: Database, mut receiver: mpsc::Receiver<Job>) {
    let mut running_groups = JoinSet::new();
    while let Some(first_job) = receiver.recv().await {
        if running_groups.len() == CONNECTION_COUNT as usize {
            running_groups.join_next().await;
        }
        let mut byte_count = first_job.submission.parsed.byte_count;
        let mut jobs = vec![first_job];
        while byte_count < GROUP_SIZE_BYTES
            && let Ok(job) = receiver.try_recv()
        {
            byte_count += job.submission.parsed.byte_count;
            jobs.push(job);
        }
        running_groups.spawn(run_group(state.clone(), database.clone(), jobs));
    }
}

async fn run_group(state: AppState, database: Database, jobs: Vec<Job>) {
    let submissions: Vec<_> = jobs.iter().map(|job| job.submission.as_ref()).collect();
    let results = match attempt_group(&state, &database, &submissions).await {
        Ok(attempts) => attempts.into_iter().map(Ok).collect(),
        // One shop's batch may be the cause, and it must not fail the others.
        Err(error) if error.code == ErrorCode::InternalError && submissions.len() > 1 => {
            let mut results = Vec::new();
            for submission in submissions {
                let attempts = attempt_group(&state, &database, &[submission]).await;
                results.push(attempts.map(|mut attempts| attempts.remove(0)));
            }
            results
        }
        Err(error) => jobs.iter().map(|_| Err(error.clone())).collect(),
    };
    for (job, result) in jobs.into_iter().zip(results) {
        // Fails only if the agent has disconnected, and then it retries.
        job.reply.send(result).ok();
    }
}
