import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentBar } from '../../../components';
import { useFormat } from '../../../hooks';
import { useIsCompact } from '../../../theme';
import { AmountRow } from '../AmountRow';
import { PAYMENT_METHOD_APPEARANCES } from '../appearances';
import useStyles from './styles';

/** Splits `revenue` by payment method, largest first. A last row holds what no payment covers. */
export function PaymentSplit({ revenue, byMethod }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const size = useIsCompact() ? 'small' : 'medium';
  const methods = Object.entries(byMethod).map(([method, value]) => ({
    method,
    value,
    color: PAYMENT_METHOD_APPEARANCES[method].chartColor,
  }));
  const segments = orderBy(methods, 'value', 'desc').filter(({ value }) => value !== 0);
  const unmatchedAmount = revenue - sumBy(segments, 'value');
  return (
    <View style={styles.split}>
      <SegmentBar segments={segments} height={10} style={styles.bar} />
      {segments.map(({ method, value, color }) => (
        <AmountRow
          key={method}
          size={size}
          dotColor={color}
          label={t(`shop.methods.${method}`)}
          detail={revenue > 0 && value > 0 && formatPercent(value / revenue)}
          amount={value}
        />
      ))}
      {unmatchedAmount !== 0 && (
        <AmountRow
          size={size}
          dotColor="error"
          color="error"
          label={t(unmatchedAmount > 0 ? 'shop.underpaid' : 'shop.overpaid')}
          amount={unmatchedAmount}
        />
      )}
    </View>
  );
}
