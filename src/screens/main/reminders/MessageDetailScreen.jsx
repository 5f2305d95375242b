import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import FigureRow from '../../../components/FigureRow';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import Notice from '../../../components/Notice';
import OverflowMenu from '../../../components/OverflowMenu';
import RecordSyncNotice from '../../../components/RecordSyncNotice';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import StatusBadge from '../../../components/StatusBadge';
import {useRecordOpener} from '../../../hooks/useMenu';
import {useOlderRecord} from '../../../hooks/useOlderRecords';
import {usePermission} from '../../../hooks/usePermission';
import {useSaveOperation} from '../../../hooks/useSaveOperation';
import {cancelOutboxMessage, retryOutboxMessage} from '../../../redux/operations/reminders';
import {selectUser} from '../../../redux/selectors/company';
import {selectOutboxMessage} from '../../../redux/selectors/reminders';
import {buildRequest} from '../../../services/api/requests';
import {getCurrentTimestamp} from '../../../utils/clock';
import {formatTimestamp} from '../../../utils/dates';
import {formatMoney, formatNumber} from '../../../utils/numberFormat';
import {CHANNELS, MESSAGE_BADGES, hasDeliveryProblem} from '../../../utils/reminders';
import {formatPhone} from '../../../utils/text';
import MessageCard from './MessageCard';

const STATUS_EXPLANATIONS = {
  queued: 'It is waiting for the server to send it.',
  retrying: 'It could not be sent yet. The server keeps trying by itself.',
  not_configured:
    'Your server is not set up to send this kind of message. It goes once that is done.',
  sent: 'The mail server or SMS provider accepted it. Dhuri cannot tell whether it was read.',
  failed: 'It was refused. Check the address or number, then try again.',
  cancelled: 'It was withdrawn before it went out.',
};

const OPEN_LABELS = {party: 'Open party', document: 'Open document'};

const MessageDetailScreen = ({navigation, route}) => {
  const {messageId} = route.params;
  const message = useSelector(state => selectOutboxMessage(state, messageId));
  const requester = useSelector(state => selectUser(state, message?.requested_by_id));
  const canSend = usePermission('reminder.send');
  const canEditParty = usePermission('party.update');
  const getOpener = useRecordOpener();
  const saveOperation = useSaveOperation();
  const request = buildRequest('GET', '/outbox-messages/{message_id}', {
    params: {message_id: messageId},
  });
  const fetchStatus = useOlderRecord('outbox_messages', request, Boolean(message));

  if (!message) {
    return <MissingRecordScreen title="Message" recordId={messageId} status={fetchStatus} />;
  }

  const {status} = message;
  const badge = MESSAGE_BADGES[status];
  const handleOpen = getOpener(message.ref_type, message.ref_id);
  const handleRetry = () => saveOperation(retryOutboxMessage(message), 'It will be tried again');
  const handleCancel = () =>
    saveOperation(cancelOutboxMessage(message, getCurrentTimestamp()), 'Message cancelled');

  const actions = [
    handleOpen && {
      label: OPEN_LABELS[message.ref_type] ?? 'Open record',
      icon: 'open-in-new',
      onPress: handleOpen,
    },
    canSend &&
      !message.finished_at && {
        label: 'Do not send',
        icon: 'cancel',
        isDestructive: true,
        onPress: handleCancel,
      },
  ];
  const figures = [
    message.amount && {label: 'Amount unpaid', value: formatMoney(message.amount)},
    {label: 'Attempts', value: formatNumber(message.attempt_count)},
  ];

  return (
    <Screen
      title={message.recipient_name}
      subtitle={message.party_id ? 'Payment reminder' : 'Copy of a notification'}
      actions={<OverflowMenu actions={actions} />}
      header={<FigureRow figures={figures} isOnDark />}
      footer={
        canSend && hasDeliveryProblem(message) && <Button label="Try again" onPress={handleRetry} />
      }>
      <ScrollBody>
        <RecordSyncNotice recordId={message.id} />
        <Notice
          tone={badge.tone}
          icon="information-outline"
          message={STATUS_EXPLANATIONS[status]}
        />
        {status === 'failed' && message.party_id && canEditParty && (
          <Button
            variant="secondary"
            label="Edit party"
            onPress={() => navigation.push('PartyForm', {partyId: message.party_id})}
          />
        )}
        <Card title={CHANNELS[message.channel].label} accessory={<StatusBadge {...badge} />}>
          <DetailLine
            label="To"
            value={message.channel === 'sms' ? formatPhone(message.address) : message.address}
          />
          <DetailLine label="Asked for by" value={requester?.name ?? 'Notification rule'} />
          <DetailLine label="Created" value={formatTimestamp(message.created_at)} />
          <DetailLine
            label="Sent"
            value={status === 'sent' && formatTimestamp(message.finished_at)}
          />
          <DetailLine
            label="Next attempt"
            value={status === 'retrying' && formatTimestamp(message.next_attempt_at)}
          />
          <DetailLine label="Reason" value={message.status_detail} />
        </Card>
        {message.body ? <MessageCard {...message} /> : null}
      </ScrollBody>
    </Screen>
  );
};

export default MessageDetailScreen;
