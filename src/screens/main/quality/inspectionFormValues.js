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

const toResultValues = parameter => ({
  ...toCheckValues(toParameterValues(parameter)),
  measured_value: toFieldText(parameter.measured_value),
  result: parameter.pass ? 'pass' : 'fail',
});

/** A correction starts with the checks and notes of `reversedInspection`. */
export const toInspectionFormValues = (lot, template, reversedInspection) => ({
  id: generateId(),
  accepted_qty: toFieldText(lot?.qty?.minus(lot.rejectedQty ?? 0)),
  rejected_qty: lot?.rejectedQty?.toFixed() ?? '0',
  params:
    reversedInspection?.params.map(toResultValues) ??
    template?.params.map(parameter => toCheckValues(toParameterValues(parameter))) ??
    [],
  notes: reversedInspection?.notes ?? '',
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
