const {test} = require('../support/fixtures');
const {confirmImport, previewFile} = require('../support/masterImports');

test('moving in', async ({app, owner, captureScreen}) => {
  await app.signIn(owner.email);
  await captureScreen('import-checklist', 'Get started');
  await app.openScreen('MovingIn');
  await previewFile(app, 'Items', 'vyapar_items.xlsx');
  await captureScreen('import-items', 'Import 5 items');
  await app.pressButton('Import 5 items');
  await captureScreen('import-result', '5 items imported');
  await app.pressButton('Done');
  await captureScreen('import-menu', 'Coming from Tally');

  for (const [name, kindLabel, fileName, countText] of [
    ['parties', 'Parties', 'tally_masters.xml', '4 parties'],
    ['prices', 'Price lists', 'prices.csv', '3 rates'],
    ['boms', 'BOMs', 'boms.csv', '2 BOMs'],
  ]) {
    await previewFile(app, kindLabel, fileName);
    await captureScreen(`import-${name}`, `Import ${countText}`);
    await confirmImport(app, countText);
  }
  await app.pressRow('Employees');
  await captureScreen('import-start', 'Columns that Dhuri reads');
});

test('an import with problems', async ({app, owner, captureScreen}) => {
  await owner.createParty({name: 'Namuna Motors Pvt. Ltd.'});
  await app.signIn(owner.email);
  await app.openScreen('MovingIn');
  await previewFile(app, 'Unpaid invoices', 'invoices.csv');
  await captureScreen('import-problems', 'Cannot be imported');
});
