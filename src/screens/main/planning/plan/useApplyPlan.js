import {useDispatch} from 'react-redux';
import {useConfirm} from '../../../../hooks/useConfirm';
import {applyMaterialPlan} from '../../../../redux/thunks/planning';
import {showErrorToast, showSuccessToast} from '../../../../services/toasts';
import {formatCount, formatNumber} from '../../../../utils/numberFormat';

const MAX_APPLIED_PROPOSAL_COUNT = 2000;

/** `{'work order': 2, requisition: 1}` becomes "2 work orders and 1 requisition". */
const describeCounts = countsByNoun =>
  Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(' and ');

/** Returns `applyPlan(proposals)`, which asks first and calls `onApplied` when it succeeds. */
export const useApplyPlan = (branchId, onApplied) => {
  const dispatch = useDispatch();
  const confirm = useConfirm();

  return async selectedProposals => {
    const proposals = selectedProposals.slice(0, MAX_APPLIED_PROPOSAL_COUNT);
    const deferredCount = selectedProposals.length - proposals.length;
    const makeCount = proposals.filter(proposal => proposal.action === 'make').length;
    const summary = describeCounts({
      'work order': makeCount,
      'requisition line': proposals.length - makeCount,
    });
    const isConfirmed = await confirm({
      title: `Create ${summary}?`,
      message:
        deferredCount > 0
          ? `These are the earliest. The other ${formatNumber(deferredCount)} stay in the plan for the next step.`
          : 'Work orders start as planned. Purchases go on one requisition for each preferred supplier.',
      confirmLabel: 'Create',
    });
    if (!isConfirmed) {
      return;
    }
    try {
      const result = await dispatch(
        applyMaterialPlan({branch_id: branchId, proposal_ids: proposals.map(({id}) => id)}),
      );
      await onApplied();
      const created = describeCounts({
        'work order': result.work_order_ids.length,
        requisition: result.requisition_ids.length,
      });
      showSuccessToast(created ? `${created} created` : 'These were already ordered');
    } catch (error) {
      showErrorToast(error.message);
    }
  };
};
