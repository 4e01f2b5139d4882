//! The current shift day's sales, and invoices.

mod invoice_detail;
pub mod invoices;
mod period;
mod totals;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(totals::get_sales))
        .routes(routes!(invoices::list_invoices))
        .routes(routes!(invoice_detail::get_invoice))
}
