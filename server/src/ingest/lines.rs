//! Line totals and limits, shared by sessions and invoices.

use rust_decimal::Decimal;

use super::parse::Rejection;
use crate::fields::{Amount, MAX_AMOUNT, Quantity, round_amount};

const MAX_LINE_COUNT: usize = 500;

/// Converts the list at `field`. `convert_line` returns `None` when the line's total is too large.
pub fn convert_lines<R, L>(
    field: &str,
    records: Vec<R>,
    convert_line: impl Fn(R) -> Option<L>,
) -> Result<Vec<L>, Rejection> {
    if records.len() > MAX_LINE_COUNT {
        let cause = format!(
            "has {} entries, expected at most {MAX_LINE_COUNT}",
            records.len()
        );
        return Err(Rejection::invalid_field(field, cause));
    }
    let convert_record = |(index, record)| {
        convert_line(record).ok_or_else(|| {
            Rejection::invalid_field(
                &format!("{field}[{index}]"),
                format!("qty × unitPrice exceeds {MAX_AMOUNT}"),
            )
        })
    };
    records
        .into_iter()
        .enumerate()
        .map(convert_record)
        .collect()
}

/// Rounds half away from zero. Returns `None` past the limit of an amount.
pub fn compute_line_total(quantity: Quantity, unit_price: Amount) -> Option<i64> {
    round_amount(quantity.0 * Decimal::from(unit_price.0))
        .filter(|total| (-MAX_AMOUNT..=MAX_AMOUNT).contains(total))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn compute_total(quantity: f64, unit_price: i64) -> Option<i64> {
        compute_line_total(quantity.try_into().unwrap(), Amount(unit_price))
    }

    #[test]
    fn half_a_dong_rounds_away_from_zero() {
        assert_eq!(compute_total(0.5, 33_333), Some(16_667));
        assert_eq!(compute_total(-0.5, 33_333), Some(-16_667));
    }

    #[test]
    fn total_past_the_amount_limit_is_refused() {
        assert_eq!(compute_total(1e9, MAX_AMOUNT), None);
    }
}
