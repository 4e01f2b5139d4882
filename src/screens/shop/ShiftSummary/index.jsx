import { useTranslation } from 'react-i18next';
import { getActivityResource } from '../../../api/activities';
import { EmptyState, Screen } from '../../../components';
import { useFormat, useResource, useServerNow } from '../../../hooks';
import { Hero } from '../Hero';
import { NoteCard } from '../NoteCard';
import { ResourceScroll } from '../ResourceBody';
import { ShopHeader } from '../ShopHeader';
import { useTimezone } from '../useTimezone';
import { CashCheck, SyncCheck } from './ShiftChecks';

function ShiftFigures({ shopId, activity: { shift, amount, staffName, targetLabel, occurredAt } }) {
  const { t } = useTranslation();
  const { formatMoney, formatRecentTime } = useFormat();
  const timezone = useTimezone(shopId);
  const serverNow = useServerNow();
  const formatTime = (timestamp) => formatRecentTime(timestamp, timezone, serverNow);
  const revenue = shift?.revenue ?? amount;
  return (
    <Hero
      label={targetLabel || t('shop.revenue')}
      value={revenue === null ? '–' : formatMoney(revenue)}
      stats={[
        { label: t('shift.closedBy'), value: staffName || t('shop.unnamedStaff') },
        shift && { label: t('shift.opened'), value: formatTime(shift.openedAt) },
        { label: t('shift.closed'), value: formatTime(occurredAt) },
      ].filter(Boolean)}
    />
  );
}

export function ShiftSummary({ route }) {
  const { shopId, activityId } = route.params;
  const { t } = useTranslation();
  const resource = useResource(getActivityResource(shopId, activityId));
  return (
    <Screen>
      <ShopHeader isHorizontal shopId={shopId} title={t('shift.title')} />
      <ResourceScroll
        resource={resource}
        hero={resource.data && <ShiftFigures shopId={shopId} activity={resource.data} />}
      >
        {({ shift, note }) => (
          <>
            {shift && <CashCheck shift={shift} />}
            {shift && <SyncCheck shift={shift} />}
            <NoteCard note={note} />
            {!shift && (
              <EmptyState
                icon="calculator-outline"
                title={t('shift.noTotals.title')}
                message={t('shift.noTotals.message')}
              />
            )}
          </>
        )}
      </ResourceScroll>
    </Screen>
  );
}
