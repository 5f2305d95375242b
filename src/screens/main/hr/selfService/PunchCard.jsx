import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Gradient from '../../../../components/Gradient';
import {usePermission} from '../../../../hooks/usePermission';
import {selectOwnEmployee} from '../../../../redux/selectors/employees';
import {colors, radii, spacing} from '../../../../theme/index';
import PunchPanel from './PunchPanel';

/** Renders nothing for a user who is not an employee. `isOnDark` suits a screen's header. */
const PunchCard = ({isOnDark}) => {
  const employee = useSelector(selectOwnEmployee);
  const canPunch = usePermission('attendance.punch');
  return employee && canPunch ? (
    <View style={[styles.card, isOnDark && styles.onDark]}>
      {!isOnDark && <Gradient />}
      <PunchPanel employee={employee} />
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.primary,
    borderRadius: radii.card,
    overflow: 'hidden',
    padding: spacing.lg,
  },
  onDark: {backgroundColor: colors.onDarkSurface},
});

export default PunchCard;
