import { useTranslation } from 'react-i18next';
import { Callout, Card, ListRow, SectionHeader } from '../../../components';
import { useFormat } from '../../../hooks';
import { TotalsCard } from '../AmountRow';

const MATCH_APPEARANCE = { tone: 'success', icon: 'checkmark-circle-outline' };

export function CashCheck({ shift: { expectedCash, countedCash, cashDifference } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const amount = formatMoney(Math.abs(cashDifference));
  return (
    <>
      <SectionHeader title={t('shift.cash.title')} />
      {cashDifference === 0 ? (
        <Callout {...MATCH_APPEARANCE} title={t('shift.cash.matches')} />
      ) : (
        <Callout
          title={t(cashDifference < 0 ? 'shift.cash.short' : 'shift.cash.over', { amount })}
        />
      )}
      <TotalsCard
        rows={[
          { label: t('shift.cash.counted'), amount: countedCash },
          { label: t('shift.cash.expected'), amount: expectedCash },
        ]}
        total={{ label: t('shift.cash.difference'), amount: cashDifference, isSigned: true }}
      />
    </>
  );
}

function SyncResult({ shift: { unsyncedRevenue, unsyncedInvoiceCount } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  if (unsyncedRevenue === 0 && unsyncedInvoiceCount === 0) {
    return <Callout {...MATCH_APPEARANCE} title={t('shift.sync.matches')} />;
  }

  if (unsyncedInvoiceCount === 0) {
    const amount = formatMoney(Math.abs(unsyncedRevenue));
    return (
      <Callout
        title={t('shift.sync.different.title', { amount })}
        message={t('shift.sync.different.message')}
      />
    );
  }

  // Revenue decides the wording; the count does only when revenue agrees.
  const direction = (unsyncedRevenue || unsyncedInvoiceCount) > 0 ? 'missing' : 'extra';
  const title =
    unsyncedRevenue === 0
      ? t(`shift.sync.${direction}.invoices`, { count: Math.abs(unsyncedInvoiceCount) })
      : t(`shift.sync.${direction}.revenue`, { amount: formatMoney(Math.abs(unsyncedRevenue)) });
  return <Callout title={title} message={t(`shift.sync.${direction}.message`)} />;
}

export function SyncCheck({ shift }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <>
      <SectionHeader title={t('common.invoices')} />
      <SyncResult shift={shift} />
      <Card isList>
        <ListRow
          icon="desktop-outline"
          title={t('shift.sync.shopSoftware')}
          subtitle={t('shop.invoiceCount', { count: shift.invoiceCount })}
          value={formatMoney(shift.revenue)}
        />
        <ListRow
          hasDivider
          icon="cloud-done-outline"
          title={t('shift.sync.synced')}
          subtitle={t('shop.invoiceCount', { count: shift.syncedInvoiceCount })}
          value={formatMoney(shift.syncedRevenue)}
        />
      </Card>
    </>
  );
}
