const {test} = require('../support/fixtures');

test('work order', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openTab('Production');
  await captureScreen('production-orders', 'Hub assembly HA-4');
  await app.pressRow('Hub assembly HA-4');
  await captureScreen('production-order-detail', 'Cost so far');
  await app.pressButton('Issue');
  await app.pressButton('Fill all');
  await captureScreen('production-order-issue', 'Fill all');
  await app.pressButton('Back');
  await app.pressButton('Discard');
  await app.pressButton('Record output');
  await app.pressRow('Actual consumption');
  await captureScreen('production-order-output', 'Send to QC');
  await app.pressButton('Back');
  await app.pressMenuAction('Complete short');
  await captureScreen('production-order-short', 'Spoiled material');
  await app.pressButton('Back');
  await app.pressRow('Cost so far');
  await captureScreen('production-order-cost', 'By material');
  await app.pressButton('Back');
  await app.getText('Details').scrollIntoViewIfNeeded();
  await captureScreen('production-order-detail-end', 'Cost so far');
});

test('shop floor', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo('supervisor');
  await app.openTab('Production');
  await app.pressChip('Shop floor');
  await captureScreen('production-floor', 'CNC Lathe 1');
  await app.pressButton('Count');
  await captureScreen('production-floor-count', 'Save count');
  await app.pressButton('Close');
  await app.pressButton('Pause');
  await captureScreen('production-floor-pause', 'Power cut');
  await app.pressButton('Close');
  await app.pressRow('Turning · Brake drum');
  await captureScreen('production-floor-operation', 'Log');
});

test('BOM', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo('supervisor');
  await app.openTab('Production');
  await app.pressChip('BOMs');
  await captureScreen('production-boms', 'Hub body HB-4');
  await app.pressRow('Hub assembly HA-4');
  await captureScreen('production-bom-detail', 'EN8 round bar 32 mm');
  await app.pressMenuAction('Edit BOM');
  await captureScreen('production-bom-form', 'Save BOM');
  await app.getButton('Add by-product').scrollIntoViewIfNeeded();
  await captureScreen('production-bom-form-operations', 'Step 1');
  await app.pressButton('Back');
  await app.pressButton('New work order');
  await app.fillField('Quantity', '100');
  await captureScreen('production-order-form', 'Needs 100 pcs');
});
