import Card from '../../../../components/Card';
import DetailLine from '../../../../components/DetailLine';
import {toDecimal} from '../../../../utils/decimal';
import {getTotalAfterTds} from '../../../../utils/documents';
import {formatMoney} from '../../../../utils/numberFormat';
import {formatNonZeroMoney} from '../../../../utils/payments';

const ExpenseAmountsCard = ({expense}) => {
  const suffix = expense.is_reverse_charge ? ', payable by you' : '';
  const hasTds = toDecimal(expense.tds).gt(0);

  return (
    <Card>
      <DetailLine label="Before GST" value={formatMoney(expense.taxable)} />
      {['cgst', 'sgst', 'igst'].map(tax => (
        <DetailLine
          key={tax}
          label={tax.toUpperCase() + suffix}
          value={formatNonZeroMoney(expense[tax])}
        />
      ))}
      <DetailLine label="Round off" value={formatNonZeroMoney(expense.round_off)} />
      <DetailLine label="Bill total" value={formatMoney(expense.total)} isTotal />
      {hasTds && (
        <>
          <DetailLine
            label={`TDS ${expense.tds_section}`}
            value={formatMoney(toDecimal(expense.tds).neg())}
          />
          <DetailLine label="After TDS" value={formatMoney(getTotalAfterTds(expense))} isTotal />
        </>
      )}
    </Card>
  );
};

export default ExpenseAmountsCard;
