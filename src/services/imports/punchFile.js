import {addDays, formatDate, getBusinessDate} from '../../utils/dates';
import {MAX_LENGTHS} from '../../utils/validation';
import {ImportError} from './ImportError';
import {detectDateOrder, findDate, parseDate, parseTime} from './dateCells';
import {parseRows} from './parseRows';

const BUSINESS_OFFSET = '+05:30';
// A device whose battery has failed restarts its clock on this date or earlier.
const CLOCK_RESET_DATE = '2000-01-01';

const TIME_TOKEN_PATTERN = /\d[\d:.]*(?:\s*[ap]\.?m\b)?/gi;
const BRACKETED_TEXT_PATTERN = /\(.*?\)/g;
const ZERO_TIME_PATTERN = /^0?0:00(:00)?$/;
const NUMBERED_HEADING_PATTERN = /^(punch|in|out)?[\s_]*(time)?[\s_-]*\d+$/i;
const DATE_LABEL_PATTERN = /^(attendance )?date\b[\s:]*/i;
const NO_OUT_PUNCH_PATTERN = /no\s*out\s*punch/i;

/** Returns the cells of a row that hold its punches, in order. */
const listTimeCells = ({values, cells}, {headings, mapping: {columns}}) => {
  const {punchTimes, inTime, outTime} = values;
  const lastMappedIndex = Math.max(...Object.values(columns));
  const furtherCells = cells.filter(
    (cell, index) =>
      index > lastMappedIndex &&
      (headings[index] ? NUMBERED_HEADING_PATTERN.test(headings[index]) : cell.includes(':')),
  );
  if (punchTimes) {
    return [punchTimes, ...furtherCells];
  }
  // Reports print 00:00 twice for an absence, and the shift's end for a missing out-punch.
  if (ZERO_TIME_PATTERN.test(inTime) && ZERO_TIME_PATTERN.test(outTime)) {
    return [];
  }
  const hasNoOutPunch = outTime && cells.some(cell => NO_OUT_PUNCH_PATTERN.test(cell));
  return [inTime, hasNoOutPunch ? '' : outTime, ...furtherCells].filter(Boolean);
};

// Digits alone are an id here, although `findDate` takes some as a spreadsheet's day number.
const isDateText = text =>
  /\D/.test(text) && Boolean(findDate(text) ?? findDate(text, 'month_first'));

/**
 * Returns the date text of a row such as "Attendance Date :, 01-Dec-2026", or undefined for another
 * row. A label without a readable date gives "", so that its block cannot inherit the last date.
 */
const findBlockDateText = ({cells}) =>
  cells.map(cell => cell.replace(DATE_LABEL_PATTERN, '')).find(isDateText) ??
  (cells.some(cell => DATE_LABEL_PATTERN.test(cell)) ? '' : undefined);

/** In a report with a block per date, gives each row its block's date and drops the headings. */
const applyBlockDates = table => {
  let date = table.titleRows.map(findBlockDateText).findLast(text => text !== undefined) ?? '';
  return table.rows.flatMap(row => {
    const hasTimes = listTimeCells(row, table).some(cell => /\d:\d/.test(cell));
    const blockDate = hasTimes ? undefined : findBlockDateText(row);
    date = blockDate ?? date;
    return blockDate === undefined ? {...row, values: {...row.values, date}} : [];
  });
};

/** Returns "YYYY-MM-DDTHH:mm:ss" for each time. One before its predecessor is on the next day. */
const parseTimeCells = (timeCells, dateText, dateOrder) => {
  const dateTimes = [];
  for (const cell of timeCells) {
    const ownDate = findDate(cell, dateOrder);
    const timeTexts = ownDate
      ? [cell]
      : cell.replace(BRACKETED_TEXT_PATTERN, '').match(TIME_TOKEN_PATTERN);
    for (const time of (timeTexts ?? []).map(text => parseTime(text.replace(/[:.]$/, '')))) {
      const [previousDate, previousTime] = dateTimes.at(-1)?.split('T') ?? [];
      const date = previousDate ?? ownDate ?? parseDate(dateText, dateOrder);
      dateTimes.push(`${ownDate ?? (time < previousTime ? addDays(date, 1) : date)}T${time}`);
    }
  }
  return dateTimes;
};

const parseDeviceUserId = text => {
  if (!text || text.length > MAX_LENGTHS.code) {
    throw new ImportError(text ? 'The device ID is too long.' : 'The device ID is missing.');
  }
  // A spreadsheet may save the number 12 as 12.0.
  return text.replace(/^(\d+)\.0+$/, '$1');
};

const validatePunchDate = (date, today) => {
  if (date > today || date <= CLOCK_RESET_DATE) {
    throw new ImportError(`A punch cannot be dated ${formatDate(date)}. Check the device's clock.`);
  }
};

const findWarning = ({punchTimes, inTime, outTime}) => {
  if (punchTimes || !/\d/.test(outTime)) {
    return undefined;
  }
  if (!/\d/.test(inTime)) {
    return "There is no in time, so the out time is read as on this row's date.";
  }
  return ZERO_TIME_PATTERN.test(inTime) === ZERO_TIME_PATTERN.test(outTime)
    ? undefined
    : '00:00 is read as a punch at midnight.';
};

/** Converts a table of PUNCH_FIELDS to records of `{deviceUserId, timestamps}`. */
export const parsePunchTable = table => {
  const {columns} = table.mapping;
  const hasDateColumn = 'date' in columns;
  const hasTimeColumn = ['punchTimes', 'inTime', 'outTime'].some(key => key in columns);
  if (!hasDateColumn && !hasTimeColumn) {
    throw new ImportError('Choose the columns for the date and the punch times.');
  }
  const rows = hasDateColumn ? table.rows : applyBlockDates(table);
  const hasBlockDates = !hasDateColumn && rows.some(row => row.values.date);
  const {dateOrder} = hasBlockDates ? detectDateOrder(rows.map(row => row.values.date)) : table;
  const today = getBusinessDate();

  const parseRow = row => {
    const {deviceUserId, date} = row.values;
    const timeCells = listTimeCells(row, table);
    const dateTimes =
      hasTimeColumn || timeCells.length > 0 || !date
        ? parseTimeCells(timeCells, date, dateOrder)
        : [`${parseDate(date, dateOrder)}T${parseTime(date)}`];
    dateTimes.forEach(dateTime => validatePunchDate(dateTime.slice(0, 10), today));
    return dateTimes.length > 0
      ? {
          deviceUserId: parseDeviceUserId(deviceUserId),
          timestamps: dateTimes.map(dateTime => dateTime + BUSINESS_OFFSET),
        }
      : null;
  };

  const warnings = rows
    .map(({line, values}) => ({line, message: findWarning(values)}))
    .filter(warning => warning.message);
  return {...parseRows(rows, parseRow), warnings};
};
