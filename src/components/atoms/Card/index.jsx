import { View } from 'react-native';
import useStyles from './styles';

/** `isList` removes the padding, for a card of `ListRow`s. */
export function Card({ isList, style, ...props }) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, !isList && styles.padded, style]} />;
}

/** The slice of a card around one row of a virtualized list. */
export function CardSegment({ isFirst, isLast, style, ...props }) {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}
    />
  );
}
