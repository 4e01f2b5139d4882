import chunk from 'lodash/chunk';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '../../../components';
import { useIsLargeText } from '../../../theme';
import useStyles from './styles';

const PILLS_PER_ROW = 2;

const createActivityAlert = (countField, type, appearance) => ({
  countField,
  appearance,
  screen: 'Activities',
  params: { type },
});

const ALERTS = [
  createActivityAlert('itemCancelCount', 'item_cancel', { icon: 'close-circle', tone: 'error' }),
  createActivityAlert('invoiceEditCount', 'invoice_edit', { icon: 'create', tone: 'warning' }),
  createActivityAlert('invoiceDeleteCount', 'invoice_delete', { icon: 'trash', tone: 'error' }),
  {
    countField: 'lowStockCount',
    appearance: { icon: 'cube', tone: 'warning' },
    screen: 'Inventory',
    params: { isLowOnly: true },
  },
];

/**
 * What needs attention in a shop, in at most two rows. The touch targets of the upper row extend
 * upwards and those of the lower row downwards, so the pills sit close without sharing a target.
 */
export function AlertPills({ shop, isStale, onOpen }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const alerts = ALERTS.filter(({ countField }) => shop[countField] > 0);
  if (alerts.length === 0) return null;

  // Large pills fill their targets, so they can wrap freely.
  const rows = isLargeText ? [alerts] : chunk(alerts, PILLS_PER_ROW);
  const pillStyles = rows.length > 1 ? [styles.upperAlert, styles.lowerAlert] : [];
  return (
    <View style={rows.length > 1 ? styles.twoAlertRows : styles.oneAlertRow}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.alertRow}>
          {row.map(({ countField, appearance, screen, params }) => (
            <Pill
              key={countField}
              {...appearance}
              {...(isStale && { tone: 'neutral' })}
              label={t(`chain.alerts.${countField}`, { count: shop[countField] })}
              onPress={() => onOpen(shop.id, screen, params)}
              style={pillStyles[rowIndex]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
