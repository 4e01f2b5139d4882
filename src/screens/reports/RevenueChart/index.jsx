import maxBy from 'lodash/maxBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CARD_INSET, FittedText, IconButton, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { useTheme } from '../../../theme';
import { groupDays } from './groupDays';
import { Plot } from './Plot';
import useStyles from './styles';

function useBars(days) {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormat();
  return useMemo(() => {
    const { unit, periods } = groupDays(days);
    const dayStyle = days.length <= 7 ? 'weekdayShort' : 'short';
    const bars = periods.map(({ from, to, revenue, invoiceCount }) => {
      const start =
        from === to ? `${formatDay(from, 'weekdayShort')},` : `${formatDay(from, 'short')} –`;
      const period = `${start} ${formatDay(to)}`;
      const invoices = t('shop.invoiceCount', { count: invoiceCount });
      return {
        from,
        revenue,
        period,
        invoices,
        axisLabel: formatDay(from, unit === 'month' ? 'monthShort' : dayStyle),
        description: [period, formatMoney(revenue), invoices].join(', '),
      };
    });
    return { unit, bars };
  }, [days, formatDay, formatMoney, t]);
}

/** Revenue by day, week or month. The arrows select a bar that is too narrow to tap. */
export function RevenueChart({ days }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { touchTarget } = useTheme();
  const { unit, bars } = useBars(days);
  const [selectedFrom, setSelectedFrom] = useState(null);
  const selectedBar = bars.find(({ from }) => from === selectedFrom) ?? maxBy(bars, 'revenue');
  const selectedIndex = bars.indexOf(selectedBar);
  const selectIndex = (index) => setSelectedFrom(bars[index].from);

  function renderArrow(icon, direction, index) {
    const isDisabled = !bars[index];
    return (
      <IconButton
        icon={icon}
        size={18}
        color="primary"
        label={t(`reports.chart.${direction}.${unit}`)}
        disabled={isDisabled}
        onPress={() => selectIndex(index)}
        style={isDisabled && styles.disabled}
      />
    );
  }

  return (
    <View>
      <Plot bars={bars} selectedIndex={selectedIndex} onSelect={selectIndex} />
      <View style={styles.selection}>
        {renderArrow('chevron-back', 'previous', selectedIndex - 1)}
        <View accessible aria-live="polite" testID="chart-selection" style={styles.selectionTexts}>
          <Text variant="small" color="textSecondary" align="center">
            {selectedBar.period}
          </Text>
          <View style={styles.selectionFigures}>
            <FittedText isTabular variant="bodyStrong" inset={CARD_INSET + 2 * touchTarget}>
              {formatMoney(selectedBar.revenue)}
            </FittedText>
            <Text variant="caption" color="textSecondary">
              {selectedBar.invoices}
            </Text>
          </View>
        </View>
        {renderArrow('chevron-forward', 'next', selectedIndex + 1)}
      </View>
    </View>
  );
}
