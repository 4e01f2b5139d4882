import { createAccountResource } from './resources';

/** @type {import('./schema').components['schemas']['NotificationType'][]} */
export const NOTIFICATION_TYPES = [
  'item_cancel',
  'invoice_edit',
  'invoice_delete',
  'shift_close',
  'low_stock',
  'shop_offline',
];

export const preferencesResource = createAccountResource('/v1/notification-preferences');

export const getDisabledTypes = ({ shops }, shopId) =>
  shops.find((shop) => shop.shopId === shopId)?.disabledTypes ?? [];

/** Returns `preferences` as the server will hold them after `setPreference`. */
export function applyPreference(preferences, { shopId, type, enabled }) {
  const otherTypes = getDisabledTypes(preferences, shopId).filter((other) => other !== type);
  const otherShops = preferences.shops.filter((shop) => shop.shopId !== shopId);
  const disabledTypes = enabled ? otherTypes : [...otherTypes, type];
  return { shops: [...otherShops, { shopId, disabledTypes }] };
}

export const setPreference = (api, { shopId, type, enabled }) =>
  api.put(`/v1/shops/${shopId}/notification-preferences/${type}`, { enabled });

export const saveDeviceToken = (api, { token, platform, language }) =>
  api.put('/v1/device-token', { token, platform, language });
