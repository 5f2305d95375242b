const {randomUUID} = require('node:crypto');
const {expect, test} = require('../support/fixtures');

const CLOSED_RECORD_LIMIT = 2000;

/** Fills the first pull with copies of a closed document, which itself stays only on the server. */
const evictFromCache = (page, documentId) =>
  page.route(
    url => url.pathname.endsWith('/sync'),
    async route => {
      const response = await route.fetch();
      const json = await response.json();
      json.changes.documents = json.changes.documents.flatMap(document =>
        document.id === documentId
          ? Array.from({length: CLOSED_RECORD_LIMIT}, (_, index) => ({
              ...document,
              id: randomUUID(),
              number: `COPY/${index}`,
              source_doc_id: null,
            }))
          : document,
      );
      await route.fulfill({response, json});
    },
    {times: 1},
  );

/** Signs in with a quotation and an invoice in the cache, and the order between them evicted. */
const signInWithEvictedOrder = async (app, owner) => {
  const quotation = await owner.submitDocument({
    kind: 'QUOTE',
    party_id: (await owner.createParty()).id,
    lines: [{name: 'Machining', qty: 1, rate: 500}],
  });
  const order = await owner.convertDocument(quotation, 'SO');
  const invoice = await owner.convertDocument(order, 'INVOICE');
  await evictFromCache(app.page, order.id);
  await app.signIn(owner.email);
  return {quotation, order, invoice};
};

test('a search loads a document that is older than the cache', async ({app, owner}) => {
  const {order} = await signInWithEvictedOrder(app, owner);
  await app.openTab('Orders');
  await app.fillSearch(order.number);
  await expect(app.getRow('Sagar Tractors')).toBeHidden();

  await app.pressButton('Load older records');
  await app.pressRow(order.number);

  await expect(app.getText('Machining')).toBeVisible();
});

test('a chain fetches its older source', async ({app, owner}) => {
  const {order, invoice} = await signInWithEvictedOrder(app, owner);

  await app.openScreen('DocumentDetail', {documentId: invoice.id});

  await expect(app.getRow(order.number)).toBeVisible();
});

test('a chain loads its older targets on request', async ({app, owner}) => {
  const {quotation, invoice} = await signInWithEvictedOrder(app, owner);
  await app.openScreen('DocumentDetail', {documentId: quotation.id});

  await app.pressButton('Load older records');

  await expect(app.getRow(invoice.number)).toBeVisible();
});
