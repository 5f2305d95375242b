import {useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import Stack from '../../../../components/Stack';
import Text from '../../../../components/Text';
import {useIsAppActive} from '../../../../hooks/useIsAppActive';
import {usePeriodicRender} from '../../../../hooks/usePeriodicRender';
import {useSaveOperation} from '../../../../hooks/useSaveOperation';
import {recordPunch} from '../../../../redux/operations/attendance';
import {selectDayLookup} from '../../../../redux/selectors/attendance';
import {selectScheduleLookup} from '../../../../redux/selectors/employees';
import {getCurrentTimestamp} from '../../../../utils/clock';
import {formatTime} from '../../../../utils/dates';
import {DAY_BADGES, describeShiftHours, isEmployedOn} from '../../../../utils/hr';
import {joinDetails, preventBreaksInDetails} from '../../../../utils/text';

const CLOCK_INTERVAL_MS = 60_000;

const describeDay = ({row, state, dayOffName}) => {
  if (row?.out_time) {
    return `Out at ${formatTime(row.out_time)}`;
  }
  if (row?.in_time) {
    return `In since ${formatTime(row.in_time)}`;
  }
  return row ? DAY_BADGES[state].label : (dayOffName ?? 'Not in yet');
};

/** The current shift and the punch button, for a dark background. */
const PunchPanel = ({employee}) => {
  const getDay = useSelector(selectDayLookup);
  const schedule = useSelector(selectScheduleLookup)(employee);
  const saveOperation = useSaveOperation();
  usePeriodicRender(CLOCK_INTERVAL_MS, useIsAppActive());

  const getDayAt = timestamp => getDay(employee, schedule.getWorkDate(timestamp));

  const handlePunch = () => {
    const at = getCurrentTimestamp();
    return saveOperation(recordPunch(getDayAt(at), at), `Punched at ${formatTime(at)}`);
  };

  const day = getDayAt(getCurrentTimestamp());
  const outLabel = day.row?.out_time ? 'Punch again' : 'Punch out';

  return (
    <Stack isRow>
      <Stack isFlexible gap="none">
        <Text variant="caption" color="onDarkSecondary">
          {preventBreaksInDetails(joinDetails(day.shift.name, describeShiftHours(day.shift)))}
        </Text>
        <Text variant="title" color="onDark">
          {describeDay(day)}
        </Text>
      </Stack>
      {isEmployedOn(employee, day.date) && day.state !== 'absent' && (
        <Button
          variant="secondary"
          label={day.row?.in_time ? outLabel : 'Punch in'}
          onPress={handlePunch}
        />
      )}
    </Stack>
  );
};

export default PunchPanel;
