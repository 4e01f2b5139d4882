//! Builds the statements that SeaORM's query builder cannot express.

use sea_orm::{DbBackend, Statement, Value};
use serde::Serialize;

pub fn build_statement(
    sql: impl Into<String>,
    values: impl IntoIterator<Item = Value>,
) -> Statement {
    Statement::from_sql_and_values(DbBackend::Postgres, sql, values)
}

/// The values of a statement that is assembled from parts.
#[derive(Default)]
pub struct Parameters(pub Vec<Value>);

impl Parameters {
    /// Adds `value` and returns its placeholder, such as `$3`.
    pub fn bind(&mut self, value: impl Into<Value>) -> String {
        self.0.push(value.into());
        format!("${}", self.0.len())
    }

    pub fn bind_json(&mut self, value: &impl Serialize) -> String {
        format!("{}::text::jsonb", self.bind(encode_json(value)))
    }
}

/// JSON as text, for a parameter that the statement casts with `::text::jsonb`.
pub fn encode_json(value: &impl Serialize) -> Value {
    serde_json::to_string(value)
        .expect("the value's maps have string or integer keys")
        .into()
}

/// A FROM item named `table`: the rows of one shop whose `key_column` is in the array `keys_sql`.
///
/// It probes the primary key once for each key. For `= ANY (…)`, a plan made while the table was
/// small reads the shop's whole history instead.
pub fn build_lookup_sql(
    table: &str,
    shop_id_sql: &str,
    key_column: &str,
    keys_sql: &str,
) -> String {
    format!(
        "unnest({keys_sql}) lookup_key, LATERAL (
             SELECT * FROM {table} WHERE shop_id = {shop_id_sql} AND {key_column} = lookup_key LIMIT 1
         ) {table}"
    )
}
