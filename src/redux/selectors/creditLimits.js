import {sumDecimals, toDecimal} from '../../utils/decimal';
import {getUnbilledQty, isIssued} from '../../utils/documents';
import {selectPartyDocuments} from './documents';
import {selectParty, selectPartyBalance} from './parties';

// The server's documents/credit_limits.py is the same calculation.

const CREDIT_KINDS = ['SO', 'DELIVERY_CHALLAN', 'INVOICE'];
// An invoice's total is rounded to the rupee, so it may exceed the value of its challans by paise.
const MIN_ADDED_CREDIT = 1;

const calculateLineValue = (line, baseQty) =>
  toDecimal(line.taxable).plus(line.tax).times(baseQty).div(line.base_qty).round(2);

const listUnbilledChallanLines = documents =>
  documents
    .filter(document => document.kind === 'DELIVERY_CHALLAN' && !document.is_closed_short)
    .filter(challan => challan.status === 'submitted' || isIssued(challan))
    .flatMap(challan => challan.lines)
    .filter(line => getUnbilledQty(line).gt(0));

/** Returns the total of `document`, less the value that it bills from `challanLines`. */
const calculateAddedCredit = (document, challanLines) =>
  document.lines.reduce((credit, line) => {
    const challanLine = challanLines.find(({id}) => id === line.source_line_id);
    return challanLine ? credit.minus(calculateLineValue(challanLine, line.base_qty)) : credit;
  }, toDecimal(document.total));

/** Returns the amount by which the draft `document` exceeds its party's credit limit, or null. */
export const selectCreditExcess = (state, document) => {
  const party = selectParty(state, document.party_id);
  if (!party?.credit_limit || !CREDIT_KINDS.includes(document.kind) || document.is_opening) {
    return null;
  }
  const documents = selectPartyDocuments(state, party.id);
  const challanLines = listUnbilledChallanLines(documents);
  const usedCredit = sumDecimals([
    selectPartyBalance(state, party.id).receivable,
    ...challanLines.map(line => calculateLineValue(line, getUnbilledQty(line))),
    ...documents
      .filter(({kind, status}) => kind === 'INVOICE' && status === 'submitted')
      .map(invoice => calculateAddedCredit(invoice, challanLines)),
  ]);
  const addedCredit = calculateAddedCredit(document, challanLines);
  const excess = usedCredit.plus(addedCredit).minus(party.credit_limit);
  return addedCredit.gte(MIN_ADDED_CREDIT) && excess.gt(0) ? excess : null;
};
