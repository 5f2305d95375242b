import {StyleSheet, View} from 'react-native';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import {colors, spacing} from '../../../../theme';
import {formatCount} from '../../../../utils/numberFormat';

const describeLoad = ({lane, load: {bookedMinutes, capacityMinutes}, isOverloaded}) => {
  if (!lane.machineId) {
    return formatCount(lane.jobs.length, 'job');
  }
  if (lane.isDown) {
    return 'Broken down';
  }
  if (!bookedMinutes) {
    return capacityMinutes ? 'Free' : 'No hours';
  }
  const percent = Math.max(Math.round((bookedMinutes / capacityMinutes) * 100), 1);
  return isOverloaded ? `Overloaded · ${percent}%` : `${percent}% booked`;
};

/** A lane's name, load and closed days. The name is above its bars when `labelWidth` is 0. */
const TimelineRow = ({row, view: {labelWidth, headingHeight, dayWidth}, onPress}) => (
  <View style={[styles.row, {height: row.height}]}>
    {row.closedDayIndexes.map(dayIndex => (
      <View
        key={dayIndex}
        style={[styles.closedDay, {left: labelWidth + dayIndex * dayWidth, width: dayWidth}]}
      />
    ))}
    <Touchable
      onPress={onPress}
      style={
        labelWidth
          ? [styles.sideLabel, {width: labelWidth}]
          : [styles.heading, {height: headingHeight}]
      }>
      <Text variant="strong" numberOfLines={labelWidth ? 2 : 1} style={styles.name}>
        {row.lane.resource.name}
      </Text>
      <Text
        variant="caption"
        color={row.isOverloaded || row.lane.isDown ? 'danger' : undefined}
        style={styles.load}>
        {describeLoad(row)}
      </Text>
    </Touchable>
  </View>
);

const styles = StyleSheet.create({
  row: {borderTopColor: colors.divider, borderTopWidth: 1},
  closedDay: {backgroundColor: colors.field, bottom: 0, position: 'absolute', top: 0},
  sideLabel: {flex: 1, justifyContent: 'center', paddingRight: spacing.sm},
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'space-between',
  },
  name: {flexShrink: 1},
  load: {flexShrink: 0},
});

export default TimelineRow;
