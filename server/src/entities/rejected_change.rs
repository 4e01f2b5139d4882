use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel, Serialize, Deserialize)]
#[sea_orm(table_name = "rejected_change")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub shop_id: Uuid,
    /// The kind and id of the record, such as `invoice:42`.
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: String,
    pub code: RejectionCode,
    pub message: String,
    pub payload: String,
    pub rejected_at: DateTimeUtc,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, EnumIter, DeriveActiveEnum, Serialize, Deserialize, ToSchema,
)]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
#[serde(rename_all = "snake_case")]
pub enum RejectionCode {
    InvalidChange,
    InvoiceIdConflict,
    InvoiceRevisionConflict,
    ActivityIdConflict,
}

/// A rejection as the agent receives it. `index` is the position in `changes`.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RejectedChange {
    pub index: usize,
    pub code: RejectionCode,
    pub message: String,
}

/// How long a rejected change is kept and counted.
pub const RETENTION: chrono::TimeDelta = chrono::TimeDelta::days(7);

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
