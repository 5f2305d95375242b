import {ImportError} from '../ImportError';
import {parseRows} from '../parseRows';
import {parseText} from './cells';

/**
 * @typedef {object} Importer
 * @property {import('../layout').ImportField[]} fields Each `key` is the API's name for the value
 *   where there is one, and each `label` is a heading of the template unless `isOmittedFromTemplate`.
 * @property {Function} parseTable Takes the result of `buildTable`, and `{partyType, stateCode}`
 *   for a party whose row states neither.
 * @property {Function} buildImportRequest Takes the options of `buildRequest`.
 * @property {number} batchSize The most rows that the server takes in one request.
 */

export const BULK_BATCH_SIZE = 1000;
export const POSTED_BATCH_SIZE = 25;

const BLANK_PATTERN = /^([-–—]*|nil|null|n[/.]?a\.?)$/i;
const TOTAL_PATTERN = /^(grand |sub[ -]?)?totals?\s*:?$/i;
const MIN_WIDE_TABLE_COLUMN_COUNT = 3;

/** Returns an ImportField that is recognised by its `label` first, and then by `otherNames`. */
export const defineField = (key, label, otherNames = [], options = {}) => ({
  key,
  label,
  names: [label, ...otherNames],
  ...options,
});

export const combineWords = (firstWords, secondWords) =>
  firstWords.flatMap(first => secondWords.map(second => `${first} ${second}`));

/** Returns `readCell(key, parse)`: undefined for a blank cell, and errors that name the field. */
export const createCellReader =
  (fields, values) =>
  (key, parse = parseText) => {
    try {
      return BLANK_PATTERN.test(values[key]) ? undefined : parse(values[key]);
    } catch (error) {
      const {label} = fields.find(field => field.key === key);
      throw error instanceof ImportError ? new ImportError(`${label}: ${error.message}`) : error;
    }
  };

const isTotalRow = ({cells, values}) =>
  [cells.find(Boolean), ...Object.values(values)].some(cell => TOTAL_PATTERN.test(cell));

const hasOneCell = ({cells}) => cells.filter(Boolean).length === 1;

/** Among rows of several cells, a row of one is a heading or a note. In a list of names it is not. */
const isWideTable = ({mapping, rows}) =>
  Object.keys(mapping.columns).length >= MIN_WIDE_TABLE_COLUMN_COUNT && !rows.every(hasOneCell);

export const requireValue = (value, description) => {
  if (value === undefined) {
    throw new ImportError(`The ${description} is missing.`);
  }
  return value;
};

/**
 * As `parseRows`, with `parseRecord(readCell, {line, addWarning})`. Totals are skipped, and so are
 * rows of one cell unless `parsesNoteRows`. A record with the `getKeyParts` of an earlier one is
 * a problem.
 */
export const parseMasterRows = (table, {fields, parseRecord, getKeyParts, parsesNoteRows}) => {
  const warnings = [];
  const linesByKey = new Map();
  const skipsNoteRows = !parsesNoteRows && isWideTable(table);
  const result = parseRows(table.rows, row => {
    const {line, values} = row;
    const addWarning = message => warnings.push({line, message});
    if (isTotalRow(row)) {
      return null;
    }
    if (skipsNoteRows && hasOneCell(row)) {
      if (values.name) {
        addWarning(
          `"${values.name}" is left out as a heading. To import it, fill in another column.`,
        );
      }
      return null;
    }
    const record = parseRecord(createCellReader(fields, values), {line, addWarning});
    if (record) {
      const key = JSON.stringify(getKeyParts(record)).toLowerCase();
      if (linesByKey.has(key)) {
        throw new ImportError(`This is already on line ${linesByKey.get(key)}.`);
      }
      linesByKey.set(key, line);
    }
    return record;
  });
  return {...result, warnings};
};
