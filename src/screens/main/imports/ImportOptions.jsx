import {useSelector} from 'react-redux';
import ChoiceField from '../../../components/forms/ChoiceField';
import DateField from '../../../components/forms/DateField';
import Form from '../../../components/forms/Form';
import SelectField from '../../../components/forms/SelectField';
import TextField from '../../../components/forms/TextField';
import StoreField from '../../../components/pickers/StoreField';
import {selectUserBranches} from '../../../redux/selectors/company';
import {toOptions, toRecordOptions} from '../../../utils/collections';
import {PARTY_TYPE_LABELS} from '../../../utils/parties';
import {PRICE_LIST_SIDE_LABELS} from '../../../utils/priceLists';
import {MAX_LENGTHS} from '../../../utils/validation';

/** The choices, among `names`, that apply to every row of `table`. */
const ImportOptions = ({form, names, table}) => {
  const branches = useSelector(selectUserBranches);
  return (
    <Form form={form}>
      {names.includes('partyType') &&
        table.rows.some(({values}) => values.name && !values.type) && (
          <ChoiceField
            name="partyType"
            label="A party without a type is a"
            options={toOptions(PARTY_TYPE_LABELS)}
          />
        )}
      {names.includes('name') && (
        <TextField
          name="name"
          label="Price list name"
          hint="A list that has this name takes the new rates."
          maxLength={MAX_LENGTHS.name}
          isRequired
        />
      )}
      {names.includes('side') && (
        <ChoiceField name="side" label="Used for" options={toOptions(PRICE_LIST_SIDE_LABELS)} />
      )}
      {names.includes('branch_id') && branches.length > 1 && (
        <SelectField
          name="branch_id"
          label="Branch"
          options={toRecordOptions(branches)}
          isRequired
        />
      )}
      {names.includes('location_id') && <StoreField name="location_id" label="Stock is at" />}
      {names.includes('date') && <DateField name="date" label="Opening figures as on" isRequired />}
    </Form>
  );
};

export default ImportOptions;
