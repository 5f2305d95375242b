import {validate as isUuid} from 'uuid';
import {selectPendingOps} from '../../../redux/selectors/queue';
import {salvageBodyProperties} from '../../../services/sync/salvageOperation';
import {formatAbsoluteTimestamp, formatDate} from '../../../utils/dates';
import {toFieldText} from '../../../utils/decimal';
import {DOCUMENT_KINDS} from '../../../utils/documentKinds';

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:/;
const DECIMAL_PATTERN = /^-?\d+\.\d{3,}$/;
const ENUM_VALUE_PATTERN = /^[a-z]+(_[a-z]+)+$/;
const ACRONYM_PATTERN = /\b(bom|esi|gst|gstin|hsn|ifsc|lut|pan|pf|sku|tds|uan|upi)\b/g;

const formatLabel = name =>
  name
    .replace(/^is_|_id$/g, '')
    .replace(/^at$/, 'time')
    .replaceAll('_', ' ')
    .replace(/\bpct\b/, '%')
    .replace(/\bqty\b/, 'quantity')
    .replace(/\buom\b/, 'unit')
    .replace(ACRONYM_PATTERN, acronym => acronym.toUpperCase())
    .replace(/^./, initial => initial.toUpperCase());

/** Searches every entity, because a property's name does not identify the one that it refers to. */
const findRecordName = (state, id) => {
  const record =
    Object.values(state.entities)
      .find(recordsById => recordsById.has(id))
      ?.get(id) ??
    selectPendingOps(state)
      .flatMap(operation => operation.optimistic_changes)
      .find(change => change.id === id)?.fields;
  return record?.name || record?.number || record?.label;
};

const formatValue = (state, name, value) => {
  if (name === 'kind' && DOCUMENT_KINDS[value]) {
    return DOCUMENT_KINDS[value].label;
  }
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  if (isUuid(value)) {
    return findRecordName(state, value);
  }
  if (DATE_PATTERN.test(value)) {
    return formatDate(value);
  }
  if (TIMESTAMP_PATTERN.test(value)) {
    return formatAbsoluteTimestamp(value);
  }
  if (DECIMAL_PATTERN.test(value)) {
    return toFieldText(value);
  }
  return ENUM_VALUE_PATTERN.test(value) ? formatLabel(value) : String(value);
};

/** Returns `{label, value}`, in the user's words, for each readable field of a corrupt entry. */
export const listSalvagedFields = (state, storedText) =>
  salvageBodyProperties(storedText)
    .filter(([name]) => name !== 'id')
    .map(([name, value]) => ({
      label: isUuid(name) ? findRecordName(state, name) : formatLabel(name),
      value: formatValue(state, name, value),
    }))
    .filter(({label, value}) => label && value);
