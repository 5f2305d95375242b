import {useFormContext, useWatch} from 'react-hook-form';
import ChipGroup from '../../../../components/ChipGroup';
import AddressFields from '../../../../components/forms/AddressFields';
import SwitchField from '../../../../components/forms/SwitchField';
import TextField from '../../../../components/forms/TextField';

/** A ship-to address: one of the party's `savedAddresses`, or typed for this document. */
const ShippingFields = ({savedAddresses = []}) => {
  const {setValue} = useFormContext();
  const [hasShippingAddress, label] = useWatch({
    name: ['has_shipping_address', 'shipping_address.label'],
  });

  const handleSavedAddress = index =>
    setValue('shipping_address', {...savedAddresses[index]}, {shouldValidate: true});

  return (
    <>
      <SwitchField name="has_shipping_address" label="Ship to another address" />
      {hasShippingAddress && savedAddresses.length > 0 && (
        <ChipGroup
          label="Saved addresses"
          options={savedAddresses.map((address, index) => ({value: index, label: address.label}))}
          value={savedAddresses.findIndex(address => address.label === label)}
          onChange={handleSavedAddress}
        />
      )}
      {hasShippingAddress && (
        <>
          <TextField name="shipping_address.label" label="Ship to" autoCapitalize="words" />
          <AddressFields namePrefix="shipping_address." />
        </>
      )}
    </>
  );
};

export default ShippingFields;
