//! Shop time and shift days. Every figure that depends on time uses this module.

use chrono::{DateTime, Days, NaiveDate, NaiveDateTime, NaiveTime, TimeDelta, TimeZone, Utc};
use chrono_tz::Tz;

use crate::entities::shop::{self, MinimumShiftDay};

/// A shop that has not synced for this long is offline.
const ONLINE_TIMEOUT: TimeDelta = TimeDelta::minutes(2);
/// A smaller difference is network delay rather than a wrong clock.
const MIN_CLOCK_OFFSET_SECONDS: i64 = 30;
const CLOCK_WARNING_THRESHOLD: TimeDelta = TimeDelta::minutes(2);

pub fn measure_clock_offset(sent_at: DateTime<Utc>, received_at: DateTime<Utc>) -> i64 {
    let difference = (sent_at - received_at).as_seconds_f64();
    if difference.abs() < MIN_CLOCK_OFFSET_SECONDS as f64 {
        0
    } else {
        difference.round() as i64
    }
}

/// Every shift day that `time` can belong to, whatever the timezone and the day's start time.
pub fn list_possible_shift_days(time: DateTime<Utc>) -> impl Iterator<Item = NaiveDate> {
    (time.date_naive() - Days::new(2)).iter_days().take(4)
}

/// Times that enclose the shift days `from` to `to`, whatever the timezone and the start time.
pub fn get_possible_time_range(from: NaiveDate, to: NaiveDate) -> (DateTime<Utc>, DateTime<Utc>) {
    let get_midnight = |day: NaiveDate| day.and_time(NaiveTime::MIN).and_utc();
    (
        get_midnight(from - Days::new(1)),
        get_midnight(to + Days::new(3)),
    )
}

/// A shop's view of time at one instant of server time.
#[derive(Clone, Copy)]
pub struct ShopClock {
    timezone: Tz,
    day_start_time: NaiveTime,
    minimum_day: Option<MinimumShiftDay>,
    offset: TimeDelta,
    last_sync_at: Option<DateTime<Utc>>,
    server_time: DateTime<Utc>,
}

impl ShopClock {
    pub fn new(shop: &shop::Model, server_time: DateTime<Utc>) -> Self {
        Self {
            timezone: shop.timezone.0,
            day_start_time: shop.shift_day_start_time,
            minimum_day: shop.minimum_shift_day,
            offset: TimeDelta::seconds(shop.clock_offset_seconds),
            last_sync_at: shop.last_sync_at,
            server_time,
        }
    }

    pub fn get_shop_time(&self) -> DateTime<Utc> {
        self.server_time + self.offset
    }

    pub fn convert_to_server_time(&self, shop_time: DateTime<Utc>) -> DateTime<Utc> {
        shop_time - self.offset
    }

    pub fn has_warning(&self) -> bool {
        self.offset.abs() > CLOCK_WARNING_THRESHOLD
    }

    /// The server time at which the shop turns offline, or `None` if it is offline.
    pub fn get_online_deadline(&self) -> Option<DateTime<Utc>> {
        let deadline = self.last_sync_at? + ONLINE_TIMEOUT;
        (self.server_time <= deadline).then_some(deadline)
    }

    pub fn is_online(&self) -> bool {
        self.get_online_deadline().is_some()
    }

    /// The shop time up to which open sessions are charged. It stops at the last sync while offline.
    pub fn get_charge_time(&self) -> DateTime<Utc> {
        match self.last_sync_at {
            Some(last_sync_at) if !self.is_online() => last_sync_at + self.offset,
            _ => self.get_shop_time(),
        }
    }

    pub fn get_shift_day(&self, shop_time: DateTime<Utc>) -> NaiveDate {
        let day =
            (self.convert_to_local(shop_time) - (self.day_start_time - NaiveTime::MIN)).date();
        match self.minimum_day {
            Some(minimum) if shop_time >= minimum.applies_from => day.max(minimum.day),
            _ => day,
        }
    }

    pub fn get_current_shift_day(&self) -> NaiveDate {
        self.get_shift_day(self.get_shop_time())
    }

