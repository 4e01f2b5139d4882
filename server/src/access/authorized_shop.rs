use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use chrono::{DateTime, NaiveDate, Utc};
use sea_orm::EntityTrait;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::auth::session::Session;
use crate::entities::{shop, shop_access};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::fields::Name;
use crate::http::extract::Path;
use crate::shops::shop_clock::ShopClock;
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
pub struct ShopPath {
    #[param(value_type = Uuid)]
    shop_id: String,
}

/// The `{id}` of a record within a shop.
#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
pub struct ShopRecordPath {
    #[param(value_type = String)]
    pub id: Name,
}

/// The shop of the path's `{shopId}`, which the signed-in account may read.
///
/// Every shop query takes this and never a bare id. The shop row is read before the query, so a
/// response's data is at least as new as its `version`.
pub struct AuthorizedShop {
    pub shop: shop::Model,
    pub access: shop_access::Model,
    /// Server time of the request.
    pub now: DateTime<Utc>,
}

impl FromRequestParts<AppState> for AuthorizedShop {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let session = Session::from_request_parts(parts, state).await?;
        let Path(path) = Path::<ShopPath>::from_request_parts(parts, state).await?;
        let shop_id: Uuid = path.shop_id.parse().map_err(|_| build_shop_error())?;
        let row = shop_access::Entity::find_by_id((session.account_id, shop_id))
            .find_also_related(shop::Entity)
            .one(&state.database)
            .await?;
        match row {
            Some((access, Some(shop))) => Ok(Self {
                shop,
                access,
                now: state.clock.now(),
            }),
            _ => Err(build_shop_error()),
        }
    }
}

impl AuthorizedShop {
    pub fn get_clock(&self) -> ShopClock {
        ShopClock::new(&self.shop, self.now)
    }

    pub fn get_current_shift_day(&self) -> NaiveDate {
        self.get_clock().get_current_shift_day()
    }

    pub fn require_reporting(&self) -> ApiResult<()> {
        if self.shop.reporting_enabled {
            Ok(())
        } else {
            Err(ApiError::new(
                ErrorCode::ReportingDisabled,
                "the shop has no online reporting",
            ))
        }
    }
}

/// The same for a shop without access as for one that does not exist.
pub fn build_shop_error() -> ApiError {
    ApiError::new(ErrorCode::ShopNotFound, "shop not found")
}
