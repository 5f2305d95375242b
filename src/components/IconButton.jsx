import {StyleSheet} from 'react-native';
import {colors, sizes} from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';
import {memoizePressable} from './memoizePressable';

const IconButton = ({icon, label, onPress, color = 'text', style}) => (
  <Touchable aria-label={label} onPress={onPress} style={[styles.button, style]}>
    <Icon name={icon} size={24} color={colors[color]} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
});

export default memoizePressable(IconButton);
