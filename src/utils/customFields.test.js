import {
  describeCustomValues,
  pickReusableValues,
  toCustomBody,
  toCustomFormValues,
} from './customFields';

const FIELDS = [
  {id: 'drawing', name: 'Drawing', type: 'text'},
  {id: 'weight', name: 'Weight', type: 'number'},
  {id: 'approved', name: 'Approved on', type: 'date'},
  {id: 'grade', name: 'Grade', type: 'select', options: ['EN8']},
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
    {id: 'weight', label: 'Weight', value: '0'},
    {id: 'approved', label: 'Approved on', value: '8 Jan 2027'},
  ]);
});
