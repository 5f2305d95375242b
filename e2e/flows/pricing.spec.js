const {expect, test} = require('../support/fixtures');

test('a price list made, raised and assigned offline prices the next order', async ({
  app,
  owner,
}) => {
  test.slow();
  const item = await owner.createItem();
  const party = await owner.createParty();
  await app.signIn(owner.email);
  await app.setOffline(true);
  await app.openTab('More');
  await app.pressRow('Price lists');
  await app.pressButton('New price list');
  await app.fillField('Name', 'Dealers');
  await app.pressButton('Save price list');
  await app.pressButton('Add item');
  await app.pressField('Item');
  await app.pressRow(item.name);
  await app.fillField('Rate before GST', '100');
  await app.pressButton('Add a quantity break');
  await app.fillField('From quantity', '50');
  await app.fillField('Rate before GST', '90');
  await app.pressButton('Save rates');
  await app.pressMenuAction('Change all rates');
  await app.fillField('By', '10');
  await app.pressButton('Change 2 rates');
  await expect(app.getText('₹99 from 50 pcs')).toBeVisible();
  await app.openScreen('PartyForm', {partyId: party.id});
  await app.pressRow('Terms and tax');
  await app.selectOption('Price list', 'Dealers');
  await app.pressButton('Save party');

  await app.setOffline(false);

  await owner.pollRecord(`/parties/${party.id}`).toMatchObject({price_list_id: expect.any(String)});
  const order = await owner.post('/documents', {
    kind: 'SO',
    party_id: party.id,
    lines: [49, 50].map(qty => ({item_id: item.id, qty})),
  });
  expect(order.lines.map(line => line.rate)).toEqual(['110.0000', '99.0000']);
});
