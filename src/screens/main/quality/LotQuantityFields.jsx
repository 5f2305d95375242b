import {useEffect, useRef} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import Columns from '../../../components/Columns';
import Section from '../../../components/Section';
import DecimalField from '../../../components/forms/DecimalField';
import {ZERO, parseDecimal, sumDecimals} from '../../../utils/decimal';
import {formatNumber, formatQuantity} from '../../../utils/numberFormat';

const LotQuantityFields = ({waitingQty, uom}) => {
  const {getValues, setValue} = useFormContext();
  const rejectedQty = parseDecimal(useWatch({name: 'rejected_qty'})) ?? ZERO;
  const remainderText = rejectedQty.lt(waitingQty) ? waitingQty.minus(rejectedQty).toFixed() : '0';
  const lastRemainderRef = useRef(remainderText);
  const waitingText = uom ? formatQuantity(waitingQty, uom) : formatNumber(waitingQty);

  // Accepted follows Rejected, until the user types a smaller lot.
  useEffect(() => {
    if (getValues('accepted_qty') === lastRemainderRef.current) {
      setValue('accepted_qty', remainderText);
      lastRemainderRef.current = remainderText;
    }
  }, [getValues, setValue, remainderText]);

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
