import {TextDecoder} from '@kayahr/text-encoding';
import {detect} from 'chardet';
import {formatNumber} from '../../utils/numberFormat';
import {buildRequest} from '../api/requests';
import {ImportError} from './ImportError';
import {parseDelimitedText} from './delimitedText';
import {MAX_TITLE_ROW_COUNT} from './layout';

const MAX_FILE_MEGABYTES = 20;
const MAX_ROW_COUNT = 50_000;
const UPLOAD_TIMEOUT_MS = 120_000;

// The extension says little: banks name tab-separated text ".xls".
const WORKBOOK_SIGNATURES = ['PK\x03\x04', '\xD0\xCF\x11\xE0'];
const PDF_SIGNATURE = '%PDF';
const XML_PROLOG_BYTE_COUNT = 512;
const MARKUP_PATTERN = /^\s*<[!?a-z]/i;
const RULE_PATTERN = /^[\s*=_-]*$/;

const convertOnServer = async (request, file, {files, sendRequest}) => {
  const body = new FormData();
  body.append('file', await files.buildFormPart(file));
  const {sheets} = await sendRequest({...request, body, timeoutMs: UPLOAD_TIMEOUT_MS});
  return sheets.map(({name, rows, line_numbers}) => ({
    name,
    rows: rows.map((cells, index) => ({line: line_numbers?.[index] ?? index + 1, cells})),
  }));
};

// Dropping zero bytes finds the root tag in UTF-16 too, without decoding megabytes on the phone.
const isTallyExport = bytes =>
  String.fromCharCode(...bytes.subarray(0, XML_PROLOG_BYTE_COUNT).filter(Boolean)).includes(
    '<ENVELOPE',
  );

const readSheets = async (file, services) => {
  const bytes = await services.files.readBytes(file);
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (WORKBOOK_SIGNATURES.includes(signature)) {
    return convertOnServer(buildRequest('POST', '/imports/workbook'), file, services);
  }
  if (signature === PDF_SIGNATURE) {
    throw new ImportError('This is a PDF. Download the file as Excel or CSV instead.');
  }
  if (isTallyExport(bytes)) {
    return convertOnServer(buildRequest('POST', '/imports/tally-masters'), file, services);
  }
  const text = new TextDecoder(detect(bytes)).decode(bytes);
  if (MARKUP_PATTERN.test(text)) {
    throw new ImportError('This is a web page or XML. Open it in Excel and save it as XLSX.');
  }
  return [{name: file.name, rows: parseDelimitedText(text)}];
};

// Exports write ="00420" or '00420 so that a spreadsheet keeps the leading zeros.
const cleanCell = cell =>
  cell
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[\u00A0\u202F]/g, ' ')
    .trim()
    .replace(/^="(.*)"$|^'(?=\d)/, '$1');

const cleanRows = rows =>
  rows
    .map(({line, cells}) => ({line, cells: cells.map(cleanCell)}))
    .filter(({cells}) => !RULE_PATTERN.test(cells.join('')));

/**
 * Resolves to the non-empty sheets of a picked text, Excel or Tally file, each `{name, rows}`. A
 * row is `{line, cells}` with trimmed text cells. Blank rows and ruled lines are left out.
 *
 * @param {{files: object, sendRequest: Function}} services
 */
export const readTableFile = async (file, services) => {
  if (file.size > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new ImportError(`This file is too large. The limit is ${MAX_FILE_MEGABYTES} MB.`);
  }
  const sheets = (await readSheets(file, services))
    .map(({name, rows}) => ({name, rows: cleanRows(rows)}))
    .filter(({rows}) => rows.length > 0);
  if (sheets.length === 0) {
    throw new ImportError('This file is empty.');
  }
  if (sheets.some(({rows}) => rows.length > MAX_ROW_COUNT + MAX_TITLE_ROW_COUNT)) {
    throw new ImportError(
      `An import takes up to ${formatNumber(MAX_ROW_COUNT)} rows. Split the file.`,
    );
  }
  return sheets;
};
