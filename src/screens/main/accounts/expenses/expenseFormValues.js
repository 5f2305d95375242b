import {toRequestDecimal} from '../../../../utils/decimal';
import {isTaxed} from '../../../../utils/documentTotals';
import {normalizeGstin} from '../../../../utils/gstin';

export const buildExpenseValues = () => ({
  account: '',
  amount: '',
  is_paid: true,
  payment_account: 'cash',
  party_id: null,
  supplier_name: '',
  supplier_gstin: '',
  supplier_bill_number: '',
  supplier_bill_date: '',
  hsn: '',
  gst_rate: '0',
  is_tax_inclusive: true,
  is_reverse_charge: false,
  has_input_credit: true,
  tds_section: '',
});

export const hasGst = values => values.gst_rate !== '0';

/** Fields that the form is hiding are left at their defaults. */
export const toExpenseBody = values => {
  const isWithGst = hasGst(values);
  const tdsSection = (values.party_id && values.tds_section) || null;
  return {
    account: values.account,
    amount: toRequestDecimal(values.amount) ?? '0',
    payment_account: values.is_paid ? values.payment_account : null,
    party_id: values.party_id,
    supplier_name: values.party_id ? '' : values.supplier_name.trim(),
    supplier_gstin:
      (isWithGst && !values.party_id && normalizeGstin(values.supplier_gstin)) || null,
    supplier_bill_number: values.supplier_bill_number.trim(),
    supplier_bill_date: values.supplier_bill_date || values.date,
    hsn: isWithGst ? values.hsn.trim() : '',
    gst_rate: values.gst_rate,
    is_tax_inclusive: values.is_tax_inclusive,
    is_reverse_charge: isWithGst && values.is_reverse_charge,
    has_input_credit: isWithGst && values.has_input_credit,
    deducts_tds: Boolean(tdsSection),
    tds_section: tdsSection,
  };
};

/** Returns what is wrong with the supplier for the chosen GST terms, or undefined. */
export const findSupplierError = (values, party) => {
  if (!hasGst(values) || values.is_reverse_charge) {
    return undefined;
  }
  if (party && !isTaxed({kind: 'PURCHASE_BILL', gst_category: party.gst_category})) {
    return `${party.name} cannot charge GST. Choose no GST, or reverse charge.`;
  }
  const gstin = party ? party.gstin : values.supplier_gstin.trim();
  return values.has_input_credit && !gstin
    ? "Claiming GST credit needs the supplier's GSTIN."
    : undefined;
};
