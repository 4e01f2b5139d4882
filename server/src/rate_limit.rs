//! Fixed-window rate limits, held in the memory of one instance.

use std::collections::HashMap;
use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};

use crate::error::{ApiError, ApiResult, ErrorCode};

#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub struct Limit {
    pub name: &'static str,
    pub max_count: u32,
    pub window: TimeDelta,
}

impl Limit {
    /// The counter of this limit for one account, e-mail address or client address.
    pub fn for_subject(self, subject: impl ToString) -> Counter {
        Counter {
            limit: self,
            subject: subject.to_string(),
        }
    }
}

#[derive(Clone, PartialEq, Eq, Hash)]
pub struct Counter {
    limit: Limit,
    subject: String,
}

struct Window {
    ends_at: DateTime<Utc>,
    count: u32,
}

#[derive(Default)]
pub struct RateLimiter {
    windows: Mutex<HashMap<Counter, Window>>,
}

impl RateLimiter {
    /// Counts one attempt against every counter, or against none when one is exhausted.
    pub fn count_attempt(&self, counters: &[Counter], now: DateTime<Utc>) -> ApiResult<()> {
        let mut windows = self.windows.lock().unwrap();
        for counter in counters {
            match windows.get(counter) {
                Some(window) if window.ends_at <= now => drop(windows.remove(counter)),
                Some(window) if window.count >= counter.limit.max_count => {
                    return Err(build_refusal(counter.limit, window.ends_at - now));
                }
                _ => {}
            }
        }
        for counter in counters {
            let new_window = Window {
                ends_at: now + counter.limit.window,
                count: 0,
            };
            windows.entry(counter.clone()).or_insert(new_window).count += 1;
        }
        Ok(())
    }

    /// Runs `attempt` and counts it only if the client is at fault for its failure.
    ///
    /// The attempt is counted first and refunded afterwards, so that parallel guesses cannot
    /// exceed the limit.
    pub async fn limit_failures<T>(
        &self,
        counters: &[Counter],
        now: DateTime<Utc>,
        attempt: impl Future<Output = ApiResult<T>>,
    ) -> ApiResult<T> {
        self.count_attempt(counters, now)?;
        let result = attempt.await;
        if !result.as_ref().is_err_and(ApiError::is_client_error) {
            let mut windows = self.windows.lock().unwrap();
            for counter in counters {
                if let Some(window) = windows.get_mut(counter) {
                    window.count = window.count.saturating_sub(1);
                }
            }
        }
        result
    }

    pub fn reset_counter(&self, counter: &Counter) {
        self.windows.lock().unwrap().remove(counter);
    }

    pub fn remove_ended_windows(&self, now: DateTime<Utc>) {
        self.windows
            .lock()
            .unwrap()
            .retain(|_, window| window.ends_at > now);
    }
}

fn build_refusal(limit: Limit, remaining: TimeDelta) -> ApiError {
    let seconds = remaining.num_seconds() + 1;
    let message = format!("too many {}: retry after {seconds} s", limit.name);
    ApiError {
        retry_after_seconds: Some(seconds),
        ..ApiError::new(ErrorCode::RateLimited, message)
    }
}
