import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import ChipGroup from '../../../../components/ChipGroup';
import ListDetailLayout from '../../../../components/ListDetailLayout';
import RecordList from '../../../../components/RecordList';
import RecordRow from '../../../../components/RecordRow';
import Screen from '../../../../components/Screen';
import SearchBar from '../../../../components/SearchBar';
import SyncBadge from '../../../../components/SyncBadge';
import {useDetailPane} from '../../../../hooks/useDetailPane';
import {useSearch} from '../../../../hooks/useSearch';
import {selectDayLookup} from '../../../../redux/selectors/attendance';
import {selectBranchEmployees} from '../../../../redux/selectors/employees';
import {sortRecords, toOptions} from '../../../../utils/collections';
import {getBusinessDate} from '../../../../utils/dates';
import {
  DAY_BADGES,
  EMPLOYEE_SEARCH_HINT,
  hasLeft,
  isEmployedOn,
  searchEmployees,
} from '../../../../utils/hr';
import {formatCount} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';
import EmployeeDetailScreen from './EmployeeDetailScreen';
import {useEmployeeCreation} from './useEmployeeCreation';

const CURRENT_VIEW = 'current';
const LEFT_VIEW = 'left';

const getDepartmentView = employee => `department:${employee.department}`;

const listViewOptions = employees => {
  const departments = sortRecords(employees, getDepartmentView)
    .filter(employee => employee.department)
    .map(employee => [getDepartmentView(employee), employee.department]);
  return toOptions({
    [CURRENT_VIEW]: 'All',
    ...Object.fromEntries(departments),
    [LEFT_VIEW]: 'Left',
  });
};

const EmployeeRow = ({employee, today, ...rowProps}) => {
  const getDay = useSelector(selectDayLookup);
  const badge = isEmployedOn(employee, today)
    ? DAY_BADGES[getDay(employee, today).state]
    : {label: hasLeft(employee, today) ? 'Left' : 'Joining'};
  return (
    <RecordRow
      recordId={employee.id}
      title={employee.name}
      subtitle={joinDetails(employee.code, employee.designation || employee.department)}
      badge={badge}
      {...rowProps}
    />
  );
};

const EmployeeListScreen = () => {
  const today = getBusinessDate();
  const allEmployees = useSelector(selectBranchEmployees);
  const creationProps = useEmployeeCreation();
  const {paneParams, openDetail} = useDetailPane('EmployeeDetail');
  const [query, setQuery] = useState('');
  const [view, setView] = useState(CURRENT_VIEW);
  const viewOptions = useMemo(() => listViewOptions(allEmployees), [allEmployees]);
  const matches = useSearch(searchEmployees, allEmployees, query);
  const employees = matches.filter(employee =>
    hasLeft(employee, today)
      ? view === LEFT_VIEW
      : view === CURRENT_VIEW || view === getDepartmentView(employee),
  );

  const renderRow = employee => (
    <EmployeeRow
      employee={employee}
      today={today}
      isSelected={employee.id === paneParams?.employeeId}
      onPress={() => openDetail({employeeId: employee.id})}
    />
  );

  return (
    <Screen
      title="Employees"
      subtitle={formatCount(employees.length, 'employee')}
      actions={<SyncBadge />}
      header={
        <SearchBar value={query} onChangeText={setQuery} placeholder={EMPLOYEE_SEARCH_HINT} />
      }
      isWide>
      <ChipGroup
        label="Department"
        options={viewOptions}
        value={view}
        onChange={setView}
        isScrollable
      />
      <ListDetailLayout
        detailScreen={EmployeeDetailScreen}
        paneParams={paneParams}
        isEmpty={allEmployees.length === 0}>
        <RecordList
          records={employees}
          renderRow={renderRow}
          isFiltered={Boolean(query) || view !== CURRENT_VIEW}
          empty={{
            icon: 'account-group-outline',
            title: 'No employees yet',
            message: 'Add your people to track attendance, leave and pay.',
          }}
          {...creationProps}
        />
      </ListDetailLayout>
    </Screen>
  );
};

export default EmployeeListScreen;
