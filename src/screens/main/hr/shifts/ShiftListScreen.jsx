import {useSelector} from 'react-redux';
import RecordList from '../../../../components/RecordList';
import RecordRow from '../../../../components/RecordRow';
import Screen from '../../../../components/Screen';
import SyncBadge from '../../../../components/SyncBadge';
import {selectTeamDays} from '../../../../redux/selectors/attendance';
import {selectAllShifts} from '../../../../redux/selectors/employees';
import {formatDuration, getBusinessDate} from '../../../../utils/dates';
import {describeShiftHours, isNightShift} from '../../../../utils/hr';
import {formatCount, formatNumber} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';

const ShiftListScreen = ({navigation}) => {
  const shifts = useSelector(selectAllShifts);
  const days = useSelector(state => selectTeamDays(state, getBusinessDate()));

  const renderRow = shift => (
    <RecordRow
      recordId={shift.id}
      title={shift.name}
      subtitle={joinDetails(
        describeShiftHours(shift),
        `${formatDuration(shift.grace_minutes)} grace`,
      )}
      icon={isNightShift(shift) ? 'weather-night' : 'weather-sunny'}
      iconTone={isNightShift(shift) ? 'info' : 'warning'}
      value={formatNumber(days.filter(day => day.shift.id === shift.id).length)}
      valueDetail="today"
      badge={shift.archived ? {label: 'Archived'} : undefined}
      onPress={() => navigation.navigate('ShiftForm', {shiftId: shift.id})}
    />
  );

  return (
    <Screen title="Shifts" subtitle={formatCount(shifts.length, 'shift')} actions={<SyncBadge />}>
      <RecordList
        records={shifts}
        renderRow={renderRow}
        empty={{icon: 'clock-outline', title: 'No shifts yet', message: 'Add the hours you work.'}}
        createLabel="New shift"
        onCreate={() => navigation.navigate('ShiftForm')}
      />
    </Screen>
  );
};

export default ShiftListScreen;
