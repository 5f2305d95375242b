import {useWatch} from 'react-hook-form';
import Columns from '../../../components/Columns';
import Section from '../../../components/Section';
import DecimalField from '../../../components/forms/DecimalField';
import {useSuggestedValue} from '../../../hooks/useSuggestedValue';
import {ZERO, parseDecimal, sumDecimals} from '../../../utils/decimal';
import {formatNumber, formatQuantity} from '../../../utils/numberFormat';

const LotQuantityFields = ({waitingQty, uom}) => {
  const rejectedQty = parseDecimal(useWatch({name: 'rejected_qty'})) ?? ZERO;
  const remainderText = rejectedQty.lt(waitingQty) ? waitingQty.minus(rejectedQty).toFixed() : '0';
  const waitingText = uom ? formatQuantity(waitingQty, uom) : formatNumber(waitingQty);

  useSuggestedValue('accepted_qty', remainderText);

  const validateLot = (text, values) => {
    const lotQty = sumDecimals([text, values.rejected_qty].map(parseDecimal));
    if (lotQty.gt(waitingQty)) {
      return `Accepted plus rejected cannot exceed ${waitingText}.`;
    }
    return lotQty.gt(0) ? undefined : 'Enter an accepted or a rejected quantity.';
  };

  return (
    <Section title={`${waitingText} waiting for QC`}>
      <Columns>
        <DecimalField
          name="accepted_qty"
          label="Accepted"
          format="quantity"
          validate={validateLot}
          isRequired
        />
        <DecimalField name="rejected_qty" label="Rejected" format="quantity" />
      </Columns>
    </Section>
  );
};

export default LotQuantityFields;
