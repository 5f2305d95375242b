/**
 * Records without their repeated field names and values. This form takes a fraction of the storage,
 * parsing time and memory of plain JSON.
 *
 * @typedef {object} ColumnarTable
 * @property {number} recordCount
 * @property {object} template Each field that every record has, with its value if that never varies.
 * @property {Object<string, {values: Array, indexes?: number[]}>} columns Each field of `template`
 *   that varies. With `indexes`, `values` has each distinct value once, and a record has its index.
 * @property {Array<[number, object]>} sparseFields The other fields of the record at each index.
 */

const isConstant = values => {
  const [firstValue] = values;
  const firstJson = firstValue && typeof firstValue === 'object' && JSON.stringify(firstValue);
  return values.every(
    value => value === firstValue || (firstJson && JSON.stringify(value) === firstJson),
  );
};

const toColumn = values => {
  const distinctValues = [...new Set(values)];
  if (distinctValues.length > values.length / 2) {
    return {values};
  }
  const indexByValue = new Map(distinctValues.map((value, index) => [value, index]));
  return {values: distinctValues, indexes: values.map(value => indexByValue.get(value))};
};

const listSparseFields = (records, commonNames) =>
  records.flatMap((record, index) => {
    if (Object.keys(record).length === commonNames.size) {
      return [];
    }
    const entries = Object.entries(record).filter(([name]) => !commonNames.has(name));
    return [[index, Object.fromEntries(entries)]];
  });

/**
 * @param {string[]} omittedNames Fields that every record has, and that the result leaves out.
 * @returns {ColumnarTable}
 */
export const toColumnarTable = (records, omittedNames = []) => {
  const template = {};
  const columns = {};
  for (const name of Object.keys(records[0] ?? {})) {
    const values = records.map(record => record[name]);
    if (omittedNames.includes(name) || values.includes(undefined)) {
      continue;
    }
    if (isConstant(values)) {
      template[name] = values[0];
    } else {
      template[name] = null;
      columns[name] = toColumn(values);
    }
  }
  const commonNames = new Set([...Object.keys(template), ...omittedNames]);
  const sparseFields = listSparseFields(records, commonNames);
  return {recordCount: records.length, template, columns, sparseFields};
};

/** @param {ColumnarTable} table */
export const fromColumnarTable = ({recordCount, template, columns, sparseFields}) => {
  const records = Array.from({length: recordCount}, () => ({...template}));
  for (const [name, {values, indexes}] of Object.entries(columns)) {
    for (let index = 0; index < recordCount; index += 1) {
      records[index][name] = values[indexes ? indexes[index] : index];
    }
  }
  sparseFields.forEach(([index, fields]) => Object.assign(records[index], fields));
  return records;
};
