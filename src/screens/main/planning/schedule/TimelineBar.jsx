import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import {spacing, tones} from '../../../../theme';

const LONG_PRESS_MS = 250;
const MIN_DRAG_DISTANCE = 8;
const MIN_LABEL_WIDTH = 36;

/** With `onDrop(translationX, translationY)`, a long press starts a drag. */
const TimelineBar = ({frame, title, detail, tone, label, isOutlined, onPress, onDrop}) => {
  const {color, backgroundColor} = tones[tone];
  const translation = useSharedValue(null);
  const hasDraggedRef = useRef(false);

  const setHasDragged = hasDragged => {
    hasDraggedRef.current = hasDragged;
  };

  const handleRelease = async (translationX, translationY, isCancelled) => {
    if (!isCancelled && Math.hypot(translationX, translationY) >= MIN_DRAG_DISTANCE) {
      await onDrop(translationX, translationY);
    }
    translation.set(null);
  };

  const gesture = usePanGesture({
    enabled: Boolean(onDrop),
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: () => {
      'worklet';
      translation.set({x: 0, y: 0});
      scheduleOnRN(setHasDragged, true);
    },
    onUpdate: event => {
      'worklet';
      translation.set({x: event.translationX, y: event.translationY});
    },
    onDeactivate: event => {
      'worklet';
      scheduleOnRN(handleRelease, event.translationX, event.translationY, event.canceled);
    },
  });

  const dragStyle = useAnimatedStyle(() => {
    const offset = translation.get();
    return {
      opacity: offset ? 0.75 : 1,
      transform: [{translateX: offset?.x ?? 0}, {translateY: offset?.y ?? 0}],
      zIndex: offset ? 1 : 0,
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.frame, frame, dragStyle]}>
        <Touchable
          aria-label={label}
          testID="timeline-bar"
          onPressIn={() => setHasDragged(false)}
          onPress={onPress && (() => !hasDraggedRef.current && onPress())}
          style={[
            styles.bar,
            {backgroundColor, borderColor: isOutlined ? color : backgroundColor},
          ]}>
          {frame.width >= MIN_LABEL_WIDTH && (
            <View aria-hidden>
              <Text variant="label" numberOfLines={1} style={[styles.text, {color}]}>
                {title}
              </Text>
              <Text variant="caption" numberOfLines={1} style={[styles.text, {color}]}>
                {detail}
              </Text>
            </View>
          )}
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: {position: 'absolute'},
  bar: {
    borderRadius: spacing.sm,
    borderWidth: 2,
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  text: {paddingLeft: spacing.xs},
});

export default TimelineBar;
