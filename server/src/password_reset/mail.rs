use chrono::TimeDelta;
use sea_orm::{DbErr, EntityTrait, IntoActiveModel};

use super::PAGE_PATH;
use crate::entities::account::{self, Language};
use crate::entities::password_reset_token;
use crate::mail::content::{Action, Mail};
use crate::secrets::{compute_hash, generate_token};
use crate::state::AppState;

const TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(30);

/// Creates a reset token and stores its hash. Returns `None` if no account has `email`.
pub async fn compose_reset_mail(state: &AppState, email: String) -> Result<Option<Mail>, DbErr> {
    let account = account::Entity::find_by_email(&email);
    let Some(account) = account.one(&state.database).await? else {
        return Ok(None);
    };
    let token = generate_token();
    let row = password_reset_token::Model {
        token_hash: compute_hash(&token),
        account_id: account.id,
        expires_at: state.clock.now() + TOKEN_LIFETIME,
        is_used: false,
    };
    password_reset_token::Entity::insert(row.into_active_model())
        .exec_without_returning(&state.database)
        .await?;

    let base_url = state.config.public_url.as_str().trim_end_matches('/');
    Ok(Some(build_mail(
        account,
        format!("{base_url}{PAGE_PATH}?token={token}"),
    )))
}

/// Has no display name: anyone can register any address, and could put their own text there.
fn build_mail(account: account::Model, url: String) -> Mail {
    let (language, email, minutes) = (
        account.language,
        account.email,
        TOKEN_LIFETIME.num_minutes(),
    );
    let label = language.select_text("Đặt mật khẩu mới", "Choose a new password");
    let (introduction, instructions) = match language {
        Language::Vi => (
            format!("Chúng tôi nhận được yêu cầu đặt lại mật khẩu cho tài khoản {email}."),
            format!(
                "Liên kết dùng được một lần trong {minutes} phút. Sau khi đổi mật khẩu, bạn cần đăng nhập lại trên mọi thiết bị."
            ),
        ),
        Language::En => (
            format!("We received a request to reset the password of the account {email}."),
            format!(
                "The link works once, for {minutes} minutes. Changing the password signs you out on every device."
            ),
        ),
    };
    Mail {
        recipient: email,
        language,
        subject: language
            .select_text("Đặt lại mật khẩu QuanLive", "Reset your QuanLive password")
            .into(),
        heading: language.select_text("Đặt lại mật khẩu", "Reset your password"),
        introduction,
        shop_names: Vec::new(),
        action: Some(Action::Link { label, url }),
        instructions,
        footnote: language.select_text(
            "Nếu bạn không yêu cầu, hãy bỏ qua e-mail này. Mật khẩu của bạn vẫn giữ nguyên.",
            "If you did not ask for this, ignore this e-mail. Your password stays the same.",
        ),
    }
}
