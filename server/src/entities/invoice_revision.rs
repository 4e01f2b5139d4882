use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::activity::ActivityType;
use super::invoice::{InvoiceLines, Payments};

#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel, Serialize, Deserialize)]
#[sea_orm(table_name = "invoice_revision")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub shop_id: Uuid,
    #[sea_orm(primary_key, auto_increment = false)]
    pub invoice_id: String,
    #[sea_orm(primary_key, auto_increment = false)]
    pub revision: i64,
    pub activity_type: ActivityType,
    pub staff_name: String,
    pub note: Option<String>,
    pub occurred_at: DateTimeUtc,
    /// False when the agent sent no `updatedAt`, so that `occurred_at` is an assumption.
    pub has_sent_time: bool,
    /// What the invoice added to revenue before this revision, or `None` if it was deleted.
    pub previous_revenue: Option<i64>,
    /// `None` when the invoice was first seen at this revision.
    #[sea_orm(column_type = "JsonBinary")]
    pub previous_content: Option<InvoiceContent>,
    #[sea_orm(column_type = "JsonBinary")]
    pub content: InvoiceContent,
}

/// The parts of an invoice whose change is an edit.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, FromJsonQueryResult, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvoiceContent {
    pub total: i64,
    pub time_charge: i64,
    pub lines: InvoiceLines,
    pub payments: Payments,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
