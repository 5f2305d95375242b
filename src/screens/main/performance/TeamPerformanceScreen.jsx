import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import ListDetailLayout from '../../../components/ListDetailLayout';
import ListRow from '../../../components/ListRow';
import RecordList from '../../../components/RecordList';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import SearchBar from '../../../components/SearchBar';
import SyncBadge from '../../../components/SyncBadge';
import {useDetailPane} from '../../../hooks/useDetailPane';
import {usePermission} from '../../../hooks/usePermission';
import {useSearch} from '../../../hooks/useSearch';
import {selectBranchEmployees} from '../../../redux/selectors/employees';
import {
  selectGoalsByEmployeeId,
  selectReviewsByEmployeeId,
} from '../../../redux/selectors/performance';
import {getBusinessDate} from '../../../utils/dates';
import {EMPLOYEE_SEARCH_HINT, hasLeft, searchEmployees} from '../../../utils/hr';
import {formatCount} from '../../../utils/numberFormat';
import {formatMeanRating, getReviewBadge} from '../../../utils/performance';
import {joinDetails} from '../../../utils/text';
import {useEmployeeCreation} from '../hr/employees/useEmployeeCreation';
import EmployeePerformanceScreen from './EmployeePerformanceScreen';

const TeamPerformanceScreen = ({navigation}) => {
  const today = getBusinessDate();
  const allEmployees = useSelector(selectBranchEmployees);
  const employees = useMemo(
    () => allEmployees.filter(row => !hasLeft(row, today)),
    [allEmployees, today],
  );
  const goalsByEmployeeId = useSelector(selectGoalsByEmployeeId);
  const reviewsByEmployeeId = useSelector(selectReviewsByEmployeeId);
  const canCompare = usePermission('employee.view');
  const {paneParams, openDetail} = useDetailPane('EmployeePerformance');
  const creationProps = useEmployeeCreation();
  const [query, setQuery] = useState('');
  const matches = useSearch(searchEmployees, employees, query);

  const renderRow = ({id, name, designation}) => {
    const review = reviewsByEmployeeId.get(id)?.[0];
    const goalCount = goalsByEmployeeId.get(id)?.filter(goal => goal.status === 'open').length;
    return (
      <ListRow
        title={name}
        subtitle={joinDetails(designation, goalCount && formatCount(goalCount, 'open goal'))}
        value={review && formatMeanRating(review)}
        badge={review ? getReviewBadge(review) : {label: 'No review'}}
        isSelected={id === paneParams?.employeeId}
        onPress={() => openDetail({employeeId: id})}
      />
    );
  };

  const reportLink = canCompare && employees.length > 0 && (
    <RowGroup>
      <ListRow
        title="Compare the team"
        subtitle="Attendance, output and rejection"
        icon="chart-bar"
        iconTone="info"
        onPress={() => navigation.push('Report', {name: 'employee-performance'})}
      />
    </RowGroup>
  );

  return (
    <Screen
      title="Performance"
      subtitle="Goals and latest reviews"
      actions={<SyncBadge />}
      header={
        <SearchBar value={query} onChangeText={setQuery} placeholder={EMPLOYEE_SEARCH_HINT} />
      }
      isWide>
      <ListDetailLayout
        detailScreen={EmployeePerformanceScreen}
        paneParams={paneParams}
        isEmpty={employees.length === 0}>
        <RecordList
          records={matches}
          renderRow={renderRow}
          header={reportLink}
          isFiltered={Boolean(query)}
          empty={{
            icon: 'star-outline',
            title: 'No employees yet',
            message: 'Add employees to set goals and review their work.',
          }}
          {...(employees.length === 0 && creationProps)}
        />
      </ListDetailLayout>
    </Screen>
  );
};

export default TeamPerformanceScreen;
