const path = require('node:path');
const playwright = require('@playwright/test');
const {users} = require('../../dev/logins.json');
const {AppDriver} = require('./AppDriver');
const {CompanyApi} = require('./CompanyApi');
const {ROOT_DIRECTORY} = require('./config');

const {expect} = playwright;

const test = playwright.test.extend({
  companyOverrides: [{}, {option: true}],

  /** The owner of a new, empty company. */
  owner: async ({companyOverrides}, provide) =>
    provide(await CompanyApi.createCompany(companyOverrides)),

  /** A device. The test fails if the app throws or logs an error. */
  app: async ({page}, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
        errors.push(message.text());
      }
    });
    await provide(new AppDriver(page));
    expect(errors).toEqual([]);
  },

  secondApp: async ({browser}, provide) => {
    const context = await browser.newContext();
    await provide(new AppDriver(await context.newPage()));
    await context.close();
  },

  /** Signs `app` in to the demo company in a role, and returns that user's API. */
  signInToDemo: ({app}, provide) =>
    provide(async (role = 'owner') => {
      const {email} = users.find(user => user.role === role);
      await app.signIn(email);
      return CompanyApi.signIn(email);
    }),

  /** Waits for `expectedText`, then writes out/screenshots/<project>/<name>.png. */
  captureScreen: ({app, page}, provide, testInfo) =>
    provide(async (name, expectedText) => {
      await expect(app.getText(expectedText)).toBeVisible();
      const screenshotPath = path.join(
        ROOT_DIRECTORY,
        'out/screenshots',
        testInfo.project.name,
        `${name}.png`,
      );
      await page.screenshot({
        path: screenshotPath,
        animations: 'disabled',
        style: '[data-testid=toastAnimatedContainer] {display: none}',
      });
    }),
});

module.exports = {test, expect};
