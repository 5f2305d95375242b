// Arguments for `app.pickFile`.
const path = require('node:path');
const {ROOT_DIRECTORY} = require('./config');

const getSamplePath = name => path.join(ROOT_DIRECTORY, 'src/services/imports/fixtures', name);

const buildCsvFile = lines => ({
  name: 'statement.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\n')),
});

const buildJsonFile = content => ({
  name: 'portal.json',
  mimeType: 'application/json',
  buffer: Buffer.from(JSON.stringify(content)),
});

module.exports = {buildCsvFile, buildJsonFile, getSamplePath};
