//! The time charge of a session.

use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};

use crate::entities::table_session;
use crate::shops::shop_clock::ShopClock;

const BLOCK_MINUTES: i64 = 15;
const ROUNDING_UNIT: i128 = 1000;

/// The fields of a session that its charge depends on. Times are shop time.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub struct SessionTimer {
    opened_at: DateTime<Utc>,
    closed_at: Option<DateTime<Utc>>,
    hourly_rate: i64,
}

#[derive(Default)]
pub struct TimeCharge {
    pub elapsed_minutes: i64,
    /// `elapsed_minutes` rounded up to whole blocks.
    pub charged_minutes: i64,
    pub amount: i64,
}

impl From<&table_session::Model> for SessionTimer {
    fn from(session: &table_session::Model) -> Self {
        Self {
            opened_at: session.opened_at,
            closed_at: session.closed_at,
            hourly_rate: session.hourly_rate,
        }
    }
}

impl SessionTimer {
    pub fn compute_charge(&self, charge_time: DateTime<Utc>) -> TimeCharge {
        let elapsed_minutes = (self.closed_at.unwrap_or(charge_time) - self.opened_at)
            .num_minutes()
            .max(0);
        let charged_minutes = (elapsed_minutes + BLOCK_MINUTES - 1) / BLOCK_MINUTES * BLOCK_MINUTES;
        // minutes × rate / 60, rounded half up to the unit, in integers.
        let divisor = 60 * ROUNDING_UNIT;
        let unit_count =
            (i128::from(charged_minutes) * i128::from(self.hourly_rate) + divisor / 2) / divisor;
        // The limits on years and rates keep the result within i64.
        let amount = (unit_count * ROUNDING_UNIT) as i64;
        TimeCharge {
            elapsed_minutes,
            charged_minutes,
            amount,
        }
    }

    /// The server time at which `elapsed_minutes` next changes, or `None` if the timer is stopped.
    pub fn get_next_minute_time(&self, clock: &ShopClock) -> Option<DateTime<Utc>> {
        self.get_time_after_minute(
            self.compute_charge(clock.get_charge_time()).elapsed_minutes,
            clock,
        )
    }

    /// The server time at which the charge next changes, or `None` if it does not.
    pub fn get_next_charge_time(&self, clock: &ShopClock) -> Option<DateTime<Utc>> {
        let charged_minutes = self.compute_charge(clock.get_charge_time()).charged_minutes;
        self.get_time_after_minute(charged_minutes, clock)
            .filter(|_| self.hourly_rate > 0)
    }

    fn get_time_after_minute(&self, minutes: i64, clock: &ShopClock) -> Option<DateTime<Utc>> {
        let is_running = self.closed_at.is_none() && clock.is_online();
        is_running
            .then(|| clock.convert_to_server_time(self.opened_at + TimeDelta::minutes(minutes + 1)))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn compute_amount(elapsed_seconds: i64, hourly_rate: i64) -> i64 {
        let timer = SessionTimer {
            opened_at: DateTime::UNIX_EPOCH,
            closed_at: None,
            hourly_rate,
        };
        timer
            .compute_charge(timer.opened_at + TimeDelta::seconds(elapsed_seconds))
            .amount
    }

    #[test]
    fn forty_minutes_are_charged_as_three_blocks() {
        assert_eq!(compute_amount(40 * 60, 60_000), 45_000);
    }

    #[test]
    fn half_a_thousand_rounds_up() {
        assert_eq!(compute_amount(15 * 60, 50_000), 13_000);
    }

    #[test]
    fn second_block_starts_at_sixteen_whole_minutes() {
        assert_eq!(compute_amount(16 * 60 - 1, 60_000), 15_000);
        assert_eq!(compute_amount(16 * 60, 60_000), 30_000);
    }

    #[test]
    fn session_opened_in_the_future_costs_nothing() {
        assert_eq!(compute_amount(-3600, 60_000), 0);
    }

    #[test]
    fn zero_rate_costs_nothing() {
        assert_eq!(compute_amount(3600, 0), 0);
    }
}
