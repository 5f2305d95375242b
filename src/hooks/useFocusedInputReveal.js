import {useRef} from 'react';
import {Platform} from 'react-native';
import {spacing} from '../theme';

/**
 * Returns ScrollView props that keep the focused input in view when the keyboard shrinks the
 * ScrollView. Android does this natively, and iOS does not for a multiline input.
 */
export const useFocusedInputReveal = () => {
  const scrollViewRef = useRef(null);
  const focusedInputRef = useRef(null);

  const handleFocus = event => {
    // The event would bubble from a sheet to the ScrollView behind it.
    event.stopPropagation();
    focusedInputRef.current = event.target;
  };

  const handleBlur = event => {
    if (focusedInputRef.current === event.target) {
      focusedInputRef.current = null;
    }
  };

  const handleLayout = () => {
    const scrollView = scrollViewRef.current;
    if (!scrollView || !focusedInputRef.current) {
      return;
    }
    const inputBottom = focusedInputRef.current.getBoundingClientRect().bottom;
    const hiddenHeight = inputBottom - scrollView.getBoundingClientRect().bottom;
    if (hiddenHeight > 0) {
      scrollView.scrollTo({y: scrollView.scrollTop + hiddenHeight + spacing.lg});
    }
  };

  return Platform.OS === 'ios'
    ? {ref: scrollViewRef, onFocus: handleFocus, onBlur: handleBlur, onLayout: handleLayout}
    : {};
};
