import {EXPORT_STATE_CODE, STATE_NAMES} from './gstCodes';

const RADIX = 36;

export const normalizeGstin = text => text.trim().toUpperCase();

/** Returns the state code that `text` starts with, or undefined. */
export const getGstinStateCode = text => {
  const stateCode = normalizeGstin(text).slice(0, 2);
  return stateCode in STATE_NAMES && stateCode !== EXPORT_STATE_CODE ? stateCode : undefined;
};

/** Returns the server's message for an unacceptable GSTIN, or undefined. */
export const findGstinError = (text, stateCode) => {
  if (!/^[0-9A-Z]{15}$/.test(normalizeGstin(text))) {
    return 'A GSTIN has 15 letters and digits.';
  }
  const gstinStateCode = getGstinStateCode(text);
  if (!gstinStateCode) {
    return 'A GSTIN starts with a valid state code.';
  }
  if (stateCode && gstinStateCode !== stateCode) {
    return `This GSTIN is registered in ${STATE_NAMES[gstinStateCode]}, not ${STATE_NAMES[stateCode]}.`;
  }
  return undefined;
};

/** The 15th character is a Luhn check character in base 36. */
export const hasValidCheckCharacter = text => {
  let sum = 0;
  [...normalizeGstin(text)].forEach((character, index) => {
    const product = parseInt(character, RADIX) * (index % 2 === 0 ? 1 : 2);
    sum += Math.floor(product / RADIX) + (product % RADIX);
  });
  return sum % RADIX === 0;
};
