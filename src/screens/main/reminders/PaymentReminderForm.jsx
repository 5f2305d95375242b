import {useSelector} from 'react-redux';
import FigureRow from '../../../components/FigureRow';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import CheckListField from '../../../components/forms/CheckListField';
import FormScreen from '../../../components/forms/FormScreen';
import {useOperationForm} from '../../../hooks/useOperationForm';
import {sendPaymentReminder} from '../../../redux/operations/reminders';
import {selectOutboxMessages} from '../../../redux/selectors/reminders';
import {selectAccess} from '../../../redux/selectors/session';
import {getCurrentTimestamp} from '../../../utils/clock';
import {formatDate, formatRelativeDate, getBusinessDate} from '../../../utils/dates';
import {sumDecimals} from '../../../utils/decimal';
import {generateId} from '../../../utils/ids';
import {formatMoney} from '../../../utils/numberFormat';
import {listConsentedChannels} from '../../../utils/reminders';
import {formatPhone} from '../../../utils/text';
import ChannelNotice from './ChannelNotice';

const MAX_LISTED_DEBT_COUNT = 50;
const OVERDUE_BADGE = {label: 'Overdue', tone: 'danger'};

const formatTotal = debts => formatMoney(sumDecimals(debts.map(debt => debt.outstanding)));

const PaymentReminderForm = ({party, documentId, debts}) => {
  const userId = useSelector(selectAccess).user_id;
  const lastMessage = useSelector(selectOutboxMessages).find(
    message => message.party_id === party.id && message.status === 'sent',
  );
  const channels = listConsentedChannels(party);
  const editor = useOperationForm({
    getDefaultValues: () => ({id: generateId(), channels}),
    buildOperation: values =>
      sendPaymentReminder(
        {...values, party_id: party.id, document_id: documentId},
        {party, debts, userId, timestamp: getCurrentTimestamp()},
      ),
    successMessage: 'Reminder queued for sending',
  });

  const today = getBusinessDate();
  const omittedDebts = debts.slice(MAX_LISTED_DEBT_COUNT);
  const labels = {email: `E-mail to ${party.email}`, sms: `SMS to ${formatPhone(party.phone)}`};
  const figures = [
    {label: 'Unpaid', value: formatTotal(debts)},
    lastMessage && {
      label: 'Last reminded',
      value: formatRelativeDate(getBusinessDate(lastMessage.finished_at)),
    },
  ];

  return (
    <FormScreen
      title="Remind now"
      subtitle={party.name}
      header={<FigureRow figures={figures} isOnDark />}
      editor={editor}
      saveLabel="Send reminder">
      <ChannelNotice channels={channels} />
      <CheckListField
        name="channels"
        label="Send by"
        options={channels.map(value => ({value, label: labels[value]}))}
        isRequired
      />
      <Section title="The reminder lists">
        <RowGroup>
          {debts.slice(0, MAX_LISTED_DEBT_COUNT).map(debt => (
            <ListRow
              key={debt.id}
              title={debt.number}
              subtitle={`Due ${formatDate(debt.due_date)}`}
              icon={debt.icon}
              value={formatMoney(debt.outstanding)}
              badge={debt.due_date < today ? OVERDUE_BADGE : undefined}
            />
          ))}
          {omittedDebts.length > 0 && (
            <ListRow title={`${omittedDebts.length} more`} value={formatTotal(omittedDebts)} />
          )}
        </RowGroup>
        <Text variant="caption">Advances and credit notes are taken off the oldest invoices.</Text>
      </Section>
    </FormScreen>
  );
};

export default PaymentReminderForm;
