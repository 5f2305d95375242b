import {StyleSheet} from 'react-native';
import ChipGroup from '../../../../components/ChipGroup';
import IconButton from '../../../../components/IconButton';
import Stack from '../../../../components/Stack';
import Text from '../../../../components/Text';
import {spacing} from '../../../../theme';
import {addDays} from '../../../../utils/dates';
import {formatPlannedDates} from '../../../../utils/workOrders';

const DAY_COUNT_OPTIONS = [
  {value: 1, label: 'Day'},
  {value: 3, label: '3 days'},
  {value: 7, label: 'Week'},
];

/** `onStep` receives -1 or 1. `children` follow the controls. */
const PeriodControls = ({period: {startDate, dayCount}, onStep, onChangeDayCount, children}) => (
  <Stack isRow gap="none" style={styles.controls}>
    <Stack isRow gap="none" style={styles.stepper}>
      <IconButton icon="chevron-left" label="Earlier" onPress={() => onStep(-1)} />
      <Text variant="label">
        {formatPlannedDates({
          planned_start: startDate,
          planned_end: addDays(startDate, dayCount - 1),
        })}
      </Text>
      <IconButton icon="chevron-right" label="Later" onPress={() => onStep(1)} />
    </Stack>
    <ChipGroup
      label="Days shown"
      options={DAY_COUNT_OPTIONS}
      value={dayCount}
      onChange={onChangeDayCount}
    />
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  controls: {flexWrap: 'wrap', justifyContent: 'space-between'},
  stepper: {marginHorizontal: -spacing.md},
});

export default PeriodControls;
