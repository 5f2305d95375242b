const {submitEditor} = require('../support/documents');
const {expect, test} = require('../support/fixtures');

const addField = async (owner, entity, label, overrides) =>
  (await owner.post('/custom-fields', {entity, label, ...overrides})).key;

const listCustomValues = async (owner, path) =>
  (await owner.listRecords(path)).map(record => record.custom);

const createQuotation = async (owner, {itemValues, ...overrides} = {}) => {
  const party = await owner.createParty();
  const item = await owner.createItem({custom: itemValues});
  const lines = [{item_id: item.id, qty: 1, rate: 100}];
  return owner.post('/documents', {kind: 'QUOTE', party_id: party.id, lines, ...overrides});
};

test('a required list that is added offline is filled in offline, and syncs', async ({
  app,
  owner,
}) => {
  await app.signIn(owner.email);
  await app.setOffline(true);
  await app.openScreen('CustomFieldList');
  await app.pressButton('New field');
  await app.selectOption('Add to', 'Leads');
  await app.fillField('Field name', 'Industry');
  await app.pressChip('List');
  await app.fillField('Choices', 'Pumps\nTractors');
  await app.getField('Required').click();
  await app.pressButton('Save field');
  await expect(app.getText('List · 2 choices')).toBeVisible();

  await app.openScreen('LeadForm', {initialValues: {name: 'Hub enquiry'}});
  await app.pressButton('Save lead');
  await expect(app.getText('Choose one.')).toBeVisible();
  await app.selectOption('Industry', 'Tractors');
  await app.pressButton('Save lead');
  await expect(app.getButton('Save lead')).toBeHidden();
  await expect(app.getLabelledValue('Industry')).toContainText('Tractors');
  await app.setOffline(false);

  await expect
    .poll(async () => (await listCustomValues(owner, '/leads')).flatMap(Object.values))
    .toEqual(['Tractors']);
});

test('an offline edit of one value keeps another device’s edit of another', async ({
  app,
  owner,
}) => {
  const drawingId = await addField(owner, 'items', 'Drawing');
  const weightId = await addField(owner, 'items', 'Weight', {type: 'number'});
  const item = await owner.createItem({custom: {[drawingId]: 'D-1'}});
  await app.signIn(owner.email);
  await app.setOffline(true);
  await app.openScreen('ItemDetail', {itemId: item.id});
  await app.openScreen('ItemForm', {itemId: item.id});

  await app.fillField('Weight', '1,250.50');
  await app.pressButton('Save item');
  await expect(app.getText('1,250.5')).toBeVisible();
  await expect(app.getText('D-1')).toBeVisible();
  await owner.patch(`/items/${item.id}`, {custom: {[drawingId]: 'D-2'}});
  await app.setOffline(false);

  await expect
    .poll(() => listCustomValues(owner, '/items'))
    .toEqual([{[drawingId]: 'D-2', [weightId]: '1250.5'}]);
});

test('Submit on a draft without a required value opens the editor', async ({app, owner}) => {
  const fieldId = await addField(owner, 'documents', 'Project', {is_required: true});
  const {id} = await createQuotation(owner);
  await app.signIn(owner.email);
  await app.openScreen('DocumentDetail', {documentId: id});

  await app.pressButton('Submit');
  await app.fillField('Project', 'Metro');
  await submitEditor(app);

  await expect
    .poll(() => owner.get(`/documents/${id}`))
    .toMatchObject({status: 'approved', custom: {[fieldId]: 'Metro'}});
});

test('duplicating and converting carry a document’s values', async ({app, owner}) => {
  const custom = {[await addField(owner, 'documents', 'Project')]: 'Metro'};
  const {id} = await createQuotation(owner, {custom, submit: true});
  await app.signIn(owner.email);
  await app.openScreen('DocumentDetail', {documentId: id});

  await app.pressMenuAction('Duplicate');
  await submitEditor(app);
  await app.pressButton('Make sales order');
  await submitEditor(app);

  await expect.poll(() => listCustomValues(owner, '/documents')).toEqual([custom, custom, custom]);
});

test('a PDF has only the printed fields, as text', async ({app, owner}) => {
  const projectId = await addField(owner, 'documents', 'Project', {is_printed: true});
  const remarkId = await addField(owner, 'documents', 'Remark');
  const drawingId = await addField(owner, 'items', 'Drawing', {is_printed: true});
  const {id} = await createQuotation(owner, {
    custom: {[projectId]: '<i>Metro', [remarkId]: 'Pays late'},
    itemValues: {[drawingId]: 'D-1'},
  });
  await app.signIn(owner.email);
  await app.openScreen('DocumentDetail', {documentId: id});

  await app.pressMenuAction('Share PDF');

  const {html} = await app.takeSharedFile();
  expect(html).toContain('&lt;i&gt;Metro');
  expect(html).toContain('Drawing: D-1');
  expect(html).not.toContain('Pays late');
});
