import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../theme';

/** A horizontal bar of `segments`, each `{fraction, color}`. One segment makes a progress bar. */
const SegmentedBar = ({segments, isOnDark}) => (
  <View aria-hidden style={[styles.track, isOnDark && styles.darkTrack]}>
    {segments
      .filter(segment => segment.fraction > 0)
      .map(({fraction, color = colors.primary}) => (
        <View
          key={color}
          style={[
            styles.segment,
            {backgroundColor: color, width: `${Math.min(fraction, 1) * 100}%`},
          ]}
        />
      ))}
  </View>
);

const styles = StyleSheet.create({
  track: {
    backgroundColor: colors.divider,
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: 2,
    height: 8,
    overflow: 'hidden',
  },
  darkTrack: {backgroundColor: colors.onDarkSurface},
  segment: {flexShrink: 1, minWidth: 3},
});

export default SegmentedBar;
