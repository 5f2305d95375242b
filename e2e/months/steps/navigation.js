const {expect} = require('@playwright/test');

/** Presses Back until the tab bar shows. */
const returnToTabs = app =>
  expect(async () => {
    if (await app.getButton('Back').isVisible()) {
      await app.getButton('Back').click({timeout: 2000});
    }
    expect(await app.page.getByRole('tab', {name: 'More'}).isVisible()).toBe(true);
  }).toPass({intervals: [0], timeout: 30_000});

/** From any screen, opens a tab and then presses the row or tile with each text of `rowTexts`. */
const openMenu = async (app, tabName, ...rowTexts) => {
  await returnToTabs(app);
  await app.openTab(tabName);
  for (const text of rowTexts) {
    await app.pressRow(text);
  }
};

module.exports = {openMenu, returnToTabs};
