import {useEffect, useImperativeHandle} from 'react';

// The preview has no camera, so codes are typed. A test sets `window.dhuriCameraStatus` to
// 'granted' and dispatches `barcode` events on `window`. A photo is a drawing.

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

const capturePhoto = async () => {
  const canvas = new OffscreenCanvas(640, 480);
  const context = canvas.getContext('2d');
  Object.assign(context, {fillStyle: '#3C414D', strokeStyle: '#B6BAC6', lineWidth: 90});
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.arc(320, 240, 120, 0, 2 * Math.PI);
  context.stroke();
  const blob = await canvas.convertToBlob({type: 'image/jpeg'});
  return {uri: URL.createObjectURL(blob), mimeType: blob.type, size: blob.size};
};

const PhotoCamera = ({ref}) => {
  useImperativeHandle(ref, () => ({capturePhoto}));
  return null;
};

export const camera = {
  useCameraStatus: () => window.dhuriCameraStatus ?? 'unavailable',
  BarcodeCamera,
  PhotoCamera,
};
