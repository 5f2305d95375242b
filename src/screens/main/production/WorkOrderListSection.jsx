import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import ListDetailLayout from '../../../components/ListDetailLayout';
import RecordList from '../../../components/RecordList';
import WorkOrderRow from '../../../components/records/WorkOrderRow';
import {useDetailPane} from '../../../hooks/useDetailPane';
import {useOlderRecords} from '../../../hooks/useOlderRecords';
import {usePermission} from '../../../hooks/usePermission';
import {useSearch} from '../../../hooks/useSearch';
import {selectOpenWorkOrders, selectWorkOrders} from '../../../redux/selectors/workOrders';
import {buildRequest} from '../../../services/api/requests';
import {createSearch} from '../../../utils/search';
import {getUninspectedQty, isOrderLate, isOrderOpen} from '../../../utils/workOrders';
import CountTabs from './CountTabs';
import WorkOrderDetailScreen from './WorkOrderDetailScreen';

const searchOrders = createSearch(order => [
  order.item_name,
  order.number,
  order.sales_order_number,
]);

const VIEWS = {
  open: {label: 'Open', includes: isOrderOpen},
  late: {label: 'Late', includes: isOrderLate},
  uninspected: {label: 'For QC', includes: order => getUninspectedQty(order).gt(0)},
  closed: {label: 'Closed', includes: order => !isOrderOpen(order)},
};

const WorkOrderListSection = ({query}) => {
  const navigation = useNavigation();
  const allOrders = useSelector(selectWorkOrders);
  const openOrders = useSelector(selectOpenWorkOrders);
  const canCreateOrder = usePermission('work_order.create');
  const olderRecords = useOlderRecords('work_orders', buildRequest('GET', '/work-orders'));
  const {paneParams, openDetail} = useDetailPane('WorkOrderDetail');
  const [viewKey, setViewKey] = useState('open');
  const views = useMemo(
    () =>
      Object.entries(VIEWS).map(([value, {label, includes}]) => {
        const orders = (value === 'closed' ? allOrders : openOrders).filter(includes);
        return {value, label, count: orders.length, orders};
      }),
    [allOrders, openOrders],
  );
  const matches = useSearch(searchOrders, allOrders, query);
  const orders = query ? matches : views.find(view => view.value === viewKey).orders;
  const hasOrders = allOrders.length > 0;

  const renderRow = order => (
    <WorkOrderRow
      order={order}
      isSelected={order.id === paneParams?.workOrderId}
      onPress={() => openDetail({workOrderId: order.id})}
    />
  );

  return (
    <ListDetailLayout
      detailScreen={WorkOrderDetailScreen}
      paneParams={paneParams}
      isEmpty={!hasOrders}>
      <RecordList
        records={orders}
        renderRow={renderRow}
        header={
          hasOrders &&
          !query && <CountTabs label="Show" options={views} value={viewKey} onChange={setViewKey} />
        }
        isFiltered={Boolean(query)}
        olderRecords={query || viewKey === 'closed' ? olderRecords : undefined}
        empty={{
          icon: 'factory',
          title: hasOrders ? 'No work orders here' : 'No work orders yet',
          message: 'Plan what to make, then track its material, output and cost.',
        }}
        createLabel="New work order"
        onCreate={canCreateOrder ? () => navigation.navigate('WorkOrderForm') : undefined}
      />
    </ListDetailLayout>
  );
};

export default WorkOrderListSection;
