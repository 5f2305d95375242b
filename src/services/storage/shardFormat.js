import {fromColumnarTable, toColumnarTable} from './columnarTable';
import {CorruptCacheError} from './CorruptCacheError';

// A shard is lines of JSON: a header with the records, then one line for each field that holds child
// rows, such as the lines of documents. Child rows are most of a cache and few screens read them, so
// their line is parsed when a record's field is first read.

const SEPARATOR = '\n';

const childSourceByRecord = new WeakMap();
// Records keep one hidden class only while they share their getters.
const descriptorsByName = {};

const getChildDescriptor = name =>
  (descriptorsByName[name] ??= {
    enumerable: true,
    get() {
      const {readersByName, index} = childSourceByRecord.get(this);
      return readersByName[name]()[index];
    },
  });

const isRow = value => value !== null && typeof value === 'object' && !Array.isArray(value);

/** Returns the fields that always hold a list of rows, with at least one row a record on average. */
const listChildFields = records =>
  Object.keys(records[0] ?? {}).filter(name => {
    if (!records.every(record => Array.isArray(record[name]))) {
      return false;
    }
    const rows = records.flatMap(record => record[name]);
    return rows.length >= records.length && rows.every(isRow);
  });

const serializeChildren = rowLists =>
  JSON.stringify({
    rowCounts: rowLists.map(rows => rows.length),
    table: toColumnarTable(rowLists.flat()),
  });

const parseChildren = text => {
  const {rowCounts, table} = JSON.parse(text);
  const rows = fromColumnarTable(table);
  return rowCounts.map(rowCount => rows.splice(0, rowCount));
};

const runParser = (parseText, onCorrupt) => {
  try {
    return parseText();
  } catch (cause) {
    onCorrupt();
    throw new CorruptCacheError(`the shard does not parse: ${cause.message}`, {cause});
  }
};

const createChildReader = (text, onCorrupt) => {
  let rowLists;
  return () => (rowLists ??= runParser(() => parseChildren(text), onCorrupt));
};

const joinShardLines = (table, childFields, childTexts) => {
  const children = childFields.map((name, index) => ({name, length: childTexts[index].length}));
  return [JSON.stringify({table, children}), ...childTexts].join(SEPARATOR);
};

export const serializeShard = records => {
  const childFields = listChildFields(records);
  const childTexts = childFields.map(name =>
    serializeChildren(records.map(record => record[name])),
  );
  return joinShardLines(toColumnarTable(records, childFields), childFields, childTexts);
};

const convertBlockTable = ({row_count, template, columns}) => ({
  recordCount: row_count,
  template,
  columns,
  sparseFields: [],
});

/**
 * Returns the text of a shard with the records of `block`, without building them.
 *
 * @param {import('../api/schema').components['schemas']['RecordBlock']} block
 */
export const serializeBlock = block => {
  const childTexts = Object.values(block.children).map(({row_counts, table}) =>
    JSON.stringify({rowCounts: row_counts, table: convertBlockTable(table)}),
  );
  return joinShardLines(convertBlockTable(block.table), Object.keys(block.children), childTexts);
};

const parseRecords = (text, onCorrupt) => {
  const [headerText, ...childTexts] = text.split(SEPARATOR);
  const header = JSON.parse(headerText);
  // Version 0.1.0 stored a plain list of records.
  if (Array.isArray(header)) {
    return header;
  }

  const records = fromColumnarTable(header.table);
  const readersByName = {};
  header.children.forEach(({name, length}, childIndex) => {
    if (childTexts[childIndex]?.length !== length) {
      throw new Error(`expected ${length} characters of ${name} in the shard`);
    }
    readersByName[name] = createChildReader(childTexts[childIndex], onCorrupt);
    records.forEach(record => Object.defineProperty(record, name, getChildDescriptor(name)));
  });
  if (header.children.length > 0) {
    records.forEach((record, index) => childSourceByRecord.set(record, {readersByName, index}));
  }
  return records;
};

/**
 * Returns the records of `text`. Corrupt text calls `onCorrupt` and throws a CorruptCacheError: at
 * once for the header, and for child rows when they are read.
 */
export const parseShard = (text, onCorrupt = () => {}) =>
  runParser(() => parseRecords(text, onCorrupt), onCorrupt);
