const {execFileSync} = require('node:child_process');
const {PYTHON_PATH} = require('../../dev/python');

const READ_SCRIPT = `
import io, json, sys, openpyxl

def describe_cell(cell):
    if cell.data_type == "f":
        return {"formula": cell.value}
    return {"date": cell.value.isoformat()} if cell.is_date else cell.value

workbook = openpyxl.load_workbook(io.BytesIO(sys.stdin.buffer.read()))
print(json.dumps({sheet.title: [list(map(describe_cell, row)) for row in sheet] for sheet in workbook}))
`;

/**
 * Reads a shared XLSX file with openpyxl, which is independent of the library that wrote it.
 * Returns rows by sheet name. A date cell is `{date}`, and a formula cell is `{formula}`.
 */
const readWorkbook = sharedFile =>
  JSON.parse(
    execFileSync(PYTHON_PATH, ['-c', READ_SCRIPT], {
      input: Buffer.from(sharedFile.base64, 'base64'),
    }),
  );

const takeSharedText = async app =>
  Buffer.from((await app.takeSharedFile()).base64, 'base64').toString();

const takeSharedJson = async app => JSON.parse(await takeSharedText(app));

const exportReport = async (app, format) => {
  await app.pressButton('Export');
  await app.pressRow(format);
  return app.takeSharedFile();
};

module.exports = {exportReport, readWorkbook, takeSharedJson, takeSharedText};
