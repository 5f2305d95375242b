import {toFieldText, toRequestDecimal} from '../../../utils/decimal';
import {generateId} from '../../../utils/ids';
import {NEW_PARAMETER, toParameterBody, toParameterValues} from '../../../utils/quality';

/** A check that the user adds on the form has an editable name. */
export const toCheckValues = (parameter = NEW_PARAMETER) => ({
  ...parameter,
  measured_value: '',
  result: '',
  isFromTemplate: parameter !== NEW_PARAMETER,
});

export const toInspectionFormValues = (lot, template) => ({
  id: generateId(),
  accepted_qty: toFieldText(lot?.qty),
  rejected_qty: '0',
  params: template?.params.map(parameter => toCheckValues(toParameterValues(parameter))) ?? [],
  notes: '',
  files: [],
});

export const toInspectionBody = values => ({
  id: values.id,
  accepted_qty: toRequestDecimal(values.accepted_qty) ?? '0',
  rejected_qty: toRequestDecimal(values.rejected_qty) ?? '0',
  params: values.params.map(check => ({
    ...toParameterBody(check),
    measured_value: toRequestDecimal(check.measured_value),
    pass: check.result === 'pass',
  })),
  notes: values.notes.trim(),
});
