import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import Columns from '../../../../components/Columns';
import Icon from '../../../../components/Icon';
import ListRow from '../../../../components/ListRow';
import ChosenValueFrame from '../../../../components/forms/ChosenValueFrame';
import {useField} from '../../../../components/forms/useField';
import PickerSheet from '../../../../components/pickers/PickerSheet';
import {selectBranchEmployees} from '../../../../redux/selectors/employees';
import {getBusinessDate} from '../../../../utils/dates';
import {
  EMPLOYEE_SEARCH_HINT,
  describeEmployee,
  hasLeft,
  searchEmployees,
} from '../../../../utils/hr';
import {formatCount} from '../../../../utils/numberFormat';

/** Chooses several employees: by default, of those who have not left. The value is a list of ids. */
const EmployeesField = ({name, label, isEligible}) => {
  const field = useField({name, isRequired: true, requiredMessage: 'Choose at least one.'});
  const [isOpen, setIsOpen] = useState(false);
  const today = getBusinessDate();
  const selectedIds = new Set(field.value);
  const employees = useSelector(selectBranchEmployees).filter(
    employee =>
      (isEligible?.(employee) ?? !hasLeft(employee, today)) || selectedIds.has(employee.id),
  );
  const firstEmployeeName = employees.find(employee => selectedIds.has(employee.id))?.name;

  const handleClose = () => setIsOpen(false);

  const handleToggle = ({id}) =>
    field.onChange(
      selectedIds.has(id) ? field.value.filter(other => other !== id) : [...selectedIds, id],
    );

  const handleSelectAll = query => {
    const matchingIds = searchEmployees(employees, query).map(employee => employee.id);
    field.onChange([...new Set([...selectedIds, ...matchingIds])]);
  };

  const renderRow = employee => (
    <ListRow
      title={employee.name}
      subtitle={describeEmployee(employee)}
      badge={
        selectedIds.has(employee.id) ? {label: 'Chosen', tone: 'success', icon: 'check'} : undefined
      }
      accessory={!selectedIds.has(employee.id) && <Icon name="plus" />}
      onPress={() => handleToggle(employee)}
    />
  );

  const renderFooter = query => (
    <Columns>
      <Button variant="secondary" label="Choose all" onPress={() => handleSelectAll(query)} />
      <Button label="Done" onPress={handleClose} />
    </Columns>
  );

  return (
    <>
      <ChosenValueFrame
        label={label}
        error={field.error}
        text={selectedIds.size > 1 ? formatCount(selectedIds.size, 'employee') : firstEmployeeName}
        onPress={() => setIsOpen(true)}
        onClear={() => field.onChange([])}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          records={employees}
          search={searchEmployees}
          searchPlaceholder={EMPLOYEE_SEARCH_HINT}
          renderRow={renderRow}
          renderFooter={renderFooter}
          onClose={handleClose}
        />
      )}
    </>
  );
};

export default EmployeesField;
