/** @typedef {import('./schema').components['schemas']['ShopSummary']} ShopSummary */

/** @returns {Promise<{shops: ShopSummary[]}>} */
export const listShops = (api, signal) => api.get('/v1/shops', { signal });

/** @returns {Promise<ShopSummary>} */
export const linkShop = (api, code) => api.post('/v1/shops/link', { code });

export const unlinkShop = (api, shopId) => api.delete(`/v1/shops/${shopId}/link`);
