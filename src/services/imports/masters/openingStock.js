import {toDecimal} from '../../../utils/decimal';
import {buildRequest} from '../../api/requests';
import {
  COST_NAMES,
  ITEM_NAME_FIELD,
  OPENING_STOCK_FIELDS,
  SKU_FIELD,
  UNIT_FIELD,
  readItemReference,
  readQuantity,
  readStockDetails,
} from './itemFields';
import {BULK_BATCH_SIZE, defineField, parseMasterRows} from './masterRows';

const FIELDS = [
  SKU_FIELD,
  ITEM_NAME_FIELD,
  defineField('location', 'Location', ['Godown', 'Godown name', 'Warehouse', 'Store']),
  UNIT_FIELD,
  defineField('unit_cost', 'Cost per unit', [...COST_NAMES, 'Rate']),
  ...OPENING_STOCK_FIELDS.map(field => ({...field, isRequired: field.key === 'qty'})),
];

const parseStock = (readCell, dateOrder) => {
  const {qty, uom} = readQuantity(readCell);
  return toDecimal(qty).eq(0)
    ? null
    : {
        item: readItemReference(readCell),
        location: readCell('location'),
        qty,
        uom,
        ...readStockDetails(readCell, 'unit_cost', dateOrder),
      };
};

/** @type {import('./masterRows').Importer} */
export const STOCK_IMPORTER = {
  fields: FIELDS,
  batchSize: BULK_BATCH_SIZE,
  buildImportRequest: options => buildRequest('POST', '/imports/opening-stock', options),
  parseTable: table =>
    parseMasterRows(table, {
      fields: FIELDS,
      parseRecord: readCell => parseStock(readCell, table.dateOrder),
      getKeyParts: stock => [stock.item, stock.location, stock.batch_number],
    }),
};
