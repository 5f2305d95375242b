import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import FittedText from '../../../../components/FittedText';
import Grid from '../../../../components/Grid';
import PeriodStepper from '../../../../components/PeriodStepper';
import RecordList from '../../../../components/RecordList';
import Screen from '../../../../components/Screen';
import Stack from '../../../../components/Stack';
import StatusBadge from '../../../../components/StatusBadge';
import SyncBadge from '../../../../components/SyncBadge';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import {useOlderRecords} from '../../../../hooks/useOlderRecords';
import {useQueuedRecordId} from '../../../../hooks/useQueuedRecordId';
import {useSyncBadge} from '../../../../hooks/useSyncBadge';
import {selectDayLookup} from '../../../../redux/selectors/attendance';
import {selectAllShifts, selectBranchEmployees} from '../../../../redux/selectors/employees';
import {buildRequest} from '../../../../services/api/requests';
import {spacing, tones} from '../../../../theme/index';
import {
  addDays,
  formatDate,
  getBusinessDate,
  getIsoWeekday,
  listDates,
} from '../../../../utils/dates';
import {formatShiftTime, hasLeft, isEmployedOn} from '../../../../utils/hr';
import {useEmployeeCreation} from '../employees/useEmployeeCreation';

const DAYS_PER_WEEK = 7;
const SHIFT_TONES = ['success', 'info', 'warning', 'danger'];

const getWeekStart = date => addDays(date, 1 - getIsoWeekday(date));

const RosterCell = ({day, getShiftTone}) => {
  const isWorking =
    !day.dayOffName && day.state !== 'leave' && isEmployedOn(day.employee, day.date);
  const offLabel = day.state === 'leave' ? 'Leave' : 'Off';
  const {color, backgroundColor} = tones[isWorking ? getShiftTone(day.shift) : 'neutral'];
  return (
    <View style={[styles.cell, {backgroundColor}]}>
      <Text variant="badge" style={{color}}>
        {formatDate(day.date, 'dd')}
      </Text>
      <FittedText variant="badge" style={{color}}>
        {isWorking ? formatShiftTime(day.shift.start_time) : offLabel}
      </FittedText>
    </View>
  );
};

const RosterRowHeading = ({employee, startDate, endDate}) => {
  const queuedEntryId = useQueuedRecordId({
    roster_entries: entry =>
      entry.employee_id === employee.id &&
      entry.start_date <= endDate &&
      entry.end_date >= startDate,
  });
  const syncBadge = useSyncBadge(queuedEntryId);
  return (
    <Stack isRow style={styles.heading}>
      <Text variant="strong" style={styles.name}>
        {employee.name}
      </Text>
      {syncBadge && <StatusBadge {...syncBadge} />}
    </Stack>
  );
};

const RosterScreen = ({navigation}) => {
  const allEmployees = useSelector(selectBranchEmployees);
  const shifts = useSelector(selectAllShifts);
  const getDay = useSelector(selectDayLookup);
  const olderRecords = useOlderRecords('roster_entries', buildRequest('GET', '/roster-entries'));
  const creationProps = useEmployeeCreation();
  const [startDate, setStartDate] = useState(() => getWeekStart(getBusinessDate()));
  const endDate = addDays(startDate, DAYS_PER_WEEK - 1);
  const employees = allEmployees.filter(
    employee => employee.doj <= endDate && !hasLeft(employee, startDate),
  );

  const getShiftTone = shift => SHIFT_TONES[shifts.indexOf(shift) % SHIFT_TONES.length];

  const openForm = employeeIds => {
    const today = getBusinessDate();
    const isThisWeek = startDate <= today && today <= endDate;
    navigation.navigate('RosterForm', {
      employeeIds,
      startDate: isThisWeek ? today : startDate,
      endDate,
    });
  };

  const renderRow = employee => (
    <Touchable onPress={() => openForm([employee.id])} style={styles.row}>
      <RosterRowHeading employee={employee} startDate={startDate} endDate={endDate} />
      <Stack isRow gap="xs">
        {listDates(startDate, endDate).map(date => (
          <RosterCell key={date} day={getDay(employee, date)} getShiftTone={getShiftTone} />
        ))}
      </Stack>
    </Touchable>
  );

  const legend = (
    <Grid>
      {shifts
        .filter(shift => !shift.archived)
        .map(shift => (
          <StatusBadge key={shift.id} label={shift.name} tone={getShiftTone(shift)} />
        ))}
    </Grid>
  );

  return (
    <Screen
      title="Roster"
      actions={<SyncBadge />}
      header={
        <PeriodStepper
          label={`${formatDate(startDate, 'D MMM')} to ${formatDate(endDate)}`}
          unit="week"
          onStep={step => setStartDate(addDays(startDate, step * DAYS_PER_WEEK))}
        />
      }>
      <RecordList
        records={employees}
        renderRow={renderRow}
        header={employees.length > 0 && legend}
        olderRecords={olderRecords}
        empty={{
          icon: 'calendar-sync-outline',
          title: 'Nobody to roster',
          message: 'Employees show here from their joining date.',
        }}
        floatingAction={{label: 'Assign shift', onPress: () => openForm([])}}
        {...creationProps}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  row: {gap: spacing.sm, padding: spacing.md},
  heading: {flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs},
  name: {flexShrink: 1},
  cell: {alignItems: 'center', borderRadius: spacing.sm, flex: 1, paddingVertical: spacing.xs},
});

export default RosterScreen;
