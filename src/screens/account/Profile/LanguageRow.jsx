import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card, ListRow, RadioRow, Sheet } from '../../../components';
import { LANGUAGE_NAMES } from '../../../locales';
import { useRuntime } from '../../../runtime/RuntimeContext';

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  const { preferences } = useRuntime().stores;
  const selectedLanguage = useStore(preferences, ({ language }) => language);
  const [isOpen, setIsOpen] = useState(false);
  const options = [[null, t('profile.deviceLanguage')], ...Object.entries(LANGUAGE_NAMES)];

  function selectLanguage(language) {
    setIsOpen(false);
    preferences.setState({ language });
  }

  return (
    <>
      <ListRow
        hasChevron
        icon="language-outline"
        tone="neutral"
        title={t('profile.language')}
        subtitle={LANGUAGE_NAMES[i18n.language]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={t('profile.language')}
        subtitle={t('profile.languageHint')}
        onDismiss={() => setIsOpen(false)}
      >
        <Card isList role="radiogroup" aria-label={t('profile.language')}>
          {options.map(([language, name], index) => (
            <RadioRow
              key={name}
              title={name}
              isSelected={language === selectedLanguage}
              hasDivider={index > 0}
              onPress={() => selectLanguage(language)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
