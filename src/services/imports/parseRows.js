import {ImportError} from './ImportError';

/**
 * Sorts every row into one of three lists, so that none is dropped unseen. `parseRow(row, index)`
 * returns a record, returns null for a row that is no record, such as a total, or throws an
 * ImportError. Each record gains its `line`; the other lists hold `{line, message}`.
 */
export const parseRows = (rows, parseRow) => {
  const result = {records: [], problems: [], skippedLines: []};
  rows.forEach((row, index) => {
    const {line, cells} = row;
    try {
      const record = parseRow(row, index);
      if (record) {
        result.records.push({...record, line});
      } else {
        result.skippedLines.push({line, message: cells.filter(Boolean).join('  ')});
      }
    } catch (error) {
      if (!(error instanceof ImportError)) {
        throw error;
      }
      result.problems.push({line, message: error.message});
    }
  });
  return result;
};
