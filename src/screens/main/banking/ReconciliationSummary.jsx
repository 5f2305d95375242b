import {useSelector} from 'react-redux';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import Divider from '../../../components/Divider';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import RecordList from '../../../components/RecordList';
import Section from '../../../components/Section';
import {useConfirmedSave} from '../../../hooks/useConfirmedSave';
import {deleteBankImport} from '../../../redux/operations/banking';
import {selectBankImports} from '../../../redux/selectors/banking';
import {showErrorToast} from '../../../services/toasts';
import {formatDate} from '../../../utils/dates';
import {toDecimal} from '../../../utils/decimal';
import {formatMoney} from '../../../utils/numberFormat';
import {describePeriod} from '../../../utils/periods';
import {joinDetails} from '../../../utils/text';
import {formatEntryCount} from './bankText';

const NO_IMPORTS = {
  icon: 'file-table-outline',
  title: 'No recent statements',
  message: 'The statements that you import are listed here.',
};

const BalanceCard = ({summary}) => {
  const hasUnexplained = !toDecimal(summary.unexplained).eq(0);
  return (
    <Card title={`As on ${formatDate(summary.last_date)}`}>
      <DetailLine isTotal label="In your books" value={formatMoney(summary.book_balance)} />
      <DetailLine label="Less unmatched in your books" value={formatMoney(summary.not_in_bank)} />
      <DetailLine label="Add unmatched in the bank" value={formatMoney(summary.not_in_books)} />
      {hasUnexplained && (
        <DetailLine
          label="Unexplained"
          value={formatMoney(summary.unexplained)}
          valueColor="danger"
        />
      )}
      <Divider isInset={false} />
      <DetailLine
        isTotal
        label="In the bank"
        value={summary.bank_balance ? formatMoney(summary.bank_balance) : 'Not in the statement'}
      />
      {hasUnexplained && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={`Check the account's balance on ${formatDate(summary.first_date)}, cheques written before then, and days missing between statements.`}
        />
      )}
    </Card>
  );
};

/** Book against bank balance, and the account's imported statements. */
const ReconciliationSummary = ({accountCode, summary, txns}) => {
  const confirmAndSave = useConfirmedSave();
  const imports = useSelector(selectBankImports).filter(({account}) => account === accountCode);

  const handleDelete = async bankImport => {
    if (txns.some(txn => txn.import_id === bankImport.id && txn.is_matched)) {
      showErrorToast('Some entries of this statement are matched. Unmatch them first.');
      return;
    }
    await confirmAndSave({
      title: 'Remove this statement?',
      message: `This removes the ${formatEntryCount(bankImport.row_count)} that it added. Your books do not change.`,
      confirmLabel: 'Remove',
      isDestructive: true,
      buildOperation: () => deleteBankImport(bankImport, txns),
      successMessage: 'Statement removed',
    });
  };

  const renderImport = bankImport => {
    const {file_name, first_date, last_date, row_count} = bankImport;
    return (
      <ListRow
        title={file_name || 'Statement'}
        subtitle={joinDetails(
          describePeriod({from: first_date, to: last_date}),
          formatEntryCount(row_count),
        )}
        accessory={
          <IconButton
            icon="trash-can-outline"
            label={`Remove ${file_name}`}
            color="secondaryText"
            onPress={() => handleDelete(bankImport)}
          />
        }
      />
    );
  };

  const header = (
    <>
      {summary && <BalanceCard summary={summary} />}
      <Section title="Imported statements" />
    </>
  );

  return (
    <RecordList records={imports} renderRow={renderImport} header={header} empty={NO_IMPORTS} />
  );
};

export default ReconciliationSummary;
