//! Re-checks claimed deliveries, and loads what their texts need.

use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use sea_orm::{DbErr, FromQueryResult};

use super::queue::build_enabled_condition;
use crate::activities::feed::TARGET_LABEL_SQL;
use crate::auth::session::IDLE_TIMEOUT;
use crate::database::build_statement;
use crate::entities::account::Language;
use crate::entities::device_token::Platform;
use crate::entities::push_delivery;
use crate::entities::shop::Timezone;
use crate::state::AppState;

#[derive(FromQueryResult)]
pub struct PendingPush {
    #[sea_orm(nested)]
    pub delivery: push_delivery::Model,
    pub token: String,
    pub platform: Platform,
    pub language: Language,
    pub shop_name: String,
    pub timezone: Timezone,
    pub clock_offset_seconds: i64,
    // Exactly one of these three is present.
    #[sea_orm(nested)]
    pub activity: Option<ActivityDetails>,
    #[sea_orm(nested)]
    pub stock: Option<StockDetails>,
    #[sea_orm(nested)]
    pub outage: Option<OutageDetails>,
}

#[derive(FromQueryResult)]
pub struct ActivityDetails {
    /// In shop time.
    pub occurred_at: DateTime<Utc>,
    pub staff_name: String,
    pub note: String,
    pub amount: Option<i64>,
    pub target_label: Option<String>,
}

#[derive(FromQueryResult)]
pub struct StockDetails {
    pub item_name: String,
    pub unit: String,
    pub on_hand: Decimal,
    pub min_level: Decimal,
}

#[derive(FromQueryResult)]
pub struct OutageDetails {
    /// In server time.
    pub last_sync_at: DateTime<Utc>,
    pub occupied_table_count: i64,
}

/// Omits a delivery whose session, token, access, preference or subject has gone since it was
/// queued. The result is ordered by session, shop and type, and then oldest first.
pub async fn load_pending_pushes(
    state: &AppState,
    delivery_ids: Vec<i64>,
) -> Result<Vec<PendingPush>, DbErr> {
    let is_enabled = build_enabled_condition("delivery.notification_type");
    // LIMIT keeps each lookup on its primary key. A plain join is planned as a scan of the shop.
    let sql = format!(
        "SELECT delivery.*, device.token, device.platform, device.language,
                shop.name AS shop_name, shop.timezone, shop.clock_offset_seconds,
                activity.occurred_at, activity.staff_name, activity.note, activity.amount,
                {TARGET_LABEL_SQL} AS target_label,
                item.name AS item_name, item.unit, item.on_hand, item.min_level,
                shop.last_sync_at, outage.occupied_table_count
         FROM push_delivery delivery
         JOIN session ON session.id = delivery.session_id AND session.last_seen_at > $2
         JOIN device_token device ON device.session_id = session.id
         JOIN shop_access access ON (access.account_id, access.shop_id) = (session.account_id, delivery.shop_id)
         JOIN shop ON shop.id = delivery.shop_id
         LEFT JOIN LATERAL (
             SELECT * FROM activity
             WHERE shop_id = shop.id AND id = substring(delivery.target_ref FROM '^activity:(.*)') LIMIT 1
         ) activity ON true
         LEFT JOIN LATERAL (
             SELECT * FROM inventory_item
             WHERE shop_id = shop.id AND id = substring(delivery.target_ref FROM '^inventory:(.*)') LIMIT 1
         ) item ON true
         LEFT JOIN LATERAL (
             SELECT count(*) AS occupied_table_count FROM dining_table
             WHERE delivery.notification_type = 'shop_offline' AND shop.last_sync_at < delivery.created_at
               AND shop_id = shop.id AND state <> 'free'
             HAVING count(*) > 0
         ) outage ON true
         WHERE delivery.id = ANY ($1) AND {is_enabled}
           AND num_nonnulls(activity.id, item.id, outage.occupied_table_count) = 1
         ORDER BY delivery.session_id, delivery.shop_id, delivery.notification_type, activity.occurred_at, delivery.id"
    );
    let values = [
        delivery_ids.into(),
        (state.clock.now() - IDLE_TIMEOUT).into(),
    ];
    PendingPush::find_by_statement(build_statement(sql, values))
        .all(&state.database)
        .await
}
