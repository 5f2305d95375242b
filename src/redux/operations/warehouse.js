import {buildRequest} from '../../services/api/requests';
import {insertRecord} from '../../services/sync/optimisticChanges';
import {sumDecimals} from '../../utils/decimal';
import {PENDING_NUMBER, getUnconvertedQty} from '../../utils/documents';
import {deriveBinId, generateId} from '../../utils/ids';
import {formatCount} from '../../utils/numberFormat';
import {allocateScanLines, compareWithOrder} from '../../utils/orderScanning';
import {joinDetails} from '../../utils/text';
import {selectItem} from '../selectors/items';
import {selectAccess} from '../selectors/session';
import {selectStockBalance} from '../selectors/stock';
import {buildSourceLineInput, toSourceUnitQuantity} from './documentLines';
import {createDocument} from './documents';
import {buildCountChanges, estimateSignedValue} from './stock';

/** An empty `label` removes the bin. */
export const setBin = (item, location, label) => {
  const body = {item_id: item.id, location_id: location.id, label};
  const id = deriveBinId(item.id, location.id);
  return {
    request: buildRequest('PUT', '/bins', {body}),
    summary: {
      title: `Bin of ${item.name}`,
      detail: joinDetails(location.name, label || 'No bin'),
      icon: 'map-marker-outline',
    },
    optimistic_changes: [insertRecord('bins', {...body, id, branch_id: location.branch_id})],
  };
};

/** Returns the totals of a location count. `rows` are those of `listCountedRows`. */
export const estimateCountTotals = (state, location, rows) => {
  const values = rows
    .filter(row => !row.difference.eq(0))
    .map(({item, line, difference}) => {
      const balance = selectStockBalance(state, item.id, location.id);
      return estimateSignedValue({item, balance, unitCost: line.unit_cost}, difference);
    });
  return {
    line_count: rows.length,
    variance_count: values.length,
    shortage_value: sumDecimals(values.filter(value => value.lt(0)))
      .abs()
      .toFixed(),
    surplus_value: sumDecimals(values.filter(value => value.gt(0))).toFixed(),
  };
};

export const createLocationCount = (state, location, rows) => {
  const id = generateId();
  const entries = rows.map(({item, difference, line: {qty, at, ...fields}}) => ({
    item,
    location,
    difference,
    balance: selectStockBalance(state, item.id, location.id),
    line: {...fields, id: generateId(), counted_qty: qty, counted_at: at},
  }));
  const lines = entries.map(entry => entry.line);
  const count = {
    id,
    number: PENDING_NUMBER,
    location_id: location.id,
    branch_id: location.branch_id,
    counted_by_id: selectAccess(state).user_id,
    counted_at: lines
      .map(line => line.counted_at)
      .sort()
      .pop(),
    ...estimateCountTotals(state, location, rows),
  };
  // Matching lines arrive with the sync, which keeps the stored operation small.
  const lineChanges = entries
    .filter(entry => !entry.difference.eq(0) || entry.balance?.needs_recount)
    .flatMap(entry => buildCountChanges(entry, {ref_type: 'location_count', ref_id: id}));
  return {
    request: buildRequest('POST', '/location-counts', {
      body: {id, location_id: location.id, lines},
    }),
    summary: {
      title: `Count of ${location.name}`,
      detail: joinDetails(
        formatCount(count.line_count, 'line'),
        formatCount(count.variance_count, 'difference'),
      ),
      icon: 'clipboard-check-outline',
    },
    optimistic_changes: [insertRecord('location_counts', count), ...lineChanges],
  };
};

/**
 * Submits a document for the part of `scanLines` that `order` has pending. `fields` is the rest of a
 * DocumentCreate. The order's charges go with the document that completes its goods.
 */
export const convertScannedOrder = (state, order, scanLines, fields) => {
  const stockLines = allocateScanLines(order, scanLines).map(({orderLine, scanLine, qty}) => ({
    ...buildSourceLineInput(order, orderLine),
    ...toSourceUnitQuantity(qty, orderLine, selectItem(state, orderLine.item_id)),
    batch_number: scanLine.batch_number,
    expiry_date: scanLine.expiry_date,
  }));
  const isComplete = compareWithOrder(order, scanLines).every(row =>
    row.acceptedQty.eq(row.pendingQty),
  );
  const chargeLines = order.lines
    .filter(line => isComplete && line.is_service && getUnconvertedQty(line).gt(0))
    .map(line => buildSourceLineInput(order, line));
  return createDocument(state, {...fields, lines: [...stockLines, ...chargeLines], submit: true});
};
