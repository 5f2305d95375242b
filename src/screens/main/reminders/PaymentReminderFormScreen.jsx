import {useSelector} from 'react-redux';
import EmptyState from '../../../components/EmptyState';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import Screen from '../../../components/Screen';
import {usePermission} from '../../../hooks/usePermission';
import {selectParty} from '../../../redux/selectors/parties';
import {selectPartyDebts} from '../../../redux/selectors/reminders';
import {listConsentedChannels} from '../../../utils/reminders';
import PaymentReminderForm from './PaymentReminderForm';

const PaymentReminderFormScreen = ({navigation, route}) => {
  const {partyId, documentId} = route.params;
  const party = useSelector(state => selectParty(state, partyId));
  const partyDebts = useSelector(state => selectPartyDebts(state, partyId));
  const canEditParty = usePermission('party.update');
  const debts = partyDebts.filter(debt => !documentId || debt.ref_id === documentId);

  if (!party) {
    return <MissingRecordScreen title="Remind now" recordId={partyId} />;
  }
  if (debts.length > 0 && listConsentedChannels(party).length > 0) {
    return <PaymentReminderForm party={party} documentId={documentId} debts={debts} />;
  }
  return (
    <Screen title="Remind now" subtitle={party.name}>
      {debts.length === 0 ? (
        <EmptyState
          icon="cash-check"
          title="Nothing left to pay"
          message="Payments on account and credit notes are counted too."
        />
      ) : (
        <EmptyState
          icon="bell-off-outline"
          title="Reminders are off for this party"
          message="If they agree, add their phone or e-mail and turn on reminders under More details."
          actionLabel="Edit party"
          onAction={canEditParty ? () => navigation.push('PartyForm', {partyId}) : undefined}
        />
      )}
    </Screen>
  );
};

export default PaymentReminderFormScreen;
