//! The job that raises `shop_offline`: once for each outage of a shop that has tables in use.

use anyhow::Result;
use chrono::TimeDelta;
use sea_orm::ConnectionTrait;
use uuid::Uuid;

use super::queue::{Alert, build_enqueue_sql};
use crate::database::{Parameters, build_statement};
use crate::entities::notification_preference::NotificationType;
use crate::state::AppState;

const OUTAGE_THRESHOLD: TimeDelta = TimeDelta::minutes(10);
/// The job runs every 20 s. A longer gap than this means that no instance could reach the
/// database, so no shop could sync either, and `OUTAGE_THRESHOLD` counts from the end of the gap.
const MAX_CHECK_GAP: TimeDelta = TimeDelta::minutes(1);

const RECORD_UPTIME_SQL: &str = "
    INSERT INTO service_uptime (started_at, checked_at) VALUES ($1, $1)
    ON CONFLICT (id) DO UPDATE SET
        started_at = CASE WHEN service_uptime.checked_at < $2 THEN $1 ELSE service_uptime.started_at END,
        checked_at = greatest(service_uptime.checked_at, $1)";

const CLAIM_OUTAGES_SQL: &str = "
    INSERT INTO reported_outage
    SELECT shop.id, shop.last_sync_at FROM shop
    WHERE shop.last_sync_at <= $1 AND (SELECT started_at FROM service_uptime WHERE id) <= $1
      AND NOT EXISTS (SELECT FROM reported_outage WHERE shop_id = shop.id AND last_sync_at = shop.last_sync_at)
      AND EXISTS (SELECT FROM dining_table WHERE shop_id = shop.id AND state <> 'free')
    ON CONFLICT (shop_id) DO UPDATE SET last_sync_at = excluded.last_sync_at
    RETURNING shop_id";

pub async fn report_shop_outages(state: AppState) -> Result<()> {
    if state.push_sender.is_none() {
        return Ok(());
    }
    let now = state.clock.now();
    let transaction = state.database.begin().await?;
    // This locks the uptime row, which serializes the instances, so each outage is claimed once.
    let uptime = build_statement(
        RECORD_UPTIME_SQL,
        [now.into(), (now - MAX_CHECK_GAP).into()],
    );
    transaction.execute_raw(uptime).await?;

    let claim = build_statement(CLAIM_OUTAGES_SQL, [(now - OUTAGE_THRESHOLD).into()]);
    for row in transaction.query_all_raw(claim).await? {
        let shop_id: Uuid = row.try_get_by_index(0)?;
        let alert = Alert {
            shop_id,
            notification_type: NotificationType::ShopOffline,
            target_ref: format!("shop:{shop_id}"),
            occurred_at: now,
        };
        let mut parameters = Parameters::default();
        let shop_id_sql = parameters.bind(shop_id);
        let sql = build_enqueue_sql(&mut parameters, &shop_id_sql, &[&alert], now);
        transaction
            .execute_raw(build_statement(sql, parameters.0))
            .await?;
    }
    Ok(transaction.commit().await?)
}
