/** Thrown by a read of records whose shard does not parse. The sync engine then rebuilds the cache. */
export class CorruptCacheError extends Error {}
