//! The part of the current shift day that Sales shows. Earlier days belong to Reports.

use chrono::NaiveDate;
use sea_orm::{ColumnTrait, Condition};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::access::AuthorizedShop;
use crate::entities::invoice::{Column, InvoiceStatus};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::fields::Day;

const HOURS_PER_DAY: i32 = 24;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SalesQuery {
    /// A calendar date that the current shift day spans. The whole shift day when absent.
    date: Option<Day>,
}

pub struct SalesPeriod {
    shop_id: Uuid,
    pub shift_day: NaiveDate,
    /// The calendar dates that the shift day has reached.
    pub dates: Vec<NaiveDate>,
    pub date: Option<NaiveDate>,
}

impl SalesPeriod {
    pub fn new(authorized: &AuthorizedShop, query: SalesQuery) -> ApiResult<Self> {
        let clock = authorized.get_clock();
        let shift_day = clock.get_current_shift_day();
        let date_count = 1 + clock.get_shift_hour(clock.get_shop_time()) / HOURS_PER_DAY;
        let dates: Vec<_> = shift_day.iter_days().take(date_count as usize).collect();
        match query.date.map(|date| date.0) {
            Some(date) if !dates.contains(&date) => {
                let message = format!("date {date} is outside the current shift day {shift_day}");
                Err(ApiError::new(ErrorCode::DateOutsideShiftDay, message))
            }
            date => Ok(Self {
                shop_id: authorized.shop.id,
                shift_day,
                dates,
                date,
            }),
        }
    }

    /// Matches the invoices that count as this period's revenue.
    pub fn build_invoice_condition(&self) -> Condition {
        let date_condition = self.date.map(|date| {
            if date == self.shift_day {
                Column::ShiftHour.lt(HOURS_PER_DAY)
            } else {
                Column::ShiftHour.gte(HOURS_PER_DAY)
            }
        });
        Condition::all()
            .add(Column::ShopId.eq(self.shop_id))
            .add(Column::ShiftDay.eq(self.shift_day))
            .add(Column::Status.ne(InvoiceStatus::Deleted))
            .add_option(date_condition)
    }
}
