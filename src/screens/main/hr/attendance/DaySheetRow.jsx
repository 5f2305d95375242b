import {StyleSheet, View} from 'react-native';
import IconBox from '../../../../components/IconBox';
import ListRow from '../../../../components/ListRow';
import Stack from '../../../../components/Stack';
import Touchable from '../../../../components/Touchable';
import {memoizePressable} from '../../../../components/memoizePressable';
import {useSaveOperation} from '../../../../hooks/useSaveOperation';
import {markAttendance} from '../../../../redux/operations/attendance';
import {spacing} from '../../../../theme/index';
import {formatDuration} from '../../../../utils/dates';
import {DAY_BADGES, describePunchTimes} from '../../../../utils/hr';
import {joinDetails} from '../../../../utils/text';

const QUICK_MARK_ICONS = {absent: 'close', present: 'check'};

const describeDay = ({employee, row, shift, dayOffName, hasMissedOut}) =>
  row?.in_time
    ? joinDetails(
        describePunchTimes(row),
        hasMissedOut && 'no out-punch',
        row.late_minutes && `${formatDuration(row.late_minutes)} late`,
        row.overtime_minutes && `${formatDuration(row.overtime_minutes)} overtime`,
      )
    : joinDetails(employee.code, dayOffName ?? shift.name);

/** An unmarked day that `canMark` has Absent and Present buttons in place of its badge. */
const DaySheetRow = ({day, canMark, ...rowProps}) => {
  const saveOperation = useSaveOperation();
  const hasButtons = canMark && day.state === 'unmarked';

  return (
    <Stack isRow gap="none">
      <Stack isFlexible>
        <ListRow
          title={day.employee.name}
          subtitle={describeDay(day)}
          badge={hasButtons ? undefined : DAY_BADGES[day.state]}
          accessory={hasButtons && <View />}
          {...rowProps}
        />
      </Stack>
      {hasButtons &&
        Object.entries(QUICK_MARK_ICONS).map(([status, icon]) => (
          <Touchable
            key={status}
            aria-label={`Mark ${day.employee.name} ${status}`}
            onPress={() => saveOperation(markAttendance(day, {status}))}
            style={styles.button}>
            <IconBox name={icon} tone={DAY_BADGES[status].tone} />
          </Touchable>
        ))}
    </Stack>
  );
};

const styles = StyleSheet.create({
  button: {marginRight: spacing.sm, padding: spacing.xs},
});

export default memoizePressable(DaySheetRow);
