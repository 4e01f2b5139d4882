use sea_orm::sea_query::OnConflict;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, EntityTrait, IntoActiveModel, QueryFilter, QuerySelect, Set,
};
use uuid::Uuid;

use crate::access::grants::load_accesses;
use crate::access::mails::enqueue_new_owner_mails;
use crate::access::ownership::{begin_access_change, select_owned_shop_ids};
use crate::account::load_account;
use crate::auth::session::Session;
use crate::entities::pairing_code;
use crate::entities::shop_access::{self, Column, Role};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

/// Uses up `code`, grants owner access and returns the shop's id.
pub async fn redeem_pairing_code(
    state: &AppState,
    session: Session,
    code: String,
) -> ApiResult<Uuid> {
    let account = load_account(state, session).await?;
    let (account_id, now) = (account.id, state.clock.now());
    let transaction = begin_access_change(&state.database).await?;
    // The row lock keeps the agent from replacing the code while it is being redeemed.
    let pairing = pairing_code::Entity::find()
        .filter(pairing_code::Column::Code.eq(code))
        .lock_exclusive()
        .one(&transaction)
        .await?;
    let accesses = load_accesses(&transaction, account_id).await?;
    let pairing = validate_pairing_code(pairing, &accesses, now)?;
    let shop_id = pairing.shop_id;

    let access = shop_access::Model {
        account_id,
        shop_id,
        role: Role::Owner,
        granted_by: Some(account_id),
        created_at: now,
    };
    // An owner of another shop may already manage this one, and is promoted.
    shop_access::Entity::insert(access.into_active_model())
        .on_conflict(
            OnConflict::columns([Column::AccountId, Column::ShopId])
                .update_columns([Column::Role, Column::GrantedBy, Column::CreatedAt])
                .to_owned(),
        )
        .exec_without_returning(&transaction)
        .await?;
    pairing_code::ActiveModel {
        used_by: Set(Some(account_id)),
        ..pairing.into_active_model()
    }
    .update(&transaction)
    .await?;
    enqueue_new_owner_mails(&transaction, shop_id, &account, now).await?;
    transaction.commit().await?;
    Ok(shop_id)
}

fn validate_pairing_code(
    pairing: Option<pairing_code::Model>,
    accesses: &[shop_access::Model],
    now: chrono::DateTime<chrono::Utc>,
) -> ApiResult<pairing_code::Model> {
    let build_unknown_error =
        || ApiError::new(ErrorCode::PairingCodeUnknown, "code is unknown or was used");
    let owned_shop_ids = select_owned_shop_ids(accesses)?;
    let pairing = pairing.ok_or_else(build_unknown_error)?;
    if owned_shop_ids.contains(&pairing.shop_id) {
        return Err(ApiError::new(
            ErrorCode::ShopAlreadyLinked,
            "the shop is already linked to this account",
        ));
    }
    if pairing.used_by.is_some() {
        return Err(build_unknown_error());
    }
    if pairing.expires_at < now {
        return Err(ApiError::new(
            ErrorCode::PairingCodeExpired,
            format!("code expired at {}", pairing.expires_at),
        ));
    }
    Ok(pairing)
}
