const path = require('node:path');
const {ROOT_DIRECTORY} = require('./config');

const getSamplePath = name => path.join(ROOT_DIRECTORY, 'src/services/imports/fixtures', name);

/** Returns an in-memory file for `app.pickFile`. */
const buildCsvFile = lines => ({
  name: 'statement.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\n')),
});

module.exports = {buildCsvFile, getSamplePath};
