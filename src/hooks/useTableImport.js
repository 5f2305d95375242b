import {useMemo, useState} from 'react';
import {useDispatch} from 'react-redux';
import {sendServerRequest} from '../redux/thunks/server';
import {ApiError} from '../services/api/ApiError';
import {ImportError} from '../services/imports/ImportError';
import {buildTable, detectLayout} from '../services/imports/layout';
import {readTableFile} from '../services/imports/tableFile';
import {formatCount} from '../utils/numberFormat';
import {useAdapters} from './useAdapters';
import {useConfirm} from './useConfirm';

const EMPTY_RESULT = {records: [], problems: [], warnings: [], skippedLines: []};
const UNREADABLE_FILE_MESSAGE = 'This file could not be read. Choose a CSV, text or Excel file.';

const parseMappedTable = (table, fields, parseTable) => {
  const missingField = fields.find(
    ({key, isRequired}) => isRequired && !(key in table.mapping.columns),
  );
  if (missingField) {
    return {mappingError: `Choose the column for ${missingField.label}.`};
  }
  try {
    return parseTable(table);
  } catch (error) {
    if (!(error instanceof ImportError)) {
      throw error;
    }
    return {mappingError: error.message};
  }
};

/**
 * Holds the state of one import, which `<TableImportBody>` renders.
 *
 * @param {object} options
 * @param {import('../services/imports/layout').ImportField[]} options.fields A stable reference.
 * @param {Function} options.parseTable A stable reference. Takes the result of `buildTable`, and
 *   returns that of `parseRows`, optionally with `warnings`. An ImportError refuses the mapping.
 * @param {object[]} [options.savedMappings] See `detectLayout`.
 */
export const useTableImport = ({fields, parseTable, savedMappings}) => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const {files} = useAdapters();
  const [{fileName, sheets, layout, fileError}, setState] = useState({});
  const table = useMemo(
    () => sheets && buildTable(sheets, fields, layout),
    [sheets, fields, layout],
  );
  const result = useMemo(
    () => ({...EMPTY_RESULT, ...(table && parseMappedTable(table, fields, parseTable))}),
    [table, fields, parseTable],
  );

  const pickFile = async () => {
    try {
      const file = await files.pickFile();
      if (file) {
        const sendRequest = request => dispatch(sendServerRequest(request));
        const fileSheets = await readTableFile(file, {files, sendRequest});
        const fileLayout = detectLayout(fileSheets, fields, savedMappings);
        setState({fileName: file.name, sheets: fileSheets, layout: fileLayout});
      }
    } catch (error) {
      const hasUserMessage = error instanceof ImportError || error instanceof ApiError;
      setState({fileError: hasUserMessage ? error.message : UNREADABLE_FILE_MESSAGE});
    }
  };

  /** Resolves to true if every line is sound, or if the user accepts those that are not. */
  const confirmImport = async () => {
    const {problems, warnings} = result;
    if (problems.length + warnings.length === 0) {
      return true;
    }
    const sentences = [
      problems.length > 0 &&
        `${formatCount(problems.length, 'line')} could not be read, and will be left out.`,
      warnings.length > 0 &&
        `The file has ${formatCount(warnings.length, 'line')} to check. Line ${warnings[0].line}: ${warnings[0].message}`,
    ];
    return confirm({
      title: `Import ${formatCount(result.records.length, 'row')}?`,
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: 'Import anyway',
    });
  };

  return {
    ...result,
    fields,
    fileName,
    fileError,
    sheets,
    layout,
    table,
    pickFile,
    confirmImport,
    changeLayout: changes => setState(state => ({...state, layout: {...state.layout, ...changes}})),
  };
};
