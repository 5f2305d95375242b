import {StyleSheet, View} from 'react-native';
import Stack from '../../../../components/Stack';
import Text from '../../../../components/Text';
import {colors, radii} from '../../../../theme/index';
import {describeEmployee} from '../../../../utils/hr';

const AVATAR_SIZE = 56;

const getInitials = name =>
  name
    .trim()
    .split(/\s+/, 2)
    .map(word => [...word][0].toUpperCase())
    .join('');

/** An employee's initials, name and post, for a screen's header. */
const EmployeeProfile = ({employee}) => (
  <Stack isRow>
    <View style={styles.avatar} aria-hidden>
      <Text variant="title">{getInitials(employee.name)}</Text>
    </View>
    <Stack isFlexible gap="none">
      <Text variant="title" color="onDark" numberOfLines={2}>
        {employee.name}
      </Text>
      <Text variant="caption" color="onDarkSecondary">
        {describeEmployee(employee)}
      </Text>
    </Stack>
  </Stack>
);

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderRadius: radii.pill,
    height: AVATAR_SIZE,
    justifyContent: 'center',
    width: AVATAR_SIZE,
  },
});

export default EmployeeProfile;
