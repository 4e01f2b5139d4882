use anyhow::Result;
use chrono::TimeDelta;
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter};

use crate::auth::session::IDLE_TIMEOUT;
use crate::entities::{
    invitation, mail_delivery, pairing_code, password_reset_token, push_delivery, rejected_change,
    session,
};
use crate::state::AppState;

/// For this long after expiry, a code is reported as expired rather than unknown.
const EXPIRED_CODE_RETENTION: TimeDelta = TimeDelta::days(1);
/// The same for a mailed link or code, which people open much later.
const EXPIRED_MAIL_RETENTION: TimeDelta = TimeDelta::days(7);
/// The senders delete what they finish. An older row was left when nothing was sending.
const DELIVERY_RETENTION: TimeDelta = TimeDelta::days(1);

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
    password_reset_token::Entity::delete_many()
        .filter(password_reset_token::Column::ExpiresAt.lt(now - EXPIRED_MAIL_RETENTION))
        .exec(&state.database)
        .await?;
    invitation::Entity::delete_many()
        .filter(invitation::Column::ExpiresAt.lt(now - EXPIRED_MAIL_RETENTION))
        .exec(&state.database)
        .await?;
    mail_delivery::Entity::delete_many()
        .filter(mail_delivery::Column::CreatedAt.lt(now - DELIVERY_RETENTION))
        .exec(&state.database)
        .await?;
    push_delivery::Entity::delete_many()
        .filter(push_delivery::Column::CreatedAt.lt(now - DELIVERY_RETENTION))
        .exec(&state.database)
        .await?;
    Ok(())
}
