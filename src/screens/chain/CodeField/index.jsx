import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { Callout, Text } from '../../../components';
import { CODE_LENGTH, normalizeCode } from '../../../utils/validation';
import useStyles from './styles';

// These keyboards have no Telex input, which would turn "DD" into "Đ".
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

/** One invisible input over a cell per character, so that typing and pasting work as usual. */
export function CodeField({ form, label }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'code' });

  function changeCode(text) {
    form.clearErrors('root');
    onChange(normalizeCode(text));
  }

  return (
    <>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === CODE_LENGTH / 2 && styles.groupStart,
                isFocused && index === Math.min(value.length, CODE_LENGTH - 1) && styles.active,
                Boolean(error ?? form.error) && styles.invalid,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.3}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={form.submit}
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
          caretHidden
          keyboardType={KEYBOARD_TYPE}
          returnKeyType="go"
          style={styles.input}
        />
      </View>
      {error && <Callout isAnnounced tone="error" message={t(error.message)} />}
    </>
  );
}
