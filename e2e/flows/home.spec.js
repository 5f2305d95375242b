const {requireOwnerApproval} = require('../support/documents');
const {expect, test} = require('../support/fixtures');

const HOME_FIGURES = ["Today's sales", 'Receivables due', 'Stock value', 'To deliver'];

const expectFigures = async (app, expectedTexts) => {
  for (const [index, label] of HOME_FIGURES.entries()) {
    await expect(app.getRow(label)).toContainText(expectedTexts[index]);
  }
};

const recordSale = async owner => {
  const item = await owner.createItem();
  await owner.moveStock(item, 30, 10);
  const party = await owner.createParty();
  for (const kind of ['SO', 'INVOICE']) {
    const lines = [{item_id: item.id, qty: 10, rate: 100}];
    await owner.submitDocument({
      kind,
      party_id: party.id,
      branch_id: owner.branchId,
      lines,
    });
  }
};

test('figures update live, and follow the branch switch offline', async ({app, owner}) => {
  await owner.post('/branches', {name: 'Morbi depot', state_code: '24'});
  await app.signIn(owner.email);

  await recordSale(owner);
  await expectFigures(app, ['₹1,180', '₹1,180', '₹200', '1 order']);
  await app.setOffline(true);
  await app.pressButton('Branch: All branches');
  await app.pressRow('Morbi depot');

  await expectFigures(app, ['₹0', '₹0', '₹0', '0 orders']);
});

test('the first-run checklist is on the first screen of a new company', async ({app, owner}) => {
  await app.signIn(owner.email);

  await expect(app.getRow('Bring in your items')).toBeInViewport({ratio: 1});
});

test('approvals follow the branch switch', async ({app, owner}) => {
  await owner.post('/branches', {name: 'Morbi depot', state_code: '24'});
  await requireOwnerApproval(owner, 'SO');
  await recordSale(owner);
  await app.signIn(owner.email);
  await app.pressButton('Branch: All branches');
  await app.pressRow('Rajkot plant');
  await expect(app.getText('1 sales order to approve')).toBeVisible();

  await app.pressButton('Branch: Rajkot plant');
  await app.pressRow('Morbi depot');

  await expect(app.getButton('Branch: Morbi depot')).toBeVisible();
  await expect(app.getText('1 sales order to approve')).toBeHidden();
});

test('each figure opens the records behind it', async ({app, owner}) => {
  await recordSale(owner);
  await app.signIn(owner.email);

  for (const [label, expectedText] of [
    ["Today's sales", /INV\//],
    ['Receivables due', '₹1,180.00'],
    ['Stock value', '₹200.00'],
    ['To deliver', /SO\//],
    ['See report', '₹1,000.00'],
  ]) {
    await app.pressRow(label);
    await expect(app.getText(expectedText)).toBeVisible();
    await app.pressButton('Back');
  }
});
