import {calculateExpense} from './expenses';

const BRANCH = {state_code: '24'};
const BODY = {
  amount: '100',
  gst_rate: '18',
  is_tax_inclusive: true,
  is_reverse_charge: false,
  supplier_gstin: null,
};

test('an inclusive amount stays the total, to the paisa', () => {
  expect(calculateExpense(BODY, BRANCH)).toMatchObject({
    taxable: '84.75',
    cgst: '7.63',
    round_off: '-0.01',
    total: '100.00',
  });
});

test('a GSTIN of another state adds IGST', () => {
  const body = {
    ...BODY,
    amount: '62.51',
    is_tax_inclusive: false,
    supplier_gstin: '27AAAFP2222B1Z5',
  };

  expect(calculateExpense(body, BRANCH)).toMatchObject({igst: '11.25', total: '73.76'});
});

test('reverse charge is outside the total', () => {
  expect(calculateExpense({...BODY, is_reverse_charge: true}, BRANCH)).toMatchObject({
    taxable: '100.00',
    cgst: '9.00',
    total: '100.00',
  });
});
