import {toDecimal} from '../../../utils/decimal';
import {buildRequest} from '../../api/requests';
import {parseCode, parseDayCount, parseNumber, parseRate, parseYesNo} from './cells';
import {parseGst, parseHsn} from './gstCells';
import {
  COST_NAMES,
  ITEM_NAME_FIELD,
  OPENING_STOCK_FIELDS,
  SALE_RATE_NAMES,
  SKU_FIELD,
  UNIT_FIELD,
  readQuantity,
  readStockDetails,
} from './itemFields';
import {
  BULK_BATCH_SIZE,
  combineWords,
  defineField,
  parseMasterRows,
  requireValue,
} from './masterRows';
import {addSecondaryUnit} from './secondaryUnits';

const FIELDS = [
  SKU_FIELD,
  {...ITEM_NAME_FIELD, isRequired: true},
  UNIT_FIELD,
  defineField('hsn', 'HSN', combineWords(['HSN', 'HSN/SAC', 'SAC'], ['code', 'no', ''])),
  defineField(
    'gst_rate',
    'GST rate',
    combineWords(['GST', 'IGST', 'Tax'], ['rate', 'percent', '']),
  ),
  defineField('sale_rate', 'Sale rate', [...SALE_RATE_NAMES, 'Price']),
  defineField('isTaxInclusive', 'Sale rate includes GST', ['Inclusive of tax', 'Tax inclusive']),
  defineField('purchase_rate', 'Purchase rate', COST_NAMES),
  ...OPENING_STOCK_FIELDS,
  defineField(
    'reorder_level',
    'Reorder level',
    combineWords(['Min', 'Minimum'], ['qty', 'quantity', 'stock', 'level', 'stock quantity']),
  ),
  defineField('lead_time_days', 'Lead time', ['Lead time days', 'Lead days']),
  defineField('barcode', 'Barcode', ['EAN', 'UPC']),
  defineField('alternate_units', 'Secondary unit', ['Alternate unit', 'Alt unit']),
  defineField('ratio', 'Conversion rate', ['Conversion', 'Conversion factor']),
  defineField('type', 'Item type', ['Product type', 'Type']),
];

const readSaleRate = (readCell, gstRate) => {
  const rate = readCell('sale_rate', parseRate);
  return rate && readCell('isTaxInclusive', parseYesNo)
    ? toDecimal(rate).times(100).div(toDecimal(gstRate).plus(100)).round(4).toFixed()
    : rate;
};

const parseItem = (readCell, addWarning, dateOrder) => {
  const {qty, uom = 'NOS'} = readQuantity(readCell);
  const gst = readCell('gst_rate', parseGst) ?? {gst_rate: '0'};
  const stockDetails = readStockDetails(readCell, 'purchase_rate', dateOrder);
  if (toDecimal(qty).lt(0)) {
    addWarning('The stock is negative, so the item comes in without stock.');
  }
  const item = {
    sku: readCell('sku', parseCode),
    name: requireValue(readCell('name'), 'item name'),
    uom,
    hsn: readCell('hsn', parseHsn),
    ...gst,
    sale_rate: readSaleRate(readCell, gst.gst_rate),
    purchase_rate: readCell('purchase_rate', parseRate),
    reorder_level: readCell('reorder_level', parseNumber),
    lead_time_days: readCell('lead_time_days', parseDayCount),
    barcode: readCell('barcode', parseCode),
    alternate_units: [],
    is_service: readCell('type', text => /^services?$/i.test(text)),
    is_batch_tracked: Boolean(stockDetails.batch_number),
    opening_stock: toDecimal(qty).gt(0) ? {qty, ...stockDetails} : undefined,
  };
  return addSecondaryUnit(item, readCell, addWarning);
};

/** @type {import('./masterRows').Importer} */
export const ITEM_IMPORTER = {
  fields: FIELDS,
  batchSize: BULK_BATCH_SIZE,
  buildImportRequest: options => buildRequest('POST', '/imports/items', options),
  parseTable: table =>
    parseMasterRows(table, {
      fields: FIELDS,
      parseRecord: (readCell, {addWarning}) => parseItem(readCell, addWarning, table.dateOrder),
      getKeyParts: item => [item.sku ?? item.name],
    }),
};
