const {buildConfig} = require('./support/config');

module.exports = {...buildConfig({hasDemoCompany: false}), testDir: 'flows'};
