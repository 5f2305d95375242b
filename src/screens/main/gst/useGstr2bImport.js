import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {useAdapters} from '../../../hooks/useAdapters';
import {useConfirm} from '../../../hooks/useConfirm';
import {sendServerRequest} from '../../../redux/thunks/server';
import {ApiError} from '../../../services/api/ApiError';
import {buildRequest} from '../../../services/api/requests';
import {showSuccessToast} from '../../../services/toasts';
import {formatDate} from '../../../utils/dates';

const UPLOAD_TIMEOUT_MS = 120_000;

export const describeImport = ({month_start}) =>
  `GSTR-2B for ${formatDate(month_start, 'MMM YYYY')}`;

/** Imports and removes GSTR-2B files on the server, and calls `onChange` after either. */
export const useGstr2bImport = onChange => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {files} = useAdapters();
  const [errorMessage, setErrorMessage] = useState(null);

  const runChange = async sendChange => {
    setErrorMessage(null);
    try {
      await sendChange();
      await onChange();
    } catch (error) {
      setErrorMessage(error instanceof ApiError ? error.message : 'This file could not be opened.');
    }
  };

  const uploadFile = async () => {
    const file = await files.pickFile();
    if (!file) {
      return;
    }
    const body = new FormData();
    body.append('file', await files.buildFormPart(file));
    const request = buildRequest('POST', '/gstr2b-imports', {body, timeoutMs: UPLOAD_TIMEOUT_MS});
    const record = await dispatch(sendServerRequest(request));
    showSuccessToast(`${describeImport(record)} imported`);
    navigation.setParams({gstin: record.gstin, month: record.month_start.slice(0, 7)});
  };

  const removeImport = async record => {
    const isConfirmed = await confirm({
      title: `Remove ${describeImport(record)}?`,
      message: 'Your books do not change, and you can import it again.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      const request = buildRequest('DELETE', '/gstr2b-imports/{import_id}', {
        params: {import_id: record.id},
      });
      await runChange(() => dispatch(sendServerRequest(request)));
    }
  };

  return {errorMessage, importFile: () => runChange(uploadFile), removeImport};
};
