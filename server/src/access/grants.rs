//! Granting and revoking access, inside a transaction from `begin_access_change`.

use std::collections::BTreeSet;

use chrono::{DateTime, Utc};
use sea_orm::sea_query::OnConflict;
use sea_orm::{
    ColumnTrait, ConnectionTrait, DatabaseTransaction, DbErr, EntityTrait, IntoActiveModel,
    QueryFilter,
};
use uuid::Uuid;

use super::authorized_shop::build_shop_error;
use super::ownership::{ensure_other_owner, require_owner};
use crate::database::build_statement;
use crate::entities::shop_access::{self, Column, Role};
use crate::error::ApiResult;

pub async fn load_accesses(
    connection: &impl ConnectionTrait,
    account_id: Uuid,
) -> Result<Vec<shop_access::Model>, DbErr> {
    shop_access::Entity::find()
        .filter(Column::AccountId.eq(account_id))
        .all(connection)
        .await
}

/// The access for `shop_id` among an account's `accesses`, which must have the owner role.
pub fn find_owner_access(
    accesses: &[shop_access::Model],
    shop_id: Uuid,
) -> ApiResult<&shop_access::Model> {
    let access = accesses
        .iter()
        .find(|access| access.shop_id == shop_id)
        .ok_or_else(build_shop_error)?;
    require_owner(access.role)?;
    Ok(access)
}

/// Leaves an existing access as it is, so an owner is never demoted.
pub async fn grant_manager_access(
    transaction: &DatabaseTransaction,
    account_id: Uuid,
    shop_ids: &BTreeSet<Uuid>,
    granted_by: Uuid,
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    let accesses = shop_ids.iter().map(|&shop_id| {
        let access = shop_access::Model {
            account_id,
            shop_id,
            role: Role::Manager,
            granted_by: Some(granted_by),
            created_at: now,
        };
        access.into_active_model()
    });
    shop_access::Entity::insert_many(accesses)
        .on_conflict(
            OnConflict::columns([Column::AccountId, Column::ShopId])
                .do_nothing()
                .to_owned(),
        )
        .exec_without_returning(transaction)
        .await?;
    Ok(())
}

/// Fails for a shop's last owner. Also withdraws the account's pending invitations to the shop,
/// because an unused code would restore the access.
pub async fn revoke_access(
    transaction: &DatabaseTransaction,
    access: &shop_access::Model,
) -> ApiResult<()> {
    let (account_id, shop_id) = (access.account_id, access.shop_id);
    ensure_other_owner(transaction, account_id, Some(shop_id)).await?;
    shop_access::Entity::delete_by_id((account_id, shop_id))
        .exec(transaction)
        .await?;
    let sql = "
        DELETE FROM invitation_shop USING invitation JOIN account USING (email)
        WHERE invitation.id = invitation_id AND account.id = $1 AND shop_id = $2";
    transaction
        .execute_raw(build_statement(sql, [account_id.into(), shop_id.into()]))
        .await?;
    Ok(())
}
