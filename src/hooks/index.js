export { useAnnouncement } from './useAnnouncement';
export { useApiForm } from './useApiForm';
export { useFormat } from './useFormat';
export { useRefresh } from './useRefresh';
export { useRefreshControl } from './useRefreshControl';
export { usePagedResource, useResource } from './useResource';
export { useSavedTime } from './useSavedTime';
export { useShopStatus } from './useShopStatus';
export * from './useStores';
