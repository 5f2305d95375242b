import {formatRate, groupDigits} from '../../utils/numberFormat';

const UNGROUPED_AMOUNT_PATTERN = /^-?[1-9]\d{3,15}(\.\d+)?$/;

const isOneCharacterLonger = (text, otherText) =>
  text.length === otherText.length + 1 &&
  text.split('').some((_, index) => text.slice(0, index) + text.slice(index + 1) === otherText);

/** "64.5" becomes "64.50". The field's `prefix` supplies the rupee sign. */
export const formatRatePlaceholder = rate =>
  rate === null || rate === undefined ? '' : formatRate(rate).replace('₹', '');

/** The `mask` of a TextField that shows an amount in Indian digit groups. */
export const AMOUNT_MASK = {
  formatText: text => (UNGROUPED_AMOUNT_PATTERN.test(text) ? groupDigits(text) : text),

  // A keystroke drops the commas of `formatText`. A paste keeps its own, so "1,5" fails validation.
  parseEdit: (editedText, formattedText) =>
    isOneCharacterLonger(editedText, formattedText) ||
    isOneCharacterLonger(formattedText, editedText)
      ? editedText.replaceAll(',', '')
      : editedText,
};
