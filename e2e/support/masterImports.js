const {expect} = require('@playwright/test');
const {getSamplePath} = require('./pickedFiles');

/** Starts on the Moving in screen. `file` is a fixture's name or an in-memory file. */
const previewFile = async (app, kindLabel, file) => {
  await app.pressText(kindLabel);
  await app.pickFile('Choose file', file.buffer ? file : getSamplePath(`masters/${file}`));
};

const confirmImport = async (app, countText) => {
  await app.pressButton(`Import ${countText}`);
  await expect(app.getText(`${countText} imported`)).toBeVisible();
  await app.pressButton('Done');
};

const importFile = async (app, kindLabel, file, countText) => {
  await previewFile(app, kindLabel, file);
  await confirmImport(app, countText);
};

module.exports = {confirmImport, importFile, previewFile};
