const {buildConfig} = require('./support/config');

module.exports = {...buildConfig({hasDemoCompany: true}), testDir: 'demo'};
