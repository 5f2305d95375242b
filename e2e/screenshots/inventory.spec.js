const {test} = require('../support/fixtures');

test('inventory', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openTab('Inventory');
  await captureScreen('inventory-items', 'Bearing 6204 ZZ');
  await app.pressButton('Filter');
  await captureScreen('inventory-filter', 'All locations');
  await app.pressButton('Done');
  await app.pressChip('Movements');
  await captureScreen('inventory-movements', /Today|Yesterday|Moved/);
  await app.pressChip('By location');
  await captureScreen('inventory-locations', 'Main store');
  await app.pressRow('Shop floor');
  await captureScreen('inventory-location-stock', 'EN8 round bar 32 mm');
});

test('item', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.openTab('Inventory');
  await app.fillSearch('EN8 round');
  await app.pressRow('EN8 round bar 32 mm');
  await captureScreen('inventory-item-detail', 'Age of stock');
  await app.pressButton('See all');
  await captureScreen('inventory-item-movements', 'Movements');
  await app.pressButton('Back');
  await app.pressButton('Move stock');
  await captureScreen('inventory-stock-entry', 'Stock out');
  await app.pressButton('Back');
  await app.pressMenuAction('Edit item');
  await captureScreen('inventory-item-form', 'Edit item');
});

test('scan', async ({app, signInToDemo, captureScreen}) => {
  await signInToDemo();
  await app.pressButton('Scan');
  await app.scanBarcode('8901234567890');
  await captureScreen('scan-unknown-code', 'Unknown code');
  await app.scanBarcode('BO-6204');
  await app.fillField('Quantity', '50');
  await captureScreen('scan-item', 'Save and scan next');
});

test('empty company', async ({app, owner, captureScreen}) => {
  await app.signIn(owner.email, {cameraStatus: 'denied'});
  await app.openTab('Inventory');
  await captureScreen('inventory-empty', 'No items yet');
  await app.openScreen('Scan');
  await captureScreen('scan-camera-denied', 'Allow the camera in Settings');
  await app.openScreen('CountScan', {locationId: owner.locationId});
  await captureScreen('warehouse-count-camera-denied', 'Scan the first item');
});
