import {useNavigation} from '@react-navigation/native';
import {useDispatch, useStore} from 'react-redux';
import {useConfirm} from '../../../hooks/useConfirm';
import {showQueueError} from '../../../hooks/useSaveOperation';
import {selectPendingOps} from '../../../redux/selectors/queue';
import {discardOperation, replaceOperation, retryOperation} from '../../../redux/thunks/queue';
import {collectDiscardedIds, collectWithDependants} from '../../../services/sync/pendingOps';
import {formatCount} from '../../../utils/numberFormat';

const MAX_NAMED_DEPENDANT_COUNT = 5;

const describeDiscard = (operation, operations) => {
  const discardedIds = collectDiscardedIds(operations, operation.client_op_id);
  const releasedCount =
    collectWithDependants(operations, [operation.client_op_id]).size - discardedIds.size;
  discardedIds.delete(operation.client_op_id);
  const titles = operations
    .filter(({client_op_id}) => discardedIds.has(client_op_id))
    .map(({summary}) => `• ${summary.title}`);
  const unnamedCount = titles.length - MAX_NAMED_DEPENDANT_COUNT;
  return [
    `"${operation.summary.title}" will be removed from this phone and never sent.`,
    titles.length > 0 && '\nThese depend on it, and go too:',
    ...titles.slice(0, MAX_NAMED_DEPENDANT_COUNT),
    unnamedCount > 0 && `• and ${unnamedCount} more`,
    releasedCount > 0 &&
      `\n${formatCount(releasedCount, 'other change')} waited for it, and will be sent without it.`,
  ]
    .filter(Boolean)
    .join('\n');
};

/** Returns the handlers for an operation that is unsent or has been rejected. */
export const useOperationActions = operation => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const store = useStore();
  const confirm = useConfirm();
  const {client_op_id: id, editor, fallback} = operation;

  const handleDiscard = async () => {
    const message = describeDiscard(operation, selectPendingOps(store.getState()));
    if (
      await confirm({
        title: 'Discard this change?',
        message,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep',
        isDestructive: true,
      })
    ) {
      await dispatch(discardOperation(id)).catch(showQueueError);
    }
  };

  return {
    handleDiscard,
    handleEdit: () => navigation.push(editor.screen, {...editor.params, editedOperationId: id}),
    handleRetry: () => dispatch(retryOperation(id)).catch(showQueueError),
    handleFallback: () =>
      dispatch(replaceOperation(id, {...fallback.operation, editor})).catch(showQueueError),
  };
};
