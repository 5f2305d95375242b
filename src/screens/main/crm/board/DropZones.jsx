import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {colors, radii, spacing} from '../../../../theme';
import {ALL_STAGES} from '../../../../utils/leads';

const HIGHLIGHT_TIMING = {duration: 150};

const DropZone = ({stage, hoveredStage}) => {
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: withTiming(hoveredStage.get() === stage ? 0.25 : 0, HIGHLIGHT_TIMING),
  }));
  return (
    <View style={styles.zone}>
      <Animated.View style={[styles.highlight, highlightStyle]} />
    </View>
  );
};

/** Makes its parent the drop area, and outlines each stage's share of it during a drag. */
const DropZones = ({drag}) => (
  <View
    ref={drag.dropAreaRef}
    onLayout={drag.measureDropArea}
    collapsable={false}
    style={[StyleSheet.absoluteFill, styles.zones]}>
    {drag.draggedLead &&
      ALL_STAGES.map(stage => (
        <DropZone key={stage} stage={stage} hoveredStage={drag.hoveredStage} />
      ))}
  </View>
);

const styles = StyleSheet.create({
  zones: {flexDirection: 'row', gap: spacing.xs, pointerEvents: 'none'},
  zone: {
    borderColor: colors.info,
    borderRadius: radii.field,
    borderStyle: 'dashed',
    borderWidth: 2,
    flex: 1,
    overflow: 'hidden',
  },
  highlight: {backgroundColor: colors.info, flex: 1},
});

export default DropZones;
