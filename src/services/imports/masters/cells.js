import {ImportError} from '../ImportError';
import {parseAmount} from '../numberCells';

// Each parser takes a cell that is not blank, and throws an ImportError if it cannot read it.

const EXPONENT_PATTERN = /^\d(\.\d+)?e\+\d+$/i;

export const normalizeWord = text =>
  text
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[^a-z0-9]/g, '');

/** Returns a parser from `{value: spellings}`. A spelling listed twice means the earlier value. */
export const createChoiceParser = (spellingsByValue, expectedText) => {
  const entries = Object.entries(spellingsByValue).flatMap(([value, spellings]) =>
    [value, ...spellings].map(spelling => [normalizeWord(spelling), value]),
  );
  const valuesBySpelling = new Map(entries.reverse());
  return text => {
    const word = normalizeWord(text);
    const value = valuesBySpelling.get(word) ?? valuesBySpelling.get(word.replace(/s$/, ''));
    if (!value) {
      throw new ImportError(`"${text}" is not ${expectedText}.`);
    }
    return value;
  };
};

const parseAnswer = createChoiceParser(
  {yes: ['Y', 'True', '1', 'Inclusive'], no: ['N', 'False', '0', 'Exclusive']},
  'Yes or No',
);

export const parseYesNo = text => parseAnswer(text) === 'yes';

export const parseText = text => text.replace(/\s+/g, ' ').normalize();

/** Parses an identifier, which a spreadsheet may have treated as a number. */
export const parseCode = text => {
  if (EXPONENT_PATTERN.test(text)) {
    throw new ImportError(
      `"${text}" has lost digits. Format the column as text and enter it again.`,
    );
  }
  return parseText(text).replace(/^(\d{4,})\.0+$/, '$1');
};

export const parseDigits = text => parseCode(text).replace(/[\s,.-]/g, '');

/** Takes the first of several phone numbers or e-mail addresses. */
export const parseContact = text => parseCode(text.split(/[,;/\n]/)[0].trim());

export const parseNumber = text => parseAmount(text)?.toFixed();

const createRoundingParser = decimalPlaces => text =>
  parseAmount(text)?.round(decimalPlaces).toFixed();

export const parseMoney = createRoundingParser(2);

export const parseRate = createRoundingParser(4);

export const parseUnitCost = createRoundingParser(6);

export const parsePercent = text => parseNumber(text.replace('%', ''));

export const parseDayCount = text => parseAmount(text.replace(/^net|days?$/gi, ''))?.toNumber();
