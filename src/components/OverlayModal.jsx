import {useEffect, useState} from 'react';
import {Animated, Modal, Platform, StyleSheet} from 'react-native';

// iOS ignores a request to present or dismiss a view controller during another one's transition,
// and React Native does not repeat it. So modals there have no native animation, and whatever
// follows a dismissal waits this long.
const IOS_DISMISSAL_DELAY_MS = 50;
const FADE_DURATION_MS = 150;
// The default is portrait only, also on an iPad. Info.plist still limits an iPhone to portrait.
const ALL_ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** Await it between closing a modal and opening a system picker or closing the modal below. */
export const waitForModalDismissal = async () => {
  if (Platform.OS === 'ios') {
    await new Promise(resolve => setTimeout(resolve, IOS_DISMISSAL_DELAY_MS));
  }
};

const IosModal = ({children, ...props}) => {
  const [isVisible, setIsVisible] = useState(false);
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), IOS_DISMISSAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const handleShow = () =>
    Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    }).start();

  return (
    <Modal
      transparent
      animationType="none"
      supportedOrientations={ALL_ORIENTATIONS}
      visible={isVisible}
      onShow={handleShow}
      {...props}>
      <Animated.View style={[StyleSheet.absoluteFill, {opacity}]}>{children}</Animated.View>
    </Modal>
  );
};

/** A transparent modal that fades in, and is open for as long as it is mounted. */
const OverlayModal = props =>
  Platform.OS === 'ios' ? (
    <IosModal {...props} />
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      {...props}
    />
  );

export default OverlayModal;
