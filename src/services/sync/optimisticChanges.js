import {addDeltas} from '../../utils/decimal';

// An optimistic change is plain data that says how an operation will affect one cached record.
// Selectors apply the changes over the confirmed records, so a failed operation needs no undo.

export const insertRecord = (entity, record) => ({
  type: 'insert',
  entity,
  id: record.id,
  fields: record,
});

export const updateRecord = (entity, id, fields) => ({type: 'update', entity, id, fields});

export const deleteRecord = (entity, id) => ({type: 'delete', entity, id});

/**
 * Adds `deltas` to the amounts of a balance, which starts as `initialRecord` if it is not cached.
 * Unlike an update, a delta stays correct when another device changes the same balance.
 */
export const adjustRecord = (entity, initialRecord, deltas) => ({
  type: 'adjust',
  entity,
  id: initialRecord.id,
  fields: initialRecord,
  deltas,
});

/** Returns the ids that later operations can depend on: records and their nested lines. */
export const listWrittenIds = changes =>
  changes
    .filter(change => change.type !== 'adjust')
    .flatMap(change => {
      const lines = Object.values(change.fields ?? {})
        .filter(Array.isArray)
        .flat();
      return [change.id, ...lines.map(line => line?.id).filter(Boolean)];
    });

/** As on the server, `custom` is merged by key, and every other field is replaced. */
const mergeFields = (record, fields) => ({
  ...record,
  ...fields,
  ...(fields.custom && {custom: {...record?.custom, ...fields.custom}}),
});

/** Returns a copy of `recordsById`, a Map, with `changes` applied in order. */
export const applyChanges = (recordsById, changes) => {
  const records = new Map(recordsById);
  for (const {type, id, fields, deltas} of changes) {
    const record = records.get(id);
    if (type === 'delete') {
      records.delete(id);
    } else if (type === 'adjust') {
      records.set(id, addDeltas(record ?? fields, deltas));
    } else if (record || type === 'insert') {
      records.set(id, mergeFields(record, fields));
    }
  }
  return records;
};
