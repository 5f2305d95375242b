const {expect} = require('@playwright/test');

/** Opens the editor of the kind with `label`, through the Orders tab. */
const startDocument = async (app, label) => {
  await app.openTab('Orders');
  await app.pressButton('New document');
  await app.pressButton(label);
};

const chooseParty = async (app, name) => {
  await app.pressRow(/Choose a (customer|supplier)/);
  await app.fillSearch(name);
  await app.pressRow(name);
};

const addLine = async (app, itemName, textByLabel) => {
  await app.pressButton('Add item');
  await app.fillSearch(itemName);
  await app.pressRow(itemName);
  await app.fillFields(textByLabel);
  await app.pressButton('Add');
};

const editLine = async (app, itemName, textByLabel) => {
  await app.pressRow(itemName);
  await app.fillFields(textByLabel);
  await app.pressButton('Update');
};

/** Submits the open editor, and waits until it has closed. */
const submitEditor = async app => {
  await expect(app.getButton('Save draft')).toBeVisible();
  await app.pressButton('Submit');
  await expect(app.getButton('Save draft')).toBeHidden();
};

/** Submits an invoice with one service line, as the user of `api`. */
const issueServiceInvoice = (api, party, rate, gstRate = 0) =>
  api.submitDocument({
    kind: 'INVOICE',
    party_id: party.id,
    lines: [{name: 'Machining', qty: 1, rate, gst_rate: gstRate}],
  });

/** Makes documents of `kind` whose total exceeds `threshold` wait for an owner's approval. */
const requireOwnerApproval = async (owner, kind, threshold = 0) => {
  const role = (await owner.listRecords('/roles')).find(({key}) => key === 'owner');
  await owner.post('/workflows', {
    doc_kind: kind,
    approve_above: threshold,
    approver_role_id: role.id,
  });
};

module.exports = {
  addLine,
  chooseParty,
  editLine,
  issueServiceInvoice,
  requireOwnerApproval,
  startDocument,
  submitEditor,
};
