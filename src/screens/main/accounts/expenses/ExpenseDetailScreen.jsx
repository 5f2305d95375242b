import {useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import DetailLine from '../../../../components/DetailLine';
import MissingRecordScreen from '../../../../components/MissingRecordScreen';
import RowGroup from '../../../../components/RowGroup';
import PartyRow from '../../../../components/records/PartyRow';
import {useRecordOpener} from '../../../../hooks/useMenu';
import {useOlderRecord} from '../../../../hooks/useOlderRecords';
import {usePermission} from '../../../../hooks/usePermission';
import {useSelfInvoiceAction} from '../../../../hooks/useSelfInvoiceAction';
import {reverseExpense} from '../../../../redux/operations/expenses';
import {selectAccountsByCode} from '../../../../redux/selectors/accounts';
import {selectExpense} from '../../../../redux/selectors/expenses';
import {selectOpenAmount} from '../../../../redux/selectors/openAmounts';
import {selectParty} from '../../../../redux/selectors/parties';
import {buildRequest} from '../../../../services/api/requests';
import {convertExpenseToBill} from '../../../../services/pdf/selfInvoice';
import {formatDate} from '../../../../utils/dates';
import {formatMoney, formatNumber} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';
import AllocationSection from '../payments/AllocationSection';
import VoucherDetailLayout from '../vouchers/VoucherDetailLayout';
import ExpenseAmountsCard from './ExpenseAmountsCard';

const REVERSAL = {
  label: 'Reverse expense',
  message: 'It is cancelled on its own date, with its GST and TDS. This cannot be undone.',
  buildOperation: reverseExpense,
  isDateFixed: true,
};

const ExpenseDetailScreen = ({navigation, route}) => {
  const {expenseId} = route.params;
  const expense = useSelector(state => selectExpense(state, expenseId));
  const openAmount = useSelector(state => selectOpenAmount(state, expenseId));
  const party = useSelector(state => selectParty(state, expense?.party_id));
  const accountsByCode = useSelector(selectAccountsByCode);
  const canReverse = usePermission('expense.create');
  const canCreatePayment = usePermission('payment.create');
  const getOpener = useRecordOpener();
  const request = buildRequest('GET', '/expenses/{expense_id}', {params: {expense_id: expenseId}});
  const status = useOlderRecord('expenses', request, Boolean(expense));
  const accountName = accountsByCode.get(expense?.account)?.name;
  const selfInvoiceAction = useSelfInvoiceAction(
    expense && convertExpenseToBill(expense, accountName, party),
  );

  if (!expense) {
    return <MissingRecordScreen title="Expense" recordId={expenseId} status={status} />;
  }

  const isUnpaid = openAmount?.outstanding.gt(0);
  const creditText = expense.has_input_credit ? 'credit claimed' : 'no credit';
  const figures = [
    {label: 'Expense', value: formatMoney(expense.total)},
    isUnpaid && {
      label: `To pay by ${formatDate(openAmount.due_date, 'D MMM')}`,
      value: formatMoney(openAmount.outstanding),
    },
  ];
  const details = (
    <>
      <DetailLine label="Paid to" value={!party && expense.supplier_name} />
      <DetailLine label="Paid from" value={accountsByCode.get(expense.payment_account)?.name} />
      <DetailLine label="Supplier's GSTIN" value={expense.supplier_gstin} />
      <DetailLine
        label="Bill"
        value={
          expense.supplier_bill_number &&
          joinDetails(expense.supplier_bill_number, formatDate(expense.supplier_bill_date))
        }
      />
      <DetailLine
        label="GST"
        value={Number(expense.gst_rate) > 0 && `${formatNumber(expense.gst_rate)}%, ${creditText}`}
      />
      <DetailLine label="HSN or SAC" value={expense.hsn} />
      <DetailLine label="Self-invoice" value={expense.self_invoice_number} />
    </>
  );

  return (
    <VoucherDetailLayout
      voucher={expense}
      entity="expenses"
      refType="expense"
      title={accountName}
      figures={figures}
      details={details}
      referenceLabel="Cheque or UTR number"
      reversal={canReverse && REVERSAL}
      footer={
        isUnpaid &&
        canCreatePayment && (
          <Button
            label="Make payment"
            onPress={() => navigation.push('PaymentForm', {targetId: expenseId})}
          />
        )
      }>
      <RowGroup>
        {party && <PartyRow party={party} icon="domain" onPress={getOpener('party', party.id)} />}
      </RowGroup>
      <ExpenseAmountsCard expense={expense} />
      {selfInvoiceAction && <Button variant="secondary" {...selfInvoiceAction} />}
      <AllocationSection recordId={expenseId} />
    </VoucherDetailLayout>
  );
};

export default ExpenseDetailScreen;
