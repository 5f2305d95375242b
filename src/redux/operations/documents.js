import {buildRequest} from '../../services/api/requests';
import {getCurrentTimestamp} from '../../utils/clock';
import {toDecimal} from '../../utils/decimal';
import {DOCUMENT_KINDS} from '../../utils/documentKinds';
import {PENDING_NUMBER, applyProgressStatus, hasAmounts} from '../../utils/documents';
import {formatRupees} from '../../utils/numberFormat';
import {joinDetails} from '../../utils/text';
import {selectItemBalances} from '../selectors/stock';
import {buildDocumentChanges} from './documentChanges';
import {buildLineMoveChanges} from './documentPostings';
import {buildDocumentRecord, toRequestBody} from './documentRecord';
import {appendEvent, applyApprovers, applySubmission, clearApprovers} from './documentTransitions';
import {estimateOutflowValue} from './stockChanges';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

// A document affects its sources, stock and party, so each function takes the store's `state`.

const buildOperation = (state, {request, previous, next, verb}) => {
  const {label, icon} = DOCUMENT_KINDS[next.kind];
  return {
    request,
    summary: {
      title: verb ? `${label} ${verb}` : label,
      detail: joinDetails(
        next.number !== PENDING_NUMBER && next.number,
        next.party_name,
        hasAmounts(next) && formatRupees(next.total),
      ),
      icon,
    },
    optimistic_changes: buildDocumentChanges(state, previous, next),
  };
};

const buildRequestOptions = (document, body) => ({params: {document_id: document.id}, body});

/** `buildSaveRequest(fields)` returns the request that saves `draft`, with `fields` added. */
const buildSaveOperation = (state, {previous, draft, submit, buildSaveRequest}) => {
  const draftOperation = buildOperation(state, {
    request: buildSaveRequest(),
    previous,
    next: draft,
    verb: previous ? 'changed' : 'draft',
  });
  if (!submit) {
    return draftOperation;
  }
  const request = buildSaveRequest({submit, at: getCurrentTimestamp()});
  return {
    ...buildOperation(state, {request, previous, next: applySubmission(state, draft)}),
    fallback: {label: 'Keep as draft', operation: draftOperation},
  };
};

/**
 * Creates a document, or converts others through lines made by `buildSourceLineInput`.
 *
 * @param {Schemas['DocumentCreate']} body An omitted field gets the server's default.
 */
export const createDocument = (state, {submit, ...body}) => {
  const draft = buildDocumentRecord(state, body);
  const buildSaveRequest = fields =>
    buildRequest('POST', '/documents', {
      body: {...body, id: draft.id, ...toRequestBody(draft), ...fields},
    });
  return buildSaveOperation(state, {draft, submit, buildSaveRequest});
};

/**
 * Replaces the whole draft, because drafts are last-write-wins.
 *
 * @param {Schemas['DocumentUpdate']} body
 */
export const updateDocument = (state, document, {submit, ...body}) => {
  const draft = buildDocumentRecord(state, body, document);
  const buildSaveRequest = fields =>
    buildRequest(
      'PATCH',
      '/documents/{document_id}',
      buildRequestOptions(document, {...toRequestBody(draft), ...fields}),
    );
  return buildSaveOperation(state, {previous: document, draft, submit, buildSaveRequest});
};

export const submitDocument = (state, document) =>
  buildOperation(state, {
    request: buildRequest(
      'POST',
      '/documents/{document_id}/submit',
      buildRequestOptions(document, {at: getCurrentTimestamp()}),
    ),
    previous: document,
    next: applySubmission(state, document),
    verb: 'submitted',
  });

export const approveDocument = (state, document) => {
  const event = {action: 'approved', role_id: document.approver_role_id};
  return buildOperation(state, {
    request: buildRequest(
      'POST',
      '/documents/{document_id}/approve',
      buildRequestOptions(document, {}),
    ),
    previous: document,
    next: applyApprovers(
      state,
      appendEvent(state, document, event),
      document.next_approver_role_ids,
    ),
    verb: 'approved',
  });
};

