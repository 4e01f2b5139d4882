import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../../theme';
import useStyles from './styles';

// Keeps a field's error and the control after it above the keyboard.
const KEYBOARD_OFFSET = 96;

/** The padded, scrolling body of a screen. It stays clear of the home bar and the keyboard. */
export function ScrollContent({ contentStyle, ...props }) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + useTheme().spacing.xl;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
    />
  );
}
