import {isRecordOfTxn, listVoucherDrafts} from './voucherDrafts';

const PARTIES = [
  {id: 'om', name: 'Om'},
  {id: 'om-steel', name: 'Om Steel Pvt. Ltd.'},
];

const buildTxn = (amount, narration = '') => ({account: 'bank', amount, narration, reference: ''});

test.each([
  ['-500.00', 'CASH WDL/SELF', 'journal', {from_account: 'bank', to_account: 'cash'}],
  ['-17.70', 'SMS CHARGES', 'expense', {amount: '17.7', account: 'bank_charges'}],
  ['-900.00', 'NEFT/OM STEEL PVT LTD', 'payment', {direction: 'out', party_id: 'om-steel'}],
  ['900.00', 'UPI/FROM A CUSTOMER', 'payment', {direction: 'in', party_id: null, mode: 'upi'}],
])(
  'the first draft for %s with the narration %s is of the type %s',
  (amount, narration, refType, initialValues) => {
    const [draft] = listVoucherDrafts(buildTxn(amount, narration), PARTIES);

    expect(draft).toMatchObject({refType, initialValues});
  },
);

test.each([
  ['payment', {account: 'bank', direction: 'out', amount: '500'}, true],
  ['payment', {account: 'bank', direction: 'in', amount: '500'}, false],
  ['expense', {payment_account: 'bank', total: '510', tds: '10'}, true],
  ['expense', {payment_account: 'cash', total: '500'}, false],
  [
    'journal',
    {
      lines: [
        {account: 'cash', debit: '500'},
        {account: 'bank', credit: '500'},
      ],
    },
    true,
  ],
])('whether the %s %j explains a withdrawal of 500 is %s', (refType, record, expected) => {
  expect(isRecordOfTxn(refType, record, buildTxn('-500.00'))).toBe(expected);
});
