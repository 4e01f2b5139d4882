//! The changes that an agent sends. Each is a whole record, and unknown fields are ignored.

use chrono::NaiveTime;
use chrono_tz::Tz;
use serde::Deserialize;
use utoipa::ToSchema;

use crate::entities::dining_table::TableState;
use crate::entities::invoice::{InvoiceStatus, PaymentMethod};
use crate::entities::table_session::OrderLineStatus;
use crate::fields::{Amount, Count, Name, Note, Quantity, RecordId, Timestamp};

#[derive(Clone, Deserialize, ToSchema)]
#[serde(tag = "type", content = "data", rename_all = "snake_case")]
pub enum Change {
    Shop(ShopRecord),
    Table(TableRecord),
    Invoice(InvoiceRecord),
    Activity(ActivityRecord),
    InventoryItem(InventoryItemRecord),
    Member(MemberRecord),
    MemberTransaction(MemberTransactionRecord),
    TableRemoval(Removal),
    InventoryItemRemoval(Removal),
    MemberRemoval(Removal),
    MemberTransactionRemoval(Removal),
}

#[derive(Clone, Deserialize, ToSchema)]
pub struct Removal {
    pub id: RecordId,
}

#[derive(Clone, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShopRecord {
    pub name: ShopName,
    #[schema(value_type = String, example = "Asia/Ho_Chi_Minh")]
    pub timezone: Tz,
    /// The stored value stays when this is absent.
    pub shift_day_start_time: Option<StartTime>,
}

#[derive(Clone, Deserialize, ToSchema)]
pub struct TableRecord {
    pub id: RecordId,
    pub area: Name,
    pub name: Name,
    pub state: TableState,
    pub session: Option<SessionRecord>,
}

#[derive(Clone, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionRecord {
    pub id: RecordId,
    pub staff_name: Name,
    pub guest_count: Count,
    pub opened_at: Timestamp,
    pub closed_at: Option<Timestamp>,
    pub hourly_rate: Amount,
    pub lines: Vec<OrderLineRecord>,
}

#[derive(Clone, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderLineRecord {
    pub id: RecordId,
    pub item_name: Name,
    pub qty: Quantity,
    pub unit_price: Amount,
    pub status: OrderLineStatus,
}

#[derive(Clone, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvoiceRecord {
    pub id: RecordId,
    /// Starts at 1 and grows with each change.
    #[schema(minimum = 1)]
    pub revision: i64,
    pub number: Name,
    pub total: Amount,
    pub created_at: Timestamp,
    pub status: InvoiceStatus,
    pub staff_name: Name,
    pub lines: Vec<InvoiceLineRecord>,
    pub payments: Vec<PaymentRecord>,
    pub session_id: Option<RecordId>,
    pub time_charge: Option<Amount>,
    pub updated_at: Option<Timestamp>,
    pub note: Option<Note>,
}

#[derive(Clone, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvoiceLineRecord {
    pub item_name: Name,
    pub qty: Quantity,
    pub unit_price: Amount,
    pub is_adjustment: Option<bool>,
}

#[derive(Clone, Deserialize, ToSchema)]
pub struct PaymentRecord {
    pub method: PaymentMethod,
    pub amount: Amount,
}

/// The server records invoice edits and deletions itself.
#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SentActivityType {
    ItemCancel,
    ShiftClose,
}

#[derive(Clone, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ActivityRecord {
    pub id: RecordId,
    #[serde(rename = "type")]
    pub activity_type: SentActivityType,
    pub staff_name: Name,
    pub target_ref: TargetRef,
    pub occurred_at: Timestamp,
    pub amount: Option<Amount>,
    pub note: Option<Note>,
    /// Read only with `shift_close`.
    pub shift: Option<ShiftRecord>,
}

#[derive(Clone, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShiftRecord {
    pub opened_at: Timestamp,
    pub revenue: Amount,
    pub invoice_count: Count,
    pub expected_cash: Amount,
    pub counted_cash: Amount,
}

#[derive(Clone, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InventoryItemRecord {
    pub id: RecordId,
    pub name: Name,
    pub unit: Name,
    pub on_hand: Quantity,
    pub min_level: Quantity,
    pub updated_at: Timestamp,
}

#[derive(Clone, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberRecord {
    pub id: RecordId,
    pub name: Name,
    pub visits: Count,
    pub spent: Amount,
    pub points: Amount,
    pub last_visit_at: Option<Timestamp>,
}

#[derive(Clone, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberTransactionRecord {
    pub id: RecordId,
    pub member_id: RecordId,
    pub amount: Amount,
    pub points_delta: Amount,
    pub at: Timestamp,
    pub invoice_id: Option<RecordId>,
}

/// 1 to 200 characters.
#[derive(Clone, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct ShopName(pub String);

impl TryFrom<String> for ShopName {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        match Name::try_from(text)? {
            Name(name) if name.is_empty() => Err("is empty".into()),
            Name(name) => Ok(Self(name)),
        }
    }
}

/// `HH:mm`.
#[derive(Clone, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String)]
pub struct StartTime(pub NaiveTime);

impl TryFrom<String> for StartTime {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        NaiveTime::parse_from_str(&text, "%H:%M")
            .map(Self)
            .map_err(|_| "expected HH:mm")
    }
}

/// `session:<id>`, `table:<id>`, `invoice:<id>` or `shift:<label>`.
#[derive(Clone, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct TargetRef(pub String);

impl TryFrom<String> for TargetRef {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        match text.split_once(':') {
            Some(("session" | "table" | "invoice", id)) => {
                RecordId::try_from(id.to_owned()).map(|_| Self(text))
            }
            Some(("shift", label)) => {
                Name::try_from(label.to_owned()).map(|label| Self(format!("shift:{}", label.0)))
            }
            _ => Err("expected session:<id>, table:<id>, invoice:<id> or shift:<label>".into()),
        }
    }
}
