const {expect} = require('@playwright/test');
const {password} = require('../../dev/logins.json');

/** Operates one device's app as a user does. Locators match only the screen or sheet on top. */
class AppDriver {
  constructor(page) {
    this.page = page;
    this.topLayer = page.locator('#root, [aria-modal]').last();
  }

  async launchApp({cameraStatus = 'granted'} = {}) {
    await this.page.addInitScript(status => (window.dhuriCameraStatus = status), cameraStatus);
    await this.page.goto('/');
  }

  async signIn(email, launchOptions) {
    await this.launchApp(launchOptions);
    await this.fillField('Phone or e-mail', email);
    await this.fillField('Password', password);
    await this.pressButton('Sign in');
    await this.expectSyncStatus('Synced');
  }

  /** Leaves the device as after a new installation. */
  clearAppData() {
    return this.page.evaluate(() => {
      localStorage.clear();
      return window.dhuriPreview.storage.clear();
    });
  }

  /** A string matches the whole text, and a RegExp any part. */
  getText(text) {
    return this.topLayer.getByText(text, {exact: true}).filter({visible: true}).first();
  }

  /** Does not wait. */
  isTextVisible(text) {
    return this.getText(text).isVisible();
  }

  getButton(name) {
    return this.topLayer.getByRole('button', {name, exact: true}).first();
  }

  /** Returns the pressable row or card that contains `text`. */
  getRow(text) {
    return this.topLayer.getByRole('button').filter({hasText: text}).first();
  }

  /** Returns a label with its value, as DetailLine and FigureRow render them. */
  getLabelledValue(label) {
    return this.getText(label).locator('..');
  }

  getField(label) {
    return this.topLayer.getByLabel(label, {exact: true}).filter({visible: true}).last();
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  pressRow(text) {
    return this.getRow(text).click();
  }

  pressChip(name) {
    return this.topLayer.getByRole('radio', {name, exact: true}).click();
  }

  async pressMenuAction(label) {
    await this.pressButton('More actions');
    await this.pressRow(label);
  }

  openTab(name) {
    return this.page.getByRole('tab', {name}).click();
  }

  /** Skips the taps that lead to a screen. A flow that tests those taps does not use it. */
  openScreen(name, params) {
    return this.page.evaluate(
      route => window.dhuriPreview.navigationRef.navigate(...route),
      [name, params],
    );
  }

  fillField(label, text) {
    return this.getField(label).fill(text);
  }

  async fillFields(textByLabel) {
    for (const [label, text] of Object.entries(textByLabel)) {
      await this.fillField(label, text);
    }
  }

  fillSearch(text) {
    return this.topLayer.getByRole('searchbox').first().fill(text);
  }

  /** For a SelectField. */
  selectOption(label, optionLabel) {
    return this.getField(label).selectOption({label: optionLabel});
  }

  /** For a field that opens a sheet or a dropdown. */
  pressField(label) {
    return this.topLayer
      .getByRole('button', {name: `${label}: `})
      .last()
      .click();
  }

  /** For a SearchSelectField. */
  async searchOption(label, optionLabel) {
    await this.pressField(label);
    await this.topLayer.getByPlaceholder('Search').fill(optionLabel);
    await this.getText(optionLabel).click();
  }

  /** `value` is "YYYY-MM-DD" or "HH:mm". */
  async pickDate(label, value) {
    await this.pressField(label);
    await this.fillField('Picker', value);
    await this.pressButton('Done');
  }

  async pickFile(buttonName, filePath) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await chooser.setFiles(filePath);
  }

  /** Waits until an active camera has received `code`. */
  scanBarcode(code) {
    return this.page.waitForFunction(
      detail => !window.dispatchEvent(new CustomEvent('barcode', {detail, cancelable: true})),
      code,
    );
  }

  /** Resolves to the argument of the oldest unread `sharePdf` or `shareFile` call. */
  async takeSharedFile() {
    return (
      await this.page.waitForFunction(() => window.dhuriPreview.sharedFiles.shift())
    ).jsonValue();
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  openSyncQueue() {
    return this.getButton(/^Sync status/).click();
  }

  expectSyncStatus(label) {
    return expect(this.getButton(`Sync status: ${label}`)).toBeVisible();
  }
}

module.exports = {AppDriver};
