import {useState} from 'react';
import {useDispatch} from 'react-redux';
import Columns from '../../components/Columns';
import Section from '../../components/Section';
import AccountingFields from '../../components/forms/AccountingFields';
import AddressFields from '../../components/forms/AddressFields';
import ChoiceField from '../../components/forms/ChoiceField';
import FormScreen from '../../components/forms/FormScreen';
import GstinField from '../../components/forms/GstinField';
import TextField from '../../components/forms/TextField';
import {useGstinConfirmation} from '../../hooks/useGstinConfirmation';
import {useRequestForm} from '../../hooks/useRequestForm';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import {createCompany} from '../../redux/thunks/account';
import {toOptions} from '../../utils/collections';
import {getBusinessDate} from '../../utils/dates';
import {generateId} from '../../utils/ids';
import {STORE_TYPE_LABELS} from '../../utils/stock';

const getStatutoryYearStart = () => {
  const today = getBusinessDate();
  const year = Number(today.slice(0, 4));
  return `${today >= `${year}-04-01` ? year : year - 1}-04-01`;
};

const getDefaultValues = () => ({
  id: generateId(),
  name: '',
  gstin: '',
  state_code: '',
  address: '',
  city: '',
  pincode: '',
  fy_start: getStatutoryYearStart(),
  valuation: 'FIFO',
  branch: {name: 'Main branch'},
  location: {name: 'Main store', type: 'warehouse'},
});

const CompanySetupScreen = () => {
  const dispatch = useDispatch();
  const confirmGstin = useGstinConfirmation();
  const [defaultValues] = useState(getDefaultValues);
  const {form, handleSubmit} = useRequestForm({
    defaultValues,
    onSubmit: async body => {
      if (await confirmGstin(body.gstin)) {
        await dispatch(createCompany(body));
      }
    },
  });
  useUnsavedChangesGuard(form.formState.isDirty);

  return (
    <FormScreen
      title="Set up your company"
      subtitle="These details go on your invoices"
      editor={{form, handleSave: handleSubmit}}
      saveLabel="Create company">
      <TextField name="name" label="Company name" autoCapitalize="words" isRequired />
      <GstinField />
      <AddressFields />
      <Section title="Accounts">
        <AccountingFields />
      </Section>
      <Section title="Where you keep stock">
        <Columns>
          <TextField name="branch.name" label="First branch" isRequired />
          <TextField name="location.name" label="First location" isRequired />
        </Columns>
        <ChoiceField
          name="location.type"
          label="Kind of location"
          options={toOptions(STORE_TYPE_LABELS)}
        />
      </Section>
    </FormScreen>
  );
};

export default CompanySetupScreen;
