//! The connections for statements outside a transaction, which are nearly all of them.
//!
//! SeaORM's pool rotates through its connections and pings each one after every statement, which
//! doubles the round trips. This one reuses the most recent connection, whose plans and CPU caches
//! are warm, and pings only a connection that may be broken.

use std::time::{Duration, Instant};

use deadpool::managed::{Manager, Metrics, Object, Pool, QueueMode, RecycleError, RecycleResult};
use sea_orm::sqlx::postgres::{PgConnectOptions, PgQueryResult, PgRow};
use sea_orm::sqlx::query::Query;
use sea_orm::sqlx::{self, AssertSqlSafe, Connection, PgConnection, Postgres};
use sea_orm::{ConnAcquireErr, DbErr, RuntimeErr, Statement, Values};
use sea_query_sqlx::SqlxValues;
use tokio::time::timeout;

use super::ACQUIRE_TIMEOUT;

/// Bounds the wait for a connection that stops answering without closing.
const STATEMENT_TIMEOUT: Duration = Duration::from_secs(10);
/// A connection that is still busy after this time is closed, and the next one is used.
const CANCELLED_STATEMENT_TIMEOUT: Duration = Duration::from_millis(200);
const MAX_IDLE_TIME_WITHOUT_PING: Duration = Duration::from_secs(1);

#[derive(Clone)]
pub struct StatementPool(Pool<ConnectionManager>);

impl StatementPool {
    pub fn new(options: PgConnectOptions, size: u32) -> Self {
        let pool = Pool::builder(ConnectionManager(options))
            .max_size(size as usize)
            .queue_mode(QueueMode::Lifo)
            .build();
        Self(pool.expect("a pool without timeouts needs no runtime"))
    }

    pub async fn fetch_rows(&self, statement: Statement) -> Result<Vec<PgRow>, DbErr> {
        let mut pooled = self.acquire_connection().await?;
        let result = run_query(build_query(statement).fetch_all(&mut pooled.connection)).await?;
        pooled.record_success();
        Ok(result)
    }

    pub async fn execute(&self, statement: Statement) -> Result<PgQueryResult, DbErr> {
        let mut pooled = self.acquire_connection().await?;
        let result = run_query(build_query(statement).execute(&mut pooled.connection)).await?;
        pooled.record_success();
        Ok(result)
    }

    pub async fn execute_unprepared(&self, sql: &str) -> Result<PgQueryResult, DbErr> {
        let mut pooled = self.acquire_connection().await?;
        let query = sqlx::raw_sql(AssertSqlSafe(sql));
        let result = run_query(query.execute(&mut pooled.connection)).await?;
        pooled.record_success();
        Ok(result)
    }

    /// A connection whose ping fails, or is still unanswered at the timeout, is closed.
    async fn acquire_connection(&self) -> Result<Object<ConnectionManager>, DbErr> {
        let mut pooled = match timeout(ACQUIRE_TIMEOUT, self.0.get()).await {
            Ok(Ok(pooled)) => pooled,
            Ok(Err(error)) => return Err(build_connection_error(error)),
            Err(_) => return Err(DbErr::ConnectionAcquire(ConnAcquireErr::Timeout)),
        };
        pooled.last_success_at = None;
        Ok(pooled)
    }
}

fn build_query(statement: Statement) -> Query<'static, Postgres, SqlxValues> {
    let values = statement.values.unwrap_or(Values(Vec::new()));
    sqlx::query_with(AssertSqlSafe(statement.sql), SqlxValues(values))
}

async fn run_query<T>(query: impl Future<Output = sqlx::Result<T>>) -> Result<T, DbErr> {
    timeout(STATEMENT_TIMEOUT, query)
        .await
        .map_err(|_| build_connection_error(format!("no answer within {STATEMENT_TIMEOUT:?}")))?
        .map_err(|error| DbErr::Query(RuntimeErr::SqlxError(error.into())))
}

fn build_connection_error(cause: impl ToString) -> DbErr {
    DbErr::Conn(RuntimeErr::Internal(cause.to_string()))
}

struct PooledConnection {
    connection: PgConnection,
    /// `None` during a statement, and so also after one that failed or was cancelled.
    last_success_at: Option<Instant>,
}

impl PooledConnection {
    fn record_success(&mut self) {
        self.last_success_at = Some(Instant::now());
    }
}

struct ConnectionManager(PgConnectOptions);

impl Manager for ConnectionManager {
    type Type = PooledConnection;
    type Error = sqlx::Error;

    async fn create(&self) -> sqlx::Result<PooledConnection> {
        Ok(PooledConnection {
            connection: PgConnection::connect_with(&self.0).await?,
            last_success_at: None,
        })
    }

    async fn recycle(
        &self,
        pooled: &mut PooledConnection,
        _: &Metrics,
    ) -> RecycleResult<sqlx::Error> {
        match pooled.last_success_at {
            Some(time) if time.elapsed() < MAX_IDLE_TIME_WITHOUT_PING => {}
            Some(_) => pooled.connection.ping().await?,
            None => timeout(CANCELLED_STATEMENT_TIMEOUT, pooled.connection.ping())
                .await
                .map_err(|_| RecycleError::message("a cancelled statement is still running"))??,
        }
        Ok(())
    }
}
