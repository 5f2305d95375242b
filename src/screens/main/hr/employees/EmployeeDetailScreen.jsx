import {useSelector} from 'react-redux';
import MenuSections from '../../../../components/MenuSections';
import Notice from '../../../../components/Notice';
import OverflowMenu from '../../../../components/OverflowMenu';
import RecordSyncNotice from '../../../../components/RecordSyncNotice';
import Screen from '../../../../components/Screen';
import ScrollBody from '../../../../components/ScrollBody';
import CustomValuesCard from '../../../../components/records/CustomValuesCard';
import {useConfirmedSave} from '../../../../hooks/useConfirmedSave';
import {unmapDeviceUser} from '../../../../redux/operations/employees';
import {selectOwnEmployee} from '../../../../redux/selectors/employees';
import {selectPermissionCheck} from '../../../../redux/selectors/session';
import {formatDate} from '../../../../utils/dates';
import {EXIT_REASON_LABELS} from '../../../../utils/hr';
import {joinDetails} from '../../../../utils/text';
import MonthTotalsCard from '../attendance/MonthTotalsCard';
import LeaveBalanceSection from '../leave/LeaveBalanceSection';
import {TEAM_LEAVE_PERMISSIONS} from '../permissions';
import {withEmployee} from '../withEmployee';
import EmployeeFactCards from './EmployeeFactCards';
import EmployeeProfile from './EmployeeProfile';
import PaySection from './PaySection';

const EmployeeDetailScreen = ({navigation, employee}) => {
  const hasPermission = useSelector(selectPermissionCheck);
  const isOwnRecord = useSelector(selectOwnEmployee) === employee;
  const confirmAndSave = useConfirmedSave();
  const canViewPay = hasPermission('employee.view_pay');
  const canManage = hasPermission('employee.manage');

  const createOpener = screen => () => navigation.push(screen, {employeeId: employee.id});

  const handleUnmap = () =>
    confirmAndSave({
      title: `Is device ID ${employee.device_user_id} someone else's?`,
      message: `Its punches leave the attendance of ${employee.name}, except in finalised months, and can be matched again.`,
      confirmLabel: 'Remove',
      isDestructive: true,
      buildOperation: () => unmapDeviceUser(employee),
      successMessage: 'Device ID removed',
    });

  const actions = [
    canManage && {
      label: 'Edit employee',
      icon: 'pencil-outline',
      onPress: createOpener('EmployeeForm'),
    },
    canManage && {
      label: employee.exit_date ? 'Change exit' : 'Record exit',
      icon: 'exit-run',
      onPress: createOpener('EmployeeExit'),
    },
    hasPermission('attendance.import') &&
      employee.device_user_id && {
        label: 'Remove a wrong device ID',
        icon: 'fingerprint-off',
        isDestructive: true,
        onPress: handleUnmap,
      },
  ];

  return (
    <Screen
      title="Employee"
      actions={<OverflowMenu actions={actions} />}
      header={<EmployeeProfile employee={employee} />}>
      <ScrollBody>
        <RecordSyncNotice recordId={employee.id} />
        {employee.exit_date && (
          <Notice
            tone="warning"
            icon="exit-run"
            message={joinDetails(
              `Last day ${formatDate(employee.exit_date)}`,
              EXIT_REASON_LABELS[employee.exit_reason],
            )}
          />
        )}
        <MonthTotalsCard employee={employee} />
        {(isOwnRecord || hasPermission(...TEAM_LEAVE_PERMISSIONS)) && (
          <LeaveBalanceSection employee={employee} />
        )}
        {canViewPay && <PaySection employee={employee} />}
        <MenuSections menu="employeeSections" employee={employee} />
        <EmployeeFactCards employee={employee} />
        {isOwnRecord || canViewPay ? (
          <MenuSections
            menu="recordSections"
            entity="employees"
            refType="employee"
            record={employee}
          />
        ) : (
          <CustomValuesCard entity="employees" record={employee} />
        )}
      </ScrollBody>
    </Screen>
  );
};

export default withEmployee(EmployeeDetailScreen);
