import { View } from 'react-native';
import { useIsCompact } from '../../../theme';
import { Card } from '../../atoms/Card';
import { Divider } from '../../atoms/Divider';
import { Figure } from '../../atoms/Figure';
import { Text } from '../../atoms/Text';
import useStyles from './styles';

/** A card of `stats` ({label, value, testID}) that wraps when they do not fit on one line. */
export function StatStrip({ stats, footer, style }) {
  const styles = useStyles();
  const variant = useIsCompact() ? 'bodyStrong' : 'subtitle';
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.clip}>
        <View style={styles.stats}>
          {stats.map(({ label, value, testID }) => (
            <View key={label} accessible style={styles.stat}>
              <Text variant="small" color="textSecondary">
                {label}
              </Text>
              <Figure variant={variant} value={value} testID={testID} />
            </View>
          ))}
        </View>
      </View>
      {footer ? <Divider style={styles.divider} /> : null}
      {footer}
    </Card>
  );
}
