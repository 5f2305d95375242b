import {useWatch} from 'react-hook-form';
import Card from '../../../components/Card';
import Columns from '../../../components/Columns';
import DecimalField from '../../../components/forms/DecimalField';
import SelectField from '../../../components/forms/SelectField';
import SwitchField from '../../../components/forms/SwitchField';
import {parseDecimal} from '../../../utils/decimal';
import {GST_RATE_OPTIONS, UNITS} from '../../../utils/gstCodes';
import {formatJobNumber, getBillingUnit, isOutward} from '../../../utils/jobCards';
import {formatQuantity, formatRate} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';

export const exceedsAgreedRate = (card, rateText) =>
  isOutward(card) && Boolean(parseDecimal(rateText)?.gt(card.rate_per_unit));

const JobBillLineFields = ({card, path, unbilledQty}) => {
  const isIncluded = useWatch({name: `${path}.isIncluded`});
  const uom = getBillingUnit(card);
  const unbilledText = formatQuantity(unbilledQty, uom);
  const agreedRate = card.rate_per_unit && formatRate(card.rate_per_unit);

  const validateQty = text =>
    parseDecimal(text).gt(unbilledQty) ? `Only ${unbilledText} left to bill.` : undefined;

  const validateRate = (text, values) =>
    exceedsAgreedRate(card, text) && !values.is_higher_rate_accepted
      ? `The agreed rate is ${agreedRate}.`
      : undefined;

  return (
    <Card>
      <SwitchField
        name={`${path}.isIncluded`}
        label={joinDetails(card.process, formatJobNumber(card))}
        hint={joinDetails(`${unbilledText} not billed`, agreedRate && `agreed at ${agreedRate}`)}
      />
      {isIncluded && (
        <>
          <Columns>
            <DecimalField
              name={`${path}.qty`}
              label="Quantity"
              format="quantity"
              suffix={UNITS[uom].symbol}
              validate={validateQty}
              isPositive
              isRequired
            />
            {agreedRate && (
              <DecimalField
                name={`${path}.rate`}
                label="Rate"
                format="rate"
                validate={validateRate}
                isRequired
              />
            )}
          </Columns>
          <SelectField
            name={`${path}.gst_rate`}
            label="GST"
            options={GST_RATE_OPTIONS}
            isRequired
          />
        </>
      )}
    </Card>
  );
};

export default JobBillLineFields;
