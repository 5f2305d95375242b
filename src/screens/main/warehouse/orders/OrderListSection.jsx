import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import ListDetailLayout from '../../../../components/ListDetailLayout';
import RecordList from '../../../../components/RecordList';
import DocumentRow from '../../../../components/records/DocumentRow';
import {useDetailPane} from '../../../../hooks/useDetailPane';
import {useSearch} from '../../../../hooks/useSearch';
import {selectOpenDocuments} from '../../../../redux/selectors/documents';
import {selectScanDraft} from '../../../../redux/selectors/scanDrafts';
import {sortRecords} from '../../../../utils/collections';
import {searchDocuments} from '../../../../utils/documents';
import {formatCount} from '../../../../utils/numberFormat';
import {isScannableOrder, listPendingStockLines} from '../../../../utils/orderScanning';
import {isInBranch} from '../../../../utils/stock';
import PendingGoodsPane from './PendingGoodsPane';
import {SCAN_JOBS} from './scanJobs';

const OrderRow = ({order, ...rowProps}) => {
  const scanLines = useSelector(state => selectScanDraft(state, order.id));
  return (
    <DocumentRow
      document={order}
      value={formatCount(listPendingStockLines(order).length, 'item')}
      {...rowProps}
      {...(scanLines && {badge: {label: 'Scan started', tone: 'warning'}})}
    />
  );
};

/** Lists the orders of `kind` that have goods pending, the earliest promised first. */
const OrderListSection = ({kind, query, branchId}) => {
  const documents = useSelector(selectOpenDocuments);
  const orders = useMemo(
    () =>
      sortRecords(
        documents.filter(order => isScannableOrder(order, kind) && isInBranch(order, branchId)),
        order => order.promised_date ?? order.date,
      ),
    [documents, kind, branchId],
  );
  const matches = useSearch(searchDocuments, orders, query);
  const {paneParams, openDetail} = useDetailPane('OrderScan');
  // An order leaves the list, and so the pane, once nothing of it is pending.
  const selectedOrder = orders.find(order => order.id === paneParams?.orderId);

  const renderRow = order => (
    <OrderRow
      order={order}
      isSelected={order === selectedOrder}
      onPress={() => openDetail({orderId: order.id})}
    />
  );

  return (
    <ListDetailLayout
      detailScreen={PendingGoodsPane}
      paneParams={selectedOrder && paneParams}
      isEmpty={orders.length === 0}>
      <RecordList
        records={matches}
        renderRow={renderRow}
        isFiltered={Boolean(query)}
        empty={SCAN_JOBS[kind].empty}
      />
    </ListDetailLayout>
  );
};

export const ReceiveListSection = props => <OrderListSection kind="PO" {...props} />;

export const PickListSection = props => <OrderListSection kind="SO" {...props} />;
