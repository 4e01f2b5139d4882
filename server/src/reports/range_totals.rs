//! The totals of one or more shops over a range of days.

use std::collections::HashMap;

use chrono::NaiveDate;
use rust_decimal::Decimal;
use sea_orm::{DbErr, FromQueryResult};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::daily_totals::ByMethod;
use super::day_range::DayRange;
use crate::database::{Database, build_statement};
use crate::fields::round_amount;

/// One row for each day of the range (`day` set) and one for each shop (`shop_id` set). Being one
/// statement, the two kinds always add up to the same totals.
const TOTALS_SQL: &str = "
    SELECT day, NULL::uuid AS shop_id,
           sum(revenue)::bigint AS revenue, sum(invoice_count)::bigint AS invoice_count,
           0::bigint AS previous_revenue,
           sum(cancelled_amount)::bigint AS cancelled_amount, sum(mismatch_count)::bigint AS mismatch_count,
           sum(cash_amount)::bigint AS cash, sum(card_amount)::bigint AS card,
           sum(transfer_amount)::bigint AS transfer, sum(e_wallet_amount)::bigint AS e_wallet,
           sum(other_amount)::bigint AS other
    FROM daily_report WHERE shop_id = ANY ($1) AND day BETWEEN $2 AND $3
    GROUP BY day
    UNION ALL
    SELECT NULL, shop_id,
           coalesce(sum(revenue) FILTER (WHERE day >= $2), 0)::bigint,
           coalesce(sum(invoice_count) FILTER (WHERE day >= $2), 0)::bigint,
           coalesce(sum(revenue) FILTER (WHERE day < $2), 0)::bigint,
           0, 0, 0, 0, 0, 0, 0
    FROM daily_report WHERE shop_id = ANY ($1) AND day BETWEEN $4 AND $3
    GROUP BY shop_id";

#[derive(FromQueryResult)]
struct TotalsRow {
    day: Option<NaiveDate>,
    shop_id: Option<Uuid>,
    #[sea_orm(nested)]
    totals: PeriodTotals,
    cancelled_amount: i64,
    mismatch_count: i64,
    #[sea_orm(nested)]
    by_method: ByMethod,
}

#[derive(Clone, Copy, Default, Serialize, ToSchema, FromQueryResult)]
#[serde(rename_all = "camelCase")]
pub struct PeriodTotals {
    pub revenue: i64,
    invoice_count: i64,
    /// The revenue of the period of equal length just before.
    previous_revenue: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReportDay {
    day: NaiveDate,
    revenue: i64,
    invoice_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RangeTotals {
    from: NaiveDate,
    to: NaiveDate,
    #[serde(flatten)]
    totals: PeriodTotals,
    average_invoice_amount: i64,
    cancelled_amount: i64,
    by_method: ByMethod,
    /// Whether any one invoice's payments differ from its total.
    has_payment_mismatch: bool,
    /// Every day of the range, days without sales included.
    days: Vec<ReportDay>,
    #[serde(skip)]
    pub totals_by_shop: HashMap<Uuid, PeriodTotals>,
}

pub async fn load_range_totals(
    database: &Database,
    shop_ids: Vec<Uuid>,
    range: DayRange,
) -> Result<RangeTotals, DbErr> {
    let values = [
        shop_ids.into(),
        range.from.into(),
        range.to.into(),
        range.get_previous_range().from.into(),
    ];
    let rows = TotalsRow::find_by_statement(build_statement(TOTALS_SQL, values))
        .all(database)
        .await?;

    let days = range.from.iter_days().take(range.count_days() as usize);
    let mut report = RangeTotals {
        from: range.from,
        to: range.to,
        totals: PeriodTotals::default(),
        average_invoice_amount: 0,
        cancelled_amount: 0,
        by_method: ByMethod::default(),
        has_payment_mismatch: false,
        days: days
            .map(|day| ReportDay {
                day,
                revenue: 0,
                invoice_count: 0,
            })
            .collect(),
        totals_by_shop: HashMap::new(),
    };
    for row in rows {
        let PeriodTotals {
            revenue,
            invoice_count,
            previous_revenue,
        } = row.totals;
        if let Some(day) = row.day {
            report.days[(day - range.from).num_days() as usize] = ReportDay {
                day,
                revenue,
                invoice_count,
            };
            report.cancelled_amount += row.cancelled_amount;
            report.has_payment_mismatch |= row.mismatch_count > 0;
            report.by_method += row.by_method;
        }
        if let Some(shop_id) = row.shop_id {
            report.totals.revenue += revenue;
            report.totals.invoice_count += invoice_count;
            report.totals.previous_revenue += previous_revenue;
            report.totals_by_shop.insert(shop_id, row.totals);
        }
    }
    report.average_invoice_amount = compute_average(report.totals).unwrap_or(0);
    Ok(report)
}

fn compute_average(totals: PeriodTotals) -> Option<i64> {
    round_amount(Decimal::from(totals.revenue).checked_div(totals.invoice_count.into())?)
}
