//! Invitations: a mailed code with which one address becomes a manager of chosen shops.

use std::collections::BTreeSet;

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::{
    ColumnTrait, ConnectionTrait, DatabaseTransaction, DbErr, EntityTrait, FromQueryResult,
    IntoActiveModel, QueryFilter,
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::grants::{find_owner_access, grant_manager_access, load_accesses};
use super::ownership::begin_access_change;
use crate::account::load_account;
use crate::auth::fields::Email;
use crate::auth::session::Session;
use crate::database::build_statement;
use crate::entities::invitation::{self, Column};
use crate::entities::invitation_shop;
use crate::entities::mail_delivery::MailRequest;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::client_address::ClientAddress;
use crate::http::extract::{JsonBody, Path};
use crate::mail::queue::enqueue_mail;
use crate::pairing::{CodeRequest, build_failed_code_counters};
use crate::rate_limit::Limit;
use crate::secrets::{compute_hash, normalize_code};
use crate::state::AppState;

pub const INVITATION_LIFETIME: TimeDelta = TimeDelta::days(7);
const INVITATIONS_PER_ACCOUNT: Limit = Limit {
    name: "invitations from this account",
    max_count: 50,
    window: TimeDelta::hours(1),
};
const INVITATIONS_PER_EMAIL: Limit = Limit {
    name: "invitations to this e-mail",
    max_count: 10,
    window: TimeDelta::hours(1),
};

#[derive(Serialize, ToSchema, FromQueryResult)]
#[serde(rename_all = "camelCase")]
pub struct Invitation {
    id: Uuid,
    email: String,
    shop_ids: Vec<Uuid>,
    expires_at: DateTime<Utc>,
}

/// The invitations to the shops that `owner_id` owns, whoever sent them, newest first. Each lists
/// only those shops.
pub async fn load_pending_invitations(
    connection: &impl ConnectionTrait,
    owner_id: Uuid,
    now: DateTime<Utc>,
) -> Result<Vec<Invitation>, DbErr> {
    let sql = "
        SELECT id, email, expires_at, array_agg(shop_id ORDER BY shop_id) AS shop_ids
        FROM shop_access JOIN invitation_shop USING (shop_id) JOIN invitation ON id = invitation_id
        WHERE account_id = $1 AND role = 'owner' AND expires_at >= $2
        GROUP BY id ORDER BY expires_at DESC, email";
    Invitation::find_by_statement(build_statement(sql, [owner_id.into(), now.into()]))
        .all(connection)
        .await
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvitationRequest {
    email: Email,
    #[schema(min_items = 1)]
    shop_ids: BTreeSet<Uuid>,
}

/// Mails a single-use code that is valid for 7 days.
///
/// It replaces the pending invitations to that address whose shops it includes.
#[utoipa::path(post, path = "/v1/invitations", tag = "access", request_body = InvitationRequest,
    responses((status = OK, body = Invitation)))]
pub async fn create_invitation(
    State(state): State<AppState>,
    session: Session,
    JsonBody(request): JsonBody<InvitationRequest>,
) -> ApiResult<Json<Invitation>> {
    if request.shop_ids.is_empty() {
        return Err(ApiError::invalid_field("shopIds", "is empty"));
    }
    let now = state.clock.now();
    let transaction = begin_access_change(&state.database).await?;
    let own_accesses = load_accesses(&transaction, session.account_id).await?;
    for &shop_id in &request.shop_ids {
        find_owner_access(&own_accesses, shop_id)?;
    }
    let counters = [
        INVITATIONS_PER_ACCOUNT.for_subject(session.account_id),
        INVITATIONS_PER_EMAIL.for_subject(&request.email.0),
    ];
    state.rate_limiter.count_attempt(&counters, now)?;

    let invitation = Invitation {
        id: Uuid::new_v4(),
        email: request.email.0,
        shop_ids: Vec::from_iter(request.shop_ids),
        expires_at: now + INVITATION_LIFETIME,
    };
    save_invitation(&transaction, session.account_id, &invitation, now).await?;
    enqueue_mail(
        &transaction,
        MailRequest::Invitation {
            invitation_id: invitation.id,
        },
        now,
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(invitation))
}

