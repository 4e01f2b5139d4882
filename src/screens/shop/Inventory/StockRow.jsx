import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figure, Pill, SegmentBar, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { useIsLargeText } from '../../../theme';
import { getStockLevel } from './stock';
import useStyles from './styles';

const LEVEL_APPEARANCES = {
  out: { tone: 'error', barColor: 'error' },
  low: { tone: 'warning', barColor: 'chartOrange' },
  enough: { barColor: 'chartGreen' },
};

export const StockRow = memo(function StockRow({ item }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const isLargeText = useIsLargeText();
  const { id, name, unit, onHand, minLevel } = item;
  const level = getStockLevel(item);
  const { tone, barColor } = LEVEL_APPEARANCES[level];
  const formatQuantity = (quantity) => `${formatNumber(quantity)}\u00A0${unit}`.trim();
  return (
    <View accessible style={[styles.row, !isLargeText && styles.columns]}>
      <View style={[styles.description, !isLargeText && styles.column]}>
        <Text variant="bodyStrong">{name}</Text>
        {/* The minimum lies at the middle of the bar. */}
        <SegmentBar total={2 * minLevel} segments={[{ value: onHand, color: barColor }]} />
        <Text variant="caption" color="textSecondary">
          {t('inventory.minimum', { quantity: formatQuantity(minLevel) })}
        </Text>
      </View>
      <View style={isLargeText ? styles.stackedQuantity : styles.quantity}>
        <Figure
          identity={id}
          variant="bodyStrong"
          align="right"
          value={formatQuantity(onHand)}
          style={styles.figure}
        />
        {tone && <Pill tone={tone} label={t(`inventory.levels.${level}`)} />}
      </View>
    </View>
  );
});
