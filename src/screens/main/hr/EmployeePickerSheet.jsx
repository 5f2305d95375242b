import {useSelector} from 'react-redux';
import ListRow from '../../../components/ListRow';
import PickerSheet from '../../../components/pickers/PickerSheet';
import {selectAllEmployees} from '../../../redux/selectors/employees';
import {getBusinessDate} from '../../../utils/dates';
import {EMPLOYEE_SEARCH_HINT, describeEmployee, hasLeft, searchEmployees} from '../../../utils/hr';

/** Lists the employees for whom `isEligible` holds: by default, those who have not left. */
const EmployeePickerSheet = ({title, isEligible, onSelect, onClose}) => {
  const today = getBusinessDate();
  const employees = useSelector(selectAllEmployees).filter(employee =>
    isEligible ? isEligible(employee) : !hasLeft(employee, today),
  );

  const handleSelect = employee => {
    onClose();
    onSelect(employee);
  };

  return (
    <PickerSheet
      title={title}
      records={employees}
      search={searchEmployees}
      searchPlaceholder={EMPLOYEE_SEARCH_HINT}
      renderRow={employee => (
        <ListRow
          title={employee.name}
          subtitle={describeEmployee(employee)}
          onPress={() => handleSelect(employee)}
        />
      )}
      onClose={onClose}
    />
  );
};

export default EmployeePickerSheet;
