import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import {selectWorkplaceName} from '../../../redux/selectors/shopFloor';
import {
  OPERATION_STATUS_BADGES,
  describeCounts,
  getOperationIcon,
  isOrderInProduction,
} from '../../../utils/workOrders';

const OperationRow = ({order, operation}) => {
  const navigation = useNavigation();
  const workplaceName = useSelector(state => selectWorkplaceName(state, operation));
  const isUntracked = operation.status === 'pending' && !isOrderInProduction(order);
  return (
    <ListRow
      icon={getOperationIcon(operation)}
      title={operation.process}
      subtitle={[workplaceName, describeCounts(operation)].filter(Boolean).join('\n')}
      badge={isUntracked ? undefined : OPERATION_STATUS_BADGES[operation.status]}
      onPress={() =>
        navigation.push('Operation', {workOrderId: order.id, operationId: operation.id})
      }
    />
  );
};

const OperationSection = ({order}) =>
  order.operations.length > 0 && (
    <Section title="Operations">
      <RowGroup>
        {order.operations.map(operation => (
          <OperationRow key={operation.id} order={order} operation={operation} />
        ))}
      </RowGroup>
    </Section>
  );

export default OperationSection;
