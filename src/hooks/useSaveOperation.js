import {useDispatch} from 'react-redux';
import {enqueueOperation, replaceOperation} from '../redux/thunks/queue';
import {OperationAlreadySentError} from '../services/sync/createOperationQueue';
import {showErrorToast, showSuccessToast} from '../services/toasts';
import {waitForPaint} from '../services/waitForPaint';

export const showQueueError = error =>
  showErrorToast(
    error instanceof OperationAlreadySentError
      ? 'This change has already gone to the server.'
      : 'This could not be saved. Free up some storage on the phone and try again.',
  );

/**
 * Returns `saveOperation(draft, successMessage)`. It resolves to true once the operation is in
 * storage, and otherwise tells the user and resolves to false.
 */
export const useSaveOperation = replacedOperationId => {
  const dispatch = useDispatch();

  return async (draft, successMessage) => {
    // The confirmation gets its frame before the screens update, which takes far longer.
    const showConfirmation = async () => {
      if (successMessage) {
        showSuccessToast(successMessage);
        await waitForPaint();
      }
    };
    try {
      await dispatch(
        replacedOperationId
          ? replaceOperation(replacedOperationId, draft, showConfirmation)
          : enqueueOperation(draft, showConfirmation),
      );
      return true;
    } catch (error) {
      showQueueError(error);
      return false;
    }
  };
};
