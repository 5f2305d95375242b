import {useSelector} from 'react-redux';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import {selectEmployee, selectOwnEmployee} from '../../../redux/selectors/employees';

/** Wraps a screen that needs the `employee` of the route's `employeeId`, or else the user's own. */
export const withEmployee = Component => {
  const EmployeeGuard = props => {
    const employeeId = props.route.params?.employeeId;
    const employee = useSelector(state =>
      employeeId ? selectEmployee(state, employeeId) : selectOwnEmployee(state),
    );
    return employee ? (
      <Component {...props} employee={employee} />
    ) : (
      <MissingRecordScreen title="Employee" recordId={employeeId} />
    );
  };
  return EmployeeGuard;
};
