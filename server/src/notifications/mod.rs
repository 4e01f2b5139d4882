//! Push notifications.
//!
//! Ingest and `outage` add rows through `queue`. The `delivery` job claims them, re-checks them
//! (`pending`), formats them (`text`) and hands them to a `PushSender`, which `gorush` implements.

pub mod delivery;
mod devices;
pub mod gorush;
pub mod outage;
mod pending;
mod preferences;
pub mod queue;
pub mod sender;
mod text;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(preferences::list_preferences))
        .routes(routes!(preferences::set_preference))
        .routes(routes!(
            devices::register_device_token,
            devices::unregister_device_token
        ))
}
