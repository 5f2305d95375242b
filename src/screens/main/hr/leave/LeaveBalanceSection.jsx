import {useNavigation} from '@react-navigation/native';
import Section from '../../../../components/Section';
import LeaveBalanceTiles from './LeaveBalanceTiles';
import {useLeaveBalances} from './useLeaveBalances';

const LeaveBalanceSection = ({employee}) => {
  const navigation = useNavigation();
  const balanceQuery = useLeaveBalances(employee);
  return (
    <Section
      title="Leave left"
      actionLabel="See leave"
      onAction={() => navigation.push('EmployeeLeave', {employeeId: employee.id})}>
      <LeaveBalanceTiles {...balanceQuery} />
    </Section>
  );
};

export default LeaveBalanceSection;
