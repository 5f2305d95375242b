import Card from '../../../../components/Card';
import DetailLine from '../../../../components/DetailLine';
import {sumDecimals} from '../../../../utils/decimal';
import {formatMoney} from '../../../../utils/numberFormat';
import {formatNonZeroMoney} from '../../../../utils/payments';
import {listDeductions, listEmployerShares} from '../../../../utils/payroll';
import AmountLines from '../AmountLines';

const RunTotalsCards = ({run}) => {
  const grossLine = {name: 'Gross pay', amount: run.gross};
  const totalCost = sumDecimals([run.gross, run.employer_pf, run.employer_esi, run.pf_charges]);
  return (
    <>
      <Card title="Pay and deductions">
        <AmountLines lines={[grossLine, ...listDeductions(run)]} />
        <DetailLine label="Net pay" value={formatMoney(run.net)} isTotal />
      </Card>
      <Card title="Cost to the company">
        <AmountLines lines={[grossLine, ...listEmployerShares(run)]} />
        <DetailLine label="EDLI and PF charges" value={formatNonZeroMoney(run.pf_charges)} />
        <DetailLine label="Total cost" value={formatMoney(totalCost)} isTotal />
      </Card>
    </>
  );
};

export default RunTotalsCards;
