import {selectHeldValue} from '../../../redux/selectors/jobCards';
import {countDaysBetween, getBusinessDate} from '../../../utils/dates';
import {isCardOpen, listOutstandingLines} from '../../../utils/jobCards';

/** Returns the open ones among `cards`, their material's value, and the age of the oldest lot. */
export const summarizeHeldMaterial = (state, cards) => {
  const openCards = cards.filter(isCardOpen);
  const lines = listOutstandingLines(openCards.flatMap(card => card.out_lines));
  return {
    openCards,
    lines,
    value: selectHeldValue(state, openCards),
    ageInDays: lines.length > 0 ? countAgeInDays(lines[0]) : null,
  };
};

export const countAgeInDays = line =>
  countDaysBetween(line.original_challan_date, getBusinessDate());
