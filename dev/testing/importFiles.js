import {readFileSync} from 'node:fs';
import path from 'node:path';
import {buildTable, detectLayout} from '../../src/services/imports/layout';
import {readTableFile} from '../../src/services/imports/tableFile';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../src/services/imports/fixtures');

export const readFixture = fileName => readFileSync(path.join(FIXTURE_DIRECTORY, fileName));

/** Reads `content`, a string or a Buffer, as the app reads a picked file. */
export const readSheets = (content, size) => {
  const files = {readBytes: async () => new Uint8Array(Buffer.from(content))};
  return readTableFile({name: 'table', size}, {files});
};

/** Detects the layout of `content`, and resolves to the result of the importer's `parseTable`. */
export const parseContent = async ({fields, parseTable, savedMappings}, content) => {
  const sheets = await readSheets(content);
  const table = buildTable(sheets, fields, detectLayout(sheets, fields, savedMappings));
  return parseTable(table, {partyType: 'customer', stateCode: '24'});
};
