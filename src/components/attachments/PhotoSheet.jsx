import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAdapters} from '../../hooks/useAdapters';
import {useIsAppActive} from '../../hooks/useIsAppActive';
import {showErrorToast} from '../../services/toasts';
import {colors, spacing} from '../../theme';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Sheet from '../Sheet';
import TorchButton from '../TorchButton';

const HINTS = {
  pending: 'Allow the camera to take a photo.',
  denied: 'The camera is turned off for Dhuri. Allow it in Settings, or choose a file instead.',
  unavailable: 'The camera is not available. Choose a file instead.',
};

/** Takes one photo, passes `{uri, mimeType, size}` to `onPhoto`, and closes. */
const PhotoSheet = ({onPhoto, onClose}) => {
  const {camera, device} = useAdapters();
  const {PhotoCamera, useCameraStatus} = camera;
  const permissionStatus = useCameraStatus();
  const isAppActive = useIsAppActive();
  const cameraRef = useRef(null);
  const [hasCameraError, setHasCameraError] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const status = hasCameraError ? 'unavailable' : permissionStatus;

  const handleCapture = async () => {
    const photo = await cameraRef.current.capturePhoto().catch(() => null);
    if (!photo) {
      showErrorToast('The photo could not be taken. Try again.');
      return;
    }
    onClose();
    onPhoto(photo);
  };

  return (
    <Sheet
      title="Photo"
      isFullHeight
      onClose={onClose}
      footer={
        status === 'granted' && (
          <Button label="Capture" icon="camera-outline" onPress={handleCapture} />
        )
      }>
      {status === 'granted' ? (
        <View style={styles.viewfinder}>
          <PhotoCamera
            ref={cameraRef}
            isActive={isAppActive}
            isTorchOn={isTorchOn}
            onError={() => setHasCameraError(true)}
          />
          <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
        </View>
      ) : (
        <EmptyState
          icon="camera-off-outline"
          title="No camera"
          message={HINTS[status]}
          actionLabel="Open Settings"
          onAction={status === 'denied' ? device.openSettings : undefined}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  viewfinder: {
    alignItems: 'flex-end',
    backgroundColor: colors.viewfinder,
    flex: 1,
    padding: spacing.sm,
  },
});

export default PhotoSheet;
