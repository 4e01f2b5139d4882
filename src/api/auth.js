/** @typedef {import('./schema').components['schemas']['SignInResponse']} SignInResponse */

/** @returns {Promise<SignInResponse>} */
export const register = (api, { displayName, email, password, language }) =>
  api.post('/v1/auth/register', { displayName, email, password, language });

/** @returns {Promise<SignInResponse>} */
export const signIn = (api, { email, password }) =>
  api.post('/v1/auth/sign-in', { email, password });

export const signOut = (api) => api.post('/v1/auth/sign-out');

export const requestPasswordReset = (api, email) => api.post('/v1/auth/forgot-password', { email });
