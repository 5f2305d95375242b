const playwright = require('@playwright/test');
const {users} = require('../../dev/logins.json');
const {AppDriver} = require('./AppDriver');
const {CompanyApi} = require('./CompanyApi');
const {ScreenInspector} = require('./screens/ScreenInspector');
const {ScreenRecorder} = require('./screens/ScreenRecorder');

const {expect} = playwright;

/** Returns a device that appends its app's exceptions, errors and warnings to `messages`. */
const createDevice = (page, messages) => {
  page.on('pageerror', error => messages.push(error.stack));
  page.on('console', message => {
    const isFromApp = !message.text().startsWith('Failed to load resource');
    if (isFromApp && ['error', 'warning'].includes(message.type())) {
      messages.push(message.text());
    }
  });
  return new AppDriver(page);
};

const test = playwright.test.extend({
  /** The owner of a new, empty company. */
  owner: async ({}, provide) => provide(await CompanyApi.createCompany()),

  /** A device. The test fails if its app throws, or logs an error or a warning. */
  app: async ({page}, provide) => {
    const messages = [];
    await provide(createDevice(page, messages));
    expect(messages).toEqual([]);
  },

  /** Opens a further device, which has its own storage and is checked like `app`. */
  openDevice: async ({browser}, provide) => {
    const messages = [];
    const contexts = [];
    await provide(async contextOptions => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      return createDevice(await context.newPage(), messages);
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(messages).toEqual([]);
  },

  secondApp: async ({openDevice}, provide) => provide(await openDevice()),

  /** Signs `app` in to the demo company in a role, and returns that user's API. */
  signInToDemo: ({app}, provide) =>
    provide(async (role = 'owner') => {
      const {email} = users.find(user => user.role === role);
      await app.signIn(email);
      return CompanyApi.signIn(email);
    }),

  inspector: ({app}, provide) => provide(new ScreenInspector(app)),

  /** The test fails if a screen that this captures has an accessibility or layout defect. */
  recorder: async ({page, inspector}, provide) => {
    const recorder = new ScreenRecorder(page, inspector);
    await provide(recorder);
    expect(recorder.defects).toEqual([]);
  },

  /** Waits for `expectedText`, then writes out/screenshots/<display>/flows/<name>.png. */
  captureScreen: ({app, recorder}, provide) =>
    provide(async (name, expectedText, displayPattern) => {
      await expect(app.getText(expectedText)).toBeVisible();
      await recorder.captureDisplays(`flows/${name}`, displayPattern);
    }),
});

module.exports = {test, expect};
