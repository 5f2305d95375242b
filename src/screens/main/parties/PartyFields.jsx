import {useWatch} from 'react-hook-form';
import Columns from '../../../components/Columns';
import MenuSections from '../../../components/MenuSections';
import AddressFields from '../../../components/forms/AddressFields';
import ChoiceField from '../../../components/forms/ChoiceField';
import CollapsibleSection from '../../../components/forms/CollapsibleSection';
import ContactFields from '../../../components/forms/ContactFields';
import ContactListFields from '../../../components/forms/ContactListFields';
import DecimalField from '../../../components/forms/DecimalField';
import GstinField from '../../../components/forms/GstinField';
import RepeatedFields from '../../../components/forms/RepeatedFields';
import SwitchField from '../../../components/forms/SwitchField';
import TextField from '../../../components/forms/TextField';
import {toOptions} from '../../../utils/collections';
import {GST_CATEGORY_LABELS, PARTY_TYPE_LABELS} from '../../../utils/parties';
import {validatePan} from '../../../utils/validation';

const REGISTERED_CATEGORY_OPTIONS = ['regular', 'composition', 'sez'].map(value => ({
  value,
  label: GST_CATEGORY_LABELS[value],
}));

const renderShippingAddressFields = namePrefix => (
  <>
    <TextField
      name={`${namePrefix}label`}
      label="Name of the place"
      placeholder="Plant 2"
      isRequired
    />
    <AddressFields namePrefix={namePrefix} />
  </>
);

const PartyFields = () => {
  const [gstin, stateCode] = useWatch({name: ['gstin', 'state_code']});
  const newAddress = {label: '', address: '', city: '', pincode: '', state_code: stateCode};

  return (
    <>
      <ChoiceField
        name="type"
        label="Kind of party"
        options={toOptions(PARTY_TYPE_LABELS)}
        isLabelHidden
      />
      <TextField name="name" label="Name" autoCapitalize="words" isRequired />
      <GstinField />
      {gstin.trim() ? (
        <ChoiceField
          name="gst_category"
          label="GST category"
          options={REGISTERED_CATEGORY_OPTIONS}
        />
      ) : null}
      <AddressFields />
      <ContactFields />
      <CollapsibleSection title="Terms and tax" summary="Credit, PAN, prices and TDS">
        <Columns>
          <DecimalField name="credit_days" label="Credit period" format="dayCount" />
          <DecimalField name="credit_limit" label="Credit limit" format="money" />
        </Columns>
        <TextField name="pan" label="PAN" autoCapitalize="characters" validate={validatePan} />
        <MenuSections menu="partyFormSections" />
      </CollapsibleSection>
      <CollapsibleSection summary="Reminders, other contacts, shipping addresses">
        <SwitchField
          name="sms_opt_in"
          label="SMS reminders"
          hint="Only if the party has agreed to them"
        />
        <SwitchField
          name="email_opt_in"
          label="E-mail reminders"
          hint="Only if the party has agreed to them"
        />
        <ContactListFields />
        <RepeatedFields
          name="shipping_addresses"
          entryLabel="Shipping address"
          addLabel="Add a shipping address"
          newEntry={newAddress}>
          {renderShippingAddressFields}
        </RepeatedFields>
      </CollapsibleSection>
    </>
  );
};

export default PartyFields;
