import {showErrorToast} from '../services/toasts';
import {useAdapters} from './useAdapters';

const reportShareError = () => showErrorToast('The file could not be shared. Try again.');

/** Returns the share functions of the files adapter, with a toast when one fails. */
export const useShare = () => {
  const {files} = useAdapters();
  return {
    sharePdf: pdf => files.sharePdf(pdf).catch(reportShareError),
    shareFile: file => files.shareFile(file).catch(reportShareError),
    shareLocalFile: file => files.shareLocalFile(file).catch(reportShareError),
  };
};
