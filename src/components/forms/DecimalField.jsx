import {DECIMAL_FORMATS, validateDecimal} from '../../utils/validation';
import TextField from './TextField';
import {AMOUNT_MASK} from './amountMask';

const RUPEE_PROPS = {prefix: '₹', mask: AMOUNT_MASK};

const FORMAT_PROPS = {
  money: RUPEE_PROPS,
  rate: RUPEE_PROPS,
  unitCost: RUPEE_PROPS,
  percent: {suffix: '%'},
  dayCount: {suffix: 'days'},
};

const getInputMode = (format, isSigned) => {
  // The decimal keypad on iOS has no minus sign.
  if (isSigned) {
    return 'text';
  }
  return DECIMAL_FORMATS[format].decimalPlaces > 0 ? 'decimal' : 'numeric';
};

/** `format` is a key of DECIMAL_FORMATS. The value is text: convert it with `toRequestDecimal`. */
const DecimalField = ({format, isPositive, isSigned, validate, ...props}) => (
  <TextField
    inputMode={getInputMode(format, isSigned)}
    selectTextOnFocus
    validate={(text, formValues) =>
      validateDecimal(text, {...DECIMAL_FORMATS[format], isPositive, isSigned}) ??
      validate?.(text, formValues)
    }
    {...FORMAT_PROPS[format]}
    {...props}
  />
);

export default DecimalField;
