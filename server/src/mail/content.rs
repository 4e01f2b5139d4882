//! The one layout of every mail, as plain text and as HTML.

use askama::Template;

use crate::entities::account::Language;

/// Every field is plain text. The HTML template escapes it.
pub struct Mail {
    pub recipient: String,
    pub language: Language,
    pub subject: String,
    pub heading: &'static str,
    pub introduction: String,
    pub shop_names: Vec<String>,
    pub action: Option<Action>,
    pub instructions: String,
    pub footnote: &'static str,
}

pub enum Action {
    Link { label: &'static str, url: String },
    Code(String),
}

#[derive(Template)]
#[template(path = "mail.txt")]
struct TextBody<'a> {
    mail: &'a Mail,
}

#[derive(Template)]
#[template(path = "mail.html")]
struct HtmlBody<'a> {
    mail: &'a Mail,
}

impl Mail {
    /// One line, even if a name in the subject has line breaks.
    pub fn format_subject(&self) -> String {
        self.subject.replace(char::is_control, " ")
    }

    pub fn render_text(&self) -> askama::Result<String> {
        TextBody { mail: self }.render()
    }

    pub fn render_html(&self) -> askama::Result<String> {
        HtmlBody { mail: self }.render()
    }
}
