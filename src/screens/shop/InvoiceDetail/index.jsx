import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getInvoiceResource } from '../../../api/sales';
import { Card, ListRow, Pill, Screen, SectionHeader } from '../../../components';
import { useFormat, useResource, useServerNow } from '../../../hooks';
import { Hero } from '../Hero';
import { getInvoiceLocation } from '../InvoiceRow';
import { NoteCard } from '../NoteCard';
import { ResourceScroll } from '../ResourceBody';
import { ShopHeader } from '../ShopHeader';
import { useTimezone } from '../useTimezone';
import { HistoryEntry } from './HistoryEntry';
import { InvoiceLines, InvoicePayments, InvoiceWarnings } from './InvoiceAmounts';

function InvoiceFigures({ shopId, invoice }) {
  const { t } = useTranslation();
  const { formatMoney, formatRecentTime } = useFormat();
  const timezone = useTimezone(shopId);
  const serverNow = useServerNow();
  const location = getInvoiceLocation(t, invoice);
  return (
    <Hero
      testID="invoice-total"
      label={t(invoice.total < 0 ? 'invoice.refund' : 'invoice.total')}
      value={formatMoney(invoice.total)}
      stats={[
        location && {
          label: t(invoice.isTakeaway ? 'invoice.orderType' : 'shop.table'),
          value: location,
        },
        { label: t('shop.staff'), value: invoice.staffName || t('shop.unnamedStaff') },
        {
          label: t('invoice.paidAt'),
          value: formatRecentTime(invoice.createdAt, timezone, serverNow),
        },
      ].filter(Boolean)}
    />
  );
}

function InvoiceContent({ shopId, invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timezone = useTimezone(shopId);
  const { history, note, sessionId, tableName } = invoice;
  return (
    <>
      <InvoiceWarnings invoice={invoice} />
      <InvoiceLines invoice={invoice} />
      <InvoicePayments invoice={invoice} />
      {note !== history[0]?.note && <NoteCard note={note} />}
      {history.length > 0 && (
        <SectionHeader title={t('invoice.history.title')} detail={t('shop.newestFirst')} />
      )}
      {history.map((entry, index) => (
        <HistoryEntry key={history.length - index} entry={entry} timezone={timezone} />
      ))}
      {tableName ? (
        <Card isList>
          <ListRow
            hasChevron
            icon="grid-outline"
            title={t('invoice.session.title', { tableName })}
            subtitle={t('invoice.session.message')}
            onPress={() => navigation.push('TableDetail', { shopId, sessionId, name: tableName })}
          />
        </Card>
      ) : null}
    </>
  );
}

/** `number` is the title while the invoice loads. */
export function InvoiceView({ shopId, invoiceId, number }) {
  const { t } = useTranslation();
  const resource = useResource(getInvoiceResource(shopId, invoiceId));
  const invoice = resource.data;
  return (
    <Screen>
      <ShopHeader
        isHorizontal
        shopId={shopId}
        title={t('invoice.title', { number: invoice?.number ?? number ?? '' }).trim()}
        trailing={invoice && <Pill tone="header" label={t(`invoice.statuses.${invoice.status}`)} />}
      />
      <ResourceScroll
        resource={resource}
        hero={invoice && <InvoiceFigures shopId={shopId} invoice={invoice} />}
      >
        {() => <InvoiceContent shopId={shopId} invoice={invoice} />}
      </ResourceScroll>
    </Screen>
  );
}

export function InvoiceDetail({ route }) {
  return <InvoiceView {...route.params} />;
}
