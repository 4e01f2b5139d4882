use axum::Json;
use axum::extract::State;
use chrono::{DateTime, Utc};
use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{ColumnTrait, EntityTrait, FromQueryResult, QueryFilter, QuerySelect, Select};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::search::normalize_for_search;
use crate::access::{AuthorizedShop, ShopPath, ShopRecordPath};
use crate::entities::{member, member_transaction};
use crate::error::{ApiError, ApiResult};
use crate::fields::{Name, Timestamp};
use crate::http::extract::{Path, Query};
use crate::http::pagination::{Page, PageQuery};
use crate::shops::summary::build_shop_photo_url;
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_members))
        .routes(routes!(list_member_transactions))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Member {
    id: String,
    name: String,
    photo_url: Option<String>,
    visits: i64,
    spent: i64,
    points: i64,
    last_visit_at: Option<DateTime<Utc>>,
}

#[derive(FromQueryResult)]
struct MemberRow {
    #[sea_orm(nested)]
    member: member::Model,
    photo_name: Option<String>,
}

impl From<MemberRow> for Member {
    fn from(row: MemberRow) -> Self {
        let member::Model {
            shop_id,
            id,
            name,
            visits,
            spent,
            points,
            last_visit_at,
            ..
        } = row.member;
        let photo_url = row
            .photo_name
            .map(|photo_name| build_shop_photo_url(shop_id, &photo_name));
        Self {
            id,
            name,
            photo_url,
            visits,
            spent,
            points,
            last_visit_at,
        }
    }
}

fn select_members(authorized: &AuthorizedShop) -> Select<member::Entity> {
    let photo_name = "(SELECT photo_name FROM member_photo WHERE shop_id = member.shop_id AND member_id = member.id)";
    member::Entity::find()
        .column_as(Expr::cust(photo_name), "photo_name")
        .filter(member::Column::ShopId.eq(authorized.shop.id))
}

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MemberSort {
    #[default]
    Spent,
    Points,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct MemberQuery {
    /// Highest first. `spent` when absent.
    sort: Option<MemberSort>,
    /// Part of a name. Case and accents are ignored.
    search: Option<Name>,
}

/// The shop's members.
#[utoipa::path(get, path = "/v1/shops/{shopId}/members", tag = "members",
    params(ShopPath, MemberQuery, PageQuery), responses((status = OK, body = Page<Member>)))]
async fn list_members(
    State(state): State<AppState>,
    authorized: AuthorizedShop,
    Query(query): Query<MemberQuery>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Member>>> {
    let (sort_column, get_sort_value): (_, fn(&Member) -> i64) =
        match query.sort.unwrap_or_default() {
            MemberSort::Spent => (member::Column::Spent, |member| member.spent),
            MemberSort::Points => (member::Column::Points, |member| member.points),
        };
    let (mut select, mut sort_key) = (select_members(&authorized), Expr::col(sort_column));
    if let Some(search) = query.search {
        select = select.filter(Expr::cust_with_values(
            "strpos(search_name, $1) > 0",
            [normalize_for_search(&search.0)],
        ));
        // Adding 0 hides the sort index. For a rare name, filtering the shop's members and then
        // sorting is several times faster than visiting them in sort order.
        sort_key = sort_key.add(0);
    }
    let rows = page
        .apply_to::<i64, _>(select, sort_key, member::Column::Id)?
        .into_model::<MemberRow>()
        .all(&state.database)
        .await?;
    let members = rows.into_iter().map(Member::from).collect();
    Ok(Json(page.build_page(
        members,
        authorized.shop.version,
        |member| (get_sort_value(member), &member.id),
    )))
}

#[derive(Serialize, ToSchema, FromQueryResult)]
#[serde(rename_all = "camelCase")]
struct MemberTransaction {
    id: String,
    amount: i64,
    points_delta: i64,
    at: DateTime<Utc>,
    /// Null when the invoice is deleted or has not synced.
    #[sea_orm(from_alias = "linked_invoice_id")]
    invoice_id: Option<String>,
    invoice_number: Option<String>,
}

#[derive(Serialize, ToSchema)]
struct MemberTransactionPage {
    member: Member,
    #[serde(flatten)]
    page: Page<MemberTransaction>,
}

/// A member with their transactions, newest first.
#[utoipa::path(get, path = "/v1/shops/{shopId}/members/{id}/transactions", tag = "members",
    params(ShopPath, ShopRecordPath, PageQuery), responses((status = OK, body = MemberTransactionPage)))]
async fn list_member_transactions(
    State(state): State<AppState>,
    authorized: AuthorizedShop,
    Path(path): Path<ShopRecordPath>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<MemberTransactionPage>> {
    use member_transaction::Column;
    let member = select_members(&authorized)
        .filter(member::Column::Id.eq(&path.id.0))
        .into_model::<MemberRow>()
        .one(&state.database)
        .await?
        .ok_or_else(|| ApiError::not_found("member"))?;

    let select_invoice_column = |column: &str| {
        Expr::cust(format!(
            "(SELECT {column} FROM invoice WHERE shop_id = member_transaction.shop_id \
              AND id = member_transaction.invoice_id AND status <> 'deleted')"
        ))
    };
    let select = member_transaction::Entity::find()
        .column_as(select_invoice_column("id"), "linked_invoice_id")
        .column_as(select_invoice_column("number"), "invoice_number")
        .filter(Column::ShopId.eq(authorized.shop.id))
        .filter(Column::MemberId.eq(path.id.0));
    let transactions = page
        .apply_to::<Timestamp, _>(select, Column::At, Column::Id)?
        .into_model::<MemberTransaction>()
        .all(&state.database)
        .await?;
    let page = page.build_page(transactions, authorized.shop.version, |transaction| {
        (transaction.at, &transaction.id)
    });
    Ok(Json(MemberTransactionPage {
        member: member.into(),
        page,
    }))
}
