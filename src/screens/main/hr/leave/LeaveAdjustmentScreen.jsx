import {useSelector} from 'react-redux';
import ListRow from '../../../../components/ListRow';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import FormScreen from '../../../../components/forms/FormScreen';
import TextField from '../../../../components/forms/TextField';
import {useOperationForm} from '../../../../hooks/useOperationForm';
import {createLeaveAdjustment} from '../../../../redux/operations/leave';
import {
  selectActiveLeaveTypes,
  selectLeaveAdjustments,
  selectLeaveTypesByCode,
} from '../../../../redux/selectors/leave';
import {getBusinessDate} from '../../../../utils/dates';
import {toRequestDecimal} from '../../../../utils/decimal';
import {formatDays} from '../../../../utils/hr';
import {generateId} from '../../../../utils/ids';
import {joinDetails} from '../../../../utils/text';
import {MAX_LENGTHS} from '../../../../utils/validation';
import {withEmployee} from '../withEmployee';
import LeaveBalanceTiles from './LeaveBalanceTiles';
import LeaveDaysField from './LeaveDaysField';
import LeaveTypeField from './LeaveTypeField';
import {useLeaveBalances} from './useLeaveBalances';

const LeaveAdjustmentScreen = ({employee}) => {
  const year = Number(getBusinessDate().slice(0, 4));
  const leaveTypes = useSelector(selectActiveLeaveTypes).filter(
    type => type.days_per_year !== null,
  );
  const typesByCode = useSelector(selectLeaveTypesByCode);
  const adjustments = useSelector(selectLeaveAdjustments).filter(
    adjustment => adjustment.employee_id === employee.id,
  );
  const balanceQuery = useLeaveBalances(employee);
  const editor = useOperationForm({
    getDefaultValues: () => ({
      id: generateId(),
      type: leaveTypes[0]?.code ?? '',
      days: '',
      reason: '',
    }),
    buildOperation: values =>
      createLeaveAdjustment(employee, {
        ...values,
        employee_id: employee.id,
        year,
        days: toRequestDecimal(values.days),
      }),
    successMessage: 'Balance adjusted',
  });

  return (
    <FormScreen
      title="Adjust a balance"
      subtitle={joinDetails(employee.name, year)}
      editor={editor}
      saveLabel="Save adjustment">
      <LeaveBalanceTiles {...balanceQuery} />
      <LeaveTypeField leaveTypes={leaveTypes} />
      <LeaveDaysField
        name="days"
        label="Days to add"
        hint="Use a minus sign to take days away."
        isSigned
        isRequired
      />
      <TextField
        name="reason"
        label="Reason"
        placeholder="Opening balance"
        maxLength={MAX_LENGTHS.note}
        isRequired
      />
      {adjustments.length > 0 && (
        <Section title="Earlier adjustments">
          <RowGroup>
            {adjustments.map(adjustment => (
              <ListRow
                key={adjustment.id}
                title={joinDetails(typesByCode.get(adjustment.type)?.name, adjustment.year)}
                subtitle={adjustment.reason}
                value={formatDays(Number(adjustment.days))}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </FormScreen>
  );
};

export default withEmployee(LeaveAdjustmentScreen);
