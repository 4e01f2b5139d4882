use sea_orm_migration::prelude::*;

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let sql = include_str!("m20270110_000006_monthly_item_report.sql");
        manager.get_connection().execute_unprepared(sql).await?;
        Ok(())
    }
}
