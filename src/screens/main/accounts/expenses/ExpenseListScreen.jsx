import {useCallback} from 'react';
import {useSelector} from 'react-redux';
import {useOlderRecords} from '../../../../hooks/useOlderRecords';
import {selectAccountsByCode} from '../../../../redux/selectors/accounts';
import {selectExpenses} from '../../../../redux/selectors/expenses';
import {buildRequest} from '../../../../services/api/requests';
import {ACCOUNT_GROUPS} from '../../../../utils/accounts';
import {formatRupees} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';
import VoucherListLayout from '../vouchers/VoucherListLayout';
import VoucherRow from '../vouchers/VoucherRow';
import ExpenseDetailScreen from './ExpenseDetailScreen';

const DETAIL = {screen: 'Expense', component: ExpenseDetailScreen, idParam: 'expenseId'};
const FORM = {screen: 'ExpenseForm', label: 'New expense', permission: 'expense.create'};
const UNPAID_BADGE = {label: 'Unpaid', tone: 'warning'};

const VIEWS = [
  {value: 'unpaid', label: 'Unpaid', isUnsettled: true},
  {value: 'gst', label: 'With GST', isInView: expense => Number(expense.gst_rate) > 0},
];

const ExpenseListScreen = () => {
  const expenses = useSelector(selectExpenses);
  const accountsByCode = useSelector(selectAccountsByCode);
  const olderRecords = useOlderRecords('expenses', buildRequest('GET', '/expenses'));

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
      unsettledBadge={UNPAID_BADGE}
      {...rowProps}
    />
  );

  return (
    <VoucherListLayout
      title="Expenses"
      vouchers={expenses}
      views={VIEWS}
      getSearchFields={getSearchFields}
      searchPlaceholder="Supplier, amount or note"
      detail={DETAIL}
      form={FORM}
      renderRow={renderRow}
      olderRecords={olderRecords}
      empty={{
        icon: 'wallet-outline',
        title: 'No expenses yet',
        message: 'Record rent, power, freight and fees, with their GST.',
      }}
    />
  );
};

export default ExpenseListScreen;
