use sea_orm::entity::prelude::*;

use super::notification_preference::NotificationType;

#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "push_delivery")]
pub struct Model {
    #[sea_orm(primary_key)]
    pub id: i64,
    pub session_id: Uuid,
    pub shop_id: Uuid,
    pub notification_type: NotificationType,
    /// `activity:<id>`, `inventory:<id>` or `shop:<shop id>`.
    pub target_ref: String,
    pub attempt_count: i32,
    pub next_attempt_at: DateTimeUtc,
    pub created_at: DateTimeUtc,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
