use axum::Json;
use axum::extract::State;
use chrono::NaiveDate;
use sea_orm::{EntityTrait, QueryFilter};
use serde::Serialize;
use utoipa::ToSchema;

use super::period::{SalesPeriod, SalesQuery};
use crate::access::{AuthorizedShop, ShopPath};
use crate::entities::{daily_report, invoice};
use crate::error::ApiResult;
use crate::http::extract::Query;
use crate::reports::daily_totals::{ByMethod, Sale};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Sales {
    shift_day: NaiveDate,
    /// The values that `date` accepts.
    dates: Vec<NaiveDate>,
    date: Option<NaiveDate>,
    revenue: i64,
    invoice_count: i64,
    by_method: ByMethod,
    /// Whether any one invoice's payments differ from its total.
    has_payment_mismatch: bool,
    mismatch_count: i64,
    version: i64,
}

/// The totals of the current shift day.
#[utoipa::path(get, path = "/v1/shops/{shopId}/sales", tag = "sales", params(ShopPath, SalesQuery),
    responses((status = OK, body = Sales)))]
pub async fn get_sales(
    State(state): State<AppState>,
    authorized: AuthorizedShop,
    Query(query): Query<SalesQuery>,
) -> ApiResult<Json<Sales>> {
    let period = SalesPeriod::new(&authorized, query)?;
    let totals = match period.date {
        Some(_) => sum_invoices(&state, &period).await?,
        None => {
            let report = daily_report::Entity::find_by_id((authorized.shop.id, period.shift_day));
            report.one(&state.database).await?.unwrap_or_default()
        }
    };
    Ok(Json(Sales {
        shift_day: period.shift_day,
        dates: period.dates,
        date: period.date,
        revenue: totals.revenue,
        invoice_count: totals.invoice_count,
        by_method: ByMethod::from(&totals),
        has_payment_mismatch: totals.mismatch_count > 0,
        mismatch_count: totals.mismatch_count,
        version: authorized.shop.version,
    }))
}

async fn sum_invoices(state: &AppState, period: &SalesPeriod) -> ApiResult<daily_report::Model> {
    let sales = invoice::Entity::find()
        .filter(period.build_invoice_condition())
        .into_partial_model::<Sale>()
        .all(&state.database)
        .await?;
    let mut totals = daily_report::Model::default();
    for sale in &sales {
        totals.add_sale(sale);
    }
    Ok(totals)
}
