use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

/// Lower case without accents, with đ as d and single spaces.
pub fn normalize_for_search(text: &str) -> String {
    let unaccented: String = text
        .nfd()
        .filter(|character| !is_combining_mark(*character))
        .collect();
    // The Icelandic ð looks the same in upper case, and some keyboards produce it.
    unaccented
        .to_lowercase()
        .replace(['đ', 'ð'], "d")
        .split_whitespace()
        .collect::<Vec<_>>()
        .join(" ")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn case_accents_and_the_stroke_of_d_are_ignored() {
        assert_eq!(normalize_for_search(" Đường  Thị HỒNG"), "duong thi hong");
    }

    #[test]
    fn composed_and_decomposed_text_match() {
        let decomposed: String = "Nguyễn".nfd().collect();
        assert_eq!(
            normalize_for_search(&decomposed),
            normalize_for_search("Nguyễn")
        );
    }
}
