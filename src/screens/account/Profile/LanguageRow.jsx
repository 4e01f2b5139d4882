import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card, Icon, ListRow, Sheet } from '../../../components';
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
        <Card isList role="radiogroup">
          {options.map(([language, name], index) => {
            const isSelected = language === selectedLanguage;
            return (
              <ListRow
                key={name}
                role="radio"
                aria-checked={isSelected}
                title={name}
                hasDivider={index > 0}
                trailing={
                  <Icon
                    name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                    size={24}
                    color={isSelected ? 'primary' : 'chartGrey'}
                  />
                }
                onPress={() => selectLanguage(language)}
              />
            );
          })}
        </Card>
      </Sheet>
    </>
  );
}
