import {parseDecimal, sumDecimals, toDecimal, toFieldText, toRequestDecimal} from './decimal';
import {isIssued} from './documents';
import {formatNumber} from './numberFormat';

export const MAX_PARAMETER_COUNT = 100;

export const NEW_PARAMETER = {name: '', unit: '', min_value: '', max_value: ''};

// A parameter's limits and measured value are decimal text, and are null or "" when absent.

export const toParameterValues = ({name, unit, min_value, max_value}) => ({
  name,
  unit,
  min_value: toFieldText(min_value),
  max_value: toFieldText(max_value),
});

export const toParameterBody = ({name, unit, min_value, max_value}) => ({
  name: name.trim(),
  unit: unit.trim(),
  min_value: toRequestDecimal(min_value),
  max_value: toRequestDecimal(max_value),
});

/** Returns 'pass' or 'fail', or undefined without a measured value and a limit. */
export const evaluateMeasurement = ({measured_value, min_value, max_value}) => {
  const value = parseDecimal(measured_value);
  if (!value || !(min_value || max_value)) {
    return undefined;
  }
  return (min_value && value.lt(min_value)) || (max_value && value.gt(max_value)) ? 'fail' : 'pass';
};

export const formatMeasurement = (value, unit) => `${formatNumber(value)} ${unit}`.trim();

/** Returns "31.95 to 32.05 mm", "At least 40 HRC", "At most 0.05 mm", or "". */
export const formatLimits = ({min_value, max_value, unit}) => {
  if (min_value && max_value) {
    return `${formatNumber(min_value)} to ${formatMeasurement(max_value, unit)}`;
  }
  if (min_value) {
    return `At least ${formatMeasurement(min_value, unit)}`;
  }
  return max_value ? `At most ${formatMeasurement(max_value, unit)}` : '';
};

export const getLotQty = inspection =>
  sumDecimals([inspection.accepted_qty, inspection.rejected_qty]);

export const describeInspectionResult = ({accepted_qty, rejected_qty, params, is_reversed}) => {
  if (is_reversed) {
    return {label: 'Reversed', tone: 'neutral'};
  }
  const hasAcceptedQty = toDecimal(accepted_qty).gt(0);
  if (toDecimal(rejected_qty).gt(0)) {
    return hasAcceptedQty
      ? {label: `${formatNumber(rejected_qty)} rejected`, tone: 'warning'}
      : {label: 'All rejected', tone: 'danger'};
  }
  if (params.every(parameter => parameter.pass)) {
    return {label: 'Passed', tone: 'success'};
  }
  return hasAcceptedQty ? {label: 'Deviation', tone: 'warning'} : {label: 'Failed', tone: 'danger'};
};

/** Returns the lines of `document` that QC applies to: the stock of an issued goods receipt. */
export const listInspectableLines = document =>
  document.kind === 'GOODS_RECEIPT' && isIssued(document)
    ? document.lines.filter(line => line.item_id && !line.is_service)
    : [];

export const getUninspectedLineQty = (line, inspections) => {
  const lineInspections = inspections.filter(
    ({ref_line_id, is_reversed}) => ref_line_id === line.id && !is_reversed,
  );
  return toDecimal(line.base_qty).minus(sumDecimals(lineInspections.map(getLotQty)));
};
