import { View } from 'react-native';
import { useTheme } from '../../../theme';
import useStyles from './styles';

/** A decorative bar of `segments` ({value, color}). The rest of `total` shows as the track. */
export function SegmentBar({ segments, total, height = 6, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const visibleSegments = segments.filter(({ value }) => value > 0);
  const sum = visibleSegments.reduce((subtotal, { value }) => subtotal + value, 0);
  const remainder = sum > 0 ? (total ?? sum) - sum : 1;
  const parts = [
    ...visibleSegments,
    ...(remainder > 0 ? [{ value: remainder, color: 'border' }] : []),
  ];
  return (
    <View aria-hidden style={[styles.bar, { height }, style]}>
      {parts.map(({ value, color }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {
              flexGrow: (100 * value) / (sum + Math.max(remainder, 0)),
              backgroundColor: colors[color],
            },
          ]}
        />
      ))}
    </View>
  );
}
