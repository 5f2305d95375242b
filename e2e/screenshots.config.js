const {buildConfig} = require('./support/config');

module.exports = {...buildConfig({hasDemoCompany: true}), testDir: 'screenshots', timeout: 600_000};
