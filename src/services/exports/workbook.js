import {utils, write} from 'xlsx';
import {buildTotalRows, isBlankValue, isNumericColumn} from '../../utils/reportValues';
import {MS_PER_DAY} from '../../utils/timeUnits';
import {mapInBatches} from './batches';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const UNIX_EPOCH_SERIAL = 25_569;
const MAX_SHEET_NAME_LENGTH = 31;
const MAX_COLUMN_WIDTH = 50;

// Excel groups digits by the reader's locale, so these show lakhs on an Indian computer.
const NUMBER_FORMATS = {
  money: '#,##0.00',
  balance: '#,##0.00" Dr";#,##0.00" Cr";0.00',
  quantity: 'General',
};

// A cell of type "s" is never evaluated, so text such as "=1+1" needs no escaping.
const buildTextCell = value => ({t: 's', v: String(value)});

const buildCell = (value, column) => {
  if (isBlankValue(value)) {
    return null;
  }
  // A serial number, because the library would shift a Date by the device's time zone.
  if (column.type === 'date' && Date.parse(value)) {
    const serial = Date.parse(value) / MS_PER_DAY + UNIX_EPOCH_SERIAL;
    return {t: 'n', v: serial, z: 'd mmm yyyy'};
  }
  if (column.type === 'percent') {
    return {t: 'n', v: Number(value) / 100, z: '0.00%'};
  }
  return isNumericColumn(column)
    ? {t: 'n', v: Number(value), z: NUMBER_FORMATS[column.type]}
    : buildTextCell(value);
};

const measureColumn = (column, rows) => {
  const maxLength = rows.reduce(
    (length, row) => Math.max(length, String(row[column.key] ?? '').length),
    column.label.length,
  );
  const padding = isNumericColumn(column) ? 6 : 3;
  return {wch: Math.min(maxLength + padding, MAX_COLUMN_WIDTH)};
};

const buildWorksheet = async (sheet, onProgress) => {
  const {columns} = sheet;
  const rows = [...sheet.rows, ...buildTotalRows(sheet)];
  const buildCells = row => columns.map(column => buildCell(row[column.key], column));
  const worksheet = utils.aoa_to_sheet(
    [
      columns.map(column => buildTextCell(column.label)),
      ...(await mapInBatches(rows, buildCells, onProgress)),
    ],
    // The default keeps each cell as a property, and Hermes allows an object only 196,607.
    {dense: true},
  );
  worksheet['!cols'] = columns.map(column => measureColumn(column, rows));
  return worksheet;
};

const toSheetName = name => name.replace(/[\\/?*[\]:']/g, ' ').slice(0, MAX_SHEET_NAME_LENGTH);

/**
 * Resolves to the argument of `shareFile`. Each of `sheets` is `{name, columns, rows, totals}`, as
 * a report returns them. `fileName` has no extension. `onProgress` receives a fraction.
 */
export const buildWorkbookFile = async ({fileName, sheets, onProgress}) => {
  const workbook = utils.book_new();
  for (const [index, sheet] of sheets.entries()) {
    const worksheet = await buildWorksheet(sheet, fraction =>
      onProgress?.((index + fraction) / sheets.length),
    );
    utils.book_append_sheet(workbook, worksheet, toSheetName(sheet.name), true);
  }
  return {
    fileName: `${fileName}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
    base64: write(workbook, {type: 'base64', bookType: 'xlsx', bookSST: true, compression: true}),
  };
};
