import {useWatch} from 'react-hook-form';
import {toOptions} from '../../utils/collections';
import {formatDate} from '../../utils/dates';
import {VALUATION_LABELS} from '../../utils/stock';
import Notice from '../Notice';
import ChoiceField from './ChoiceField';
import ChosenValueFrame from './ChosenValueFrame';
import SelectField from './SelectField';

const VALUATION_HINTS = {
  FIFO: 'The oldest stock is costed out first.',
  WAVG: 'Each unit costs the average of the stock at its location.',
  LIFO: 'The newest stock is costed out first.',
};

const listYearStartOptions = year =>
  Array.from({length: 12}, (_, index) => {
    const value = `${year}-${String(index + 1).padStart(2, '0')}-01`;
    return {value, label: formatDate(value, 'D MMMM')};
  });

/** Edits a company's `fy_start` and `valuation`, or shows the one that can no longer change. */
const AccountingFields = ({isYearFixed, isValuationFixed}) => {
  const [yearStart, valuation] = useWatch({name: ['fy_start', 'valuation']});
  return (
    <>
      {isYearFixed ? (
        <ChosenValueFrame
          label="Financial year starts"
          text={formatDate(yearStart, 'D MMMM')}
          icon="lock-outline"
          hint="Fixed, because documents have been numbered."
        />
      ) : (
        <SelectField
          name="fy_start"
          label="Financial year starts"
          options={listYearStartOptions(yearStart.slice(0, 4))}
          hint="GST and TDS years always run from April to March."
          isRequired
        />
      )}
      {isValuationFixed ? (
        <ChosenValueFrame
          label="Stock valuation"
          text={VALUATION_LABELS[valuation]}
          icon="lock-outline"
          hint="Fixed, because stock has moved."
        />
      ) : (
        <ChoiceField
          name="valuation"
          label="Stock valuation"
          options={toOptions(VALUATION_LABELS)}
          hint={`${VALUATION_HINTS[valuation]} This is fixed after the first stock entry.`}
        />
      )}
      {valuation === 'LIFO' && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message="Indian accounting standards do not accept LIFO for statutory accounts."
        />
      )}
    </>
  );
};

export default AccountingFields;
