import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import EmptyState from '../../../../components/EmptyState';
import MissingRecordScreen from '../../../../components/MissingRecordScreen';
import ProgressLine from '../../../../components/ProgressLine';
import RecordList from '../../../../components/RecordList';
import Screen from '../../../../components/Screen';
import ScrollBody from '../../../../components/ScrollBody';
import {useConfirm} from '../../../../hooks/useConfirm';
import {convertScannedOrder} from '../../../../redux/operations/warehouse';
import {selectLocation} from '../../../../redux/selectors/company';
import {selectDocument} from '../../../../redux/selectors/documents';
import {calculateFraction} from '../../../../utils/decimal';
import {DOCUMENT_KINDS, getKindNoun, getLocationField} from '../../../../utils/documentKinds';
import {generateId} from '../../../../utils/ids';
import {formatCount} from '../../../../utils/numberFormat';
import {isScannableOrder} from '../../../../utils/orderScanning';
import {joinDetails} from '../../../../utils/text';
import ScanningScreen from '../scanning/ScanningScreen';
import {useScanDraft} from '../scanning/useScanDraft';
import {useScanLineEditor} from '../scanning/useScanLineEditor';
import OrderScanRow from './OrderScanRow';
import {findRowProblem, formatProgress, listOrderRows} from './orderRows';
import {SCAN_JOBS} from './scanJobs';

const MAX_LISTED_PROBLEM_COUNT = 5;

const OrderProgress = ({rows, location}) => {
  const fractions = rows
    .filter(row => row.pendingQty.gt(0))
    .map(row => calculateFraction(row.acceptedQty, row.pendingQty));
  const completeCount = fractions.filter(fraction => fraction === 1).length;
  return (
    <Card>
      <ProgressLine
        label={`${location.name} · ${completeCount} of ${formatCount(fractions.length, 'item')} complete`}
        fraction={fractions.reduce((total, fraction) => total + fraction, 0) / fractions.length}
      />
    </Card>
  );
};

const OrderScanner = ({order, draft, onSaved}) => {
  const confirm = useConfirm();
  const {title, targetKind, purpose, completeLabel} = SCAN_JOBS[order.kind];
  const location = selectLocation(draft.state, order[getLocationField(order.kind)]);
  const lineEditor = useScanLineEditor(draft, location.id, purpose);
  const rows = listOrderRows(draft.state, order, location.id, draft.lines);

  const describeScan = item => {
    const row = rows.find(({itemId, scannedQty}) => itemId === item.id && scannedQty.gt(0));
    return (
      row &&
      (findRowProblem(row) ?? {tone: 'success', message: `${item.name}: ${formatProgress(row)}`})
    );
  };

  const confirmExcess = excessRows =>
    confirm({
      title: `Set ${formatCount(excessRows.length, 'item')} aside`,
      message: [
        ...excessRows.slice(0, MAX_LISTED_PROBLEM_COUNT).map(row => findRowProblem(row).message),
        `The ${getKindNoun(targetKind)} takes only what was ordered.`,
      ].join('\n'),
      confirmLabel: 'Continue',
      cancelLabel: 'Go back',
    });

  const handleSave = async () => {
    const excessRows = rows.filter(row => row.excessQty.gt(0));
    if (excessRows.length > 0 && !(await confirmExcess(excessRows))) {
      return;
    }
    const fields = {id: draft.editedOperation?.body.id ?? generateId(), kind: targetKind};
    const operation = convertScannedOrder(draft.state, order, draft.lines, fields);
    const successMessage = `${DOCUMENT_KINDS[targetKind].label} saved`;
    if (await draft.submitLines(operation, 'OrderScan', successMessage)) {
      onSaved(fields.id);
    }
  };

  return (
    <ScanningScreen
      title={title}
      subtitle={joinDetails(order.number, order.party_name)}
      draft={draft}
      lineEditor={lineEditor}
      describeScan={describeScan}
      footer={
        <Button
          label={`Make ${getKindNoun(targetKind)}`}
          disabled={rows.every(row => row.acceptedQty.eq(0))}
          onPress={handleSave}
        />
      }>
      <RecordList
        records={rows}
        header={<OrderProgress rows={rows} location={location} />}
        renderRow={row => (
          <OrderScanRow row={row} completeLabel={completeLabel} lineEditor={lineEditor} />
        )}
      />
    </ScanningScreen>
  );
};

/** Receives a purchase order, or picks a sales order. */
const OrderScanScreen = ({navigation, route}) => {
  const {orderId} = route.params;
  const draft = useScanDraft(orderId);
  const order = selectDocument(draft.state, orderId);
  const openDocument = documentId => navigation.replace('DocumentDetail', {documentId});

  if (!order) {
    return <MissingRecordScreen title="Order" recordId={orderId} />;
  }
  return isScannableOrder(order, order.kind) ? (
    <OrderScanner order={order} draft={draft} onSaved={openDocument} />
  ) : (
    <Screen title={SCAN_JOBS[order.kind].title} subtitle={order.number}>
      <ScrollBody>
        <EmptyState
          {...SCAN_JOBS[order.kind].empty}
          message="This order has no goods pending."
          actionLabel="Open the order"
          onAction={() => openDocument(orderId)}
        />
      </ScrollBody>
    </Screen>
  );
};

export default OrderScanScreen;
