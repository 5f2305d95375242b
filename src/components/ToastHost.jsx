import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {resumeLastToast} from '../services/toasts';
import {colors, radii, spacing, surfaces} from '../theme';
import Icon from './Icon';
import Text from './Text';

// A toast stays mounted after it has slid off the screen.
const renderToast = ({text1, isVisible}, icon, color) => (
  <View aria-hidden={!isVisible} style={styles.toast}>
    <Icon name={icon} color={color} />
    <Text variant="label" style={styles.message}>
      {text1}
    </Text>
  </View>
);

const TOAST_RENDERERS = {
  success: toast => renderToast(toast, 'check-circle', colors.success),
  error: toast => renderToast(toast, 'alert-circle', colors.danger),
};

const ToastHost = () => {
  useEffect(() => resumeLastToast, []);
  return <Toast config={TOAST_RENDERERS} topOffset={useSafeAreaInsets().top + spacing.md} />;
};

const styles = StyleSheet.create({
  toast: {
    ...surfaces.floating,
    alignItems: 'center',
    backgroundColor: colors.card,
    borderRadius: radii.sheet,
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    maxWidth: 480,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
  message: {flexShrink: 1},
});

export default ToastHost;
