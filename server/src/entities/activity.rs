use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel, Serialize, Deserialize)]
#[sea_orm(table_name = "activity")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub shop_id: Uuid,
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: String,
    pub activity_type: ActivityType,
    pub staff_name: String,
    pub target_ref: String,
    pub amount: Option<i64>,
    pub note: String,
    pub occurred_at: DateTimeUtc,
    /// In shop time.
    pub received_at: DateTimeUtc,
    pub shift_day: Date,
    #[sea_orm(column_type = "JsonBinary")]
    pub shift: Option<ShiftTotals>,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum ActivityType {
    ItemCancel,
    InvoiceEdit,
    InvoiceDelete,
    ShiftClose,
}

/// The shop software's own totals for a closed shift.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, FromJsonQueryResult, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShiftTotals {
    pub opened_at: chrono::DateTime<chrono::Utc>,
    pub revenue: i64,
    pub invoice_count: i64,
    pub expected_cash: i64,
    pub counted_cash: i64,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
