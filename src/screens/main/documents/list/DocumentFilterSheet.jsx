import {useForm} from 'react-hook-form';
import {useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import Columns from '../../../../components/Columns';
import Sheet from '../../../../components/Sheet';
import ChoiceField from '../../../../components/forms/ChoiceField';
import DateField from '../../../../components/forms/DateField';
import Form from '../../../../components/forms/Form';
import PartyField from '../../../../components/pickers/PartyField';
import {selectUserBranches} from '../../../../redux/selectors/company';
import {toOptions, toRecordOptions} from '../../../../utils/collections';
import {DOCUMENT_KINDS} from '../../../../utils/documentKinds';
import {STATUS_FILTER_LABELS} from './documentFilter';

const toFilterValues = ({
  status = null,
  partyId = null,
  branchId = null,
  dateFrom = '',
  dateTo = '',
}) => ({status, partyId, branchId, dateFrom, dateTo});

const validateEndDate = (dateTo, {dateFrom}) =>
  dateTo < dateFrom ? 'Choose a date on or after the first day.' : undefined;

const DocumentFilterSheet = ({filter, onChange, onClose}) => {
  const branches = useSelector(selectUserBranches);
  const form = useForm({defaultValues: toFilterValues(filter)});
  const partyType = DOCUMENT_KINDS[filter.kind]?.side === 'purchase' ? 'supplier' : 'customer';

  const handleApply = values => {
    onClose();
    onChange(values);
  };

  const footer = (
    <Columns>
      <Button variant="secondary" label="Clear" onPress={() => handleApply(toFilterValues({}))} />
      <Button label="Apply" onPress={form.handleSubmit(handleApply)} />
    </Columns>
  );

  return (
    <Sheet title="Filter" footer={footer} onClose={onClose}>
      <Form form={form}>
        <ChoiceField
          name="status"
          label="Status"
          options={[{value: null, label: 'Any'}, ...toOptions(STATUS_FILTER_LABELS)]}
        />
        {branches.length > 1 && (
          <ChoiceField
            name="branchId"
            label="Branch"
            options={[{value: null, label: 'All branches'}, ...toRecordOptions(branches)]}
          />
        )}
        <PartyField name="partyId" label="Party" type={partyType} />
        <Columns>
          <DateField name="dateFrom" label="From" placeholder="Any date" />
          <DateField name="dateTo" label="To" placeholder="Any date" validate={validateEndDate} />
        </Columns>
      </Form>
    </Sheet>
  );
};

export default DocumentFilterSheet;
