import {useSelector} from 'react-redux';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import Text from '../../../components/Text';
import {selectCostRollup} from '../../../redux/selectors/boms';
import {calculateSetupCost} from '../../../utils/boms';
import {formatMoney} from '../../../utils/numberFormat';
import CostBreakdown from '../production/CostBreakdown';

const BomCostCard = ({bom}) => {
  const {material, process, byProducts, total} = useSelector(selectCostRollup).getBomCost(bom);
  const setupCost = calculateSetupCost(bom);
  return (
    <Card title="Cost per unit" accessory={<Text variant="title">{formatMoney(total)}</Text>}>
      <CostBreakdown
        parts={[
          {label: 'Material', amount: material},
          {label: 'Process', amount: process},
        ]}
        formatAmount={formatMoney}
      />
      <DetailLine
        label="Less by-products"
        value={byProducts.gt(0) && formatMoney(byProducts.neg())}
      />
      <DetailLine
        label="Set-up, extra per order"
        value={setupCost.gt(0) && formatMoney(setupCost)}
      />
    </Card>
  );
};

export default BomCostCard;
