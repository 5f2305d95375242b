import {useCallback} from 'react';
import {useSelector} from 'react-redux';
import {useOlderRecords} from '../../../../hooks/useOlderRecords';
import {usePermission} from '../../../../hooks/usePermission';
import {selectUnsettledItemIds} from '../../../../redux/selectors/openAmounts';
import {selectPartiesById} from '../../../../redux/selectors/parties';
import {selectPayments} from '../../../../redux/selectors/payments';
import {buildRequest} from '../../../../services/api/requests';
import {formatRupees} from '../../../../utils/numberFormat';
import {PAYMENT_DIRECTIONS, formatPaymentMode} from '../../../../utils/payments';
import VoucherListLayout from '../vouchers/VoucherListLayout';
import VoucherRow from '../vouchers/VoucherRow';
import PaymentDetailScreen from './PaymentDetailScreen';

const DETAIL = {screen: 'PaymentDetail', component: PaymentDetailScreen, idParam: 'paymentId'};
const ADVANCE_BADGE = {label: 'On account', tone: 'info'};

const PaymentListScreen = ({navigation}) => {
  const payments = useSelector(selectPayments);
  const partiesById = useSelector(selectPartiesById);
  const unsettledIds = useSelector(selectUnsettledItemIds);
  const canCreatePayment = usePermission('payment.create');
  const olderRecords = useOlderRecords('payments', buildRequest('GET', '/payments'));
  const views = [
    {value: 'in', label: 'Received', isInView: payment => payment.direction === 'in'},
    {value: 'out', label: 'Paid', isInView: payment => payment.direction === 'out'},
    {value: 'advance', label: 'Advances', isInView: payment => unsettledIds.has(payment.id)},
  ];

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
        badge={unsettledIds.has(payment.id) ? ADVANCE_BADGE : undefined}
        {...rowProps}
      />
    );
  };

  return (
    <VoucherListLayout
      title="Payments"
      vouchers={payments}
      views={views}
      getSearchFields={getSearchFields}
      searchPlaceholder="Party, amount, number or UTR"
      detail={DETAIL}
      renderRow={renderRow}
      olderRecords={olderRecords}
      empty={{
        icon: 'cash-multiple',
        title: 'No payments yet',
        message: 'Record money received from customers and paid to suppliers.',
      }}
      createLabel="New payment"
      onCreate={canCreatePayment ? () => navigation.navigate('PaymentForm') : undefined}
    />
  );
};

export default PaymentListScreen;
