import { View } from 'react-native';
import useStyles from './styles';

export function Divider({ style }) {
  const styles = useStyles();
  return <View style={[styles.divider, style]} />;
}
