const SIDE_NAMES = ['Dr/Cr', 'Cr/Dr', 'Debit/Credit', 'Credit/Debit', 'D/C'];

const listAmountNames = (...words) =>
  words.flatMap(word => [word, `${word}s`, `${word} amount`, `${word} amt`, `Amount ${word}`]);

/** @type {import('./layout').ImportField[]} */
export const BANK_FIELDS = [
  {
    key: 'date',
    label: 'Date',
    names: ['Transaction', 'Txn', 'Tran', 'Trans', 'Posting', 'Post', '', 'Value'].flatMap(word => [
      `${word} date`,
      `${word} dt`,
      `${word} date time`,
    ]),
    isRequired: true,
    isDate: true,
  },
  {
    key: 'narration',
    label: 'Narration',
    names: ['Narration', 'Description', 'Particulars', 'Details', 'Remarks'].flatMap(word => [
      `Transaction ${word}`,
      word,
    ]),
  },
  {
    key: 'reference',
    label: 'Cheque or reference number',
    names: [
      'Chq/Ref',
      'Cheque/Ref',
      'Ref No./Cheque',
      'Cheque No./Ref',
      'UTR',
      'Cheque',
      'Chq',
      'Instrument',
      'Reference',
      'Ref',
    ].flatMap(word => [`${word} No.`, `${word} number`, word]),
  },
  {
    key: 'withdrawal',
    label: 'Money out',
    names: listAmountNames('Withdrawal', 'Debit', 'Dr', 'Money out', 'Paid out'),
  },
  {
    key: 'deposit',
    label: 'Money in',
    names: listAmountNames('Deposit', 'Credit', 'Cr', 'Money in', 'Paid in'),
  },
  {
    key: 'amount',
    label: 'Amount, if in one column',
    names: ['Amount', 'Amt', 'Transaction amount', 'Txn amount', 'Withdrawal/Deposit'],
  },
  {
    key: 'balance',
    label: 'Balance',
    names: ['', 'Closing', 'Running', 'Available'].flatMap(word => [
      `${word} balance`,
      `${word} bal`,
    ]),
  },
  {
    key: 'balanceSide',
    label: 'Dr or Cr of the balance',
    names: SIDE_NAMES,
    // With such a column on both sides of the balance, the one nearer the amount is the amount's.
    listCandidateIndexes: ({amount, balance}) =>
      amount > balance ? [balance - 1, balance + 1] : [balance + 1],
  },
  {
    key: 'side',
    label: 'Dr or Cr of the amount',
    names: [...SIDE_NAMES, 'Type', 'Transaction type'],
  },
];
