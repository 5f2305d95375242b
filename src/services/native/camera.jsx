import {useEffect, useImperativeHandle} from 'react';
import {StyleSheet} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

// The scanner rebuilds its output whenever this array's identity changes.
const BARCODE_FORMATS = ['all-formats'];

// The default on iOS is HEIC, which older Android phones cannot show. 5 megapixels keep a
// photographed bill readable.
const PHOTO_OPTIONS = {
  containerFormat: 'jpeg',
  quality: 0.8,
  targetResolution: CommonResolutions.QHD_4_3,
};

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

const BackCamera = ({output, isActive, isTorchOn, onError}) => {
  const backCamera = useCameraDevice('back');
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

/** Calls `onBarcode(text)` for every frame that shows a code. */
const BarcodeCamera = ({onBarcode, ...props}) => {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: ([barcode]) => barcode?.rawValue && onBarcode(barcode.rawValue),
    onError: props.onError,
  });
  return <BackCamera output={output} {...props} />;
};

/** `ref.current.capturePhoto()` resolves to `{uri, mimeType, size}` of a temporary JPEG file. */
const PhotoCamera = ({ref, ...props}) => {
  const output = usePhotoOutput(PHOTO_OPTIONS);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const {filePath} = await output.capturePhotoToFile({}, {});
      const {size} = await BlobUtil.fs.stat(filePath);
      return {uri: `file://${filePath}`, mimeType: 'image/jpeg', size};
    },
  }));

  return <BackCamera output={output} {...props} />;
};

export const camera = {useCameraStatus, BarcodeCamera, PhotoCamera};
