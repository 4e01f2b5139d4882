/**
 * Describes a GET route for `useResource` and `usePagedResource`.
 *
 * @typedef {object} Resource
 * @property {unknown[]} key The query key.
 * @property {string} url
 * @property {string} [shopId]
 * @property {object} [params] Query parameters.
 * @property {object} [firstPageParams] Query parameters of the first page only.
 * @property {string[]} [topics] The `topicVersions` entries that make the data stale.
 * @property {number} [minRefetchIntervalMs] The throttle of automatic refetches.
 * @property {boolean} [requiresReporting] Drops the data when reporting is switched off.
 * @property {boolean} [isDayBound] Drops the data when the shift day changes.
 * @property {boolean} [isTransient] Keeps the data off the device, as for search results.
 */

export const ACCOUNT_SCOPE = ['account'];

export const getShopScope = (shopId) => ['shop', shopId];

const getParamsKey = ({ params, firstPageParams }) => ({ ...params, ...firstPageParams });

/**
 * @param {string} shopId
 * @param {string[]} segments The path below the shop, not yet URL-encoded.
 * @returns {Resource}
 */
export function createShopResource(shopId, segments, options = {}) {
  const path = segments.map(encodeURIComponent).join('/');
  return {
    ...options,
    shopId,
    key: [...getShopScope(shopId), path, getParamsKey(options)],
    url: `/v1/shops/${shopId}/${path}`,
  };
}

/**
 * Describes data that spans shops. It is dropped when the account loses a shop.
 *
 * @returns {Resource}
 */
export function createAccountResource(url, options = {}) {
  return { ...options, key: [...ACCOUNT_SCOPE, url, getParamsKey(options)], url };
}
