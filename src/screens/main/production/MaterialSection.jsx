import {useSelector} from 'react-redux';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import {useRecordOpener} from '../../../hooks/useMenu';
import {usePermission} from '../../../hooks/usePermission';
import {selectItemStock} from '../../../redux/selectors/stock';
import {formatNumber, formatQuantity} from '../../../utils/numberFormat';
import {getShortageBadge, getUnissuedQty, isOrderOpen} from '../../../utils/workOrders';

const getAvailabilityBadge = (order, unissuedQty, shortQty) => {
  if (unissuedQty.eq(0)) {
    return {label: 'Issued', tone: 'success', icon: 'check'};
  }
  return shortQty && (shortQty.gt(0) || order.status === 'planned')
    ? getShortageBadge(shortQty)
    : {label: `${formatNumber(unissuedQty)} to issue`, tone: 'info'};
};

const MaterialRow = ({order, material}) => {
  const stock = useSelector(state => selectItemStock(state, material.item_id, order.location_id));
  const canViewStock = usePermission('stock.view');
  const openItem = useRecordOpener()('item', material.item_id);
  const requiredQty = formatQuantity(material.required_qty, material.uom);

  if (!isOrderOpen(order)) {
    return (
      <ListRow
        title={material.item_name}
        subtitle={`Planned ${requiredQty}`}
        value={`${formatQuantity(material.consumed_qty, material.uom)} used`}
        onPress={openItem}
      />
    );
  }
  const unissuedQty = getUnissuedQty(order, material);
  const shortQty = canViewStock ? unissuedQty.minus(stock.qty) : undefined;
  return (
    <ListRow
      title={material.item_name}
      subtitle={
        order.status === 'planned'
          ? `Needs ${requiredQty}`
          : `${formatNumber(material.issued_qty)} of ${requiredQty}`
      }
      badge={getAvailabilityBadge(order, unissuedQty, shortQty)}
      onPress={openItem}
    />
  );
};

/** The order's components, each with its availability in the order's store. */
const MaterialSection = ({order}) => (
  <Section title="Material" actionLabel="BOM" onAction={useRecordOpener()('bom', order.bom_id)}>
    <RowGroup>
      {order.materials.map(material => (
        <MaterialRow key={material.id} order={order} material={material} />
      ))}
    </RowGroup>
  </Section>
);

export default MaterialSection;
