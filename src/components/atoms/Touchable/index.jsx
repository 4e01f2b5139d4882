import { Pressable } from 'react-native';
import useStyles from './styles';

/** A button that dims while it is pressed. */
export function Touchable({ style, ...props }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}
