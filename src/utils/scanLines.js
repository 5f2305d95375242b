import {toDecimal} from './decimal';

// A scan line is `{item_id, batch_number, expiry_date, qty, unit_cost, at}`, with `qty` in the item's
// own unit. `batch_number` is null for an item without batches. The latest line comes first.

export const getScanLineKey = line => JSON.stringify([line.item_id, line.batch_number]);

const isSameStock = (first, second) =>
  first.item_id === second.item_id && first.batch_number === second.batch_number;

export const findScanLine = (lines, line) => lines.find(other => isSameStock(other, line));

export const removeScanLine = (lines, line) => lines.filter(other => !isSameStock(other, line));

/** Adds the quantity of `line` to the line of the same item and batch, if there is one. */
export const addScanLine = (lines, line) => {
  const storedLine = findScanLine(lines, line);
  const mergedLine = {
    ...line,
    expiry_date: line.expiry_date ?? storedLine?.expiry_date ?? null,
    unit_cost: line.unit_cost ?? storedLine?.unit_cost ?? null,
    qty: toDecimal(storedLine?.qty).plus(line.qty).toFixed(),
  };
  return [mergedLine, ...removeScanLine(lines, line)];
};
