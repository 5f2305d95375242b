import {useDispatch, useSelector} from 'react-redux';
import {uploadFile} from '../redux/operations/attachments';
import {selectAccess} from '../redux/selectors/session';
import {enqueueUpload} from '../redux/thunks/attachments';
import {showErrorToast, showSuccessToast} from '../services/toasts';
import {getCurrentTimestamp} from '../utils/clock';

/**
 * Returns `attachFile(file, reference, successMessage)`, which keeps `file` on the phone and queues
 * its upload. `reference` is `{ref_type, ref_entity, ref_id}`, or undefined for a library file.
 */
export const useAttachFile = () => {
  const dispatch = useDispatch();
  const userId = useSelector(selectAccess).user_id;

  return async (file, reference, successMessage) => {
    try {
      await dispatch(
        enqueueUpload(uploadFile({file, reference, userId, at: getCurrentTimestamp()}), file),
      );
    } catch {
      showErrorToast(`${file.name} could not be saved. Free up some storage and attach it again.`);
      return;
    }
    if (successMessage) {
      showSuccessToast(successMessage);
    }
  };
};
