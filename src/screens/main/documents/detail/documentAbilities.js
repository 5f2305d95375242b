import {selectCompany, selectUserBranches} from '../../../../redux/selectors/company';
import {selectCreatableKinds, selectTargetDocuments} from '../../../../redux/selectors/documents';
import {selectAccess, selectPermissionCheck} from '../../../../redux/selectors/session';
import {toDecimal} from '../../../../utils/decimal';
import {
  BILL_KINDS,
  DOCUMENT_KINDS,
  NOTE_KINDS,
  POSTING_KINDS,
  SETTLED_KINDS,
} from '../../../../utils/documentKinds';
import {isInLockedPeriod, isIssued, isOpen, isUnissued} from '../../../../utils/documents';
import {findSupplyingStore} from './initialBodies';

// These repeat the server's rules, so that the app does not queue an action that would be refused.

/** Returns what the signed-in user can do with `document` now. */
export const getDocumentAbilities = (state, document) => {
  const {kind, status} = document;
  const creatableKinds = selectCreatableKinds(state);
  const canWorkIn = branchId =>
    creatableKinds.includes(kind) && selectUserBranches(state).some(({id}) => id === branchId);
  const canChange = canWorkIn(document.branch_id);
  const canReceive = isOpen(document) && canWorkIn(document.to_branch_id);
  const hasArrived = kind === 'TRANSFER' && status !== 'approved';
  const canReverse =
    isIssued(document) && !hasArrived && selectPermissionCheck(state)('document.cancel');
  const isClosable = isOpen(document) && !SETTLED_KINDS.has(kind) && kind !== 'GOODS_RECEIPT';
  const lacksParty = DOCUMENT_KINDS[kind].side !== null && !document.party_id;
  const isConvertible = BILL_KINDS.has(kind) ? isIssued(document) : isOpen(document);
  const canConvertTo = target =>
    creatableKinds.includes(target) &&
    (target !== 'TRANSFER' || findSupplyingStore(state, document));
  return {
    canEdit: canChange && status === 'draft',
    canSubmit: canChange && status === 'draft' && !lacksParty,
    canWithdraw: canChange && status === 'submitted',
    canApprove:
      status === 'submitted' && selectAccess(state).role_ids.includes(document.approver_role_id),
    canEditReferences: canChange && isIssued(document) && POSTING_KINDS.has(kind),
    canDuplicate: canChange && !NOTE_KINDS.has(kind),
    canReceive,
    canClose: (canChange || canReceive) && isClosable,
    canCancel: canChange && (isUnissued(document) || canReverse),
    targetKinds: isConvertible ? DOCUMENT_KINDS[kind].targetKinds.filter(canConvertTo) : [],
  };
};

/** Returns why an issued `document` cannot be cancelled by reversal, or undefined. */
export const findCancellationError = (state, document) => {
  if (!isIssued(document)) {
    return undefined;
  }
  if (toDecimal(document.settled_amount).gt(toDecimal(document.applied_amount))) {
    return 'It has a payment or a note against it.';
  }
  if (isInLockedPeriod(document, selectCompany(state))) {
    return 'It is dated in a locked period.';
  }
  const target = selectTargetDocuments(state, document.id).find(
    ({status}) => status !== 'cancelled',
  );
  return target && `${DOCUMENT_KINDS[target.kind].label} ${target.number} was made from it.`;
};

/** Returns why `document` cannot be closed short yet, or undefined. */
export const findClosingError = (state, document) => {
  const target = selectTargetDocuments(state, document.id).find(isUnissued);
  return target && `Finish or cancel ${target.number} first.`;
};
