import {useNavigation} from '@react-navigation/native';
import {useDispatch, useStore} from 'react-redux';
import {useAdapters} from '../../../hooks/useAdapters';
import {useConfirm} from '../../../hooks/useConfirm';
import {useIsInDetailPane} from '../../../hooks/useDetailPane';
import {showQueueError, useSaveOperation} from '../../../hooks/useSaveOperation';
import {deleteFile} from '../../../redux/operations/attachments';
import {selectUploadOperation} from '../../../redux/selectors/attachments';
import {loadFileUri} from '../../../redux/thunks/attachments';
import {discardOperation} from '../../../redux/thunks/queue';
import {OperationState} from '../../../services/sync/pendingOps';
import {showErrorToast} from '../../../services/toasts';
import {getFileKey} from '../../../utils/attachments';

export const useFileActions = file => {
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const isInDetailPane = useIsInDetailPane();
  const {files} = useAdapters();
  const confirm = useConfirm();
  const saveOperation = useSaveOperation();

  const createLocalFileHandler = (handleLocalFile, errorMessage) => async () => {
    const uri = await dispatch(loadFileUri(file.id, getFileKey(file))).catch(() =>
      showErrorToast('The file could not be downloaded. Check your connection.'),
    );
    if (uri) {
      const localFile = {uri, name: file.name, mimeType: file.mime};
      await handleLocalFile(localFile).catch(() => showErrorToast(errorMessage));
    }
  };

  /** An unsent upload is discarded, so that the file never leaves the phone. */
  const removeFile = () => {
    const upload = selectUploadOperation(store.getState(), file.id);
    return upload?.state === OperationState.QUEUED
      ? dispatch(discardOperation(upload.client_op_id)).then(() => true, showQueueError)
      : saveOperation(deleteFile(file), 'File deleted');
  };

  const handleDelete = async () => {
    const isConfirmed = await confirm({
      title: 'Delete this file?',
      message: `${file.name} will be removed for everyone. This cannot be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await removeFile()) && !isInDetailPane) {
      navigation.goBack();
    }
  };

  return {
    handleOpen: createLocalFileHandler(
      files.openLocalFile,
      'No app on this phone can open this file.',
    ),
    handleShare: createLocalFileHandler(
      files.shareLocalFile,
      'The file could not be shared. Try again.',
    ),
    handleDelete,
  };
};
