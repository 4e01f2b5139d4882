use axum::extract::rejection::FormRejection;
use axum::extract::{Form, FromRequestParts, State};
use axum::http::request::Parts;
use axum::http::{StatusCode, header};
use axum::routing::get;
use chrono::TimeDelta;
use sea_orm::EntityTrait;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::PAGE_PATH;
use super::page::{FormError, Notice, ResetPage, View};
use crate::account::password_change::replace_password;
use crate::auth::fields::{Email, NewPassword};
use crate::entities::account::{self, Language};
use crate::entities::mail_delivery::MailRequest;
use crate::entities::password_reset_token;
use crate::error::ApiResult;
use crate::http::client_address::ClientAddress;
use crate::http::extract::{JsonBody, Query};
use crate::mail::queue::enqueue_mail;
use crate::rate_limit::Limit;
use crate::secrets::compute_hash;
use crate::state::AppState;

const REQUESTS_PER_EMAIL: Limit = Limit {
    name: "reset requests for this e-mail",
    max_count: 5,
    window: TimeDelta::minutes(30),
};
const REQUESTS_PER_ADDRESS: Limit = Limit {
    name: "reset requests from this address",
    max_count: 100,
    window: TimeDelta::hours(1),
};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_password_reset))
        .route(PAGE_PATH, get(show_form).post(submit_form))
}

#[derive(Deserialize, ToSchema)]
struct ForgotPasswordRequest {
    email: Email,
}

/// Mails a reset link if an account has the address. The response is the same if none does.
#[utoipa::path(post, path = "/v1/auth/forgot-password", tag = "auth", security(()),
    request_body = ForgotPasswordRequest, responses((status = NO_CONTENT)))]
async fn request_password_reset(
    State(state): State<AppState>,
    address: ClientAddress,
    JsonBody(request): JsonBody<ForgotPasswordRequest>,
) -> ApiResult<StatusCode> {
    let (email, now) = (request.email.0, state.clock.now());
    let counters = [
        REQUESTS_PER_EMAIL.for_subject(&email),
        REQUESTS_PER_ADDRESS.for_subject(address),
    ];
    state.rate_limiter.count_attempt(&counters, now)?;
    // Only the mail job looks the account up, so this request does the same work for any address.
    enqueue_mail(&state.database, MailRequest::PasswordReset { email }, now).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// The account of a link that is unused and has not expired. Any other link is rejected with the
/// page that explains why.
struct ValidLink(account::Model);

#[derive(Deserialize)]
struct LinkQuery {
    token: String,
}

impl FromRequestParts<AppState> for ValidLink {
    type Rejection = ResetPage;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, ResetPage> {
        let browser_language = get_browser_language(parts);
        let Query(query) = Query::<LinkQuery>::from_request_parts(parts, state)
            .await
            .map_err(|_| Notice::Unknown.into_page(browser_language))?;
        let (token, account) = load_token(state, &query.token)
            .await
            .map_err(|_| Notice::Unavailable.into_page(browser_language))?
            .ok_or(Notice::Unknown.into_page(browser_language))?;
        if token.is_used {
            Err(Notice::Used.into_page(account.language))
        } else if token.expires_at < state.clock.now() {
            Err(Notice::Expired.into_page(account.language))
        } else {
            Ok(Self(account))
        }
    }
}

fn get_browser_language(parts: &Parts) -> Language {
    match parts.headers.get(header::ACCEPT_LANGUAGE) {
        Some(value) if value.as_bytes().starts_with(b"en") => Language::En,
        _ => Language::Vi,
    }
}

/// One statement, so that the account's password hash is from the same instant as `is_used`.
async fn load_token(
    state: &AppState,
    token: &str,
) -> ApiResult<Option<(password_reset_token::Model, account::Model)>> {
    let row = password_reset_token::Entity::find_by_id(compute_hash(token))
        .find_also_related(account::Entity)
        .one(&state.database)
        .await?;
    Ok(row.and_then(|(token, account)| Some((token, account?))))
}

fn build_form_page(account: account::Model, error: Option<FormError>) -> ResetPage {
    ResetPage {
        language: account.language,
        view: View::Form {
            email: account.email,
            error,
        },
    }
}

/// Does not use the token up, because mail scanners open links.
async fn show_form(ValidLink(account): ValidLink) -> ResetPage {
    build_form_page(account, None)
}

#[derive(Deserialize)]
struct PasswordForm {
    password: NewPassword,
    confirmation: String,
}

async fn submit_form(
    State(state): State<AppState>,
    ValidLink(account): ValidLink,
    form: Result<Form<PasswordForm>, FormRejection>,
) -> ResetPage {
    let Ok(Form(form)) = form else {
        return build_form_page(account, Some(FormError::InvalidLength));
    };
    if form.password.0 != form.confirmation.into() {
        return build_form_page(account, Some(FormError::Mismatch));
    }
    let notice = match replace_password(&state, &account, form.password, None).await {
        Ok(true) => Notice::Done,
        Ok(false) => Notice::Used,
        Err(_) => Notice::Unavailable,
    };
    notice.into_page(account.language)
}
