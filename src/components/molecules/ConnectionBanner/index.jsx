import { useTranslation } from 'react-i18next';
import { useConnectionStatus, useFormat, useShopsStore, useShopStatus } from '../../../hooks';
import { isDisconnected } from '../../../stores/connectionStore';
import { Callout, ErrorCallout } from '../Callout';
import { SHOP_STATE_APPEARANCES } from '../ShopStatusPill/appearances';

/** Formats when the resource was fetched, or else when the shop summaries were. */
function useSavedTime({ shopId, updatedAt }) {
  const { formatRecentTime } = useFormat();
  return useShopsStore((state) => {
    const timezone = state.shopsById[shopId ?? state.shopIds[0]]?.timezone;
    const savedAt = (updatedAt ?? state.updatedAt) + state.clockSkewMs;
    return timezone && formatRecentTime(savedAt, timezone, state.serverNow);
  });
}

function SavedTimeCallout({ resource, ...calloutProps }) {
  const { t } = useTranslation();
  const time = useSavedTime(resource);
  return <Callout isInline {...calloutProps} message={time && t('connection.savedAt', { time })} />;
}

/** Says why the data that a resource shows may be out of date, and renders nothing when it is live. */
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
  if (!shopStatus || ['online', 'unknown'].includes(shopStatus.state)) return null;
  return (
    <Callout
      {...quietProps}
      {...SHOP_STATE_APPEARANCES[shopStatus.state]}
      title={t(`connection.shop.${shopStatus.state}`)}
      message={shopStatus.description}
    />
  );
}
