import {GST_RATE_OPTIONS, STATE_NAMES, UNITS} from '../../../utils/gstCodes';
import {ImportError} from '../ImportError';
import {parseAmount} from '../numberCells';
import {createChoiceParser, normalizeWord, parseDigits, parseNumber} from './cells';

const UNIT_SPELLINGS = {
  NOS: ['No', 'Number', 'Pc', 'Each', 'Ea'],
  MTR: ['Meter'],
  LTR: ['Liter', 'Lt', 'Lit'],
  GMS: ['Gm', 'Gramme'],
  MTS: ['Metric ton'],
  PAC: ['Packet', 'Pkt'],
  DOZ: ['Dz', 'Dzn'],
  SQM: ['Sq mtr', 'Square meter'],
  OTH: ['Other'],
};

// prettier-ignore
const STATE_SPELLINGS = {
  '01': ['JK', 'J&K'], '02': ['HP'], '03': ['PB'], '04': ['CH'], '05': ['UK', 'Uttaranchal'],
  '06': ['HR'], '07': ['DL', 'New Delhi'], '08': ['RJ'], '09': ['UP'], 10: ['BR'], 11: ['SK'],
  12: ['AR'], 13: ['NL'], 14: ['MN'], 15: ['MZ'], 16: ['TR'], 17: ['ML'], 18: ['AS'], 19: ['WB'],
  20: ['JH'], 21: ['OD', 'OR', 'Orissa'], 22: ['CG', 'Chattisgarh'], 23: ['MP'],
  24: ['GJ', 'Gujrat'], 26: ['DN', 'DD', 'Daman and Diu', 'Dadra and Nagar Haveli'], 27: ['MH'],
  29: ['KA'], 30: ['GA'], 31: ['LD'], 32: ['KL'], 33: ['TN'], 34: ['PY', 'Pondicherry'],
  35: ['AN', 'Andaman and Nicobar'], 36: ['TS', 'TG'], 37: ['AP'], 38: ['LA'],
};

const UNTAXED_TREATMENTS = new Map([
  ['exempt', 'exempt'],
  ['exempted', 'exempt'],
  ['nilrated', 'nil_rated'],
  ['nongst', 'non_gst'],
]);

const UNREGISTERED_PATTERN = /^(urd|urp|unregistered|consumer|no|none|0)$/;
const QUANTITY_WITH_UNIT_PATTERN = /^(.*\d)\s*([a-z][a-z. ]*)$/i;

const parseUnitName = createChoiceParser(
  Object.fromEntries(
    Object.entries(UNITS).map(([code, {name, symbol}]) => [
      code,
      [name, name.replace(/s$/, ''), symbol, ...(UNIT_SPELLINGS[code] ?? [])],
    ]),
  ),
  'a GST unit. Use one such as NOS, KGS or MTR, or OTH for any other',
);

/** Returns a unit quantity code for "Nos.", "Kilograms" or "KGS-KILOGRAMS". */
export const parseUnit = text => parseUnitName(text.replace(/^([A-Z]{3})-.+|\(.*\)$/, '$1'));

/** Parses "12" or "12 kg" into `{qty, uom}`. */
export const parseQuantity = text => {
  const [, qtyText = text, unitText] = text.match(QUANTITY_WITH_UNIT_PATTERN) ?? [];
  return {qty: parseNumber(qtyText), uom: unitText && parseUnit(unitText)};
};

export const parseState = createChoiceParser(
  Object.fromEntries(
    Object.entries(STATE_NAMES).map(([code, name]) => [
      code,
      [name, code + name, name + code, String(Number(code)), ...(STATE_SPELLINGS[code] ?? [])],
    ]),
  ),
  'a state',
);

/** Every HSN code has an even length, so an odd one has lost its leading zero. */
export const parseHsn = text => {
  const digits = parseDigits(text);
  return digits.length % 2 === 1 ? `0${digits}` : digits;
};

export const parseGstin = text =>
  UNREGISTERED_PATTERN.test(normalizeWord(text)) ? undefined : parseDigits(text).toUpperCase();

const isGstRate = rate => GST_RATE_OPTIONS.some(({value}) => rate.eq(value));

/** Parses "18%", "GST@18%", "Exempt" or 0.18, which is how a spreadsheet stores 18%. */
export const parseGst = text => {
  const treatment = UNTAXED_TREATMENTS.get(normalizeWord(text));
  if (treatment) {
    return {gst_rate: '0', gst_treatment: treatment};
  }
  const number = parseAmount(text.replace(/i?gst|@|%|none/gi, ''));
  if (!number) {
    return undefined;
  }
  const rate = (text.includes('%') ? [number] : [number, number.times(100)]).find(isGstRate);
  if (!rate) {
    throw new ImportError(`"${text}" is not a GST rate.`);
  }
  return {gst_rate: rate.toFixed()};
};
