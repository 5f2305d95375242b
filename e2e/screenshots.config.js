const {PHONE_VIEWPORT, TABLET_VIEWPORT, buildConfig} = require('./support/config');

module.exports = {
  ...buildConfig({hasDemoCompany: true}),
  testDir: 'screenshots',
  projects: [
    {name: 'phone', use: {viewport: PHONE_VIEWPORT}},
    {name: 'tablet', use: {viewport: TABLET_VIEWPORT}},
  ],
};
