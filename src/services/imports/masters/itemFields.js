import {ImportError} from '../ImportError';
import {parseDate} from '../dateCells';
import {parseCode, parseMoney, parseUnitCost} from './cells';
import {parseQuantity, parseUnit} from './gstCells';
import {combineWords, defineField, requireValue} from './masterRows';

// A stock statement shows both, and its closing figure is the one to start from.
const PERIOD_WORDS = ['Closing', 'Cl', 'Current', 'Opening', 'Op'];

export const SALE_RATE_NAMES = combineWords(['Sale', 'Sales', 'Selling'], ['rate', 'price']);

export const COST_NAMES = [
  ...combineWords(['Purchase', 'Pur', 'Buying', 'Cost'], ['rate', 'price']),
  'Unit cost',
  'Cost',
];

export const SKU_FIELD = defineField('sku', 'Item code', [
  'SKU',
  ...combineWords(['Item', 'Product', 'Part', 'Material'], ['code', 'no', 'number']),
  'Code',
  'Alias',
]);

export const ITEM_NAME_FIELD = defineField('name', 'Item name', [
  ...combineWords(['Item', 'Product', 'Part', 'Material'], ['name', '', 'description']),
  'Name of item',
  'Stock item',
  'Name',
  'Particulars',
  'Description',
]);

export const UNIT_FIELD = defineField('uom', 'Unit', [
  'Base unit',
  'UOM',
  'Units',
  'UQC',
  'Unit of measure',
]);

export const OPENING_STOCK_FIELDS = [
  {
    key: 'qty',
    label: 'Opening stock',
    names: [
      ...combineWords(
        [...PERIOD_WORDS, ''],
        ['stock', 'qty', 'quantity', 'stock quantity', 'stock qty', 'balance'],
      ),
      'Stock in hand',
      'Stock on hand',
    ],
  },
  {
    key: 'value',
    label: 'Opening value',
    names: [...combineWords([...PERIOD_WORDS, ''], ['value', 'stock value']), 'Amount'],
  },
  defineField('batch_number', 'Batch', ['Batch no', 'Batch number', 'Lot', 'Lot no']),
  defineField('expiry_date', 'Expiry date', ['Expiry', 'Exp date'], {isDate: true}),
];

export const readItemReference = readCell =>
  requireValue(readCell('sku', parseCode) ?? readCell('name'), 'item code or name');

/** Returns `{qty, uom}`. The unit may stand in its own column or after the quantity. */
export const readQuantity = readCell => {
  const columnUom = readCell('uom', parseUnit);
  const {qty, uom = columnUom} = readCell('qty', parseQuantity) ?? {};
  if (columnUom && uom !== columnUom) {
    throw new ImportError(`The quantity is in ${uom}, but the unit is ${columnUom}.`);
  }
  return {qty, uom};
};

export const readStockDetails = (readCell, costKey, dateOrder) => ({
  value: readCell('value', parseMoney),
  unit_cost: readCell(costKey, parseUnitCost),
  batch_number: readCell('batch_number', parseCode),
  expiry_date: readCell('expiry_date', text => parseDate(text, dateOrder)),
});
