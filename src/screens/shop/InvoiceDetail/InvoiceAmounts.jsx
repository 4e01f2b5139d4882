import { useTranslation } from 'react-i18next';
import { Callout, Card, ListRow, SectionHeader } from '../../../components';
import { useFormat } from '../../../hooks';
import { TotalsCard } from '../AmountRow';
import { LineRow } from '../LineRow';
import { PAYMENT_METHOD_APPEARANCES } from '../appearances';

export function InvoiceLines({ invoice: { lines, timeCharge, adjustmentAmount, total } }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('tables.order')} />
      {lines.length > 0 && (
        <Card isList>
          {lines.map((line, index) => (
            <LineRow key={index} line={line} hasDivider={index > 0} />
          ))}
        </Card>
      )}
      <TotalsCard
        rows={[
          { label: t('shop.items'), amount: total - timeCharge - adjustmentAmount },
          timeCharge !== 0 && { label: t('shop.timeCharge'), amount: timeCharge },
          adjustmentAmount !== 0 && {
            label: t('invoice.adjustments'),
            amount: adjustmentAmount,
            isSigned: true,
          },
        ]}
        total={{ label: t('invoice.total'), amount: total }}
      />
    </>
  );
}

export function InvoicePayments({ invoice: { payments, total } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <>
      <SectionHeader title={t('invoice.payments')} />
      <Card isList>
        {payments.map(({ method, amount }, index) => (
          <ListRow
            key={index}
            icon={PAYMENT_METHOD_APPEARANCES[method].icon}
            tone={PAYMENT_METHOD_APPEARANCES[method].tone}
            title={t(`shop.methods.${method}`)}
            subtitle={amount < 0 && t(total < 0 ? 'invoice.refunded' : 'invoice.changeGiven')}
            value={formatMoney(amount)}
            hasDivider={index > 0}
          />
        ))}
        {payments.length === 0 && (
          <ListRow icon="wallet-outline" tone="neutral" title={t('invoice.noPayments')} />
        )}
      </Card>
    </>
  );
}

export function InvoiceWarnings({ invoice: { status, hasPaymentMismatch, paidAmount, total } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  if (status === 'deleted') {
    return (
      <Callout
        tone="error"
        icon="trash-outline"
        title={t('invoice.deleted.title')}
        message={t('invoice.deleted.message')}
      />
    );
  }
  if (!hasPaymentMismatch) return null;
  return (
    <Callout
      icon="warning"
      title={t('invoice.mismatch.title')}
      message={t(paidAmount < total ? 'invoice.mismatch.under' : 'invoice.mismatch.over', {
        paid: formatMoney(paidAmount),
        difference: formatMoney(Math.abs(total - paidAmount)),
      })}
    />
  );
}
