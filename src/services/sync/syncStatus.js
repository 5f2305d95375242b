import {ApiError, CAPTIVE_PORTAL_CODE, ErrorKind} from '../api/ApiError';
import {CorruptCacheError} from '../storage/CorruptCacheError';

export const SyncStatus = {
  CONNECTING: 'connecting',
  ONLINE: 'online',
  OFFLINE: 'offline',
  CAPTIVE_PORTAL: 'captive_portal',
  SERVER_UNAVAILABLE: 'server_unavailable',
  ACCESS_DENIED: 'access_denied',
  STORAGE_FAILED: 'storage_failed',
};

/** In these statuses, a request to the server is expected to fail. */
export const DISCONNECTED_STATUSES = new Set([
  SyncStatus.OFFLINE,
  SyncStatus.CAPTIVE_PORTAL,
  SyncStatus.SERVER_UNAVAILABLE,
]);

const STATUSES_BY_ERROR_KIND = {
  [ErrorKind.ACCESS_DENIED]: SyncStatus.ACCESS_DENIED,
  [ErrorKind.TRANSIENT]: SyncStatus.SERVER_UNAVAILABLE,
};

/** A sync cycle does only network and storage I/O, so any other error is a storage error. */
export const getStatusAfterError = error => {
  if (error instanceof CorruptCacheError) {
    // The next cycle rebuilds the cache.
    return SyncStatus.CONNECTING;
  }
  if (!(error instanceof ApiError)) {
    return SyncStatus.STORAGE_FAILED;
  }
  if (error.code === CAPTIVE_PORTAL_CODE) {
    return SyncStatus.CAPTIVE_PORTAL;
  }
  return STATUSES_BY_ERROR_KIND[error.kind] ?? SyncStatus.OFFLINE;
};
