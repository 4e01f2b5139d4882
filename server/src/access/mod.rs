//! Who may see which shop: owners, managers and invitations.

mod authorized_shop;
pub mod grants;
mod invitations;
pub mod mails;
pub mod ownership;
mod team;

pub use authorized_shop::{AuthorizedShop, ShopPath, ShopRecordPath, build_shop_error};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(team::get_team))
        .routes(routes!(team::set_manager_shops))
        .routes(routes!(team::remove_person))
        .routes(routes!(team::unlink_shop))
        .routes(routes!(invitations::create_invitation))
        .routes(routes!(invitations::cancel_invitation))
        .routes(routes!(invitations::accept_invitation))
}