export const rejectDocument = (state, document, reason) => {
  const event = {action: 'rejected', role_id: document.approver_role_id, reason};
  return buildOperation(state, {
    request: buildRequest(
      'POST',
      '/documents/{document_id}/reject',
      buildRequestOptions(document, {reason}),
    ),
    previous: document,
    next: appendEvent(state, {...clearApprovers(document), status: 'draft'}, event),
    verb: 'rejected',
  });
};

export const withdrawDocument = (state, document) =>
  buildOperation(state, {
    request: buildRequest(
      'POST',
      '/documents/{document_id}/withdraw',
      buildRequestOptions(document, {}),
    ),
    previous: document,
    next: appendEvent(state, {...clearApprovers(document), status: 'draft'}, {action: 'withdrawn'}),
    verb: 'withdrawn',
  });

export const cancelDocument = (state, document, reason) =>
  buildOperation(state, {
    request: buildRequest(
      'POST',
      '/documents/{document_id}/cancel',
      buildRequestOptions(document, {reason}),
    ),
    previous: document,
    next: appendEvent(
      state,
      {...clearApprovers(document), status: 'cancelled'},
      {action: 'cancelled', reason},
    ),
    verb: 'cancelled',
  });

export const closeDocument = (state, document, reason) =>
  buildOperation(state, {
    request: buildRequest(
      'POST',
      '/documents/{document_id}/close',
      buildRequestOptions(document, {reason}),
    ),
    previous: document,
    next: appendEvent(
      state,
      {...document, status: 'done', is_closed_short: true},
      {action: 'closed', reason},
    ),
    verb: 'closed short',
  });

/** @param {Schemas['DocumentReferencesUpdate']} body Only the changed fields. */
export const updateDocumentReferences = (state, document, body) =>
  buildOperation(state, {
    request: buildRequest(
      'PATCH',
      '/documents/{document_id}/references',
      buildRequestOptions(document, body),
    ),
    previous: document,
    next: {...document, ...body},
    verb: 'references',
  });

const buildArrivalChanges = (state, transfer, line, qty) => {
  const balance = selectItemBalances(state, line.item_id).find(
    ({holder_id}) => holder_id === transfer.id,
  );
  const value = estimateOutflowValue(balance, qty);
  const moves = [{locationId: transfer.to_location_id, qty, value}];
  // Stock in transit has a balance only once the dispatch has synced.
  if (balance) {
    moves.unshift({
      locationId: balance.location_id,
      holderId: transfer.id,
      qty: toDecimal(qty).neg(),
      value: value.neg(),
    });
  }
  return moves.flatMap(move => buildLineMoveChanges(state, transfer, line, move));
};

/** @param {Schemas['TransferReceiptLine'][]} receiptLines */
export const receiveTransfer = (state, transfer, receiptLines) => {
  const at = getCurrentTimestamp();
  const qtyByLineId = new Map(receiptLines.map(({line_id, qty}) => [line_id, qty]));
  const lines = transfer.lines.map(line => ({
    ...line,
    delivered_qty: toDecimal(qtyByLineId.get(line.id)).plus(line.delivered_qty).toFixed(),
  }));
  const operation = buildOperation(state, {
    request: buildRequest(
      'POST',
      '/documents/{document_id}/receive',
      buildRequestOptions(transfer, {at, lines: receiptLines}),
    ),
    previous: transfer,
    next: appendEvent(state, applyProgressStatus({...transfer, lines}), {action: 'received'}),
    verb: 'received',
  });
  const stockChanges = lines
    .filter(line => qtyByLineId.has(line.id))
    .flatMap(line => buildArrivalChanges(state, transfer, line, qtyByLineId.get(line.id)));
  return {...operation, optimistic_changes: [...operation.optimistic_changes, ...stockChanges]};
};
