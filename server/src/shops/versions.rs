//! Raises a shop's versions for a write outside ingest, so that clients refetch.

use chrono::{DateTime, Utc};
use sea_orm::{ConnectionTrait, DbErr};
use uuid::Uuid;

use crate::database::build_statement;

/// `topics` are fields of `TopicVersions`. This locks the shop's row, and a concurrent batch
/// notices the new version and is applied again on top of it.
pub async fn raise_topic_versions(
    connection: &impl ConnectionTrait,
    shop_id: Uuid,
    topics: &[&str],
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    let sql = "
        UPDATE shop
        SET version = greatest(version + 1, $2),
            topic_versions = topic_versions || (
                SELECT jsonb_object_agg(topic, greatest(version + 1, $2)) FROM unnest($3::text[]) topic)
        WHERE id = $1";
    let topics: Vec<String> = topics.iter().map(ToString::to_string).collect();
    let values = [shop_id.into(), now.timestamp_millis().into(), topics.into()];
    connection.execute_raw(build_statement(sql, values)).await?;
    Ok(())
}
