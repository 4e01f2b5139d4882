//! Sensitive activities: the feed, shift summaries and totals by staff member.

pub mod feed;
mod shift_summary;
mod staff_summary;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(feed::list_activities))
        .routes(routes!(shift_summary::get_activity))
        .routes(routes!(staff_summary::get_staff_summary))
}
