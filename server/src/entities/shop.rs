use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::rejected_change::RejectedChange;
use crate::tables::floor_totals::FloorTotals;

#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel, Serialize, Deserialize)]
#[sea_orm(table_name = "shop")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    pub name: String,
    pub timezone: Timezone,
    pub shift_day_start_time: Time,
    #[sea_orm(column_type = "JsonBinary")]
    pub minimum_shift_day: Option<MinimumShiftDay>,
    pub reporting_enabled: bool,
    pub photo_name: Option<String>,
    pub agent_key_hash: String,
    pub next_sequence: i64,
    #[sea_orm(column_type = "JsonBinary")]
    pub last_batch: Option<LastBatch>,
    /// Server time of the last sync or heartbeat.
    pub last_sync_at: Option<DateTimeUtc>,
    /// Shop time minus server time.
    pub clock_offset_seconds: i64,
    pub pending_change_count: i64,
    /// Grows with each applied batch.
    pub version: i64,
    #[sea_orm(column_type = "JsonBinary")]
    pub topic_versions: TopicVersions,
    #[sea_orm(column_type = "JsonBinary")]
    pub floor_totals: FloorTotals,
    pub created_at: DateTimeUtc,
}

/// An IANA timezone, stored by name.
#[derive(Clone, Copy, Debug, PartialEq, Eq, DeriveValueType, Serialize, Deserialize)]
#[sea_orm(value_type = "String")]
pub struct Timezone(pub chrono_tz::Tz);

impl std::str::FromStr for Timezone {
    type Err = sea_orm::sea_query::ValueTypeErr;

    fn from_str(name: &str) -> Result<Self, Self::Err> {
        name.parse()
            .map(Self)
            .map_err(|_| sea_orm::sea_query::ValueTypeErr)
    }
}

impl std::fmt::Display for Timezone {
    fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
        formatter.write_str(self.0.name())
    }
}

/// Keeps a day on which the shop has traded current when a new timezone or start time would make
/// the day before current again.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, FromJsonQueryResult)]
#[serde(rename_all = "camelCase")]
pub struct MinimumShiftDay {
    pub day: Date,
    /// The shop time of the change of settings. Earlier times have no minimum.
    pub applies_from: DateTimeUtc,
}

/// What is needed to recognize a retry of the last batch and to repeat its response.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, FromJsonQueryResult)]
#[serde(rename_all = "camelCase")]
pub struct LastBatch {
    pub changes_hash: String,
    pub rejected_changes: Vec<RejectedChange>,
}

/// The shop version that last changed each kind of record.
#[derive(
    Clone, Debug, PartialEq, Eq, Serialize, Deserialize, Default, FromJsonQueryResult, ToSchema,
)]
#[serde(rename_all = "camelCase", default)]
pub struct TopicVersions {
    pub tables: i64,
    pub invoices: i64,
    pub activities: i64,
    pub inventory: i64,
    pub members: i64,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
