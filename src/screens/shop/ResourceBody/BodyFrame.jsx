import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient, StaleTheme } from '../../../components';
import { useRefreshControl } from '../../../hooks';
import { useTheme } from '../../../theme';
import useStyles from './styles';

/** Calls `children` with the props that every scrolling body of a shop screen shares. */
export function BodyFrame({ resource, hasHero, children }) {
  const styles = useStyles();
  const { colors, isStale, spacing } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const refreshControl = useRefreshControl(resource, { isOnHeader: hasHero });
  return (
    <StaleTheme isStale={isStale || resource.isOutdated}>
      <View style={styles.frame}>
        {hasHero && <Gradient isHorizontal style={styles.overscroll} />}
        {children({
          refreshControl,
          contentContainerStyle: { flexGrow: 1, paddingBottom, backgroundColor: colors.background },
        })}
      </View>
    </StaleTheme>
  );
}
