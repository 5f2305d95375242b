import {useSelector} from 'react-redux';
import Card from '../../../../components/Card';
import DetailLine from '../../../../components/DetailLine';
import MissingRecordScreen from '../../../../components/MissingRecordScreen';
import ProgressLine from '../../../../components/ProgressLine';
import {useOlderRecord} from '../../../../hooks/useOlderRecords';
import {usePermission} from '../../../../hooks/usePermission';
import {reverseEmployeeAdvance} from '../../../../redux/operations/payroll';
import {selectAccountByCode} from '../../../../redux/selectors/accounts';
import {selectDecisionCheck, selectEmployee} from '../../../../redux/selectors/employees';
import {selectEmployeeAdvance} from '../../../../redux/selectors/payroll';
import {buildRequest} from '../../../../services/api/requests';
import {calculateFraction, toDecimal} from '../../../../utils/decimal';
import {formatMoney} from '../../../../utils/numberFormat';
import {getAdvanceBalance} from '../../../../utils/payroll';
import VoucherDetailLayout from '../../accounts/vouchers/VoucherDetailLayout';

const REVERSAL = {label: 'Reverse advance', buildOperation: reverseEmployeeAdvance};

const AdvanceScreen = ({route}) => {
  const {advanceId} = route.params;
  const advance = useSelector(state => selectEmployeeAdvance(state, advanceId));
  const employee = useSelector(state => selectEmployee(state, advance?.employee_id));
  const account = useSelector(state => selectAccountByCode(state, advance?.account));
  const canDecideFor = useSelector(selectDecisionCheck);
  const canPay = usePermission('payroll.pay');
  const request = buildRequest('GET', '/employee-advances/{advance_id}', {
    params: {advance_id: advanceId},
  });
  const status = useOlderRecord('employee_advances', request, Boolean(advance));

  if (!employee) {
    return <MissingRecordScreen title="Advance" recordId={advanceId} status={status} />;
  }
  const canReverse =
    canPay && canDecideFor(employee.id) && toDecimal(advance.recovered_amount).eq(0);
  return (
    <VoucherDetailLayout
      voucher={advance}
      entity="employee_advances"
      refType="employee_advance"
      title={employee.name}
      figures={[
        {label: 'Advance', value: formatMoney(advance.amount)},
        {label: 'Still to recover', value: formatMoney(getAdvanceBalance(advance))},
      ]}
      details={<DetailLine label="Paid from" value={account?.name} />}
      reversal={canReverse && REVERSAL}>
      <Card title="Recovery from salary">
        <ProgressLine
          label={`${formatMoney(advance.recovered_amount)} recovered`}
          fraction={calculateFraction(advance.recovered_amount, advance.amount)}
        />
        <DetailLine label="Each month" value={formatMoney(advance.instalment)} />
      </Card>
    </VoucherDetailLayout>
  );
};

export default AdvanceScreen;
