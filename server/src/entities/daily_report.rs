use std::collections::BTreeMap;

use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Debug, Default, PartialEq, Eq, DeriveEntityModel, Serialize, Deserialize)]
#[sea_orm(table_name = "daily_report")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub shop_id: Uuid,
    #[sea_orm(primary_key, auto_increment = false)]
    pub day: Date,
    pub revenue: i64,
    pub invoice_count: i64,
    pub cash_amount: i64,
    pub card_amount: i64,
    pub transfer_amount: i64,
    pub e_wallet_amount: i64,
    pub other_amount: i64,
    pub mismatch_count: i64,
    #[sea_orm(column_type = "JsonBinary")]
    pub revenue_by_hour: RevenueByHour,
    pub cancelled_amount: i64,
    pub item_cancel_count: i64,
    pub invoice_edit_count: i64,
    pub invoice_delete_count: i64,
    /// The shop version that last changed an invoice of this day.
    pub invoices_version: i64,
}

/// Revenue by hour since local midnight of the shift day (0 to 47). Hours without any are absent.
#[derive(
    Clone, Debug, PartialEq, Eq, Serialize, Deserialize, Default, FromJsonQueryResult, ToSchema,
)]
#[schema(value_type = BTreeMap<String, i64>)]
pub struct RevenueByHour(pub BTreeMap<i32, i64>);

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
