import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAdapters} from '../../hooks/useAdapters';
import {useIsAppActive} from '../../hooks/useIsAppActive';
import {chartColors, colors, radii, spacing} from '../../theme';
import IconButton from '../IconButton';
import Stack from '../Stack';
import StatusBadge from '../StatusBadge';
import TorchButton from '../TorchButton';
import TypedCodeEntry from './TypedCodeEntry';

// A tall panel below the scanner can leave less height than the frame and its caption need.
const MIN_FRAMED_HEIGHT = 128;

// A label that stays in view counts once. It counts again after it has been away this long.
const REPEAT_GAP_MS = 1200;

/**
 * A viewfinder that calls `onCode(text)` once per scan, and falls back to typing without a camera.
 * It fills its parent. `toolbar` stands left of its buttons, and `caption` below the frame. With
 * `isCompact` the buttons stand in a column beside the frame, for a parent of little height.
 */
const BarcodeScanner = ({
  onCode,
  isPaused,
  isCompact,
  toolbar,
  caption,
  inputLabel,
  topInset = 0,
}) => {
  const {camera, device} = useAdapters();
  const {BarcodeCamera, useCameraStatus} = camera;
  const permissionStatus = useCameraStatus();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [hasCameraError, setHasCameraError] = useState(false);
  const [prefersTyping, setPrefersTyping] = useState(false);
  const [isFrameVisible, setIsFrameVisible] = useState(true);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastSeenTimesRef = useRef(new Map());
  const cameraStatus = hasCameraError ? 'unavailable' : permissionStatus;
  const isScanning = cameraStatus === 'granted' && !prefersTyping;

  // The Scan tab stays mounted, so each return to it retries a camera that failed.
  useEffect(() => setHasCameraError(false), [isFocused, isAppActive]);

  const handleBarcode = code => {
    const isRepeat = performance.now() - lastSeenTimesRef.current.get(code) < REPEAT_GAP_MS;
    if (isRepeat || !isPaused) {
      lastSeenTimesRef.current.set(code, performance.now());
    }
    if (!isRepeat && !isPaused) {
      device.vibrateBriefly();
      onCode(code);
    }
  };

  return (
    <View style={[styles.scanner, isCompact && styles.compactScanner, {paddingTop: topInset}]}>
      {isScanning && (
        <BarcodeCamera
          isActive={isFocused && isAppActive}
          isTorchOn={isTorchOn}
          onBarcode={handleBarcode}
          onError={() => setHasCameraError(true)}
        />
      )}
      <Stack isRow={!isCompact} gap="none" style={styles.toolbar}>
        <Stack isRow isFlexible={!isCompact} gap="xs">
          {toolbar}
        </Stack>
        {isScanning && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
        {cameraStatus === 'granted' && (
          <IconButton
            icon={prefersTyping ? 'barcode-scan' : 'keyboard-outline'}
            label={prefersTyping ? 'Use the camera' : 'Type the code'}
            color="onDark"
            onPress={() => setPrefersTyping(!prefersTyping)}
          />
        )}
      </Stack>
      <View
        onLayout={({nativeEvent}) =>
          setIsFrameVisible(nativeEvent.layout.height >= MIN_FRAMED_HEIGHT)
        }
        style={[styles.viewport, isCompact && styles.compactViewport]}>
        {isScanning && isFrameVisible && (
          <>
            <View style={styles.frame}>
              <View style={styles.scanLine} />
            </View>
            <StatusBadge
              tone="onDark"
              icon={caption ? 'check' : undefined}
              label={caption || 'Point the camera at a code'}
            />
          </>
        )}
        {!isScanning && (
          <TypedCodeEntry label={inputLabel} cameraStatus={cameraStatus} onCode={onCode} />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  scanner: {backgroundColor: colors.viewfinder, flex: 1, overflow: 'hidden'},
  compactScanner: {flexDirection: 'row-reverse'},
  toolbar: {padding: spacing.xs, paddingTop: spacing.md},
  viewport: {
    alignItems: 'center',
    flex: 1,
    gap: spacing.lg,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingBottom: spacing.xl,
  },
  compactViewport: {gap: spacing.sm, paddingBottom: spacing.md, paddingTop: spacing.md},
  frame: {
    borderColor: colors.onDark,
    borderRadius: radii.tile,
    borderWidth: 3,
    flexShrink: 1,
    height: 164,
    justifyContent: 'center',
    maxWidth: 360,
    paddingHorizontal: spacing.lg,
    width: '78%',
  },
  scanLine: {backgroundColor: chartColors.green, height: 2},
});

export default BarcodeScanner;
