import {useIsFocused} from '@react-navigation/native';
import {useRef} from 'react';
import {KeyboardAvoidingView, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {DISCARD_DIALOG} from '../hooks/useUnsavedChangesGuard';
import {colors, radii, spacing} from '../theme';
import ConfirmProvider from './ConfirmProvider';
import IconButton from './IconButton';
import OverlayModal from './OverlayModal';
import ScrollBody from './ScrollBody';
import Stack from './Stack';
import Text from './Text';
import ToastHost from './ToastHost';

/**
 * A bottom sheet, open for as long as it is mounted. Its children scroll. With `isFullHeight` they
 * fill it instead, for a list that scrolls by itself. With `hasUnsavedChanges` it asks before it
 * closes.
 *
 * It hosts its own dialogs and toasts, because a native modal covers those of the app's root.
 */
const Sheet = ({title, onClose, footer, isFullHeight, hasUnsavedChanges, children}) => {
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  const dialogRef = useRef(null);

  const handleClose = async () => {
    if (!hasUnsavedChanges || (await dialogRef.current.confirm(DISCARD_DIALOG))) {
      onClose();
    }
  };

  // A native modal would cover a screen that is pushed meanwhile, as by a notification.
  if (!isScreenFocused) {
    return null;
  }
  return (
    <OverlayModal aria-label={title} onRequestClose={handleClose}>
      <ConfirmProvider ref={dialogRef}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.backdrop, {paddingTop: insets.top + spacing.xl}]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={handleClose}
            style={StyleSheet.absoluteFill}
          />
          <View
            style={[
              styles.sheet,
              isFullHeight && styles.fullHeight,
              {paddingBottom: insets.bottom},
            ]}>
            <Stack isRow style={styles.header}>
              <Text variant="title" role="heading" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={handleClose} />
            </Stack>
            {isFullHeight ? children : <ScrollBody>{children}</ScrollBody>}
            {footer ? <Stack style={styles.footer}>{footer}</Stack> : null}
          </View>
        </KeyboardAvoidingView>
      </ConfirmProvider>
      <ToastHost />
    </OverlayModal>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    backgroundColor: colors.backdrop,
    flex: 1,
    justifyContent: 'flex-end',
  },
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    flexShrink: 1,
    maxWidth: 600,
    width: '100%',
  },
  fullHeight: {flex: 1},
  header: {paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingTop: spacing.sm},
  title: {flex: 1, minWidth: 0, marginVertical: spacing.sm},
  footer: {padding: spacing.lg, paddingTop: spacing.sm},
});

export default Sheet;
