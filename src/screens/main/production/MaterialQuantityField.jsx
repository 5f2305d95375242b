import DecimalField from '../../../components/forms/DecimalField';
import {UNITS} from '../../../utils/gstCodes';

/** Edits the entry of `material` in the form's `quantities`. */
const MaterialQuantityField = ({material, ...props}) => (
  <DecimalField
    name={`quantities.${material.item_id}`}
    label={material.item_name}
    format="quantity"
    suffix={UNITS[material.uom].symbol}
    placeholder="0"
    {...props}
  />
);

export default MaterialQuantityField;
