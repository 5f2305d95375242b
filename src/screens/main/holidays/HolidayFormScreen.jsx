import {useSelector} from 'react-redux';
import RemoveRecordButton from '../../../components/forms/RemoveRecordButton';
import DateField from '../../../components/forms/DateField';
import FormScreen from '../../../components/forms/FormScreen';
import SelectField from '../../../components/forms/SelectField';
import TextField from '../../../components/forms/TextField';
import HistoryLink from '../../../components/records/HistoryLink';
import {requireRecord} from '../../../components/requireRecord';
import {useRecordForm} from '../../../hooks/useRecordForm';
import {createHoliday, deleteHoliday, updateHoliday} from '../../../redux/operations/holidays';
import {selectUserBranches} from '../../../redux/selectors/company';
import {selectHoliday, selectHolidays} from '../../../redux/selectors/holidays';
import {selectAccess} from '../../../redux/selectors/session';
import {toRecordOptions} from '../../../utils/collections';
import {formatDate} from '../../../utils/dates';

const ALL_BRANCHES = {value: '', label: 'All branches'};

const HolidayFormScreen = ({route}) => {
  const holidayId = route.params?.holidayId;
  const holiday = useSelector(state => selectHoliday(state, holidayId));
  const holidays = useSelector(selectHolidays);
  const branches = useSelector(selectUserBranches);
  const hasAllBranches = useSelector(selectAccess).branch_ids === null;
  const branchOptions = [...(hasAllBranches ? [ALL_BRANCHES] : []), ...toRecordOptions(branches)];
  const newHoliday = {name: '', date: '', branch_id: branchOptions[0]?.value};
  const editor = useRecordForm({
    record: holiday,
    toFormValues: ({name, date, branch_id} = newHoliday) => ({
      name,
      date,
      branch_id: branch_id ?? '',
    }),
    toBody: ({name, date, branch_id}) => ({name: name.trim(), date, branch_id: branch_id || null}),
    buildCreate: createHoliday,
    buildUpdate: updateHoliday,
    successMessage: 'Holiday saved',
  });

  const validateDate = (date, {id, branch_id}) => {
    const duplicate = holidays.find(
      other => other.id !== id && other.date === date && other.branch_id === (branch_id || null),
    );
    return duplicate && `This day is already a holiday: ${duplicate.name}.`;
  };

  const removeButton = holiday && (
    <RemoveRecordButton
      label="Remove holiday"
      title={`Remove ${holiday.name}?`}
      message={`${formatDate(holiday.date)} becomes a working day.`}
      editor={editor}
      buildOperation={() => deleteHoliday(holiday)}
    />
  );

  return (
    <FormScreen
      title={holiday ? 'Edit holiday' : 'New holiday'}
      actions={removeButton}
      editor={editor}
      saveLabel="Save holiday">
      <TextField name="name" label="Name" placeholder="Diwali" isRequired />
      <DateField name="date" label="Date" validate={validateDate} isRequired />
      <SelectField name="branch_id" label="Closed at" options={branchOptions} />
      {holiday && <HistoryLink record={holiday} />}
    </FormScreen>
  );
};

export default requireRecord(HolidayFormScreen, {
  title: 'Edit holiday',
  idParam: 'holidayId',
  selectRecord: selectHoliday,
});
