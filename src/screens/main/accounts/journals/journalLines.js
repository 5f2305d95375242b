import {PARTY_TYPES_BY_ACCOUNT} from '../../../../utils/accounts';
import {toOptions} from '../../../../utils/collections';
import {toRequestDecimal} from '../../../../utils/decimal';
import {generateId} from '../../../../utils/ids';

/** Returns a line of the journal form. */
export const buildJournalLineValues = ({account = '', side, amount = ''}) => ({
  id: generateId(),
  account,
  party_id: null,
  side,
  amount,
});

/** Returns a request line. `side` is 'debit' or 'credit', and `amount` is field text. */
export const buildJournalLine = ({
  id = generateId(),
  account,
  side,
  amount,
  party_id = null,
  due_date = null,
}) => ({
  id,
  account,
  party_id: account in PARTY_TYPES_BY_ACCOUNT ? party_id : null,
  due_date,
  debit: '0',
  credit: '0',
  [side]: toRequestDecimal(amount),
});

export const getOppositeSide = side => (side === 'debit' ? 'credit' : 'debit');

export const SIDE_OPTIONS = toOptions({debit: 'Debit', credit: 'Credit'});
