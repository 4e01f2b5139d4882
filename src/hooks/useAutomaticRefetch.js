import { hashKey } from '@tanstack/react-query';
import sum from 'lodash/sum';
import { useEffect, useEffectEvent, useRef } from 'react';
import { selectShops } from '../stores/shopsStore';
import { useShopsStore } from './useStores';

const MIN_REFETCH_INTERVAL_MS = 1000;
// A summary can precede the event that patches the data; this delay lets the patch arrive.
const PATCH_GRACE_MS = 250;

/** Returns the version that a resource's data must have. Across shops it is the sum of theirs. */
export function getRequiredVersion(state, { shopId, topics = [], requiresReporting }) {
  const getVersion = (shop) =>
    Math.max(0, ...topics.map((topic) => shop?.topicVersions[topic] ?? 0));
  if (shopId) return getVersion(state.shopsById[shopId]);
  const shops = selectShops(state).filter((shop) => shop.reportingEnabled || !requiresReporting);
  return sum(shops.map(getVersion));
}

/**
 * Refetches, throttled, when the shop reports a newer version or `refreshInSeconds` has passed.
 * Returns whether the data is behind that version.
 */
export function useAutomaticRefetch(resource, query, data, isEnabled) {
  const { minRefetchIntervalMs = MIN_REFETCH_INTERVAL_MS } = resource;
  const { dataUpdatedAt, errorUpdatedAt, isFetching, refetch } = query;
  const requiredVersion = useShopsStore((state) => getRequiredVersion(state, resource));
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

  return isBehind;
}
