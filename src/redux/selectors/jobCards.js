import {createSelector} from '@reduxjs/toolkit';
import {filterByBranch, sortDescending, sortRecords} from '../../utils/collections';
import {MAX_DATE, addMonths} from '../../utils/dates';
import {sumDecimals, toDecimal} from '../../utils/decimal';
import {isIssued} from '../../utils/documents';
import {isCardOpen} from '../../utils/jobCards';
import {selectBranchFilter} from './company';
import {selectDocument, selectTargetDocuments} from './documents';
import {createFilterSelector} from './filteredRecords';
import {createRecordSelectors} from './records';
import {selectStockBalances} from './stock';

const jobCards = createRecordSelectors('job_cards');
const processRates = createRecordSelectors('process_rates');
const returnLimits = createRecordSelectors('return_limits');

export const selectJobCard = jobCards.selectById;

export const selectProcessRate = processRates.selectById;

export const selectReturnLimit = returnLimits.selectById;

const selectAllCards = createSelector([jobCards.selectAll], cards =>
  sortDescending(cards, card => `${card.date}${card.id}`),
);

/** Selects the cards of the branch chosen on Home, newest first. */
export const selectJobCards = createSelector([selectAllCards, selectBranchFilter], filterByBranch);

/** Selects the earliest due date first. */
export const selectOpenJobCards = createSelector([selectJobCards], cards =>
  sortRecords(cards.filter(isCardOpen), card => card.due_date ?? MAX_DATE),
);

export const selectPartyJobCards = createFilterSelector(selectAllCards, 'party_id');

export const selectOrderJobCards = createFilterSelector(selectAllCards, 'work_order_id');

export const selectPartyProcessRates = createFilterSelector(processRates.selectAll, 'party_id');

const selectHeldBalances = createFilterSelector(
  createSelector([selectStockBalances], balances => balances.filter(balance => balance.holder_id)),
  'holder_id',
);

/** Selects the book value of the material on `cards`, as a decimal string. */
export const selectHeldValue = (state, cards) =>
  sumDecimals(
    cards.flatMap(card => selectHeldBalances(state, card.id)).map(balance => balance.value),
  ).toFixed();

/** Selects a decimal string. A document whose cancellation is still queued bills nothing. */
export const selectUnbilledQty = (state, card) => {
  const billings = card.billings.filter(
    ({is_cancelled, document_id}) =>
      !is_cancelled && selectDocument(state, document_id)?.status !== 'cancelled',
  );
  return toDecimal(card.received_qty)
    .minus(sumDecimals(billings.map(billing => billing.qty)))
    .toFixed();
};

export const selectIsBillable = (state, card) => Number(selectUnbilledQty(state, card)) > 0;

/** Selects an inward card's charges as invoiced, less credit notes, as a decimal string. */
export const selectJobIncome = (state, card) => {
  const adjustments = card.billings.flatMap(billing => {
    const invoice = selectDocument(state, billing.document_id);
    if (!invoice || !isIssued(invoice)) {
      return [];
    }
    const credits = selectTargetDocuments(state, invoice.id)
      .filter(isIssued)
      .flatMap(note => note.lines.filter(line => line.source_line_id === billing.id))
      .map(line => line.taxable);
    const {taxable} = invoice.lines.find(line => line.id === billing.id);
    return [toDecimal(taxable).minus(sumDecimals([billing.cost, ...credits]))];
  });
  return sumDecimals([card.cost, ...adjustments]).toFixed();
};

/** Selects the newest line of the item on which a user entered the challan value. */
export const selectLastDeclaredLine = createSelector(
  [selectAllCards, (_, direction) => direction, (_, __, itemId) => itemId],
  (cards, direction, itemId) => {
    const isDeclared = line => line.item_id === itemId && Number(line.declared_value) > 0;
    return cards
      .find(card => card.direction === direction && card.out_lines.some(isDeclared))
      ?.out_lines.findLast(isDeclared);
  },
);

/** Selects the latest effective date first. */
export const selectReturnLimits = createSelector([returnLimits.selectAll], limits =>
  sortDescending(limits, limit => limit.effective_from),
);

export const selectReturnDeadline = (state, goodsType, dispatchDate) => {
  const limit = selectReturnLimits(state).find(
    ({goods_type, effective_from}) => goods_type === goodsType && effective_from <= dispatchDate,
  );
  return limit ? addMonths(dispatchDate, limit.month_count) : null;
};

/** A challan carries its card's number as a barcode. */
export const selectJobCardByScannedCode = (state, code) =>
  jobCards.selectAll(state).find(card => card.number === code.trim().toUpperCase());
