import { useState } from 'react';
import { getActivitiesResource } from '../../../api/activities';
import { usePagedResource } from '../../../hooks';

/**
 * Loads the feed. When the activity `targetId` is not on its first page, the feed starts at that
 * activity instead (`isAnchored`), so that no page in between is requested.
 */
export function useActivityFeed(shopId, filter, targetId) {
  const [location, setLocation] = useState({});
  const isAnchored = location.targetId === targetId && Boolean(location.isOnLaterPage);
  const untilId = isAnchored ? targetId : undefined;
  const resource = usePagedResource(getActivitiesResource(shopId, { ...filter, untilId }));

  if (targetId && location.targetId !== targetId && resource.isCurrent) {
    const isOnLaterPage = !resource.data.items.some(({ id }) => id === targetId);
    setLocation({ targetId, isOnLaterPage });
  }
  const isTargetMissing = isAnchored && resource.error?.code === 'not_found';
  return { resource, isAnchored, isTargetMissing };
}
