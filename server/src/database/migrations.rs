use anyhow::{Result, ensure};
use migration::{Migrator, MigratorTrait};
use sea_orm::ConnectionTrait;

use super::{Database, build_statement};

const MIGRATION_LOCK_KEY: i64 = 0x5155_414e_4c49_5645;

/// Applies pending migrations in one transaction. A concurrent call waits for the lock.
pub async fn apply_migrations(database: &Database) -> Result<()> {
    let transaction = database.begin().await?;
    let lock = build_statement(
        "SELECT pg_advisory_xact_lock($1)",
        [MIGRATION_LOCK_KEY.into()],
    );
    transaction.execute_raw(lock).await?;
    Migrator::up(&transaction, None).await?;
    Ok(transaction.commit().await?)
}

pub async fn ensure_migrated(database: &Database) -> Result<()> {
    let pending_count = Migrator::get_pending_migrations_read_only(database)
        .await?
        .len();
    ensure!(
        pending_count == 0,
        "the database has {pending_count} pending migrations: run `quanlive-server migrate`"
    );
    Ok(())
}
