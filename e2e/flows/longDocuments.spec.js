const {submitEditor} = require('../support/documents');
const {expect, test} = require('../support/fixtures');

const LINE_COUNT = 40;

/** Resolves to the body of a quotation whose last line is the only one for "Gasket". */
const arrangeQuotation = async owner => {
  const bearing = await owner.createItem({sale_rate: 100});
  const gasket = await owner.createItem({name: 'Gasket', sale_rate: 5});
  const items = [...Array(LINE_COUNT - 1).fill(bearing), gasket];
  const lines = items.map(item => ({item_id: item.id, qty: '1'}));
  return {kind: 'QUOTE', party_id: (await owner.createParty()).id, lines};
};

test('a long document shows its later lines on request', async ({app, owner}) => {
  const {id} = await owner.submitDocument(await arrangeQuotation(owner));
  await app.signIn(owner.email);
  await app.openScreen('DocumentDetail', {documentId: id});
  await expect(app.getText('Bearing 6204')).toBeVisible();
  await expect(app.getText('Gasket')).toBeHidden();

  await app.pressRow(`Show all ${LINE_COUNT} lines`);

  await expect(app.getText('Gasket')).toBeVisible();
});

test('the editor submits the lines that it hides', async ({app, owner}) => {
  const initialBody = await arrangeQuotation(owner);
  await app.signIn(owner.email);
  await app.openScreen('DocumentEditor', {kind: 'QUOTE', initialBody});

  await submitEditor(app);

  await owner.pollRecords('/documents').toHaveProperty('0.lines.length', LINE_COUNT);
});

test('the editor never hides a line that has a warning', async ({app, owner}) => {
  const {party_id, lines} = await arrangeQuotation(owner);
  await owner.moveStock({id: lines[0].item_id}, LINE_COUNT, 60);
  await app.signIn(owner.email);

  await app.openScreen('DocumentEditor', {kind: 'INVOICE', initialBody: {party_id, lines}});

  await expect(app.getRow('Gasket')).toContainText('Short by 1 pc');
});

test('Submit shows a hidden line that exceeds its pending quantity', async ({app, owner}) => {
  const quotation = await owner.submitDocument(await arrangeQuotation(owner));
  await app.signIn(owner.email);
  const {party_id, lines} = quotation;
  const orderLines = lines.map(({id, item_id, name}) => ({
    item_id,
    qty: name === 'Gasket' ? '2' : '1',
    source_document_id: quotation.id,
    source_line_id: id,
  }));
  await app.openScreen('DocumentEditor', {kind: 'SO', initialBody: {party_id, lines: orderLines}});

  await app.pressButton('Submit');

  await expect(app.getRow('Gasket')).toContainText('Only 1 pc left');
});

test('a document that is shortened to 30 lines shows them all', async ({app, owner}) => {
  const {party_id, lines} = await arrangeQuotation(owner);
  const initialBody = {party_id, lines: lines.slice(-31)};
  await app.signIn(owner.email);
  await app.openScreen('DocumentEditor', {kind: 'QUOTE', initialBody});

  await app.pressRow('Bearing 6204');
  await app.pressButton(/^Remove/);

  await expect(app.getText('Gasket')).toBeVisible();
});
