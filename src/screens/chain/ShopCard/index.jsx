import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  Avatar,
  Card,
  Figure,
  Pill,
  SegmentBar,
  ShopStatusPill,
  StaleTheme,
  Text,
  Touchable,
} from '../../../components';
import { useFormat, useShop, useShopStatus } from '../../../hooks';
import useStyles from './styles';

// Below this width the status pill leaves too little room for the name beside it.
const MIN_WIDTH_FOR_ONE_LINE = 360;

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

function CardHeader({ shop, description, onPress }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_WIDTH_FOR_ONE_LINE;
  const descriptionText = (
    <Text variant="caption" color="textSecondary" style={isCompact && styles.names}>
      {description}
    </Text>
  );
  return (
    <>
      <View style={styles.header}>
        <Touchable
          onPress={onPress}
          aria-label={`${shop.name}, ${description}`}
          style={styles.identity}
        >
          <Avatar isSquare name={shop.name} photoUrl={shop.photoUrl} />
          <View style={styles.names}>
            <Text variant="bodyStrong">{shop.name}</Text>
            {!isCompact && descriptionText}
          </View>
        </Touchable>
        {!isCompact && <ShopStatusPill shopId={shop.id} />}
      </View>
      {isCompact && (
        <View style={styles.statusLine}>
          <ShopStatusPill shopId={shop.id} style={styles.compactPill} />
          {descriptionText}
        </View>
      )}
    </>
  );
}

function Occupancy({ shop: { occupiedTableCount, awaitingPaymentTableCount, tableCount } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t('chain.occupancy', { occupiedTableCount, tableCount })}
      style={styles.occupancy}
    >
      <Text color="textSecondary" align="right">
        <Text isTabular variant="bodyStrong">{`${occupiedTableCount}/${tableCount}`}</Text>{' '}
        {t('chain.tables')}
      </Text>
      <SegmentBar
        total={tableCount}
        segments={[
          { value: occupiedTableCount - awaitingPaymentTableCount, color: 'chartPrimary' },
          { value: awaitingPaymentTableCount, color: 'chartOrange' },
        ]}
      />
    </View>
  );
}

function Figures({ shop, isPastDay }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormat();
  const invoices = t('shop.invoiceCount', { count: shop.invoiceCount });
  return (
    <View style={styles.figures}>
      <View accessible>
        <Figure variant="title" identity={shop.id} value={formatMoney(shop.revenue)} />
        <Text variant="caption" color="textSecondary">
          {isPastDay ? `${invoices} · ${formatDay(shop.shiftDay)}` : invoices}
        </Text>
      </View>
      <Occupancy shop={shop} />
    </View>
  );
}

/** `onOpen(shopId, screen, params)` opens one of the shop's tabs. */
export const ShopCard = memo(function ShopCard({ shopId, onOpen }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const shop = useShop(shopId);
  const status = useShopStatus(shopId);
  if (!shop) return null;

  const openTables = () => onOpen(shopId, 'Tables');
  const alerts = ALERTS.filter(({ countField }) => shop[countField] > 0);
  return (
    <StaleTheme isStale={status.isStale}>
      {/* Not a button itself: that would hide the buttons inside it from screen readers. */}
      <Touchable
        testID={`shop-card-${shopId}`}
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={openTables}
        style={styles.target}
      >
        <Card style={styles.card}>
          <CardHeader shop={shop} description={status.description} onPress={openTables} />
          {shop.lastSyncAt !== null && <Figures shop={shop} isPastDay={status.isPastDay} />}
          {alerts.length > 0 && (
            <View style={styles.alerts}>
              {alerts.map(({ countField, appearance, screen, params }) => (
                <Pill
                  key={countField}
                  {...appearance}
                  {...(status.isStale && { tone: 'neutral' })}
                  label={t(`chain.alerts.${countField}`, { count: shop[countField] })}
                  onPress={() => onOpen(shopId, screen, params)}
                  style={styles.alert}
                />
              ))}
            </View>
          )}
        </Card>
      </Touchable>
    </StaleTheme>
  );
});
