import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from './en';
import vi from './vi';

export const translations = { en, vi };

export const LANGUAGE_NAMES = { vi: 'Tiếng Việt', en: 'English' };

/** Returns the first supported language among `languageCodes`, or English. */
export const selectLanguage = (languageCodes) =>
  languageCodes.find((code) => code in translations) ?? 'en';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { en: { translation: en }, vi: { translation: vi } },
    interpolation: { escapeValue: false },
  });
  return i18n;
}
