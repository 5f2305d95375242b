const {expect} = require('@playwright/test');

/** Returns a stage's tab on the board. Its name is "New: 2 leads, ₹1.5 L". */
const getStageTab = (app, label) => app.topLayer.getByRole('radio', {name: `${label}: `});

/** Long-presses the card of `leadName`, and moves it over `target` without releasing it. */
const dragLeadOver = async (app, leadName, target) => {
  await app.getText(leadName).hover();
  await app.page.mouse.down();
  await expect(app.getText('Drop it on a stage')).toBeVisible();
  const {x, y, width, height} = await target.boundingBox();
  await app.page.mouse.move(x + width / 2, y + height / 2, {steps: 5});
};

module.exports = {dragLeadOver, getStageTab};
