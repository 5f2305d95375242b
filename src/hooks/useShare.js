import {showErrorToast} from '../services/toasts';
import {useAdapters} from './useAdapters';

const reportShareError = () => showErrorToast('The file could not be shared. Try again.');

/** Returns `sharePdf` and `shareFile` of the files adapter, with a toast when either fails. */
export const useShare = () => {
  const {files} = useAdapters();
  return {
    sharePdf: pdf => files.sharePdf(pdf).catch(reportShareError),
    shareFile: file => files.shareFile(file).catch(reportShareError),
  };
};
