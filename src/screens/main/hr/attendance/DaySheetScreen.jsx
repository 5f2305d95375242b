import {useState} from 'react';
import {useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import ChipGroup from '../../../../components/ChipGroup';
import Columns from '../../../../components/Columns';
import ListDetailLayout from '../../../../components/ListDetailLayout';
import PeriodStepper from '../../../../components/PeriodStepper';
import RecordList from '../../../../components/RecordList';
import Screen from '../../../../components/Screen';
import SearchBar from '../../../../components/SearchBar';
import Sheet from '../../../../components/Sheet';
import SyncBadge from '../../../../components/SyncBadge';
import Text from '../../../../components/Text';
import {useDetailPane} from '../../../../hooks/useDetailPane';
import {useSaveOperation} from '../../../../hooks/useSaveOperation';
import {useSearch} from '../../../../hooks/useSearch';
import {markUnmarkedDays} from '../../../../redux/operations/attendance';
import {selectTeamDays} from '../../../../redux/selectors/attendance';
import {addDays, formatDate, getBusinessDate} from '../../../../utils/dates';
import {describeEmployee, hasNoOutTime, isWorkedDay} from '../../../../utils/hr';
import {formatCount} from '../../../../utils/numberFormat';
import {createSearch} from '../../../../utils/search';
import {useEmployeeCreation} from '../employees/useEmployeeCreation';
import AttendanceCalendarScreen from './AttendanceCalendarScreen';
import DaySheetRow from './DaySheetRow';
import DayTotals from './DayTotals';
import PeriodNotices from './PeriodNotices';
import {useAttendanceHistory} from './useAttendanceHistory';
import {useMarkingCheck} from './useMarkingCheck';

const MAX_BULK_COUNT = 1000;

const VIEWS = [
  {value: 'all', label: 'All', includes: () => true},
  {value: 'unmarked', label: 'Not marked', includes: day => day.state === 'unmarked'},
  {value: 'late', label: 'Late', includes: day => day.row?.late_minutes > 0},
  {value: 'noOut', label: 'No out-punch', includes: day => day.row && hasNoOutTime(day.row)},
  {value: 'away', label: 'Absent or on leave', includes: day => day.row && !isWorkedDay(day.row)},
];

const searchDays = createSearch(({employee, shift}) => [
  employee.name,
  describeEmployee(employee),
  shift.name,
]);

const DaySheetScreen = ({route}) => {
  const [date, setDate] = useState(route.params?.date ?? getBusinessDate());
  const [query, setQuery] = useState('');
  const [view, setView] = useState('all');
  const [isBulkSheetOpen, setIsBulkSheetOpen] = useState(false);
  const allDays = useSelector(state => selectTeamDays(state, date));
  const history = useAttendanceHistory({start_date: date, end_date: date});
  const canMark = useMarkingCheck(date);
  const creationProps = useEmployeeCreation();
  const saveOperation = useSaveOperation();
  const {paneParams, openDetail} = useDetailPane('AttendanceCalendar');
  const matches = useSearch(searchDays, allDays, query);
  const days = matches.filter(VIEWS.find(({value}) => value === view).includes);
  const bulkDays = days
    .filter(day => day.state === 'unmarked' && canMark(day))
    .slice(0, MAX_BULK_COUNT);

  const handleBulkMark = async status => {
    setIsBulkSheetOpen(false);
    await saveOperation(markUnmarkedDays(bulkDays, status), `${bulkDays.length} marked ${status}`);
  };

  const renderRow = day => (
    <DaySheetRow
      day={day}
      canMark={canMark(day)}
      isSelected={day.employee.id === paneParams?.employeeId}
      onPress={() => openDetail({employeeId: day.employee.id, date})}
    />
  );

  const bulkAction = {
    label: `Mark ${bulkDays.length} remaining`,
    icon: 'check-all',
    onPress: () => setIsBulkSheetOpen(true),
  };

  return (
    <Screen
      title="Day sheet"
      actions={<SyncBadge />}
      header={
        <>
          <PeriodStepper
            label={formatDate(date, 'dddd, D MMM YYYY')}
            unit="day"
            hasNext={date < getBusinessDate()}
            onStep={step => setDate(addDays(date, step))}
          />
          <SearchBar
            value={query}
            onChangeText={setQuery}
            placeholder="Name, department or shift"
          />
        </>
      }
      isWide>
      <ChipGroup label="Show" options={VIEWS} value={view} onChange={setView} isScrollable />
      <ListDetailLayout
        detailScreen={AttendanceCalendarScreen}
        paneParams={paneParams}
        isEmpty={allDays.length === 0}>
        <RecordList
          records={days}
          renderRow={renderRow}
          header={
            allDays.length > 0 && (
              <>
                <PeriodNotices date={date} history={history} />
                <Card>
                  <DayTotals days={allDays} />
                </Card>
              </>
            )
          }
          isFiltered={allDays.length > 0}
          empty={{
            icon: 'calendar-check-outline',
            title: 'Nobody to mark',
            message: 'Employees show here from their joining date.',
          }}
          floatingAction={bulkDays.length > 0 ? bulkAction : undefined}
          {...(allDays.length === 0 && creationProps)}
        />
      </ListDetailLayout>
      {isBulkSheetOpen && bulkDays.length > 0 && (
        <Sheet
          title={`Mark ${formatCount(bulkDays.length, 'employee')}`}
          onClose={() => setIsBulkSheetOpen(false)}>
          <Text color="secondaryText">
            This marks everyone in the list who has no attendance on {formatDate(date)}.
          </Text>
          <Columns>
            <Button
              variant="secondary"
              label="All absent"
              onPress={() => handleBulkMark('absent')}
            />
            <Button label="All present" onPress={() => handleBulkMark('present')} />
          </Columns>
        </Sheet>
      )}
    </Screen>
  );
};

export default DaySheetScreen;
