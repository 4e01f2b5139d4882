import { FlashList } from '@shopify/flash-list';
import identity from 'lodash/identity';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  DataState,
  EmptyState,
  Gradient,
  ListScrollView,
  Screen,
  ScrollContent,
  StaleTheme,
} from '../../../components';
import { useConnectionStatus, useRefreshControl, useSession } from '../../../hooks';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { isDisconnected } from '../../../stores/connectionStore';
import { ChainSummary } from '../ChainSummary';
import { ShopCard } from '../ShopCard';
import { ListControls } from './ListControls';
import { OverviewSkeleton } from './OverviewSkeleton';
import { TopBar } from './TopBar';
import { useShopList } from './useShopList';
import { useShopsResource } from './useShopsResource';
import useStyles from './styles';

// Anchoring to a card would make the list jump when shops are reordered or filtered.
const NO_SCROLL_ANCHOR = { disabled: true };

/** Opens Link shop when the account that has just signed in has no shops. */
function useLinkShopPrompt(navigation, shopCount) {
  const { stores } = useRuntime();
  const isNewSignIn = useSession((session) => session.isNewSignIn);
  const isLive = useConnectionStatus() === 'live';
  useEffect(() => {
    if (!isNewSignIn || !isLive) return;
    stores.session.setState({ isNewSignIn: false });
    if (shopCount === 0) navigation.navigate('LinkShop');
  }, [isLive, isNewSignIn, navigation, shopCount, stores]);
}

function ShopList({ list, resource, navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const refreshControl = useRefreshControl(resource, { isOnHeader: true });
  const openShop = useCallback(
    (shopId, screen, params) => navigation.navigate('Shop', { shopId, screen, params }),
    [navigation],
  );
  const renderShop = useCallback(
    ({ item }) => <ShopCard shopId={item} onOpen={openShop} />,
    [openShop],
  );

  function showAllShops() {
    list.setSearchText('');
    list.setView('name');
  }

  const isSearching = list.searchText.trim() !== '';
  return (
    <View style={styles.listArea}>
      <Gradient isHorizontal style={styles.overscroll} />
      <FlashList
        testID="shop-list"
        data={list.shopIds}
        renderItem={renderShop}
        keyExtractor={identity}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        renderScrollComponent={ListScrollView}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...styles.listContent, paddingBottom: bottom }}
        ListHeaderComponent={
          <>
            <ChainSummary />
            <ListControls list={list} />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon={isSearching ? 'search-outline' : 'checkmark-done-outline'}
            title={t(isSearching ? 'chain.noMatches' : 'chain.noSyncProblems')}
            action={{ label: t('chain.showAll'), onPress: showAllShops }}
          />
        }
      />
    </View>
  );
}

function NoShops({ resource, navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ScrollContent refreshControl={useRefreshControl(resource)} contentStyle={styles.stateContent}>
      <DataState
        resource={resource}
        skeleton={<OverviewSkeleton />}
        empty={{
          icon: 'storefront-outline',
          title: t('chain.empty.title'),
          message: t('chain.empty.message'),
          action: {
            variant: 'primary',
            label: t('link.pairing.title'),
            onPress: () => navigation.navigate('LinkShop'),
          },
          secondaryAction: {
            label: t('link.pairing.otherAction'),
            onPress: () => navigation.navigate('AcceptInvitation'),
          },
        }}
      />
    </ScrollContent>
  );
}

export function ChainOverview({ navigation }) {
  const list = useShopList();
  const resource = useShopsResource();
  const isStale = isDisconnected(useConnectionStatus());
  useLinkShopPrompt(navigation, list.shopCount);

  return (
    <StaleTheme isStale={isStale && list.shopCount > 0}>
      <Screen>
        <TopBar resource={resource} />
        {list.shopCount > 0 ? (
          <ShopList list={list} resource={resource} navigation={navigation} />
        ) : (
          <NoShops resource={resource} navigation={navigation} />
        )}
      </Screen>
    </StaleTheme>
  );
}
