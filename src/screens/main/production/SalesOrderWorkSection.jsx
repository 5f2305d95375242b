import {useSelector} from 'react-redux';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import WorkOrderRow from '../../../components/records/WorkOrderRow';
import {useRecordOpener} from '../../../hooks/useMenu';
import {selectUnfilteredWorkOrders} from '../../../redux/selectors/workOrders';

/** Lists, on a sales order, the work orders that supply it. */
const SalesOrderWorkSection = ({document}) => {
  const getOpener = useRecordOpener();
  const orders = useSelector(selectUnfilteredWorkOrders).filter(
    order => order.sales_order_id === document.id,
  );
  return (
    orders.length > 0 && (
      <Section title="Work orders">
        <RowGroup>
          {orders.map(order => (
            <WorkOrderRow
              key={order.id}
              order={order}
              onPress={getOpener('work_order', order.id)}
            />
          ))}
        </RowGroup>
      </Section>
    )
  );
};

export default SalesOrderWorkSection;
