import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '../../../api/errors';
import { useConnectionStatus } from '../../../hooks';
import { EmptyState } from '../EmptyState';
import { ListSkeleton } from '../ListSkeleton';

/**
 * Shows what stands in for a resource's data: first load, failure, or offline with nothing saved.
 * With data it shows `empty` (the props of `EmptyState`) if given, and `children(data)` otherwise.
 */
export function DataState({ resource, skeleton = <ListSkeleton />, empty, style, children }) {
  const { t } = useTranslation();
  const isOffline = useConnectionStatus() === 'offline';
  const { data, error, refresh } = resource;

  if (data !== undefined) return empty ? <EmptyState {...empty} /> : (children?.(data) ?? null);
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('connection.nothingSavedTitle')}
        message={t('connection.nothingSavedMessage')}
      />
    );
  }
  if (error) {
    return (
      <EmptyState
        icon={error.isServerUnreachable ? 'cloud-offline-outline' : 'alert-circle-outline'}
        tone="error"
        {...describeError(t, error)}
        action={{ label: t('common.tryAgain'), onPress: refresh, isBusy: resource.isRefreshing }}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      {skeleton}
    </View>
  );
}
