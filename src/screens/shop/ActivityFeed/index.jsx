import groupBy from 'lodash/groupBy';
import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, ChipGroup } from '../../../components';
import { useFormat, useShop, useShopStatus, useShowNotice } from '../../../hooks';
import { addDays } from '../../../utils/time';
import { ACTIVITY_APPEARANCES } from '../appearances';
import { ResourceList } from '../ResourceBody';
import { ActivityRow } from './ActivityRow';
import { useActivityFeed } from './useActivityFeed';
import useStyles from './styles';

const TYPE_FILTERS = ['all', ...Object.keys(ACTIVITY_APPEARANCES)];

function useDaySections(shopId, activities) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const shiftDay = useShop(shopId, (shop) => shop.shiftDay);
  const { isPastDay } = useShopStatus(shopId);
  return useMemo(() => {
    const relativeTitles = isPastDay
      ? {}
      : { [shiftDay]: t('common.today'), [addDays(shiftDay, -1)]: t('common.yesterday') };
    return Object.entries(groupBy(activities, 'shiftDay')).map(([day, rows]) => ({
      title: relativeTitles[day] ?? formatDay(day),
      detail: formatDay(day, day in relativeTitles ? 'short' : 'weekday'),
      rows,
    }));
  }, [activities, formatDay, isPastDay, shiftDay, t]);
}

/**
 * The feed of a route, by shift day, under its type filter. The route's params hold `shopId`, the
 * filters `type`, `staffName` and `range`, and `activityId`, the row of a tapped push.
 */
export function ActivityFeed({ route, navigation }) {
  const { shopId, type, staffName, range, activityId } = route.params;
  const styles = useStyles();
  const { t } = useTranslation();
  const showNotice = useShowNotice();
  const feed = useActivityFeed(shopId, { type, staffName, range }, activityId);
  const sections = useDaySections(shopId, feed.resource.items);
  const renderRow = useCallback(
    (activity) => <ActivityRow shopId={shopId} activity={activity} />,
    [shopId],
  );

  useEffect(() => {
    if (!feed.isTargetMissing) return;
    showNotice(t('activities.targetMissing'));
    navigation.setParams({ activityId: undefined });
  }, [feed.isTargetMissing, navigation, showNotice, t]);

  function selectType(value) {
    navigation.setParams({ type: value === 'all' ? undefined : value, activityId: undefined });
  }

  return (
    <>
      <ChipGroup
        label={t('activities.filterLabel')}
        options={TYPE_FILTERS.map((value) => ({ value, label: t(`activities.filters.${value}`) }))}
        value={type ?? 'all'}
        onChange={selectType}
        style={styles.filter}
      />
      {feed.isAnchored && (
        <Callout
          tone="primary"
          icon="notifications-outline"
          message={t('activities.anchored')}
          action={{ label: t('activities.showNewest'), onPress: () => selectType('all') }}
          style={styles.anchor}
        />
      )}
      <ResourceList
        key={`${type}:${feed.isAnchored}`}
        isFeed
        resource={feed.resource}
        sections={sections}
        renderRow={renderRow}
        targetRowId={activityId}
        empty={{
          icon: 'pulse-outline',
          title: t(`activities.empty.${type ?? 'all'}`),
          message: !type && t('activities.empty.message'),
          action: type && { label: t('activities.showAll'), onPress: () => selectType('all') },
        }}
      />
    </>
  );
}
