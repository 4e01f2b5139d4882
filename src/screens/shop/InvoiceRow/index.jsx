import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Pill } from '../../../components';
import { useFormat } from '../../../hooks';
import { joinDetails } from '../../../utils/text';
import { PAYMENT_METHOD_APPEARANCES } from '../appearances';
import { useTimezone } from '../useTimezone';

const STATUS_TONES = { edited: 'warning', deleted: 'error' };

export const getInvoiceLocation = (t, { isTakeaway, tableName }) =>
  isTakeaway ? t('invoice.takeaway') : tableName;

export const InvoiceRow = memo(function InvoiceRow({ shopId, invoice, hasDivider }) {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormat();
  const navigation = useNavigation();
  const timezone = useTimezone(shopId);
  const { id, number, methods, status } = invoice;
  const { icon, tone } = PAYMENT_METHOD_APPEARANCES[methods[0] ?? 'other'];
  const methodNames = methods.map((method) => t(`shop.methods.${method}`)).join(', ');
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={joinDetails(number, getInvoiceLocation(t, invoice))}
      subtitle={joinDetails(formatTime(invoice.createdAt, timezone), methodNames)}
      value={formatMoney(invoice.total)}
      isStruck={status === 'deleted'}
      hasDivider={hasDivider}
      detail={
        <>
          {status !== 'paid' && (
            <Pill tone={STATUS_TONES[status]} label={t(`invoice.statuses.${status}`)} />
          )}
          {invoice.hasPaymentMismatch && (
            <Pill tone="error" icon="warning" label={t('invoice.mismatchLabel')} />
          )}
        </>
      }
      onPress={() => navigation.push('InvoiceDetail', { shopId, invoiceId: id, number })}
    />
  );
});
