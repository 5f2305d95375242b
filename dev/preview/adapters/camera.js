import {useEffect} from 'react';

// The preview has no camera, so codes are typed. A test sets `window.dhuriCameraStatus` to
// 'granted' and dispatches `barcode` events on `window`.

const BarcodeCamera = ({isActive, onBarcode}) => {
  useEffect(() => {
    const handleBarcode = event => {
      if (isActive) {
        event.preventDefault();
        onBarcode(event.detail);
      }
    };
    window.addEventListener('barcode', handleBarcode);
    return () => window.removeEventListener('barcode', handleBarcode);
  }, [isActive, onBarcode]);
  return null;
};

export const camera = {
  useCameraStatus: () => window.dhuriCameraStatus ?? 'unavailable',
  BarcodeCamera,
};
