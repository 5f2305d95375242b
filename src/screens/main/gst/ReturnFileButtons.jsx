import {useDispatch} from 'react-redux';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import {useShare} from '../../../hooks/useShare';
import {sendServerRequest} from '../../../redux/thunks/server';
import {ApiError} from '../../../services/api/ApiError';
import {buildPortalFile} from '../../../services/exports/portalFile';
import {buildWorkbookFile} from '../../../services/exports/workbook';
import {showErrorToast} from '../../../services/toasts';

const EXPORT_TIMEOUT_MS = 120_000;

const buildReturnWorkbook = ({file_name, sheets}) =>
  buildWorkbookFile({fileName: file_name, sheets: sheets.map(sheet => ({...sheet, totals: {}}))});

const ReturnFileButtons = ({jsonRequest, workbookRequest}) => {
  const dispatch = useDispatch();
  const {shareFile} = useShare();

  const shareReturn = async (request, buildFile) => {
    try {
      const response = await dispatch(
        sendServerRequest({...request, timeoutMs: EXPORT_TIMEOUT_MS}),
      );
      await shareFile(await buildFile(response));
    } catch (error) {
      showErrorToast(
        error instanceof ApiError ? error.message : 'The file could not be made. Try again.',
      );
    }
  };

  return (
    <Columns>
      <Button
        variant="secondary"
        icon="file-excel-outline"
        label="Excel"
        onPress={() => shareReturn(workbookRequest, buildReturnWorkbook)}
      />
      <Button
        icon="code-json"
        label="Portal JSON"
        onPress={() => shareReturn(jsonRequest, buildPortalFile)}
      />
    </Columns>
  );
};

export default ReturnFileButtons;
