import {useCallback} from 'react';
import {useSelector} from 'react-redux';
import {useOlderRecords} from '../../../../hooks/useOlderRecords';
import {selectAccountsByCode} from '../../../../redux/selectors/accounts';
import {selectJournals} from '../../../../redux/selectors/journals';
import {selectPartiesById} from '../../../../redux/selectors/parties';
import {buildRequest} from '../../../../services/api/requests';
import {JOURNAL_KINDS} from '../../../../utils/accounts';
import {formatRupees} from '../../../../utils/numberFormat';
import VoucherListLayout from '../vouchers/VoucherListLayout';
import VoucherRow from '../vouchers/VoucherRow';
import JournalDetailScreen from './JournalDetailScreen';

const DETAIL = {screen: 'JournalDetail', component: JournalDetailScreen, idParam: 'journalId'};
const FORM = {screen: 'JournalForm', label: 'New journal', permission: 'journal.create'};

const VIEWS = Object.entries(JOURNAL_KINDS).map(([kind, {label}]) => ({
  value: kind,
  label: `${label}s`,
  isInView: journal => journal.kind === kind,
}));

const JournalListScreen = () => {
  const journals = useSelector(selectJournals);
  const accountsByCode = useSelector(selectAccountsByCode);
  const partiesById = useSelector(selectPartiesById);
  const olderRecords = useOlderRecords('journals', buildRequest('GET', '/journals'));

  const listLineNames = useCallback(
    journal =>
      journal.lines.map(
        line => (partiesById.get(line.party_id) ?? accountsByCode.get(line.account)).name,
      ),
    [accountsByCode, partiesById],
  );

  const renderRow = (journal, rowProps) => {
    const {label, icon} = JOURNAL_KINDS[journal.kind];
    return (
      <VoucherRow
        voucher={journal}
        icon={icon}
        title={journal.narration || listLineNames(journal)[0]}
        value={formatRupees(journal.total)}
        valueDetail={label}
        {...rowProps}
      />
    );
  };

  return (
    <VoucherListLayout
      title="Journals"
      vouchers={journals}
      views={VIEWS}
      getSearchFields={listLineNames}
      searchPlaceholder="Account, party or note"
      detail={DETAIL}
      form={FORM}
      renderRow={renderRow}
      olderRecords={olderRecords}
      empty={{
        icon: JOURNAL_KINDS.general.icon,
        title: 'No journals yet',
        message: 'Enter adjustments, loans, capital and depreciation.',
      }}
    />
  );
};

export default JournalListScreen;
