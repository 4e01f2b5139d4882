import { useState } from 'react';
import { useConnectionStatus } from './useStores';

/** Tracks a refresh that the user asked for, as opposed to one in the background. */
export function useRefresh(loadData) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const canRefresh = useConnectionStatus() !== 'offline';

  async function refresh() {
    setIsRefreshing(true);
    await loadData();
    setIsRefreshing(false);
  }

  return { canRefresh, isRefreshing, refresh };
}
