import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import ListRow from '../../../components/ListRow';
import MenuSections from '../../../components/MenuSections';
import OverflowMenu from '../../../components/OverflowMenu';
import RecordSyncNotice from '../../../components/RecordSyncNotice';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import Section from '../../../components/Section';
import Stack from '../../../components/Stack';
import StatusStepper from '../../../components/StatusStepper';
import {useRecordOpener} from '../../../hooks/useMenu';
import {usePermission} from '../../../hooks/usePermission';
import {selectLocationsById} from '../../../redux/selectors/company';
import {formatDate, formatTimestamp} from '../../../utils/dates';
import {formatNumber, formatQuantity} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {formatOrderNumber, getOrderStatusBadge} from '../../../utils/workOrders';
import MaterialSection from './MaterialSection';
import OperationSection from './OperationSection';
import OrderCostCard from './OrderCostCard';
import OrderProgressCard from './OrderProgressCard';
import WorkOrderLoader from './WorkOrderLoader';
import {useWorkOrderActions} from './useWorkOrderActions';

const STEP_STATUSES = ['planned', 'released', 'in_progress', 'qc', 'completed'];
const STEP_LABELS = STEP_STATUSES.map(status => getOrderStatusBadge({status}).label);

const OrderFactsCard = ({order}) => {
  const locationsById = useSelector(selectLocationsById);
  return (
    <Card title="Details">
      <DetailLine label="Due" value={order.due_date && formatDate(order.due_date)} />
      <DetailLine label="Material from" value={locationsById.get(order.location_id)?.name} />
      <DetailLine
        label="Output to"
        value={locationsById.get(order.output_location_id ?? order.location_id)?.name}
      />
      <DetailLine label="Batch" value={order.batch_number} />
      <DetailLine label="Expiry" value={order.expiry_date && formatDate(order.expiry_date)} />
      <DetailLine label="Closed" value={order.closed_at && formatTimestamp(order.closed_at)} />
      <DetailLine label="Reason for closing" value={order.closing_reason} />
      <DetailLine label="Notes" value={order.notes} />
    </Card>
  );
};

const ByProductSection = ({order}) =>
  order.by_products.length > 0 && (
    <Section title="By-products">
      <RowGroup>
        {order.by_products.map(line => (
          <ListRow
            key={line.id}
            title={line.item_name}
            value={`${formatNumber(line.received_qty)} of ${formatQuantity(line.expected_qty, line.uom)}`}
          />
        ))}
      </RowGroup>
    </Section>
  );

const WorkOrderDetail = ({order}) => {
  const {footerActions, overflowActions} = useWorkOrderActions(order);
  const canViewCost = usePermission('stock.view_cost');
  const openSalesOrder = useRecordOpener()('document', order.sales_order_id);
  const stepIndex = STEP_STATUSES.indexOf(order.status);

  const footer = footerActions.length > 0 && (
    <Stack isRow gap="sm">
      {footerActions.slice(0, -1).map(({label, onPress}) => (
        <Button key={label} variant="secondary" label={label} onPress={onPress} />
      ))}
      <Stack isFlexible>
        <Button label={footerActions.at(-1).label} onPress={footerActions.at(-1).onPress} />
      </Stack>
    </Stack>
  );

  return (
    <Screen
      title={order.item_name}
      subtitle={joinDetails(
        formatOrderNumber(order),
        order.sales_order_number && `for ${order.sales_order_number}`,
      )}
      actions={<OverflowMenu actions={overflowActions} />}
      header={stepIndex >= 0 && <StatusStepper steps={STEP_LABELS} currentIndex={stepIndex} />}
      footer={footer}>
      <ScrollBody>
        <RecordSyncNotice recordId={order.id} />
        <OrderProgressCard order={order} />
        <MaterialSection order={order} />
        <OperationSection order={order} />
        <ByProductSection order={order} />
        {canViewCost && <OrderCostCard order={order} />}
        <MenuSections menu="workOrderSections" order={order} />
        {openSalesOrder && (
          <RowGroup>
            <ListRow
              icon="file-document-outline"
              title="Sales order"
              subtitle={order.sales_order_number}
              onPress={openSalesOrder}
            />
          </RowGroup>
        )}
        <OrderFactsCard order={order} />
        <MenuSections
          menu="recordSections"
          entity="work_orders"
          refType="work_order"
          record={order}
        />
      </ScrollBody>
    </Screen>
  );
};

const WorkOrderDetailScreen = ({route}) => (
  <WorkOrderLoader title="Work order" route={route}>
    {order => <WorkOrderDetail order={order} />}
  </WorkOrderLoader>
);

export default WorkOrderDetailScreen;
