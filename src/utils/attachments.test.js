import {formatRefType, getFileKind, splitFileName, validateFileSize} from './attachments';

test.each([
  [0, 'This file is empty.'],
  [20 * 1024 * 1024, undefined],
  [20 * 1024 * 1024 + 1, 'This file is 20.1 MB. The limit is 20 MB.'],
])('a file of %i bytes gets the message %s', (size, expectedMessage) => {
  expect(validateFileSize(size)).toBe(expectedMessage);
});

test.each([
  ['image/jpeg', 'photo'],
  ['image/svg+xml', 'other'],
  ['application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', 'spreadsheet'],
])('%s is of the kind %s', (mime, expectedKind) => {
  expect(getFileKind({mime})).toBe(expectedKind);
});

test('a ref_type reads as words', () => {
  expect(['work_order', 'qc_inspection', 'bom'].map(formatRefType)).toEqual([
    'Work order',
    'QC inspection',
    'BOM',
  ]);
});

test('only the last suffix is the extension', () => {
  expect(splitFileName('Drawing.v2.pdf')).toEqual({stem: 'Drawing.v2', extension: '.pdf'});
});
