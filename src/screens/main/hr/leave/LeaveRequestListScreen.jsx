import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useOlderRecords} from '../../../../hooks/useOlderRecords';
import {usePermission} from '../../../../hooks/usePermission';
import {selectLeaveRequests} from '../../../../redux/selectors/leave';
import {buildRequest} from '../../../../services/api/requests';
import EmployeePickerSheet from '../EmployeePickerSheet';
import RequestListScreen from '../RequestListScreen';
import LeaveRequestCard from './LeaveRequestCard';

const LeaveRequestListScreen = ({navigation}) => {
  const requests = useSelector(selectLeaveRequests);
  const olderRecords = useOlderRecords('leave_requests', buildRequest('GET', '/leave-requests'));
  const canApprove = usePermission('leave.approve');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <RequestListScreen
        title="Leave requests"
        requests={requests}
        olderRecords={olderRecords}
        renderRequest={(request, employee) => (
          <LeaveRequestCard request={request} employee={employee} />
        )}
        empty={{
          icon: 'calendar-remove-outline',
          title: 'No requests yet',
          message: 'Employees apply on their phones, or you can enter leave for them.',
        }}
        createLabel="Enter leave"
        onCreate={canApprove ? () => setIsPickerOpen(true) : undefined}
      />
      {isPickerOpen && (
        <EmployeePickerSheet
          title="Leave for"
          onSelect={employee => navigation.navigate('LeaveRequestForm', {employeeId: employee.id})}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

export default LeaveRequestListScreen;
