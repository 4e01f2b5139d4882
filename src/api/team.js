import { createAccountResource } from './resources';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** Its data is a `Schemas['Team']`. */
export const teamResource = createAccountResource('/v1/team');

/** @returns {Promise<Schemas['Invitation']>} */
export const createInvitation = (api, { email, shopIds }) =>
  api.post('/v1/invitations', { email, shopIds });

export const cancelInvitation = (api, invitationId) =>
  api.delete(`/v1/invitations/${invitationId}`);

/** @returns {Promise<{shopIds: string[]}>} */
export const acceptInvitation = (api, code) => api.post('/v1/invitations/acceptance', { code });

/** Sets a manager's shops among those that the caller owns. An empty list removes the manager. */
export const setManagerShops = (api, accountId, shopIds) =>
  api.put(`/v1/team/${accountId}/shops`, { shopIds });

export const removePerson = (api, shopId, accountId) =>
  api.delete(`/v1/shops/${shopId}/people/${accountId}`);
