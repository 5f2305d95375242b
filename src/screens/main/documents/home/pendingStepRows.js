import {createSelector} from '@reduxjs/toolkit';
import {selectBranchFilter} from '../../../../redux/selectors/company';
import {selectCreatableKinds, selectOpenDocuments} from '../../../../redux/selectors/documents';
import {filterByBranch} from '../../../../utils/collections';
import {DOCUMENT_KINDS, getKindNoun} from '../../../../utils/documentKinds';
import {formatCount} from '../../../../utils/numberFormat';

const STEP_VERBS = {DELIVERY_CHALLAN: 'invoice', GOODS_RECEIPT: 'bill', REQUISITION: 'arrange'};

const buildRow = (kind, documents) => ({
  id: `pendingStep:${kind}`,
  title: `${formatCount(documents.length, getKindNoun(kind))} to ${STEP_VERBS[kind]}`,
  subtitle: [...new Set(documents.map(({party_name, number}) => party_name || number))].join(', '),
  icon: DOCUMENT_KINDS[kind].icon,
  tone: 'info',
  ...(documents.length === 1
    ? {screen: 'DocumentDetail', params: {documentId: documents[0].id}}
    : {screen: 'DocumentList', params: {kind, status: 'open'}}),
});

/** Selects what the stores have handed on, for the users who make the next document. */
export const selectPendingStepRows = createSelector(
  [selectOpenDocuments, selectCreatableKinds, selectBranchFilter],
  (openDocuments, creatableKinds, branch) =>
    Object.keys(STEP_VERBS)
      .filter(kind => creatableKinds.includes(DOCUMENT_KINDS[kind].targetKinds[0]))
      .flatMap(kind => {
        const documents = filterByBranch(openDocuments, branch).filter(
          entry => entry.kind === kind,
        );
        return documents.length > 0 ? buildRow(kind, documents) : [];
      }),
);
