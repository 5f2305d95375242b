import {useCallback} from 'react';
import {useSelector} from 'react-redux';
import {useOlderRecords} from '../../../../hooks/useOlderRecords';
import {usePermission} from '../../../../hooks/usePermission';
import {selectAccountsByCode} from '../../../../redux/selectors/accounts';
import {selectExpenses} from '../../../../redux/selectors/expenses';
import {selectUnsettledItemIds} from '../../../../redux/selectors/openAmounts';
import {buildRequest} from '../../../../services/api/requests';
import {ACCOUNT_GROUPS} from '../../../../utils/accounts';
import {formatRupees} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';
import VoucherListLayout from '../vouchers/VoucherListLayout';
import VoucherRow from '../vouchers/VoucherRow';
import ExpenseDetailScreen from './ExpenseDetailScreen';

const DETAIL = {screen: 'Expense', component: ExpenseDetailScreen, idParam: 'expenseId'};
const UNPAID_BADGE = {label: 'Unpaid', tone: 'warning'};

const ExpenseListScreen = ({navigation}) => {
  const expenses = useSelector(selectExpenses);
  const accountsByCode = useSelector(selectAccountsByCode);
  const unsettledIds = useSelector(selectUnsettledItemIds);
  const canCreateExpense = usePermission('expense.create');
  const olderRecords = useOlderRecords('expenses', buildRequest('GET', '/expenses'));
  const views = [
    {value: 'unpaid', label: 'Unpaid', isInView: expense => unsettledIds.has(expense.id)},
    {value: 'gst', label: 'With GST', isInView: expense => Number(expense.gst_rate) > 0},
  ];

  const getSearchFields = useCallback(
    expense => [
      accountsByCode.get(expense.account).name,
      expense.supplier_name,
      expense.supplier_bill_number,
      expense.total,
    ],
    [accountsByCode],
  );

  const renderRow = (expense, rowProps) => (
    <VoucherRow
      voucher={expense}
      icon="wallet-outline"
      title={joinDetails(
        expense.supplier_name,
        expense.narration || accountsByCode.get(expense.account).name,
      )}
      value={formatRupees(expense.total)}
      valueDetail={ACCOUNT_GROUPS[accountsByCode.get(expense.payment_account)?.group]?.label}
      badge={unsettledIds.has(expense.id) ? UNPAID_BADGE : undefined}
      {...rowProps}
    />
  );

  return (
    <VoucherListLayout
      title="Expenses"
      vouchers={expenses}
      views={views}
      getSearchFields={getSearchFields}
      searchPlaceholder="Account, supplier, amount or note"
      detail={DETAIL}
      renderRow={renderRow}
      olderRecords={olderRecords}
      empty={{
        icon: 'wallet-outline',
        title: 'No expenses yet',
        message: 'Record rent, power, freight and fees, with their GST.',
      }}
      createLabel="New expense"
      onCreate={canCreateExpense ? () => navigation.navigate('ExpenseForm') : undefined}
    />
  );
};

export default ExpenseListScreen;
