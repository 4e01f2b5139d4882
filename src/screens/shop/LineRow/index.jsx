import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, Pill } from '../../../components';
import { useFormat } from '../../../hooks';

/** A line of an order or of an invoice. */
export function LineRow({ line, hasDivider }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const rowProps = { title: line.itemName, value: formatMoney(line.amount), hasDivider };
  if (line.isAdjustment) {
    return (
      <ListRow
        {...rowProps}
        icon="pricetag-outline"
        tone="neutral"
        subtitle={t('shop.adjustment')}
      />
    );
  }

  const isCancelled = line.status === 'cancelled';
  return (
    <ListRow
      {...rowProps}
      leading={
        <IconTile text={`${formatNumber(line.qty)}×`} tone={isCancelled ? 'neutral' : 'primary'} />
      }
      subtitle={t('shop.unitPrice', { price: formatMoney(line.unitPrice) })}
      isStruck={isCancelled}
      detail={isCancelled && <Pill tone="error" label={t('shop.cancelled')} />}
    />
  );
}
