import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import ReasonSheet from '../../../../components/ReasonSheet';
import {useConfirm} from '../../../../hooks/useConfirm';
import {useRecordActions} from '../../../../hooks/useMenu';
import {useSaveOperation} from '../../../../hooks/useSaveOperation';
import {useSelfInvoiceAction} from '../../../../hooks/useSelfInvoiceAction';
import {useStoreState} from '../../../../hooks/useStoreState';
import {
  approveDocument,
  cancelDocument,
  closeDocument,
  rejectDocument,
  submitDocument,
  withdrawDocument,
} from '../../../../redux/operations/documents';
import {selectActiveFields} from '../../../../redux/selectors/customFields';
import {showErrorToast} from '../../../../services/toasts';
import {
  BILL_KINDS,
  DOCUMENT_KINDS,
  NOTE_KINDS,
  POSTING_KINDS,
  getKindNoun,
} from '../../../../utils/documentKinds';
import {isIssued} from '../../../../utils/documents';
import {findCancellationError, findClosingError, getDocumentAbilities} from './documentAbilities';
import {buildConversionBody, buildDuplicateBody} from './initialBodies';
import {useDocumentSharing} from './useDocumentSharing';

const buildReasonPrompts = document => {
  const noun = getKindNoun(document.kind);
  const hasPostings = isIssued(document) && POSTING_KINDS.has(document.kind);
  return {
    reject: {
      title: `Reject this ${noun}?`,
      message: 'It goes back to a draft, with your reason.',
      confirmLabel: 'Reject',
      buildOperation: rejectDocument,
      verb: 'rejected',
    },
    close: {
      title: `Close this ${noun} short?`,
      message:
        document.kind === 'TRANSFER'
          ? 'The stock that has not arrived is written off as lost.'
          : 'What is pending on it can no longer be delivered or billed.',
      confirmLabel: 'Close short',
      isRequired: false,
      buildOperation: closeDocument,
      verb: 'closed',
    },
    cancel: {
      title: `Cancel this ${noun}?`,
      message: `${hasPostings ? 'Its stock and account entries are reversed. ' : ''}It keeps its number, and cannot be used again.`,
      confirmLabel: `Cancel ${noun}`,
      isRequired: hasPostings,
      buildOperation: cancelDocument,
      verb: 'cancelled',
    },
  };
};

/**
 * Returns the detail screen's `footerActions`, of which the last is the next step, its
 * `overflowActions`, and the `sheetElement` that asks for a reason.
 */
export const useDocumentActions = document => {
  const navigation = useNavigation();
  const state = useStoreState();
  const confirm = useConfirm();
  const saveOperation = useSaveOperation();
  const moduleActions = useRecordActions('documentActions', document);
  const {shareAction, shareCopiesAction} = useDocumentSharing(document);
  const selfInvoiceAction = useSelfInvoiceAction(document);
  const [promptName, setPromptName] = useState(null);
  const {id: documentId, kind} = document;
  const abilities = getDocumentAbilities(state, document);
  const customFields = selectActiveFields(state, 'documents', kind);
  const prompt = buildReasonPrompts(document)[promptName];

  const runOperation = (buildOperation, verb, reason) =>
    saveOperation(buildOperation(state, document, reason), `${DOCUMENT_KINDS[kind].label} ${verb}`);

  const openEditor = params => navigation.push('DocumentEditor', {kind, ...params});

  const openConversion = targetKind =>
    openEditor({kind: targetKind, initialBody: buildConversionBody(state, document, targetKind)});

  // A return seldom covers a whole bill, and a line left in by mistake would be credited.
  const openNote = noteKind =>
    openEditor({
      kind: noteKind,
      initialBody: {...buildConversionBody(state, document, noteKind), lines: []},
      lineSourceId: documentId,
    });

  const handleSubmit = () => {
    const blankField = customFields.find(
      field => field.is_required && !document.custom?.[field.key],
    );
    if (!blankField) {
      return runOperation(submitDocument, 'submitted');
    }
    showErrorToast(`Fill in ${blankField.name} first.`);
    return openEditor({documentId});
  };

  const handleClose = () => {
    const error = findClosingError(state, document);
    return error ? showErrorToast(error) : setPromptName('close');
  };

  const offerNote = async (noteKind, error) => {
    const isConfirmed = await confirm({
      title: `Reverse it with a ${getKindNoun(noteKind)}?`,
      message: `This ${getKindNoun(kind)} cannot be cancelled. ${error}`,
      confirmLabel: 'Make the note',
    });
    if (isConfirmed) {
      openConversion(noteKind);
    }
  };

  const handleCancel = () => {
    const error = findCancellationError(state, document);
    if (!error) {
      return setPromptName('cancel');
    }
    const noteKind = BILL_KINDS.has(kind) && abilities.targetKinds[0];
    return noteKind
      ? offerNote(noteKind, error)
      : showErrorToast(`This cannot be cancelled. ${error}`);
  };

  const conversions = abilities.targetKinds.map(targetKind => ({
    label: NOTE_KINDS.has(targetKind)
      ? 'Return or rate difference'
      : `Make ${getKindNoun(targetKind)}`,
    icon: DOCUMENT_KINDS[targetKind].icon,
    onPress: () =>
      NOTE_KINDS.has(targetKind) && document.lines.length > 1
        ? openNote(targetKind)
        : openConversion(targetKind),
  }));
  const nextSteps = [
    abilities.canEdit && {label: 'Edit', onPress: () => openEditor({documentId})},
    abilities.canSubmit && {label: 'Submit', onPress: handleSubmit},
    abilities.canApprove && {label: 'Reject', onPress: () => setPromptName('reject')},
    abilities.canApprove && {
      label: 'Approve',
      onPress: () => runOperation(approveDocument, 'approved'),
    },
    ...moduleActions.footerActions,
    abilities.canReceive && {
      label: 'Receive',
      onPress: () => navigation.push('TransferReceipt', {documentId}),
    },
    !BILL_KINDS.has(kind) && conversions[0],
  ].filter(Boolean);
  const footerActions = nextSteps.length < 2 ? [shareAction, ...nextSteps] : nextSteps;
  const overflowActions = [
    ...conversions,
    ...moduleActions.overflowActions,
    shareAction,
    shareCopiesAction,
    selfInvoiceAction,
    abilities.canEditReferences && {
      label: 'Transport and references',
      icon: 'truck-outline',
      onPress: () => navigation.push('DocumentReferences', {documentId}),
    },
    abilities.canDuplicate && {
      label: 'Duplicate',
      icon: 'content-copy',
      onPress: () => openEditor({initialBody: buildDuplicateBody(document, customFields)}),
    },
    abilities.canWithdraw && {
      label: 'Withdraw to draft',
      icon: 'undo',
      onPress: () => runOperation(withdrawDocument, 'withdrawn'),
    },
    abilities.canClose && {label: 'Close short', icon: 'stop-circle-outline', onPress: handleClose},
    abilities.canCancel && {
      label: `Cancel ${getKindNoun(kind)}`,
      icon: 'cancel',
      isDestructive: true,
      onPress: handleCancel,
    },
  ].filter(action => !footerActions.includes(action));

  const sheetElement = prompt && (
    <ReasonSheet
      {...prompt}
      isDestructive
      onConfirm={reason => runOperation(prompt.buildOperation, prompt.verb, reason)}
      onClose={() => setPromptName(null)}
    />
  );

  return {footerActions, overflowActions, sheetElement};
};
