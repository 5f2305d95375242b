import {useNavigation} from '@react-navigation/native';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import {sumDecimals} from '../../../utils/decimal';
import {formatRupees} from '../../../utils/numberFormat';
import {isOrderOpen, sumOrderCost} from '../../../utils/workOrders';
import CostBreakdown from './CostBreakdown';

/** Shows the planned cost until the order has an actual one. */
const OrderCostCard = ({order}) => {
  const navigation = useNavigation();
  const hasActualCost = sumOrderCost(order, 'cost').gt(0);
  const field = hasActualCost ? 'cost' : 'planned_cost';
  const actualTitle = isOrderOpen(order) ? 'Cost so far' : 'Cost';
  const parts = [
    {label: 'Material', amount: sumDecimals(order.materials.map(material => material[field]))},
    ...order.operations.map(operation => ({label: operation.process, amount: operation[field]})),
  ];
  const total = (
    <Stack isRow gap="xs">
      <Text variant="strong">{formatRupees(sumOrderCost(order, field))}</Text>
      <Icon name="chevron-right" />
    </Stack>
  );

  return (
    <Card
      title={hasActualCost ? actualTitle : 'Planned cost'}
      accessory={total}
      onPress={() => navigation.push('WorkOrderCost', {workOrderId: order.id})}>
      <CostBreakdown parts={parts} />
    </Card>
  );
};

export default OrderCostCard;
