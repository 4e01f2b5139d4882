import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figure, Icon, Text, Touchable } from '../../../components';
import { useFormat } from '../../../hooks';
import { useTheme } from '../../../theme';
import useStyles from './styles';

const STATE_COLORS = {
  free: { line: 'outline', fill: 'surface', text: 'textSecondary' },
  occupied: { line: 'primary', fill: 'primaryContainer', text: 'primary' },
  awaiting_payment: { line: 'chartOrange', fill: 'warningContainer', text: 'warning' },
};

// Amounts from these limits need a smaller font, then compact notation, to fit a tile.
const SMALL_FONT_AMOUNT = 1e7;
const COMPACT_AMOUNT = 1e9;

function TileAmount({ table: { id, subtotal }, color }) {
  const styles = useStyles();
  const { formatCompactMoney, formatMoney } = useFormat();
  const magnitude = Math.abs(subtotal);
  return (
    <Figure
      identity={id}
      value={magnitude < COMPACT_AMOUNT ? formatMoney(subtotal) : formatCompactMoney(subtotal)}
      variant={magnitude < SMALL_FONT_AMOUNT ? 'bodyStrong' : 'label'}
      color={color}
      style={styles.amount}
    />
  );
}

export const TableTile = memo(function TableTile({ shopId, table }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const { id, name, state, sessionId, guestCount, isMerged } = table;
  const { line, fill, text } = STATE_COLORS[state];
  const stateLabel = t(`tables.states.${state}`);
  const minutes = t('tables.minutes', { count: table.elapsedMinutes });
  const sessionLabels = sessionId
    ? [formatMoney(table.subtotal), t('tables.guestCount', { count: guestCount }), minutes]
    : [];
  const chair = <View style={[styles.chair, { backgroundColor: colors[line] }]} />;

  return (
    <Touchable
      aria-label={[name, stateLabel, ...sessionLabels, isMerged && t('tables.merged')]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.push('TableDetail', { shopId, tableId: id, sessionId, name })}
      style={styles.tile}
    >
      {chair}
      <View style={[styles.top, { borderColor: colors[line], backgroundColor: colors[fill] }]}>
        <View style={styles.line}>
          {isMerged && <Icon name="link" size={15} color={text} />}
          <Text variant="bodyStrong" align="center" numberOfLines={3} style={styles.lineText}>
            {name}
          </Text>
        </View>
        {sessionId ? <TileAmount table={table} color={text} /> : null}
        {sessionId && state === 'occupied' ? (
          <View style={styles.line}>
            <Icon name="people" size={13} color="textSecondary" />
            <Text
              isTabular
              variant="small"
              color="textSecondary"
              align="center"
              style={styles.lineText}
            >
              {`${guestCount} · ${minutes}`}
            </Text>
          </View>
        ) : (
          <Text variant="small" color={text} align="center">
            {stateLabel}
          </Text>
        )}
      </View>
      {chair}
    </Touchable>
  );
});
