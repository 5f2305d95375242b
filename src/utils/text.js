const DETAIL_SEPARATOR = ' · ';

/** Joins the non-empty parts of a context line: "BO-6204 · HSN 8482". */
export const joinDetails = (...parts) => parts.filter(Boolean).join(DETAIL_SEPARATOR);

/** Splits a context line after each separator, so the parts still add up to `text`. */
export const splitDetails = text =>
  text
    .split(DETAIL_SEPARATOR)
    .map((part, index, parts) => (index < parts.length - 1 ? part + DETAIL_SEPARATOR : part));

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
