/** One shaft takes 2 kg of steel, plus `scrapPct`. The store has `steelQty` kg at ₹50. */
const createShaftBom = async (owner, {steelQty = 100, scrapPct = 0, operations} = {}) => {
  const steel = await owner.createItem({name: 'Steel bar', uom: 'KGS', barcode: '8901234567890'});
  const shaft = await owner.createItem({name: 'Shaft'});
  await owner.moveStock(steel, steelQty, 50);
  const lines = [{item_id: steel.id, qty: 2, scrap_pct: scrapPct}];
  const bom = await owner.post('/boms', {item_id: shaft.id, output_qty: 1, lines, operations});
  return {steel, shaft, bom};
};

/** The order is for 10 units unless `overrides` has a `qty`. */
const createWorkOrder = (owner, bom, overrides) =>
  owner.post('/work-orders', {bom_id: bom.id, qty: 10, ...overrides});

const createReleasedOrder = async (owner, bom) =>
  owner.post(`/work-orders/${(await createWorkOrder(owner, bom)).id}/release`);

/** Saves the open work order form for 10 units, and releases the order. */
const enterReleasedOrder = async app => {
  await app.fillField('Quantity', '10');
  await app.pressButton('Save work order');
  await app.pressButton('Release to the shop floor');
};

/** Starts on a work order. Records `qty` as its output, and accepts all of it. */
const enterInspectedOutput = async (app, qty) => {
  await app.pressButton('Record output');
  await app.fillField('Quantity', qty);
  await app.pressButton('Send to QC');
  await app.pressButton('QC');
  await app.pressButton('Save inspection');
};

module.exports = {
  createReleasedOrder,
  createShaftBom,
  createWorkOrder,
  enterInspectedOutput,
  enterReleasedOrder,
};
