import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {colors} from '../theme';

/** Fills its parent with the charcoal gradient. Render it as the first child. */
const Gradient = () => {
  const gradientId = useId();
  return (
    <View style={styles.fill} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0.15" stopColor={colors.primary} />
            <Stop offset="1" stopColor={colors.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {bottom: 0, left: 0, pointerEvents: 'none', position: 'absolute', right: 0, top: 0},
});

export default memo(Gradient);
