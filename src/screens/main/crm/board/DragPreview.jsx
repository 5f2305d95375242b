import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Text from '../../../../components/Text';
import {spacing, surfaces} from '../../../../theme';

const PREVIEW_WIDTH = 200;

/** Follows the pointer, below it so that the stage under the finger stays visible. */
const DragPreview = ({drag: {draggedLead, pointer, dropArea}}) => {
  const positionStyle = useAnimatedStyle(() => {
    const {x, y, width} = dropArea.get();
    const left = pointer.get().x - x - PREVIEW_WIDTH / 2;
    return {
      transform: [
        {translateX: Math.min(Math.max(left, 0), width - PREVIEW_WIDTH)},
        {translateY: pointer.get().y - y},
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.preview, positionStyle]}>
      <Text variant="strong" numberOfLines={1}>
        {draggedLead.name}
      </Text>
      <Text variant="caption">Drop it on a stage</Text>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  preview: {
    ...surfaces.card,
    ...surfaces.floating,
    padding: spacing.md,
    pointerEvents: 'none',
    position: 'absolute',
    top: spacing.xl,
    width: PREVIEW_WIDTH,
  },
});

export default DragPreview;
