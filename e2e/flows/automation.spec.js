const {expect, test} = require('../support/fixtures');

const submitSalesOrder = async (owner, item, qty) =>
  owner.submitDocument({
    kind: 'SO',
    party_id: (await owner.createParty()).id,
    lines: [{item_id: item.id, qty, rate: 100}],
  });

test('reorder suggestions become one draft order per supplier', async ({app, owner}) => {
  const supplier = await owner.createParty({type: 'supplier', name: 'Om Steel'});
  await owner.createParty({type: 'supplier', name: 'Tapi Packaging'});
  const bearing = await owner.createItem({
    reorder_level: 100,
    purchase_rate: 60,
    preferred_supplier_id: supplier.id,
  });
  await owner.createItem({name: 'Carton', reorder_level: 20, purchase_rate: 30});
  await owner.moveStock(bearing, 40, 60);
  await submitSalesOrder(owner, bearing, 30);
  await app.signIn(owner.email);
  await app.openTab('Orders');
  await app.pressMenuAction('Reorder');

  await app.pressRow('Choose a supplier');
  await app.pressRow('Tapi Packaging');
  await app.pressButton('Make 2 draft orders');

  await owner.pollRecords('/documents?kind=PO&status=draft').toMatchObject([
    {party_name: 'Tapi Packaging', lines: [{qty: '20.000', rate: '30.0000'}]},
    {party_name: 'Om Steel', lines: [{qty: '90.000', rate: '60.0000'}]},
  ]);
  await app.openScreen('Reorder');
  await expect(app.getText('Nothing to reorder')).toBeVisible();
});

test('Reorder on an item drafts the suggested quantity', async ({app, owner}) => {
  const supplier = await owner.createParty({type: 'supplier'});
  const item = await owner.createItem({reorder_level: 25, preferred_supplier_id: supplier.id});
  await app.signIn(owner.email);
  await app.openScreen('ItemDetail', {itemId: item.id});

  await app.pressButton('Reorder');
  await app.pressButton('Make draft order');

  await owner.pollRecords('/documents').toMatchObject([{kind: 'PO', lines: [{qty: '25.000'}]}]);
});

test('only the orders that stock covers in full are invoiced by default', async ({app, owner}) => {
  const item = await owner.createItem();
  await owner.moveStock(item, 25, 60);
  for (const qty of [10, 12, 8]) {
    await submitSalesOrder(owner, item, qty);
  }
  await app.signIn(owner.email);
  await app.openTab('Orders');
  await app.pressMenuAction('Ready to ship');

  await app.pressButton('Make invoices');
  await app.pressButton('Submit');

  await owner
    .pollRecords('/documents?kind=INVOICE')
    .toMatchObject([{total: '1416.00'}, {total: '1180.00'}]);
  expect(await owner.getStockQty(item)).toBe(3);
});
