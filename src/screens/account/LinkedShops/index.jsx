import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { unlinkShop } from '../../../api/shops';
import {
  Avatar,
  ConfirmDialog,
  EmptyState,
  Header,
  IconButton,
  ListRow,
  Screen,
} from '../../../components';
import { useOwnedShops, useShop, useShopStatus, useShowNotice } from '../../../hooks';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { ShopRowList } from '../ShopRowList';
import useStyles from './styles';

function LinkedShopRow({ shopId, hasDivider, onUnlink }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const shop = useShop(shopId, ({ id, name, photoUrl }) => ({ id, name, photoUrl }));
  const status = useShopStatus(shopId);
  if (!shop) return null;
  return (
    <ListRow
      hasDivider={hasDivider}
      leading={<Avatar isSquare name={shop.name} photoUrl={shop.photoUrl} />}
      title={shop.name}
      subtitle={status.description}
      trailing={
        <IconButton
          icon="unlink-outline"
          color="error"
          label={t('team.linkedShops.unlinkShop', { name: shop.name })}
          onPress={() => onUnlink(shop)}
          style={styles.unlinkButton}
        />
      }
    />
  );
}

export function LinkedShops({ navigation }) {
  const { t } = useTranslation();
  const { api, session, stores } = useRuntime();
  const showNotice = useShowNotice();
  const shopIds = useOwnedShops().map(({ id }) => id);
  const [shopToUnlink, setShopToUnlink] = useState(null);
  const openLinkShop = () => navigation.navigate('LinkShop');

  async function confirmUnlink() {
    await unlinkShop(api, shopToUnlink.id);
    stores.shops.getState().removeShop(shopToUnlink.id);
    session.refreshShops();
    showNotice(t('team.linkedShops.unlinked', { name: shopToUnlink.name }));
  }

  return (
    <Screen>
      <Header
        title={t('team.linkedShops.title')}
        subtitle={t('common.shopCount', { count: shopIds.length })}
        trailing={
          <IconButton isOnHeader icon="add" label={t('chain.addShop')} onPress={openLinkShop} />
        }
      />
      <ShopRowList
        shopIds={shopIds}
        renderRow={(shopId, hasDivider) => (
          <LinkedShopRow shopId={shopId} hasDivider={hasDivider} onUnlink={setShopToUnlink} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="storefront-outline"
            title={t('chain.empty.title')}
            action={{ label: t('link.pairing.title'), onPress: openLinkShop }}
          />
        }
      />
      {shopToUnlink && (
        <ConfirmDialog
          icon="unlink-outline"
          title={t('team.linkedShops.question', { name: shopToUnlink.name })}
          message={t('team.linkedShops.message')}
          actionLabel={t('team.linkedShops.unlink')}
          onConfirm={confirmUnlink}
          onDismiss={() => setShopToUnlink(null)}
        />
      )}
    </Screen>
  );
}
