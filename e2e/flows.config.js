const {buildConfig} = require('./support/config');

const config = buildConfig({
  hasDemoCompany: false,
  // A page lives for seconds, so V8's optimising compilers and early collections only cost time.
  browserArgs: [
    '--js-flags=--no-opt --no-maglev --min-semi-space-size=32 --initial-old-space-size=128',
  ],
  // Scheduled jobs would visit the company of every finished flow. A flow starts those it needs.
  serverEnv: {RUN_SCHEDULED_JOBS: 'false'},
});

module.exports = {...config, testDir: 'flows', use: {...config.use, reducedMotion: 'reduce'}};
