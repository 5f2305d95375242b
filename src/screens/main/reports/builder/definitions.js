import {buildRequest} from '../../../../services/api/requests';
import {formatCount} from '../../../../utils/numberFormat';
import {formatValue} from '../../../../utils/reportValues';

export const MAX_COLUMN_COUNT = 20;
export const MAX_FILTER_COUNT = 10;
const MAX_TOTALLED_ROW_COUNT = 100_000;

const OPERATOR_LABELS = {
  contains: 'Contains',
  equals: 'Is',
  not_equals: 'Is not',
  greater_than: 'More than',
  less_than: 'Less than',
  at_least: 'At least',
  at_most: 'At most',
  in_period: 'Period',
  one_of: 'Is one of',
  is_empty: 'Is blank',
  is_not_empty: 'Is not blank',
};
const DATE_OPERATOR_LABELS = {equals: 'On', at_least: 'On or after', at_most: 'On or before'};

export const getOperatorLabel = (field, operator) =>
  (field.type === 'date' && DATE_OPERATOR_LABELS[operator]) || OPERATOR_LABELS[operator];

export const findField = (dataset, key) => dataset?.fields.find(field => field.key === key);

/** Returns the options of `field`, and each of the filter's `value` that has left them since. */
export const listFilterOptions = (field, value) => [
  ...field.options,
  ...[value]
    .flat()
    .filter(text => text && !field.options.some(option => option.value === text))
    .map(text => ({value: text, label: text})),
];

/** Returns what `filter` requires of `field`, such as "More than ₹500.00" or "This month". */
export const describeCondition = (field, {operator, value}) => {
  if (operator === 'one_of' || operator === 'in_period') {
    const selectedOptions = listFilterOptions(field, value).filter(option =>
      [value].flat().includes(option.value),
    );
    return selectedOptions.map(option => option.label).join(', ');
  }
  return `${getOperatorLabel(field, operator)} ${formatValue(value, field.type)}`.trim();
};

export const describeFilters = (dataset, filters) =>
  filters.flatMap(filter => {
    const field = findField(dataset, filter.field);
    return field ? [`${field.label}: ${describeCondition(field, filter)}`] : [];
  });

export const describeRowCount = ({row_count}) =>
  row_count > MAX_TOTALLED_ROW_COUNT
    ? `over ${formatCount(MAX_TOTALLED_ROW_COUNT, 'row')}. For totals, add a filter or choose Totals only.`
    : formatCount(row_count, 'row');

/** Returns the ReportDefinition within a saved report or within the form's values. */
export const toDefinition = values => ({
  entity: values.entity,
  columns: values.columns,
  // MySQL reorders the keys of stored JSON, and a request that reads differently is run again.
  filters: values.filters.map(({field, operator, value}) => ({field, operator, value})),
  group_by: values.group_by || null,
  date_grouping: values.date_grouping,
  is_summary: values.is_summary,
  sort_by: values.sort_by || null,
  is_descending: values.is_descending,
});

/** Returns the form values with which a report on `dataset` starts. */
export const buildDefaultValues = dataset => ({
  entity: dataset?.name ?? '',
  columns: dataset?.default_columns ?? [],
  filters: dataset?.default_filters ?? [],
  group_by: '',
  date_grouping: 'month',
  is_summary: false,
  sort_by: '',
  is_descending: false,
});

export const buildResultRequest = (definition, query) =>
  buildRequest('POST', '/report-results', {body: definition, query});

export const toFormValues = (
  reportDef = {...buildDefaultValues(), name: '', is_shared: false},
) => ({
  ...toDefinition(reportDef),
  name: reportDef.name,
  is_shared: reportDef.is_shared,
  group_by: reportDef.group_by ?? '',
  sort_by: reportDef.sort_by ?? '',
});
