import {useSelector, useStore} from 'react-redux';
import {usePermission} from '../../../hooks/usePermission';
import {useSaveOperation} from '../../../hooks/useSaveOperation';
import {createJobCard} from '../../../redux/operations/jobCards';
import {cancelJobCard} from '../../../redux/operations/jobReturns';
import {selectActiveFields} from '../../../redux/selectors/customFields';
import {selectOrderJobCards} from '../../../redux/selectors/jobCards';
import {generateId} from '../../../utils/ids';
import {buildChallanFormValues, toChallanBody} from './challanFormValues';
import {toJobCardBody, toJobCardFormValues} from './jobCardFormValues';
import {buildOrderCardValues} from './orderCardValues';

/** Queues the job cards of `order` when it is released, and cancels the unused ones as it closes. */
export const useOrderJobCards = order => {
  const store = useStore();
  const saveOperation = useSaveOperation();
  const cards = useSelector(state => selectOrderJobCards(state, order.id));
  const customFields = useSelector(state => selectActiveFields(state, 'job_cards'));
  // A required custom field needs the job card form.
  const canCreate =
    usePermission('job_card.create') && !customFields.some(field => field.is_required);
  const canClose = usePermission('job_card.close');
  const canViewCost = usePermission('stock.view_cost');
  const unusedCards = canClose ? cards.filter(card => card.status === 'open') : [];

  const createCards = async () => {
    for (const operation of order.operations.filter(each => canCreate && each.subcontractor_id)) {
      const values = {...toJobCardFormValues(), ...buildOrderCardValues(order, operation)};
      const body = {id: generateId(), ...toJobCardBody(values, canViewCost)};
      await saveOperation(createJobCard(store.getState(), body));
    }
  };

  const cancelUnusedCards = async reason => {
    for (const card of unusedCards) {
      const body = {...toChallanBody(buildChallanFormValues(card)), reason};
      await saveOperation(cancelJobCard(store.getState(), card, body));
    }
  };

  return {unusedCards, createCards, cancelUnusedCards};
};
