import { View } from 'react-native';
import useStyles from './styles';

/** A placeholder block in the shape of the content that is loading. */
export function Skeleton({ width = '100%', height = 14, radius = 7, isOnHeader, style }) {
  const styles = useStyles();
  return (
    <View
      style={[
        isOnHeader ? styles.onHeader : styles.block,
        { width, height, borderRadius: radius },
        style,
      ]}
    />
  );
}
