/** Returns a Map from each key to its records. Hermes has no Map.groupBy. */
export const groupRecords = (records, getKey) => {
  const groups = new Map();
  for (const record of records) {
    const key = getKey(record);
    const group = groups.get(key);
    if (group) {
      group.push(record);
    } else {
      groups.set(key, [record]);
    }
  }
  return groups;
};

export const splitIntoBatches = (values, batchSize) => {
  const batches = [];
  for (let start = 0; start < values.length; start += batchSize) {
    batches.push(values.slice(start, start + batchSize));
  }
  return batches;
};

/** Returns a copy in ascending key order. Each key is computed once. */
export const sortRecords = (records, getKey) =>
  records
    .map(record => ({record, key: getKey(record)}))
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(entry => entry.record);

export const sortByName = records => sortRecords(records, record => record.name.toLowerCase());

export const sortDescending = (records, getKey) => sortRecords(records, getKey).reverse();

/** Converts `{value: label}` into the options of a select field or chip group. */
export const toOptions = labelsByValue =>
  Object.entries(labelsByValue).map(([value, label]) => ({value, label}));

/** Converts `{value: {label}}` into the same options. */
export const toDefinitionOptions = definitionsByValue =>
  Object.entries(definitionsByValue).map(([value, {label}]) => ({value, label}));

export const toRecordOptions = records =>
  records.map(record => ({value: record.id, label: record.name}));

/** Returns whether two arrays hold identical values in the same order. */
export const hasSameValues = (first, second) =>
  first.length === second.length && first.every((value, index) => value === second[index]);

export const isJsonEqual = (first, second) => JSON.stringify(first) === JSON.stringify(second);

/** Returns the entries of `fields` that differ from `originalFields`. */
export const pickChangedFields = (fields, originalFields) =>
  Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => !isJsonEqual(value, originalFields[name])),
  );

/** Without `branch`, returns every record. */
export const filterByBranch = (records, branch) =>
  branch ? records.filter(record => record.branch_id === branch.id) : records;

/** Returns another record whose text in `fieldName` equals that of `candidate`, in any case. */
export const findDuplicateRecord = (records, candidate, fieldName) => {
  const text = candidate[fieldName].trim().toLowerCase();
  return records.find(
    record => record.id !== candidate.id && record[fieldName].toLowerCase() === text,
  );
};
