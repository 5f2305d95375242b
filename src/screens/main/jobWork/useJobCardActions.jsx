import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import ReasonSheet from '../../../components/ReasonSheet';
import {useSaveOperation} from '../../../hooks/useSaveOperation';
import {cancelJobCard, completeJobCardWithLoss} from '../../../redux/operations/jobReturns';
import {selectIsBillable} from '../../../redux/selectors/jobCards';
import {selectPermissionCheck} from '../../../redux/selectors/session';
import {getCreatePermission} from '../../../utils/documentKinds';
import {
  describeOutstanding,
  getDirectionTerms,
  isCardOpen,
  isOutward,
} from '../../../utils/jobCards';
import {buildChallanFormValues, toChallanBody} from './challanFormValues';
import {copyCardTerms} from './jobCardFormValues';

const describeClosures = card => {
  const balance = describeOutstanding(card);
  const destination = isOutward(card) ? 'back into your stock' : `back to ${card.party_name}`;
  return {
    complete: {
      title: 'Complete this job card?',
      message: `The balance of ${balance} is declared lost. This cannot be undone.`,
      confirmLabel: 'Declare lost and complete',
      buildOperation: completeJobCardWithLoss,
      successMessage: 'Job card completed',
    },
    cancel: {
      title: 'Cancel this job card?',
      message: balance
        ? `The balance of ${balance} goes ${destination} unprocessed. Work already done can still be billed.`
        : 'No material has moved on it.',
      confirmLabel: 'Cancel job card',
      buildOperation: cancelJobCard,
      successMessage: 'Job card cancelled',
    },
  };
};

/**
 * Returns what the user may do with `card` now. The last of `footerActions` is the next step.
 * Render `sheetElement` in the screen.
 */
export const useJobCardActions = (state, card) => {
  const navigation = useNavigation();
  const saveOperation = useSaveOperation();
  const [closureKey, setClosureKey] = useState(null);
  const hasPermission = selectPermissionCheck(state);
  const terms = getDirectionTerms(card);
  const hasBalance = isCardOpen(card) && card.status !== 'open';
  const canMove = hasPermission('job_card.move');
  const canCreate = hasPermission('job_card.create');
  const canClose = isCardOpen(card) && hasPermission('job_card.close');
  const canBill = hasPermission(getCreatePermission(terms.documentKind));

  const buildAction = (label, icon, screen, params) => ({
    label,
    icon,
    onPress: () => navigation.push(screen, params),
  });
  const buildCardAction = (label, icon, screen, params) =>
    buildAction(label, icon, screen, {jobCardId: card.id, ...params});

  const steps = [
    canBill &&
      selectIsBillable(state, card) &&
      buildCardAction(terms.billAction, 'receipt-text-outline', 'JobBill'),
    canMove && isCardOpen(card) && buildCardAction(terms.materialAction, terms.icon, 'JobMaterial'),
    canMove && hasBalance && buildCardAction(terms.returnAction, 'keyboard-return', 'JobReturn'),
  ].filter(Boolean);
  const overflowActions = [
    ...steps.slice(0, -2),
    canMove &&
      hasBalance &&
      isOutward(card) &&
      buildCardAction('Send onward', 'truck-fast-outline', 'JobReturn', {isOnward: true}),
    canMove &&
      !isOutward(card) &&
      card.status !== 'cancelled' &&
      buildCardAction('Use our material', 'flask-outline', 'JobMaterial', {isConsumption: true}),
    hasPermission('qc.create') &&
      card.in_lines.length > 0 &&
      buildAction('QC checklist', 'clipboard-search-outline', 'QcInspectionForm', {
        refType: 'job_card',
        refId: card.id,
        itemId: card.in_lines.at(-1).item_id,
      }),
    canCreate &&
      isCardOpen(card) &&
      buildCardAction('Edit job card', 'pencil-outline', 'JobCardForm'),
    canCreate &&
      !card.work_order_id &&
      buildAction('Repeat this job', 'content-copy', 'JobCardForm', {
        initialValues: copyCardTerms(card),
      }),
    canClose &&
      hasBalance && {
        label: 'Complete with a loss',
        icon: 'flag-checkered',
        onPress: () => setClosureKey('complete'),
      },
    canClose && {
      label: 'Cancel job card',
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: () => setClosureKey('cancel'),
    },
  ];

  const renderSheet = ({buildOperation, successMessage, ...sheetProps}) => {
    const handleConfirm = reason => {
      const body = {...toChallanBody(buildChallanFormValues(card)), reason};
      return saveOperation(buildOperation(state, card, body), successMessage);
    };
    return (
      <ReasonSheet
        {...sheetProps}
        isDestructive
        onConfirm={handleConfirm}
        onClose={() => setClosureKey(null)}
      />
    );
  };

  return {
    footerActions: steps.slice(-2),
    overflowActions,
    sheetElement: closureKey && renderSheet(describeClosures(card)[closureKey]),
  };
};
