import {useCallback} from 'react';
import {useSelector} from 'react-redux';
import {useOlderRecords} from '../../../../hooks/useOlderRecords';
import {selectPartiesById} from '../../../../redux/selectors/parties';
import {selectPayments} from '../../../../redux/selectors/payments';
import {buildRequest} from '../../../../services/api/requests';
import {formatRupees} from '../../../../utils/numberFormat';
import {PAYMENT_DIRECTIONS, formatPaymentMode} from '../../../../utils/payments';
import VoucherListLayout from '../vouchers/VoucherListLayout';
import VoucherRow from '../vouchers/VoucherRow';
import PaymentDetailScreen from './PaymentDetailScreen';

const DETAIL = {screen: 'PaymentDetail', component: PaymentDetailScreen, idParam: 'paymentId'};
const FORM = {screen: 'PaymentForm', label: 'New payment', permission: 'payment.create'};
const ADVANCE_BADGE = {label: 'On account', tone: 'info'};

const VIEWS = [
  {value: 'in', label: 'Received', isInView: payment => payment.direction === 'in'},
  {value: 'out', label: 'Paid', isInView: payment => payment.direction === 'out'},
  {value: 'advance', label: 'Advances', isUnsettled: true},
];

const PaymentListScreen = () => {
  const payments = useSelector(selectPayments);
  const partiesById = useSelector(selectPartiesById);
  const olderRecords = useOlderRecords('payments', buildRequest('GET', '/payments'));

  const getSearchFields = useCallback(
    payment => [partiesById.get(payment.party_id)?.name, payment.amount],
    [partiesById],
  );

  const renderRow = (payment, rowProps) => {
    const {label, icon, tone, sign} = PAYMENT_DIRECTIONS[payment.direction];
    return (
      <VoucherRow
        voucher={payment}
        icon={icon}
        iconTone={tone}
        title={partiesById.get(payment.party_id)?.name ?? label}
        value={`${sign > 0 ? '+' : '−'}${formatRupees(payment.amount)}`}
        valueColor={sign > 0 ? 'success' : undefined}
        valueDetail={formatPaymentMode(payment.mode)}
        unsettledBadge={ADVANCE_BADGE}
        {...rowProps}
      />
    );
  };

  return (
    <VoucherListLayout
      title="Payments"
      vouchers={payments}
      views={VIEWS}
      getSearchFields={getSearchFields}
      searchPlaceholder="Party, amount or UTR"
      detail={DETAIL}
      form={FORM}
      renderRow={renderRow}
      olderRecords={olderRecords}
      empty={{
        icon: 'cash-multiple',
        title: 'No payments yet',
        message: 'Record money received from customers and paid to suppliers.',
      }}
    />
  );
};

export default PaymentListScreen;
