import JSZip from 'jszip';
import {buildSignedEInvoice} from '../../../dev/testing/signedEInvoice';
import {readEInvoiceReferences} from './eInvoiceResponse';

const DOCUMENT = {kind: 'INVOICE', number: 'INV/26-27/0001', branch_gstin: '24AAACT2727Q1Z2'};
const REPLY = buildSignedEInvoice();
const OTHER_REPLY = buildSignedEInvoice({DocNo: 'INV/26-27/0002', Irn: 'cd'.repeat(32)});

const readBytes = bytes =>
  readEInvoiceReferences({size: bytes.length}, {readBytes: async () => bytes}, DOCUMENT);

const readJson = (value, prefix = '') =>
  readBytes(Uint8Array.from(new TextEncoder().encode(prefix + JSON.stringify(value))));

test('reads the IRN, acknowledgement and QR text after a byte order mark', async () => {
  expect(await readJson(REPLY, '\uFEFF')).toEqual({
    irn: 'ab'.repeat(32),
    irn_ack_number: '162610000000123',
    irn_ack_date: '2026-06-15',
    signed_qr: REPLY.SignedQRCode,
  });
});

test('reads an e-way bill that was generated with the IRN', async () => {
  const reply = {...REPLY, EwbNo: 331001234567, EwbDt: '2026-06-16 09:00:00'};

  expect(await readJson([OTHER_REPLY, reply])).toMatchObject({
    eway_bill_number: '331001234567',
    eway_bill_date: '2026-06-16',
  });
});

test('finds the document in a ZIP of several', async () => {
  const archive = new JSZip()
    .file('1.json', JSON.stringify(OTHER_REPLY))
    .file('2.json', JSON.stringify(REPLY));

  const references = await readBytes(await archive.generateAsync({type: 'uint8array'}));

  expect(references.irn).toBe('ab'.repeat(32));
});

test('refuses a ZIP that expands past 20 MB', async () => {
  const archive = new JSZip().file('1.json', new Uint8Array(21 * 1024 * 1024));
  const bytes = await archive.generateAsync({
    type: 'uint8array',
    compression: 'DEFLATE',
    compressionOptions: {level: 1},
  });

  await expect(readBytes(bytes)).rejects.toThrow('This file holds over 20 MB.');
});

test.each([
  ['for another document: INV/26-27/0002', OTHER_REPLY],
  ['of 27AAACT2727Q1ZW', buildSignedEInvoice({SellerGstin: '27AAACT2727Q1ZW'})],
  ['cancelled on the portal', {...REPLY, Status: 'CNL'}],
  ['not a signed e-invoice', [{Version: '1.1'}]],
  ['Download its JSON', {...REPLY, SignedQRCode: 'truncated'}],
])('refuses a file with "%s"', async (expected, value) => {
  await expect(readJson(value)).rejects.toThrow(expected);
});
