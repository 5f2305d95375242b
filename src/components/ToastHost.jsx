import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {registerToastHost} from '../services/toasts';
import {colors, radii, spacing, surfaces} from '../theme';
import Icon from './Icon';
import Text from './Text';

const renderToast = (message, icon, color) => (
  <View style={styles.toast}>
    <Icon name={icon} color={color} />
    <Text variant="label" style={styles.message}>
      {message}
    </Text>
  </View>
);

const TOAST_RENDERERS = {
  success: ({text1}) => renderToast(text1, 'check-circle', colors.success),
  error: ({text1}) => renderToast(text1, 'alert-circle', colors.danger),
};

const ToastHost = () => {
  useEffect(registerToastHost, []);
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
