/** Joins the non-empty parts of a context line: "BO-6204 · HSN 8482". */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

const DATE_OR_TIME_PATTERN = /\b\d{1,2} [A-Z][a-z]{2}\b( \d{4})?|\d:\d{2} [ap]m/g;

/** Puts no-break spaces into each "8 Jan 2027" and "8:54 am" of `text`. */
export const preventDateWrapping = text =>
  text.replace(DATE_OR_TIME_PATTERN, match => match.replaceAll(' ', '\u00A0'));

/** Returns `text` in E.164 form, or null. A number without a country code is Indian. */
export const normalizePhone = text => {
  const compactText = text.replace(/[\s().-]/g, '');
  const indianNumber = compactText.match(/^(?:\+91|0091|91|0)?([1-9]\d{9})$/)?.[1];
  if (indianNumber) {
    return `+91${indianNumber}`;
  }
  return /^\+(?!91)[1-9]\d{7,14}$/.test(compactText) ? compactText : null;
};

/** "+919825000000" becomes "98250 00000". A foreign number is unchanged. */
export const formatPhone = phone => phone?.replace(/^\+91(\d{5})(\d{5})$/, '$1 $2') ?? '';

export const formatAddress = ({address, city, pincode}) =>
  [address, [city, pincode].filter(Boolean).join(' ')].filter(Boolean).join(', ');
