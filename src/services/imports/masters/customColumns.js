import {ImportError} from '../ImportError';
import {parseDate} from '../dateCells';
import {parseRows} from '../parseRows';
import {parseCode, parseRate, parseText} from './cells';
import {createCellReader, defineField} from './masterRows';

const parseOption = (options, text) => {
  const spelling = parseText(text).toLowerCase();
  const option = options.find(candidate => parseText(candidate).toLowerCase() === spelling);
  if (!option) {
    throw new ImportError(`"${text}" is not one of ${options.join(', ')}.`);
  }
  return option;
};

const PARSERS_BY_TYPE = {
  text: parseCode,
  number: parseRate,
  date: (text, {dateOrder}) => parseDate(text, dateOrder),
  select: (text, {options}) => parseOption(options, text),
};

/**
 * Returns `importer` with a column for each of `customFields`. The server checks required values,
 * because a row that repeats a stored record needs none.
 *
 * @returns {import('./masterRows').Importer}
 */
export const addCustomColumns = (importer, customFields) => {
  if (customFields.length === 0) {
    return importer;
  }
  const fields = customFields.map(({id, label, type}) =>
    defineField(id, label, [], {isDate: type === 'date'}),
  );

  const readCustomValues = (values, dateOrder) => {
    const readCell = createCellReader(fields, values);
    // An option such as "Nil" would otherwise be read as a blank cell.
    const readValue = ({id, type, options}) =>
      options.includes(values[id])
        ? values[id]
        : readCell(id, text => PARSERS_BY_TYPE[type](text, {dateOrder, options}));
    return Object.fromEntries(customFields.map(field => [field.key, readValue(field)]));
  };

  const parseTable = (table, defaults) => {
    const result = importer.parseTable(table, defaults);
    const valuesByLine = new Map(table.rows.map(row => [row.line, row.values]));
    const {records, problems} = parseRows(result.records, record => ({
      ...record,
      custom: readCustomValues(valuesByLine.get(record.line), table.dateOrder),
    }));
    return {...result, records, problems: [...result.problems, ...problems]};
  };

  return {...importer, fields: [...importer.fields, ...fields], parseTable};
};
