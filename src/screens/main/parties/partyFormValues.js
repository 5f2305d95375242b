import {toContactsBody, toContactsFormValues} from '../../../utils/contacts';
import {toFieldText, toRequestDecimal} from '../../../utils/decimal';
import {EXPORT_STATE_CODE} from '../../../utils/gstCodes';
import {normalizeGstin} from '../../../utils/gstin';

export const buildNewParty = stateCode => ({
  type: 'customer',
  name: '',
  state_code: stateCode,
  gst_category: 'regular',
  address: '',
  city: '',
  pincode: '',
  shipping_addresses: [],
  contacts: [],
  tds_mode: 'every_bill',
  email_opt_in: false,
  sms_opt_in: false,
});

/** The form asks only for the special categories. The others follow from the GSTIN and state. */
const resolveGstCategory = ({gstin, state_code, gst_category}) => {
  if (state_code === EXPORT_STATE_CODE) {
    return 'overseas';
  }
  return gstin.trim() ? gst_category : 'unregistered';
};

export const toPartyFormValues = party => ({
  type: party.type,
  name: party.name,
  gstin: party.gstin ?? '',
  gst_category: party.gstin ? party.gst_category : 'regular',
  pan: party.pan ?? '',
  state_code: party.state_code,
  address: party.address,
  city: party.city,
  pincode: party.pincode,
  ...toContactsFormValues(party),
  shipping_addresses: party.shipping_addresses,
  credit_days: toFieldText(party.credit_days),
  credit_limit: toFieldText(party.credit_limit),
  price_list_id: party.price_list_id ?? '',
  tds_section: party.tds_section ?? '',
  tds_mode: party.tds_mode,
  email_opt_in: party.email_opt_in,
  sms_opt_in: party.sms_opt_in,
});

export const toPartyBody = values => ({
  ...values,
  name: values.name.trim(),
  gstin: normalizeGstin(values.gstin) || null,
  gst_category: resolveGstCategory(values),
  pan: values.pan.trim().toUpperCase() || null,
  ...toContactsBody(values),
  credit_days: Number(toRequestDecimal(values.credit_days)),
  credit_limit: toRequestDecimal(values.credit_limit),
  price_list_id: values.price_list_id || null,
  tds_section: values.tds_section || null,
});
