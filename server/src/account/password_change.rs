use sea_orm::sea_query::Expr;
use sea_orm::{ColumnTrait, Condition, EntityTrait, QueryFilter};
use uuid::Uuid;

use crate::auth::fields::NewPassword;
use crate::auth::routes::FAILED_SIGN_INS_PER_EMAIL;
use crate::entities::{account, password_reset_token, session};
use crate::error::ApiResult;
use crate::state::AppState;

/// Stores `password`, voids reset links and ends every session except `kept_session_id`.
///
/// Returns false, having changed nothing, if the password changed after `account` was read. So
/// the proof that the caller checked, an old password or a reset link, works only once.
pub async fn replace_password(
    state: &AppState,
    account: &account::Model,
    password: NewPassword,
    kept_session_id: Option<Uuid>,
) -> ApiResult<bool> {
    let password_hash = state.password_hasher.hash_password(password).await?;
    let transaction = state.database.begin().await?;
    let update = account::Entity::update_many()
        .col_expr(account::Column::PasswordHash, Expr::value(password_hash))
        .filter(account::Column::Id.eq(account.id))
        .filter(account::Column::PasswordHash.eq(&account.password_hash))
        .exec(&transaction)
        .await?;
    if update.rows_affected == 0 {
        return Ok(false);
    }
    password_reset_token::Entity::update_many()
        .col_expr(password_reset_token::Column::IsUsed, Expr::value(true))
        .filter(password_reset_token::Column::AccountId.eq(account.id))
        .exec(&transaction)
        .await?;
    let ended_sessions = Condition::all()
        .add(session::Column::AccountId.eq(account.id))
        .add_option(kept_session_id.map(|id| session::Column::Id.ne(id)));
    session::Entity::delete_many()
        .filter(ended_sessions)
        .exec(&transaction)
        .await?;
    transaction.commit().await?;

    // Guesses at the previous password must not keep the user from signing in with the new one.
    state
        .rate_limiter
        .reset_counter(&FAILED_SIGN_INS_PER_EMAIL.for_subject(&account.email));
    Ok(true)
}
