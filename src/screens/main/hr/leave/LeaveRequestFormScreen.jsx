import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import Columns from '../../../../components/Columns';
import Notice from '../../../../components/Notice';
import ChoiceField from '../../../../components/forms/ChoiceField';
import DateField from '../../../../components/forms/DateField';
import FormScreen from '../../../../components/forms/FormScreen';
import TextField from '../../../../components/forms/TextField';
import {useOperationForm} from '../../../../hooks/useOperationForm';
import {createLeaveRequest} from '../../../../redux/operations/leave';
import {selectScheduleLookup} from '../../../../redux/selectors/employees';
import {selectActiveLeaveTypes, selectLeaveRequests} from '../../../../redux/selectors/leave';
import {toOptions} from '../../../../utils/collections';
import {addDays, getBusinessDate, listDates} from '../../../../utils/dates';
import {DAY_PART_LABELS, countLeaveDays, formatDays, validatePeriod} from '../../../../utils/hr';
import {generateId} from '../../../../utils/ids';
import {MAX_LENGTHS} from '../../../../utils/validation';
import {withEmployee} from '../withEmployee';
import LeaveBalanceTiles from './LeaveBalanceTiles';
import LeaveTypeField from './LeaveTypeField';
import {buildLeaveDraft, findBalanceError, findDateError} from './leaveDraft';
import {useLeaveBalances} from './useLeaveBalances';

const LeaveRequestFormScreen = ({employee}) => {
  const leaveTypes = useSelector(selectActiveLeaveTypes);
  const requests = useSelector(selectLeaveRequests);
  const schedule = useSelector(selectScheduleLookup)(employee);
  const upcomingDates = listDates(addDays(getBusinessDate(), 1), addDays(getBusinessDate(), 7));
  const defaultDate = upcomingDates.find(date => !schedule.getDayOffName(date)) ?? upcomingDates[0];

  const toDraft = values => buildLeaveDraft(values, schedule);

  const editor = useOperationForm({
    getDefaultValues: () => ({
      id: generateId(),
      employee_id: employee.id,
      type: leaveTypes[0]?.code ?? '',
      from: defaultDate,
      to: defaultDate,
      day_part: 'full',
      reason: '',
    }),
    buildOperation: values => {
      const {dates, ...body} = toDraft(values);
      return createLeaveRequest(employee, body, dates);
    },
    successMessage: 'Sent for approval',
  });
  const draft = toDraft(useWatch({control: editor.form.control}));
  const balanceQuery = useLeaveBalances(employee, draft);
  const isPaid = leaveTypes.find(({code}) => code === draft.type)?.is_paid;

  const handleFromChange = date => {
    if (draft.from === draft.to || date > draft.to) {
      editor.form.setValue('to', date);
    }
  };

  return (
    <FormScreen
      title="Apply for leave"
      subtitle={employee.name}
      editor={editor}
      saveLabel="Send for approval">
      <LeaveBalanceTiles {...balanceQuery} />
      <LeaveTypeField
        leaveTypes={leaveTypes}
        validate={(_, values) => findBalanceError(toDraft(values), balanceQuery.balances)}
      />
      <Columns>
        <DateField
          name="from"
          label="From"
          validate={(_, values) => findDateError(toDraft(values), employee, requests)}
          onChange={handleFromChange}
          isRequired
        />
        <DateField
          name="to"
          label="To"
          validate={(date, {from}) => validatePeriod(from, date)}
          isRequired
        />
      </Columns>
      {draft.from === draft.to && (
        <ChoiceField name="day_part" label="Part of the day" options={toOptions(DAY_PART_LABELS)} />
      )}
      <Notice
        tone={isPaid ? 'info' : 'warning'}
        icon="calendar-range-outline"
        message={`${formatDays(countLeaveDays(draft))} ${isPaid ? 'with' : 'without'} pay. Weekly offs and holidays are not counted.`}
      />
      <TextField name="reason" label="Reason" maxLength={MAX_LENGTHS.note} multiline />
    </FormScreen>
  );
};

export default withEmployee(LeaveRequestFormScreen);