    /// Whole hours since local midnight of the shift day: 25 for 01:30 on the following date.
    pub fn get_shift_hour(&self, shop_time: DateTime<Utc>) -> i32 {
        let midnight = self.get_shift_day(shop_time).and_time(NaiveTime::MIN);
        // Negative only on a minimum day, after a change to a timezone further west.
        (self.convert_to_local(shop_time) - midnight)
            .num_hours()
            .max(0) as i32
    }

    /// The server time at which the next shift day starts.
    pub fn get_rollover_time(&self) -> DateTime<Utc> {
        let next_start =
            (self.get_current_shift_day() + Days::new(1)).and_time(self.day_start_time);
        self.convert_to_server_time(self.convert_from_local(next_start))
    }

    /// The shop time at which the wall clock showed the current time, seven days ago.
    pub fn get_same_time_last_week(&self) -> DateTime<Utc> {
        self.convert_from_local(self.convert_to_local(self.get_shop_time()) - Days::new(7))
    }

    fn convert_to_local(&self, time: DateTime<Utc>) -> NaiveDateTime {
        time.with_timezone(&self.timezone).naive_local()
    }

    /// A time that daylight saving skips becomes the first minute that exists after it.
    fn convert_from_local(&self, mut local_time: NaiveDateTime) -> DateTime<Utc> {
        loop {
            match self.timezone.from_local_datetime(&local_time).earliest() {
                Some(time) => return time.to_utc(),
                None => local_time += TimeDelta::minutes(1),
            }
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_time(text: &str) -> DateTime<Utc> {
        text.parse().unwrap()
    }

    fn build_clock(timezone: Tz, day_start_time: &str, server_time: &str) -> ShopClock {
        ShopClock {
            timezone,
            day_start_time: day_start_time.parse().unwrap(),
            minimum_day: None,
            offset: TimeDelta::zero(),
            last_sync_at: None,
            server_time: parse_time(server_time),
        }
    }

    #[test]
    fn second_before_start_time_belongs_to_previous_day() {
        let clock = build_clock(Tz::Asia__Ho_Chi_Minh, "04:00", "2027-01-09T03:59:59+07:00");
        assert_eq!(clock.get_current_shift_day().to_string(), "2027-01-08");
    }

    #[test]
    fn start_time_begins_the_new_day() {
        let clock = build_clock(Tz::Asia__Ho_Chi_Minh, "04:00", "2027-01-09T04:00:00+07:00");
        assert_eq!(clock.get_current_shift_day().to_string(), "2027-01-09");
    }

    #[test]
    fn hours_after_midnight_continue_from_24() {
        let clock = build_clock(Tz::Asia__Ho_Chi_Minh, "04:00", "2027-01-09T01:30:00+07:00");
        assert_eq!(clock.get_shift_hour(clock.get_shop_time()), 25);
    }

    #[test]
    fn rollover_skipped_by_daylight_saving_happens_when_the_gap_ends() {
        let clock = build_clock(Tz::Europe__Berlin, "02:30", "2027-03-27T20:00:00+01:00");
        assert_eq!(
            clock.get_rollover_time(),
            parse_time("2027-03-28T03:00:00+02:00")
        );
    }

    #[test]
    fn clock_difference_under_30_seconds_counts_as_zero() {
        let received_at = parse_time("2027-01-10T12:00:00Z");
        let measure_offset =
            |seconds| measure_clock_offset(received_at + TimeDelta::seconds(seconds), received_at);
        assert_eq!([-30, -29, 29, 30].map(measure_offset), [-30, 0, 0, 30]);
    }

    #[test]
    fn possible_shift_days_include_the_actual_one_in_extreme_timezones() {
        for timezone in [Tz::Pacific__Kiritimati, Tz::Etc__GMTPlus12] {
            for start_time in ["00:00", "23:59"] {
                for time in ["2027-01-10T00:00:00Z", "2027-01-10T23:59:59Z"] {
                    let actual_day =
                        build_clock(timezone, start_time, time).get_current_shift_day();
                    assert!(
                        list_possible_shift_days(parse_time(time)).any(|day| day == actual_day)
                    );
                }
            }
        }
    }
}
