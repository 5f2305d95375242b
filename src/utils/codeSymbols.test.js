import {encodeBarcodeSymbol, encodeQrSymbol} from './codeSymbols';

test('a short text gives a version 1 QR code that starts with a finder pattern', () => {
  const symbol = encodeQrSymbol('Dhuri');

  expect(symbol).toMatchObject({width: 29, height: 29});
  expect(symbol.path).toMatch(/^M4 4h7v1h-7z/);
});

test('five Gujarati letters take 15 UTF-8 bytes, one more than version 1 holds', () => {
  expect(encodeQrSymbol('કખગઘચ').width).toBe(33);
});

test('a Code 128 symbol of two digits has start C, one data, check and stop characters', () => {
  const symbol = encodeBarcodeSymbol('12');

  expect(symbol.width).toBe(66);
  expect(symbol.path).toMatch(/^M10 0h2v1h-2zM13 0h1v1h-1zM16 0h3v1h-3z/);
});

test('text outside printable ASCII has no barcode', () => {
  expect(encodeBarcodeSymbol('É-1')).toBeNull();
});
