import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getInvoicesResource, getSalesResource } from '../../../api/sales';
import { Button, ListSkeleton, Screen, Skeleton } from '../../../components';
import { usePagedResource, useResource, useShop } from '../../../hooks';
import { InvoiceRow } from '../InvoiceRow';
import { ResourceList } from '../ResourceBody';
import { ShopHeader } from '../ShopHeader';
import { SalesDateSheet } from './SalesDateSheet';
import { SalesSummary } from './SalesSummary';
import useStyles from './styles';

/** Loads the totals and the invoices of one date. Its filters end with the shift day. */
function useSales(shopId) {
  const shiftDay = useShop(shopId, (shop) => shop.shiftDay);
  const [storedFilter, setStoredFilter] = useState({});
  const filter = storedFilter.shiftDay === shiftDay ? storedFilter : {};
  const totals = useResource(getSalesResource(shopId, filter.date));
  const isMismatchOnly = Boolean(filter.isMismatchOnly && totals.data?.hasPaymentMismatch);
  const invoices = usePagedResource(
    getInvoicesResource(shopId, { date: filter.date, isMismatchOnly }),
  );

  return {
    sales: totals.data,
    invoices: totals.data && invoices.items,
    hasDateFilter: Boolean(filter.date),
    isMismatchOnly,
    resource: {
      ...(totals.data ? invoices : totals),
      isOutdated: totals.isOutdated || invoices.isOutdated,
      error: totals.error ?? invoices.error,
      refresh: () => Promise.all([totals.refresh(), invoices.refresh()]),
    },
    setDate: (date) => setStoredFilter({ shiftDay, date: date ?? undefined }),
    toggleMismatches: () =>
      setStoredFilter({ ...filter, shiftDay, isMismatchOnly: !isMismatchOnly }),
  };
}

export function Sales({ route, navigation }) {
  const { shopId } = route.params;
  const styles = useStyles();
  const { t } = useTranslation();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const { sales, invoices, hasDateFilter, isMismatchOnly, resource, setDate, toggleMismatches } =
    useSales(shopId);

  const sections = useMemo(() => {
    const title = t(isMismatchOnly ? 'sales.mismatchedInvoices' : 'common.invoices');
    return [{ title, detail: t('shop.newestFirst'), rows: invoices ?? [] }];
  }, [invoices, isMismatchOnly, t]);
  const renderRow = useCallback(
    (invoice) => <InvoiceRow shopId={shopId} invoice={invoice} />,
    [shopId],
  );

  function selectDate(date) {
    setIsPickingDate(false);
    setDate(date);
  }

  function openReports() {
    setIsPickingDate(false);
    navigation.navigate('Reports');
  }

  return (
    <Screen>
      <ShopHeader shopId={shopId} title={t('sales.title')} />
      <ResourceList
        isFeed
        resource={resource}
        sections={sections}
        renderRow={renderRow}
        header={
          sales ? (
            <SalesSummary
              sales={sales}
              isMismatchOnly={isMismatchOnly}
              onToggleMismatches={toggleMismatches}
              onPickDate={() => setIsPickingDate(true)}
            />
          ) : (
            hasDateFilter && (
              <Button
                variant="text"
                label={t('sales.dates.showWholeDay')}
                onPress={() => setDate(null)}
              />
            )
          )
        }
        skeleton={
          <>
            {!sales && <Skeleton height={200} radius={16} style={styles.skeleton} />}
            <ListSkeleton rowCount={5} />
          </>
        }
        empty={{
          icon: 'receipt-outline',
          title: t('sales.empty.title'),
          message: t('sales.empty.message'),
          action: { label: t('sales.empty.action'), onPress: openReports },
        }}
      />
      {isPickingDate && sales && (
        <SalesDateSheet
          shopId={shopId}
          sales={sales}
          onChange={selectDate}
          onOpenReports={openReports}
          onDismiss={() => setIsPickingDate(false)}
        />
      )}
    </Screen>
  );
}
