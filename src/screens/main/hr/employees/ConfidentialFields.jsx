import {useSelector} from 'react-redux';
import Card from '../../../../components/Card';
import CollapsibleSection from '../../../../components/forms/CollapsibleSection';
import DateField from '../../../../components/forms/DateField';
import SearchSelectField from '../../../../components/forms/SearchSelectField';
import SelectField from '../../../../components/forms/SelectField';
import SwitchField from '../../../../components/forms/SwitchField';
import TextField from '../../../../components/forms/TextField';
import {selectUsers} from '../../../../redux/selectors/company';
import {toRecordOptions} from '../../../../utils/collections';
import {STATE_OPTIONS} from '../../../../utils/gstCodes';
import {createPatternValidator, validateIfsc, validatePan} from '../../../../utils/validation';

const PT_STATE_OPTIONS = [{value: '', label: 'None'}, ...STATE_OPTIONS];

const validateUan = createPatternValidator(/^\d{12}$/, 'A UAN has 12 digits.');
const validateEsiNumber = createPatternValidator(/^\d{10}$/, 'An ESI number has 10 digits.');
const validateAccountNumber = createPatternValidator(
  /^[\dA-Z]{6,20}$/i,
  'An account number has 6 to 20 digits.',
);

const validateBirthDate = (date, {doj}) =>
  date < doj ? undefined : 'The date of birth must be before joining.';

/** The fields that need `employee.view_pay`. */
const ConfidentialFields = ({otherEmployees}) => {
  const linkedUserIds = new Set(otherEmployees.map(employee => employee.user_id));
  const users = useSelector(selectUsers).filter(user => !linkedUserIds.has(user.id));

  return (
    <>
      <Card>
        <SwitchField name="pf" label="PF" hint="Deduct provident fund" />
        <SwitchField name="esi" label="ESI" hint="Deduct while pay is within the ESI limit" />
      </Card>
      <SelectField
        name="user_id"
        label="Signs in as"
        hint="This user can punch, apply for leave and see the payslips."
        options={[{value: '', label: 'No sign-in'}, ...toRecordOptions(users)]}
      />
      <CollapsibleSection
        title="Statutory details"
        summary="Professional tax, UAN, ESI number, PAN">
        <SearchSelectField
          name="pt_state"
          label="Professional tax state"
          options={PT_STATE_OPTIONS}
        />
        <DateField name="date_of_birth" label="Date of birth" validate={validateBirthDate} />
        <TextField name="uan" label="UAN" inputMode="numeric" validate={validateUan} />
        <TextField
          name="esi_number"
          label="ESI number"
          inputMode="numeric"
          validate={validateEsiNumber}
        />
        <TextField name="pan" label="PAN" autoCapitalize="characters" validate={validatePan} />
      </CollapsibleSection>
      <CollapsibleSection title="Bank account" summary="For salary transfers">
        <TextField name="bank_name" label="Bank" autoCapitalize="words" />
        <TextField
          name="bank_account_number"
          label="Account number"
          inputMode="numeric"
          validate={validateAccountNumber}
        />
        <TextField
          name="bank_ifsc"
          label="IFSC"
          autoCapitalize="characters"
          validate={validateIfsc}
        />
      </CollapsibleSection>
    </>
  );
};

export default ConfidentialFields;
