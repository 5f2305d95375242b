import {act, render, renderHook, screen, waitFor} from '@testing-library/react-native';
import {createRef} from 'react';
import {View} from 'react-native';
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

const getSessionProps = () => screen.UNSAFE_getByType(Camera).props;

beforeEach(() => useCameraDevice.mockReturnValue({hasTorch: true}));

test.each([
  ['granted', {hasPermission: true}, {}],
  ['unavailable', {hasPermission: true}, undefined],
  ['denied', {hasPermission: false}, {}],
])(
  'the status is %s with the permission %j and the device %j',
  (expectedStatus, permission, device) => {
    useCameraPermission.mockReturnValue({...permission, canRequestPermission: false});
    useCameraDevice.mockReturnValue(device);

    expect(renderHook(camera.useCameraStatus).result.current).toBe(expectedStatus);
  },
);

test('the first use asks for permission', () => {
  const requestPermission = jest.fn(() => new Promise(() => {}));
  useCameraPermission.mockReturnValue({canRequestPermission: true, requestPermission});

  const {result} = renderHook(camera.useCameraStatus);

  expect(result.current).toBe('pending');
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('a refusal after which Android could ask again is a denial', async () => {
  const requestPermission = async () => false;
  useCameraPermission.mockReturnValue({canRequestPermission: true, requestPermission});

  const {result} = renderHook(camera.useCameraStatus);

  await waitFor(() => expect(result.current).toBe('denied'));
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
  act(getSessionProps().onStarted);

  expect(getSessionProps().torchMode).toBeUndefined();
});

test('the torch mode is set only after the session starts', () => {
  render(<camera.BarcodeCamera isActive isTorchOn />);
  expect(getSessionProps().torchMode).toBeUndefined();

  act(getSessionProps().onStarted);

  expect(getSessionProps().torchMode).toBe('on');
});

test.each([
  ['androidx.camera.core.CameraControl$OperationCanceledException: Camera is not active.', 0],
  ['Camera is disabled', 1],
])('the error "%s" is reported %i times', (message, expectedCount) => {
  const onError = jest.fn();
  render(<camera.BarcodeCamera isActive onError={onError} />);

  getSessionProps().onError(new Error(message));

  expect(onError).toHaveBeenCalledTimes(expectedCount);
});

test('an inactive camera has no session', () => {
  render(<camera.BarcodeCamera isActive={false} />);

  expect(screen.UNSAFE_queryByType(Camera)).toBeNull();
});

test('a second camera has the only session until it closes', () => {
  useBarcodeScannerOutput.mockReturnValue('barcode output');
  usePhotoOutput.mockReturnValue('photo output');
  const buildCameras = hasPhotoCamera => (
    <View>
      <camera.BarcodeCamera isActive />
      {hasPhotoCamera && <camera.PhotoCamera isActive />}
    </View>
  );
  render(buildCameras(false));

  screen.rerender(buildCameras(true));
  expect(getSessionProps().outputs).toEqual(['photo output']);

  screen.rerender(buildCameras(false));
  expect(getSessionProps().outputs).toEqual(['barcode output']);
});

test('a captured photo is a JPEG file with its size', async () => {
  usePhotoOutput.mockReturnValue({capturePhotoToFile: async () => ({filePath: '/tmp/1.jpg'})});
  const cameraRef = createRef();
  render(<camera.PhotoCamera ref={cameraRef} isActive />);

  const photo = await cameraRef.current.capturePhoto();

  expect(photo).toEqual({uri: 'file:///tmp/1.jpg', mimeType: 'image/jpeg', size: 2048});
  expect(usePhotoOutput.mock.lastCall[0].containerFormat).toBe('jpeg');
});
