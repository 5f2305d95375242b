import {MS_PER_DAY} from '../../utils/timeUnits';
import {ImportError} from './ImportError';

// Hermes parses only ISO dates, so every other spelling is taken apart here.

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const CENTURY_PIVOT = 70;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

const SERIAL_PATTERN = /^[2-6]\d{4}(\.\d+)?$/;
const TIME_PATTERN = /^(\d{1,2})[:.](\d{2})(?::(\d{2})(?:\.\d+)?)?\s*(?:([ap])\.?m\.?)?$/i;
const TRAILING_TIME_PATTERN =
  /[\sT,]+(\d{1,2}:\d{2}[\d:.]*(?:\s*[ap]\.?m\.?)?)(?:\s*IST|\+05:?30)?$/i;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[\s,.]+/;
const NUMERIC_DATE_PATTERN = /^(\d{1,2})[-/. ](\d{1,2})[-/. ]\d{2}/;
const COMPACT_DATE_PATTERN = /^((?:19|20)\d{2})([01]\d)(\d{2})$/;

const padNumber = number => String(number).padStart(2, '0');

/** Converts a spreadsheet's day number to ISO text, and returns other text unchanged. */
const expandSerial = text => {
  if (!SERIAL_PATTERN.test(text)) {
    return text;
  }
  const elapsedMs = Math.round((Number(text) * MS_PER_DAY) / 1000) * 1000;
  return new Date(SERIAL_EPOCH_MS + elapsedMs).toISOString().slice(0, text.includes('.') ? 19 : 10);
};

const splitDate = text =>
  text
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3')
    .replace(/^(\d{2})(\d{2}(?=\d{4})|[a-z]{3})(\d+)$/, '$1-$2-$3')
    .split(/[-/.,'\s]+/);

/** Returns `[year, month, day]` as text. */
const orderParts = ([first, second, third], dateOrder) => {
  if (/^\d{4}$/.test(first)) {
    return [first, second, third];
  }
  const isMonthFirst = /^[a-z]/.test(first) || (dateOrder === 'month_first' && /^\d/.test(second));
  return isMonthFirst ? [third, first, second] : [third, second, first];
};

const parseMonth = text =>
  text.length < 3 ? Number(text) : MONTH_NAMES.findIndex(name => name.startsWith(text)) + 1;

const parseYear = text =>
  Number(text.length === 2 ? `${Number(text) < CENTURY_PIVOT ? 20 : 19}${text}` : text);

/** Returns "YYYY-MM-DD", or null if `text` is not a date. A time after the date is ignored. */
export const findDate = (text, dateOrder = 'day_first') => {
  const parts = splitDate(expandSerial(text).replace(TRAILING_TIME_PATTERN, ''));
  if (parts.length !== 3) {
    return null;
  }
  const [yearText, monthText, dayText] = orderParts(parts, dateOrder);
  const [year, month, day] = [parseYear(yearText), parseMonth(monthText), Number(dayText)];
  const date = new Date(Date.UTC(year, month - 1, day));
  const isValid =
    year >= 1900 && year < 2100 && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isValid ? `${year}-${padNumber(month)}-${padNumber(day)}` : null;
};

/** As `findDate`, but throws an ImportError. */
export const parseDate = (text, dateOrder) => {
  const date = findDate(text, dateOrder);
  if (!date) {
    throw new ImportError(text ? `"${text}" is not a date.` : 'The date is missing.');
  }
  return date;
};

/** Returns "HH:mm:ss" from a time, or from a date with a time. Throws an ImportError. */
export const parseTime = text => {
  const timeText = expandSerial(text).match(TRAILING_TIME_PATTERN)?.[1] ?? text;
  const [, hour, minute, second = '00', meridiem] = timeText.match(TIME_PATTERN) ?? [];
  if (!(Number(hour) <= (meridiem ? 12 : 23) && Number(minute) < 60 && Number(second) < 60)) {
    throw new ImportError(text ? `"${text}" is not a time.` : 'The time is missing.');
  }
  const offsetHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  return `${padNumber(meridiem ? (hour % 12) + offsetHours : hour)}:${minute}:${second}`;
};

/**
 * Decides one order for all of a file's dates. It is day first unless only month first fits.
 * `isAmbiguous` is true when both orders fit and they give different dates.
 */
export const detectDateOrder = texts => {
  const matches = texts.map(text => text.match(NUMERIC_DATE_PATTERN)).filter(Boolean);
  const needsDayFirst = matches.some(([, first]) => Number(first) > 12);
  const monthFirstCount = matches.filter(([, , second]) => Number(second) > 12).length;
  // One such date among many is more likely a typing error, which must not move the others.
  const isMonthFirst = !needsDayFirst && monthFirstCount > 1;
  return {
    dateOrder: isMonthFirst ? 'month_first' : 'day_first',
    isAmbiguous: !needsDayFirst && !isMonthFirst && matches.some(match => match[1] !== match[2]),
  };
};
