import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import ProgressLine from '../../../components/ProgressLine';
import Screen from '../../../components/Screen';
import TableImportBody from '../../../components/imports/TableImportBody';
import {useTableImport} from '../../../hooks/useTableImport';
import {selectAccountByCode} from '../../../redux/selectors/accounts';
import {selectBankColumnMappings} from '../../../redux/selectors/banking';
import {importBankStatement} from '../../../redux/thunks/bankStatements';
import {BANK_FIELDS} from '../../../services/imports/bankFields';
import {parseBankStatement} from '../../../services/imports/bankStatement';
import {showErrorToast, showSuccessToast} from '../../../services/toasts';
import {sumDecimals, toDecimal} from '../../../utils/decimal';
import {formatMoney, formatNumber} from '../../../utils/numberFormat';
import {describePeriod} from '../../../utils/periods';
import {describeBankAccount, describeTxn, formatEntryCount, isMoneyIn} from './bankText';

const INTRO = {
  icon: 'bank-transfer-in',
  title: 'Choose the statement',
  message:
    'Use the Excel, CSV or text file just as the bank gives it. Entries that you have already imported are skipped.',
};

const formatTotal = records => formatMoney(sumDecimals(records.map(({amount}) => amount)).abs());

const StatementTotals = ({records, warnings}) => {
  const [first, last] = [records[0], records.at(-1)];
  return (
    <Card title={describePeriod({from: first.date, to: last.date})}>
      <DetailLine
        label="Opening balance"
        value={first.balance && formatMoney(toDecimal(first.balance).minus(first.amount))}
      />
      <DetailLine label="Money in" value={formatTotal(records.filter(isMoneyIn))} />
      <DetailLine
        label="Money out"
        value={formatTotal(records.filter(record => !isMoneyIn(record)))}
      />
      <DetailLine
        isTotal
        label="Closing balance"
        value={last.balance && formatMoney(last.balance)}
      />
      {last.balance && warnings.length === 0 && (
        <Notice tone="success" icon="check-circle-outline" message="The running balance adds up." />
      )}
      {!last.balance && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message="There is no balance to check against. Compare these totals with the bank's."
        />
      )}
    </Card>
  );
};

const StatementImportScreen = ({navigation, route}) => {
  const {accountCode} = route.params;
  const dispatch = useDispatch();
  const account = useSelector(state => selectAccountByCode(state, accountCode));
  const savedMappings = useSelector(selectBankColumnMappings);
  const tableImport = useTableImport({
    fields: BANK_FIELDS,
    parseTable: parseBankStatement,
    savedMappings,
  });
  const {fileName, table, records, warnings} = tableImport;
  const [progress, setProgress] = useState(null);

  const handleImport = async () => {
    if (!(await tableImport.confirmImport())) {
      return;
    }
    try {
      const addedCount = await dispatch(
        importBankStatement({
          accountCode,
          fileName,
          mapping: table.mapping,
          records,
          onProgress: setProgress,
        }),
      );
      const knownCount = records.length - addedCount;
      const knownText = knownCount > 0 ? `, ${formatNumber(knownCount)} already imported` : '';
      showSuccessToast(`${formatEntryCount(addedCount)} added${knownText}`);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      showErrorToast(error.message);
      setProgress(null);
    }
  };

  const footer =
    progress === null ? (
      <Button label={`Import ${formatEntryCount(records.length)}`} onPress={handleImport} />
    ) : (
      <ProgressLine label="Importing" fraction={progress} />
    );

  return (
    <Screen
      title="Import statement"
      subtitle={account && describeBankAccount(account)}
      footer={records.length > 0 && footer}>
      <TableImportBody
        tableImport={tableImport}
        intro={INTRO}
        renderRecord={record => <ListRow {...describeTxn(record)} />}>
        <StatementTotals records={records} warnings={warnings} />
      </TableImportBody>
    </Screen>
  );
};

export default StatementImportScreen;