async fn save_invitation(
    transaction: &DatabaseTransaction,
    inviter_id: Uuid,
    invitation: &Invitation,
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    for earlier in load_pending_invitations(transaction, inviter_id, now).await? {
        if earlier.email == invitation.email
            && earlier
                .shop_ids
                .iter()
                .all(|id| invitation.shop_ids.contains(id))
        {
            withdraw_invitation(transaction, earlier.id, inviter_id).await?;
        }
    }
    let row = invitation::Model {
        id: invitation.id,
        inviter_id,
        email: invitation.email.clone(),
        code_hash: None,
        expires_at: invitation.expires_at,
    };
    let shops = invitation.shop_ids.iter().map(|&shop_id| {
        invitation_shop::Model {
            invitation_id: invitation.id,
            shop_id,
            inviter_id,
        }
        .into_active_model()
    });
    invitation::Entity::insert(row.into_active_model())
        .exec_without_returning(transaction)
        .await?;
    invitation_shop::Entity::insert_many(shops)
        .exec_without_returning(transaction)
        .await?;
    Ok(())
}

/// Removes the shops of `owner_id` from the invitation and returns their number. An invitation
/// with no shop left has lapsed.
async fn withdraw_invitation(
    transaction: &DatabaseTransaction,
    invitation_id: Uuid,
    owner_id: Uuid,
) -> Result<u64, DbErr> {
    let sql = "
        DELETE FROM invitation_shop WHERE invitation_id = $1
        AND shop_id IN (SELECT shop_id FROM shop_access WHERE account_id = $2 AND role = 'owner')";
    let statement = build_statement(sql, [invitation_id.into(), owner_id.into()]);
    Ok(transaction.execute_raw(statement).await?.rows_affected())
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
pub struct InvitationPath {
    id: Uuid,
}

/// Cancels an invitation for the shops that the account owns, whoever sent it.
#[utoipa::path(delete, path = "/v1/invitations/{id}", tag = "access", params(InvitationPath),
    responses((status = NO_CONTENT)))]
pub async fn cancel_invitation(
    State(state): State<AppState>,
    session: Session,
    Path(path): Path<InvitationPath>,
) -> ApiResult<StatusCode> {
    let transaction = begin_access_change(&state.database).await?;
    let shop_count = withdraw_invitation(&transaction, path.id, session.account_id).await?;
    transaction.commit().await?;
    match shop_count {
        0 => Err(ApiError::not_found("invitation")),
        _ => Ok(StatusCode::NO_CONTENT),
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AcceptedInvitation {
    shop_ids: BTreeSet<Uuid>,
}

/// Makes the account a manager of the invitation's shops. It must have the invited address.
#[utoipa::path(post, path = "/v1/invitations/acceptance", tag = "access", request_body = CodeRequest,
    responses((status = OK, body = AcceptedInvitation)))]
pub async fn accept_invitation(
    State(state): State<AppState>,
    session: Session,
    address: ClientAddress,
    JsonBody(request): JsonBody<CodeRequest>,
) -> ApiResult<Json<AcceptedInvitation>> {
    let counters = build_failed_code_counters(session, address);
    let attempt = redeem_invitation_code(&state, session, normalize_code(&request.code));
    let shop_ids = state
        .rate_limiter
        .limit_failures(&counters, state.clock.now(), attempt)
        .await?;
    Ok(Json(AcceptedInvitation { shop_ids }))
}

async fn redeem_invitation_code(
    state: &AppState,
    session: Session,
    code: String,
) -> ApiResult<BTreeSet<Uuid>> {
    let build_unknown_error = || {
        ApiError::new(
            ErrorCode::InvitationUnknown,
            "code is unknown, was used or was withdrawn",
        )
    };
    let (account, now) = (load_account(state, session).await?, state.clock.now());
    let transaction = begin_access_change(&state.database).await?;
    let invitation = invitation::Entity::find()
        .filter(Column::CodeHash.eq(compute_hash(code)))
        .one(&transaction)
        .await?
        .ok_or_else(build_unknown_error)?;
    if invitation.email != account.email {
        let message = "the invitation was sent to another e-mail address";
        return Err(ApiError::new(ErrorCode::InvitationEmailMismatch, message));
    }
    if invitation.expires_at < now {
        let message = format!("the invitation expired at {}", invitation.expires_at);
        return Err(ApiError::new(ErrorCode::InvitationExpired, message));
    }
    let shops = invitation_shop::Entity::find()
        .filter(invitation_shop::Column::InvitationId.eq(invitation.id))
        .all(&transaction)
        .await?;
    let shop_ids = BTreeSet::from_iter(shops.iter().map(|shop| shop.shop_id));
    if shop_ids.is_empty() {
        return Err(build_unknown_error());
    }

    grant_manager_access(
        &transaction,
        account.id,
        &shop_ids,
        invitation.inviter_id,
        now,
    )
    .await?;
    invitation::Entity::delete_by_id(invitation.id)
        .exec(&transaction)
        .await?;
    transaction.commit().await?;
    Ok(shop_ids)
}
