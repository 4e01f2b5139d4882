import { View } from 'react-native';
import useStyles from './styles';

export function Screen({ style, ...props }) {
  const styles = useStyles();
  return <View {...props} style={[styles.screen, style]} />;
}
