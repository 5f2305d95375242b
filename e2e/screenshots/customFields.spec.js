const {test} = require('../support/fixtures');

test('custom field definitions', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openScreen('CustomFieldList');
  await captureScreen('custom-fields-list', 'Drawing number');
  await app.pressRow('Material grade');
  await captureScreen('custom-fields-edit', 'Choices');
  await app.pressButton('Back');
  await app.pressButton('New field');
  await app.selectOption('Add to', 'Invoices and orders');
  await captureScreen('custom-fields-new', 'Only on');
});

test('custom values', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openTab('Inventory');
  await app.pressRow('Axle shaft AS-9');
  await app.getText('Net weight (kg)').scrollIntoViewIfNeeded();
  await captureScreen('custom-fields-detail', 'Extra details');
  await app.topLayer.getByRole('button', {name: 'More actions'}).last().click();
  await app.pressRow('Edit item');
  await app.getField('Net weight (kg)').scrollIntoViewIfNeeded();
  await captureScreen('custom-fields-form', 'Save item');
});
