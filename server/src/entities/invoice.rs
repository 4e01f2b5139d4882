use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel, Serialize, Deserialize)]
#[sea_orm(table_name = "invoice")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub shop_id: Uuid,
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: String,
    pub revision: i64,
    pub number: String,
    pub session_id: Option<String>,
    pub created_at: DateTimeUtc,
    pub updated_at: Option<DateTimeUtc>,
    pub shift_day: Date,
    /// Whole hours from local midnight of `shift_day` to `created_at`, 0 to 47.
    pub shift_hour: i32,
    pub status: InvoiceStatus,
    /// The status as the agent sent it, which may be `paid` for an edited invoice.
    pub sent_status: InvoiceStatus,
    /// The `staff_name` of the first revision received.
    pub seller_name: String,
    pub staff_name: String,
    pub note: Option<String>,
    pub total: i64,
    pub time_charge: i64,
    #[sea_orm(column_type = "JsonBinary")]
    pub lines: InvoiceLines,
    #[sea_orm(column_type = "JsonBinary")]
    pub payments: Payments,
    pub has_payment_mismatch: bool,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum InvoiceStatus {
    Paid,
    Edited,
    Deleted,
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, FromJsonQueryResult, ToSchema)]
pub struct InvoiceLines(pub Vec<InvoiceLine>);

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvoiceLine {
    pub item_name: String,
    pub qty: Decimal,
    pub unit_price: i64,
    pub is_adjustment: bool,
    pub amount: i64,
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, FromJsonQueryResult, ToSchema)]
pub struct Payments(pub Vec<Payment>);

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Payment {
    pub method: PaymentMethod,
    pub amount: i64,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PaymentMethod {
    Cash,
    Card,
    Transfer,
    EWallet,
    Other,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}

impl Payments {
    pub fn compute_total(&self) -> i64 {
        self.0.iter().map(|payment| payment.amount).sum()
    }
}
