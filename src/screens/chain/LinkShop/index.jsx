import { useTranslation } from 'react-i18next';
import { linkShop } from '../../../api/shops';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { CodeEntry } from '../CodeEntry';

export function LinkShop() {
  const { t } = useTranslation();
  const { api, session, stores } = useRuntime();

  async function redeemCode(code) {
    const shop = await linkShop(api, code);
    stores.shops.getState().addShop(shop);
    session.refreshShops();
    return t('link.pairing.success', { name: shop.name });
  }

  return (
    <CodeEntry
      textKey="link.pairing"
      sourceIcon="desktop-outline"
      otherRouteName="AcceptInvitation"
      redeemCode={redeemCode}
    />
  );
}
