import {insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {groupRecords, pickChangedFields} from '../../utils/collections';
import {addDeltas, toDecimal} from '../../utils/decimal';
import {BILL_KINDS, DELIVERY_KINDS, NOTE_KINDS, ORDER_KINDS} from '../../utils/documentKinds';
import {applyProgressStatus, hasAmounts, isIssued, isRateDifference} from '../../utils/documents';
import {selectDocument, selectLineSource} from '../selectors/documents';
import {buildPostingChanges} from './documentPostings';
import {buildLeadProgressChanges} from './leadProgress';

// A contribution is `{documentId, lineId, field, amount}`: what a document adds to a counter on one
// of its sources. Without `lineId` the counter is in the source's header.

const listLineContributions = (state, document, line) => {
  const source = selectLineSource(state, line);
  if (!source || isRateDifference(document)) {
    return [];
  }
  const counters = [{target: source, field: 'converted_qty'}];
  if (isIssued(document) && ORDER_KINDS.has(source.document.kind)) {
    counters.push({target: source, field: 'delivered_qty'});
  }
  if (isIssued(document) && BILL_KINDS.has(document.kind)) {
    const order = DELIVERY_KINDS.has(source.document.kind) && selectLineSource(state, source.line);
    counters.push(
      ...[source, order].filter(Boolean).map(target => ({target, field: 'billed_qty'})),
    );
  }
  return counters.map(({target, field}) => ({
    documentId: target.document.id,
    lineId: target.line.id,
    field,
    amount: line.base_qty,
  }));
};

const listContributions = (state, document) => {
  if (!document || document.status === 'cancelled') {
    return [];
  }
  const contributions = document.lines.flatMap(line =>
    listLineContributions(state, document, line),
  );
  const source = NOTE_KINDS.has(document.kind) && selectDocument(state, document.source_doc_id);
  if (source && isIssued(document) && hasAmounts(document)) {
    contributions.push({
      documentId: source.id,
      field: 'settled_amount',
      amount: document.applied_amount,
    });
  }
  return contributions;
};

const addContributions = (record, contributions = []) =>
  contributions.reduce((sum, {field, amount}) => addDeltas(sum, {[field]: amount}), record);

/** `lines` are always included, so that an operation that converts them depends on this one. */
const buildUpdateChange = (previous, next) =>
  updateRecord('documents', next.id, {...pickChangedFields(next, previous), lines: next.lines});

const buildSourceChanges = (state, previous, next) => {
  const reversals = listContributions(state, previous).map(contribution => ({
    ...contribution,
    amount: toDecimal(contribution.amount).neg(),
  }));
  const groups = groupRecords(
    [...reversals, ...listContributions(state, next)],
    ({documentId}) => documentId,
  );
  return [...groups].map(([sourceId, contributions]) => {
    const source = selectDocument(state, sourceId);
    const contributionsByLineId = groupRecords(contributions, ({lineId}) => lineId);
    const updatedSource = {
      ...addContributions(source, contributionsByLineId.get(undefined)),
      lines: source.lines.map(line => addContributions(line, contributionsByLineId.get(line.id))),
    };
    return buildUpdateChange(
      source,
      isIssued(source) ? applyProgressStatus(updatedSource) : updatedSource,
    );
  });
};

/**
 * Returns every optimistic change of a document going from `previous` to `next`: its own record,
 * the progress of its sources and leads, and its postings. A new document has no `previous`.
 */
export const buildDocumentChanges = (state, previous, next) => {
  const sign = Number(isIssued(next)) - Number(Boolean(previous && isIssued(previous)));
  return [
    previous ? buildUpdateChange(previous, next) : insertRecord('documents', next),
    ...buildSourceChanges(state, previous, next),
    ...(sign === 0 ? [] : buildPostingChanges(state, next, sign)),
    ...buildLeadProgressChanges(state, next, sign),
  ];
};
