import {
  describeCustomValues,
  pickReusableValues,
  toCustomBody,
  toCustomFormValues,
} from './customFields';

const FIELDS = [
  {key: 'drawing', label: 'Drawing', type: 'text'},
  {key: 'weight', label: 'Weight', type: 'number'},
  {key: 'approved', label: 'Approved on', type: 'date'},
  {key: 'grade', label: 'Grade', type: 'select', options: ['EN8']},
];

test('a body has plain numbers, trimmed text and null for a blank field', () => {
  const formValues = {drawing: ' D-1 ', weight: '1,250.50', approved: ''};

  expect(toCustomBody(FIELDS, formValues)).toEqual({
    drawing: 'D-1',
    weight: '1250.5',
    approved: null,
    grade: null,
  });
});

test('the value of a field that the form omits is kept', () => {
  const formValues = toCustomFormValues(FIELDS, {retired: 'Blue'});

  expect(toCustomBody(FIELDS, formValues).retired).toBe('Blue');
});

test('a copy leaves out removed options and omitted fields', () => {
  const values = {drawing: 'D-1', grade: 'EN19', retired: 'Blue'};

  expect(pickReusableValues(FIELDS, values)).toEqual({drawing: 'D-1'});
});

test('values are formatted by type, and zero is a value', () => {
  const values = {drawing: null, weight: '0', approved: '2027-01-08'};

  expect(describeCustomValues(FIELDS, values)).toEqual([
    {key: 'weight', label: 'Weight', value: '0'},
    {key: 'approved', label: 'Approved on', value: '8 Jan 2027'},
  ]);
});
