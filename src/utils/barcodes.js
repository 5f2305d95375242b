/** Scanners report one UPC-A label either as 12 digits or as EAN-13 with a leading zero. */
export const normalizeBarcode = barcode =>
  barcode
    .trim()
    .toLowerCase()
    .replace(/^0(\d{12})$/, '$1');
