//! Argon2 hashing on blocking threads.

use std::sync::Arc;
use std::time::Duration;

use argon2::password_hash::phc::PasswordHash;
use argon2::{Argon2, PasswordHasher as _, PasswordVerifier};
use tokio::sync::Semaphore;

use super::fields::{NewPassword, Password};
use crate::error::{ApiError, ApiResult, ErrorCode};

const QUEUE_TIMEOUT: Duration = Duration::from_secs(10);

pub struct PasswordHasher {
    permits: Arc<Semaphore>,
}

impl Default for PasswordHasher {
    /// Uses at most half of the cores, so that a flood of sign-ins leaves room for ingest.
    fn default() -> Self {
        let core_count = std::thread::available_parallelism().map_or(1, usize::from);
        Self {
            permits: Arc::new(Semaphore::new(core_count.div_ceil(2))),
        }
    }
}

impl PasswordHasher {
    pub async fn hash_password(&self, NewPassword(password): NewPassword) -> ApiResult<String> {
        let hash =
            self.run_blocking(move || Argon2::default().hash_password(password.0.as_bytes()));
        Ok(hash.await?.map_err(ApiError::internal)?.to_string())
    }

    /// Takes as long without a `stored_hash` as with one, so timing does not reveal an account.
    pub async fn verify_password(
        &self,
        password: Password,
        stored_hash: Option<&str>,
    ) -> ApiResult<bool> {
        let Some(stored_hash) = stored_hash else {
            self.hash_password(NewPassword(password)).await?;
            return Ok(false);
        };
        let hash = PasswordHash::new(stored_hash).map_err(ApiError::internal)?;
        self.run_blocking(move || {
            Argon2::default()
                .verify_password(password.0.as_bytes(), &hash)
                .is_ok()
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        work: impl FnOnce() -> T + Send + 'static,
    ) -> ApiResult<T> {
        let permit = tokio::time::timeout(QUEUE_TIMEOUT, self.permits.clone().acquire_owned())
            .await
            .map_err(|_| {
                ApiError::new(
                    ErrorCode::ServiceUnavailable,
                    "the password hashing queue is full",
                )
            })?;
        let task = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            work()
        });
        task.await.map_err(ApiError::internal)
    }
}
