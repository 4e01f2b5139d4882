use std::ops::Range;

use chrono::{Datelike, Days, Months, NaiveDate, TimeDelta};
use serde::Deserialize;
use utoipa::IntoParams;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::fields::Day;

const MAX_DAY_COUNT: i64 = 366;

/// An inclusive range of shift days.
#[derive(Clone, Copy, PartialEq, Eq)]
pub struct DayRange {
    pub from: NaiveDate,
    pub to: NaiveDate,
}

impl DayRange {
    pub fn count_days(self) -> i64 {
        (self.to - self.from).num_days() + 1
    }

    /// The days of the calendar months that lie entirely within the range.
    pub fn get_whole_months(self) -> Range<NaiveDate> {
        let get_month_start = |day: NaiveDate| day - Days::new(day.day0().into());
        let start = get_month_start(self.from - Days::new(1)) + Months::new(1);
        start..get_month_start(self.to + Days::new(1)).max(start)
    }

    /// The range of equal length that ends the day before this one.
    pub fn get_previous_range(self) -> Self {
        let length = TimeDelta::days(self.count_days());
        Self {
            from: self.from - length,
            to: self.to - length,
        }
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct RangeQuery {
    /// The first shift day.
    from: Day,
    /// The last shift day. The range has at most 366 days.
    to: Day,
}

impl RangeQuery {
    pub fn parse_range(self) -> ApiResult<DayRange> {
        let range = DayRange {
            from: self.from.0,
            to: self.to.0,
        };
        let message = match range.count_days() {
            1..=MAX_DAY_COUNT => return Ok(range),
            ..=0 => format!("from {} is after to {}", range.from, range.to),
            day_count => {
                format!("the range has {day_count} days, expected at most {MAX_DAY_COUNT}")
            }
        };
        Err(ApiError::new(ErrorCode::InvalidDateRange, message))
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct OptionalRangeQuery {
    /// The first shift day. Requires `to`.
    from: Option<Day>,
    /// The last shift day. Requires `from`.
    to: Option<Day>,
}

impl OptionalRangeQuery {
    pub fn parse_range(self) -> ApiResult<Option<DayRange>> {
        match (self.from, self.to) {
            (Some(from), Some(to)) => RangeQuery { from, to }.parse_range().map(Some),
            (None, None) => Ok(None),
            _ => Err(ApiError::new(
                ErrorCode::InvalidDateRange,
                "expected both from and to, or neither",
            )),
        }
    }
}
