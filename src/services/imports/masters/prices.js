import {buildRequest} from '../../api/requests';
import {parseNumber, parseRate} from './cells';
import {parseUnit} from './gstCells';
import {
  COST_NAMES,
  ITEM_NAME_FIELD,
  SALE_RATE_NAMES,
  SKU_FIELD,
  UNIT_FIELD,
  readItemReference,
} from './itemFields';
import {BULK_BATCH_SIZE, defineField, parseMasterRows, requireValue} from './masterRows';

const FIELDS = [
  SKU_FIELD,
  ITEM_NAME_FIELD,
  UNIT_FIELD,
  defineField(
    'rate',
    'Rate',
    ['Price', 'Net rate', 'List price', 'Unit price', ...SALE_RATE_NAMES, ...COST_NAMES],
    {isRequired: true},
  ),
  // "Min qty" is left out: in an item list it is the reorder level.
  defineField('min_qty', 'From quantity', ['From qty', 'Quantity from', 'Min order qty', 'MOQ']),
];

const parsePrice = readCell => ({
  item: readItemReference(readCell),
  uom: readCell('uom', parseUnit),
  rate: requireValue(readCell('rate', parseRate), 'rate'),
  min_qty: readCell('min_qty', parseNumber) ?? '0',
});

/** @type {import('./masterRows').Importer} */
export const PRICE_IMPORTER = {
  fields: FIELDS,
  batchSize: BULK_BATCH_SIZE,
  buildImportRequest: options => buildRequest('POST', '/imports/prices', options),
  parseTable: table =>
    parseMasterRows(table, {
      fields: FIELDS,
      parseRecord: parsePrice,
      getKeyParts: price => [price.item, price.min_qty],
    }),
};
