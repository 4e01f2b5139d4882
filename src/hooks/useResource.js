import { useIsFocused } from '@react-navigation/native';
import { hashKey, keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { useEffect, useMemo, useState } from 'react';
import { keepNewerRows } from '../realtime/rowPatches';
import { useRuntime } from '../runtime/RuntimeContext';
import { isDisconnected } from '../stores/connectionStore';
import { keepFirstPage } from '../stores/deviceCache';
import { selectShops } from '../stores/shopsStore';
import { hasIncompleteFigures } from '../utils/shopStatus';
import { getRequiredVersion, useAutomaticRefetch } from './useAutomaticRefetch';
import { useRefresh } from './useRefresh';
import { useConnectionStatus } from './useStores';

const OUTDATED_DELAY_MS = 700;
const MAX_UNMARKED_AGE_MS = 15_000;
const TRANSIENT_RETENTION_MS = 60_000;

/** @typedef {import('../api/resources').Resource} Resource */

/** A response across shops has no version, so it takes the state of the shops at its request. */
const addChainState = (response, resource, shopsState) => ({
  ...response,
  version: getRequiredVersion(shopsState, resource),
  incompleteShopIds: selectShops(shopsState)
    .filter(hasIncompleteFigures)
    .map(({ id }) => id),
});

function useQueryOptions(resource, { isEnabled = true, keepsPreviousData = false }) {
  const isFocused = useIsFocused();
  const isOffline = useConnectionStatus() === 'offline';
  const { key, topics, requiresReporting, isDayBound, isTransient } = resource;
  return {
    queryKey: key,
    enabled: isEnabled && isFocused && !isOffline,
    meta: { topics, requiresReporting, isDayBound, isTransient },
    // Data with topics stays fresh until its version is behind; other data refetches on focus.
    staleTime: topics ? Infinity : 0,
    ...(isTransient && { gcTime: TRANSIENT_RETENTION_MS }),
    ...(keepsPreviousData && !isOffline && { placeholderData: keepPreviousData }),
  };
}

/** Whether old data has been waiting for its refetch for longer than a routine one takes. */
function useIsOutdated(isAwaitingData, dataUpdatedAt) {
  const [outdatedAt, setOutdatedAt] = useState(null);
  useEffect(() => {
    if (!isAwaitingData) return undefined;
    const delayMs = Math.max(OUTDATED_DELAY_MS, dataUpdatedAt + MAX_UNMARKED_AGE_MS - Date.now());
    const timer = setTimeout(() => setOutdatedAt(dataUpdatedAt), delayMs);
    return () => {
      clearTimeout(timer);
      setOutdatedAt(null);
    };
  }, [dataUpdatedAt, isAwaitingData]);
  return isAwaitingData && outdatedAt === dataUpdatedAt;
}

function useResourceState(resource, query, data, isEnabled) {
  const { session } = useRuntime();
  const status = useConnectionStatus();
  const isBehind = useAutomaticRefetch(resource, query, data, isEnabled);
  const isAwaitingData = isEnabled && data !== undefined && (isBehind || query.isRefetching);
  const isOutdated = useIsOutdated(isAwaitingData, query.dataUpdatedAt);
  const refreshState = useRefresh(() =>
    Promise.all([query.refetch(), isDisconnected(status) && session.reconnect()]),
  );
  return {
    ...refreshState,
    shopId: resource.shopId,
    data,
    error: query.isFetching ? null : query.error,
    isBehind,
    isCurrent: isEnabled && query.isSuccess && !query.isFetching && !isBehind,
    isOutdated,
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
  const { api, stores } = useRuntime();
  const queryOptions = useQueryOptions(resource, options);
  const query = useQuery({
    ...queryOptions,
    queryFn: async ({ client, queryKey, signal }) => {
      const cachedBefore = client.getQueryData(queryKey);
      const shopsBefore = stores.shops.getState();
      const response = await api.get(resource.url, { params: resource.params, signal });
      if (resource.topics && !resource.shopId) {
        return addChainState(response, resource, shopsBefore);
      }
      return keepNewerRows(response, cachedBefore, client.getQueryData(queryKey));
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
