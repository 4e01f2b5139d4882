//! What the mail and push queues share: claiming rows, and retrying with exponential backoff.
//!
//! A claim is one statement that schedules the row's next attempt. So no lock or connection is
//! held while sending, and a failed or interrupted attempt needs no further write.

use chrono::TimeDelta;
use sea_orm::{DbErr, EntityTrait};

use crate::database::build_statement;
use crate::state::AppState;

pub struct RetryPolicy {
    /// Doubles with each attempt. It must exceed the duration of an attempt, or another instance
    /// claims the row while that attempt is in progress.
    pub first_delay: TimeDelta,
    pub max_attempt_count: i32,
}

impl RetryPolicy {
    /// The returned rows' `attempt_count` includes the attempt that the caller is about to make.
    pub async fn claim_due_rows<E: EntityTrait>(
        &self,
        state: &AppState,
        max_row_count: i64,
    ) -> Result<Vec<E::Model>, DbErr> {
        let table = E::default().table_name();
        let sql = format!(
            "UPDATE {table}
             SET attempt_count = attempt_count + 1,
                 next_attempt_at = $1 + make_interval(secs => $2 * 2 ^ attempt_count)
             WHERE id = ANY (ARRAY(
                 SELECT id FROM {table} WHERE next_attempt_at <= $1
                 ORDER BY next_attempt_at LIMIT $3 FOR UPDATE SKIP LOCKED
             ))
             RETURNING *"
        );
        let values = [
            state.clock.now().into(),
            self.first_delay.as_seconds_f64().into(),
            max_row_count.into(),
        ];
        E::find()
            .from_raw_sql(build_statement(sql, values))
            .all(&state.database)
            .await
    }

    pub fn allows_retry(&self, attempt_count: i32) -> bool {
        attempt_count < self.max_attempt_count
    }
}
