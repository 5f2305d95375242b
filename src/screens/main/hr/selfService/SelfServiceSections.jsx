import {useSelector} from 'react-redux';
import EmptyState from '../../../../components/EmptyState';
import MenuSections from '../../../../components/MenuSections';
import MenuTiles from '../../../../components/MenuTiles';
import {useMenu} from '../../../../hooks/useMenu';
import {selectOwnEmployee} from '../../../../redux/selectors/employees';
import MonthTotalsCard from '../attendance/MonthTotalsCard';
import LeaveBalanceSection from '../leave/LeaveBalanceSection';

/** The user's own actions, attendance and leave. */
const SelfServiceSections = () => {
  const employee = useSelector(selectOwnEmployee);
  const tiles = useMenu('selfServiceTiles');
  return employee ? (
    <>
      <MenuTiles entries={tiles} columnCount={4} isCompact />
      <MonthTotalsCard employee={employee} />
      <LeaveBalanceSection employee={employee} />
      <MenuSections menu="selfServiceSections" employee={employee} />
    </>
  ) : (
    <EmptyState
      title="No employee record yet"
      icon="account-question-outline"
      message="To punch in and apply for leave, ask HR to link your sign-in to your employee record."
    />
  );
};

export default SelfServiceSections;
