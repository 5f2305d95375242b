const DETAIL_SEPARATOR = ' · ';
const MAX_UNBROKEN_PART_LENGTH = 18;
// A document number has at most 16 characters. A longer reference may not fit one line.
const MAX_CODE_LENGTH = 16;
const WORD_JOINER = '\u2060';

export const NO_BREAK_SPACE = '\u00a0';

/** Joins the non-empty parts of a context line: "BO-6204 · HSN 8482". */
export const joinDetails = (...parts) => parts.filter(Boolean).join(DETAIL_SEPARATOR);

/** Splits a context line after each separator. A no-break space keeps that with its part. */
export const splitDetails = text =>
  text
    .split(DETAIL_SEPARATOR)
    .map((part, index, parts) =>
      index < parts.length - 1 ? part + DETAIL_SEPARATOR.replace(' ', NO_BREAK_SPACE) : part,
    );

/** Puts no-break spaces in each short part after the first, so a line wraps between parts. */
export const preventBreaksInDetails = text =>
  text
    .split(DETAIL_SEPARATOR)
    .map((part, index) =>
      index === 0 || part.length > MAX_UNBROKEN_PART_LENGTH
        ? part
        : part.replaceAll(' ', NO_BREAK_SPACE),
    )
    .join(DETAIL_SEPARATOR);

/** Puts a word joiner after each hyphen and slash of a code, such as "HA-4", to keep it on one line. */
export const preventBreaksInCodes = text =>
  text?.replace(/[\w/-]+/g, word =>
    word.length <= MAX_CODE_LENGTH && /\d/.test(word)
      ? word.replace(/[/-]/g, `$&${WORD_JOINER}`)
      : word,
  );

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
