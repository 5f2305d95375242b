const playwright = require('@playwright/test');
const {users} = require('../../dev/logins.json');
const {AppDriver} = require('./AppDriver');
const {CompanyApi} = require('./CompanyApi');
const {ScreenInspector} = require('./screens/ScreenInspector');
const {ScreenRecorder} = require('./screens/ScreenRecorder');

const {expect} = playwright;

/** Provides a device. The test fails if its app throws, or logs an error or a warning. */
const provideApp = async (page, provide) => {
  const messages = [];
  page.on('pageerror', error => messages.push(error.stack));
  page.on('console', message => {
    const isFromApp = !message.text().startsWith('Failed to load resource');
    if (isFromApp && ['error', 'warning'].includes(message.type())) {
      messages.push(message.text());
    }
  });
  await provide(new AppDriver(page));
  expect(messages).toEqual([]);
};

const test = playwright.test.extend({
  companyOverrides: [{}, {option: true}],

  /** The owner of a new, empty company. */
  owner: async ({companyOverrides}, provide) =>
    provide(await CompanyApi.createCompany(companyOverrides)),

  app: ({page}, provide) => provideApp(page, provide),

  secondApp: async ({browser}, provide) => {
    const context = await browser.newContext();
    await provideApp(await context.newPage(), provide);
    await context.close();
  },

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
