/**
 * Returns the storage key prefixes of one user in one company on one server. The version in
 * `queue` is the stored format's: changing it needs a migration, because a queue cannot be
 * downloaded again.
 */
export const buildKeyPrefixes = ({serverUrl, authSubject, companyId}) => {
  const scope = `${serverUrl}|${authSubject}|${companyId}|`;
  return {queue: `queue.v1|${scope}`, cache: `cache.v1|${scope}`};
};
