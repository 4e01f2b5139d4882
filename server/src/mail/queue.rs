use anyhow::Result;
use chrono::{DateTime, TimeDelta, Utc};
use futures_util::future::join_all;
use sea_orm::{ConnectionTrait, DbErr, EntityTrait, Set};

use crate::access::mails::{compose_invitation_mail, compose_new_owner_mail};
use crate::entities::mail_delivery::{self, MailRequest};
use crate::jobs::delivery_queue::RetryPolicy;
use crate::password_reset::mail::compose_reset_mail;
use crate::state::AppState;

/// The last attempt is made about four hours after the first.
const RETRY_POLICY: RetryPolicy = RetryPolicy {
    first_delay: TimeDelta::seconds(30),
    max_attempt_count: 10,
};
const MAX_CONCURRENT_SENDS: i64 = 8;

pub async fn enqueue_mail(
    connection: &impl ConnectionTrait,
    request: MailRequest,
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    let delivery = mail_delivery::ActiveModel {
        request: Set(request),
        next_attempt_at: Set(now),
        created_at: Set(now),
        ..Default::default()
    };
    mail_delivery::Entity::insert(delivery)
        .exec_without_returning(connection)
        .await?;
    Ok(())
}

pub async fn send_due_mails(state: AppState) -> Result<()> {
    loop {
        let deliveries = RETRY_POLICY
            .claim_due_rows::<mail_delivery::Entity>(&state, MAX_CONCURRENT_SENDS)
            .await?;
        if deliveries.is_empty() {
            return Ok(());
        }
        let attempts = deliveries
            .into_iter()
            .map(|delivery| attempt_delivery(&state, delivery));
        for result in join_all(attempts).await {
            result?;
        }
    }
}

async fn attempt_delivery(state: &AppState, delivery: mail_delivery::Model) -> Result<(), DbErr> {
    if let Err(error) = compose_and_send(state, delivery.request).await {
        let will_retry = RETRY_POLICY.allows_retry(delivery.attempt_count);
        tracing::warn!(%error, delivery.id, delivery.attempt_count, will_retry, "cannot send mail");
        if will_retry {
            return Ok(());
        }
    }
    mail_delivery::Entity::delete_by_id(delivery.id)
        .exec(&state.database)
        .await?;
    Ok(())
}

/// Sends nothing if the request's account, invitation or access does not exist.
async fn compose_and_send(state: &AppState, request: MailRequest) -> Result<()> {
    let mail = match request {
        MailRequest::PasswordReset { email } => compose_reset_mail(state, email).await?,
        MailRequest::Invitation { invitation_id } => {
            compose_invitation_mail(state, invitation_id).await?
        }
        MailRequest::NewOwner(notice) => compose_new_owner_mail(state, notice).await?,
    };
    match mail {
        Some(mail) => state.smtp_sender.send_mail(&mail).await,
        None => Ok(()),
    }
}
