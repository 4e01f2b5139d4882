import chunk from 'lodash/chunk';
import maxBy from 'lodash/maxBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components';
import { useFormat } from '../../../hooks';
import useStyles from './styles';

const CHART_HEIGHT = 52;
const MIN_BAR_HEIGHT = 3;
const MAX_LABEL_COUNT = 5;
// A last span with less than this share of the width is narrower than its label.
const MIN_LABEL_SHARE = 0.14;

/** Today's revenue by hour, in front of last week's. */
export function HourlyChart({ hours }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatHour, formatMoney } = useFormat();
  const peak = maxBy(hours, 'revenue');
  const maxRevenue = Math.max(1, peak.revenue, maxBy(hours, 'lastWeekRevenue').lastWeekRevenue);
  const getHeight = (amount) => ({
    height: Math.max(MIN_BAR_HEIGHT, (amount / maxRevenue) * CHART_HEIGHT),
  });
  const hasLastWeek = hours.some(({ lastWeekRevenue }) => lastWeekRevenue > 0);
  const labelInterval = Math.ceil(hours.length / MAX_LABEL_COUNT);
  const summary =
    peak.revenue > 0
      ? t('chain.hourlyPeak', { hour: formatHour(peak.hour), amount: formatMoney(peak.revenue) })
      : t('chain.hourlyEmpty');

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={[styles.columns, { height: CHART_HEIGHT }]}>
        {hours.map(({ hour, revenue, lastWeekRevenue }) => (
          <View key={hour} style={styles.column}>
            <View style={[styles.lastWeekBar, getHeight(lastWeekRevenue)]} />
            {revenue > 0 && (
              <View
                style={[styles.todayBar, hasLastWeek && styles.narrowBar, getHeight(revenue)]}
              />
            )}
          </View>
        ))}
      </View>
      {peak.revenue <= 0 && !hasLastWeek && (
        <Text
          variant="caption"
          color="onHeaderSecondary"
          maxFontSizeMultiplier={1.1}
          style={styles.emptyMessage}
        >
          {summary}
        </Text>
      )}
      <View style={styles.labels}>
        {chunk(hours, labelInterval).map((span) => (
          <View key={span[0].hour} style={{ flex: span.length }}>
            {span.length / hours.length >= MIN_LABEL_SHARE && (
              <Text
                isTabular
                variant="small"
                color="onHeaderSecondary"
                maxFontSizeMultiplier={1.1}
                numberOfLines={1}
              >
                {formatHour(span[0].hour)}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
