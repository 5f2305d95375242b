import {formatDate} from './dates';
import {toRequestDecimal} from './decimal';
import {formatNumber} from './numberFormat';

// A record's `custom` holds text by field key. An optimistic record has null for a cleared value.

export const MAX_CUSTOM_FIELD_COUNT = 50;

/** The fields of an entity without `printHint` appear on no PDF. */
export const CUSTOM_FIELD_ENTITIES = {
  items: {label: 'Items', printHint: 'Under the item on invoices, orders and other documents.'},
  parties: {label: 'Parties', printHint: 'On the party’s invoices, orders and other documents.'},
  documents: {label: 'Invoices and orders', printHint: 'At the top of the document.'},
  work_orders: {label: 'Work orders', printHint: 'On the work order sheet.'},
  job_cards: {label: 'Job cards', printHint: 'On the job work challans.'},
  employees: {label: 'Employees'},
  leads: {label: 'Leads'},
};

export const CUSTOM_FIELD_TYPES = {
  text: {label: 'Text', icon: 'format-text', formatValue: String},
  number: {label: 'Number', icon: 'numeric', formatValue: formatNumber},
  date: {label: 'Date', icon: 'calendar-outline', formatValue: formatDate},
  select: {label: 'List', icon: 'format-list-bulleted', formatValue: String},
};

const mapFields = (fields, getValue) =>
  Object.fromEntries(fields.map(field => [field.key, getValue(field)]));

/** A value whose field is not in `fields` passes unchanged through the form and into the body. */
export const toCustomFormValues = (fields, values = {}) => ({
  ...values,
  ...mapFields(fields, ({key}) => values[key] ?? ''),
});

export const toCustomBody = (fields, formValues = {}) => ({
  ...formValues,
  ...mapFields(fields, ({key, type}) =>
    type === 'number' ? toRequestDecimal(formValues[key]) : formValues[key]?.trim() || null,
  ),
});

/** Returns the entries of `toCustomBody` that differ from `originalValues`. */
export const pickCustomChanges = (fields, formValues, originalValues) =>
  Object.fromEntries(
    Object.entries(toCustomBody(fields, formValues)).filter(
      ([key, value]) => value !== (originalValues[key] ?? null),
    ),
  );

/** Returns the `values` that a new record may copy, which excludes a removed option. */
export const pickReusableValues = (fields, values = {}) =>
  mapFields(
    fields.filter(({key, type, options}) =>
      type === 'select' ? options.includes(values[key]) : values[key],
    ),
    ({key}) => values[key],
  );

/** Returns `{key, label, value}`, as users read it, for each of `fields` that has a value. */
export const describeCustomValues = (fields, values = {}) =>
  fields
    .filter(({key}) => values[key])
    .map(({key, label, type, is_retired}) => ({
      key,
      label: is_retired ? `${label} (retired)` : label,
      value: CUSTOM_FIELD_TYPES[type].formatValue(values[key]),
    }));
