//! Lists of invoices.

use axum::Json;
use axum::extract::State;
use chrono::{DateTime, Utc};
use sea_orm::sea_query::Expr;
use sea_orm::{
    ColumnTrait, EntityTrait, FromQueryResult, QueryFilter, QueryOrder, QuerySelect, Select,
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::period::{SalesPeriod, SalesQuery};
use crate::access::{AuthorizedShop, ShopPath};
use crate::entities::invoice::{self, Column, InvoiceStatus, PaymentMethod};
use crate::error::ApiResult;
use crate::fields::Timestamp;
use crate::http::extract::Query;
use crate::http::pagination::{Page, PageQuery};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvoiceRow {
    id: String,
    number: String,
    total: i64,
    created_at: DateTime<Utc>,
    status: InvoiceStatus,
    /// Null for a takeaway, or when the session has not synced.
    table_name: Option<String>,
    is_takeaway: bool,
    methods: Vec<PaymentMethod>,
    has_payment_mismatch: bool,
}

#[derive(FromQueryResult)]
pub struct InvoiceWithTable {
    #[sea_orm(nested)]
    pub invoice: invoice::Model,
    table_name: Option<String>,
}

impl From<&InvoiceWithTable> for InvoiceRow {
    fn from(
        InvoiceWithTable {
            invoice,
            table_name,
        }: &InvoiceWithTable,
    ) -> Self {
        let mut methods = Vec::new();
        for payment in &invoice.payments.0 {
            if !methods.contains(&payment.method) {
                methods.push(payment.method);
            }
        }
        Self {
            id: invoice.id.clone(),
            number: invoice.number.clone(),
            total: invoice.total,
            created_at: invoice.created_at,
            status: invoice.status,
            table_name: table_name.clone(),
            is_takeaway: invoice.session_id.is_none(),
            methods,
            has_payment_mismatch: invoice.has_payment_mismatch,
        }
    }
}

/// Selects the columns of `InvoiceWithTable`.
pub fn select_invoices(authorized: &AuthorizedShop) -> Select<invoice::Entity> {
    let table_name = "(SELECT table_name FROM table_session WHERE shop_id = invoice.shop_id AND id = invoice.session_id)";
    invoice::Entity::find()
        .column_as(Expr::cust(table_name), "table_name")
        .filter(Column::ShopId.eq(authorized.shop.id))
}

async fn load_rows(
    state: &AppState,
    select: Select<invoice::Entity>,
) -> ApiResult<Vec<InvoiceRow>> {
    let invoices = select
        .into_model::<InvoiceWithTable>()
        .all(&state.database)
        .await?;
    Ok(invoices.iter().map(InvoiceRow::from).collect())
}

pub async fn load_session_invoices(
    state: &AppState,
    authorized: &AuthorizedShop,
    session_id: &str,
) -> ApiResult<Vec<InvoiceRow>> {
    let select = select_invoices(authorized).filter(Column::SessionId.eq(session_id));
    load_rows(
        state,
        select
            .order_by_asc(Column::CreatedAt)
            .order_by_asc(Column::Id),
    )
    .await
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct InvoiceQuery {
    /// Only invoices whose payments differ from their total.
    mismatch_only: Option<bool>,
}

/// The invoices of the current shift day, newest first, without deleted ones.
#[utoipa::path(get, path = "/v1/shops/{shopId}/invoices", tag = "sales",
    params(ShopPath, SalesQuery, InvoiceQuery, PageQuery), responses((status = OK, body = Page<InvoiceRow>)))]
pub async fn list_invoices(
    State(state): State<AppState>,
    authorized: AuthorizedShop,
    Query(sales_query): Query<SalesQuery>,
    Query(query): Query<InvoiceQuery>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<InvoiceRow>>> {
    let period = SalesPeriod::new(&authorized, sales_query)?;
    let mut select = select_invoices(&authorized).filter(period.build_invoice_condition());
    if query.mismatch_only == Some(true) {
        select = select.filter(Expr::col(Column::HasPaymentMismatch));
    }
    let rows = load_rows(
        &state,
        page.apply_to::<Timestamp, _>(select, Column::CreatedAt, Column::Id)?,
    )
    .await?;
    Ok(Json(page.build_page(
        rows,
        authorized.shop.version,
        |row| (row.created_at, &row.id),
    )))
}
