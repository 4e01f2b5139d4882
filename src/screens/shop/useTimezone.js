import { useShop } from '../../hooks';

export const useTimezone = (shopId) => useShop(shopId, ({ timezone }) => timezone);
