//! Pairing codes: the shop software shows one, and an owner types it to link the shop.

mod linking;

use axum::Json;
use axum::extract::State;
use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::sea_query::OnConflict;
use sea_orm::{EntityTrait, IntoActiveModel};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::access::build_shop_error;
use crate::auth::session::Session;
use crate::entities::pairing_code::{self, Column};
use crate::error::ApiResult;
use crate::http::client_address::ClientAddress;
use crate::http::extract::JsonBody;
use crate::ingest::agent::AgentShop;
use crate::rate_limit::{Counter, Limit};
use crate::secrets::{generate_code, normalize_code};
use crate::shops::routes::{LinkedShop, load_linked_shops};
use crate::state::AppState;

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(15);
const FAILED_CODES_PER_ACCOUNT: Limit = Limit {
    name: "failed codes for this account",
    max_count: 10,
    window: TimeDelta::minutes(15),
};
const FAILED_CODES_PER_ADDRESS: Limit = Limit {
    name: "failed codes from this address",
    max_count: 100,
    window: TimeDelta::minutes(15),
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_pairing_code))
        .routes(routes!(link_shop))
}

pub fn build_failed_code_counters(session: Session, address: ClientAddress) -> [Counter; 2] {
    [
        FAILED_CODES_PER_ACCOUNT.for_subject(session.account_id),
        FAILED_CODES_PER_ADDRESS.for_subject(address),
    ]
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PairingCode {
    code: String,
    expires_at: DateTime<Utc>,
}

/// Creates a single-use pairing code and voids the shop's previous one.
#[utoipa::path(post, path = "/v1/agent/pairing-codes", tag = "agent", security(("agentKey" = [])),
    responses((status = OK, body = PairingCode)))]
async fn create_pairing_code(
    State(state): State<AppState>,
    AgentShop(shop): AgentShop,
) -> ApiResult<Json<PairingCode>> {
    let code = generate_code();
    let expires_at = state.clock.now() + CODE_LIFETIME;
    let row = pairing_code::Model {
        shop_id: shop.id,
        code: code.clone(),
        expires_at,
        used_by: None,
    };
    pairing_code::Entity::insert(row.into_active_model())
        .on_conflict(
            OnConflict::column(Column::ShopId)
                .update_columns([Column::Code, Column::ExpiresAt, Column::UsedBy])
                .to_owned(),
        )
        .exec_without_returning(&state.database)
        .await?;
    Ok(Json(PairingCode { code, expires_at }))
}

#[derive(Deserialize, ToSchema)]
pub struct CodeRequest {
    /// Case, spaces and hyphens are ignored.
    pub code: String,
}

/// Makes the account an owner of the shop that shows the code.
#[utoipa::path(post, path = "/v1/shops/link", tag = "shops", request_body = CodeRequest,
    responses((status = OK, body = LinkedShop)))]
async fn link_shop(
    State(state): State<AppState>,
    session: Session,
    address: ClientAddress,
    JsonBody(request): JsonBody<CodeRequest>,
) -> ApiResult<Json<LinkedShop>> {
    let counters = build_failed_code_counters(session, address);
    let attempt = linking::redeem_pairing_code(&state, session, normalize_code(&request.code));
    let shop_id = state
        .rate_limiter
        .limit_failures(&counters, state.clock.now(), attempt)
        .await?;

    let shops = load_linked_shops(&state, session.account_id).await?;
    let shop = shops.into_iter().find(|shop| shop.summary.id == shop_id);
    shop.map(Json).ok_or_else(build_shop_error)
}
