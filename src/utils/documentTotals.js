import {groupRecords, sortRecords} from './collections';
import {ZERO, sumDecimals, toDecimal} from './decimal';
import {DOCUMENT_KINDS} from './documentKinds';

// The server's documents/totals.py is the same calculation. Both test suites read
// server/tests/fixtures/document_totals.json. `terms` are the header fields of a document.

const HUNDRED = toDecimal(100);
// Multiplication is exact, and many times faster than division.
const ONE_PERCENT = toDecimal('0.01');
const HALF_PERCENT = toDecimal('0.005');

export const isZeroRatedCategory = gstCategory => ['sez', 'overseas'].includes(gstCategory);

/** Compares the place of supply with the supplier's state. `terms` needs `branch_state_code`. */
export const isInterStateSupply = terms => {
  const isPurchase = DOCUMENT_KINDS[terms.kind].side === 'purchase';
  const supplierStateCode = isPurchase ? terms.party_state_code : terms.branch_state_code;
  return isZeroRatedCategory(terms.gst_category) || supplierStateCode !== terms.place_of_supply;
};

export const isTaxed = terms => {
  if (terms.is_opening) {
    return false;
  }
  switch (DOCUMENT_KINDS[terms.kind].side) {
    case 'sales':
      return (
        Boolean(terms.branch_gstin) &&
        !(terms.is_under_lut && isZeroRatedCategory(terms.gst_category))
      );
    case 'purchase':
      return terms.is_reverse_charge || ['regular', 'sez'].includes(terms.gst_category);
    default:
      return (
        Boolean(terms.branch_gstin && terms.party_gstin) && terms.branch_gstin !== terms.party_gstin
      );
  }
};

const isTaxInTotal = terms => isTaxed(terms) && !terms.is_reverse_charge;

/** Returns the GST percentage that a line's `rate` includes, which is zero for a rate before tax. */
export const getIncludedGstRate = (terms, gstRate) =>
  terms.is_tax_inclusive && isTaxInTotal(terms) ? toDecimal(gstRate) : ZERO;

export const calculateLineAmounts = (terms, {qty, rate, discount_pct, gst_rate}) => {
  const includedGstRate = getIncludedGstRate(terms, gst_rate);
  const scaledValue = HUNDRED.minus(discount_pct).times(qty).times(rate);
  const taxable = (
    includedGstRate.eq(ZERO)
      ? scaledValue.times(ONE_PERCENT)
      : scaledValue.div(HUNDRED.plus(includedGstRate))
  ).round(2);
  const scaledTax = isTaxed(terms) ? taxable.times(gst_rate) : ZERO;
  if (terms.is_inter_state) {
    const igst = scaledTax.times(ONE_PERCENT).toFixed(2);
    return {taxable: taxable.toFixed(2), cgst: '0.00', sgst: '0.00', igst, tax: igst};
  }
  const halfTax = scaledTax.times(HALF_PERCENT).round(2);
  const cgst = halfTax.toFixed(2);
  return {
    taxable: taxable.toFixed(2),
    cgst,
    sgst: cgst,
    igst: '0.00',
    tax: halfTax.plus(halfTax).toFixed(2),
  };
};

export const sumLineAmounts = lines => ({
  taxable: sumDecimals(lines.map(line => line.taxable)),
  cgst: sumDecimals(lines.map(line => line.cgst)),
  sgst: sumDecimals(lines.map(line => line.sgst)),
  igst: sumDecimals(lines.map(line => line.igst)),
});

export const calculateTotals = (terms, lines) => {
  const {taxable, cgst, sgst, igst} = sumLineAmounts(lines);
  const exactTotal = isTaxInTotal(terms) ? sumDecimals([taxable, cgst, sgst, igst]) : taxable;
  const total = terms.is_opening ? exactTotal : exactTotal.round(0);
  return {
    subtotal: taxable.toFixed(2),
    cgst: cgst.toFixed(2),
    sgst: sgst.toFixed(2),
    igst: igst.toFixed(2),
    round_off: total.minus(exactTotal).toFixed(2),
    total: total.toFixed(2),
  };
};

/** Returns `{label, amount}` for each tax and rate on `document`, such as "CGST 9%". */
export const listTaxRows = document => {
  const taxedLines = document.lines.filter(line => Number(line.tax) > 0);
  const groups = groupRecords(taxedLines, line => Number(line.gst_rate));
  return sortRecords([...groups], ([gstRate]) => gstRate).flatMap(([gstRate, lines]) => {
    const amount = sumDecimals(
      lines.map(line => (document.is_inter_state ? line.igst : line.cgst)),
    );
    const labels = document.is_inter_state
      ? [`IGST ${gstRate}%`]
      : [`CGST ${gstRate / 2}%`, `SGST ${gstRate / 2}%`];
    return labels.map(label => ({label, amount}));
  });
};
