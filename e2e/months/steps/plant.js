const {openMenu} = require('./navigation');

const openProduction = async (app, sectionName) => {
  await openMenu(app, 'Production');
  await app.pressChip(sectionName);
};

const openJobCard = async (app, partyName, filterName) => {
  await openProduction(app, 'Job cards');
  await app.pressChip(filterName);
  await app.pressRow(partyName);
};

/** Fills in the open challan form, and saves it. */
const saveChallan = async (app, textByLabel, date) => {
  await app.fillFields(textByLabel);
  if (date) {
    await app.pickDate('Date', date);
  }
  await app.submitForm('Save challan');
};

module.exports = {openJobCard, openProduction, saveChallan};
