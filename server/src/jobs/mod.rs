//! Scheduled work. Every instance runs the schedule, so a job claims its rows with `SKIP LOCKED`
//! or is idempotent.

pub mod cleanup;
pub mod delivery_queue;

use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, Result};
use tokio::sync::Mutex;
use tokio::time::timeout;
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::state::AppState;
use crate::{mail, notifications, photos, reports};

/// Without it, a run on a database connection that failed silently would block all later runs.
const RUN_TIMEOUT: Duration = Duration::from_secs(300);

pub async fn start_scheduler(state: &AppState) -> Result<JobScheduler> {
    let jobs = [
        build_job(
            state,
            "build_item_reports",
            "0 */10 * * * *",
            reports::item_reports::build_stale_reports,
        )?,
        build_job(
            state,
            "delete_expired_rows",
            "0 17 * * * *",
            cleanup::delete_expired_rows,
        )?,
        build_job(
            state,
            "delete_unused_photos",
            "*/10 * * * * *",
            photos::storage::delete_unused_photos,
        )?,
        build_job(
            state,
            "send_due_mails",
            "* * * * * *",
            mail::queue::send_due_mails,
        )?,
        build_job(
            state,
            "send_due_pushes",
            "* * * * * *",
            notifications::delivery::send_due_pushes,
        )?,
        build_job(
            state,
            "report_shop_outages",
            "*/20 * * * * *",
            notifications::outage::report_shop_outages,
        )?,
    ];
    let scheduler = JobScheduler::new().await?;
    for job in jobs {
        scheduler.add(job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}

/// A run is skipped while the previous run of the same job is in progress.
fn build_job<F>(
    state: &AppState,
    name: &'static str,
    schedule: &str,
    run: fn(AppState) -> F,
) -> Result<Job>
where
    F: Future<Output = Result<()>> + Send + 'static,
{
    let state = state.clone();
    let run_lock = Arc::new(Mutex::new(()));
    let job = Job::new_async(schedule, move |_, _| {
        let (state, run_lock) = (state.clone(), run_lock.clone());
        Box::pin(async move {
            if let Ok(_guard) = run_lock.try_lock()
                && let Err(error) = timeout(RUN_TIMEOUT, run(state))
                    .await
                    .context("timed out")
                    .flatten()
            {
                tracing::warn!(job = name, %error, "job failed");
            }
        })
    });
    Ok(job?)
}
