import Button from '../../../../components/Button';
import Columns from '../../../../components/Columns';
import ListRow from '../../../../components/ListRow';
import RecordList from '../../../../components/RecordList';
import Screen from '../../../../components/Screen';
import {useStoreState} from '../../../../hooks/useStoreState';
import {selectDocument} from '../../../../redux/selectors/documents';
import {getLocationField} from '../../../../utils/documentKinds';
import {formatQuantity} from '../../../../utils/numberFormat';
import {describeRowStock, listOrderRows} from './orderRows';
import {SCAN_JOBS} from './scanJobs';

const renderRow = row => (
  <ListRow
    title={row.item.name}
    subtitle={describeRowStock(row)}
    value={formatQuantity(row.pendingQty, row.item.uom)}
    valueDetail="Pending"
  />
);

/** What remains to receive or pick of an order, beside the list on a tablet. */
const PendingGoodsPane = ({navigation, route}) => {
  const {orderId} = route.params;
  const state = useStoreState();
  const order = selectDocument(state, orderId);
  const {actionLabel, empty} = SCAN_JOBS[order.kind];
  const rows = listOrderRows(state, order, order[getLocationField(order.kind)], []);

  const footer = (
    <Columns>
      <Button
        variant="secondary"
        label="Open order"
        onPress={() => navigation.push('DocumentDetail', {documentId: orderId})}
      />
      <Button label={actionLabel} onPress={() => navigation.push('OrderScan', {orderId})} />
    </Columns>
  );

  return (
    <Screen title={order.party_name} subtitle={order.number} footer={footer}>
      <RecordList
        records={rows.filter(row => row.pendingQty.gt(0))}
        renderRow={renderRow}
        empty={empty}
      />
    </Screen>
  );
};

export default PendingGoodsPane;
