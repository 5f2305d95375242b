const {Buffer} = require('node:buffer');

const takeSharedJson = async app =>
  JSON.parse(Buffer.from((await app.takeSharedFile()).base64, 'base64'));

/** Returns an in-memory file for `app.pickFile`. */
const buildJsonFile = content => ({
  name: 'portal.json',
  mimeType: 'application/json',
  buffer: Buffer.from(JSON.stringify(content)),
});

module.exports = {buildJsonFile, takeSharedJson};
