import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Columns from '../../../components/Columns';
import DetailLine from '../../../components/DetailLine';
import FigureRow from '../../../components/FigureRow';
import MenuSections from '../../../components/MenuSections';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import Notice from '../../../components/Notice';
import OverflowMenu from '../../../components/OverflowMenu';
import RecordSyncNotice from '../../../components/RecordSyncNotice';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import {useArchiveAction} from '../../../hooks/useArchiveAction';
import {useRecordActions} from '../../../hooks/useMenu';
import {usePermission} from '../../../hooks/usePermission';
import {updateItem} from '../../../redux/operations/items';
import {selectItem} from '../../../redux/selectors/items';
import {selectParty} from '../../../redux/selectors/parties';
import {selectItemStock} from '../../../redux/selectors/stock';
import {
  formatCount,
  formatNumber,
  formatQuantity,
  formatRate,
  formatRupees,
} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import ItemStockCards from './ItemStockCards';

const ItemFactsCard = ({item}) => {
  const supplier = useSelector(state => selectParty(state, item.preferred_supplier_id));
  return (
    <Card title="Details">
      <DetailLine label="SKU" value={item.sku} />
      <DetailLine label="Barcode" value={item.barcode} />
      <DetailLine label="Selling price" value={item.sale_rate && formatRate(item.sale_rate)} />
      <DetailLine
        label="Purchase price"
        value={item.purchase_rate && formatRate(item.purchase_rate)}
      />
      {item.alternate_units.map(({uom, ratio}) => (
        <DetailLine
          key={uom}
          label={formatQuantity(1, uom)}
          value={formatQuantity(ratio, item.uom)}
        />
      ))}
      <DetailLine label="Preferred supplier" value={supplier?.name} />
      <DetailLine
        label="Lead time"
        value={item.lead_time_days && formatCount(item.lead_time_days, 'day')}
      />
      <DetailLine
        label="Type"
        value={joinDetails(
          item.is_service && 'Service',
          item.is_manufactured && 'Made by us',
          item.is_batch_tracked && 'Tracked by batch',
        )}
      />
    </Card>
  );
};

const ItemDetailScreen = ({navigation, route}) => {
  const {itemId} = route.params;
  const item = useSelector(state => selectItem(state, itemId));
  const stock = useSelector(state => selectItemStock(state, itemId));
  const canUpdateItem = usePermission('item.update');
  const canViewStock = usePermission('stock.view');
  const canViewCost = usePermission('stock.view_cost');
  const canEnterStock = usePermission('stock.move', 'stock.count');
  const archiveAction = useArchiveAction(item, updateItem, 'item');
  const {footerActions, overflowActions} = useRecordActions('itemActions', item);

  if (!item) {
    return <MissingRecordScreen title="Item" recordId={itemId} />;
  }
  const hasStock = canViewStock && !item.is_service;
  const canMoveStock = hasStock && canEnterStock;
  const figures = [
    {label: 'In stock', value: formatQuantity(stock.qty, item.uom)},
    canViewCost && {label: 'Value', value: formatRupees(stock.value)},
    Number(item.reorder_level) > 0 && {
      label: 'Reorder at',
      value: formatQuantity(item.reorder_level, item.uom),
    },
  ];
  const editAction = {
    label: 'Edit item',
    icon: 'pencil-outline',
    onPress: () => navigation.push('ItemForm', {itemId}),
  };
  const footer = (canMoveStock || footerActions.length > 0) && (
    <Columns>
      {footerActions.map(({label, onPress}) => (
        <Button key={label} variant="secondary" label={label} onPress={onPress} />
      ))}
      {canMoveStock && (
        <Button label="Move stock" onPress={() => navigation.push('StockEntry', {itemId})} />
      )}
    </Columns>
  );

  return (
    <Screen
      title={item.name}
      subtitle={joinDetails(
        item.sku,
        item.hsn && `HSN ${item.hsn}`,
        `GST ${formatNumber(item.gst_rate)}%`,
      )}
      actions={
        <OverflowMenu
          actions={[
            canUpdateItem && editAction,
            ...overflowActions,
            canUpdateItem && archiveAction,
          ]}
        />
      }
      header={hasStock && <FigureRow figures={figures} isOnDark />}
      footer={footer}>
      <ScrollBody>
        <RecordSyncNotice recordId={itemId} />
        {item.archived && (
          <Notice tone="warning" icon="archive-outline" message="This item is archived." />
        )}
        {hasStock && <ItemStockCards item={item} />}
        <ItemFactsCard item={item} />
        <MenuSections menu="itemSections" item={item} />
        <MenuSections menu="recordSections" entity="items" refType="item" record={item} />
      </ScrollBody>
    </Screen>
  );
};

export default ItemDetailScreen;
