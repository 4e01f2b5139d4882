import { View } from 'react-native';
import { Figure } from '../../atoms/Figure';
import { Skeleton } from '../../atoms/Skeleton';
import { Text } from '../../atoms/Text';
import useStyles from './styles';

// The header's padding.
const INSET = 32;

/** A screen's main figure on the gradient. Without a `value` it shows a placeholder. */
export function HeaderFigure({ label, value, ...figureProps }) {
  const styles = useStyles();
  return (
    <View accessible>
      <Text variant="caption" color="onHeaderSecondary">
        {label}
      </Text>
      {value ? (
        <Figure {...figureProps} value={value} inset={INSET} variant="display" color="onHeader" />
      ) : (
        <Skeleton isOnHeader width={220} height={34} radius={10} style={styles.placeholder} />
      )}
    </View>
  );
}
