import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Callout, Card, Figure, Pill, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { joinDetails } from '../../../utils/text';
import { PaymentSplit } from '../PaymentSplit';
import useStyles from './styles';

export function SalesSummary({ sales, isMismatchOnly, onToggleMismatches, onPickDate }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDay, formatDayRange, formatMoney } = useFormat();
  const { date, shiftDay, dates, revenue, invoiceCount } = sales;
  const dateLabel = date
    ? formatDay(date, 'short')
    : formatDayRange(shiftDay, dates.at(-1) ?? shiftDay);
  return (
    <View style={styles.summary}>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Text variant="caption" color="textSecondary" style={styles.caption}>
            {joinDetails(t('shop.revenue'), t('shop.invoiceCount', { count: invoiceCount }))}
          </Text>
          <Pill
            tone="primary"
            icon="calendar-outline"
            label={dateLabel}
            aria-label={t('sales.dates.change', { date: dateLabel })}
            onPress={onPickDate}
          />
        </View>
        <Figure
          testID="sales-revenue"
          variant="headline"
          identity={date}
          value={formatMoney(revenue)}
          style={styles.revenue}
        />
        <PaymentSplit revenue={revenue} byMethod={sales.byMethod} />
      </Card>
      {sales.hasPaymentMismatch && (
        <Callout
          icon="warning"
          message={t('sales.mismatch', { count: sales.mismatchCount })}
          action={{
            label: t(isMismatchOnly ? 'sales.showAll' : 'sales.showMismatches'),
            onPress: onToggleMismatches,
          }}
        />
      )}
    </View>
  );
}
