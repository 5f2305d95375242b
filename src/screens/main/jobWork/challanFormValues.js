import {getCurrentTimestamp} from '../../../utils/clock';
import {getBusinessDate} from '../../../utils/dates';
import {ZERO, parseDecimal, sumDecimals} from '../../../utils/decimal';
import {generateId} from '../../../utils/ids';
import {getSettledQty} from '../../../utils/jobCards';

export const buildChallanFormValues = card => ({
  id: generateId(),
  date: getBusinessDate(),
  location_id: card.location_id,
  party_challan_number: '',
  party_challan_date: '',
  vehicle_number: '',
  notes: '',
});

export const toChallanBody = values => ({
  ...values,
  at: getCurrentTimestamp(),
  party_challan_number: values.party_challan_number.trim(),
  party_challan_date: values.party_challan_date || null,
});

/** `itemId` is what the material comes back as. */
export const buildReturnLineValues = itemId => ({
  id: generateId(),
  item_id: itemId,
  qty: '',
  rejected_qty: '',
  consumed_qty: '',
  unprocessed_qty: '',
  loss_qty: '',
  scrap_item_id: null,
  scrap_qty: '',
  batch_number: '',
});

/** Converts the fields of one sent item. A blank or invalid quantity counts as zero. */
export const toReturnLine = (sourceItemId, values) => {
  const readQty = name => (parseDecimal(values[name]) ?? ZERO).toFixed();
  const processedQty = sumDecimals([readQty('qty'), readQty('rejected_qty')]).toFixed();
  return {
    ...values,
    source_item_id: sourceItemId,
    qty: readQty('qty'),
    rejected_qty: readQty('rejected_qty'),
    consumed_qty: values.item_id === sourceItemId ? processedQty : readQty('consumed_qty'),
    unprocessed_qty: readQty('unprocessed_qty'),
    loss_qty: readQty('loss_qty'),
    scrap_qty: values.scrap_item_id ? readQty('scrap_qty') : '0',
    batch_number: values.batch_number.trim(),
  };
};

/** Converts the fields of each sent item, by item id, and leaves out those with no quantity. */
export const toReturnLines = valuesByItemId =>
  Object.entries(valuesByItemId)
    .map(([itemId, values]) => toReturnLine(itemId, values))
    .filter(line => getSettledQty(line).plus(line.scrap_qty).gt(0));
