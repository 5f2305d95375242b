import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Stack from '../../../../components/Stack';
import Text from '../../../../components/Text';
import ColorDot from '../../../../components/charts/ColorDot';
import SegmentedBar from '../../../../components/charts/SegmentedBar';
import {useBreakpoint} from '../../../../hooks/useBreakpoint';
import {chartColors} from '../../../../theme/index';
import {formatDuration} from '../../../../utils/dates';
import {calculateFraction} from '../../../../utils/decimal';
import {DAY_BADGES} from '../../../../utils/hr';
import {formatNumber} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';

const STATE_COLORS = {
  present: chartColors.green,
  half: chartColors.amber,
  leave: chartColors.blue,
  absent: chartColors.red,
};

/** A bar and the counts of `days` by status. */
const DayTotals = ({days}) => {
  const {isLargeText} = useBreakpoint();
  const countDays = state => days.filter(day => day.state === state).length;
  const workingDayCount = days.length - countDays('off');
  const lateCount = days.filter(day => day.row?.late_minutes > 0).length;
  const overtimeMinutes = days.reduce((total, day) => total + (day.row?.overtime_minutes ?? 0), 0);
  const states = Object.keys(STATE_COLORS);
  const details = joinDetails(
    countDays('unmarked') && `${countDays('unmarked')} not marked`,
    countDays('off') && `${countDays('off')} off`,
    lateCount && `${lateCount} late`,
    overtimeMinutes && `${formatDuration(overtimeMinutes)} overtime`,
  );

  return (
    <>
      <SegmentedBar
        segments={states.map(state => ({
          fraction: calculateFraction(countDays(state), workingDayCount),
          color: STATE_COLORS[state],
        }))}
      />
      <Stack isRow gap="xs" style={styles.legend}>
        {states.map(state => (
          <Stack
            key={state}
            gap="none"
            accessible
            style={isLargeText ? styles.largeTotal : styles.total}>
            <Text variant="title">{formatNumber(countDays(state))}</Text>
            <Stack isRow gap="xs">
              <ColorDot color={STATE_COLORS[state]} />
              <Text variant="caption">{DAY_BADGES[state].label}</Text>
            </Stack>
          </Stack>
        ))}
      </Stack>
      {details ? <Text variant="caption">{details}</Text> : null}
    </>
  );
};

const styles = StyleSheet.create({
  legend: {flexWrap: 'wrap'},
  total: {flexGrow: 1},
  largeTotal: {flexBasis: 120, flexGrow: 1},
});

export default memo(DayTotals);
