import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {sortDescending, sortRecords} from '../../utils/collections';
import {
  ALL_KINDS,
  DOCUMENT_KINDS,
  ORDER_KINDS,
  getCreatePermission,
  listViewPermissions,
} from '../../utils/documentKinds';
import {canFollowSource, isOpen, isUnissued, listSourceIds} from '../../utils/documents';
import {createRecordSelectors} from './records';
import {selectPermissionCheck} from './session';

const documents = createRecordSelectors('documents');

export const selectDocument = documents.selectById;

export const selectUnsortedDocuments = documents.selectAll;

// Ids are UUID v7, so documents of one date keep their order of creation.
const sortNewestFirst = records => sortDescending(records, ({date, id}) => date + id);

/** Selects every cached document, newest first. */
export const selectDocuments = createSelector([documents.selectAll], sortNewestFirst);

/** The cache holds every open document, so these can be summed. */
export const selectOpenDocuments = createSelector([documents.selectAll], allDocuments =>
  allDocuments.filter(isOpen),
);

export const selectPartyDocuments = createSelector(
  [documents.selectAll, (_, partyId) => partyId],
  (allDocuments, partyId) =>
    sortNewestFirst(allDocuments.filter(document => document.party_id === partyId)),
);

/** Returns the `{document, line}` that `line` was converted from, or undefined. */
export const selectLineSource = (state, {source_document_id, source_line_id}) => {
  const document = source_document_id && selectDocument(state, source_document_id);
  const line = document?.lines.find(({id}) => id === source_line_id);
  return line && {document, line};
};

/** Returns the cached documents that `document` was converted from. */
export const listSourceDocuments = (state, document) =>
  listSourceIds(document)
    .map(id => selectDocument(state, id))
    .filter(Boolean);

/** Selects `listTargets(sourceId)`, which parses only the lines of documents that can follow it. */
const selectTargetLookup = createSelector(
  [documents.selectAll, documents.selectMap],
  (allDocuments, documentsById) => {
    const convertedDocuments = allDocuments.filter(document => document.source_doc_id);
    return weakMapMemoize(sourceId => {
      const source = documentsById.get(sourceId);
      return (source ? convertedDocuments : []).filter(
        target => canFollowSource(target, source) && listSourceIds(target).includes(sourceId),
      );
    });
  },
);

/** Selects the cached documents that were converted from one cached document. */
export const selectTargetDocuments = (state, documentId) => selectTargetLookup(state)(documentId);

/** Selects the ids of a document's sources and targets at any depth, and its own, oldest first. */
export const selectDocumentChainIds = createSelector(
  [documents.selectMap, selectTargetLookup, (_, documentId) => documentId],
  (documentsById, listTargets, documentId) => {
    const listAncestorIds = id => {
      const sourceIds = documentsById.has(id) ? listSourceIds(documentsById.get(id)) : [];
      return [...sourceIds.flatMap(listAncestorIds), ...sourceIds];
    };
    const listDescendantIds = id =>
      listTargets(id).flatMap(target => [target.id, ...listDescendantIds(target.id)]);
    const ids = new Set([
      ...listAncestorIds(documentId),
      documentId,
      ...listDescendantIds(documentId),
    ]);
    return sortRecords([...ids], id => id);
  },
);

export const selectViewableKinds = createSelector([selectPermissionCheck], hasPermission =>
  ALL_KINDS.filter(kind => hasPermission(...listViewPermissions(kind))),
);

/**
 * Selects the orders that may have a quantity to deliver, so that callers parse the lines of no other.
 * A done order has one only while an unissued document holds it, which its user may be unable to see.
 */
export const selectUndeliveredOrders = createSelector(
  [documents.selectAll, selectViewableKinds],
  (allDocuments, viewableKinds) => {
    const heldIds = new Set(allDocuments.filter(isUnissued).flatMap(listSourceIds));
    const mayBeHeld = ({id, kind}) =>
      heldIds.has(id) ||
      DOCUMENT_KINDS[kind].targetKinds.some(targetKind => !viewableKinds.includes(targetKind));
    return allDocuments.filter(
      document =>
        ORDER_KINDS.has(document.kind) && (document.status !== 'done' || mayBeHeld(document)),
    );
  },
);

export const selectCreatableKinds = createSelector([selectPermissionCheck], hasPermission =>
  ALL_KINDS.filter(kind => hasPermission(getCreatePermission(kind))),
);

/** The amounts of every kind but a sale reveal what the stock costs. */
export const selectCanViewAmounts = (state, kind) =>
  DOCUMENT_KINDS[kind].side === 'sales' || selectPermissionCheck(state)('stock.view_cost');
