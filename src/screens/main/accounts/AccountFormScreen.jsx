import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import FormScreen from '../../../components/forms/FormScreen';
import SelectField from '../../../components/forms/SelectField';
import TextField from '../../../components/forms/TextField';
import {requireRecord} from '../../../components/requireRecord';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {createAccount, updateAccount} from '../../../redux/operations/accounts';
import {selectAccount} from '../../../redux/selectors/accounts';
import {ACCOUNT_GROUPS} from '../../../utils/accounts';
import {MAX_LENGTHS, validateIfsc} from '../../../utils/validation';

const GROUP_OPTIONS = Object.entries(ACCOUNT_GROUPS)
  .filter(([, group]) => !group.isControl)
  .map(([value, {label}]) => ({value, label}));

const toFormValues = account => ({
  name: account?.name ?? '',
  group: account?.group ?? '',
  bank_account_number: account?.bank_account_number ?? '',
  bank_ifsc: account?.bank_ifsc ?? '',
});

const toBody = ({name, group, bank_account_number, bank_ifsc}) => ({
  name: name.trim(),
  group,
  bank_account_number: group === 'bank' ? bank_account_number.trim() : '',
  bank_ifsc: group === 'bank' ? bank_ifsc.trim().toUpperCase() : '',
});

const AccountFormScreen = ({navigation, route}) => {
  const accountId = route.params?.accountId;
  const account = useSelector(state => selectAccount(state, accountId));
  const editor = useRecordForm({
    record: account,
    toFormValues,
    toBody,
    buildCreate: createAccount,
    buildUpdate: updateAccount,
    successMessage: 'Account saved',
    onCreated: id => navigation.replace('LedgerAccountDetail', {accountId: id}),
  });
  const group = useWatch({control: editor.form.control, name: 'group'});

  return (
    <FormScreen
      title={account ? 'Edit account' : 'New account'}
      editor={editor}
      saveLabel="Save account">
      <TextField name="name" label="Name" isRequired />
      {!account && (
        <SelectField
          name="group"
          label="Group"
          hint="Decides where it shows in the statements. It cannot be changed later."
          options={GROUP_OPTIONS}
          isRequired
        />
      )}
      {group === 'bank' && (
        <>
          <TextField
            name="bank_account_number"
            label="Account number"
            inputMode="numeric"
            maxLength={MAX_LENGTHS.code}
          />
          <TextField
            name="bank_ifsc"
            label="IFSC"
            autoCapitalize="characters"
            validate={validateIfsc}
          />
        </>
      )}
    </FormScreen>
  );
};

export default requireRecord(AccountFormScreen, {
  title: 'Edit account',
  idParam: 'accountId',
  selectRecord: selectAccount,
});
