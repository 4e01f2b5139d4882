use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::account::{self, Language};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    id: Uuid,
    email: String,
    display_name: String,
    photo_url: Option<String>,
    language: Language,
    created_at: DateTime<Utc>,
}

impl From<account::Model> for Account {
    fn from(account: account::Model) -> Self {
        Self {
            id: account.id,
            email: account.email,
            display_name: account.display_name,
            photo_url: account
                .photo_name
                .map(|name| format!("/v1/account/photos/{name}")),
            language: account.language,
            created_at: account.created_at,
        }
    }
}
