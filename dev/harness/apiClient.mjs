import { randomUUID } from 'node:crypto';
import http from 'node:http';
import { create as createAxios } from 'axios';

const REQUEST_TIMEOUT_MS = 60_000;
// Node's default agent has a 5 s socket timeout, which fires when a simulation blocks the thread.
const httpAgent = new http.Agent({ keepAlive: true });

export const DEFAULT_PASSWORD = 'quanlive-demo';

/** A failed request. `status` and `body` are undefined when no response arrived. */
export class ApiError extends Error {
  constructor({ config, response, message }) {
    const outcome = response ? `${response.status} ${JSON.stringify(response.data)}` : message;
    super(`${config.method.toUpperCase()} ${config.url}: ${outcome}`);
    this.status = response?.status;
    this.body = response?.data;
  }
}

/** An axios instance that resolves to the response body and rejects with an `ApiError`. */
export function createApiClient(baseUrl, token) {
  const client = createAxios({
    baseURL: baseUrl,
    headers: token ? { authorization: `Bearer ${token}` } : {},
    timeout: REQUEST_TIMEOUT_MS,
    httpAgent,
    maxRedirects: 0,
    proxy: false,
  });
  client.interceptors.response.use(
    (response) => response.data,
    (error) => Promise.reject(new ApiError(error)),
  );
  return client;
}

export function createPhotoForm(image) {
  const form = new FormData();
  form.append('photo', new Blob([image]), 'photo');
  return form;
}

export function generateEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

let registrationCount = 0;

/**
 * Registrations are limited per client address. A temporary backend trusts loopback as its proxy,
 * so each generated user can have an address of its own, from the range for benchmarks (RFC 2544).
 */
function getNextClientAddress() {
  registrationCount += 1;
  return `198.18.${registrationCount >> 8}.${registrationCount & 255}`;
}

function createUser(baseUrl, { token, account }, password) {
  return { ...account, password, token, api: createApiClient(baseUrl, token) };
}

/** Returns the account's fields with `password`, `token` and an authorized `api` client. */
export async function registerUser(baseUrl, fields = {}) {
  const body = {
    displayName: 'Lan Anh',
    email: generateEmail(),
    password: DEFAULT_PASSWORD,
    language: 'en',
    ...fields,
  };
  const headers = { 'x-forwarded-for': getNextClientAddress() };
  const response = await createApiClient(baseUrl).post('/v1/auth/register', body, { headers });
  return createUser(baseUrl, response, body.password);
}

export async function signInUser(baseUrl, { email, password }) {
  const response = await createApiClient(baseUrl).post('/v1/auth/sign-in', { email, password });
  return createUser(baseUrl, response, password);
}

export async function linkShop(owner, agent) {
  const { code } = await agent.createPairingCode();
  return owner.api.post('/v1/shops/link', { code });
}

/** Invites `manager` to `shopIds` and accepts with the mailed code. */
export async function addManager({ mailCatcher }, { owner, manager, shopIds }) {
  await owner.api.post('/v1/invitations', { email: manager.email, shopIds });
  const { code } = await mailCatcher.takeMail(manager.email, 'code');
  await manager.api.post('/v1/invitations/acceptance', { code });
}
