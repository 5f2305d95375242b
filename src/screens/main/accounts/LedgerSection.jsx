import {useNavigation} from '@react-navigation/native';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import {useRecordOpener} from '../../../hooks/useMenu';
import {useServerQuery} from '../../../hooks/useServerQuery';
import {buildRequest} from '../../../services/api/requests';
import {formatBalance} from '../../../utils/accounts';
import {formatDate} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import QueryRows from './QueryRows';

const LedgerRow = ({row}) => {
  const getOpener = useRecordOpener();

  return (
    <ListRow
      title={row.name}
      subtitle={`${joinDetails(formatDate(row.date, 'D MMM'), row.number)}\n${row.narration}`.trim()}
      value={formatBalance(row.amount)}
      valueDetail={row.balance && `Bal. ${formatBalance(row.balance)}`}
      onPress={getOpener(row.link.ref_type, row.link.id)}
    />
  );
};

/** The newest entries of a party or account. `filters` select it, here and in the `report`. */
const LedgerSection = ({report, filters, rowCount}) => {
  const navigation = useNavigation();
  const query = useServerQuery(
    buildRequest('GET', '/recent-ledger-rows', {query: {...filters, limit: rowCount}}),
  );

  return (
    <Section
      title="Ledger"
      actionLabel="Full ledger and PDF"
      onAction={() => navigation.push('Report', {name: report, filters})}>
      <QueryRows
        query={query}
        emptyRow={{
          icon: 'book-open-outline',
          title: 'No entries yet',
          subtitle: 'Invoices, bills and payments will show here.',
        }}
        renderRow={(row, index) => <LedgerRow key={index} row={row} />}
      />
    </Section>
  );
};

export default LedgerSection;
