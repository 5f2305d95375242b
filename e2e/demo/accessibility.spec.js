const {expect, test} = require('../support/fixtures');
const {SMALL_PHONE_VIEWPORT} = require('../support/screens/ScreenRecorder');
const {listRoutes, openRoute} = require('../support/screens/routes');

// Together these use most shared components. `npm run screenshots` checks every screen and state.
const SAMPLE_TITLES = [
  'Home',
  'Inventory.items',
  'More',
  'DocumentEditor.edit',
  'ItemDetail',
  'ItemForm.edit',
  'Report',
  'StockEntry',
  'WorkOrderDetail',
];

test('sample screens have no accessibility or layout defect at 360 dp', async ({
  page,
  signInToDemo,
  inspector,
}) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  const routes = await listRoutes(page, await signInToDemo());

  for (const title of SAMPLE_TITLES) {
    await openRoute(
      page,
      routes.find(route => route.title === title),
    );
    await inspector.waitUntilStable();

    expect.soft(await inspector.findAccessibilityDefects(), title).toEqual([]);
    expect.soft(await inspector.findLayoutDefects(), title).toEqual([]);
  }
});
