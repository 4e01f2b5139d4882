import { useTranslation } from 'react-i18next';
import { Callout, Card, SectionHeader } from '../../../components';
import { useFormat, useServerNow } from '../../../hooks';
import { InvoiceRow } from '../InvoiceRow';
import { useTimezone } from '../useTimezone';

const OUTCOME_APPEARANCES = {
  paid: { tone: 'success', icon: 'checkmark-circle-outline' },
  closed: { tone: 'neutral', icon: 'information-circle-outline' },
};

/** Returns "paid" or "closed" for a session that has ended, and the table's state otherwise. */
export function getSessionStatus({ sessionId, isOpen, state, invoices }) {
  if (!sessionId || isOpen) return state;
  return invoices.some(({ status }) => status !== 'deleted') ? 'paid' : 'closed';
}

/** Says how a session ended, and lists its invoices. Part of a split bill can precede the end. */
export function SessionOutcome({ shopId, session }) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormat();
  const timezone = useTimezone(shopId);
  const serverNow = useServerNow();
  const { closedAt, invoices } = session;
  const status = getSessionStatus(session);
  return (
    <>
      {status in OUTCOME_APPEARANCES && (
        <Callout
          {...OUTCOME_APPEARANCES[status]}
          title={t(`tables.outcomes.${status}`)}
          message={
            closedAt &&
            t('tables.closedAt', { time: formatRecentTime(closedAt, timezone, serverNow) })
          }
        />
      )}
      {invoices.length > 0 && (
        <>
          <SectionHeader title={t('tables.invoices', { count: invoices.length })} />
          <Card isList>
            {invoices.map((invoice, index) => (
              <InvoiceRow
                key={invoice.id}
                shopId={shopId}
                invoice={invoice}
                hasDivider={index > 0}
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
