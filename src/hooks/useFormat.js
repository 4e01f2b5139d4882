import memoize from 'lodash/memoize';
import { useTranslation } from 'react-i18next';
import { createNumberFormat } from '../utils/numbers';
import { createTimeFormat } from '../utils/time';

const getFormat = memoize((language) => ({
  ...createNumberFormat(language),
  ...createTimeFormat(language),
}));

/** Returns the number and time formatters of the current language. */
export function useFormat() {
  return getFormat(useTranslation().i18n.language);
}
