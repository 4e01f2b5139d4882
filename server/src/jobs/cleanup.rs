use anyhow::Result;
use chrono::TimeDelta;
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};

use crate::auth::session::IDLE_TIMEOUT;
use crate::entities::{pairing_code, rejected_change, session};
use crate::state::AppState;

/// For this long after expiry, a code is reported as expired rather than unknown.
const EXPIRED_CODE_RETENTION: TimeDelta = TimeDelta::days(1);

pub async fn delete_expired_rows(state: AppState) -> Result<()> {
    let now = state.clock.now();
    state.rate_limiter.remove_ended_windows(now);
    session::Entity::delete_many()
        .filter(session::Column::LastSeenAt.lt(now - IDLE_TIMEOUT))
        .exec(&state.database)
        .await?;
    pairing_code::Entity::delete_many()
        .filter(pairing_code::Column::ExpiresAt.lt(now - EXPIRED_CODE_RETENTION))
        .exec(&state.database)
        .await?;
    rejected_change::Entity::delete_many()
        .filter(rejected_change::Column::RejectedAt.lt(now - rejected_change::RETENTION))
        .exec(&state.database)
        .await?;
    Ok(())
}
