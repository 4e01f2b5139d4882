import { Header, ShopStatusPill } from '../../../components';
import { useShop } from '../../../hooks';

/** The header of a screen inside a shop, with the shop's name and status. */
export function ShopHeader({ shopId, ...headerProps }) {
  const name = useShop(shopId, (shop) => shop.name);
  return (
    <Header
      subtitle={name}
      trailing={<ShopStatusPill isOnHeader shopId={shopId} />}
      {...headerProps}
    />
  );
}
