import {toDecimal} from './decimal';
import {calculateLineAmounts, isInterStateSupply} from './documentTotals';

/**
 * Returns the supplier and tax fields that the server derives from an expense's request `body`.
 * The tax is that of a purchase bill's line, but the total keeps its paise.
 */
export const calculateExpense = (body, branch, party) => {
  const supplier = {
    supplier_name: party?.name ?? body.supplier_name,
    supplier_gstin: party ? party.gstin : body.supplier_gstin,
  };
  const terms = {
    kind: 'PURCHASE_BILL',
    gst_category: party?.gst_category ?? 'regular',
    party_state_code: party?.state_code ?? body.supplier_gstin?.slice(0, 2) ?? branch.state_code,
    place_of_supply: branch.state_code,
    is_tax_inclusive: body.is_tax_inclusive,
    is_reverse_charge: body.is_reverse_charge,
  };
  const {tax, ...amounts} = calculateLineAmounts(
    {...terms, is_inter_state: isInterStateSupply(terms)},
    {qty: 1, rate: body.amount, discount_pct: 0, gst_rate: body.gst_rate},
  );
  const billedTax = body.is_reverse_charge ? 0 : tax;
  const total = toDecimal(body.amount).plus(body.is_tax_inclusive ? 0 : billedTax);
  return {
    ...supplier,
    ...amounts,
    round_off: total.minus(amounts.taxable).minus(billedTax).toFixed(2),
    total: total.toFixed(2),
  };
};
