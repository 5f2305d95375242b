import {StyleSheet} from 'react-native';
import {radii, sizes, spacing, tones} from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A tinted message inside a screen or card. `onPress` leads somewhere, and `onRetry` repeats a request. */
const Notice = ({message, tone = 'neutral', icon, onPress, onRetry}) => {
  const handlePress = onPress ?? onRetry;
  const {color, backgroundColor} = tones[tone];
  return (
    <Touchable
      onPress={handlePress}
      style={[styles.notice, handlePress && styles.target, {backgroundColor}]}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="caption" style={[styles.message, {color}]}>
        {message}
      </Text>
      {onPress && <Icon name="chevron-right" size={20} color={color} />}
      {onRetry && (
        <Text variant="label" style={{color}}>
          Try again
        </Text>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderRadius: radii.field,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
  },
  target: {minHeight: sizes.touchTarget},
  message: {flex: 1},
});

export default Notice;
