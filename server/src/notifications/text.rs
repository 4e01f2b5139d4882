//! The title and message of a push, in the device's language.

use chrono::{DateTime, TimeDelta, Utc};
use rust_decimal::Decimal;

use super::pending::{ActivityDetails, OutageDetails, PendingPush, StockDetails};
use crate::entities::account::Language;
use crate::entities::notification_preference::NotificationType;

/// Keeps the payload well under the 4 KB that APNs and FCM accept.
const MAX_MESSAGE_LENGTH: usize = 300;
/// An activity that is older than this when it is sent states its time.
const LATE_ACTIVITY_AGE: TimeDelta = TimeDelta::minutes(5);

pub fn format_title(push: &PendingPush) -> String {
    let (vietnamese, english) = match push.delivery.notification_type {
        NotificationType::ItemCancel => ("Hủy món", "Item cancelled"),
        NotificationType::InvoiceEdit => ("Sửa hóa đơn", "Invoice edited"),
        NotificationType::InvoiceDelete => ("Xóa hóa đơn", "Invoice deleted"),
        NotificationType::ShiftClose => ("Kết ca", "Shift closed"),
        NotificationType::LowStock => ("Sắp hết hàng", "Low stock"),
        NotificationType::ShopOffline => ("Mất kết nối", "Shop offline"),
    };
    format!(
        "{} · {}",
        push.language.select_text(vietnamese, english),
        push.shop_name
    )
}

/// The message of one push that stands for `alert_count` alerts of the type of `push`.
pub fn format_summary(push: &PendingPush, alert_count: usize) -> String {
    let (vietnamese, english) = match push.delivery.notification_type {
        NotificationType::ItemCancel => ("món bị hủy", "items were cancelled"),
        NotificationType::InvoiceEdit => ("lần sửa hóa đơn", "invoice edits were recorded"),
        NotificationType::InvoiceDelete => ("hóa đơn bị xóa", "invoices were deleted"),
        NotificationType::ShiftClose => ("lần kết ca", "shifts were closed"),
        NotificationType::LowStock => (
            "mặt hàng xuống dưới mức tối thiểu",
            "items fell below their minimum",
        ),
        NotificationType::ShopOffline => ("lần mất kết nối", "outages were recorded"),
    };
    match push.language {
        Language::Vi => format!("Có {alert_count} {vietnamese}. Chạm để xem."),
        Language::En => format!("{alert_count} {english}. Tap to see them."),
    }
}

pub fn format_message(push: &PendingPush, now: DateTime<Utc>) -> String {
    let message = match (&push.activity, &push.stock, &push.outage) {
        (Some(activity), _, _) => describe_activity(push, activity, now),
        (_, Some(stock), _) => describe_stock(stock, push.language),
        (_, _, Some(outage)) => describe_outage(push, outage, now),
        (None, None, None) => String::new(),
    };
    match message.char_indices().nth(MAX_MESSAGE_LENGTH) {
        Some((end_index, _)) => format!("{}…", &message[..end_index]),
        None => message,
    }
}

fn describe_activity(push: &PendingPush, activity: &ActivityDetails, now: DateTime<Utc>) -> String {
    let is_edit = push.delivery.notification_type == NotificationType::InvoiceEdit;
    // An edit's amount is the change in total, which is 0 when only the payment method changed.
    let amount = activity
        .amount
        .filter(|&amount| !is_edit || amount != 0)
        .map(|amount| {
            let sign = if is_edit && amount > 0 { "+" } else { "" };
            format!("{sign}{} ₫", format_number(amount.into(), push.language))
        });
    let occurred_at = activity.occurred_at - TimeDelta::seconds(push.clock_offset_seconds);
    let parts = [
        (now - occurred_at > LATE_ACTIVITY_AGE).then(|| format_time(push, occurred_at, now)),
        activity.target_label.clone(),
        amount,
        Some(activity.staff_name.clone()),
        Some(activity.note.clone()),
    ];
    let parts = Vec::from_iter(parts.into_iter().flatten().filter(|part| !part.is_empty()));
    if parts.is_empty() {
        return format_time(push, occurred_at, now);
    }
    parts.join(" · ")
}

fn describe_stock(stock: &StockDetails, language: Language) -> String {
    let format_quantity =
        |quantity| format!("{} {}", format_number(quantity, language), stock.unit);
    let (minimum, on_hand) = (
        format_quantity(stock.min_level),
        format_quantity(stock.on_hand),
    );
    let (name, minimum, on_hand) = (&stock.item_name, minimum.trim_end(), on_hand.trim_end());
    match language {
        Language::Vi => {
            format!("{name} đã xuống dưới mức tối thiểu {minimum}. Hiện còn {on_hand}.")
        }
        Language::En => format!("{name} fell below its minimum of {minimum}. Now {on_hand}."),
    }
}

fn describe_outage(push: &PendingPush, outage: &OutageDetails, now: DateTime<Utc>) -> String {
    let time = format_time(push, outage.last_sync_at, now);
    match (push.language, outage.occupied_table_count) {
        (Language::Vi, count) => {
            format!("Không đồng bộ từ {time}, khi đang có {count} bàn có khách.")
        }
        (Language::En, 1) => format!("No sync since {time}, with 1 table in use."),
        (Language::En, count) => format!("No sync since {time}, with {count} tables in use."),
    }
}

/// Formats the server time `time` as the shop's clock showed it, with the date unless it is today.
fn format_time(push: &PendingPush, time: DateTime<Utc>, now: DateTime<Utc>) -> String {
    let convert = |time: DateTime<Utc>| {
        (time + TimeDelta::seconds(push.clock_offset_seconds)).with_timezone(&push.timezone.0)
    };
    let local_time = convert(time);
    let pattern = if local_time.date_naive() == convert(now).date_naive() {
        "%H:%M"
    } else {
        push.language.select_text("%H:%M %d/%m", "%H:%M, %-d %b")
    };
    local_time.format(pattern).to_string()
}

fn format_number(number: Decimal, language: Language) -> String {
    let (group_separator, decimal_separator) = language.select_text(('.', ','), (',', '.'));
    let digits = number.abs().normalize().to_string();
    let (whole, fraction) = digits.split_once('.').unwrap_or((&digits, ""));
    let mut text = String::from(if number < Decimal::ZERO { "−" } else { "" });
    for (index, digit) in whole.char_indices() {
        if index > 0 && (whole.len() - index).is_multiple_of(3) {
            text.push(group_separator);
        }
        text.push(digit);
    }
    if !fraction.is_empty() {
        text.push(decimal_separator);
        text.push_str(fraction);
    }
    text
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn numbers_use_the_separators_of_the_language() {
        for (number, vietnamese, english) in [
            ("0", "0", "0"),
            ("100000", "100.000", "100,000"),
            ("-1234567", "−1.234.567", "−1,234,567"),
            ("1250.500", "1.250,5", "1,250.5"),
        ] {
            let number = number.parse().unwrap();
            assert_eq!(format_number(number, Language::Vi), vietnamese);
            assert_eq!(format_number(number, Language::En), english);
        }
    }
}
