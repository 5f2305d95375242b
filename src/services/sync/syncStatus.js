import {ApiError, ErrorKind} from '../api/ApiError';

export const SyncStatus = {
  CONNECTING: 'connecting',
  ONLINE: 'online',
  OFFLINE: 'offline',
  ACCESS_DENIED: 'access_denied',
  STORAGE_FAILED: 'storage_failed',
};

/** A sync cycle does only network and storage I/O, so any other error is a storage error. */
export const getStatusAfterError = error => {
  if (!(error instanceof ApiError)) {
    return SyncStatus.STORAGE_FAILED;
  }
  return error.kind === ErrorKind.ACCESS_DENIED ? SyncStatus.ACCESS_DENIED : SyncStatus.OFFLINE;
};
