const {test} = require('../support/fixtures');

test('price lists and TDS rates', async ({app, signInToDemo, captureScreen}) => {
  const api = await signInToDemo();
  await app.openScreen('PriceLists');
  await captureScreen('tools-price-lists', 'Dealers');
  await app.pressRow('OEM contract');
  await captureScreen('tools-price-list', 'Brake drum 180 mm');
  await app.pressRow('Brake drum 180 mm');
  await captureScreen('tools-price-item-rates', 'Rate 2');
  await app.pressButton('Back');
  await app.pressMenuAction('Change all rates');
  await app.fillField('By', '4');
  await captureScreen('tools-price-bulk-change', 'For example');
  await app.openScreen('TdsRateList');
  await captureScreen('tools-tds-rates', 'In force');
  await app.pressRow('194C');
  await captureScreen('tools-tds-rate-form', 'Section 194C');
  const party = (await api.listRecords('/parties')).find(({tds_section}) => tds_section);
  await app.openScreen('PartyForm', {partyId: party.id});
  await app.pressRow('Terms and tax');
  await app.pressChip('Above the limit');
  await captureScreen('tools-tds-party-fields', 'Deduct TDS');
});

test('approvals, reorder and dispatch', async ({app, signInToDemo, captureScreen}) => {
  const api = await signInToDemo();
  await app.openScreen('ApprovalInbox');
  await captureScreen('tools-approval-inbox', 'Approve');
  await app.openScreen('WorkflowList');
  await captureScreen('tools-approval-levels', /^Level 2/);
  await app.pressRow('Level 2');
  await captureScreen('tools-approval-level-form', 'Save level');
  await app.openScreen('Reorder');
  await captureScreen('tools-automation-reorder', 'Circlip 30 mm');
  const [item] = await api.listRecords('/items?sku=BO-OS4062');
  await app.openScreen('ItemReorder', {itemId: item.id});
  await captureScreen('tools-automation-item-reorder', 'Suggested');
  await app.openScreen('ReadyToShip');
  await captureScreen('tools-automation-ready-to-ship', 'In full');
});
