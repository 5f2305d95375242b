/**
 * A read-only Map from id to record, which builds its index on the first lookup. A start only lists
 * most tables, and indexing all of them would take as long as parsing them.
 */
export class LazyRecordMap {
  /** `source` is the records, or a function that returns the same records on every call. */
  constructor(source) {
    this.source = source;
    this.recordsById = null;
  }

  get records() {
    return Array.isArray(this.source) ? this.source : this.source();
  }

  getIndex() {
    if (!this.recordsById) {
      // `records` throws for a corrupt shard, which must not leave an empty index.
      const recordsById = new Map();
      this.records.forEach(record => recordsById.set(record.id, record));
      this.recordsById = recordsById;
    }
    return this.recordsById;
  }

  get size() {
    return this.records.length;
  }

  values() {
    return this.records.values();
  }

  keys() {
    return this.getIndex().keys();
  }

  get(id) {
    return this.getIndex().get(id);
  }

  has(id) {
    return this.getIndex().has(id);
  }

  [Symbol.iterator]() {
    return this.getIndex().entries();
  }
}
