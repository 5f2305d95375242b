import Card from '../../../components/Card';
import Text from '../../../components/Text';

/** A message as its recipient reads it. An SMS has no subject. */
const MessageCard = ({channel, subject, body}) => (
  <Card>
    <Text variant="strong">{channel === 'sms' ? 'SMS' : subject}</Text>
    <Text selectable>{body}</Text>
  </Card>
);

export default MessageCard;
