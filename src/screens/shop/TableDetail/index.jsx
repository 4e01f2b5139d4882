import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { Header, Pill, Screen } from '../../../components';
import { useFormat, useServerNow } from '../../../hooks';
import { getNaturalSortKey, joinDetails } from '../../../utils/text';
import { Hero } from '../Hero';
import { InvoiceView } from '../InvoiceDetail';
import { ResourceScroll } from '../ResourceBody';
import { useTimezone } from '../useTimezone';
import { SessionOrder } from './SessionOrder';
import { getSessionStatus, SessionOutcome } from './SessionOutcome';
import { useTableSession } from './useTableSession';

function SessionHeader({ session }) {
  const { t } = useTranslation();
  const { name, area, mergedTableNames } = session;
  return (
    <Header
      isHorizontal
      title={sortBy([name, ...mergedTableNames], getNaturalSortKey).join(' + ')}
      subtitle={joinDetails(area, mergedTableNames.length > 0 && t('tables.merged'))}
      trailing={<Pill tone="header" label={t(`tables.states.${getSessionStatus(session)}`)} />}
    />
  );
}

function SessionFigures({ shopId, session }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatRecentTime } = useFormat();
  const timezone = useTimezone(shopId);
  const serverNow = useServerNow();
  return (
    <Hero
      testID="table-subtotal"
      label={t('tables.subtotal')}
      value={formatMoney(session.subtotal)}
      stats={[
        { label: t('shop.staff'), value: session.staffName || t('shop.unnamedStaff') },
        { label: t('tables.guests'), value: formatNumber(session.guestCount) },
        {
          label: t('tables.opened'),
          value: formatRecentTime(session.openedAt, timezone, serverNow),
        },
        {
          label: t('tables.elapsed'),
          value: t('tables.minutes', { count: session.elapsedMinutes }),
        },
      ]}
    />
  );
}

/**
 * Params: `shopId`, and `sessionId` or `tableId`. `name` is the title while loading. With
 * `prefersInvoice`, a session that had already ended with one invoice shows that invoice instead.
 */
export function TableDetail({ route }) {
  const { shopId, name, prefersInvoice } = route.params;
  const { t } = useTranslation();
  const { resource, wasOpen } = useTableSession(route.params);
  const session = resource.data;

  if (prefersInvoice && !wasOpen && !session?.isOpen && session?.invoices.length === 1) {
    const [{ id, number }] = session.invoices;
    return <InvoiceView shopId={shopId} invoiceId={id} number={number} />;
  }

  const emptyKey = session?.state === 'free' ? 'tables.free' : 'tables.noSession';
  return (
    <Screen>
      {session ? (
        <SessionHeader session={session} />
      ) : (
        <Header isHorizontal title={name ?? t('shop.table')} />
      )}
      <ResourceScroll
        resource={resource}
        hero={session?.sessionId && <SessionFigures shopId={shopId} session={session} />}
        empty={
          !session?.sessionId && {
            icon: 'cafe-outline',
            title: t(`${emptyKey}.title`),
            message: t(`${emptyKey}.message`),
          }
        }
      >
        {() => (
          <>
            <SessionOutcome shopId={shopId} session={session} />
            <SessionOrder shopId={shopId} session={session} />
          </>
        )}
      </ResourceScroll>
    </Screen>
  );
}
