import {useWatch} from 'react-hook-form';
import ChoiceField from '../../../components/forms/ChoiceField';
import QuantityStepper from '../../../components/forms/QuantityStepper';
import {UNITS} from '../../../utils/gstCodes';
import {formatQuantity} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {listUnitOptions, toBaseQty} from '../../../utils/units';
import {DECIMAL_FORMATS, validateDecimal} from '../../../utils/validation';

/** The `qty` of `item`, and its `uom` when the item has alternate units. */
const ItemQuantityFields = ({item, caption, isPositive}) => {
  const [qtyText, uom] = useWatch({name: ['qty', 'uom']});
  const convertedQty = uom !== item.uom && toBaseQty(item, qtyText, uom);
  const unitCaption = convertedQty ? formatQuantity(convertedQty, item.uom) : UNITS[uom].symbol;

  const validateBaseQty = text => {
    const baseQty = toBaseQty(item, text, uom).toFixed();
    const error = validateDecimal(baseQty, DECIMAL_FORMATS.quantity);
    return error && `That makes ${baseQty} ${UNITS[item.uom].symbol}. ${error}`;
  };

  return (
    <>
      <QuantityStepper
        name="qty"
        isPositive={isPositive}
        validate={validateBaseQty}
        caption={joinDetails(unitCaption, caption)}
      />
      {item.alternate_units.length > 0 && (
        <ChoiceField name="uom" label="Unit" isLabelHidden options={listUnitOptions(item)} />
      )}
    </>
  );
};

export default ItemQuantityFields;
