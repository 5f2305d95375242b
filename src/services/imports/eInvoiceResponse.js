import {TextDecoder} from '@kayahr/text-encoding';
import {toByteArray} from 'base64-js';
import JSZip from 'jszip';
import {MAX_QR_BYTE_COUNT} from '../../utils/codeSymbols';
import {ImportError} from './ImportError';

const MAX_FILE_MEGABYTES = 20;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const ZIP_SIGNATURE = 'PK';
const CANCELLED_STATUS = 'CNL';
const WRONG_FILE_MESSAGE = 'This is not a signed e-invoice. Download its JSON from the portal.';
const TOO_LARGE_MESSAGE = `This file holds over ${MAX_FILE_MEGABYTES} MB. Download this e-invoice on its own.`;

/** Stops at `maxByteCount`, because the size that an archive declares can be false. */
const expandMember = (member, maxByteCount) =>
  new Promise((resolve, reject) => {
    const decoder = new TextDecoder();
    const stream = member.internalStream('uint8array');
    const chunks = [];
    let byteCount = 0;
    const handleChunk = chunk => {
      byteCount += chunk.length;
      if (byteCount > maxByteCount) {
        stream.pause();
        reject(new ImportError(TOO_LARGE_MESSAGE));
      } else {
        chunks.push(chunk);
      }
    };
    const handleEnd = () => {
      const text = chunks.map(chunk => decoder.decode(chunk, {stream: true})).join('');
      resolve({text, byteCount});
    };
    stream.on('data', handleChunk).on('error', reject).on('end', handleEnd).resume();
  });

const readTexts = async bytes => {
  if (String.fromCharCode(...bytes.subarray(0, 2)) !== ZIP_SIGNATURE) {
    return [new TextDecoder().decode(bytes)];
  }
  const members = (await JSZip.loadAsync(bytes)).file(/^(?!__MACOSX\/).*\.json$/i);
  const texts = [];
  let remainingByteCount = MAX_FILE_BYTES;
  for (const member of members) {
    const {text, byteCount} = await expandMember(member, remainingByteCount);
    texts.push(text);
    remainingByteCount -= byteCount;
  }
  return texts;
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
  if (file.size > MAX_FILE_BYTES) {
    throw new ImportError(TOO_LARGE_MESSAGE);
  }
  try {
    const texts = await readTexts(await files.readBytes(file));
    return texts
      .flatMap(text => JSON.parse(text))
      .filter(entry => entry.SignedQRCode?.length <= MAX_QR_BYTE_COUNT)
      .map(parseEntry);
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError(WRONG_FILE_MESSAGE);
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
