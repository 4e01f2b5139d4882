import { useTranslation } from 'react-i18next';
import { useFormat, useServerNow, useShop, useShopStatus } from '../../../hooks';
import { Card } from '../../atoms/Card';
import { Callout } from '../Callout';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { SHOP_STATE_APPEARANCES } from '../ShopStatusPill/appearances';

function describeDuration(t, seconds) {
  const minutes = Math.round(Math.abs(seconds) / 60);
  if (minutes < 120) return t('common.minutes', { count: minutes });
  const hours = Math.round(minutes / 60);
  return hours < 48
    ? t('common.hours', { count: hours })
    : t('common.days', { count: Math.round(hours / 24) });
}

function getChecks(t, shop, formatNumber) {
  const getCountValues = (count) => ({ count, formattedCount: formatNumber(count) });
  return [
    {
      name: 'pending',
      icon: 'cloud-upload-outline',
      hasProblem: shop.pendingChangeCount > 0,
      values: getCountValues(shop.pendingChangeCount),
    },
    {
      name: 'rejected',
      icon: 'document-text-outline',
      hasProblem: shop.rejectedChangeCount > 0,
      values: getCountValues(shop.rejectedChangeCount),
    },
    {
      name: 'clock',
      icon: 'time-outline',
      hasProblem: shop.hasClockWarning,
      values: {
        context: shop.clockOffsetSeconds > 0 ? 'ahead' : 'behind',
        duration: describeDuration(t, shop.clockOffsetSeconds),
      },
    },
  ];
}

/** Explains the state of a shop's connection, and what to do about each problem. */
export function ConnectionSheet({ shopId, onDismiss }) {
  const { t } = useTranslation();
  const { formatNumber, formatRecentTime } = useFormat();
  const serverNow = useServerNow();
  const shop = useShop(shopId);
  const status = useShopStatus(shopId);
  if (!shop) return null;

  const { state } = status;
  return (
    <Sheet isVisible title={t('connection.sheet.title')} subtitle={shop.name} onDismiss={onDismiss}>
      <Callout
        {...SHOP_STATE_APPEARANCES[state]}
        {...(state === 'online' && { icon: 'checkmark-circle' })}
        title={t(`connection.sheet.${state}.title`)}
        message={t(`connection.sheet.${state}.message`)}
      />
      {shop.lastSyncAt !== null && (
        <Card isList>
          <ListRow
            icon="sync-outline"
            tone={state === 'offline' ? 'warning' : 'success'}
            title={t('connection.sheet.lastSync')}
            subtitle={formatRecentTime(shop.lastSyncAt, shop.timezone, serverNow)}
          />
          {getChecks(t, shop, formatNumber).map(({ name, icon, hasProblem, values }) => (
            <ListRow
              key={name}
              hasDivider
              icon={icon}
              tone={hasProblem ? 'warning' : 'success'}
              title={t(`connection.sheet.${name}.${hasProblem ? 'problem' : 'fine'}`, values)}
              subtitle={hasProblem && t(`connection.sheet.${name}.advice`)}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
