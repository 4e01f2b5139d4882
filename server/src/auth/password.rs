//! Argon2 hashing on blocking threads.

use argon2::password_hash::phc::PasswordHash;
use argon2::{Argon2, PasswordHasher as _, PasswordVerifier};

use super::fields::{NewPassword, Password};
use crate::blocking::BlockingPool;
use crate::error::{ApiError, ApiResult};

pub struct PasswordHasher {
    pool: BlockingPool,
}

impl Default for PasswordHasher {
    /// Uses at most half of the cores, so that many concurrent sign-ins do not starve ingest.
    fn default() -> Self {
        let core_count = std::thread::available_parallelism().map_or(1, usize::from);
        Self {
            pool: BlockingPool::new("password hashing", core_count.div_ceil(2)),
        }
    }
}

impl PasswordHasher {
    pub async fn hash_password(&self, NewPassword(password): NewPassword) -> ApiResult<String> {
        let hash = self
            .pool
            .run_task(move || Argon2::default().hash_password(password.0.as_bytes()));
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
        self.pool
            .run_task(move || {
                Argon2::default()
                    .verify_password(password.0.as_bytes(), &hash)
                    .is_ok()
            })
            .await
    }
}
