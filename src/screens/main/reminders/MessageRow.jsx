import ListRow from '../../../components/ListRow';
import {formatTimestamp} from '../../../utils/dates';
import {formatMoney} from '../../../utils/numberFormat';
import {CHANNELS, MESSAGE_BADGES} from '../../../utils/reminders';
import {joinDetails} from '../../../utils/text';

const MessageRow = ({message, ...rowProps}) => (
  <ListRow
    title={message.recipient_name}
    subtitle={joinDetails(
      CHANNELS[message.channel].label,
      formatTimestamp(message.created_at),
      !message.party_id && message.subject,
    )}
    icon={CHANNELS[message.channel].icon}
    iconTone={MESSAGE_BADGES[message.status].tone}
    value={message.amount && formatMoney(message.amount)}
    badge={MESSAGE_BADGES[message.status]}
    {...rowProps}
  />
);

export default MessageRow;
