use axum::Json;
use axum::extract::State;
use chrono::{DateTime, NaiveDate, Utc};
use sea_orm::{ColumnTrait, EntityTrait, QueryFilter, QueryOrder};
use serde::Serialize;
use utoipa::ToSchema;

use super::invoices::{InvoiceRow, InvoiceWithTable, select_invoices};
use crate::access::{AuthorizedShop, ShopPath, ShopRecordPath};
use crate::entities::activity::ActivityType;
use crate::entities::invoice::{self, InvoiceLines, Payments};
use crate::entities::invoice_revision::{self, InvoiceContent};
use crate::error::{ApiError, ApiResult};
use crate::http::extract::Path;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct InvoiceHistoryEntry {
    #[serde(rename = "type")]
    activity_type: ActivityType,
    staff_name: String,
    note: Option<String>,
    occurred_at: DateTime<Utc>,
    /// Null when the invoice was first seen already edited or deleted.
    before: Option<InvoiceContent>,
    after: InvoiceContent,
}

impl From<invoice_revision::Model> for InvoiceHistoryEntry {
    fn from(revision: invoice_revision::Model) -> Self {
        Self {
            activity_type: revision.activity_type,
            staff_name: revision.staff_name,
            note: revision.note,
            occurred_at: revision.occurred_at,
            before: revision.previous_content,
            after: revision.content,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvoiceDetail {
    #[serde(flatten)]
    row: InvoiceRow,
    shift_day: NaiveDate,
    session_id: Option<String>,
    /// Who made the sale. `history` says who changed it.
    staff_name: String,
    note: Option<String>,
    lines: InvoiceLines,
    time_charge: i64,
    /// Discounts, tax and fees: `total` minus the lines and the time charge.
    adjustment_amount: i64,
    payments: Payments,
    paid_amount: i64,
    /// Newest first.
    history: Vec<InvoiceHistoryEntry>,
    version: i64,
}

/// One invoice with its edit history. A deleted invoice is returned too.
#[utoipa::path(get, path = "/v1/shops/{shopId}/invoices/{id}", tag = "sales",
    params(ShopPath, ShopRecordPath), responses((status = OK, body = InvoiceDetail)))]
pub async fn get_invoice(
    State(state): State<AppState>,
    authorized: AuthorizedShop,
    Path(path): Path<ShopRecordPath>,
) -> ApiResult<Json<InvoiceDetail>> {
    let invoice_with_table = select_invoices(&authorized)
        .filter(invoice::Column::Id.eq(path.id.0))
        .into_model::<InvoiceWithTable>()
        .one(&state.database)
        .await?
        .ok_or_else(|| ApiError::not_found("invoice"))?;
    let row = InvoiceRow::from(&invoice_with_table);
    let invoice = invoice_with_table.invoice;
    let revisions = invoice_revision::Entity::find()
        .filter(invoice_revision::Column::ShopId.eq(invoice.shop_id))
        .filter(invoice_revision::Column::InvoiceId.eq(invoice.id))
        .order_by_desc(invoice_revision::Column::Revision)
        .all(&state.database)
        .await?;

    let item_total: i64 = invoice.lines.0.iter().map(|line| line.amount).sum();
    Ok(Json(InvoiceDetail {
        row,
        shift_day: invoice.shift_day,
        session_id: invoice.session_id,
        staff_name: invoice.seller_name,
        note: invoice.note,
        lines: invoice.lines,
        time_charge: invoice.time_charge,
        adjustment_amount: invoice.total - item_total - invoice.time_charge,
        paid_amount: invoice.payments.compute_total(),
        payments: invoice.payments,
        history: revisions.into_iter().map(Into::into).collect(),
        version: authorized.shop.version,
    }))
}
