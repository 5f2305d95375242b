const {expect} = require('@playwright/test');
const {password} = require('../../dev/logins.json');
const {API_PATTERN} = require('./config');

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

  async submitSignIn(email, typedPassword = password) {
    await this.fillFields({'Phone or e-mail': email, Password: typedPassword});
    await this.pressButton('Sign in');
  }

  async signIn(email, launchOptions) {
    await this.launchApp(launchOptions);
    await this.submitSignIn(email);
    await this.expectSyncStatus('Synced');
  }

  /** Starts on My account. */
  async signOut() {
    await this.pressRow('Sign out');
    await expect(this.getText('Sign out?')).toBeVisible();
    await this.pressButton('Sign out');
  }

  /** redux-persist writes a slice after its change is on screen, so call this before a reload. */
  waitUntilPersisted(sliceName, expectedText) {
    const readSlice = () =>
      this.page.evaluate(name => window.dhuriPreview.storage.getItem(`persist:${name}`), sliceName);
    return expect
      .poll(async () => (await readSlice())?.replaceAll('\\', ''))
      .toContain(expectedText);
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

  getCheckbox(name) {
    return this.topLayer.getByRole('checkbox', {name, exact: true});
  }

  pressText(text) {
    return this.getText(text).click();
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  /** Presses a form's button, and waits until the form has closed. */
  async submitForm(buttonName) {
    await this.pressButton(buttonName);
    await expect(this.getButton(buttonName)).toBeHidden();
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

  toggleSwitch(label) {
    return this.getField(label).click();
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

  /** Unlike `setOffline`, this lets the page reload. */
  blockApi() {
    return this.page.route(API_PATTERN, route => route.abort());
  }

  unblockApi() {
    return this.page.unroute(API_PATTERN);
  }

  openSyncQueue() {
    return this.getButton(/^Sync status/).click();
  }

  expectSyncStatus(label) {
    return expect(this.getButton(`Sync status: ${label}`)).toBeVisible();
  }
}

module.exports = {AppDriver};
