//! Database migrations. A released migration is never edited: add a new one.

use sea_orm_migration::prelude::*;

mod m20270110_000001_accounts_and_shops;
mod m20270110_000002_shop_records;
mod m20270110_000003_account_services;
mod m20270110_000004_minimum_shift_day;
mod m20270110_000005_invitations_by_shop;
mod m20270110_000006_monthly_item_report;

pub use sea_orm_migration::MigratorTrait;

pub struct Migrator;

impl MigratorTrait for Migrator {
    fn migrations() -> Vec<Box<dyn MigrationTrait>> {
        vec![
            Box::new(m20270110_000001_accounts_and_shops::Migration),
            Box::new(m20270110_000002_shop_records::Migration),
            Box::new(m20270110_000003_account_services::Migration),
            Box::new(m20270110_000004_minimum_shift_day::Migration),
            Box::new(m20270110_000005_invitations_by_shop::Migration),
            Box::new(m20270110_000006_monthly_item_report::Migration),
        ]
    }
}
