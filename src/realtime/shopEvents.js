import throttle from 'lodash/throttle';
import { createShopResource } from '../api/resources';
import { applyRowPatch } from './rowPatches';

const BATCH_INTERVAL_MS = 200;

const TOPIC_BY_EVENT = {
  'table:update': 'tables',
  'inventory:change': 'inventory',
  'invoice:change': 'invoices',
  'activity:new': 'activities',
};

/** Returns the socket handlers that apply shop events, in batches, to the stores. */
export function createShopEventHandlers({ shopsStore, queryClient }) {
  let summaries = [];
  let topicChanges = [];

  function patchList({ shopId, topic, ...patch }) {
    const { key } = createShopResource(shopId, [topic]);
    const { data, dataUpdatedAt, isInvalidated } = queryClient.getQueryState(key) ?? {};
    const isNextVersion = data?.version >= patch.previousVersion && data.version < patch.version;
    if (!patch.items || !isNextVersion || isInvalidated) return;
    // `refreshInSeconds` counts from the response, so a patch keeps that time.
    queryClient.setQueryData(key, applyRowPatch(data, patch), { updatedAt: dataUpdatedAt });
  }

  const applyBatch = throttle(() => {
    const { applySummaries, raiseTopicVersions } = shopsStore.getState();
    topicChanges.forEach(patchList);
    if (summaries.length > 0) applySummaries(summaries);
    if (topicChanges.length > 0) raiseTopicVersions(topicChanges);
    summaries = [];
    topicChanges = [];
  }, BATCH_INTERVAL_MS);

  const handlers = {
    'shop:state': (summary) => {
      summaries.push(summary);
      applyBatch();
    },
  };
  for (const [eventName, topic] of Object.entries(TOPIC_BY_EVENT)) {
    handlers[eventName] = (event) => {
      topicChanges.push({ ...event, topic });
      applyBatch();
    };
  }
  return { handlers, cancelBatch: applyBatch.cancel };
}
