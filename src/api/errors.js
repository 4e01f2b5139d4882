import { isAxiosError } from 'axios';

const GATEWAY_STATUSES = [502, 503, 504];

/** A failed request. `code` is an ErrorCode of the server, or one of the app such as "timeout". */
export class ApiError extends Error {
  constructor(code, details = {}) {
    super(details.message ?? `Request failed with code "${code}"`);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }

  get isServerUnreachable() {
    return ['network_error', 'timeout', 'service_unavailable'].includes(this.code);
  }
}

export function convertToApiError(error) {
  if (!isAxiosError(error)) return error;
  if (error.code === 'ERR_CANCELED') return new ApiError('cancelled');
  if (error.code === 'ETIMEDOUT') return new ApiError('timeout');
  if (!error.response) return new ApiError('network_error');

  const { data, status, headers } = error.response;
  if (typeof data?.code === 'string') {
    return new ApiError(data.code, { ...data, retryAfterSeconds: Number(headers['retry-after']) });
  }
  // A proxy's error page has no error code.
  return new ApiError(GATEWAY_STATUSES.includes(status) ? 'service_unavailable' : 'internal_error');
}

/** Returns the translated `title` and `message` of an error. */
export function describeError(t, error) {
  const getKeys = (part) => [`errors.${error.code}.${part}`, `errors.unknown.${part}`];
  const { retryAfterSeconds, shopNames } = error.details ?? {};
  return {
    title: t(getKeys('title')),
    message: t(getKeys('message'), {
      minutes: Math.ceil((retryAfterSeconds || 60) / 60),
      shopNames: shopNames?.join(', '),
    }),
  };
}
