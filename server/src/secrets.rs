//! Random tokens, and the short codes that people type.

use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use rand::Rng;
use sha2::{Digest, Sha256};
use unicode_normalization::UnicodeNormalization;

/// Omits 0, O, 1 and I, which are easily confused.
const CODE_ALPHABET: &[u8] = b"23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const CODE_LENGTH: usize = 8;

/// 256 random bits, safe in a URL and as a file name.
pub fn generate_token() -> String {
    URL_SAFE_NO_PAD.encode(rand::rng().random::<[u8; 32]>())
}

/// SHA-256. Suitable for random tokens, not for passwords.
pub fn compute_hash(content: impl AsRef<[u8]>) -> String {
    URL_SAFE_NO_PAD.encode(Sha256::digest(content))
}

pub fn generate_code() -> String {
    let mut generator = rand::rng();
    (0..CODE_LENGTH)
        .map(|_| char::from(CODE_ALPHABET[generator.random_range(..CODE_ALPHABET.len())]))
        .collect()
}

/// Ignores case, spaces and hyphens in a typed code.
pub fn normalize_code(input: &str) -> String {
    input
        .nfkc()
        .filter(|character| character.is_alphanumeric())
        .map(|character| character.to_ascii_uppercase())
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn typed_code_ignores_case_spaces_and_hyphens() {
        assert_eq!(normalize_code(" k7mq – 4x-rd\n"), "K7MQ4XRD");
    }

    #[test]
    fn generated_codes_omit_confusable_characters() {
        let characters: String = (0..200).map(|_| generate_code()).collect();
        assert!(!characters.contains(['0', 'O', '1', 'I']));
    }
}
