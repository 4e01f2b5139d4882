import { useRefresh, useShopsStore } from '../../../hooks';
import { useRuntime } from '../../../runtime/RuntimeContext';

/** Presents the list of shops as a resource, for the shared state components. */
export function useShopsResource() {
  const { session } = useRuntime();
  const { isLoaded, loadError } = useShopsStore(({ isLoaded, loadError }) => ({
    isLoaded,
    loadError,
  }));
  return { ...useRefresh(session.reconnect), data: isLoaded || undefined, error: loadError };
}
