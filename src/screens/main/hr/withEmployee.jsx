import {useSelector} from 'react-redux';
import {createRecordGuard} from '../../../components/createRecordGuard';
import {selectEmployee, selectOwnEmployee} from '../../../redux/selectors/employees';

/** Without `employeeId`, the record is the user's own. */
const useEmployee = employeeId => ({
  record: useSelector(state =>
    employeeId ? selectEmployee(state, employeeId) : selectOwnEmployee(state),
  ),
});

export const withEmployee = createRecordGuard({
  title: 'Employee',
  idParam: 'employeeId',
  propName: 'employee',
  useRecord: useEmployee,
});
