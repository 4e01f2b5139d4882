import { createShopResource } from './resources';

export const getInventoryResource = (shopId) =>
  createShopResource(shopId, ['inventory'], { topics: ['inventory'] });
