//! What the operator does to shops.

use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use sea_orm::{
    ActiveModelTrait, ColumnTrait, DbErr, EntityTrait, FromQueryResult, QueryFilter, QueryOrder,
    Set,
};
use serde::Serialize;
use uuid::Uuid;

use crate::database::{Database, build_statement};
use crate::entities::rejected_change::{self, RejectionCode};
use crate::entities::{report_progress, shop};
use crate::realtime::cluster::notify_shop_change;
use crate::secrets::{compute_hash, generate_token};

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct AgentCredentials {
    pub shop_id: Uuid,
    pub agent_key: String,
}

#[derive(Serialize, FromQueryResult)]
#[serde(rename_all = "camelCase")]
pub struct ShopListing {
    shop_id: Uuid,
    name: String,
    timezone: String,
    reporting_enabled: bool,
    last_sync_at: Option<DateTime<Utc>>,
    owner_emails: Vec<String>,
}

#[derive(Serialize, FromQueryResult)]
#[serde(rename_all = "camelCase")]
pub struct RejectedChangeListing {
    id: String,
    code: RejectionCode,
    message: String,
    payload: String,
    rejected_at: DateTime<Utc>,
}

pub async fn create_shop(
    database: &Database,
    name: String,
    timezone: Tz,
    reporting_enabled: bool,
    now: DateTime<Utc>,
) -> Result<AgentCredentials, DbErr> {
    let (shop_id, agent_key) = (Uuid::new_v4(), generate_token());
    let shop = shop::ActiveModel {
        id: Set(shop_id),
        name: Set(name),
        timezone: Set(shop::Timezone(timezone)),
        reporting_enabled: Set(reporting_enabled),
        agent_key_hash: Set(compute_hash(&agent_key)),
        created_at: Set(now),
        ..Default::default()
    };
    let progress = report_progress::ActiveModel {
        shop_id: Set(shop_id),
        ..Default::default()
    };

    let transaction = database.begin().await?;
    shop.insert(&transaction).await?;
    progress.insert(&transaction).await?;
    transaction.commit().await?;
    Ok(AgentCredentials { shop_id, agent_key })
}

pub async fn list_shops(database: &Database) -> Result<Vec<ShopListing>, DbErr> {
    let sql = "
        SELECT id AS shop_id, name, timezone, reporting_enabled, last_sync_at, ARRAY(
            SELECT email FROM shop_access JOIN account ON account.id = account_id
            WHERE shop_id = shop.id AND role = 'owner' ORDER BY shop_access.created_at
        ) AS owner_emails
        FROM shop ORDER BY name";
    ShopListing::find_by_statement(build_statement(sql, []))
        .all(database)
        .await
}

/// Newest first.
pub async fn list_rejected_changes(
    database: &Database,
    shop_id: Uuid,
) -> Result<Vec<RejectedChangeListing>, DbErr> {
    rejected_change::Entity::find()
        .filter(rejected_change::Column::ShopId.eq(shop_id))
        .order_by_desc(rejected_change::Column::RejectedAt)
        .into_model()
        .all(database)
        .await
}

pub async fn rotate_agent_key(
    database: &Database,
    shop_id: Uuid,
) -> Result<AgentCredentials, DbErr> {
    let agent_key = generate_token();
    shop::ActiveModel {
        id: Set(shop_id),
        agent_key_hash: Set(compute_hash(&agent_key)),
        ..Default::default()
    }
    .update(database)
    .await?;
    Ok(AgentCredentials { shop_id, agent_key })
}

pub async fn set_reporting(database: &Database, shop_id: Uuid, enabled: bool) -> Result<(), DbErr> {
    let transaction = database.begin().await?;
    shop::ActiveModel {
        id: Set(shop_id),
        reporting_enabled: Set(enabled),
        ..Default::default()
    }
    .update(&transaction)
    .await?;
    notify_shop_change(&transaction, shop_id).await?;
    transaction.commit().await
}
