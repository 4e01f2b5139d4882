//! Queues one delivery for each alert and device.

use chrono::{DateTime, Utc};
use serde::Serialize;
use uuid::Uuid;

use crate::database::Parameters;
use crate::entities::notification_preference::NotificationType;

#[derive(Serialize)]
pub struct Alert {
    pub shop_id: Uuid,
    pub notification_type: NotificationType,
    pub target_ref: String,
    /// In server time. Accounts that gained access later get no push.
    pub occurred_at: DateTime<Utc>,
}

/// An INSERT for use inside the caller's statement. It queues only the alerts of the shops that
/// the subquery `shop_ids_sql` returns.
pub fn build_enqueue_sql(
    parameters: &mut Parameters,
    shop_ids_sql: &str,
    alerts: &[&Alert],
    now: DateTime<Utc>,
) -> String {
    let (alerts, now) = (parameters.bind_json(&alerts), parameters.bind(now));
    let is_enabled = build_enabled_condition("alert.notification_type");
    format!(
        "INSERT INTO push_delivery (session_id, shop_id, notification_type, target_ref, next_attempt_at, created_at)
         SELECT session.id, access.shop_id, alert.notification_type, alert.target_ref, {now}, {now}
         FROM jsonb_to_recordset({alerts})
             AS alert (shop_id uuid, notification_type text, target_ref text, occurred_at timestamptz)
         JOIN shop_access access ON access.shop_id = alert.shop_id AND access.created_at <= alert.occurred_at
         JOIN session ON session.account_id = access.account_id
         JOIN device_token ON device_token.session_id = session.id
         WHERE alert.shop_id IN ({shop_ids_sql}) AND {is_enabled}"
    )
}

/// Whether the `shop_access` row named `access` has the type `type_sql` switched on.
pub(super) fn build_enabled_condition(type_sql: &str) -> String {
    format!(
        "NOT EXISTS (
             SELECT FROM notification_preference preference
             WHERE (preference.account_id, preference.shop_id) = (access.account_id, access.shop_id)
               AND preference.notification_type = {type_sql} AND NOT preference.enabled
         )"
    )
}
