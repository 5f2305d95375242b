const {test} = require('../support/fixtures');

test('quality', async ({app, signInToDemo, captureScreen}) => {
  const supervisor = await signInToDemo('supervisor');
  const [receipt] = await supervisor.listRecords('/documents?kind=GOODS_RECEIPT');
  await app.openTab('Production');
  await app.pressChip('QC');
  await captureScreen('quality-list', 'Waiting for QC');
  await app.pressRow('Flange FC-12');
  await app.fillField('Rejected', '3');
  await app.fillField('Measured Bore diameter', '42.01');
  await app.fillField('Measured Face runout', '0.07');
  await captureScreen('quality-form', 'Checklist');
  await app.pressButton('Back');
  await app.pressButton('Discard');
  await app.pressRow('38 rejected');
  await captureScreen('quality-detail', 'Hardness');
  await app.openScreen('QcReceiptLines', {documentId: receipt.id});
  await captureScreen('quality-receipt', 'Inspect goods');
  await app.openScreen('QcTemplateList');
  await captureScreen('quality-checklists', '2 checks');
  await app.pressRow('Flange FC-12');
  await captureScreen('quality-checklist-form', 'Check 1');
});
