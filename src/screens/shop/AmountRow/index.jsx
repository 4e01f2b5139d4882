import { useWindowDimensions, View } from 'react-native';
import { Card, Divider, FittedText, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { useTheme } from '../../../theme';
import useStyles from './styles';

const MIN_LABEL_WIDTH = 88;
const TEXT_VARIANTS = {
  small: { label: 'caption', amount: 'label' },
  medium: { label: 'body', amount: 'bodyStrong' },
  large: { label: 'subtitle', amount: 'subtitle' },
};

/** A label and an amount, on one line if they fit. `dotColor` ties it to a segment of a chart. */
export function AmountRow({
  label,
  detail,
  amount,
  dotColor,
  color,
  isSigned,
  size = 'medium',
  accessible = true,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { formatMoney, formatSignedMoney } = useFormat();
  return (
    <View accessible={accessible} style={styles.row}>
      <View style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
        {dotColor && <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />}
        <Text variant={TEXT_VARIANTS[size].label} style={styles.labelText}>
          {label}
          {detail ? <Text variant="caption" color="textSecondary">{`  ${detail}`}</Text> : null}
        </Text>
      </View>
      <FittedText
        isTabular
        variant={TEXT_VARIANTS[size].amount}
        color={color}
        style={styles.amount}
      >
        {isSigned ? formatSignedMoney(amount) : formatMoney(amount)}
      </FittedText>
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
