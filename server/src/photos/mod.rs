//! Account, shop and member photos.

mod account_routes;
mod conversion;
mod shop_routes;
pub mod storage;
mod upload;

use axum::extract::DefaultBodyLimit;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::fields::Name;
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            account_routes::replace_account_photo,
            account_routes::remove_account_photo
        ))
        .routes(routes!(account_routes::get_account_photo))
        .routes(routes!(shop_routes::replace_shop_photo))
        .routes(routes!(shop_routes::replace_member_photo))
        .routes(routes!(shop_routes::get_shop_photo))
        .layer(DefaultBodyLimit::max(upload::MAX_FORM_BYTES))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
struct PhotoPath {
    #[param(value_type = String)]
    name: Name,
}
