//! The rules that every change of access follows.

use std::collections::BTreeSet;

use sea_orm::{ConnectionTrait, DatabaseTransaction, DbErr};
use uuid::Uuid;

use crate::database::{Database, build_statement};
use crate::entities::shop_access::{self, Role};
use crate::error::{ApiError, ApiResult, ErrorCode};

const ACCESS_LOCK_KEY: i64 = 0x4143_4345_5353;

/// Starts a transaction in which no other request changes `shop_access` or invitations.
///
/// Such changes are rare and short, so one lock serializes them across instances. Reads and
/// ingest never wait for it.
pub async fn begin_access_change(database: &Database) -> Result<DatabaseTransaction, DbErr> {
    let transaction = database.begin().await?;
    // The timeouts bound how long a stalled instance can hold the lock or others wait for it.
    let sql = format!(
        "SET LOCAL statement_timeout = '5s';
         SET LOCAL idle_in_transaction_session_timeout = '5s';
         SELECT pg_advisory_xact_lock({ACCESS_LOCK_KEY})"
    );
    transaction.execute_unprepared(&sql).await?;
    Ok(transaction)
}

fn build_role_error() -> ApiError {
    ApiError::new(
        ErrorCode::OwnerRoleRequired,
        "this request needs the owner role",
    )
}

pub fn require_owner(role: Role) -> ApiResult<()> {
    match role {
        Role::Owner => Ok(()),
        Role::Manager => Err(build_role_error()),
    }
}

/// The shops that an account owns, given all of its `accesses`. Fails if it only manages shops.
pub fn select_owned_shop_ids(accesses: &[shop_access::Model]) -> ApiResult<BTreeSet<Uuid>> {
    let owner_accesses = accesses.iter().filter(|access| access.role == Role::Owner);
    let shop_ids = BTreeSet::from_iter(owner_accesses.map(|access| access.shop_id));
    if shop_ids.is_empty() && !accesses.is_empty() {
        return Err(build_role_error());
    }
    Ok(shop_ids)
}

/// Whoever sees a pairing code can become an owner, so a later owner cannot remove an earlier one.
pub fn may_remove(owner: &shop_access::Model, target: &shop_access::Model) -> bool {
    target.role == Role::Manager || target.created_at > owner.created_at
}

/// Fails if the account is the only owner of `shop_id`, or of any shop when that is `None`.
pub async fn ensure_other_owner(
    transaction: &DatabaseTransaction,
    account_id: Uuid,
    shop_id: Option<Uuid>,
) -> ApiResult<()> {
    let sql = "
        SELECT shop.name FROM shop_access access JOIN shop ON shop.id = access.shop_id
        WHERE access.account_id = $1 AND access.role = 'owner' AND shop.id = coalesce($2, shop.id)
          AND NOT EXISTS (
              SELECT FROM shop_access other
              WHERE other.shop_id = shop.id AND other.role = 'owner' AND other.account_id <> $1
          )
        ORDER BY shop.name";
    let rows = transaction
        .query_all_raw(build_statement(sql, [account_id.into(), shop_id.into()]))
        .await?;
    let shop_names = rows
        .iter()
        .map(|row| row.try_get_by_index(0))
        .collect::<Result<Vec<String>, _>>()?;
    if shop_names.is_empty() {
        return Ok(());
    }
    let message =
        format!("the account is the last owner of {shop_names:?}: link another owner first");
    Err(ApiError {
        shop_names: Some(shop_names),
        ..ApiError::new(ErrorCode::LastOwner, message)
    })
}
