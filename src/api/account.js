/** @typedef {import('./schema').components['schemas']['Account']} Account */

const UPLOAD_TIMEOUT_MS = 60_000;

/** @returns {Promise<Account>} */
export const getAccount = (api) => api.get('/v1/account');

/** @returns {Promise<Account>} */
export const updateAccount = (api, changes) => api.patch('/v1/account', changes);

export const changePassword = (api, { currentPassword, newPassword }) =>
  api.put('/v1/account/password', { currentPassword, newPassword });

export const deleteAccount = (api, password) => api.post('/v1/account/deletion', { password });

/**
 * @param formPart The JPEG as the platform's FormData takes it.
 * @param {(ratio: number) => void} onProgress
 * @returns {Promise<Account>}
 */
export function uploadPhoto(api, formPart, onProgress) {
  const form = new FormData();
  form.append('photo', formPart);
  return api.put('/v1/account/photo', form, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

/** @returns {Promise<Account>} */
export const deletePhoto = (api) => api.delete('/v1/account/photo');
