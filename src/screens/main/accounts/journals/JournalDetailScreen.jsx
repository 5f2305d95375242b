import {useSelector} from 'react-redux';
import ListRow from '../../../../components/ListRow';
import MissingRecordScreen from '../../../../components/MissingRecordScreen';
import RowGroup from '../../../../components/RowGroup';
import {useRecordOpener} from '../../../../hooks/useMenu';
import {useOlderRecord} from '../../../../hooks/useOlderRecords';
import {usePermission} from '../../../../hooks/usePermission';
import {reverseJournal} from '../../../../redux/operations/journals';
import {selectAccountByCode} from '../../../../redux/selectors/accounts';
import {selectJournal} from '../../../../redux/selectors/journals';
import {selectParty} from '../../../../redux/selectors/parties';
import {buildRequest} from '../../../../services/api/requests';
import {ACCOUNT_GROUPS, JOURNAL_KINDS, formatBalance, isReversed} from '../../../../utils/accounts';
import {formatDate} from '../../../../utils/dates';
import {toDecimal} from '../../../../utils/decimal';
import {formatMoney} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';
import AllocationSection from '../payments/AllocationSection';
import VoucherDetailLayout from '../vouchers/VoucherDetailLayout';

const LineRow = ({line}) => {
  const getOpener = useRecordOpener();
  const account = useSelector(state => selectAccountByCode(state, line.account));
  const party = useSelector(state => selectParty(state, line.party_id));
  const group = ACCOUNT_GROUPS[account.group];

  return (
    <ListRow
      title={party?.name ?? account.name}
      subtitle={joinDetails(group.label, line.due_date && `Due ${formatDate(line.due_date)}`)}
      value={formatBalance(toDecimal(line.debit).minus(line.credit))}
      onPress={party ? getOpener('party', party.id) : getOpener('account', account.id)}
    />
  );
};

const JournalDetailScreen = ({route}) => {
  const {journalId} = route.params;
  const journal = useSelector(state => selectJournal(state, journalId));
  const canReverse = usePermission('journal.create');
  const request = buildRequest('GET', '/journals/{journal_id}', {params: {journal_id: journalId}});
  const status = useOlderRecord('journals', request, Boolean(journal));

  if (!journal) {
    return <MissingRecordScreen title="Journal" recordId={journalId} status={status} />;
  }

  return (
    <VoucherDetailLayout
      voucher={journal}
      entity="journals"
      refType="journal"
      title={JOURNAL_KINDS[journal.kind].label}
      figures={[{label: 'Amount', value: formatMoney(journal.total)}]}
      reversal={canReverse && {label: 'Reverse entry', buildOperation: reverseJournal}}>
      <RowGroup>
        {journal.lines.map(line => (
          <LineRow key={line.id} line={line} />
        ))}
      </RowGroup>
      {journal.lines
        .filter(line => line.party_id && !isReversed(journal))
        .map(line => (
          <AllocationSection key={line.id} recordId={line.id} />
        ))}
    </VoucherDetailLayout>
  );
};

export default JournalDetailScreen;
