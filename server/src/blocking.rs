//! CPU-bound work on blocking threads, with bounded concurrency.

use std::sync::Arc;
use std::time::Duration;

use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult, ErrorCode};

const QUEUE_TIMEOUT: Duration = Duration::from_secs(10);

pub struct BlockingPool {
    name: &'static str,
    permits: Arc<Semaphore>,
}

impl BlockingPool {
    pub fn new(name: &'static str, max_concurrency: usize) -> Self {
        Self {
            name,
            permits: Arc::new(Semaphore::new(max_concurrency)),
        }
    }

    /// The thread holds the permit, so a cancelled request does not free it early.
    pub async fn run_task<T: Send + 'static>(
        &self,
        work: impl FnOnce() -> T + Send + 'static,
    ) -> ApiResult<T> {
        let permit = tokio::time::timeout(QUEUE_TIMEOUT, self.permits.clone().acquire_owned())
            .await
            .map_err(|_| {
                let message = format!("the {} queue is full", self.name);
                ApiError::new(ErrorCode::ServiceUnavailable, message)
            })?;
        let task = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            work()
        });
        task.await.map_err(ApiError::internal)
    }
}
