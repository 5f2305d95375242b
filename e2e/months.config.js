const {buildConfig} = require('./support/config');

module.exports = {
  ...buildConfig({hasDemoCompany: false}),
  testDir: 'months',
  timeout: 30 * 60_000,
  // Each month drives several devices, and two sign-ups on an empty server would race to be first.
  workers: 1,
};
