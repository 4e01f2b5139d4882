import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../../theme';
import { Icon } from '../../atoms/Icon';
import useStyles from './styles';

/** The bordered input that form and search fields share. */
export function TextField({ icon, trailing, hasError, onBlur, style, ...inputProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused, hasError && styles.invalid, style]}>
      <Icon name={icon} color={isFocused ? 'primary' : 'textSecondary'} />
      <TextInput
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={styles.input}
      />
      {trailing}
    </View>
  );
}
