import {Pressable, StyleSheet} from 'react-native';
import {colors, radii} from '../../theme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import FieldFrame from './FieldFrame';

const getPressTargetStyle = ({pressed}) => [StyleSheet.absoluteFill, pressed && styles.pressed];

/** A field that shows a chosen value. `onPress`, or a control in `overlay`, changes it. */
const ChosenValueFrame = ({
  label,
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  onPress,
  onClear,
  overlay,
  ...frameProps
}) => {
  const canClear = Boolean(text && onClear);
  const controls = (
    <>
      {overlay}
      {onPress && (
        <Pressable
          role="button"
          aria-label={`${label}: ${text || placeholder}`}
          onPress={onPress}
          style={getPressTargetStyle}
        />
      )}
      {canClear && (
        <IconButton
          icon="close"
          label={`Clear ${label}`}
          color="secondaryText"
          onPress={onClear}
          style={styles.clearButton}
        />
      )}
    </>
  );

  return (
    <FieldFrame
      label={label}
      accessory={<Icon name={icon} color={canClear ? colors.transparent : colors.secondaryText} />}
      overlay={controls}
      {...frameProps}>
      <Text
        variant={text ? 'strong' : 'body'}
        color={text ? 'text' : 'placeholder'}
        numberOfLines={2}>
        {text || placeholder}
      </Text>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  pressed: {backgroundColor: colors.primary, borderRadius: radii.field, opacity: 0.06},
  clearButton: {position: 'absolute', right: 0},
});

export default ChosenValueFrame;
