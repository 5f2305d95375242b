import Card from '../../../components/Card';
import IconBox from '../../../components/IconBox';
import Stack from '../../../components/Stack';
import StatusBadge from '../../../components/StatusBadge';
import Text from '../../../components/Text';
import {formatTimestamp} from '../../../utils/dates';
import {REMINDER_KINDS} from '../../../utils/reminders';

const NotificationCard = ({notification: {kind, subject, body, is_read, created_at}, onPress}) => (
  <Card onPress={onPress}>
    <Stack isRow>
      <IconBox name={REMINDER_KINDS[kind].icon} tone={is_read ? 'neutral' : 'info'} />
      <Stack isFlexible gap="xs">
        <Text variant={is_read ? 'body' : 'strong'}>{subject}</Text>
        <Text variant="caption" color={is_read ? 'secondaryText' : 'text'}>
          {body}
        </Text>
        <Stack isRow gap="sm">
          <Text variant="caption">{formatTimestamp(created_at)}</Text>
          {!is_read && <StatusBadge label="New" tone="info" />}
        </Stack>
      </Stack>
    </Stack>
  </Card>
);

export default NotificationCard;
