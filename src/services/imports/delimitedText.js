import Papa from 'papaparse';
import {groupRecords} from '../../utils/collections';
import {ImportError} from './ImportError';

const DELIMITERS = [',', '\t', ';', '|'];
const SAMPLE_ROW_COUNT = 200;

// Papa's own guess reads ten rows, which in a bank statement are all title rows. The score is the
// number of delimiters in the largest block of equally wide rows.
const scoreDelimiter = (text, delimiter) => {
  const {data} = Papa.parse(text, {delimiter, preview: SAMPLE_ROW_COUNT});
  const rowsByWidth = groupRecords(data, cells => cells.length);
  return Math.max(0, ...[...rowsByWidth].map(([width, rows]) => (width - 1) * rows.length));
};

/** Returns `{line, cells}` for each row. `line` is where the row starts in a text editor. */
export const parseDelimitedText = rawText => {
  const text = rawText.replace(/\r+\n|\r/g, '\n');
  const scores = DELIMITERS.map(delimiter => scoreDelimiter(text, delimiter));
  const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))];
  const {data, errors} = Papa.parse(text, {delimiter, newline: '\n'});

  let nextLine = 1;
  const rows = data.map(cells => {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;
    return {line, cells};
  });
  // An unbalanced quote swallows the rows after it, so nothing that follows can be trusted.
  if (errors.length > 0) {
    const {line} = rows[errors[0].row];
    throw new ImportError(
      `Line ${line} has a quotation mark that is not closed. Correct the file.`,
    );
  }
  return rows;
};
