//! Account input values that validate and normalize themselves when deserialized.

use serde::Deserialize;
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

use crate::fields::normalize_text;

const PASSWORD_LENGTHS: std::ops::RangeInclusive<usize> = 8..=128;

/// Trimmed and case-insensitive, at most 254 characters.
#[derive(Clone, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct Email(pub String);

impl TryFrom<String> for Email {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        let email = normalize_text(&text, 254)?.to_lowercase();
        match email.parse::<lettre::Address>() {
            Ok(_) => Ok(Self(email)),
            Err(_) => Err("expected an e-mail address".into()),
        }
    }
}

/// 1 to 100 characters.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct DisplayName(pub String);

impl TryFrom<String> for DisplayName {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        let single_line = text.split_whitespace().collect::<Vec<_>>().join(" ");
        match normalize_text(&single_line, 100)? {
            name if name.is_empty() => Err("is empty".into()),
            name => Ok(Self(name)),
        }
    }
}

/// A password to verify.
#[derive(PartialEq, Deserialize, ToSchema)]
#[serde(from = "String")]
pub struct Password(pub String);

impl From<String> for Password {
    /// Vietnamese keyboards differ in how they compose accents, so the NFC form is hashed.
    fn from(text: String) -> Self {
        Self(text.nfc().collect())
    }
}

/// A password to store: 8 to 128 characters.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String)]
pub struct NewPassword(pub Password);

impl TryFrom<String> for NewPassword {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        let password = Password::from(text);
        if PASSWORD_LENGTHS.contains(&password.0.chars().count()) {
            Ok(Self(password))
        } else {
            Err(format!(
                "expected {} to {} characters",
                PASSWORD_LENGTHS.start(),
                PASSWORD_LENGTHS.end()
            ))
        }
    }
}
