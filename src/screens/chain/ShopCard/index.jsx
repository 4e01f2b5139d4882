import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  Avatar,
  Card,
  CARD_INSET,
  estimateTextWidth,
  Figure,
  SegmentBar,
  ShopStatusPill,
  StaleTheme,
  Text,
  Touchable,
} from '../../../components';
import { useFormat, useShop, useShopStatus } from '../../../hooks';
import { useIsCompact } from '../../../theme';
import { AlertPills } from './AlertPills';
import useStyles from './styles';

// The card's padding, the photo and the status pill. A longer name moves the pill under it.
const NAME_INSET = CARD_INSET + 160;
const MAX_NAME_LINE_COUNT = 2;
const MIN_OCCUPANCY_WIDTH = 96;

function CardHeader({ shop, description, onPress }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const nameLineCount =
    estimateTextWidth(shop.name, 'bodyStrong', fontScale) / (width - NAME_INSET);
  const isCompact = useIsCompact() || nameLineCount > MAX_NAME_LINE_COUNT;
  const descriptionText = (
    <Text variant="caption" color="textSecondary">
      {description}
    </Text>
  );
  // The pill keeps its position in the tree, so that its open sheet survives a change of layout.
  return (
    <View style={isCompact ? styles.stackedHeader : styles.header}>
      <Touchable
        onPress={onPress}
        aria-label={`${shop.name}, ${description}`}
        style={[styles.identity, !isCompact && styles.names]}
      >
        <Avatar isSquare name={shop.name} photoUrl={shop.photoUrl} />
        <View style={styles.names}>
          <Text variant="bodyStrong">{shop.name}</Text>
          {!isCompact && descriptionText}
        </View>
      </Touchable>
      <View style={styles.statusLine}>
        <ShopStatusPill shopId={shop.id} style={isCompact && styles.compactPill} />
        {isCompact && descriptionText}
      </View>
    </View>
  );
}

function Occupancy({
  shop: { occupiedTableCount, awaitingPaymentTableCount, tableCount },
  isStacked,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t('chain.occupancy', { occupiedTableCount, tableCount })}
      style={isStacked ? styles.stackedOccupancy : styles.occupancy}
    >
      <Text color="textSecondary" align="right">
        <Text isTabular variant="bodyStrong">{`${occupiedTableCount}/${tableCount}`}</Text>{' '}
        {t('chain.tables')}
      </Text>
      <SegmentBar
        total={tableCount}
        style={isStacked && styles.stackedBar}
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
  const { width, fontScale } = useWindowDimensions();
  const revenue = formatMoney(shop.revenue);
  const freeWidth = width - CARD_INSET - estimateTextWidth(revenue, 'title', fontScale);
  const isStacked = freeWidth < MIN_OCCUPANCY_WIDTH * fontScale;
  const invoices = t('shop.invoiceCount', { count: shop.invoiceCount });
  return (
    <View style={isStacked ? styles.stackedFigures : styles.figures}>
      <View accessible>
        <Figure variant="title" identity={shop.id} value={revenue} />
        <Text variant="caption" color="textSecondary">
          {isPastDay ? `${invoices} · ${formatDay(shop.shiftDay)}` : invoices}
        </Text>
      </View>
      <Occupancy shop={shop} isStacked={isStacked} />
    </View>
  );
}

/** `onOpen(shopId, screen, params)` opens one of the shop's tabs. */
export const ShopCard = memo(function ShopCard({ shopId, onOpen }) {
  const styles = useStyles();
  const shop = useShop(shopId);
  const status = useShopStatus(shopId);
  if (!shop) return null;

  const openTables = () => onOpen(shopId, 'Tables');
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
          <AlertPills shop={shop} isStale={status.isStale} onOpen={onOpen} />
        </Card>
      </Touchable>
    </StaleTheme>
  );
});
