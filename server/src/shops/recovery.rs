//! Removes records that the shop software can no longer correct, because it lost their ids.

use chrono::{DateTime, Utc};
use sea_orm::sea_query::Expr;
use sea_orm::{ActiveModelTrait, ColumnTrait, DbErr, EntityTrait, QueryFilter, Set};
use uuid::Uuid;

use super::shop_clock::ShopClock;
use super::versions::raise_topic_versions;
use crate::database::Database;
use crate::entities::{dining_table, inventory_item, member, rejected_change, shop, table_session};
use crate::realtime::cluster::notify_shop_change;
use crate::tables::floor_totals::FloorTotals;

/// Deletes the shop's tables, inventory and members, and closes its open sessions.
pub async fn clear_state(
    database: &Database,
    shop: &shop::Model,
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    let transaction = database.begin().await?;
    let topics = ["tables", "inventory", "members"];
    raise_topic_versions(&transaction, shop.id, &topics, now).await?;
    shop::ActiveModel {
        id: Set(shop.id),
        floor_totals: Set(FloorTotals::default()),
        ..Default::default()
    }
    .update(&transaction)
    .await?;
    let closed_at = ShopClock::new(shop, now).get_charge_time();
    table_session::Entity::update_many()
        .col_expr(table_session::Column::ClosedAt, Expr::value(closed_at))
        .filter(table_session::Column::ShopId.eq(shop.id))
        .filter(table_session::Column::ClosedAt.is_null())
        .exec(&transaction)
        .await?;
    dining_table::Entity::delete_many()
        .filter(dining_table::Column::ShopId.eq(shop.id))
        .exec(&transaction)
        .await?;
    inventory_item::Entity::delete_many()
        .filter(inventory_item::Column::ShopId.eq(shop.id))
        .exec(&transaction)
        .await?;
    member::Entity::delete_many()
        .filter(member::Column::ShopId.eq(shop.id))
        .exec(&transaction)
        .await?;
    notify_shop_change(&transaction, shop.id).await?;
    transaction.commit().await
}

pub async fn clear_rejected_changes(database: &Database, shop_id: Uuid) -> Result<(), DbErr> {
    let transaction = database.begin().await?;
    rejected_change::Entity::delete_many()
        .filter(rejected_change::Column::ShopId.eq(shop_id))
        .exec(&transaction)
        .await?;
    notify_shop_change(&transaction, shop_id).await?;
    transaction.commit().await
}
