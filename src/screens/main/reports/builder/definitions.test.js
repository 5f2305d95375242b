import {describeFilters, toDefinition} from './definitions';

const DATASET = {
  fields: [
    {key: 'date', label: 'Date', type: 'date', options: [{value: 'today', label: 'Today'}]},
    {key: 'total', label: 'Total', type: 'money', options: []},
    {
      key: 'kind',
      label: 'Kind',
      type: 'text',
      options: [
        {value: 'SO', label: 'Sales order'},
        {value: 'INVOICE', label: 'Invoice'},
      ],
    },
  ],
};

test.each([
  ['date', 'in_period', 'today', ['Date: Today']],
  ['date', 'at_least', '2027-01-08', ['Date: On or after 8 Jan 2027']],
  ['total', 'at_least', '150000', ['Total: At least ₹1,50,000.00']],
  ['total', 'is_empty', '', ['Total: Is blank']],
  ['kind', 'one_of', ['INVOICE', 'SO'], ['Kind: Sales order, Invoice']],
  ['kind', 'one_of', ['SO', 'Removed'], ['Kind: Sales order, Removed']],
  ['cost', 'equals', '5', []],
])('describes the filter %s %s', (field, operator, value, expected) => {
  expect(describeFilters(DATASET, [{field, operator, value}])).toEqual(expected);
});

test('a definition serialises the same whatever the key order of its filters', () => {
  const typed = toDefinition({filters: [{field: 'total', operator: 'equals', value: '5'}]});
  const stored = toDefinition({filters: [{field: 'total', value: '5', operator: 'equals'}]});

  expect(JSON.stringify(stored)).toBe(JSON.stringify(typed));
});
