//! The people on an owner's shops.

use std::collections::BTreeSet;

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::{EntityTrait, FromQueryResult};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::grants::{find_owner_access, grant_manager_access, load_accesses, revoke_access};
use super::invitations::{Invitation, load_pending_invitations};
use super::ownership::{begin_access_change, may_remove, require_owner, select_owned_shop_ids};
use super::{AuthorizedShop, ShopPath};
use crate::auth::session::Session;
use crate::database::build_statement;
use crate::entities::shop_access::{self, Role};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::extract::{JsonBody, Path};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
pub struct Team {
    /// Everyone on the shops that the account owns, itself included, by name.
    people: Vec<Person>,
    /// The pending invitations to those shops.
    invitations: Vec<Invitation>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Person {
    account_id: Uuid,
    display_name: String,
    email: String,
    is_self: bool,
    shops: Vec<PersonShop>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PersonShop {
    shop_id: Uuid,
    role: Role,
    can_remove: bool,
}

#[derive(FromQueryResult)]
struct AccessRow {
    #[sea_orm(nested)]
    access: shop_access::Model,
    display_name: String,
    email: String,
}

/// Who has access to the account's own shops, and who is invited.
#[utoipa::path(get, path = "/v1/team", tag = "access", responses((status = OK, body = Team)))]
pub async fn get_team(State(state): State<AppState>, session: Session) -> ApiResult<Json<Team>> {
    let own_accesses = load_accesses(&state.database, session.account_id).await?;
    let shop_ids = Vec::from_iter(select_owned_shop_ids(&own_accesses)?);
    let sql = "
        SELECT shop_access.*, display_name, email
        FROM shop_access JOIN account ON account.id = account_id
        WHERE shop_id = ANY ($1) ORDER BY display_name, account_id, shop_id";
    let rows = AccessRow::find_by_statement(build_statement(sql, [shop_ids.into()]))
        .all(&state.database)
        .await?;

    let build_shop = |AccessRow { access, .. }: &AccessRow| PersonShop {
        shop_id: access.shop_id,
        role: access.role,
        can_remove: find_owner_access(&own_accesses, access.shop_id)
            .is_ok_and(|owner| may_remove(owner, access)),
    };
    let people = rows
        .chunk_by(|first, second| first.access.account_id == second.access.account_id)
        .map(|rows| Person {
            account_id: rows[0].access.account_id,
            display_name: rows[0].display_name.clone(),
            email: rows[0].email.clone(),
            is_self: rows[0].access.account_id == session.account_id,
            shops: rows.iter().map(build_shop).collect(),
        });
    Ok(Json(Team {
        people: people.collect(),
        invitations: load_pending_invitations(
            &state.database,
            session.account_id,
            state.clock.now(),
        )
        .await?,
    }))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
pub struct PersonPath {
    account_id: Uuid,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ManagerShops {
    shop_ids: BTreeSet<Uuid>,
}

/// Sets which of the account's own shops a person on its team manages.
///
/// Shops that the person owns, or manages for other owners, are not affected.
#[utoipa::path(put, path = "/v1/team/{accountId}/shops", tag = "access", params(PersonPath),
    request_body = ManagerShops, responses((status = NO_CONTENT)))]
pub async fn set_manager_shops(
    State(state): State<AppState>,
    session: Session,
    Path(path): Path<PersonPath>,
    JsonBody(ManagerShops { shop_ids }): JsonBody<ManagerShops>,
) -> ApiResult<StatusCode> {
    let transaction = begin_access_change(&state.database).await?;
    let own_accesses = load_accesses(&transaction, session.account_id).await?;
    let owned_shop_ids = select_owned_shop_ids(&own_accesses)?;
    for &shop_id in &shop_ids {
        find_owner_access(&own_accesses, shop_id)?;
    }
    let mut accesses = load_accesses(&transaction, path.account_id).await?;
    accesses.retain(|access| owned_shop_ids.contains(&access.shop_id));
    // Only an accepted invitation adds a person to a team.
    if accesses.is_empty() {
        return Err(ApiError::not_found("person"));
    }

    for access in &accesses {
        if access.role == Role::Manager && !shop_ids.contains(&access.shop_id) {
            revoke_access(&transaction, access).await?;
        }
    }
    grant_manager_access(
        &transaction,
        path.account_id,
        &shop_ids,
        session.account_id,
        state.clock.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Removes a manager, or an owner who linked the shop later than this account.
#[utoipa::path(delete, path = "/v1/shops/{shopId}/people/{accountId}", tag = "access",
    params(ShopPath, PersonPath), responses((status = NO_CONTENT)))]
pub async fn remove_person(
    State(state): State<AppState>,
    AuthorizedShop { access, .. }: AuthorizedShop,
    Path(path): Path<PersonPath>,
) -> ApiResult<StatusCode> {
    let transaction = begin_access_change(&state.database).await?;
    // Read again under the lock, because the caller may have been removed meanwhile.
    let own_accesses = load_accesses(&transaction, access.account_id).await?;
    let owner = find_owner_access(&own_accesses, access.shop_id)?;
    let target = shop_access::Entity::find_by_id((path.account_id, access.shop_id))
        .one(&transaction)
        .await?
        .ok_or_else(|| ApiError::not_found("person"))?;
    if !may_remove(owner, &target) {
        let message = "an owner can remove only managers and owners who linked the shop later";
        return Err(ApiError::new(ErrorCode::OwnerRemovalForbidden, message));
    }
    revoke_access(&transaction, &target).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Gives up ownership of the shop, which must keep another owner.
#[utoipa::path(delete, path = "/v1/shops/{shopId}/link", tag = "access", params(ShopPath),
    responses((status = NO_CONTENT)))]
pub async fn unlink_shop(
    State(state): State<AppState>,
    AuthorizedShop { access, .. }: AuthorizedShop,
) -> ApiResult<StatusCode> {
    require_owner(access.role)?;
    let transaction = begin_access_change(&state.database).await?;
    revoke_access(&transaction, &access).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
