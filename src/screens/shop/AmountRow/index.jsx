import { View } from 'react-native';
import { Card, Divider, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { useTheme } from '../../../theme';
import useStyles from './styles';

const TEXT_VARIANTS = {
  small: { label: 'caption', amount: 'label' },
  medium: { label: 'body', amount: 'bodyStrong' },
  large: { label: 'subtitle', amount: 'subtitle' },
};

/** A label and an amount on one line. `dotColor` ties it to a segment of a chart. */
export function AmountRow({ label, detail, amount, dotColor, color, isSigned, size = 'medium' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatMoney, formatSignedMoney } = useFormat();
  return (
    <View accessible style={styles.row}>
      <View style={styles.label}>
        {dotColor && <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />}
        <Text variant={TEXT_VARIANTS[size].label} style={styles.labelText}>
          {label}
          {detail ? <Text variant="caption" color="textSecondary">{`  ${detail}`}</Text> : null}
        </Text>
      </View>
      <Text isTabular variant={TEXT_VARIANTS[size].amount} color={color} style={styles.amount}>
        {isSigned ? formatSignedMoney(amount) : formatMoney(amount)}
      </Text>
    </View>
  );
}

/** A card of `rows` above their `total`. Each holds the props of an `AmountRow`, or is false. */
export function TotalsCard({ rows, total }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {rows.filter(Boolean).map((row) => (
        <AmountRow key={row.label} {...row} />
      ))}
      <Divider style={styles.divider} />
      <AmountRow size="large" {...total} />
    </Card>
  );
}
