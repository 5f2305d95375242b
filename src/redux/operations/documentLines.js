import {roundQuantity, toDecimal} from '../../utils/decimal';
import {DOCUMENT_KINDS} from '../../utils/documentKinds';
import {calculateLineAmounts, getIncludedGstRate} from '../../utils/documentTotals';
import {CHARGE_UNIT, getUnconvertedQty, isRateDifference} from '../../utils/documents';
import {generateId} from '../../utils/ids';
import {scaleRate} from '../../utils/units';
import {selectCanViewAmounts, selectLineSource} from '../selectors/documents';
import {selectItemsById} from '../selectors/items';
import {selectParty} from '../selectors/parties';
import {selectRateLookup} from '../selectors/pricing';

// A line input is the server's DocumentLineInput, with `source_document_id` beside `source_line_id`.
// A null or absent field comes from the stored line, the source line, the price list or the item.

/** Returns the input that converts what remains of `line`. */
export const buildSourceLineInput = (document, line) => ({
  id: generateId(),
  source_document_id: document.id,
  source_line_id: line.id,
});

/** Returns the input that reproduces `line` whatever the price list says by then. */
export const toLineInput = line => ({
  id: line.id,
  item_id: line.item_id,
  source_document_id: line.source_document_id,
  source_line_id: line.source_line_id,
  name: line.name,
  hsn: line.hsn,
  description: line.description,
  qty: line.qty,
  uom: line.uom,
  rate: line.rate,
  discount_pct: line.discount_pct,
  gst_rate: line.gst_rate,
  batch_number: line.batch_number,
  expiry_date: line.expiry_date,
});

/** A `baseQty` that is not exact in the source's unit, such as 4 of a box of 9, uses the item's. */
export const toSourceUnitQuantity = (baseQty, sourceLine, item) => {
  const qty = roundQuantity(baseQty.div(sourceLine.unit_ratio));
  return qty.times(sourceLine.unit_ratio).eq(baseQty)
    ? {qty: qty.toFixed(), uom: sourceLine.uom}
    : {qty: baseQty.toFixed(), uom: item.uom};
};

const resolveQuantity = (input, {item, template, source}) => {
  const {qty, uom} =
    source && !input.qty
      ? toSourceUnitQuantity(getUnconvertedQty(source.line), source.line, item)
      : {qty: input.qty ?? '1', uom: input.uom ?? template?.uom ?? item?.uom ?? CHARGE_UNIT};
  const unitRatio =
    uom === template?.uom
      ? template.unit_ratio
      : (item?.alternate_units.find(unit => unit.uom === uom)?.ratio ?? '1');
  return {qty, uom, unit_ratio: unitRatio, base_qty: toDecimal(qty).times(unitRatio).toFixed(3)};
};

const getTaxFactor = (header, line) =>
  getIncludedGstRate(header, line.gst_rate).times('0.01').plus(1);

/** Returns what a rate per item's own unit, before GST, is multiplied by to give the line's rate. */
const getRateFactor = (header, line) => getTaxFactor(header, line).times(line.unit_ratio);

/**
 * Returns `buildLine(input)`, which completes a line of the document `header` as the server does.
 * `storedLines` are the lines of the draft that is being edited.
 */
export const createLineBuilder = (state, header, storedLines = []) => {
  const itemsById = selectItemsById(state);
  const storedLinesById = new Map(storedLines.map(line => [line.id, line]));
  const findListRate = selectRateLookup(state);
  const party = selectParty(state, header.party_id);
  const side = DOCUMENT_KINDS[header.kind].side ?? 'purchase';
  const canViewAmounts = selectCanViewAmounts(state, header.kind);

  const findDefaultRate = (line, item, source) => {
    if (isRateDifference(header)) {
      return '0';
    }
    // A requisition's rate is only an estimate, so the supplier's price takes its place.
    const baseRate =
      source && (source.document.party_id || !item)
        ? toDecimal(source.line.rate).div(getRateFactor(source.document, source.line))
        : item && findListRate({side, party, item, baseQty: line.base_qty})?.rate;
    const rate = scaleRate(toDecimal(baseRate), line.unit_ratio);
    return rate.times(getTaxFactor(header, line)).toFixed(4);
  };

  return input => {
    const storedLine = storedLinesById.get(input.id);
    const source = selectLineSource(state, input);
    const template = storedLine ?? source?.line;
    const resolveField = (name, fallback) => input[name] ?? template?.[name] ?? fallback;
    const itemId = resolveField('item_id', null);
    const item = itemsById.get(itemId);
    const line = {
      id: input.id ?? generateId(),
      item_id: itemId,
      name: item?.name ?? resolveField('name', ''),
      hsn: item?.hsn ?? resolveField('hsn', ''),
      description: resolveField('description', ''),
      is_service: item?.is_service ?? true,
      batch_number: resolveField('batch_number', ''),
      expiry_date: (input.batch_number ? input : template)?.expiry_date ?? null,
      gst_rate: resolveField('gst_rate', item?.gst_rate ?? '0'),
      gst_treatment: item?.gst_treatment ?? 'taxable',
      source_document_id: input.source_document_id ?? null,
      source_line_id: input.source_line_id ?? null,
      converted_qty: '0',
      delivered_qty: '0',
      billed_qty: '0',
      ...resolveQuantity(input, {item, template, source}),
    };
    if (!canViewAmounts) {
      return {...line, rate: input.rate};
    }
    line.rate = input.rate ?? findDefaultRate(line, item, source);
    line.discount_pct = resolveField('discount_pct', '0');
    return Object.assign(line, calculateLineAmounts(header, line));
  };
};
