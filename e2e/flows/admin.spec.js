const {expect, test} = require('../support/fixtures');
const {inviteUser, joinCompany} = require('../support/registration');

test('an invited store keeper joins with the code and gets that role', async ({
  app,
  secondApp,
  owner,
}) => {
  await app.signIn(owner.email);
  await app.openTab('More');
  await app.pressRow('Admin');
  await app.pressRow('Invite people');
  const invitation = await inviteUser(app, {name: 'Meena', roles: ['Store keeper']});

  await joinCompany(secondApp, invitation);

  await expect(secondApp.getRow('Scan')).toBeVisible();
  await secondApp.openTab('More');
  await expect(secondApp.getRow('My account')).toBeVisible();
  await expect(secondApp.getRow('Admin')).toBeHidden();
});

test('removing permissions hides the action and the data on a connected phone', async ({
  app,
  secondApp,
  owner,
}) => {
  await owner.moveStock(await owner.createItem(), 5, 123);
  await secondApp.signIn((await owner.addUser('sales')).email);
  await secondApp.openTab('Inventory');
  await expect(secondApp.getRow('Bearing 6204')).toContainText('₹615');
  await expect(secondApp.getButton('Scan')).toBeVisible();
  await app.signIn(owner.email);

  await app.openScreen('RoleList');
  await app.pressRow('Purchase/Sales staff');
  await app.pressButton('Edit permissions');
  await app.pressText('Stock');
  await app.pressText('See stock and movements');
  await app.pressButton('Save role');

  await expect(secondApp.getRow('Bearing 6204')).not.toContainText('₹615');
  await expect(secondApp.getButton('Scan')).toBeHidden();
});

test('turning off access closes the company on a connected phone', async ({
  app,
  secondApp,
  owner,
}) => {
  const keeper = await owner.addUser('store_keeper');
  await secondApp.signIn(keeper.email);
  await app.signIn(owner.email);

  await app.openScreen('UserDetail', {userId: keeper.userId});
  await app.pressRow('Turn off access');
  await app.pressButton('Turn off');

  await expect(secondApp.getText('You no longer have access')).toBeVisible();
});

test('a branch and its location are added offline', async ({app, owner}) => {
  await app.signIn(owner.email);
  await app.setOffline(true);

  await app.openScreen('BranchList');
  await app.pressButton('New branch');
  await app.fillField('Branch name', 'Morbi depot');
  await app.pressButton('Save branch');
  await app.fillField('Location name', 'Morbi godown');
  await app.pressButton('Save location');
  await expect(app.getRow('Morbi godown')).toBeVisible();
  await app.setOffline(false);

  await owner
    .pollRecords('/locations')
    .toContainEqual(expect.objectContaining({name: 'Morbi godown'}));
});

test('a number series takes a prefix and a starting number before its first use', async ({
  app,
  owner,
}) => {
  await app.signIn(owner.email);

  await app.openScreen('NumberSeriesList');
  await app.pressRow('Next: WO/');
  await app.fillField('Prefix', 'mfg');
  await app.fillField('Starting number', '418');
  await app.pressButton('Save');

  await expect(app.getRow(/Next: MFG\/\d\d-\d\d\/0418/)).toContainText('Not used yet');
});

test('a chosen logo is stored and shown', async ({app, page, owner}, testInfo) => {
  const logoPath = testInfo.outputPath('logo.png');
  await app.signIn(owner.email);
  await page.screenshot({path: logoPath});

  await app.openScreen('CompanyProfile');
  await app.pickFile('Choose logo', logoPath);

  await expect(app.getField('Company logo')).toBeVisible();
  expect((await owner.get('/company/logo')).file_name).toBe('logo.png');
});

test('the history of a party shows a change before and after', async ({app, owner}) => {
  const party = await owner.createParty();
  await owner.patch(`/parties/${party.id}`, {state_code: '27'});
  await app.signIn(owner.email);

  await app.openScreen('PartyDetail', {partyId: party.id});
  await app.pressRow('Who changed this');
  await app.pressRow('Party changed');

  await expect(app.getLabelledValue('Before')).toContainText('Gujarat');
  await expect(app.getLabelledValue('After')).toContainText('Maharashtra');
});

test("a record's history loads its older entries", async ({app, owner, page}) => {
  const party = await owner.createParty();
  await owner.patch(`/parties/${party.id}`, {city: 'Morbi'});
  await page.route(/\/audit-logs\/descriptions\?/, route =>
    route.continue({
      url: route
        .request()
        .url()
        .replace(/limit=\d+/, 'limit=1'),
    }),
  );
  await app.signIn(owner.email);
  await app.openScreen('AuditLog', {recordId: party.id});

  await app.pressButton('Load older records');

  await expect(app.getText('Party added')).toBeVisible();
  await expect(app.getButton('Load older records')).toBeHidden();
});
