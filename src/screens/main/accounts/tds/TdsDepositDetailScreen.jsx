import {useSelector} from 'react-redux';
import Card from '../../../../components/Card';
import DetailLine from '../../../../components/DetailLine';
import MissingRecordScreen from '../../../../components/MissingRecordScreen';
import {useOlderRecord} from '../../../../hooks/useOlderRecords';
import {usePermission} from '../../../../hooks/usePermission';
import {reverseTdsDeposit} from '../../../../redux/operations/tdsDeposits';
import {selectAccountByCode} from '../../../../redux/selectors/accounts';
import {selectTdsDeposit} from '../../../../redux/selectors/tdsDeposits';
import {buildRequest} from '../../../../services/api/requests';
import {toDecimal} from '../../../../utils/decimal';
import {formatMoney} from '../../../../utils/numberFormat';
import {formatNonZeroMoney} from '../../../../utils/payments';
import VoucherDetailLayout from '../vouchers/VoucherDetailLayout';
import {describeTdsPeriod} from './describeTdsPeriod';

const REVERSAL = {label: 'Reverse deposit', buildOperation: reverseTdsDeposit};

const TdsDepositDetailScreen = ({route}) => {
  const {depositId} = route.params;
  const deposit = useSelector(state => selectTdsDeposit(state, depositId));
  const account = useSelector(state => selectAccountByCode(state, deposit?.payment_account));
  const canReverse = usePermission('tds.deposit');
  const request = buildRequest('GET', '/tds-deposits/{deposit_id}', {
    params: {deposit_id: depositId},
  });
  const status = useOlderRecord('tds_deposits', request, Boolean(deposit));

  if (!deposit) {
    return <MissingRecordScreen title="TDS deposit" recordId={depositId} status={status} />;
  }
  return (
    <VoucherDetailLayout
      voucher={deposit}
      entity="tds_deposits"
      refType="tds_deposit"
      title="TDS deposit"
      figures={[{label: describeTdsPeriod(deposit), value: formatMoney(deposit.amount)}]}
      details={<DetailLine label="Paid from" value={account?.name} />}
      reversal={canReverse && REVERSAL}>
      <Card title="Challan">
        <DetailLine label="BSR code" value={deposit.bsr_code} />
        <DetailLine label="Challan number" value={deposit.challan_number} />
        <DetailLine label="Interest and fee" value={formatNonZeroMoney(deposit.interest)} />
        <DetailLine
          label="Challan total"
          value={formatMoney(toDecimal(deposit.amount).plus(deposit.interest))}
          isTotal
        />
      </Card>
    </VoucherDetailLayout>
  );
};

export default TdsDepositDetailScreen;
