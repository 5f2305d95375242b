import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import RecordList from '../../../../components/RecordList';
import DocumentRow from '../../../../components/records/DocumentRow';
import {selectOpenDocuments} from '../../../../redux/selectors/documents';
import {selectScanDraft} from '../../../../redux/selectors/scanDrafts';
import {sortRecords} from '../../../../utils/collections';
import {searchDocuments} from '../../../../utils/documents';
import {formatCount} from '../../../../utils/numberFormat';
import {isScannableOrder, listPendingStockLines} from '../../../../utils/orderScanning';
import {isInBranch} from '../../../../utils/stock';
import {SCAN_JOBS} from './scanJobs';

const OrderRow = ({order}) => {
  const navigation = useNavigation();
  const scanLines = useSelector(state => selectScanDraft(state, order.id));
  return (
    <DocumentRow
      document={order}
      value={formatCount(listPendingStockLines(order).length, 'item')}
      onPress={() => navigation.push('OrderScan', {orderId: order.id})}
      {...(scanLines && {badge: {label: 'Scan started', tone: 'warning'}})}
    />
  );
};

const renderRow = order => <OrderRow order={order} />;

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
  return (
    <RecordList
      records={searchDocuments(orders, query)}
      renderRow={renderRow}
      isFiltered={Boolean(query)}
      empty={SCAN_JOBS[kind].empty}
    />
  );
};

export const ReceiveListSection = props => <OrderListSection kind="PO" {...props} />;

export const PickListSection = props => <OrderListSection kind="SO" {...props} />;
