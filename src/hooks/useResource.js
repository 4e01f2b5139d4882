import { useIsFocused } from '@react-navigation/native';
import { hashKey, keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { keepNewerRows } from '../realtime/rowPatches';
import { useRuntime } from '../runtime/RuntimeContext';
import { isDisconnected } from '../stores/connectionStore';
import { keepFirstPage } from '../stores/deviceCache';
import { useRefresh } from './useRefresh';
import { useConnectionStatus, useShop } from './useStores';

const MIN_REFETCH_INTERVAL_MS = 1000;
// A summary can precede the event that patches the data; this delay lets the patch arrive.
const PATCH_GRACE_MS = 250;
const TRANSIENT_RETENTION_MS = 60_000;

/** @typedef {import('../api/resources').Resource} Resource */

function useQueryOptions(resource, { isEnabled = true, keepsPreviousData = false }) {
  const isFocused = useIsFocused();
  const isOffline = useConnectionStatus() === 'offline';
  const { key, topics, requiresReporting, isTransient } = resource;
  return {
    queryKey: key,
    enabled: isEnabled && isFocused && !isOffline,
    meta: { topics, requiresReporting, isTransient },
    // Data with topics stays fresh until its version is behind; other data refetches on focus.
    staleTime: topics ? Infinity : 0,
    ...(isTransient && { gcTime: TRANSIENT_RETENTION_MS }),
    ...(keepsPreviousData && !isOffline && { placeholderData: keepPreviousData }),
  };
}

/**
 * Refetches, throttled, when the shop reports a newer version or `refreshInSeconds` has passed.
 * Returns whether the data is current: loaded, not being refetched and not behind the shop.
 */
function useAutomaticRefetch(resource, query, data, isEnabled) {
  const { shopId, topics = [], minRefetchIntervalMs = MIN_REFETCH_INTERVAL_MS } = resource;
  const { dataUpdatedAt, errorUpdatedAt, isFetching, refetch } = query;
  const requiredVersion = useShop(shopId, ({ topicVersions }) =>
    Math.max(0, ...topics.map((topic) => topicVersions[topic])),
  );
  const isIdle = isEnabled && !isFetching;
  const isBehind = requiredVersion > data?.version;
  const settledAt = Math.max(dataUpdatedAt, errorUpdatedAt);
  // A refetch requests every loaded page, so a longer list refetches less often.
  const intervalMs = minRefetchIntervalMs * (query.data?.pages?.length ?? 1);

  // One attempt per version: a failure is shown to the user, not retried in a loop.
  const attempt = `${hashKey(resource.key)}@${requiredVersion}`;
  const lastAttempt = useRef(null);
  const refetchVersion = useEffectEvent(() => {
    lastAttempt.current = attempt;
    refetch({ cancelRefetch: false });
  });
  const versionTimer = useRef(null);
  useEffect(() => {
    if (!isIdle || !isBehind || lastAttempt.current === attempt) {
      clearTimeout(versionTimer.current);
      versionTimer.current = null;
      return;
    }
    // A running timer is kept, so that a stream of events cannot postpone the refetch.
    const delayMs = Math.min(settledAt + intervalMs - Date.now(), intervalMs);
    versionTimer.current ??= setTimeout(
      () => {
        versionTimer.current = null;
        refetchVersion();
      },
      Math.max(delayMs, PATCH_GRACE_MS),
    );
  }, [attempt, intervalMs, isBehind, isIdle, settledAt]);
  useEffect(() => () => clearTimeout(versionTimer.current), []);

  const refreshInSeconds = data?.refreshInSeconds ?? null;
  useEffect(() => {
    if (!isIdle || refreshInSeconds === null) return undefined;
    const dueAt = settledAt + Math.max(refreshInSeconds * 1000, intervalMs);
    const timer = setTimeout(() => refetch({ cancelRefetch: false }), dueAt - Date.now());
    return () => clearTimeout(timer);
  }, [intervalMs, isIdle, refetch, refreshInSeconds, settledAt]);

  return isIdle && query.isSuccess && !isBehind;
}

function useResourceState(resource, query, data, isEnabled) {
  const { session } = useRuntime();
  const status = useConnectionStatus();
  const isCurrent = useAutomaticRefetch(resource, query, data, isEnabled);
  const refreshState = useRefresh(() =>
    Promise.all([query.refetch(), isDisconnected(status) && session.reconnect()]),
  );
  return {
    ...refreshState,
    shopId: resource.shopId,
    data,
    error: query.isFetching ? null : query.error,
    isCurrent,
    updatedAt: query.dataUpdatedAt || null,
  };
}

/**
 * Loads a resource, from the cache first, and keeps it current while its screen is focused.
 *
 * @param {Resource} resource
 * @param {{isEnabled?: boolean, keepsPreviousData?: boolean}} [options]
 */
export function useResource(resource, options = {}) {
  const { api } = useRuntime();
  const queryOptions = useQueryOptions(resource, options);
  const query = useQuery({
    ...queryOptions,
    queryFn: async ({ client, queryKey, signal }) => {
      const heldBefore = client.getQueryData(queryKey);
      const response = await api.get(resource.url, { params: resource.params, signal });
      return keepNewerRows(response, heldBefore, client.getQueryData(queryKey));
    },
  });
  return useResourceState(resource, query, query.data, queryOptions.enabled);
}

/**
 * Like `useResource`, for a paginated route. `data` is the first page and `items` every loaded row.
 *
 * @param {Resource} resource
 * @param {{isEnabled?: boolean, keepsPreviousData?: boolean}} [options]
 */
export function usePagedResource(resource, options = {}) {
  const { api, queryClient } = useRuntime();
  const queryOptions = useQueryOptions(resource, options);
  const query = useInfiniteQuery({
    ...queryOptions,
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    queryFn: ({ pageParam: cursor, signal }) => {
      const params = { ...resource.params, ...(cursor ? { cursor } : resource.firstPageParams) };
      return api.get(resource.url, { params, signal });
    },
  });

  // Later pages are dropped on leaving, so that reopening the list costs one request.
  const queryHash = hashKey(resource.key);
  useEffect(
    () => () => {
      const cachedQuery = queryClient.getQueryCache().get(queryHash);
      const data = cachedQuery?.state.data;
      if (data?.pages.length > 1) cachedQuery.setState({ data: keepFirstPage(data) });
    },
    [queryClient, queryHash],
  );

  const pages = query.data?.pages;
  // A row of a list sorted by a changing value can move between two page requests.
  const items = useMemo(
    () =>
      uniqBy(
        pages?.flatMap((page) => page.items),
        'id',
      ),
    [pages],
  );
  return {
    ...useResourceState(resource, query, pages?.[0], queryOptions.enabled),
    items,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: async () => {
      if (!queryOptions.enabled || !query.hasNextPage) return;
      // A page request would cancel a running refetch and leave the earlier pages outdated.
      if (query.isRefetching) await query.refetch({ cancelRefetch: false });
      query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
