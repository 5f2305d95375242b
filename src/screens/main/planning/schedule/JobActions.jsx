import {useNavigation} from '@react-navigation/native';
import Button from '../../../../components/Button';
import Stack from '../../../../components/Stack';
import {usePermission} from '../../../../hooks/usePermission';
import {getBusinessDate} from '../../../../utils/dates';
import {generateId} from '../../../../utils/ids';
import {isOperationMovable} from '../../../../utils/machineSchedule';
import {useShortages} from './useShortages';

const JobActions = ({job: {order, operation}, style}) => {
  const navigation = useNavigation();
  const {toOrder} = useShortages(order);
  const canOrder = usePermission('requisition.create') && toOrder.length > 0;
  const canMove = usePermission('schedule.update') && isOperationMovable(operation);
  const isOnMachine = operation.scheduled_start && !operation.is_subcontracted;

  const handleOrder = () =>
    navigation.push('DocumentEditor', {
      kind: 'REQUISITION',
      newRecordId: generateId(),
      initialBody: {
        branch_id: order.branch_id,
        to_location_id: order.location_id,
        promised_date:
          order.planned_start > getBusinessDate() ? order.planned_start : getBusinessDate(),
        notes: `For ${order.number ?? order.item_name}`,
        lines: toOrder.map(({material, unorderedQty}) => ({
          item_id: material.item_id,
          qty: unorderedQty.toFixed(),
        })),
      },
    });

  const handleMove = () =>
    navigation.push('ScheduledJobMove', {workOrderId: order.id, operationId: operation.id});

  return (
    <Stack gap="sm" style={style}>
      {canOrder && <Button label="Order what is short" onPress={handleOrder} />}
      {canMove && (
        <Button
          label={isOnMachine ? 'Move to another machine' : 'Choose a time'}
          variant="secondary"
          onPress={handleMove}
        />
      )}
      <Button
        label="Open work order"
        variant="plain"
        onPress={() => navigation.push('WorkOrderDetail', {workOrderId: order.id})}
      />
    </Stack>
  );
};

export default JobActions;
