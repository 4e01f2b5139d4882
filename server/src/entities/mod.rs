//! SeaORM models, one for each database table.

pub mod account;
pub mod activity;
pub mod daily_item_report;
pub mod daily_report;
pub mod device_token;
pub mod dining_table;
pub mod inventory_item;
pub mod invitation;
pub mod invitation_shop;
pub mod invoice;
pub mod invoice_revision;
pub mod mail_delivery;
pub mod member;
pub mod member_photo;
pub mod member_transaction;
pub mod notification_preference;
pub mod pairing_code;
pub mod password_reset_token;
pub mod push_delivery;
pub mod rejected_change;
pub mod report_progress;
pub mod session;
pub mod shop;
pub mod shop_access;
pub mod table_session;
pub mod unused_photo;
