//! Input values that validate and normalize themselves when deserialized.

use chrono::{DateTime, Datelike, NaiveDate, SubsecRound, Utc};
use rust_decimal::RoundingStrategy;
use rust_decimal::prelude::{Decimal, ToPrimitive};
use serde::Deserialize;
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

pub const MAX_AMOUNT: i64 = 1_000_000_000_000;
const MAX_COUNT: i64 = 1_000_000_000;
const MAX_ID_LENGTH: usize = 64;
const SUPPORTED_YEARS: std::ops::RangeInclusive<i32> = 1900..=2200;

/// Rounds to whole VND, half away from zero. Returns `None` outside the range of `i64`.
pub fn round_amount(amount: Decimal) -> Option<i64> {
    amount
        .round_dp_with_strategy(0, RoundingStrategy::MidpointAwayFromZero)
        .to_i64()
}

/// Trims `text` and converts it to NFC, so that equal names compare equal however they were typed.
pub fn normalize_text(text: &str, max_length: usize) -> Result<String, String> {
    if text.contains('\0') {
        return Err("contains a NUL character".into());
    }
    let normalized: String = text.trim().nfc().collect();
    match normalized.chars().count() {
        length if length > max_length => Err(format!(
            "has {length} characters, expected at most {max_length}"
        )),
        _ => Ok(normalized),
    }
}

/// An id from the shop software.
#[derive(Clone, Debug, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(pattern = "^[A-Za-z0-9._:-]{1,64}$")]
pub struct RecordId(pub String);

impl TryFrom<String> for RecordId {
    type Error = String;

    fn try_from(id: String) -> Result<Self, String> {
        let is_allowed = |byte: u8| byte.is_ascii_alphanumeric() || b"._:-".contains(&byte);
        if (1..=MAX_ID_LENGTH).contains(&id.len()) && id.bytes().all(is_allowed) {
            Ok(Self(id))
        } else {
            Err(format!(
                "expected 1 to {MAX_ID_LENGTH} characters of A-Z a-z 0-9 . _ : -"
            ))
        }
    }
}

/// At most 200 characters.
#[derive(Clone, Debug, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct Name(pub String);

impl TryFrom<String> for Name {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        normalize_text(&text, 200).map(Self)
    }
}

/// At most 2,000 characters.
#[derive(Clone, Debug, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct Note(pub String);

impl TryFrom<String> for Note {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        normalize_text(&text, 2000).map(Self)
    }
}

/// A whole number from -10^12 to 10^12: VND or points.
#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(try_from = "f64")]
pub struct Amount(pub i64);

impl TryFrom<f64> for Amount {
    type Error = String;

    fn try_from(number: f64) -> Result<Self, String> {
        parse_whole_number(number, -MAX_AMOUNT, MAX_AMOUNT).map(Self)
    }
}

/// A whole number from 0 to 10^9.
#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(try_from = "f64")]
pub struct Count(pub i32);

impl TryFrom<f64> for Count {
    type Error = String;

    fn try_from(number: f64) -> Result<Self, String> {
        parse_whole_number(number, 0, MAX_COUNT).map(|count| Self(count as i32))
    }
}

/// Accepts `30000.0` as well as `30000`, because many JSON writers print decimals that way.
fn parse_whole_number(number: f64, minimum: i64, maximum: i64) -> Result<i64, String> {
    if number.fract() == 0.0 && (minimum as f64..=maximum as f64).contains(&number) {
        Ok(number as i64)
    } else {
        Err(format!(
            "is {number}, expected a whole number from {minimum} to {maximum}"
        ))
    }
}

/// A number from -10^9 to 10^9 with at most 3 decimals.
#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(try_from = "f64")]
pub struct Quantity(pub Decimal);

impl TryFrom<f64> for Quantity {
    type Error = String;

    /// Accepts binary rounding noise, such as 0.30000000000000004.
    fn try_from(number: f64) -> Result<Self, String> {
        let thousandths = (number * 1000.0).round();
        if number.abs() <= MAX_COUNT as f64 && (number * 1000.0 - thousandths).abs() < 0.001 {
            Ok(Self(Decimal::new(thousandths as i64, 3).normalize()))
        } else {
            Err(format!(
                "is {number}, expected at most 3 decimals and a magnitude up to {MAX_COUNT}"
            ))
        }
    }
}

/// RFC 3339, with any offset.
#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct Timestamp(pub DateTime<Utc>);

impl TryFrom<String> for Timestamp {
    type Error = String;

    /// Truncates to the microseconds that PostgreSQL stores, so that a resent value compares equal.
    fn try_from(text: String) -> Result<Self, String> {
        let time = DateTime::parse_from_rfc3339(&text)
            .map_err(|_| "expected RFC 3339 with an offset, such as 2027-01-10T19:30:00+07:00")?;
        check_year(time.year())?;
        Ok(Self(time.to_utc().trunc_subsecs(6)))
    }
}

/// `YYYY-MM-DD`.
#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct Day(pub NaiveDate);

impl TryFrom<String> for Day {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        let day: NaiveDate = text.parse().map_err(|_| "expected a date as YYYY-MM-DD")?;
        check_year(day.year())?;
        Ok(Self(day))
    }
}

fn check_year(year: i32) -> Result<(), String> {
    if SUPPORTED_YEARS.contains(&year) {
        Ok(())
    } else {
        Err(format!("has the year {year}, expected {SUPPORTED_YEARS:?}"))
    }
}
