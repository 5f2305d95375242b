import {detectDateOrder} from './dateCells';

/**
 * @typedef {object} ImportField
 * @property {string} key
 * @property {string} label
 * @property {string[]} names Headings that mean this field, best first. Case, spaces and
 *   punctuation are ignored, and so is a bracketed part that no name includes.
 * @property {boolean} [isRequired]
 * @property {boolean} [isDate] Its cells decide between day first and month first.
 * @property {(columns: Object<string, number>) => number[]} [listCandidateIndexes] Given the columns
 *   of the earlier fields, returns the only columns that can hold this one, best first.
 */

/**
 * @typedef {object} TableLayout
 * @property {number} sheetIndex
 * @property {number} headerIndex An index into the sheet's rows, or NO_HEADER.
 * @property {Object<string, number>} columns The column index of each mapped field.
 * @property {'day_first' | 'month_first'} [dateOrder] The user's choice for ambiguous dates.
 */

export const NO_HEADER = -1;
export const MAX_TITLE_ROW_COUNT = 100;

const MIN_RECOGNISED_COLUMN_COUNT = 2;

const normalizeHeading = text => text.toLowerCase().replace(/[\s!-/:-@[-`{-~]/g, '');

const stripBrackets = text => text.normalize('NFKC').replace(/\(.*?\)|\[.*?\]|₹/g, '');

const buildHeaderKey = cells => cells.map(normalizeHeading).join('|').replace(/\|+$/, '');

const countFilledCells = row => row.cells.filter(Boolean).length;

/** Returns the column index of each of `fields` that `cells` names. A column serves one field. */
export const recogniseColumns = (cells, fields) => {
  const spellings = cells.map(cell => [cell, stripBrackets(cell)].map(normalizeHeading));
  const columns = {};
  for (const {key, names, listCandidateIndexes} of fields) {
    const availableIndexes = (listCandidateIndexes?.(columns) ?? [...cells.keys()]).filter(
      index => !Object.values(columns).includes(index),
    );
    const columnIndex = names
      .map(normalizeHeading)
      .map(name => availableIndexes.find(index => spellings[index]?.includes(name)))
      .find(index => index !== undefined);
    if (columnIndex !== undefined) {
      columns[key] = columnIndex;
    }
  }
  return columns;
};

/** Returns the first row without digits that is as wide as any row, or NO_HEADER. */
const guessHeaderIndex = rows => {
  const maxCellCount = Math.max(...rows.map(countFilledCells));
  return rows.findIndex(
    row => countFilledCells(row) === maxCellCount && !/\d/.test(row.cells.join('')),
  );
};

const findBestLayout = candidates =>
  candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best));

/** Returns `{headerIndex, columns, score}` for one sheet's rows. */
export const detectSheetLayout = (rows, fields, savedMappings = []) => {
  const topRows = rows.slice(0, MAX_TITLE_ROW_COUNT);
  const best = findBestLayout(
    topRows.map(({cells}, headerIndex) => {
      const headerKey = buildHeaderKey(cells);
      const saved = headerKey && savedMappings.find(({header}) => header === headerKey);
      const columns = saved ? saved.columns : recogniseColumns(cells, fields);
      return {headerIndex, columns, score: saved ? Infinity : Object.keys(columns).length};
    }),
  );
  if (best.score >= MIN_RECOGNISED_COLUMN_COUNT) {
    return best;
  }
  const headerIndex = guessHeaderIndex(topRows);
  const columns =
    headerIndex === NO_HEADER
      ? savedMappings.find(({header}) => header === '')?.columns
      : recogniseColumns(rows[headerIndex].cells, fields);
  return {headerIndex, columns: columns ?? {}, score: 0};
};

/**
 * Finds the sheet and row that name the most fields. `savedMappings` holds earlier tables'
 * `mapping`, newest first; one with the same headings wins, and an empty `header` stands for a file
 * without headings.
 *
 * @returns {TableLayout}
 */
export const detectLayout = (sheets, fields, savedMappings) =>
  findBestLayout(
    sheets.map(({rows}, sheetIndex) => ({
      sheetIndex,
      ...detectSheetLayout(rows, fields, savedMappings),
    })),
  );

/**
 * Applies `layout`. Each of `rows` gains `values`, its cells by field key, with "" for an unmapped
 * field. Repeats of the header are left out, and `titleRows` holds the rows above the first.
 */
export const buildTable = (sheets, fields, layout) => {
  const {sheetIndex, headerIndex, columns} = layout;
  const sheetRows = sheets[sheetIndex].rows;
  const headings = sheetRows[headerIndex]?.cells ?? [];
  const header = buildHeaderKey(headings);
  const firstHeading = headings.find(Boolean);
  const isHeader = ({cells}) => cells.includes(firstHeading) && buildHeaderKey(cells) === header;
  const pickValues = cells =>
    Object.fromEntries(fields.map(({key}) => [key, cells[columns[key]] ?? '']));

  const rows = sheetRows
    .slice(headerIndex + 1)
    .filter(row => !isHeader(row))
    .map(row => ({...row, values: pickValues(row.cells)}));
  const {dateOrder, isAmbiguous} = detectDateOrder(
    fields.filter(field => field.isDate).flatMap(({key}) => rows.map(row => row.values[key])),
  );

  return {
    headings,
    titleRows: sheetRows.slice(0, Math.max(headerIndex, 0)),
    rows,
    mapping: {header, columns},
    dateOrder: (isAmbiguous && layout.dateOrder) || dateOrder,
    hasAmbiguousDates: isAmbiguous,
  };
};
