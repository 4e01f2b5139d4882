//! The OpenAPI document, generated from the route table.

use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};

use super::router::build_api_routes;
use crate::entities::activity::ActivityType;
use crate::error::ApiError;
use crate::fields::{Day, Name};
use crate::inventory::InventoryItem;
use crate::members::routes::MemberSort;
use crate::realtime::events::{CollectionChange, TopicChange};
use crate::tables::schemas::Table;

/// The schemas are those that no route body refers to: errors, parameters and socket events.
#[derive(OpenApi)]
#[openapi(
    info(title = "QuanLive API"),
    security(("accountToken" = [])),
    components(schemas(
        ApiError, ActivityType, Day, MemberSort, Name, TopicChange,
        CollectionChange<InventoryItem>, CollectionChange<Table>
    ))
)]
struct BaseDocument;

pub fn build_document() -> utoipa::openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(build_api_routes().into_openapi());
    document.info.license = None;

    let components = document.components.get_or_insert_default();
    for name in ["accountToken", "agentKey"] {
        components.add_security_scheme(
            name,
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    }

    let error_response = ResponseBuilder::new()
        .description("An error")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ApiError"))),
        )
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".into(), error_response.clone().into());
        }
    }
    document
}
