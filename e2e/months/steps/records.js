const {openMenu} = require('./navigation');

const addItem = async (app, unitLabel, textByLabel) => {
  await openMenu(app, 'Inventory');
  await app.pressButton(/^(New|Add an) item$/);
  await app.selectOption('Unit', unitLabel);
  await app.fillFields(textByLabel);
  await app.submitForm('Save item');
};

const addParty = async (app, kindLabel, textByLabel, tdsLabel) => {
  await openMenu(app, 'More', 'Parties');
  await app.pressButton('New party');
  await app.pressChip(kindLabel);
  await app.fillFields(textByLabel);
  if (tdsLabel) {
    await app.pressRow('Terms and tax');
    await app.selectOption('TDS on their bills', tdsLabel);
  }
  await app.submitForm('Save party');
};

module.exports = {addItem, addParty};
