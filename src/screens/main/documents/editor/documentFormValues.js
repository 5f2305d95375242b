import {toLineInput} from '../../../../redux/operations/documentLines';
import {
  buildDocumentRecord,
  buildInheritedFields,
  toRequestBody,
} from '../../../../redux/operations/documentRecord';
import {selectActiveFields} from '../../../../redux/selectors/customFields';
import {selectParty} from '../../../../redux/selectors/parties';
import {toCustomFormValues} from '../../../../utils/customFields';
import {addDays} from '../../../../utils/dates';
import {toFieldText, toRequestDecimal} from '../../../../utils/decimal';

const BLANK_TRANSPORT = {
  mode: 'road',
  transporter_name: '',
  transporter_id: '',
  vehicle_number: '',
  distance_km: null,
  receipt_number: '',
  receipt_date: null,
};

export const toTransportValues = transport => {
  const {distance_km, receipt_date, ...fields} = {...BLANK_TRANSPORT, ...transport};
  return {...fields, distance_km: toFieldText(distance_km), receipt_date: receipt_date ?? ''};
};

/** Returns null when nothing was entered. */
export const toTransportBody = values => {
  const distance = toRequestDecimal(values.distance_km);
  const transport = {
    mode: values.mode,
    transporter_name: values.transporter_name.trim(),
    transporter_id: values.transporter_id.trim().toUpperCase(),
    vehicle_number: values.vehicle_number.trim().toUpperCase(),
    distance_km: distance && Number(distance),
    receipt_number: values.receipt_number.trim(),
    receipt_date: values.receipt_date || null,
  };
  const isBlank = Object.entries(transport).every(
    ([name, value]) => value === BLANK_TRANSPORT[name],
  );
  return isBlank ? null : transport;
};

const toShippingValues = address => ({
  has_shipping_address: Boolean(address),
  shipping_address: {label: '', address: '', city: '', pincode: '', state_code: '', ...address},
});

/**
 * Returns the editor's values for `body`, a partial DocumentCreate. A due date or a rate that
 * `body` leaves to its default stays empty, so that it follows later changes of party and quantity.
 */
export const toDocumentFormValues = (state, body) => {
  const document = buildDocumentRecord(state, body);
  const defaultDueDate = addDays(
    document.date,
    selectParty(state, document.party_id)?.credit_days ?? 0,
  );
  return {
    ...toRequestBody(document),
    ...toShippingValues(document.shipping_address),
    id: document.id,
    kind: document.kind,
    due_date: document.due_date === defaultDueDate ? '' : document.due_date,
    promised_date: document.promised_date ?? '',
    supplier_bill_date:
      document.supplier_bill_date ?? (document.kind === 'PURCHASE_BILL' ? document.date : ''),
    salesperson_id: document.salesperson_id ?? '',
    transport: toTransportValues(document.transport),
    custom: toCustomFormValues(selectActiveFields(state, 'documents', body.kind), document.custom),
    lines: document.lines.map((line, index) => ({
      ...toLineInput(line),
      rate: body.lines[index].rate ?? null,
    })),
  };
};

/** Returns the values that an editor takes from its first `source`, except those that are blank. */
export const toInheritedFormValues = (kind, source) => {
  const {shipping_address, transport, custom = {}, ...fields} = buildInheritedFields(kind, source);
  const entries = [
    ...Object.entries(fields),
    ...Object.entries(custom).map(([key, value]) => [`custom.${key}`, value]),
  ];
  return {
    ...Object.fromEntries(entries.filter(([, value]) => (value ?? '') !== '')),
    ...(shipping_address && toShippingValues(shipping_address)),
    ...(transport && {transport: toTransportValues(transport)}),
  };
};

export const toDocumentBody = ({has_shipping_address, ...values}) => ({
  ...values,
  due_date: values.due_date || null,
  promised_date: values.promised_date || null,
  supplier_bill_date: values.supplier_bill_date || null,
  salesperson_id: values.salesperson_id || null,
  shipping_address: has_shipping_address ? values.shipping_address : null,
  transport: toTransportBody(values.transport),
});
