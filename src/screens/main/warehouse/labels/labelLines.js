import {MAX_LABEL_COUNT} from '../../../../services/pdf/labelSheet';

const COUNTED_UNITS = new Set([
  'NOS',
  'PCS',
  'UNT',
  'SET',
  'PRS',
  'BOX',
  'BAG',
  'BDL',
  'BTL',
  'CAN',
  'CTN',
  'DRM',
  'PAC',
  'ROL',
  'TUB',
]);

/** A line in pieces or packs gets one label each. A weighed, measured or bulk line gets one. */
export const buildReceiptLabelLines = receipt =>
  receipt.lines
    .filter(line => !line.is_service)
    .map(({item_id, batch_number, expiry_date, uom, qty}) => {
      const count = Number(qty);
      const isPerUnit =
        COUNTED_UNITS.has(uom) && Number.isInteger(count) && count <= MAX_LABEL_COUNT;
      return {item_id, batch_number, expiry_date, copies: isPerUnit ? String(count) : '1'};
    });
