import {calculateSetupCost, createCostRollup, findComponentPath, scaleBomQty} from './boms';

const buildBom = (item_id, fields) => ({
  item_id,
  output_qty: '1',
  lines: [],
  by_products: [],
  operations: [],
  ...fields,
});

const BODY_BOM = buildBom('body', {
  output_qty: '2',
  lines: [{item_id: 'steel', qty: '4', scrap_pct: '10'}],
  by_products: [{item_id: 'turnings', qty: '1', rate: '20'}],
  operations: [{rate_basis: 'hourly', rate: '600', setup_minutes: '30', run_minutes: '3'}],
});
const HUB_BOM = buildBom('hub', {
  lines: [{item_id: 'body', qty: '2', scrap_pct: '0'}],
  operations: [{rate_basis: 'piece', rate: '5', setup_minutes: '10', run_minutes: '1'}],
});
const ITEMS_BY_ID = new Map([
  ['steel', {latest_cost: '50', purchase_rate: '45'}],
  ['body', {latest_cost: '999'}],
  ['hub', {}],
]);

const createRollup = (...boms) =>
  createCostRollup(new Map(boms.map(bom => [bom.item_id, bom])), ITEMS_BY_ID);

test('10 units at 2 kg with 10% scrap need 22 kg', () => {
  expect(scaleBomQty('10', '2', '1', '10').toFixed()).toBe('22');
});

test('a unit costs its material and run time, less its by-products', () => {
  expect(createRollup(BODY_BOM).getBomCost(BODY_BOM).total.toFixed()).toBe('130');
});

test('a sub-assembly is costed from its own BOM', () => {
  expect(createRollup(BODY_BOM, HUB_BOM).getUnitCost('hub').toFixed()).toBe('265');
});

test('only hourly operations have a set-up cost', () => {
  expect([BODY_BOM, HUB_BOM].map(bom => calculateSetupCost(bom).toFixed())).toEqual(['300', '0']);
});

test('the roll-up of a pending cycle ends', () => {
  const bom = buildBom('steel', {lines: [{item_id: 'steel', qty: '2'}]});

  expect(createRollup(bom).getUnitCost('steel').toFixed()).toBe('100');
});

test('findComponentPath follows sub-assemblies downwards only', () => {
  const bomsByItemId = new Map([HUB_BOM, BODY_BOM].map(bom => [bom.item_id, [bom]]));

  expect(findComponentPath(bomsByItemId, 'hub', 'steel')).toEqual(['hub', 'body', 'steel']);
  expect(findComponentPath(bomsByItemId, 'steel', 'hub')).toBeUndefined();
});
