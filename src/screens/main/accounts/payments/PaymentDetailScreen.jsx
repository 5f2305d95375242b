import {useSelector, useStore} from 'react-redux';
import Button from '../../../../components/Button';
import DetailLine from '../../../../components/DetailLine';
import MissingRecordScreen from '../../../../components/MissingRecordScreen';
import RowGroup from '../../../../components/RowGroup';
import PartyRow from '../../../../components/records/PartyRow';
import {useRecordOpener} from '../../../../hooks/useMenu';
import {useOlderRecord} from '../../../../hooks/useOlderRecords';
import {usePermission} from '../../../../hooks/usePermission';
import {useShare} from '../../../../hooks/useShare';
import {reversePayment} from '../../../../redux/operations/payments';
import {selectAccountByCode} from '../../../../redux/selectors/accounts';
import {selectBranch, selectCompany} from '../../../../redux/selectors/company';
import {selectOpenAmount} from '../../../../redux/selectors/openAmounts';
import {selectParty} from '../../../../redux/selectors/parties';
import {selectPayment} from '../../../../redux/selectors/payments';
import {buildRequest} from '../../../../services/api/requests';
import {buildPaymentPdf} from '../../../../services/pdf/paymentReceipt';
import {getBusinessDate} from '../../../../utils/dates';
import {formatMoney} from '../../../../utils/numberFormat';
import {
  PAYMENT_DIRECTIONS,
  formatNonZeroMoney,
  formatPaymentMode,
} from '../../../../utils/payments';
import VoucherDetailLayout from '../vouchers/VoucherDetailLayout';
import AllocationSection from './AllocationSection';

const REVERSAL = {
  label: 'Bounced or wrong: reverse',
  message:
    'The money leaves the books, and everything that it settled is outstanding again. This cannot be undone.',
  buildOperation: reversePayment,
};

const PaymentDetailScreen = ({route}) => {
  const {paymentId} = route.params;
  const store = useStore();
  const payment = useSelector(state => selectPayment(state, paymentId));
  const openAmount = useSelector(state => selectOpenAmount(state, paymentId));
  const party = useSelector(state => selectParty(state, payment?.party_id));
  const account = useSelector(state => selectAccountByCode(state, payment?.account));
  const branch = useSelector(state => selectBranch(state, payment?.branch_id));
  const company = useSelector(selectCompany);
  const canReverse = usePermission('payment.reverse');
  const getOpener = useRecordOpener();
  const {sharePdf} = useShare();
  const request = buildRequest('GET', '/payments/{payment_id}', {params: {payment_id: paymentId}});
  const status = useOlderRecord('payments', request, Boolean(payment));

  if (!payment) {
    return <MissingRecordScreen title="Payment" recordId={paymentId} status={status} />;
  }

  const isReceipt = payment.direction === 'in';
  const figures = [
    {label: 'Amount', value: formatMoney(payment.amount)},
    openAmount?.outstanding.gt(0) && {
      label: 'On account',
      value: formatMoney(openAmount.outstanding),
    },
  ];
  const details = (
    <>
      <DetailLine label="Mode" value={formatPaymentMode(payment.mode)} />
      <DetailLine label={isReceipt ? 'Received in' : 'Paid from'} value={account?.name} />
      <DetailLine label="TDS withheld" value={formatNonZeroMoney(payment.tds)} />
      <DetailLine label="Discount" value={formatNonZeroMoney(payment.discount)} />
      <DetailLine
        label="Bank statement"
        value={payment.bank_txn_id && 'Matched'}
        valueColor="success"
      />
    </>
  );
  const getReference = targetId => selectOpenAmount(store.getState(), targetId)?.reference;
  const footer = party && (
    <Button
      icon="share-variant-outline"
      label={isReceipt ? 'Share receipt' : 'Share payment advice'}
      onPress={() => sharePdf(buildPaymentPdf({payment, party, company, branch, getReference}))}
    />
  );

  return (
    <VoucherDetailLayout
      voucher={payment}
      entity="payments"
      refType="payment"
      title={PAYMENT_DIRECTIONS[payment.direction].label}
      figures={figures}
      details={details}
      referenceLabel="Cheque or UTR number"
      reversal={canReverse && {...REVERSAL, defaultDate: getBusinessDate()}}
      footer={footer}>
      <RowGroup>
        {party && <PartyRow party={party} icon="domain" onPress={getOpener('party', party.id)} />}
      </RowGroup>
      <AllocationSection recordId={paymentId} />
    </VoucherDetailLayout>
  );
};

export default PaymentDetailScreen;
