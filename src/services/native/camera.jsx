import {useEffect, useImperativeHandle, useState} from 'react';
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
import ExclusiveCamera from './ExclusiveCamera';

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
  // After a first refusal on Android, `canRequestPermission` stays true.
  const [isRequestAnswered, setIsRequestAnswered] = useState(false);

  useEffect(() => {
    if (canRequestPermission) {
      requestPermission().then(() => setIsRequestAnswered(true));
    }
  }, [canRequestPermission, requestPermission]);

  if (hasPermission) {
    return backCamera ? 'granted' : 'unavailable';
  }
  return canRequestPermission && !isRequestAnswered ? 'pending' : 'denied';
};

const BackCamera = ({output, isTorchOn, onError}) => {
  const device = useCameraDevice('back');
  // CameraX rejects a torch request before the session starts, and when a newer request supersedes
  // it. Both rejections reach `onError`, although the camera still works.
  const [isStarted, setIsStarted] = useState(false);
  const torchMode = isTorchOn ? 'on' : 'off';

  const handleError = error => {
    if (!error.message.includes('OperationCanceledException')) {
      onError(error);
    }
  };

  return device ? (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive
      outputs={[output]}
      torchMode={device.hasTorch && isStarted ? torchMode : undefined}
      onStarted={() => setIsStarted(true)}
      onStopped={() => setIsStarted(false)}
      onError={handleError}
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

/** Adds the prop `isActive`. An inactive camera holds no session and no output. */
const withActivation =
  CameraComponent =>
  ({isActive, ...props}) =>
    isActive ? (
      <ExclusiveCamera>
        <CameraComponent {...props} />
      </ExclusiveCamera>
    ) : null;

export const camera = {
  useCameraStatus,
  BarcodeCamera: withActivation(BarcodeCamera),
  PhotoCamera: withActivation(PhotoCamera),
};
