import { useTranslation } from 'react-i18next';
import { Card, ListRow, SectionHeader } from '../../../components';
import { useFormat, useShopStatus } from '../../../hooks';
import { useTheme } from '../../../theme';
import { TotalsCard } from '../AmountRow';
import { Footnote } from '../Footnote';
import { LineRow } from '../LineRow';

/** A session's lines, time charge and subtotal. */
export function SessionOrder({ shopId, session }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { isStale } = useTheme();
  const isLive = useShopStatus(shopId).state === 'online' && session.isOpen && !isStale;
  const { lines, hourlyRate, chargedMinutes, timeCharge } = session;
  const hasTimeCharge = hourlyRate > 0;
  return (
    <>
      <SectionHeader title={t('tables.order')} detail={isLive && t('tables.updatesLive')} />
      <Card isList>
        {lines.map((line, index) => (
          <LineRow key={`${index}:${line.id}`} line={line} hasDivider={index > 0} />
        ))}
        {lines.length === 0 && (
          <ListRow icon="restaurant-outline" tone="neutral" title={t('tables.noLines')} />
        )}
        {hasTimeCharge && (
          <ListRow
            hasDivider
            icon="time-outline"
            tone="warning"
            title={t('shop.timeCharge')}
            subtitle={t('tables.timeChargeRate', {
              minutes: t('tables.minutes', { count: chargedMinutes }),
              rate: formatMoney(hourlyRate),
            })}
            value={formatMoney(timeCharge)}
          />
        )}
      </Card>
      <TotalsCard
        rows={[
          { label: t('shop.items'), amount: session.itemTotal },
          hasTimeCharge && { label: t('shop.timeCharge'), amount: timeCharge },
        ]}
        total={{ label: t('tables.subtotal'), amount: session.subtotal }}
      />
      {hasTimeCharge && <Footnote>{t('tables.timeChargeNote')}</Footnote>}
    </>
  );
}
