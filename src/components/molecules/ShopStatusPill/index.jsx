import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShopStatus } from '../../../hooks';
import { Pill } from '../../atoms/Pill';
import { ConnectionSheet } from '../ConnectionSheet';
import { SHOP_STATE_APPEARANCES } from './appearances';

/** A shop's status, which opens its Connection sheet. It is absent while the app is not live. */
export function ShopStatusPill({ shopId, isOnHeader, style }) {
  const { t } = useTranslation();
  const { state, hasWarning } = useShopStatus(shopId);
  const [openShopId, setOpenShopId] = useState(null);
  const label = t(`status.${state}`);
  const appearance = hasWarning
    ? { tone: 'warning', icon: 'warning' }
    : SHOP_STATE_APPEARANCES[state];
  const headerAppearance = {
    tone: 'header',
    iconColor: appearance?.icon === 'ellipse' ? 'liveDot' : undefined,
  };

  return (
    <>
      {state !== 'unknown' && (
        <Pill
          {...appearance}
          {...(isOnHeader && headerAppearance)}
          label={label}
          aria-label={t(hasWarning ? 'status.openWithWarning' : 'status.open', { status: label })}
          onPress={() => setOpenShopId(shopId)}
          style={style}
        />
      )}
      {openShopId === shopId && (
        <ConnectionSheet shopId={shopId} onDismiss={() => setOpenShopId(null)} />
      )}
    </>
  );
}
