//! Keyset pagination, in descending order of a sort value and an id.

use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{
    ColumnTrait, EntityTrait, IntoSimpleExpr, QueryFilter, QueryOrder, QuerySelect, Select, Value,
};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::fields::{Name, Timestamp};

const DEFAULT_LIMIT: u64 = 50;
const MAX_LIMIT: u64 = 200;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    pub cursor: Option<String>,
    #[param(minimum = 1, maximum = 200, default = 50)]
    limit: Option<u64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T: ToSchema> {
    pub items: Vec<T>,
    pub next_cursor: Option<String>,
    pub version: i64,
}

impl From<Timestamp> for Value {
    fn from(timestamp: Timestamp) -> Self {
        timestamp.0.into()
    }
}

impl PageQuery {
    /// Orders `select`, skips to the cursor, and reads one extra row to learn whether more follow.
    pub fn apply_to<SortValue: DeserializeOwned + Into<Value>, E: EntityTrait>(
        &self,
        mut select: Select<E>,
        sort_key: impl IntoSimpleExpr + Clone,
        id_column: E::Column,
    ) -> ApiResult<Select<E>> {
        let limit = self.get_limit();
        if !(1..=MAX_LIMIT).contains(&limit) {
            return Err(ApiError::invalid_field(
                "limit",
                format!("is {limit}, expected 1 to {MAX_LIMIT}"),
            ));
        }
        if let Some(cursor) = &self.cursor {
            let (sort_value, id) = decode_cursor::<SortValue>(cursor)?;
            let position = Expr::tuple([Expr::val(sort_value), Expr::val(id.0)]);
            select =
                select.filter(build_position_expression(sort_key.clone(), id_column).lt(position));
        }
        Ok(select
            .order_by_desc(sort_key)
            .order_by_desc(id_column)
            .limit(limit + 1))
    }

    /// `get_position` returns an item's sort value and id.
    pub fn build_page<T: ToSchema, SortValue: Serialize>(
        &self,
        mut items: Vec<T>,
        version: i64,
        get_position: impl Fn(&T) -> (SortValue, &String),
    ) -> Page<T> {
        let limit = self.get_limit() as usize;
        let has_more = items.len() > limit;
        items.truncate(limit);
        let next_cursor = items
            .last()
            .filter(|_| has_more)
            .map(get_position)
            .map(encode_cursor);
        Page {
            items,
            next_cursor,
            version,
        }
    }

    fn get_limit(&self) -> u64 {
        self.limit.unwrap_or(DEFAULT_LIMIT)
    }
}

pub fn build_position_expression(
    sort_key: impl IntoSimpleExpr,
    id_column: impl ColumnTrait,
) -> Expr {
    Expr::tuple([sort_key.into_simple_expr(), id_column.into_simple_expr()])
}

fn encode_cursor(position: impl Serialize) -> String {
    URL_SAFE_NO_PAD.encode(serde_json::json!(position).to_string())
}

fn decode_cursor<T: DeserializeOwned>(cursor: &str) -> ApiResult<(T, Name)> {
    let bytes = URL_SAFE_NO_PAD.decode(cursor).ok();
    bytes
        .and_then(|bytes| serde_json::from_slice(&bytes).ok())
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::InvalidCursor,
                "cursor is not a nextCursor of this list",
            )
        })
}
