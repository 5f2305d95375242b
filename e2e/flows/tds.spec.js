const {expect, test} = require('../support/fixtures');

test('a revised rate applies to the bills of a supplier under that section', async ({
  app,
  owner,
}) => {
  const party = await owner.createParty({type: 'supplier', pan: 'AAAFZ1234D'});
  await app.signIn(owner.email);
  await app.openScreen('TdsRateList');
  await app.pressRow('194H');
  await app.pressRow('Has the law changed?');
  await app.pickDate('In force from', '2026-04-01');
  await app.fillField('Rate', '3');
  await app.pressButton('Save rate');
  await expect(app.getText('Replaced')).toBeVisible();

  await app.openScreen('PartyForm', {partyId: party.id});
  await app.pressRow('Terms and tax');
  await app.selectOption('TDS on their bills', '194H · Commission');
  await app.pressButton('Save party');

  await owner.pollRecord(`/parties/${party.id}`).toMatchObject({tds_section: '194H'});
  const bill = await owner.submitDocument({
    kind: 'PURCHASE_BILL',
    party_id: party.id,
    lines: [{name: 'Commission', qty: 1, rate: 10000}],
  });
  expect(bill.tds).toBe('300.00');
});
