import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import {usePermission} from '../../../hooks/usePermission';
import {
  selectHeldValue,
  selectJobIncome,
  selectUnbilledQty,
} from '../../../redux/selectors/jobCards';
import {toDecimal} from '../../../utils/decimal';
import {getBillingUnit, isOutward} from '../../../utils/jobCards';
import {formatMoney, formatNumber, formatQuantity, formatRate} from '../../../utils/numberFormat';
import {formatNonZeroMoney} from '../../../utils/payments';

const OutwardAmounts = ({state, card}) => (
  <>
    <DetailLine
      label="Material with them"
      value={formatNonZeroMoney(selectHeldValue(state, [card]))}
    />
    <DetailLine
      label="Written off"
      value={formatNonZeroMoney(card.written_off_value)}
      valueColor="danger"
    />
    <DetailLine label="Process cost" value={formatMoney(card.cost)} isTotal />
  </>
);

const InwardAmounts = ({state, card, canViewCost}) => {
  const income = selectJobIncome(state, card);
  const margin = toDecimal(income).minus(card.material_cost ?? 0);
  return (
    <>
      <DetailLine label="Charges" value={formatMoney(income)} />
      {canViewCost && (
        <>
          <DetailLine label="Our materials" value={formatMoney(card.material_cost)} />
          <DetailLine
            label="Margin"
            value={formatMoney(margin)}
            valueColor={margin.lt(0) ? 'danger' : 'success'}
            isTotal
          />
        </>
      )}
    </>
  );
};

const JobAmountsCard = ({state, card}) => {
  const canViewCost = usePermission('stock.view_cost');
  const formatNonZeroQty = qty => Number(qty) > 0 && formatQuantity(qty, getBillingUnit(card));
  if (isOutward(card) && !canViewCost) {
    return null;
  }
  const Amounts = isOutward(card) ? OutwardAmounts : InwardAmounts;
  return (
    <Card title={isOutward(card) ? 'Cost' : 'Earnings'}>
      <DetailLine
        label="Rate per unit"
        value={`${formatRate(card.rate_per_unit)} + ${formatNumber(card.gst_rate)}% GST`}
      />
      <DetailLine label="Processed" value={formatNonZeroQty(card.received_qty)} />
      <DetailLine label="Of which rejected" value={formatNonZeroQty(card.rejected_qty)} />
      <DetailLine label="Not billed yet" value={formatNonZeroQty(selectUnbilledQty(state, card))} />
      <Amounts state={state} card={card} canViewCost={canViewCost} />
    </Card>
  );
};

export default JobAmountsCard;
