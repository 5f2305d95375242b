const {Buffer} = require('node:buffer');

/** Returns a fictional reply of the e-invoice portal. `claims` override those of its QR code. */
const buildSignedEInvoice = claims => {
  const data = {
    SellerGstin: '24AAACT2727Q1Z2',
    DocNo: 'INV/26-27/0001',
    DocTyp: 'INV',
    Irn: 'ab'.repeat(32),
    ...claims,
  };
  const payload = Buffer.from(JSON.stringify({data: JSON.stringify(data)})).toString('base64url');
  return {
    AckNo: 162610000000123,
    AckDt: '2026-06-15 16:48:00',
    Irn: data.Irn,
    SignedQRCode: `header.${payload}.signature`,
    Status: 'ACT',
    EwbNo: null,
  };
};

module.exports = {buildSignedEInvoice};
