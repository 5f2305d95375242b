import {StyleSheet, View} from 'react-native';
import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import {colors, radii, spacing, tones} from '../../../../theme/index';
import {WEEKDAY_OPTIONS, formatDate, getIsoWeekday} from '../../../../utils/dates';
import {DAY_BADGES, isEmployedOn} from '../../../../utils/hr';

const STATE_SYMBOLS = {present: 'P', half: '½', absent: 'A', leave: 'L', off: 'Off'};
const COLUMN_PERCENT = 14.28;

const DayCell = ({day, isSelected, onPress}) => {
  const state = isEmployedOn(day.employee, day.date) ? day.state : 'unmarked';
  const {label, tone} = DAY_BADGES[state];
  const {color, backgroundColor} = tones[tone];

  return (
    <Touchable
      aria-label={`${formatDate(day.date, 'D MMMM')}: ${day.hasMissedOut ? 'No out-punch' : label}`}
      onPress={onPress}
      testID="calendar-day"
      style={styles.column}>
      <View
        aria-hidden
        style={[
          styles.cell,
          state !== 'unmarked' && {backgroundColor},
          isSelected && styles.selected,
        ]}>
        <Text variant="label" style={{color}}>
          {formatDate(day.date, 'D')}
        </Text>
        {day.hasMissedOut ? (
          <Icon name="alert-circle" size={16} color={colors.warning} />
        ) : (
          <Text variant="badge" style={{color}}>
            {STATE_SYMBOLS[state] ?? ' '}
          </Text>
        )}
      </View>
    </Touchable>
  );
};

const MonthGrid = ({days, selectedDate, onSelect}) => (
  <View style={styles.grid}>
    {WEEKDAY_OPTIONS.map(({label}) => (
      <Text key={label} variant="caption" align="center" aria-hidden style={styles.column}>
        {label}
      </Text>
    ))}
    <View style={{width: `${(getIsoWeekday(days[0].date) - 1) * COLUMN_PERCENT}%`}} />
    {days.map(day => (
      <DayCell
        key={day.date}
        day={day}
        isSelected={day.date === selectedDate}
        onPress={() => onSelect(day.date)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  // Seven touch targets need 336 dp, which is more than the margins leave at 360 dp.
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs},
  column: {padding: 3, width: `${COLUMN_PERCENT}%`},
  cell: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.transparent,
    borderRadius: radii.field,
    borderWidth: 2,
    justifyContent: 'center',
    minHeight: 44,
  },
  selected: {borderColor: colors.primary},
});

export default MonthGrid;
