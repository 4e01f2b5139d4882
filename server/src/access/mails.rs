//! The invitation mail, and the notice to owners that another owner linked their shop.

use chrono::{DateTime, Utc};
use sea_orm::{ColumnTrait, DatabaseTransaction, DbErr, EntityTrait, FromQueryResult, QueryFilter};
use uuid::Uuid;

use super::invitations::INVITATION_LIFETIME;
use crate::database::build_statement;
use crate::entities::account::{self, Language};
use crate::entities::mail_delivery::{MailRequest, NewOwnerNotice};
use crate::entities::shop_access::{self, Role};
use crate::mail::content::{Action, Mail};
use crate::mail::queue::enqueue_mail;
use crate::secrets::{compute_hash, generate_code};
use crate::state::AppState;

#[derive(FromQueryResult)]
struct InvitationDetails {
    email: String,
    /// The recipient's if they have an account, otherwise the inviter's.
    language: Language,
    inviter_name: String,
    inviter_email: String,
    shop_names: Vec<String>,
}

/// Gives the invitation a new code and stores its hash. Returns `None` if it is no longer pending.
pub async fn compose_invitation_mail(
    state: &AppState,
    invitation_id: Uuid,
) -> Result<Option<Mail>, DbErr> {
    let code = generate_code();
    let sql = "
        UPDATE invitation SET code_hash = $2 FROM account inviter
        WHERE invitation.id = $1 AND inviter.id = invitation.inviter_id
        RETURNING invitation.email, inviter.display_name AS inviter_name, inviter.email AS inviter_email,
            coalesce((SELECT language FROM account WHERE email = invitation.email), inviter.language) AS language,
            ARRAY(SELECT name FROM invitation_shop JOIN shop ON shop.id = shop_id
                  WHERE invitation_id = $1 ORDER BY name) AS shop_names";
    let statement = build_statement(sql, [invitation_id.into(), compute_hash(&code).into()]);
    let details = InvitationDetails::find_by_statement(statement)
        .one(&state.database)
        .await?;
    Ok(details
        .filter(|details| !details.shop_names.is_empty())
        .map(|details| build_invitation_mail(details, code)))
}

fn build_invitation_mail(details: InvitationDetails, code: String) -> Mail {
    let InvitationDetails {
        email,
        language,
        inviter_name,
        inviter_email,
        shop_names,
    } = details;
    let days = INVITATION_LIFETIME.num_days();
    let (subject, introduction, instructions) = match language {
        Language::Vi => (
            format!("{inviter_name} mời bạn làm quản lý trên QuanLive"),
            format!(
                "{inviter_name} ({inviter_email}) mời bạn theo dõi bàn, doanh thu và tồn kho của:"
            ),
            format!(
                "Mở ứng dụng QuanLive, đăng nhập hoặc tạo tài khoản bằng {email}, chọn “Nhập mã mời” \
                 rồi nhập mã này. Mã dùng được một lần trong {days} ngày."
            ),
        ),
        Language::En => (
            format!("{inviter_name} invited you to QuanLive as a manager"),
            format!(
                "{inviter_name} ({inviter_email}) invited you to follow the tables, sales and stock of:"
            ),
            format!(
                "Open the QuanLive app, sign in or create an account with {email}, choose “Enter your \
                 invitation” and type this code. It works once, for {days} days."
            ),
        ),
    };
    Mail {
        recipient: email,
        language,
        subject,
        heading: language.select_text("Lời mời làm quản lý", "You are invited as a manager"),
        introduction,
        shop_names,
        action: Some(Action::Code(code)),
        instructions,
        footnote: language.select_text(
            "Nếu bạn không biết người này, hãy bỏ qua e-mail này.",
            "If you do not know this person, ignore this e-mail.",
        ),
    }
}

/// Queues a notice for each owner of the shop other than `new_owner`.
pub async fn enqueue_new_owner_mails(
    transaction: &DatabaseTransaction,
    shop_id: Uuid,
    new_owner: &account::Model,
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    let owners = shop_access::Entity::find()
        .filter(shop_access::Column::ShopId.eq(shop_id))
        .filter(shop_access::Column::Role.eq(Role::Owner))
        .filter(shop_access::Column::AccountId.ne(new_owner.id));
    for owner in owners.all(transaction).await? {
        let notice = NewOwnerNotice {
            recipient_id: owner.account_id,
            shop_id,
            owner_name: new_owner.display_name.clone(),
            owner_email: new_owner.email.clone(),
        };
        enqueue_mail(transaction, MailRequest::NewOwner(notice), now).await?;
    }
    Ok(())
}

#[derive(FromQueryResult)]
struct NoticeRecipient {
    email: String,
    language: Language,
    shop_name: String,
}

/// Returns `None` if the recipient no longer has access to the shop.
pub async fn compose_new_owner_mail(
    state: &AppState,
    notice: NewOwnerNotice,
) -> Result<Option<Mail>, DbErr> {
    let sql = "
        SELECT email, language, shop.name AS shop_name
        FROM shop_access JOIN account ON account.id = account_id JOIN shop ON shop.id = shop_id
        WHERE account_id = $1 AND shop_id = $2";
    let statement = build_statement(sql, [notice.recipient_id.into(), notice.shop_id.into()]);
    let recipient = NoticeRecipient::find_by_statement(statement)
        .one(&state.database)
        .await?;
    Ok(recipient.map(|recipient| build_new_owner_mail(recipient, notice)))
}

fn build_new_owner_mail(recipient: NoticeRecipient, notice: NewOwnerNotice) -> Mail {
    let NoticeRecipient {
        email,
        language,
        shop_name,
    } = recipient;
    let NewOwnerNotice {
        owner_name,
        owner_email,
        ..
    } = notice;
    let (subject, introduction) = match language {
        Language::Vi => (
            format!("{shop_name} có thêm chủ quán trên QuanLive"),
            format!(
                "{owner_name} ({owner_email}) đã nhập mã liên kết từ phần mềm bán hàng và trở thành chủ quán của:"
            ),
        ),
        Language::En => (
            format!("{shop_name} has a new owner on QuanLive"),
            format!(
                "{owner_name} ({owner_email}) entered a pairing code from the shop software and is now an owner of:"
            ),
        ),
    };
    let instructions = language.select_text(
        "Chủ quán xem được mọi số liệu và mời được quản lý. Nếu bạn không đồng ý, hãy mở Hồ sơ \
         trong ứng dụng, chọn “Quản lý” và gỡ người này.",
        "An owner sees every figure and can invite managers. If you did not expect this, open \
         Profile in the app, choose “Managers” and remove this person.",
    );
    Mail {
        recipient: email,
        language,
        subject,
        heading: language.select_text(
            "Quán của bạn có thêm chủ quán",
            "Another owner linked your shop",
        ),
        introduction,
        shop_names: vec![shop_name],
        action: None,
        instructions: instructions.into(),
        footnote: language.select_text(
            "Bạn nhận được e-mail này vì bạn là chủ của quán trên.",
            "You receive this e-mail because you own this shop.",
        ),
    }
}
