import {useState} from 'react';
import {useAdapters} from '../../hooks/useAdapters';
import {showErrorToast} from '../../services/toasts';
import {validateFileSize} from '../../utils/attachments';
import {formatDate, formatTime, getBusinessDate} from '../../utils/dates';
import PhotoSheet from './PhotoSheet';

const buildPhotoName = () =>
  `Photo ${formatDate(getBusinessDate())} ${formatTime().replace(':', '.')}.jpg`;

/**
 * Gets a file from the camera or the system's picker, and passes one of an allowed size to
 * `onFile({uri, name, mimeType, size})`. Render `cameraElement`.
 */
export const useFileChooser = onFile => {
  const {files} = useAdapters();
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  const handleFile = file => {
    const sizeError = validateFileSize(file.size);
    return sizeError ? showErrorToast(sizeError) : onFile(file);
  };

  const openPicker = async () => {
    const file = await files
      .pickFile()
      .catch(() => showErrorToast('That file could not be read. Try another one.'));
    if (file) {
      await handleFile(file);
    }
  };

  const cameraElement = isCameraOpen && (
    <PhotoSheet
      onPhoto={photo => handleFile({...photo, name: buildPhotoName()})}
      onClose={() => setIsCameraOpen(false)}
    />
  );

  return {openCamera: () => setIsCameraOpen(true), openPicker, cameraElement};
};
