import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import HeaderButton from '../../../components/HeaderButton';
import Text from '../../../components/Text';
import {selectUnreadNotifications} from '../../../redux/selectors/reminders';
import {colors, radii, spacing} from '../../../theme';

const MAX_BADGE_COUNT = 99;

const InboxButton = () => {
  const navigation = useNavigation();
  const unreadCount = useSelector(state => selectUnreadNotifications(state).length);
  return (
    <View>
      <HeaderButton
        icon="bell-outline"
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="badge" color="onDark">
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    backgroundColor: colors.danger,
    borderRadius: radii.pill,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    pointerEvents: 'none',
    position: 'absolute',
    right: -spacing.xs,
    top: spacing.xs,
  },
});

export default InboxButton;
