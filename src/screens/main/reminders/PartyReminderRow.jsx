import {useNavigation} from '@react-navigation/native';
import MessageRow from './MessageRow';

const PartyReminderRow = ({record}) => {
  const navigation = useNavigation();
  return (
    <MessageRow
      message={record}
      title="Payment reminder"
      onPress={() => navigation.push('MessageDetail', {messageId: record.id})}
    />
  );
};

export default PartyReminderRow;
