//! The signed-in account: its profile, its password and its deletion.

pub mod password_change;
mod routes;
pub mod schemas;

use sea_orm::{ActiveModelTrait, DbErr, EntityTrait, Unchanged};

pub use self::routes::build_routes;
use crate::auth::session::{Session, build_expired_error};
use crate::entities::account;
use crate::error::ApiResult;
use crate::state::AppState;

pub async fn load_account(state: &AppState, session: Session) -> ApiResult<account::Model> {
    let account = account::Entity::find_by_id(session.account_id)
        .one(&state.database)
        .await?;
    account.ok_or_else(build_expired_error)
}

/// Writes the fields that are set in `changes` and returns the whole account.
pub async fn save_account(
    state: &AppState,
    session: Session,
    mut changes: account::ActiveModel,
) -> ApiResult<account::Model> {
    changes.id = Unchanged(session.account_id);
    changes
        .update(&state.database)
        .await
        .map_err(|error| match error {
            DbErr::RecordNotUpdated | DbErr::RecordNotFound(_) => build_expired_error(),
            _ => error.into(),
        })
}
