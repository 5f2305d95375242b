import {useSelector} from 'react-redux';
import OverflowMenu from '../../../../components/OverflowMenu';
import RecordList from '../../../../components/RecordList';
import Screen from '../../../../components/Screen';
import {useOlderRecords} from '../../../../hooks/useOlderRecords';
import {usePermission} from '../../../../hooks/usePermission';
import {selectDecisionCheck, selectOwnEmployee} from '../../../../redux/selectors/employees';
import {selectLeaveRequests} from '../../../../redux/selectors/leave';
import {buildRequest} from '../../../../services/api/requests';
import {withEmployee} from '../withEmployee';
import LeaveBalanceTiles from './LeaveBalanceTiles';
import LeaveRequestCard from './LeaveRequestCard';
import {useLeaveBalances} from './useLeaveBalances';

const EmployeeLeaveScreen = ({navigation, employee}) => {
  const params = {employeeId: employee.id};
  const requests = useSelector(selectLeaveRequests).filter(
    request => request.employee_id === employee.id,
  );
  const olderRecords = useOlderRecords(
    'leave_requests',
    buildRequest('GET', '/leave-requests', {query: {employee_id: employee.id}}),
  );
  const balanceQuery = useLeaveBalances(employee);
  const isOwnRecord = useSelector(selectOwnEmployee) === employee;
  const canApply = usePermission(isOwnRecord ? 'leave.request' : 'leave.approve');
  const canDecideFor = useSelector(selectDecisionCheck);
  const canAdjust = usePermission('leave.manage') && canDecideFor(employee.id);
  const adjustAction = {
    label: 'Adjust a balance',
    icon: 'plus-minus-variant',
    onPress: () => navigation.push('LeaveAdjustment', params),
  };

  return (
    <Screen
      title="Leave"
      subtitle={employee.name}
      actions={<OverflowMenu actions={[canAdjust && adjustAction]} />}>
      <RecordList
        records={requests}
        renderRow={request => <LeaveRequestCard request={request} employee={employee} />}
        header={<LeaveBalanceTiles {...balanceQuery} />}
        olderRecords={olderRecords}
        empty={{
          icon: 'calendar-remove-outline',
          title: 'No leave yet',
          message: 'Requests show here with their answers.',
        }}
        createLabel="Apply for leave"
        onCreate={canApply ? () => navigation.push('LeaveRequestForm', params) : undefined}
        hasSeparateCards
      />
    </Screen>
  );
};

export default withEmployee(EmployeeLeaveScreen);
