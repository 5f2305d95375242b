/**
 * A read-only Map from id to record, which builds its index on the first lookup. A start only lists
 * most tables, and indexing all of them would take as long as parsing them.
 */
export class LazyRecordMap {
  constructor(records) {
    this.records = records;
    this.recordsById = null;
  }

  getIndex() {
    if (!this.recordsById) {
      this.recordsById = new Map();
      this.records.forEach(record => this.recordsById.set(record.id, record));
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
