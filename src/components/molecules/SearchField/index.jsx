import { useTranslation } from 'react-i18next';
import { MAX_CONTROL_FONT_SCALE } from '../../../theme';
import { IconButton } from '../../atoms/IconButton';
import { TextField } from '../TextField';

export function SearchField({ value, onChangeText, placeholder, ...props }) {
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      aria-label={placeholder}
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      returnKeyType="search"
      {...props}
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            size={18}
            color="textSecondary"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
