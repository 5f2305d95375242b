import {CODE128} from 'jsbarcode/bin/barcodes/CODE128';
import createQrCode from 'qrcode-generator';

// A symbol is `{path, width, height}`: an SVG path of the dark modules, and the size in modules
// including the quiet zone. Screens and PDFs draw the same symbol.

/** What the largest QR code holds at error correction level M. */
export const MAX_QR_BYTE_COUNT = 2331;

const QR_QUIET_ZONE = 4;
const BARCODE_QUIET_ZONE = 10;
const PRINTABLE_ASCII_PATTERN = /^[ -~]+$/;

const buildRowPath = (bits, left, top) =>
  [...bits.matchAll(/1+/g)]
    .map(match => `M${left + match.index} ${top}h${match[0].length}v1h-${match[0].length}z`)
    .join('');

export const encodeQrSymbol = text => {
  const qrCode = createQrCode(0, 'M');
  // The library keeps only the low byte of each character, so it is given UTF-8 bytes.
  qrCode.addData(String.fromCharCode(...new TextEncoder().encode(text)));
  qrCode.make();
  const indexes = Array.from({length: qrCode.getModuleCount()}, (_, index) => index);
  const rowPaths = indexes.map(row => {
    const bits = indexes.map(column => Number(qrCode.isDark(row, column))).join('');
    return buildRowPath(bits, QR_QUIET_ZONE, QR_QUIET_ZONE + row);
  });
  const size = indexes.length + 2 * QR_QUIET_ZONE;
  return {path: rowPaths.join(''), width: size, height: size};
};

/** Returns a Code 128 symbol, or null when `text` is not printable ASCII. */
export const encodeBarcodeSymbol = text => {
  if (!PRINTABLE_ASCII_PATTERN.test(text)) {
    return null;
  }
  const bits = new CODE128(text, {}).encode().data;
  const path = buildRowPath(bits, BARCODE_QUIET_ZONE, 0);
  return {path, width: bits.length + 2 * BARCODE_QUIET_ZONE, height: 1};
};
