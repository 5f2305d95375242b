import {useWatch} from 'react-hook-form';
import {STATE_OPTIONS} from '../../utils/gstCodes';
import {MAX_LENGTHS, validatePincode} from '../../utils/validation';
import Columns from '../Columns';
import SearchSelectField from './SearchSelectField';
import TextField from './TextField';

/** Edits `state_code`, `address`, `city` and `pincode`, optionally under a path such as "a.0.". */
const AddressFields = ({namePrefix = '', hasState = true}) => {
  // CGST rule 46 requires the address of a registered supplier and recipient on a tax invoice.
  const isAddressRequired = Boolean(useWatch({name: 'gstin'})?.trim()) && !namePrefix;
  return (
    <>
      {hasState && (
        <SearchSelectField
          name={`${namePrefix}state_code`}
          label="State"
          options={STATE_OPTIONS}
          isRequired
        />
      )}
      <TextField
        name={`${namePrefix}address`}
        label="Address"
        maxLength={MAX_LENGTHS.note}
        isRequired={isAddressRequired}
        multiline
      />
      <Columns>
        <TextField name={`${namePrefix}city`} label="City" autoCapitalize="words" />
        <TextField
          name={`${namePrefix}pincode`}
          label="PIN code"
          inputMode="numeric"
          validate={validatePincode}
        />
      </Columns>
    </>
  );
};

export default AddressFields;
