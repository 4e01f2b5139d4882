import { useTranslation } from 'react-i18next';
import {
  useConnectionStatus,
  useFormat,
  useSavedTime,
  useShop,
  useShopStatus,
} from '../../../hooks';
import { isDisconnected } from '../../../stores/connectionStore';
import { Callout, ErrorCallout } from '../Callout';
import { SHOP_STATE_APPEARANCES } from '../ShopStatusPill/appearances';

function SavedTimeCallout({ resource, ...calloutProps }) {
  const { t } = useTranslation();
  const time = useSavedTime(resource, useFormat().formatRecentTime);
  return <Callout isInline {...calloutProps} message={time && t('connection.savedAt', { time })} />;
}

function RejectedChangesCallout({ shopId, style }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const count = useShop(shopId, (shop) => shop.rejectedChangeCount);
  if (!count) return null;
  return (
    <Callout
      title={t('connection.sheet.rejected.problem', { count, formattedCount: formatNumber(count) })}
      message={t('connection.incomplete')}
      style={style}
    />
  );
}

/** Says why the data that a resource shows may be out of date or incomplete, if it may be. */
export function ConnectionBanner({ resource, style }) {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  const shopStatus = useShopStatus(resource.shopId);
  if (resource.data === undefined) return null;

  const retryAction = { label: t('common.tryAgain'), onPress: resource.refresh };
  if (isDisconnected(status)) {
    return (
      <SavedTimeCallout
        isAnnounced
        resource={resource}
        icon="cloud-offline-outline"
        title={t(`connection.${status}`)}
        action={status === 'unreachable' && retryAction}
        style={style}
      />
    );
  }
  if (resource.error) {
    return <ErrorCallout error={resource.error} action={retryAction} style={style} />;
  }

  const quietProps = { isInline: true, tone: 'neutral', icon: 'sync-outline', style };
  if (status === 'reconnecting') {
    return <Callout {...quietProps} message={t('connection.reconnecting')} />;
  }
  if (resource.isOutdated) {
    return (
      <SavedTimeCallout {...quietProps} resource={resource} title={t('connection.updating')} />
    );
  }
  if (!shopStatus) return null;
  if (['online', 'unknown'].includes(shopStatus.state)) {
    return <RejectedChangesCallout shopId={resource.shopId} style={style} />;
  }
  return (
    <Callout
      {...quietProps}
      {...SHOP_STATE_APPEARANCES[shopStatus.state]}
      title={t(`connection.shop.${shopStatus.state}`)}
      message={shopStatus.description}
    />
  );
}
