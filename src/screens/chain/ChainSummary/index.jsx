import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChangePill, Gradient, HeaderFigure, Icon, StatStrip, Text } from '../../../components';
import { useConnectionStatus, useFormat, useServerNow, useShops } from '../../../hooks';
import { useIsLargeText } from '../../../theme';
import { getChainTotals } from '../../../utils/chainTotals';
import { getRevenueLabel } from '../../../utils/shopStatus';
import { HourlyChart } from '../HourlyChart';
import useStyles from './styles';

function Comparison({
  totals: { changeRatio, comparedShopCount, shopCount, shiftDay, isPastDay },
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const isLargeText = useIsLargeText();
  if (changeRatio === null) return null;

  const period = isPastDay
    ? t('chain.vsWeekEarlier')
    : t('chain.vsLastWeek', { weekday: formatDay(shiftDay, 'weekday') });
  const scope =
    comparedShopCount < shopCount && t('chain.comparedShops', { comparedShopCount, shopCount });
  return (
    <View style={[styles.comparison, isLargeText && styles.stackedComparison]}>
      <ChangePill isOnHeader ratio={changeRatio} />
      <Text variant="caption" color="onHeaderSecondary" style={!isLargeText && styles.wrappingText}>
        {scope ? `${period} · ${scope}` : period}
      </Text>
    </View>
  );
}

function GapWarning({ gaps }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const reasons = gaps
    .map(({ reason, count }, index) =>
      t(`chain.gaps.${reason}`, { shops: index === 0 ? t('common.shopCount', { count }) : count }),
    )
    .join(', ');
  return (
    <View style={styles.warning}>
      <Icon name="alert-circle-outline" size={16} color="warning" />
      <Text variant="small" color="warning" style={styles.wrappingText}>
        {t('chain.incomplete', { reasons })}
      </Text>
    </View>
  );
}

/** The chain's totals. It subscribes to every shop, so that the list around it does not have to. */
export function ChainSummary() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDay, formatMoney, formatNumber } = useFormat();
  const shops = useShops();
  const connectionStatus = useConnectionStatus();
  const serverNow = useServerNow();
  const totals = useMemo(
    () => getChainTotals(shops, connectionStatus, serverNow),
    [shops, connectionStatus, serverNow],
  );

  return (
    <View>
      <Gradient isHorizontal style={styles.hero}>
        <HeaderFigure
          testID="chain-revenue"
          label={getRevenueLabel(t, formatDay, totals)}
          value={formatMoney(totals.revenue)}
        />
        <Comparison totals={totals} />
        <HourlyChart hours={totals.hours} />
      </Gradient>
      <StatStrip
        style={styles.stats}
        stats={[
          {
            testID: 'chain-tables',
            label: t('common.tablesInUse'),
            value: `${formatNumber(totals.occupiedTableCount)}/${formatNumber(totals.tableCount)}`,
          },
          {
            testID: 'chain-invoices',
            label: t('common.invoices'),
            value: formatNumber(totals.invoiceCount),
          },
          {
            testID: 'chain-unpaid',
            label: t('common.unpaidAtTables'),
            value: formatMoney(totals.unpaidAmount),
          },
        ]}
        footer={totals.gaps.length > 0 && <GapWarning gaps={totals.gaps} />}
      />
    </View>
  );
}
