import {findDuplicates, findOpenDuplicates} from './leadDuplicates';

const LEAD = {
  id: 'stored',
  name: 'Sagar & Sons',
  phone: null,
  email: 'buyer@sagar.example',
  contacts: [{phone: '+919825012345', email: null}],
};

test.each([
  {name: 'M/s. SAGAR and Sons Pvt. Ltd.'},
  {name: 'Other', phone: '+919825012345'},
  {contacts: [{email: 'buyer@sagar.example'}]},
])('%j is a duplicate', candidate => {
  expect(findDuplicates([LEAD], candidate)).toEqual([LEAD]);
});

test.each([{name: 'Sagar Tractors', phone: null}, {name: ''}, LEAD])(
  '%j is not a duplicate',
  candidate => {
    expect(findDuplicates([LEAD], candidate)).toEqual([]);
  },
);

test('names in an Indian script are compared by their letters', () => {
  const leads = [
    {id: 'a', name: 'सागर ट्रैक्टर'},
    {id: 'b', name: 'ओम स्टील'},
  ];

  expect(findDuplicates(leads, {name: 'ओम  स्टील'})).toEqual([leads[1]]);
});

test('a closed lead is not an open duplicate', () => {
  expect(
    findOpenDuplicates([{...LEAD, closed_at: '2027-01-01T00:00:00Z'}], {name: LEAD.name}),
  ).toEqual([]);
});
