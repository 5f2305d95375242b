/** @typedef {import('./schema').components['schemas']['ErrorBody']} ErrorBody */

export const ErrorKind = {
  /** No answer from a Dhuri server: no network, a timeout, or a captive portal's page. */
  UNREACHABLE: 'unreachable',
  /** A 5xx, a 429 or a superseded attempt. The same request may succeed later. */
  TRANSIENT: 'transient',
  /** The refresh token was refused. */
  SESSION_EXPIRED: 'session_expired',
  /** The user was deactivated in, or removed from, the company. */
  ACCESS_DENIED: 'access_denied',
  /** Any other 4xx: the server refused this request. */
  REJECTED: 'rejected',
};

export const CAPTIVE_PORTAL_CODE = 'captive_portal';

// A reverse proxy answers with these while the server behind it is down.
const GATEWAY_STATUSES = [502, 503, 504];

/** A failed API call. `message` is user-facing. */
export class ApiError extends Error {
  constructor(kind, message, {status, code, fieldErrors = {}} = {}) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export const isUnreachableError = error => error.kind === ErrorKind.UNREACHABLE;

/** Returns why `subject`, a plural noun such as "Balances", is missing after `error`. */
export const describeLoadFailure = (subject, error) =>
  `${subject} ${isUnreachableError(error) ? 'need a connection' : 'could not be loaded'}`;

export const buildUnreachableError = () =>
  new ApiError(ErrorKind.UNREACHABLE, 'The server cannot be reached. Check your connection.');

export const buildCaptivePortalError = () =>
  new ApiError(
    ErrorKind.UNREACHABLE,
    'This Wi-Fi needs a sign-in. Sign in to it in a browser, or use mobile data.',
    {code: CAPTIVE_PORTAL_CODE},
  );

const getErrorKind = (status, code) => {
  if (status >= 500 || status === 429 || code === 'attempt_superseded') {
    return ErrorKind.TRANSIENT;
  }
  return code === 'company_access_denied' ? ErrorKind.ACCESS_DENIED : ErrorKind.REJECTED;
};

/** @param {{status: number, data: ErrorBody}} response */
export const buildResponseError = ({status, data}) => {
  // Without the API's error body, the answer came from a proxy and says nothing about the request.
  if (typeof data?.code !== 'string' || typeof data.message !== 'string') {
    return GATEWAY_STATUSES.includes(status)
      ? new ApiError(ErrorKind.TRANSIENT, 'The server is not available. Try again soon.', {status})
      : buildUnreachableError();
  }
  return new ApiError(getErrorKind(status, data.code), data.message, {
    status,
    code: data.code,
    fieldErrors: data.field_errors,
  });
};
