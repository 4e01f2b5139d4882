import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../atoms/IconButton';
import { Text } from '../../atoms/Text';
import { FieldError } from '../FieldError';
import { TextField } from '../TextField';
import useStyles from './styles';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false };

const INPUT_PROPS = {
  name: { icon: 'person-outline', autoCapitalize: 'words', autoComplete: 'name' },
  email: { ...VERBATIM_INPUT, icon: 'mail-outline', autoComplete: 'email', inputMode: 'email' },
  password: { ...VERBATIM_INPUT, icon: 'lock-closed-outline', autoComplete: 'current-password' },
  newPassword: { ...VERBATIM_INPUT, icon: 'lock-closed-outline', autoComplete: 'new-password' },
};

/** A labelled field of a `useApiForm` form. The return key moves to `nextName`, or submits. */
export function FormField({ form, name, type, label, hint, nextName, ...inputProps }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = type === 'password' || type === 'newPassword';

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <TextField
        {...INPUT_PROPS[type]}
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={Boolean(error)}
        secureTextEntry={isPassword && !isRevealed}
        returnKeyType={nextName ? 'next' : 'go'}
        submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => (nextName ? form.setFocus(nextName) : form.submit())}
        {...inputProps}
        trailing={
          isPassword && (
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              size={20}
              color="textSecondary"
              label={t(isRevealed ? 'common.hideCharacters' : 'common.showCharacters')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
      />
      {error && <FieldError error={error} />}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
