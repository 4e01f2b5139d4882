import { create } from 'axios';
import { ApiError, convertToApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

export const createAuthHeaders = (token) => ({ Authorization: `Bearer ${token}` });

/**
 * Creates an axios instance that resolves to the response body and rejects with an ApiError.
 * A request that outlives its session is rejected as "cancelled", whatever its response.
 */
export function createApiClient({ baseURL, getToken, onError }) {
  const client = create({
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  const hasSessionChanged = (config) => config.sessionToken !== getToken();

  client.interceptors.request.use(
    (config) => {
      config.sessionToken = getToken();
      if (config.sessionToken) config.headers.set(createAuthHeaders(config.sessionToken));
      return config;
    },
    null,
    { synchronous: true },
  );

  client.interceptors.response.use(
    (response) => {
      if (hasSessionChanged(response.config)) throw new ApiError('cancelled');
      return response.data;
    },
    (error) => {
      if (error.config && hasSessionChanged(error.config)) throw new ApiError('cancelled');
      const apiError = convertToApiError(error);
      onError?.(apiError);
      throw apiError;
    },
  );

  return client;
}
