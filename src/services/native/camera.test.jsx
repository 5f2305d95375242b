import {render, renderHook} from '@testing-library/react-native';
import {createRef} from 'react';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import {camera} from './camera';

jest.mock('react-native-blob-util', () => ({fs: {stat: async () => ({size: 2048})}}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  useCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
  usePhotoOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

beforeEach(() => useCameraDevice.mockReturnValue({hasTorch: true}));

test.each([
  ['granted', {hasPermission: true}, {}],
  ['unavailable', {hasPermission: true}, undefined],
  ['denied', {hasPermission: false}, {}],
])('the status is %s', (expectedStatus, permission, device) => {
  useCameraPermission.mockReturnValue({...permission, canRequestPermission: false});
  useCameraDevice.mockReturnValue(device);

  expect(renderHook(camera.useCameraStatus).result.current).toBe(expectedStatus);
});

test('the first use asks for permission', () => {
  const requestPermission = jest.fn();
  useCameraPermission.mockReturnValue({canRequestPermission: true, requestPermission});

  const {result} = renderHook(camera.useCameraStatus);

  expect(result.current).toBe('pending');
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('only a frame with a readable code is reported', () => {
  const onBarcode = jest.fn();
  render(<camera.BarcodeCamera isActive onBarcode={onBarcode} />);

  [[], [{}], [{rawValue: '8901234567890'}]].forEach(
    useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned,
  );

  expect(onBarcode.mock.calls).toEqual([['8901234567890']]);
});

test('a camera without a torch gets no torch mode', () => {
  useCameraDevice.mockReturnValue({hasTorch: false});

  render(<camera.BarcodeCamera isActive isTorchOn />);

  expect(Camera.mock.lastCall[0].torchMode).toBeUndefined();
});

test('a captured photo is a JPEG file with its size', async () => {
  usePhotoOutput.mockReturnValue({capturePhotoToFile: async () => ({filePath: '/tmp/1.jpg'})});
  const cameraRef = createRef();
  render(<camera.PhotoCamera ref={cameraRef} isActive />);

  const photo = await cameraRef.current.capturePhoto();

  expect(photo).toEqual({uri: 'file:///tmp/1.jpg', mimeType: 'image/jpeg', size: 2048});
  expect(usePhotoOutput.mock.lastCall[0].containerFormat).toBe('jpeg');
});
