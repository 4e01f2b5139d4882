import { replaceEqualDeep } from '@tanstack/react-query';
import identity from 'lodash/identity';
import { useRef } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '../runtime/RuntimeContext';
import { getConnectionStatus } from '../stores/connectionStore';
import { selectShops } from '../stores/shopsStore';

export const useServices = () => useRuntime().services;

export const useSession = (selector) => useStore(useRuntime().stores.session, selector);

export const useAccount = () => useSession(({ account }) => account);

export const useConnectionStatus = () =>
  useStore(useRuntime().stores.connection, getConnectionStatus);

/** Selects from the shops store, and re-renders only when the result changes shallowly. */
export const useShopsStore = (selector) =>
  useStore(useRuntime().stores.shops, useShallow(selector));

export const useShop = (shopId, selector = identity) =>
  useShopsStore(({ shopsById }) => shopsById[shopId] && selector(shopsById[shopId]));

export const useShops = () => useShopsStore(selectShops);

/** Returns the id, name, photo and timezone of each shop that the account owns. */
export function useOwnedShops() {
  const cachedShops = useRef([]);
  return useShopsStore((state) => {
    const shops = selectShops(state)
      .filter(({ role }) => role === 'owner')
      .map(({ id, name, photoUrl, timezone }) => ({ id, name, photoUrl, timezone }));
    cachedShops.current = replaceEqualDeep(cachedShops.current, shops);
    return cachedShops.current;
  });
}

/** Returns the server's time in milliseconds. It advances once a minute. */
export const useServerNow = () => useShopsStore(({ serverNow }) => serverNow);

export const useShowNotice = () => useRuntime().stores.notice.getState().showNotice;
