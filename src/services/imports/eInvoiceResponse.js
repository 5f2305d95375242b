import {TextDecoder} from '@kayahr/text-encoding';
import {toByteArray} from 'base64-js';
import JSZip from 'jszip';
import {MAX_QR_BYTE_COUNT} from '../../utils/codeSymbols';
import {ImportError} from './ImportError';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const ZIP_SIGNATURE = 'PK';
const CANCELLED_STATUS = 'CNL';
const WRONG_FILE_MESSAGE = 'This is not a signed e-invoice. Download its JSON from the portal.';

const readTexts = async bytes => {
  const decoder = new TextDecoder();
  if (String.fromCharCode(...bytes.subarray(0, 2)) !== ZIP_SIGNATURE) {
    return [decoder.decode(bytes)];
  }
  const members = (await JSZip.loadAsync(bytes)).file(/^(?!__MACOSX\/).*\.json$/i);
  return Promise.all(members.map(async member => decoder.decode(await member.async('uint8array'))));
};

// The QR text is a JSON Web Token. Its `data` claim is JSON text that names the document.
const decodeQrClaims = signedQr => {
  const [, payload] = signedQr.split('.');
  const bytes = toByteArray(payload.padEnd(Math.ceil(payload.length / 4) * 4, '='));
  return JSON.parse(JSON.parse(new TextDecoder().decode(bytes)).data);
};

const extractDate = timestamp => timestamp.match(/^\d{4}-\d{2}-\d{2}/)[0];

const parseEntry = entry => {
  const claims = decodeQrClaims(entry.SignedQRCode);
  return {
    number: claims.DocNo.toUpperCase(),
    sellerGstin: claims.SellerGstin,
    isCreditNote: claims.DocTyp === 'CRN',
    isCancelled: entry.Status === CANCELLED_STATUS,
    references: {
      irn: claims.Irn,
      irn_ack_number: entry.AckNo.toString(),
      irn_ack_date: extractDate(entry.AckDt),
      signed_qr: entry.SignedQRCode,
      ...(entry.EwbNo && {
        eway_bill_number: entry.EwbNo.toString(),
        eway_bill_date: extractDate(entry.EwbDt),
      }),
    },
  };
};

const readEntries = async (file, files) => {
  try {
    const texts = file.size > MAX_FILE_BYTES ? [] : await readTexts(await files.readBytes(file));
    return texts
      .flatMap(text => JSON.parse(text))
      .filter(entry => entry.SignedQRCode?.length <= MAX_QR_BYTE_COUNT)
      .map(parseEntry);
  } catch {
    throw new ImportError(WRONG_FILE_MESSAGE);
  }
};

/**
 * Resolves to the reference fields of `document` in the portal's picked `file`: one signed
 * e-invoice, a list of them, or a ZIP of either. Rejects with an ImportError.
 */
export const readEInvoiceReferences = async (file, files, document) => {
  const entries = await readEntries(file, files);
  const entry = entries.find(
    ({number, sellerGstin, isCreditNote}) =>
      number === document.number.toUpperCase() &&
      sellerGstin === document.branch_gstin &&
      isCreditNote === (document.kind === 'CREDIT_NOTE'),
  );
  if (!entry) {
    throw new ImportError(
      entries.length > 0
        ? `This file is for another document: ${entries[0].number} of ${entries[0].sellerGstin}.`
        : WRONG_FILE_MESSAGE,
    );
  }
  if (entry.isCancelled) {
    throw new ImportError('This e-invoice was cancelled on the portal.');
  }
  return entry.references;
};
