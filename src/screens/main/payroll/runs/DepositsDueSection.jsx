import {useNavigation} from '@react-navigation/native';
import ListRow from '../../../../components/ListRow';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import {toDecimal, toFieldText} from '../../../../utils/decimal';
import {formatRupees} from '../../../../utils/numberFormat';
import BalancesErrorNotice from '../../accounts/BalancesErrorNotice';
import {buildJournalLineValues} from '../../accounts/journals/journalLines';
import {useAccountBalances} from '../../accounts/useAccountBalances';

const LABELS_BY_ACCOUNT = {
  pf_payable: 'PF',
  esi_payable: 'ESI',
  pt_payable: 'PT',
  salary_tds_payable: 'TDS on salaries',
};

const buildJournalValues = ({account, label, amount}) => ({
  narration: `${label} deposited`,
  lines: [
    {account, side: 'debit'},
    {account: 'bank', side: 'credit'},
  ].map(line => buildJournalLineValues({...line, amount: toFieldText(amount)})),
});

/** What every finalised payroll still owes the government. Each row opens its journal entry. */
const DepositsDueSection = () => {
  const navigation = useNavigation();
  const {balances, query: balancesQuery} = useAccountBalances();
  const dues = Object.entries(LABELS_BY_ACCOUNT)
    .map(([account, label]) => ({account, label, amount: toDecimal(balances?.[account]).neg()}))
    .filter(due => due.amount.gt(0));

  return (
    (dues.length > 0 || balancesQuery.error) && (
      <Section title="To deposit, for all months">
        <BalancesErrorNotice query={balancesQuery} />
        <RowGroup>
          {dues.map(due => (
            <ListRow
              key={due.account}
              icon="bank-outline"
              iconTone="warning"
              title={`Deposit ${due.label}`}
              value={formatRupees(due.amount)}
              onPress={() =>
                navigation.push('JournalForm', {initialValues: buildJournalValues(due)})
              }
            />
          ))}
        </RowGroup>
      </Section>
    )
  );
};

export default DepositsDueSection;
