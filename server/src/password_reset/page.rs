//! The states of the reset page. It has no script and loads nothing.

use askama::Template;
use axum::http::{StatusCode, header};
use axum::response::{Html, IntoResponse, Response};

use crate::entities::account::Language;
use crate::error::ApiError;

const CONTENT_SECURITY_POLICY: &str =
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'";

#[derive(Template)]
#[template(path = "reset_password.html")]
pub struct ResetPage {
    pub language: Language,
    pub view: View,
}

pub enum View {
    Form {
        email: String,
        error: Option<FormError>,
    },
    Notice(Notice),
}

pub enum FormError {
    InvalidLength,
    Mismatch,
}

#[derive(Clone, Copy)]
pub enum Notice {
    Done,
    Expired,
    Used,
    Unknown,
    Unavailable,
}

impl Notice {
    pub fn into_page(self, language: Language) -> ResetPage {
        ResetPage {
            language,
            view: View::Notice(self),
        }
    }

    fn get_heading(self, language: Language) -> &'static str {
        let (vietnamese, english) = match self {
            Self::Done => ("Đã đổi mật khẩu", "Password changed"),
            Self::Expired => ("Liên kết đã hết hạn", "This link has expired"),
            Self::Used => ("Liên kết đã được dùng", "This link was already used"),
            Self::Unknown => ("Liên kết không hợp lệ", "This link is not valid"),
            Self::Unavailable => ("Máy chủ đang gặp sự cố", "Something went wrong"),
        };
        language.select_text(vietnamese, english)
    }

    fn get_message(self, language: Language) -> &'static str {
        let (vietnamese, english) = match self {
            Self::Done => (
                "Bạn đã được đăng xuất trên mọi thiết bị. Hãy mở ứng dụng và đăng nhập bằng mật khẩu mới.",
                "You are signed out on every device. Open the app and sign in with your new password.",
            ),
            Self::Expired => (
                "Liên kết chỉ dùng được trong 30 phút. Hãy mở ứng dụng và chọn “Quên mật khẩu?” để nhận liên kết mới.",
                "A link works for 30 minutes. Open the app and choose “Forgot password?” to get a new one.",
            ),
            Self::Used => (
                "Mật khẩu của bạn đã được đổi. Hãy đăng nhập bằng mật khẩu mới, hoặc chọn “Quên mật khẩu?” trong ứng dụng để đổi lần nữa.",
                "Your password has been changed. Sign in with the new one, or choose “Forgot password?” in the app to change it again.",
            ),
            Self::Unknown => (
                "Có thể liên kết đã quá cũ hoặc bị thiếu một phần. Hãy mở ứng dụng và chọn “Quên mật khẩu?” để nhận liên kết mới.",
                "It may be too old, or part of it may be missing. Open the app and choose “Forgot password?” to get a new one.",
            ),
            Self::Unavailable => (
                "Chúng tôi chưa xử lý được yêu cầu của bạn. Hãy thử lại sau ít phút.",
                "We could not complete your request. Try again in a moment.",
            ),
        };
        language.select_text(vietnamese, english)
    }
}

impl ResetPage {
    fn get_heading(&self) -> &'static str {
        match self.view {
            View::Form { .. } => self
                .language
                .select_text("Đặt mật khẩu mới", "Reset your password"),
            View::Notice(notice) => notice.get_heading(self.language),
        }
    }

    fn get_status(&self) -> StatusCode {
        match self.view {
            View::Form { error: None, .. } | View::Notice(Notice::Done) => StatusCode::OK,
            View::Form { error: Some(_), .. } => StatusCode::BAD_REQUEST,
            View::Notice(Notice::Expired | Notice::Used) => StatusCode::GONE,
            View::Notice(Notice::Unknown) => StatusCode::NOT_FOUND,
            View::Notice(Notice::Unavailable) => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}

impl IntoResponse for ResetPage {
    /// The page's address holds the token, so it is neither cached nor sent as a referrer.
    fn into_response(self) -> Response {
        let headers = [
            (header::CACHE_CONTROL, "no-store"),
            (header::REFERRER_POLICY, "no-referrer"),
            (header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY),
        ];
        match self.render() {
            Ok(html) => (self.get_status(), headers, Html(html)).into_response(),
            Err(error) => ApiError::internal(error).into_response(),
        }
    }
}
