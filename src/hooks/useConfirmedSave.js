import {useConfirm} from './useConfirm';
import {useSaveOperation} from './useSaveOperation';

/**
 * Returns `confirmAndSave({buildOperation, successMessage, ...question})`, where `question` is that
 * of `useConfirm`. It builds the operation after the answer, and resolves to whether it was queued.
 */
export const useConfirmedSave = () => {
  const confirm = useConfirm();
  const saveOperation = useSaveOperation();

  return async ({buildOperation, successMessage, ...question}) =>
    (await confirm(question)) && saveOperation(buildOperation(), successMessage);
};
