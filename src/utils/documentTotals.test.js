import vectors from '../../server/tests/fixtures/document_totals.json';
import {
  calculateLineAmounts,
  calculateTotals,
  isInterStateSupply,
  listTaxRows,
} from './documentTotals';

test.each(vectors.cases)('$name', ({terms: overrides, lines, expected}) => {
  const header = {...vectors.default_terms, ...overrides};
  const terms = {...header, is_inter_state: isInterStateSupply(header)};

  const lineAmounts = lines.map(line => calculateLineAmounts(terms, line));

  expect({
    is_inter_state: terms.is_inter_state,
    lines: lineAmounts,
    totals: calculateTotals(terms, lineAmounts),
  }).toEqual(expected);
});

test('listTaxRows sums each half by rate, lowest rate first, and omits untaxed lines', () => {
  const lines = [
    {gst_rate: '18.000', cgst: '90.00', tax: '180.00'},
    {gst_rate: '5.000', cgst: '2.50', tax: '5.00'},
    {gst_rate: '0.000', cgst: '0.00', tax: '0.00'},
    {gst_rate: '18', cgst: '9.00', tax: '18.00'},
  ];

  const rows = listTaxRows({is_inter_state: false, lines});

  expect(rows.map(({label, amount}) => `${label} ${amount}`)).toEqual([
    'CGST 2.5% 2.5',
    'SGST 2.5% 2.5',
    'CGST 9% 99',
    'SGST 9% 99',
  ]);
});
