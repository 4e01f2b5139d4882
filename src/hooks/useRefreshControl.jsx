import { Platform, RefreshControl } from 'react-native';
import { useTheme } from '../theme';

/** Returns the `refreshControl` of a list. Pull to refresh is disabled while the phone is offline. */
export function useRefreshControl(
  { canRefresh, isRefreshing, refresh },
  { isOnHeader, offset } = {},
) {
  const { colors } = useTheme();
  // iOS ignores `enabled`, and Android remounts the list when the control is removed.
  if (!canRefresh && Platform.OS === 'ios') return undefined;
  return (
    <RefreshControl
      enabled={canRefresh}
      refreshing={isRefreshing}
      onRefresh={refresh}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      progressViewOffset={offset}
      tintColor={isOnHeader ? colors.onHeader : colors.primary}
    />
  );
}
