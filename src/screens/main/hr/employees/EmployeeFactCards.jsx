import {useSelector} from 'react-redux';
import Card from '../../../../components/Card';
import ContactButtons from '../../../../components/ContactButtons';
import DetailLine from '../../../../components/DetailLine';
import {usePermission} from '../../../../hooks/usePermission';
import {selectBranch, selectUser} from '../../../../redux/selectors/company';
import {selectShift} from '../../../../redux/selectors/employees';
import {WEEKDAY_OPTIONS, formatDate} from '../../../../utils/dates';
import {STATE_NAMES} from '../../../../utils/gstCodes';
import {GENDER_LABELS, describeShiftHours} from '../../../../utils/hr';
import {formatPhone, joinDetails} from '../../../../utils/text';

const describeWeeklyOffs = weekdays =>
  WEEKDAY_OPTIONS.filter(option => weekdays.includes(option.value))
    .map(option => option.label)
    .join(', ') || 'None';

const describeCoverage = isCovered => (isCovered ? 'Covered' : 'Not covered');

const EmployeeFactCards = ({employee}) => {
  const branch = useSelector(state => selectBranch(state, employee.branch_id));
  const shift = useSelector(state => selectShift(state, employee.shift_id));
  const user = useSelector(state => selectUser(state, employee.user_id));
  const canViewPay = usePermission('employee.view_pay');

  return (
    <>
      <Card
        title="Details"
        accessory={<ContactButtons name={employee.name} phone={employee.phone} />}>
        <DetailLine label="Joined" value={formatDate(employee.doj)} />
        <DetailLine label="Branch" value={branch?.name} />
        <DetailLine
          label="Usual shift"
          value={joinDetails(shift.name, describeShiftHours(shift))}
        />
        <DetailLine label="Weekly off" value={describeWeeklyOffs(employee.weekly_offs)} />
        <DetailLine label="Phone" value={formatPhone(employee.phone)} />
        <DetailLine label="Gender" value={GENDER_LABELS[employee.gender]} />
        <DetailLine label="Device ID" value={employee.device_user_id} />
        <DetailLine label="Signs in as" value={user?.name ?? 'No sign-in'} />
      </Card>
      {canViewPay && (
        <Card title="Statutory and bank">
          <DetailLine label="PF" value={describeCoverage(employee.pf)} />
          <DetailLine label="UAN" value={employee.uan} />
          <DetailLine label="ESI" value={describeCoverage(employee.esi)} />
          <DetailLine label="ESI number" value={employee.esi_number} />
          <DetailLine label="Professional tax" value={STATE_NAMES[employee.pt_state] ?? 'None'} />
          <DetailLine label="PAN" value={employee.pan} />
          <DetailLine
            label="Date of birth"
            value={employee.date_of_birth && formatDate(employee.date_of_birth)}
          />
          <DetailLine label="Bank" value={employee.bank_name} />
          <DetailLine label="Account number" value={employee.bank_account_number || 'Not given'} />
          <DetailLine label="IFSC" value={employee.bank_ifsc} />
        </Card>
      )}
    </>
  );
};

export default EmployeeFactCards;
