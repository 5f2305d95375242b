export const CACHE_KEY_PREFIX = 'cache.v1|';
export const QUEUE_KEY_PREFIX = 'queue.v1|';

/**
 * Returns the storage key prefixes of one user in one company on one server. The version in
 * `queue` is the stored format's: changing it needs a migration, because a queue cannot be
 * downloaded again.
 */
export const buildKeyPrefixes = ({serverUrl, authSubject, companyId}) => {
  const scope = `${serverUrl}|${authSubject}|${companyId}|`;
  return {queue: QUEUE_KEY_PREFIX + scope, cache: CACHE_KEY_PREFIX + scope};
};
