import {toDecimal} from './decimal';

const SMALL_NUMBER_WORDS = [
  '',
  'One',
  'Two',
  'Three',
  'Four',
  'Five',
  'Six',
  'Seven',
  'Eight',
  'Nine',
  'Ten',
  'Eleven',
  'Twelve',
  'Thirteen',
  'Fourteen',
  'Fifteen',
  'Sixteen',
  'Seventeen',
  'Eighteen',
  'Nineteen',
];
const TENS_WORDS = [
  '',
  '',
  'Twenty',
  'Thirty',
  'Forty',
  'Fifty',
  'Sixty',
  'Seventy',
  'Eighty',
  'Ninety',
];
const SCALES = [
  {size: 10_000_000, word: 'Crore'},
  {size: 100_000, word: 'Lakh'},
  {size: 1000, word: 'Thousand'},
  {size: 100, word: 'Hundred'},
];

const listWords = integer => {
  const scale = SCALES.find(({size}) => integer >= size);
  if (scale) {
    const multiple = Math.floor(integer / scale.size);
    return [...listWords(multiple), scale.word, ...listWords(integer % scale.size)];
  }
  return integer < 20
    ? [SMALL_NUMBER_WORDS[integer]]
    : [TENS_WORDS[Math.floor(integer / 10)], SMALL_NUMBER_WORDS[integer % 10]];
};

const spellInteger = integer => listWords(integer).filter(Boolean).join(' ') || 'Zero';

/** "118000.50" becomes "Rupees One Lakh Eighteen Thousand and Fifty Paise Only". */
export const formatAmountInWords = amount => {
  const [rupees, paise] = toDecimal(amount).abs().toFixed(2).split('.').map(Number);
  const sign = toDecimal(amount).lt(0) ? 'Minus ' : '';
  const paiseText = paise > 0 ? ` and ${spellInteger(paise)} Paise` : '';
  return `${sign}Rupees ${spellInteger(rupees)}${paiseText} Only`;
};
