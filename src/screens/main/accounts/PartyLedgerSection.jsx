import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Notice from '../../../components/Notice';
import {usePermission} from '../../../hooks/usePermission';
import {selectPartyBalanceRows} from '../../../redux/selectors/parties';
import {JOURNAL_KINDS} from '../../../utils/accounts';
import LedgerSection from './LedgerSection';

const PartyLedgerSection = ({party}) => {
  const navigation = useNavigation();
  const canCreateJournal = usePermission('journal.create');
  const hasEntries = useSelector(state =>
    selectPartyBalanceRows(state).some(row => row.party_id === party.id),
  );
  // A party without a revision has not reached the server.
  const isOnServer = Boolean(party.revision);

  return (
    <>
      {canCreateJournal && !hasEntries && (
        <Notice
          tone="info"
          icon={JOURNAL_KINDS.opening_balance.icon}
          message="Anything due from before? Add an opening balance."
          onPress={() => navigation.push('OpeningBalanceForm', {partyId: party.id})}
        />
      )}
      {isOnServer && (
        <LedgerSection report="party-ledger" filters={{party_id: party.id}} rowCount={5} />
      )}
    </>
  );
};

export default PartyLedgerSection;
