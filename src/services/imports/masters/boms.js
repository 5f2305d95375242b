import {groupRecords, sortRecords} from '../../../utils/collections';
import {buildRequest} from '../../api/requests';
import {parseNumber, parsePercent} from './cells';
import {
  ITEM_NAME_FIELD,
  SKU_FIELD,
  UNIT_FIELD,
  readItemReference,
  readQuantity,
} from './itemFields';
import {
  POSTED_BATCH_SIZE,
  combineWords,
  defineField,
  parseMasterRows,
  requireValue,
} from './masterRows';

const PRODUCT_WORDS = [
  'Product',
  'Finished item',
  'Finished good',
  'FG',
  'Parent',
  'Parent item',
  'Assembly',
];
const COMPONENT_WORDS = ['Component', 'Raw material', 'RM', 'Child', 'Child item'];

const FIELDS = [
  {
    key: 'product',
    label: 'Product',
    names: combineWords(PRODUCT_WORDS, ['code', '', 'name']),
    isRequired: true,
  },
  defineField('bomName', 'BOM name', ['Version']),
  defineField('output_qty', 'Output quantity', ['Output qty', 'Batch size', 'FG qty']),
  defineField('sku', 'Component code', [
    ...combineWords(COMPONENT_WORDS, ['code']),
    ...SKU_FIELD.names,
  ]),
  defineField('name', 'Component name', [
    ...combineWords(COMPONENT_WORDS, ['name', '']),
    ...ITEM_NAME_FIELD.names.filter(name => !name.startsWith('Product')),
  ]),
  defineField(
    'qty',
    'Quantity',
    ['Qty', 'Qty per unit', 'Qty required', 'Required qty', 'Consumption'],
    {isRequired: true},
  ),
  UNIT_FIELD,
  defineField('scrap_pct', 'Scrap %', ['Wastage', 'Waste', 'Loss']),
];

const readComponent = (readCell, addWarning) => {
  const {qty, uom} = readQuantity(readCell);
  const scrapPct = readCell('scrap_pct', parsePercent);
  // A workbook's cell that shows 5% holds 0.05.
  if (/^0\.\d*[1-9]\d*$/.test(readCell('scrap_pct') ?? '')) {
    addWarning(`The scrap is read as ${scrapPct}%. For five per cent, enter 5 in a plain cell.`);
  }
  return {
    item: readItemReference(readCell),
    qty: requireValue(qty, 'quantity'),
    uom,
    scrap_pct: scrapPct,
  };
};

/** Parses one record per component. A row without a product belongs to the product above it. */
const parseComponents = table => {
  const bomKeysByLine = new Map();
  let header = {};
  const readHeader = readCell => {
    const product = readCell('product') ?? header.product;
    const name = readCell('bomName') ?? (product === header.product ? header.name : undefined);
    header = {product, name, bomKey: JSON.stringify([product, name]).toLowerCase()};
  };
  const result = parseMasterRows(table, {
    fields: FIELDS,
    parsesNoteRows: true,
    getKeyParts: ({bomKey, component}) => [bomKey, component.item],
    parseRecord: (readCell, {line, addWarning}) => {
      readHeader(readCell);
      if (!['sku', 'name', 'qty', 'output_qty'].some(key => readCell(key))) {
        return null;
      }
      requireValue(header.product, 'product');
      bomKeysByLine.set(line, header.bomKey);
      return {
        ...header,
        outputQty: readCell('output_qty', parseNumber),
        component: readComponent(readCell, addWarning),
      };
    },
  });
  return {
    ...result,
    incompleteBomKeys: new Set(result.problems.map(({line}) => bomKeysByLine.get(line))),
  };
};

const findBomProblem = ({product, bomKey}, outputQuantities, incompleteBomKeys) => {
  if (incompleteBomKeys.has(bomKey)) {
    return `The whole BOM of ${product} is left out, because one of its lines has a problem.`;
  }
  return outputQuantities.length > 1 && `The lines of ${product} have different output quantities.`;
};

const parseBoms = table => {
  const {records: componentRows, problems, incompleteBomKeys, ...result} = parseComponents(table);
  const records = [];
  for (const rows of groupRecords(componentRows, row => row.bomKey).values()) {
    const [{line, product, name}] = rows;
    const outputQuantities = [...new Set(rows.map(row => row.outputQty).filter(Boolean))];
    const message = findBomProblem(rows[0], outputQuantities, incompleteBomKeys);
    if (message) {
      problems.push({line, message});
    } else {
      const components = rows.map(row => row.component);
      records.push({line, product, name, output_qty: outputQuantities[0] ?? '1', components});
    }
  }
  return {...result, records, problems: sortRecords(problems, problem => problem.line)};
};

/** @type {import('./masterRows').Importer} */
export const BOM_IMPORTER = {
  fields: FIELDS,
  batchSize: POSTED_BATCH_SIZE,
  buildImportRequest: options => buildRequest('POST', '/imports/boms', options),
  parseTable: parseBoms,
};
