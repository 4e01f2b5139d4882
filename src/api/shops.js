/** @typedef {import('./schema').components['schemas']['ShopSummary']} ShopSummary */
/** @typedef {import('./schema').components['schemas']['LinkedShop']} LinkedShop */

/** @returns {Promise<{shops: LinkedShop[]}>} */
export const listShops = (api, signal) => api.get('/v1/shops', { signal });

/** @returns {Promise<LinkedShop>} */
export const linkShop = (api, code) => api.post('/v1/shops/link', { code });

export const unlinkShop = (api, shopId) => api.delete(`/v1/shops/${shopId}/link`);
