import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, useCameraDevice, useCameraPermission} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

// The scanner rebuilds its output whenever this array's identity changes.
const BARCODE_FORMATS = ['all-formats'];

/** Asks for permission on first use. Returns 'pending', 'granted', 'denied' or 'unavailable'. */
const useCameraStatus = () => {
  const backCamera = useCameraDevice('back');
  const {hasPermission, canRequestPermission, requestPermission} = useCameraPermission();

  useEffect(() => {
    if (canRequestPermission) {
      requestPermission();
    }
  }, [canRequestPermission, requestPermission]);

  if (hasPermission) {
    return backCamera ? 'granted' : 'unavailable';
  }
  return canRequestPermission ? 'pending' : 'denied';
};

/** Calls `onBarcode(text)` for every frame that shows a code. */
const BarcodeCamera = ({isActive, isTorchOn, onBarcode, onError}) => {
  const backCamera = useCameraDevice('back');
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: ([barcode]) => barcode?.rawValue && onBarcode(barcode.rawValue),
    onError,
  });
  const torchMode = isTorchOn ? 'on' : 'off';

  return backCamera ? (
    <Camera
      style={StyleSheet.absoluteFill}
      device={backCamera}
      isActive={isActive}
      outputs={[output]}
      torchMode={backCamera.hasTorch && isActive ? torchMode : undefined}
      onError={onError}
    />
  ) : null;
};

export const camera = {useCameraStatus, BarcodeCamera};
